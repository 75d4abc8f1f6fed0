import { StyleSheet } from 'react-native';
import { roadPrices } from '@kervan/domain/costs/roadPrices';
import type { CountryCost, Tariffs } from '@kervan/domain/costs/tariff';
import type { Country } from '@kervan/domain/countries';
import { HOUR } from '@kervan/domain/time/units';
import type { Vehicle } from '@kervan/domain/vehicle';
import { RowsCard } from '../../../../shared/components/Card';
import { Column } from '../../../../shared/components/Layout';
import { Notice } from '../../../../shared/components/Notice';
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

interface Props {
  tariffs: Tariffs;
  vehicle: Vehicle;
  /** Stands on top, already open. */
  first?: Country;
}

/** Every country with its price for the driver's fuel. Each opens to its prices and rules. */
export function CountryPrices({ tariffs, vehicle, first }: Props) {
  const words = useWords();
  const { t, format } = words;
  const collator = new Intl.Collator(useLanguage());
  const sortKey = ({ country }: CountryCost) =>
    country === first ? '' : format.country(country);
  const listed = Object.values(tariffs).sort((a, b) =>
    collator.compare(sortKey(a), sortKey(b)),
  );
  if (listed.length === 0) {
    return <Notice text={t('costs.prices.none')} />;
  }
  return (
    <RowsCard>
      {listed.map(tariff => {
        const { amount } = fuelEntry(tariff, vehicle.fuelType, words);
        return (
          <CountryRow
            key={tariff.country}
            country={tariff.country}
            amount={amount ?? t('costs.priceMissing')}
            missing={amount === null}
            startsOpen={tariff.country === first}
          >
            <PricesAndRules tariff={tariff} vehicle={vehicle} />
          </CountryRow>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, paddingTop: 0 },
});
