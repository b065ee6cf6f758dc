import { listMonthWeeks } from './monthLayout';

it.each([
  ['2027-01-08', 1, 5, '2026-12-28', '2027-01-31'],
  ['2027-01-08', 0, 6, '2026-12-27', '2027-02-06'],
  ['2027-01-08', 6, 6, '2026-12-26', '2027-02-05'],
  ['2027-02-14', 1, 4, '2027-02-01', '2027-02-28'],
] as const)(
  'covers the month of %s, from weekday %i, with %i weeks from %s to %s',
  (date, weekStartsOn, weekCount, firstDate, lastDate) => {
    const weeks = listMonthWeeks(date, weekStartsOn);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0]?.[0]).toBe(firstDate);
    expect(weeks.at(-1)?.[6]).toBe(lastDate);
  }
);
