import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import { TRANSLATIONS, type Language } from '@/i18n/translations';

import { getWrittenTime } from './dates';
import { convertToLatinDigits } from './digits';
import type { DeviceLocale } from './locale';
import { MINOR_UNITS_PER_UNIT } from './money';
import { type NamedRecord, translateName } from './names';
import { PERMILLE_PER_PERCENT } from './percent';
import { convertToUnits } from './quantity';
import type { LocalDate, LocalDateTime, MinorUnits, Permille, Thousandths } from './types';
import type { Unit } from './units';

/** Shown instead of a figure that does not exist. */
export const MISSING_FIGURE = '—';

const DATE_LOCALES: Record<Language, Locale> = { en: enIN, hi };

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  shortWeekdayDate: 'EEE d MMM',
  longWeekdayDate: 'EEEE d MMMM',
  fullDate: 'EEEE d MMMM yyyy',
  monthYear: 'LLLL yyyy',
  month: 'MMM',
  weekday: 'EEE',
};

/** A day without a daylight-saving transition, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2001-01-10';

export interface Formatters {
  formatCount: (count: number) => string;
  /** `1,23,456.5` */
  formatQuantity: (quantity: Thousandths) => string;
  formatUnit: (unit: Unit) => string;
  /** `200 pcs` */
  formatAmount: (quantity: Thousandths, unit: Unit) => string;
  /** `8.0`, for a difference in percentage points. */
  formatPoints: (permille: Permille) => string;
  /** `8.0%`, or a dash for `null`. */
  formatPercent: (permille: Permille | null) => string;
  /** `₹192` or `₹192.50` */
  formatMoney: (value: MinorUnits) => string;
  formatDate: (date: LocalDate, style: keyof typeof DATE_PATTERNS) => string;
  /** Formats the time written in `dateTime`, whatever the device's time zone is. */
  formatTime: (dateTime: LocalDateTime) => string;
  /** Translates the name of a seed ingredient or reason, and returns other names unchanged. */
  formatName: (record: NamedRecord) => string;
  /** Formats the name of the record with `id`; empty if `records` has none. */
  formatNameById: (records: NamedRecord[], id: string) => string;
}

function createNumberFormatter(
  locale: DeviceLocale,
  minimumFractionDigits: number,
  maximumFractionDigits: number
): (value: number) => string {
  const numberFormat = new Intl.NumberFormat(locale.languageTag, {
    minimumFractionDigits,
    maximumFractionDigits,
    numberingSystem: 'latn',
  });
  // Hermes on iOS ignores `numberingSystem`.
  return (value) => convertToLatinDigits(numberFormat.format(value));
}

export function createFormatters(
  language: Language,
  locale: DeviceLocale,
  currency: string
): Formatters {
  const { units, monthPattern, timePattern } = TRANSLATIONS[language].common;
  const dateOptions = { locale: DATE_LOCALES[language] };
  const formatNumber = createNumberFormatter(locale, 0, 3);
  const formatTenths = createNumberFormatter(locale, 1, 1);
  const formatHundredths = createNumberFormatter(locale, 2, 2);

  // A code such as "AED" needs a space before the amount, and a sign such as "₹" does not.
  const currencyPrefix = /[a-z]$/i.test(currency) ? `${currency}\u00a0` : currency;

  const formatQuantity = (quantity: Thousandths): string => formatNumber(convertToUnits(quantity));
  const formatPoints = (permille: Permille): string =>
    formatTenths(permille / PERMILLE_PER_PERCENT);

  return {
    formatCount: formatNumber,
    formatQuantity,
    formatUnit: (unit) => units[unit],
    formatAmount: (quantity, unit) => `${formatQuantity(quantity)} ${units[unit]}`,
    formatPoints,
    formatPercent: (permille) =>
      permille === null ? MISSING_FIGURE : `${formatPoints(permille)}%`,
    formatMoney: (value) => {
      const formatValue = value % MINOR_UNITS_PER_UNIT === 0 ? formatNumber : formatHundredths;
      return `${currencyPrefix}${formatValue(value / MINOR_UNITS_PER_UNIT)}`;
    },
    formatDate: (date, style) => {
      // Abbreviated Hindi months read as other words, so that language spells them out.
      const pattern = DATE_PATTERNS[style].replace(/\bMMM\b/, monthPattern);
      return format(parseISO(date), pattern, dateOptions);
    },
    formatTime: (dateTime) => {
      const time = parseISO(`${TIME_REFERENCE_DATE}T${getWrittenTime(dateTime)}`);
      return format(time, locale.uses24HourClock ? 'HH:mm' : timePattern, dateOptions);
    },
    formatName: (record) => translateName(record, language),
    formatNameById: (records, id) => {
      const record = records.find((candidate) => candidate.id === id);
      return record ? translateName(record, language) : '';
    },
  };
}
