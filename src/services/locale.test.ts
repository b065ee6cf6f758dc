import type { Calendar, Locale } from 'expo-localization';

import { getDeviceLocale } from './locale';

let mockLocales: Partial<Locale>[];
let mockCalendar: Partial<Calendar>;

jest.mock('expo-localization', () => ({
  getLocales: () => mockLocales,
  getCalendars: () => [mockCalendar],
}));

beforeEach(() => {
  mockLocales = [{ languageTag: 'hi-IN' }, { languageTag: 'en-IN' }];
  mockCalendar = {};
});

it("uses the first of the device's languages", () => {
  expect(getDeviceLocale().languageTag).toBe('hi-IN');
});

it.each([
  ['.', '.'],
  [',', ','],
  ['\u066b', '.'],
  [null, '.'],
])('converts decimalSeparator %j to %j', (decimalSeparator, expected) => {
  mockLocales = [{ decimalSeparator }];

  expect(getDeviceLocale().decimalSeparator).toBe(expected);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday %j to weekStartsOn %d', (firstWeekday, expected) => {
  mockCalendar = { firstWeekday };

  expect(getDeviceLocale().weekStartsOn).toBe(expected);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('converts uses24hourClock %j to %j', (uses24hourClock, expected) => {
  mockCalendar = { uses24hourClock };

  expect(getDeviceLocale().uses24HourClock).toBe(expected);
});
