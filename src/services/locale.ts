import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/locale';

const MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    // expo-localization numbers the weekdays from 1 to 7, and `Day` is 0 to 6.
    weekStartsOn: ((calendar.firstWeekday ?? MONDAY) - 1) as Day,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
