/**
 * @jest-environment <rootDir>/test/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { TEST_LOCALE } from '@test/fakes/testServices';

import { createRangeEndingOn, getWrittenDate, listDates, toLocalDateTime } from './dates';
import { createFormatters } from './formatters';

const { formatDate, formatTime } = createFormatters('en', TEST_LOCALE, '₹');

it('writes a time with the offset of New York', () => {
  expect(toLocalDateTime(new Date('2027-01-08T02:00:00Z'))).toBe('2027-01-07T21:00:00-05:00');
});

it('shows a batch logged at 00:30 in India on its written day and time', () => {
  const producedAt = '2027-01-08T00:30:00+05:30';

  expect(formatDate(getWrittenDate(producedAt), 'dayMonth')).toBe('8 Jan');
  expect(formatTime(producedAt)).toBe('12:30 am');
});

it('shows a written time that the local daylight-saving change skips', () => {
  expect(formatTime('2027-03-14T02:30:00+05:30')).toBe('2:30 am');
});

it('lists seven distinct days across the end of daylight-saving time', () => {
  expect(listDates(createRangeEndingOn('2026-11-03', 7))).toEqual([
    '2026-10-28',
    '2026-10-29',
    '2026-10-30',
    '2026-10-31',
    '2026-11-01',
    '2026-11-02',
    '2026-11-03',
  ]);
});
