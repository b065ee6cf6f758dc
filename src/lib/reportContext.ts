import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n';
import type { Language } from '@/i18n/translations';

import { createFormatters, type Formatters } from './formatters';
import { type DeviceLocale, resolveLanguage } from './locale';
import { DEFAULT_CURRENCY, type Preferences } from './preferences';
import type { DecimalSeparator } from './quantity';

/** The language and settings in which a shared text, PDF or CSV file is written. */
export interface ReportContext extends Pick<Preferences, 'shopName' | 'wasteTarget'> {
  t: TFunction;
  formatters: Formatters;
  language: Language;
  currency: string;
  decimalSeparator: DecimalSeparator;
}

export function createReportContext(preferences: Preferences, locale: DeviceLocale): ReportContext {
  const language = resolveLanguage(preferences.language, locale);
  const currency = preferences.currency ?? DEFAULT_CURRENCY;
  const formatters = createFormatters(language, locale, currency);

  return {
    t: createI18n(language, formatters.formatCount).t,
    formatters,
    language,
    currency,
    decimalSeparator: locale.decimalSeparator,
    shopName: preferences.shopName,
    wasteTarget: preferences.wasteTarget,
  };
}
