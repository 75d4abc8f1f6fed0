import { StyleSheet } from 'react-native';
import { roadPrices } from '@kervan/domain/costs/roadPrices';
import type { CountryCost, Tariffs } from '@kervan/domain/costs/tariff';
import { HOUR } from '@kervan/domain/time/units';
import type { Vehicle } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { Column } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useNow } from '../../../../shared/hooks/useNow';
import { useWords } from '../../../../shared/hooks/useWords';
import {
  fuelEntries,
  fuelEntry,
  tollEntries,
  vignetteEntries,
} from '../../utils/priceListWords';
import { CountryRow } from '../CountryRow';
import { ShopButton } from '../ShopButton';
import { PriceTable } from './PriceTable';

function PricesAndRules({
  tariff,
  vehicle,
}: {
  tariff: CountryCost;
  vehicle: Vehicle;
}) {
  const words = useWords();
  const { t } = words;
  const language = useLanguage();
  const roads = roadPrices(tariff, vehicle, useNow(HOUR));
  return (
    <Column gap="md" style={styles.panel}>
      <Notice icon="highway" text={tariff.tollNote[language]} />
      <PriceTable
        title={t('costs.kind.vignette')}
        entries={vignetteEntries(roads, words)}
      />
      {roads.shop !== null && <ShopButton url={roads.shop} />}
      <PriceTable
        title={t('costs.kind.toll')}
        entries={tollEntries(roads, words)}
      />
      <PriceTable
        title={t('costs.kind.fuel')}
        entries={fuelEntries(tariff, words)}
      />
    </Column>
  );
}

/** Every country with its price for the driver's fuel. Each opens to its prices and rules. */
export function CountryPrices({
  tariffs,
  vehicle,
}: {
  tariffs: Tariffs;
  vehicle: Vehicle;
}) {
  const words = useWords();
  const { t, format } = words;
  const { compare } = new Intl.Collator(useLanguage());
  const byName = Object.values(tariffs).sort((a, b) =>
    compare(format.country(a.country), format.country(b.country)),
  );
  if (byName.length === 0) {
    return <Notice text={t('costs.prices.none')} />;
  }
  return (
    <Section title={t('costs.prices.title')}>
      <Text tone="neutral">
        {t(`vehicleClass.${vehicle.vehicleClass}`)} ·{' '}
        {t(`costs.fuel.${vehicle.fuelType}`)}
      </Text>
      <RowsCard>
        {byName.map(tariff => {
          const { amount } = fuelEntry(tariff, vehicle.fuelType, words);
          return (
            <CountryRow
              key={tariff.country}
              country={tariff.country}
              amount={amount ?? t('costs.priceMissing')}
              missing={amount === null}
            >
              <PricesAndRules tariff={tariff} vehicle={vehicle} />
            </CountryRow>
          );
        })}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, paddingTop: 0 },
});
