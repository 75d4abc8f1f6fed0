import { useMemo } from 'react';
import { townsPassed } from '@kervan/domain/routes/passings';
import type { RouteOutline } from '@kervan/domain/routes/route';
import type { GateVisit } from '@kervan/domain/routes/scoring';
import { Disclaimer } from '../../../../shared/components/Disclaimer';
import { Fold } from '../../../../shared/components/Fold';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import { WeatherChips } from '../../../weather/components/WeatherChips';
import { Countries } from './Countries';

interface Props {
  route: RouteOutline;
  visits: GateVisit[];
  now: number;
}

function Weather({ route, visits, now }: Props) {
  const points = useMemo(
    () => townsPassed(route, visits, now),
    [route, visits, now],
  );
  return <WeatherChips points={points} />;
}

/** The countries, the weather, and how far the line can be trusted. */
export function RouteDetails(props: Props) {
  const { t, format } = useWords();
  const { route } = props;
  return (
    <>
      <Countries route={route} />
      <Fold icon="weather-partly-cloudy" title={t('weather.title')}>
        <Weather {...props} />
      </Fold>
      <Text variant="bodySmall" tone="neutral" centred>
        {t(`routes.precisionExplained.${route.precision}`)}
        {route.estimatedKm >= 1 &&
          ` ${t('routes.estimatedLeg', { km: format.km(route.estimatedKm) })}`}
      </Text>
      <Disclaimer />
    </>
  );
}
