import { StyleSheet } from 'react-native';
import type { RouteOutline } from '@kervan/domain/routes/route';
import { GENERAL_LIMITS } from '@kervan/domain/routes/speedLimits';
import type { CountryOnRoute } from '@kervan/domain/routes/tollCountries';
import { Badge } from '../../../../shared/components/Badge';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { Fold } from '../../../../shared/components/Fold';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { useCountriesOn } from '../../hooks/useCountriesOn';
import { chargesText } from '../../utils/adviceWords';

function CountryRow({ country, km, vignette, tolls }: CountryOnRoute) {
  const { t, format } = useWords();
  const limits = GENERAL_LIMITS[country];
  return (
    <Row gap="md" style={styles.row}>
      <CountryOval country={country} />
      <Column gap="xs" fill>
        <Row wrap gap="xs">
          <Text variant="titleSmall">
            {format.country(country)} · {format.km(km)}
          </Text>
          {vignette && <Badge label={t('routes.countries.vignette')} />}
          {tolls && <Badge label={t('routes.countries.tolls')} />}
        </Row>
        <Text variant="bodySmall" tone="neutral">
          {t('routes.countries.limits', {
            ...limits,
            motorway: limits.motorway ?? t('routes.countries.noLimit'),
          })}
        </Text>
      </Column>
    </Row>
  );
}

export function Countries({ route }: { route: RouteOutline }) {
  const words = useWords();
  const countries = useCountriesOn(route);
  return (
    <Fold
      rows
      icon="speedometer"
      title={words.t('routes.countries.title')}
      detail={chargesText(words, countries)}
    >
      <Text
        variant="bodySmall"
        tone={route.vehicleClass === 'car' ? 'neutral' : 'warn'}
        style={styles.row}
      >
        {words.t('routes.countries.carsOnly')}
      </Text>
      {countries.map(country => (
        <CountryRow key={country.country} {...country} />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
