import type { Day } from 'date-fns';

import { type Language, LANGUAGES } from '@/i18n/translations';

import type { DecimalSeparator } from './quantity';

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-IN`. */
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  /** 0 is Sunday. */
  weekStartsOn: Day;
  uses24HourClock: boolean;
}

/** Returns the `preference` if set, otherwise the device's language if supported, or English. */
export function resolveLanguage(preference: Language | null, locale: DeviceLocale): Language {
  const [deviceLanguage] = locale.languageTag.split('-');
  return preference ?? LANGUAGES.find((language) => language === deviceLanguage) ?? 'en';
}
