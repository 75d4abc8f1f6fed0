import { groups } from 'd3-array';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import type { FuelType } from '@kervan/domain/vehicle';
import { CountryOval } from '../../../shared/components/CountryOval';
import { Fold } from '../../../shared/components/Fold';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import { fillUpWords } from '../utils/totalWords';

/** Shows nothing where no country is worth filling up in. */
export function FillUps({
  cost,
  fuelType,
}: {
  cost: TripCost;
  fuelType: FuelType;
}) {
  const words = useWords();
  if (cost.fillUps.length === 0) {
    return null;
  }
  return (
    <Fold icon="gas-station-outline" title={words.t('costs.fillUp.title')}>
      <Column gap="md">
        {groups(cost.fillUps, fillUp => fillUp.way).map(([way, fillUps]) => (
          <Column key={way}>
            {cost.byWay.back && (
              <Text variant="labelLarge" tone="neutral" role="heading">
                {words.t(`costs.way.${way}`)}
              </Text>
            )}
            {fillUps.map((fillUp, index) => (
              <Row key={index}>
                <CountryOval country={fillUp.country} />
                <Text fill>{fillUpWords(fillUp, fuelType, words)}</Text>
              </Row>
            ))}
          </Column>
        ))}
      </Column>
    </Fold>
  );
}
