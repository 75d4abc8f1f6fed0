import type { GateOffer } from '@kervan/domain/navigation/betterGate';
import type { Words } from '../../../shared/hooks/useWords';
import { roughDuration } from '../../borders/utils/waitWords';

export function offerText(
  words: Words,
  { takes, avoids, savedMin }: GateOffer,
): string {
  return savedMin === null
    ? words.t('navigation.offer.barred', { avoids: avoids.join(', ') })
    : words.t('navigation.offer.saves', {
        takes: takes.join(', '),
        duration: roughDuration(words, savedMin),
      });
}
