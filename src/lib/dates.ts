import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange, LocalDate, LocalDateTime, Timestamp } from './types';

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

export function isLocalDate(text: unknown): text is LocalDate {
  return typeof text === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the date written in `dateTime`, whatever the device's time zone is. */
export function getWrittenDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

/** Returns the `HH:mm:ss` written in `dateTime`, whatever the device's time zone is. */
export function getWrittenTime(dateTime: LocalDateTime): string {
  return dateTime.slice(11, 19);
}

/** Returns the instant at which the device's clock shows the date and time in `dateTime`. */
export function parseWrittenDateTime(dateTime: LocalDateTime): Date {
  return parseISO(dateTime.slice(0, 19));
}

/** Combines `date` with the time written in `timeSource`, in the device's time zone. */
export function combineDateAndTime(date: LocalDate, timeSource: LocalDateTime): LocalDateTime {
  return toLocalDateTime(parseISO(`${date}T${getWrittenTime(timeSource)}`));
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the range of `dayCount` days whose last day is `endDate`. */
export function createRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toLocalDate);
}

/** Returns the later of `now` and `previous` plus 1 ms, so a slow clock loses no edit in a merge. */
export function getNextUpdatedAt(previous: Timestamp | undefined, now: Date): Timestamp {
  const earliestMs = previous === undefined ? 0 : parseISO(previous).getTime() + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
