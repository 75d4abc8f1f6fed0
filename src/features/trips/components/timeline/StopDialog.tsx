import { reorderItems } from 'react-native-reorderable-list';
import { MAX_NIGHTS, type Stop } from '@kervan/domain/trips/plan';
import { Button } from '../../../../shared/components/Button';
import { Dialog } from '../../../../shared/components/Dialog';
import { HeldInDialog } from '../../../../shared/components/HeldInDialog';
import { IconButton } from '../../../../shared/components/IconButton';
import { Column, Row } from '../../../../shared/components/Layout';
import { useWords } from '../../../../shared/hooks/useWords';
import { AmountField } from '../budget/AmountField';
import { Stepper } from '../Stepper';

interface Props {
  stops: Stop[];
  index: number;
  onChange(stops: Stop[]): void;
  onDismiss(): void;
}

export function StopDialog({ stops, index, onChange, onDismiss }: Props) {
  const { t } = useWords();
  const stop = stops[index];
  if (!stop) {
    return null;
  }
  const change = (changes: Partial<Stop>) =>
    onChange(
      stops.map(other => (other === stop ? { ...stop, ...changes } : other)),
    );

  function finishWith(changed: Stop[]) {
    onDismiss();
    onChange(changed);
  }

  return (
    <Dialog title={stop.label} onDismiss={onDismiss}>
      <Column gap="none">
        <Stepper
          label={t('trips.stop.nights')}
          value={stop.nights}
          least={1}
          most={MAX_NIGHTS}
          onChange={nights => change({ nights })}
        />
        <Stepper
          label={t('trips.stop.morning')}
          value={stop.morningHour}
          shown={`${String(stop.morningHour).padStart(2, '0')}:00`}
          least={0}
          most={23}
          onChange={morningHour => change({ morningHour })}
        />
      </Column>
      <HeldInDialog
        initial={stop.nightEur}
        onChange={nightEur => change({ nightEur })}
      >
        {(eur, setEur) => (
          <AmountField
            label={t('trips.stop.price')}
            hint={t('trips.stop.priceHint')}
            value={eur}
            onChange={setEur}
          />
        )}
      </HeldInDialog>
      <Row>
        <Button
          kind="danger"
          fill
          label={t('trips.stop.remove')}
          onPress={() => finishWith(stops.filter(other => other !== stop))}
        />
        {index > 0 && (
          <IconButton
            filled
            tone="accent"
            icon="arrow-up"
            label={t('trips.stop.earlier')}
            onPress={() => finishWith(reorderItems(stops, index, index - 1))}
          />
        )}
        {index < stops.length - 1 && (
          <IconButton
            filled
            tone="accent"
            icon="arrow-down"
            label={t('trips.stop.later')}
            onPress={() => finishWith(reorderItems(stops, index, index + 1))}
          />
        )}
      </Row>
    </Dialog>
  );
}
