import type { GateOffer } from '@kervan/domain/navigation/betterGate';
import type { Words } from '../../../shared/hooks/useWords';
import { roughDuration } from '../../borders/utils/waitWords';

export function offerText(
  words: Words,
  { takes, avoids, savedMin }: GateOffer,
  durationText = roughDuration,
): string {
  const gates = { takes: takes.join(', '), avoids: avoids.join(', ') };
  return savedMin === null
    ? words.t('navigation.offer.barred', gates)
    : words.t('navigation.offer.saves', {
        ...gates,
        duration: durationText(words, savedMin),
      });
}

export function spokenOffer(words: Words, offer: GateOffer): string {
  return offerText(words, offer, ({ t }, minutes) =>
    t('navigation.say.minutes', { minutes: 5 * Math.round(minutes / 5) }),
  );
}
