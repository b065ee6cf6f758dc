// The top-level fields of a backup file.
import { convertToUnits, THOUSANDTHS_PER_UNIT } from '@/lib/quantity';
import { MAX_CURRENCY_LENGTH, MAX_WASTE_TARGET } from '@/lib/shopLimits';
import { MAX_NAME_LENGTH } from '@/lib/text';
import type { Permille, Timestamp } from '@/lib/types';
import { PERMILLE_PER_PERCENT } from '@/lib/yield';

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

  const target = (readDecimal(fields, field, 1) * PERMILLE_PER_PERCENT) / THOUSANDTHS_PER_UNIT;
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
