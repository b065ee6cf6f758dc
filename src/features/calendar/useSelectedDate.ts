import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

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

function resolveDate(date: unknown, today: LocalDate): LocalDate {
  return isLocalDate(date) && date < today ? date : today;
}

/**
 * Keeps the selected day in the route's `date` parameter. A missing, invalid or future parameter
 * selects today, and so does the start of a new day. `onExternalChange` is called when a link or
 * a new day changes the selection, and not when `selectDate` does.
 */
export function useSelectedDate(onExternalChange: () => void): DateSelection {
  const today = useCurrentDate();
  const selectedDate = resolveDate(useLocalSearchParams<CalendarParams>().date, today);
  // `router.setParams` targets the focused route, which at midnight can be another tab or a sheet.
  const navigation = useNavigation<{ setParams: (params: CalendarParams) => void }>();
  const previousTodayRef = useRef(today);
  const expectedDateRef = useRef(selectedDate);
  const notifyExternalChange = useEffectEvent(onExternalChange);

  useEffect(() => {
    if (previousTodayRef.current !== today) {
      previousTodayRef.current = today;
      navigation.setParams({ date: today });
    }
  }, [navigation, today]);

  useEffect(() => {
    if (expectedDateRef.current !== selectedDate) {
      expectedDateRef.current = selectedDate;
      notifyExternalChange();
    }
  }, [selectedDate]);

  const selectDate = useCallback(
    (date: LocalDate) => {
      expectedDateRef.current = resolveDate(date, today);
      navigation.setParams({ date: expectedDateRef.current });
    },
    [navigation, today]
  );

  return { today, selectedDate, selectDate };
}
