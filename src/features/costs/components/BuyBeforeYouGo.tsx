import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import {
  isBought,
  toggleBought,
  type Purchase,
  type Tick,
} from '@kervan/domain/costs/purchases';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import { Fold } from '../../../shared/components/Fold';
import { Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { purchaseDetails, purchaseTitle } from '../utils/purchaseWords';
import { ShopButton } from './ShopButton';

interface Ticks {
  bought: Tick[];
  onChange(bought: Tick[]): void;
}

function PurchaseRow({
  purchase,
  bought,
  onChange,
}: Ticks & { purchase: Purchase }) {
  const words = useWords();
  const ticked = isBought(purchase, bought);
  const shop = purchase.kind === 'vignette' ? purchase.vignette.shop : null;
  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={ticked}
        icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={ticked ? 'good' : undefined}
        title={purchaseTitle(purchase, words)}
        detail={purchaseDetails(purchase, words).join('\n')}
        end={false}
        onPress={() => onChange(toggleBought(purchase, bought))}
      />
      {shop !== null && !ticked && (
        <Row style={styles.shop}>
          <ShopButton url={shop} />
        </Row>
      )}
    </>
  );
}

/** The list to tick off. Its children are further rows, such as a reminder. */
export function BuyBeforeYouGo({
  cost: { purchases },
  children,
  ...ticks
}: PropsWithChildren<Ticks & { cost: TripCost }>) {
  const { t } = useWords();
  if (purchases.length === 0) {
    return null;
  }
  const done = purchases.filter(purchase => isBought(purchase, ticks.bought));
  return (
    <Fold
      rows
      icon="cart-check"
      title={t('costs.buy.title')}
      detail={t('costs.buy.progress', {
        done: done.length,
        all: purchases.length,
      })}
    >
      {purchases.map((purchase, index) => (
        <PurchaseRow key={index} purchase={purchase} {...ticks} />
      ))}
      {children}
    </Fold>
  );
}

const styles = StyleSheet.create({
  shop: { paddingStart: space.xl + space.sm, marginTop: -space.sm },
});
