import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useCurrentDate } from '@/hooks/useCurrentDate';
import { isLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';

type CalendarParams = { date?: string };

export interface DateSelection {
  today: LocalDate;
  selectedDate: LocalDate;
  /** Selects `date`, or today if `date` is in the future. */
  selectDate: (date: LocalDate) => void;
}

/**
 * Keeps the selected day in the route's `date` parameter. A missing, invalid or future parameter
 * selects today, and so does the start of a new day.
 */
export function useSelectedDate(): DateSelection {
  const today = useCurrentDate();
  const { date } = useLocalSearchParams<CalendarParams>();
  // `router.setParams` targets the focused route, which at midnight can be another tab or a sheet.
  const navigation = useNavigation<{ setParams: (params: CalendarParams) => void }>();
  const previousTodayRef = useRef(today);

  useEffect(() => {
    if (previousTodayRef.current !== today) {
      previousTodayRef.current = today;
      navigation.setParams({ date: today });
    }
  }, [navigation, today]);

  return {
    today,
    selectedDate: isLocalDate(date) && date < today ? date : today,
    selectDate: (nextDate) => navigation.setParams({ date: nextDate < today ? nextDate : today }),
  };
}
