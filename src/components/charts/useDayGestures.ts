import { useCallback } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findDayIndex } from './chartGeometry';

/** A drag belongs to the axis on which it first travels this far, in dp. */
const ACTIVATION_DISTANCE = 8;

interface DayGestureOptions {
  columnWidth: number;
  dayCount: number;
  highlightIndex: SharedValue<number>;
  /** Called on the JavaScript thread with the selected column, or `null` for none. */
  onChange: (index: number | null) => void;
}

interface DayGestures {
  dragGesture: PanGesture;
  handlePress: (index: number | null) => void;
}

/** Selects a day by a press or a sideways drag. A vertical drag is left to the scroll view. */
export function useDayGestures({
  columnWidth,
  dayCount,
  highlightIndex,
  onChange,
}: DayGestureOptions): DayGestures {
  /** The column under the pointer, or `null` outside a drag. */
  const dragIndex = useSharedValue<number | null>(null);

  function handleDrag({ x }: { x: number }): void {
    'worklet';
    const index = findDayIndex(x, columnWidth, dayCount);
    if (index !== dragIndex.get()) {
      dragIndex.set(index);
      highlightIndex.set(index);
      scheduleOnRN(onChange, index);
    }
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(handleDrag)
    .onUpdate(handleDrag)
    .onEnd(() => {
      // Releasing a mouse drag also presses its first column, so the drag lasts one more frame.
      requestAnimationFrame(() => dragIndex.set(null));
    });

  const handlePress = useCallback(
    (index: number | null) => {
      if (dragIndex.get() !== null) {
        return;
      }
      if (index !== null) {
        highlightIndex.set(index);
      }
      onChange(index);
    },
    [dragIndex, highlightIndex, onChange]
  );

  return { dragGesture, handlePress };
}
