// The top-level fields of a backup file.
import { MAX_WASTE_TARGET, MAX_NAME_LENGTH, MAX_CURRENCY_LENGTH } from '@/lib/limits';
import { PERCENT_DECIMAL_PLACES, THOUSANDTHS_PER_PERMILLE } from '@/lib/percent';
import { convertToUnits } from '@/lib/quantity';
import type { Permille, Timestamp } from '@/lib/types';

import type { ShopSettings } from '../shop';
import { parseTimestamp } from './dateTimes';
import { BackupFileError } from './errors';
import {
  hasField,
  type JsonObject,
  readArray,
  readDateTime,
  readDecimal,
  readText,
} from './fields';
import { COLLECTIONS, FILE_SCHEMA_VERSION, FORMAT_NAME } from './format';

export const HEADER_FIELDS = [
  'format',
  'schemaVersion',
  'exportedAt',
  'shopName',
  'currency',
  'wasteTargetPct',
] as const;

export interface BackupHeader {
  exportedAt: Timestamp;
  settings: ShopSettings;
}

/** Throws unless `fields` identify a backup that this version can read. */
export function assertSupportedFormat(fields: JsonObject): void {
  if (fields.format !== FORMAT_NAME) {
    throw new BackupFileError({ code: 'wrongFormat' });
  }
  if (convertToUnits(readDecimal(fields, 'schemaVersion', 0)) > FILE_SCHEMA_VERSION) {
    throw new BackupFileError({ code: 'newerVersion' });
  }
}

function readWasteTarget(fields: JsonObject): Permille | null {
  const field = 'wasteTargetPct';
  if (!hasField(fields, field)) {
    return null;
  }

  const target = readDecimal(fields, field, PERCENT_DECIMAL_PLACES) / THOUSANDTHS_PER_PERMILLE;
  if (target > MAX_WASTE_TARGET) {
    throw new BackupFileError({ code: 'outOfRange', field, value: fields[field] });
  }
  return target;
}

export function parseHeader(fields: JsonObject): BackupHeader {
  assertSupportedFormat(fields);
  COLLECTIONS.forEach((collection) => readArray(fields, collection));

  return {
    exportedAt: readDateTime(fields, 'exportedAt', parseTimestamp),
    settings: {
      shopName: readText(fields, 'shopName', MAX_NAME_LENGTH) || null,
      currency: readText(fields, 'currency', MAX_CURRENCY_LENGTH) || null,
      wasteTarget: readWasteTarget(fields),
    },
  };
}
