import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import type { Stop } from '@kervan/domain/trips/plan';
import { space, TOUCH_TARGET } from '../../../../shared/constants/theme';
import type { Step } from '../../utils/steps';

interface Props {
  steps: Step[];
  /** The list then keeps its height, so that the screen does not jump. */
  loading: boolean;
  renderStep(step: Step): ReactElement | null;
  onReorder(stops: Stop[]): void;
}

/** A timeline in which a stop can be dragged past the others. */
export function StepList({ steps, loading, renderStep, onReorder }: Props) {
  const [height, setHeight] = useState(0);
  // Only over the handles, which leaves the swipe back alone.
  const pan = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: TOUCH_TARGET }),
    [],
  );
  return (
    <View
      style={loading && { minHeight: height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <NestedReorderableList
        testID="timeline"
        data={steps}
        renderItem={({ item }) => renderStep(item)}
        keyExtractor={(_step, index) => String(index)}
        initialNumToRender={steps.length}
        scrollEnabled={false}
        panGesture={pan}
        contentContainerStyle={styles.steps}
        onReorder={({ from, to }) =>
          onReorder(
            reorderItems(steps, from, to).flatMap(step =>
              'stop' in step ? step.stop : [],
            ),
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ steps: { paddingVertical: space.sm } });
