import { parseISO } from 'date-fns/parseISO';

import { toLocalDateTime } from '@/lib/dates';
import type { LocalDateTime, Timestamp } from '@/lib/types';

const DATE = /(\d{4}-\d{2}-\d{2})/;
const TIME = /((?:[01]\d|2[0-3]):\d{2})(?:(:\d{2})(?:\.(\d{1,3})\d*)?)?/;
const OFFSET = /(?:(Z)|([+-](?:0\d|1[0-4]))(?::?(\d{2}))?)?/;
const ISO_DATE_TIME = new RegExp(`^${DATE.source}[T ]${TIME.source}${OFFSET.source}$`, 'i');

/** Years in this range have four digits in every time zone, which ordering by text needs. */
const MIN_YEAR = 1001;
const MAX_YEAR = 9998;

interface DateTimeParts {
  /** `YYYY-MM-DDTHH:mm:ss` */
  written: string;
  /** `Z`, `±HH:mm`, or empty if the text has no offset. */
  offset: string;
  /** Text without an offset is read as UTC. */
  instant: Date;
}

function parseDateTime(text: string): DateTimeParts | null {
  const match = ISO_DATE_TIME.exec(text);
  if (!match) {
    return null;
  }

  const [, date, time, seconds = ':00', fraction = '', utc, offsetHours, offsetMinutes] = match;
  const written = `${date}T${time}${seconds}`;
  const offset = offsetHours
    ? `${offsetHours}:${offsetMinutes ?? '00'}`
    : (utc?.toUpperCase() ?? '');
  const instant = parseISO(`${written}${offset || 'Z'}`);
  // `parseISO` reads a fraction as a float, which can lose a millisecond.
  instant.setUTCMilliseconds(Number(fraction.padEnd(3, '0')));

  // The year of an invalid date is NaN.
  const year = instant.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? { written, offset, instant } : null;
}

/** Converts ISO 8601 `text` to UTC, so that timestamps compare as instants. `null` if invalid. */
export function parseTimestamp(text: string): Timestamp | null {
  return parseDateTime(text)?.instant.toISOString() ?? null;
}

/**
 * Keeps the date and time written in ISO 8601 `text`, with the device's offset if it has none.
 * A time in `Z` is converted to the device's time zone. Returns `null` if `text` is invalid.
 */
export function parseLocalDateTime(text: string): LocalDateTime | null {
  const parts = parseDateTime(text);
  if (!parts) {
    return null;
  }

  const { written, offset, instant } = parts;
  if (offset === 'Z') {
    return toLocalDateTime(instant);
  }
  return written + (offset || toLocalDateTime(parseISO(written)).slice(written.length));
}
