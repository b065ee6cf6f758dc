import { combineDateAndTime, getNextUpdatedAt, isLocalDate, toLocalDateTime } from './dates';

it('writes 00:30 in India with its local date and offset', () => {
  expect(toLocalDateTime(new Date('2027-01-07T19:00:00Z'))).toBe('2027-01-08T00:30:00+05:30');
});

it('combines a date with the written time of another zone', () => {
  expect(combineDateAndTime('2026-12-25', '2027-01-08T09:15:00-05:00')).toBe(
    '2026-12-25T09:15:00+05:30'
  );
});

it.each([
  ['2027-01-08', true],
  ['2027-13-01', false],
  ['2027-02-29', false],
  ['8/1/2027', false],
  [undefined, false],
])('isLocalDate(%p) is %p', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

describe('getNextUpdatedAt', () => {
  const now = new Date('2027-01-08T10:00:00Z');

  it('returns now if it is later than the previous value', () => {
    expect(getNextUpdatedAt('2027-01-01T00:00:00.000Z', now)).toBe('2027-01-08T10:00:00.000Z');
  });

  it('returns the previous value plus 1 ms if the clock is behind', () => {
    expect(getNextUpdatedAt('2027-02-01T00:00:00.000Z', now)).toBe('2027-02-01T00:00:00.001Z');
  });
});
