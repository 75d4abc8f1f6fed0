import { max } from 'd3-array';
import { useMemo } from 'react';
import type { CorridorOffer } from '@kervan/domain/routes/choice';
import type { Journey } from '@kervan/domain/routes/journey';
import { outlineOf } from '@kervan/domain/routes/outline';
import { Fold } from '../../../../shared/components/Fold';
import { Column } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { useCountriesOn } from '../../hooks/useCountriesOn';
import { chargesText, toneOfExpected } from '../../utils/adviceWords';
import { OfferRow, WaitLines } from './OfferRow';
import { TimeBar } from './TimeBar';

interface RowProps {
  journey: Journey;
  offer: CorridorOffer;
  fullMinutes: number;
}

function CorridorOption({ journey, offer, fullMinutes }: RowProps) {
  const words = useWords();
  const { t, format } = words;
  const { option, visits, drivingMin, waitingMin, distanceKm } = offer.scored;
  const charges = chargesText(
    words,
    useCountriesOn(
      useMemo(() => outlineOf(journey, option), [journey, option]),
    ),
  );
  const waits = visits.map(({ wait }) => ({
    minutes: wait.minutes,
    tone: toneOfExpected(wait),
  }));
  const title =
    offer.via.length > 0
      ? t('routes.advice.through', {
          countries: offer.via.map(format.country).join(', '),
        })
      : t('routes.advice.direct');
  return (
    <OfferRow title={title} offer={offer}>
      <TimeBar
        parts={[{ minutes: drivingMin, tone: 'accent' }, ...waits]}
        fullMinutes={fullMinutes}
      />
      <Text variant="labelMedium">
        <Text variant="labelMedium" tone="accent">
          {t('routes.driving', { duration: format.duration(drivingMin) })}
        </Text>
        {' · '}
        {t('routes.waiting', { duration: format.duration(waitingMin) })}
        {' · '}
        {format.km(distanceKm)}
      </Text>
      {charges ? <Text variant="bodySmall">{charges}</Text> : null}
      {!offer.chosen && (
        <Column gap="none">
          <WaitLines visits={visits} />
        </Column>
      )}
    </OfferRow>
  );
}

/** The few ways that really differ. */
export function CorridorOptions({
  journey,
  offers,
}: {
  journey: Journey;
  offers: CorridorOffer[];
}) {
  const { t, format } = useWords();
  const fullMinutes = max(offers, ({ scored }) => scored.totalMin) ?? 0;
  return (
    <Fold
      rows
      icon="call-split"
      title={t('routes.advice.corridors')}
      detail={offers
        .flatMap(({ via }) => via.slice(-1))
        .map(format.country)
        .join(', ')}
    >
      {offers.map(offer => (
        <CorridorOption
          key={offer.via.join()}
          journey={journey}
          offer={offer}
          fullMinutes={fullMinutes}
        />
      ))}
    </Fold>
  );
}
