import { TEST_LOCALE } from '@test/fakes/testServices';

import { createFormatters } from './formatters';

const english = createFormatters('en', TEST_LOCALE, '₹');
const hindi = createFormatters('hi', TEST_LOCALE, '₹');

it.each([
  ['en-IN', '1,23,456.5'],
  ['en-US', '123,456.5'],
  ['de-DE', '123.456,5'],
  ['bn-IN', '1,23,456.5'],
])('formats a quantity on a %s device as %s', (languageTag, expected) => {
  const { formatQuantity } = createFormatters('en', { ...TEST_LOCALE, languageTag }, '₹');

  expect(formatQuantity(123_456_500)).toBe(expected);
});

it.each([
  [80, '8.0%'],
  [1000, '100.0%'],
  [0, '0.0%'],
  [null, '—'],
])('formats a permille of %p as %s', (permille, expected) => {
  expect(english.formatPercent(permille)).toBe(expected);
});

it.each([
  [19_200, '₹192'],
  [19_250, '₹192.50'],
])('formats %i minor units as %s', (value, expected) => {
  expect(english.formatMoney(value)).toBe(expected);
});

it('separates a currency code from the amount', () => {
  expect(createFormatters('en', TEST_LOCALE, 'AED').formatMoney(19_200)).toBe('AED\u00a0192');
});

it('follows the 24-hour clock of the device', () => {
  const { formatTime } = createFormatters('en', { ...TEST_LOCALE, uses24HourClock: true }, '₹');

  expect(formatTime('2027-01-08T14:40:00+05:30')).toBe('14:40');
});

it('formats a Hindi date with Latin digits', () => {
  expect(hindi.formatDate('2027-01-08', 'fullDate')).toBe('शुक्रवार 8 जनवरी 2027');
});

it('does not abbreviate a Hindi month', () => {
  expect(hindi.formatDate('2027-01-08', 'dayMonth')).toBe('8 जनवरी');
});

it('formats a Hindi time with its part of the day', () => {
  expect(hindi.formatTime('2027-01-08T14:40:00+05:30')).toBe('दोपहर 2:40');
});

it('translates the unit of an amount', () => {
  expect(hindi.formatAmount(1500, 'kg')).toBe('1.5 किलो');
});
