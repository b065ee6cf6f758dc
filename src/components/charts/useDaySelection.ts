import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { LocalDate } from '@/lib/types';
import type { DayTotals } from '@/lib/yield';

interface SelectedDay {
  index: number;
  date: LocalDate;
  /** The chart that was touched, which shows the tooltip. */
  chartId: string;
}

export interface DaySelection {
  selectedDay: SelectedDay | null;
  setSelectedDay: (selectedDay: SelectedDay | null) => void;
  /** The highlighted column. A drag sets it on the UI thread, ahead of `selectedDay`. */
  highlightIndex: SharedValue<number>;
}

/** Holds the selection that the charts of `days` share. It applies to one date range only. */
export function useDaySelection(days: DayTotals[]): DaySelection {
  const [selectedDay, setSelectedDay] = useState<SelectedDay | null>(null);
  const highlightIndex = useSharedValue(0);

  if (selectedDay && days[selectedDay.index]?.date !== selectedDay.date) {
    setSelectedDay(null);
  }

  return { selectedDay, setSelectedDay, highlightIndex };
}
