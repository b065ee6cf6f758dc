import { addMonthsToDate, getElapsedMonthRange, getMonthRange } from './months';

it('includes 29 February in the range of a leap month', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it.each([
  ['2027-01-03', '2027-01-08'],
  ['2026-12-03', '2026-12-31'],
])('on 2027-01-08, ends the elapsed month of %s on %s', (date, expectedEndDate) => {
  expect(getElapsedMonthRange(date, '2027-01-08').endDate).toBe(expectedEndDate);
});

it.each([
  ['2027-01-08', -1, '2026-12-08'],
  ['2027-03-31', -1, '2027-02-28'],
  ['2026-10-31', 1, '2026-11-30'],
])('moves %s by %i months to %s', (date, monthCount, expected) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expected);
});
