import type { Day } from 'date-fns';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';

import { listDates, toLocalDate } from '@/lib/dates';
import { getMonthRange } from '@/lib/months';
import type { LocalDate } from '@/lib/types';

const DAYS_PER_WEEK = 7;

/** Lists the whole weeks that cover the month of `date`, including days of the adjacent months. */
export function listMonthWeeks(date: LocalDate, weekStartsOn: Day): LocalDate[][] {
  const { startDate, endDate } = getMonthRange(date);
  const dates = listDates({
    startDate: toLocalDate(startOfWeek(parseISO(startDate), { weekStartsOn })),
    endDate: toLocalDate(endOfWeek(parseISO(endDate), { weekStartsOn })),
  });

  return chunk(dates, DAYS_PER_WEEK);
}
