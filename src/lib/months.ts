import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { toLocalDate } from './dates';
import type { DateRange, LocalDate } from './types';

export function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfMonth(parseISO(date)));
}

export function getMonthRange(date: LocalDate): DateRange {
  return { startDate: getMonthStart(date), endDate: toLocalDate(endOfMonth(parseISO(date))) };
}

/** Returns the month of `date` without the days after `today`. */
export function getElapsedMonthRange(date: LocalDate, today: LocalDate): DateRange {
  const { startDate, endDate } = getMonthRange(date);
  return { startDate, endDate: endDate < today ? endDate : today };
}

/** Keeps the day of the month, or returns the last day of a shorter month. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}
