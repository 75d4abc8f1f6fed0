import { StyleSheet } from 'react-native';
import { withOwnPrice, type OwnPrices } from '@kervan/domain/costs/budget';
import type { CostLine } from '@kervan/domain/costs/line';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Fold } from '../../../shared/components/Fold';
import { Row } from '../../../shared/components/Layout';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { subtotalWords } from '../utils/totalWords';
import { CountryRow } from './CountryRow';
import { FuelPriceField } from './FuelPriceField';
import { LineRow } from './LineRow';
import { PricedItem } from './PricedItem';

interface OwnPriceProps {
  ownPrices: OwnPrices;
  onOwnPrices(prices: OwnPrices): void;
}

interface Props extends OwnPriceProps {
  cost: TripCost;
  startsOpen?: boolean;
}

function OwnPrice({
  line: { country, arithmetic },
  ownPrices,
  onOwnPrices,
}: OwnPriceProps & { line: CostLine }) {
  if (!country || arithmetic.type !== 'fuel') {
    return null;
  }
  return (
    <FuelPriceField
      fuelType={arithmetic.fuelType}
      country={country}
      value={ownPrices[country] ?? null}
      onChange={eur => onOwnPrices(withOwnPrice(ownPrices, country, eur))}
    />
  );
}

export function CostsByCountry({ cost, startsOpen, ...own }: Props) {
  const words = useWords();
  const { t } = words;
  const { byCountry, byWay, totalEur, complete } = cost;
  return (
    <Fold
      rows
      icon="earth"
      title={t('costs.byCountry')}
      startsOpen={startsOpen}
    >
      {byCountry.map(share => (
        <CountryRow
          key={share.country}
          country={share.country}
          amount={subtotalWords(share, words)}
          missing={!share.complete}
        >
          {share.lines.map((line, index) => (
            <LineRow key={index} line={line} withWay={byWay.back !== null}>
              <OwnPrice line={line} {...own} />
            </LineRow>
          ))}
        </CountryRow>
      ))}
      <Row accessible style={styles.total}>
        <PricedItem
          variant="titleMedium"
          name={t('costs.total')}
          amount={subtotalWords({ eur: totalEur, complete }, words)}
          missing={!complete}
        />
      </Row>
    </Fold>
  );
}

const styles = StyleSheet.create({
  /** Its amount stands under the countries' amounts, clear of their chevrons. */
  total: { padding: space.md, paddingEnd: space.md + space.sm + 20 },
});
