import { max, min } from 'd3-array';
import { useState } from 'react';
import type { BorderOffers, GateOffer } from '@kervan/domain/routes/choice';
import { compare } from '@kervan/domain/routes/comparison';
import type { ScoredOption } from '@kervan/domain/routes/scoring';
import { Fold } from '../../../../shared/components/Fold';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { MoreGatesButton } from '../../../borders/components/list/MoreGatesButton';
import {
  briefBasisText,
  toneOfExpected,
  waitText,
} from '../../utils/adviceWords';
import { OfferRow, WaitLines } from './OfferRow';
import { minutesOf, TimeBar, type BarPart } from './TimeBar';

const UNFOLDED_GATES = 3;

const waitingElsewhere = ({ scored, visit }: GateOffer) =>
  scored.waitingMin - visit.wait.minutes;

/** What an offer takes beyond what all of them do. Thirty shared hours would hide the one that differs. */
function beyondShared(
  offer: GateOffer,
  offers: GateOffer[],
  minutesIn: (offer: GateOffer) => number,
): number {
  return minutesIn(offer) - (min(offers, minutesIn) ?? 0);
}

function rowOf(offer: GateOffer, offers: GateOffer[]) {
  const { wait } = offer.visit;
  const extraDrivingMin = beyondShared(
    offer,
    offers,
    ({ scored }) => scored.drivingMin,
  );
  const elsewhereMin = beyondShared(offer, offers, waitingElsewhere);
  const parts: BarPart[] = [
    { minutes: extraDrivingMin, tone: 'accent' },
    { minutes: wait.minutes, tone: toneOfExpected(wait) },
    { minutes: elsewhereMin, tone: 'neutral' },
  ];
  return { offer, extraDrivingMin, elsewhereMin, parts };
}

type RowProps = ReturnType<typeof rowOf> & {
  fullMinutes: number;
  chosen: ScoredOption;
};

function GateOption({
  offer,
  extraDrivingMin,
  elsewhereMin,
  parts,
  fullMinutes,
  chosen,
}: RowProps) {
  const words = useWords();
  const { t, format } = words;
  const { gate, wait } = offer.visit;
  const alsoChanged = compare(offer.scored, chosen).takes.filter(
    visit => visit.gate !== gate,
  );
  return (
    <OfferRow title={gate.name} offer={offer}>
      <TimeBar parts={parts} fullMinutes={fullMinutes} />
      <Text variant="labelMedium" tone="neutral">
        <Text variant="labelMedium" tone="accent">
          {extraDrivingMin < 1
            ? t('routes.advice.shortestDrive')
            : t('routes.advice.driving.more', {
                duration: format.duration(extraDrivingMin),
              })}
        </Text>
        {' · '}
        <Text variant="labelMedium" tone={toneOfExpected(wait)}>
          {t('routes.waiting', { duration: waitText(words, wait) })}
        </Text>
        {elsewhereMin >= 1 &&
          ` · ${t('routes.advice.elsewhere', { duration: format.duration(elsewhereMin) })}`}
      </Text>
      <Text variant="bodySmall" tone="neutral">
        {briefBasisText(words, wait)} · {format.km(offer.scored.distanceKm)}
      </Text>
      <WaitLines visits={alsoChanged} />
    </OfferRow>
  );
}

/** The gates into one country, as bars of driving and waiting. */
export function BorderOptions({
  border,
  chosen,
  startsOpen,
}: {
  border: BorderOffers;
  chosen: ScoredOption;
  startsOpen: boolean;
}) {
  const { t, format } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const { into, offers } = border;
  const shortest = min(offers, ({ scored }) => scored.drivingMin);
  const main = offers.filter(
    (offer, index) =>
      index < UNFOLDED_GATES ||
      offer.chosen ||
      offer.recommended ||
      offer.scored.drivingMin === shortest,
  );
  const shown = unfolded ? offers : main;
  const rows = shown.map(offer => rowOf(offer, shown));
  const fullMinutes = max(rows, ({ parts }) => minutesOf(parts)) ?? 0;
  return (
    <Fold
      rows
      icon="boom-gate"
      startsOpen={startsOpen}
      title={t('routes.advice.gatesInto', { country: format.country(into) })}
      detail={main.map(({ visit }) => visit.gate.name).join(', ')}
    >
      {rows.map(row => (
        <GateOption
          key={row.offer.visit.gate.id}
          {...row}
          fullMinutes={fullMinutes}
          chosen={chosen}
        />
      ))}
      {offers.length > main.length && (
        <MoreGatesButton
          count={offers.length - main.length}
          unfolded={unfolded}
          onChange={setUnfolded}
        />
      )}
    </Fold>
  );
}
