import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { DayTotals } from '@/lib/yield';

interface SelectedDay {
  index: number;
  /** The chart that was touched, which shows the tooltip. */
  chartId: string;
}

export interface DaySelection {
  selectedDay: SelectedDay | null;
  selectDay: (selectedDay: SelectedDay | null) => void;
  /** The highlighted column. A drag sets it on the UI thread, ahead of `selectedDay`. */
  highlightIndex: SharedValue<number>;
}

/** Holds the selection that the charts of `days` share. A new date range clears it. */
export function useDaySelection(days: DayTotals[]): DaySelection {
  const [selectedDay, setSelectedDay] = useState<SelectedDay | null>(null);
  const highlightIndex = useSharedValue(0);

  const startDate = days[0]?.date;
  const [previousStartDate, setPreviousStartDate] = useState(startDate);
  if (startDate !== previousStartDate) {
    setPreviousStartDate(startDate);
    setSelectedDay(null);
  }

  return { selectedDay, selectDay: setSelectedDay, highlightIndex };
}
