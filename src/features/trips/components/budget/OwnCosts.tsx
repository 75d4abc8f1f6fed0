import { StyleSheet } from 'react-native';
import type { Budget } from '@kervan/domain/costs/budget';
import type { Draft } from '@kervan/domain/trips/draft';
import { Fold } from '../../../../shared/components/Fold';
import { Column } from '../../../../shared/components/Layout';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { FuelPriceField } from '../../../costs/components/FuelPriceField';
import { AmountField } from './AmountField';
import { Extras } from './Extras';

interface Props {
  draft: Draft;
  onChange(draft: Draft): void;
}

/** The prices that only the driver knows. */
export function OwnCosts({ draft, onChange }: Props) {
  const { t } = useWords();
  const { budget, vehicle } = draft;
  const change = (changes: Partial<Budget>) =>
    onChange({ ...draft, budget: { ...budget, ...changes } });
  return (
    <Fold
      rows
      icon="wallet-outline"
      title={t('trips.ownCosts')}
      detail={t('trips.ownCostsDetail')}
    >
      <Column gap="md" style={styles.fields}>
        <AmountField
          label={t('trips.nightPrice')}
          hint={t('trips.nightPriceHint')}
          value={budget.nightEur}
          onChange={nightEur => change({ nightEur })}
        />
        <FuelPriceField
          fuelType={vehicle.fuelType}
          value={budget.fuelEur}
          onChange={fuelEur => change({ fuelEur })}
        />
      </Column>
      <Extras extras={budget.extras} onChange={extras => change({ extras })} />
    </Fold>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.md } });
