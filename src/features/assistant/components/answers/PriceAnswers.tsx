import { useNavigation } from '@react-navigation/native';
import type { AnswerOf } from '@kervan/domain/assistant/answer';
import { roadPrices } from '@kervan/domain/costs/roadPrices';
import type { CountryCost } from '@kervan/domain/costs/tariff';
import type { Vehicle } from '@kervan/domain/vehicle';
import { Card, RowsCard } from '../../../../shared/components/Card';
import { ListRow } from '../../../../shared/components/ListRow';
import { Text } from '../../../../shared/components/Text';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useWords } from '../../../../shared/hooks/useWords';
import { PriceTable } from '../../../costs/components/prices/PriceTable';
import { ShopButton } from '../../../costs/components/ShopButton';
import {
  fuelEntry,
  tollEntries,
  vignetteEntries,
} from '../../../costs/utils/priceListWords';

export function FuelPricesAnswer({
  answer,
}: {
  answer: AnswerOf<'fuelPrices'>;
}) {
  const words = useWords();
  return (
    <Card>
      {answer.tariffs.map(tariff => (
        <PriceTable
          key={tariff.country}
          title={words.format.country(tariff.country)}
          entries={answer.fuelTypes.map(fuel => fuelEntry(tariff, fuel, words))}
        />
      ))}
    </Card>
  );
}

function CountryCharges({
  tariff,
  vehicle,
  at,
}: {
  tariff: CountryCost;
  vehicle: Vehicle;
  at: number;
}) {
  const words = useWords();
  const { t, format } = words;
  const language = useLanguage();
  const prices = roadPrices(tariff, vehicle, at);
  return (
    <Card>
      <Text variant="titleLarge">
        {format.country(tariff.country)} ·{' '}
        {t(`vehicleClass.${vehicle.vehicleClass}`)}
      </Text>
      <PriceTable
        title={t('costs.kind.vignette')}
        entries={vignetteEntries(prices, words)}
      />
      <Text>{tariff.tollNote[language]}</Text>
      <PriceTable
        title={t('costs.kind.toll')}
        entries={tollEntries(prices, words)}
      />
      {prices.shop !== null && <ShopButton url={prices.shop} />}
    </Card>
  );
}

/** One country's prices in full. Of several, each one's rule, which opens its prices. */
export function RoadChargesAnswer({
  answer,
  at,
}: {
  answer: AnswerOf<'roadCharges'>;
  at: number;
}) {
  const { format } = useWords();
  const language = useLanguage();
  const navigation = useNavigation();
  const [first, second] = answer.tariffs;
  if (first && !second) {
    return <CountryCharges tariff={first} vehicle={answer.vehicle} at={at} />;
  }
  return (
    <RowsCard>
      {answer.tariffs.map(({ country, tollNote }) => (
        <ListRow
          key={country}
          title={format.country(country)}
          detail={tollNote[language]}
          onPress={() => navigation.navigate('Costs', { country })}
        />
      ))}
    </RowsCard>
  );
}
