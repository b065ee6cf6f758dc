// Converts the records of a backup file to stored records. Each parser throws `BackupFileError`.
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_WASTE_NOTE_LENGTH,
  MAX_BATCH_ROW_COUNT,
  MAX_BATCH_NOTES_LENGTH,
} from '@/lib/limits';
import { MONEY_DECIMAL_PLACES, THOUSANDTHS_PER_MINOR_UNIT } from '@/lib/money';
import { EPOCH_TIMESTAMP, SEED_REASONS } from '@/lib/seedRecords';
import type {
  Batch,
  BatchIngredient,
  CatalogRecord,
  Ingredient,
  MinorUnits,
  Sweet,
  Timestamp,
  WasteEntry,
  WasteReason,
} from '@/lib/types';
import { BATCH_UNITS, type BatchUnit, DECIMAL_PLACES, INGREDIENT_UNITS } from '@/lib/units';
import { calculateBatchYield } from '@/lib/yield';

import { parseLocalDateTime, parseTimestamp } from './dateTimes';
import { BackupFileError, parseWithLocation } from './errors';
import {
  assertObject,
  hasField,
  type JsonObject,
  readArray,
  readBoolean,
  readDateTime,
  readDecimal,
  readEnum,
  readId,
  readName,
  readText,
} from './fields';

/** A record without `updatedAt` is never newer than the device's. */
function readUpdatedAt(object: JsonObject): Timestamp {
  return hasField(object, 'updatedAt')
    ? readDateTime(object, 'updatedAt', parseTimestamp)
    : EPOCH_TIMESTAMP;
}

function readUnitValue(object: JsonObject): MinorUnits | null {
  if (!hasField(object, 'unitValue')) {
    return null;
  }
  return readDecimal(object, 'unitValue', MONEY_DECIMAL_PLACES) / THOUSANDTHS_PER_MINOR_UNIT;
}

function parseCatalogRecord(object: JsonObject, nameField: string): CatalogRecord {
  return {
    id: readId(object, 'id'),
    name: readName(object, nameField),
    archived: readBoolean(object, 'archived'),
    updatedAt: readUpdatedAt(object),
  };
}

/** Parses every field except the photo. No file name is ever taken from a backup. */
export function parseSweet(object: JsonObject): Sweet {
  return {
    ...parseCatalogRecord(object, 'name'),
    defaultUnit: readEnum(object, 'defaultUnit', BATCH_UNITS),
    description: readText(object, 'description', MAX_DESCRIPTION_LENGTH),
    photoUri: null,
    unitValue: readUnitValue(object),
    createdAt: readDateTime(object, 'createdAt', parseTimestamp),
  };
}

export function parseIngredient(object: JsonObject): Ingredient {
  return {
    ...parseCatalogRecord(object, 'name'),
    defaultUnit: readEnum(object, 'defaultUnit', INGREDIENT_UNITS),
  };
}

export function parseWasteReason(object: JsonObject): WasteReason {
  const record = parseCatalogRecord(object, 'label');
  return { ...record, builtIn: SEED_REASONS.some(({ id }) => id === record.id) };
}

function parseBatchIngredient(object: JsonObject): BatchIngredient {
  const unit = readEnum(object, 'unit', INGREDIENT_UNITS);
  return {
    id: readId(object, 'id'),
    ingredientId: readId(object, 'ingredientId'),
    amount: readDecimal(object, 'amount', DECIMAL_PLACES[unit]),
    unit,
  };
}

function parseWasteEntry(object: JsonObject, unit: BatchUnit): WasteEntry {
  return {
    id: readId(object, 'id'),
    reasonId: readId(object, 'reasonId'),
    quantity: readDecimal(object, 'quantity', DECIMAL_PLACES[unit]),
    note: readText(object, 'note', MAX_WASTE_NOTE_LENGTH),
  };
}

function readRows<Row>(
  batch: JsonObject,
  field: string,
  parseRow: (row: JsonObject) => Row
): Row[] {
  const rows = readArray(batch, field);
  if (rows.length > MAX_BATCH_ROW_COUNT) {
    throw new BackupFileError({ code: 'tooManyRows', field, limit: MAX_BATCH_ROW_COUNT });
  }

  return rows.map((row, index) => {
    assertObject(row);
    return parseWithLocation(
      () => parseRow(row),
      (problem) => ({ field: `${field}[${index}].${problem.field}` })
    );
  });
}

export function parseBatch(object: JsonObject): Batch {
  const unit = readEnum(object, 'unit', BATCH_UNITS);
  const batch: Batch = {
    id: readId(object, 'id'),
    sweetId: readId(object, 'sweetId'),
    producedAt: readDateTime(object, 'producedAt', parseLocalDateTime),
    unit,
    quantityProduced: readDecimal(object, 'quantityProduced', DECIMAL_PLACES[unit]),
    unitValue: readUnitValue(object),
    notes: readText(object, 'notes', MAX_BATCH_NOTES_LENGTH),
    createdAt: readDateTime(object, 'createdAt', parseTimestamp),
    updatedAt: readUpdatedAt(object),
    ingredients: readRows(object, 'ingredients', parseBatchIngredient),
    waste: readRows(object, 'waste', (row) => parseWasteEntry(row, unit)),
  };

  if (calculateBatchYield(batch).netYield < 0) {
    throw new BackupFileError({ code: 'wasteAboveProduced' });
  }
  return batch;
}
