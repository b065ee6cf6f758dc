import { getNextUpdatedAt } from '@/lib/dates';
import { MAX_BATCH_ROW_COUNT } from '@/lib/limits';
import { cleanText } from '@/lib/text';
import type { Batch, WasteEntry } from '@/lib/types';
import { resolveUnitValue } from '@/lib/wasteValue';
import { calculateBatchYield } from '@/lib/yield';
import type { SqlConnection } from '@/services/types';

import { getBatch } from './batchQueries';
import { insertBatchRows } from './batchRows';
import type { Database } from './database';
import { deleteDraftRow } from './drafts';
import { RecordNotFoundError } from './errors';
import { getSweet } from './sweets';

export type BatchInput = Omit<Batch, 'unitValue' | 'createdAt' | 'updatedAt'>;

/** Enforces the rules that span rows, which a table constraint cannot express. */
function assertValidBatch(batch: BatchInput): void {
  const { produced, totalWaste } = calculateBatchYield(batch);
  if (totalWaste > produced) {
    throw new RangeError(`totalWaste ${totalWaste} exceeds quantityProduced ${produced}`);
  }

  const rowCount = Math.max(batch.waste.length, batch.ingredients.length);
  if (rowCount > MAX_BATCH_ROW_COUNT) {
    throw new RangeError(`rowCount ${rowCount} exceeds ${MAX_BATCH_ROW_COUNT}`);
  }
}

async function getExistingBatch(connection: SqlConnection, id: string): Promise<Batch> {
  const batch = await getBatch(connection, id);
  if (!batch) {
    throw new RecordNotFoundError('batch', id);
  }
  return batch;
}

/** Deletes a batch. The foreign keys cascade to its ingredient and waste rows. */
async function deleteBatchRows(connection: SqlConnection, id: string): Promise<void> {
  await connection.run('DELETE FROM batch WHERE id = ?', [id]);
}

async function writeBatch(connection: SqlConnection, input: BatchInput, now: Date): Promise<void> {
  assertValidBatch(input);

  const sweet = await getSweet(connection, input.sweetId);
  if (!sweet) {
    throw new RecordNotFoundError('sweet', input.sweetId);
  }

  const storedBatch = await getBatch(connection, input.id);
  const batch: Batch = {
    ...input,
    notes: cleanText(input.notes),
    waste: input.waste.map((entry) => ({ ...entry, note: cleanText(entry.note) })),
    unitValue: resolveUnitValue(sweet, input.unit, storedBatch),
    createdAt: storedBatch?.createdAt ?? now.toISOString(),
    updatedAt: getNextUpdatedAt(storedBatch?.updatedAt, now),
  };

  await deleteBatchRows(connection, batch.id);
  await insertBatchRows(connection, [batch]);
}

/** Creates or updates a batch with all its rows, and deletes its draft. */
export function saveBatch(database: Database, input: BatchInput, now: Date): Promise<void> {
  return database.runTransaction(async (connection) => {
    await writeBatch(connection, input, now);
    await deleteDraftRow(connection, input.id);
  });
}

/** Appends `entries` to the waste of a stored batch. */
export function addWasteEntries(
  database: Database,
  { batchId, entries }: { batchId: string; entries: WasteEntry[] },
  now: Date
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const batch = await getExistingBatch(connection, batchId);
    await writeBatch(connection, { ...batch, waste: [...batch.waste, ...entries] }, now);
  });
}

/** Deletes a batch and returns it, for `restoreBatch`. */
export function deleteBatch(database: Database, id: string): Promise<Batch> {
  return database.runTransaction(async (connection) => {
    const batch = await getExistingBatch(connection, id);
    await deleteBatchRows(connection, id);
    await deleteDraftRow(connection, id);
    return batch;
  });
}

/** Inserts a batch that `deleteBatch` returned, unchanged. */
export function restoreBatch(database: Database, batch: Batch): Promise<void> {
  return database.runTransaction(async (connection) => {
    await deleteBatchRows(connection, batch.id);
    await insertBatchRows(connection, [batch]);
  });
}
