import { groups } from 'd3-array';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useWords } from '../../../../shared/hooks/useWords';
import type { PriceEntry } from '../../utils/priceListWords';
import { PricedItem } from '../PricedItem';

/** Prices that rest on the same source stand together, above it. */
export function PriceTable({
  title,
  entries,
}: {
  title: string;
  entries: PriceEntry[];
}) {
  const { t } = useWords();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text variant="titleSmall" role="heading">
        {title}
      </Text>
      {groups(entries, entry => entry.grounds).map(([grounds, alike]) => (
        <Column key={grounds} gap="xs">
          {alike.map(({ name, amount }) => (
            <Row key={name} accessible>
              <PricedItem
                name={name}
                amount={amount ?? t('costs.priceMissing')}
                missing={amount === null}
              />
            </Row>
          ))}
          {grounds !== null && (
            <Text variant="bodySmall" tone="neutral">
              {grounds}
            </Text>
          )}
        </Column>
      ))}
    </Column>
  );
}
