import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { NightEvent } from '@kervan/domain/trips/events';
import type { Stop } from '@kervan/domain/trips/plan';
import { Icon } from '../../../../shared/components/Icon';
import { Text } from '../../../../shared/components/Text';
import { TOUCH_TARGET } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import { HaltRow } from './Step';

/** Long enough that a scroll which happens to begin on the handle moves nothing. */
const HOLD_TO_DRAG = 150;

/** Screen readers move a stop with the buttons in its dialog instead. */
function DragHandle() {
  return (
    <Pressable
      aria-hidden
      testID="drag-handle"
      delayLongPress={HOLD_TO_DRAG}
      onLongPress={useReorderableDrag()}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" size={24} />
    </Pressable>
  );
}

interface Props {
  stop: Stop;
  /** Null until the roads are known. */
  times: NightEvent | null;
  /** For a stop with no price of its own. */
  usualEur: number | null;
  draggable: boolean;
  onPress(): void;
}

export function NightStep({
  stop,
  times,
  usualEur,
  draggable,
  onPress,
}: Props) {
  const { t, format } = useWords();
  const nightEur = stop.nightEur ?? usualEur;
  return (
    <HaltRow
      icon="bed"
      when={times && format.dayAndTime(times.at, times.country)}
      title={stop.label}
      onPress={onPress}
      end={draggable && <DragHandle />}
    >
      <Text>
        {t('trips.nights', { count: stop.nights })} ·{' '}
        {nightEur === null ? (
          <Text tone="accent">{t('trips.addPrice')}</Text>
        ) : (
          format.money(stop.nights * nightEur)
        )}
      </Text>
      {times && (
        <Text variant="bodySmall" tone="neutral">
          {t('trips.driveOn', {
            time: format.dayAndTime(times.leaveAt, times.country),
          })}
        </Text>
      )}
    </HaltRow>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
