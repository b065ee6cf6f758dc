import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findDayIndex } from './chartGeometry';

/** A drag belongs to the axis on which it first travels this far, in dp. */
const ACTIVATION_DISTANCE = 8;

interface DayDragOptions {
  columnWidth: number;
  dayCount: number;
  highlightIndex: SharedValue<number>;
  /** Called on the JavaScript thread each time the drag enters a column. */
  onSelect: (index: number) => void;
}

/** Creates the sideways drag that selects days. A vertical drag is left to the scroll view. */
export function createDayDragGesture({
  columnWidth,
  dayCount,
  highlightIndex,
  onSelect,
}: DayDragOptions): PanGesture {
  function selectIndex(index: number): void {
    'worklet';
    highlightIndex.set(index);
    scheduleOnRN(onSelect, index);
  }

  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ x }) => selectIndex(findDayIndex(x, columnWidth, dayCount)))
    .onUpdate(({ x }) => {
      const index = findDayIndex(x, columnWidth, dayCount);
      if (index !== highlightIndex.get()) {
        selectIndex(index);
      }
    });
}
