// The writes of an import to the batch tables. Each runs inside the caller's transaction.
import type { SqlConnection, SqlReader } from '@/services/types';

/** Bounds the memory of a statement's journal. */
const PAGE_SIZE = 5000;

const PAGE_IDS = '(SELECT value FROM json_each(?))';

const CHILD_COLUMNS = {
  batch_ingredient: 'batch_id, row_index, ingredient_id, amount, unit',
  waste_entry: 'batch_id, row_index, reason_id, quantity, note',
};

const RANDOM_UUID = `
  lower(format('%s-%s-4%.3s-8%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

interface CopyOptions {
  includesValues: boolean;
  /** The number of batches that the summary reports as copied. */
  expectedCount: number;
  onProgress: (fraction: number) => void;
}

async function listNewerBatchIds(reader: SqlReader, afterId: string): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT incoming.id
     FROM source.batch AS incoming
     LEFT JOIN main.batch AS stored ON stored.id = incoming.id
     WHERE incoming.id > ? AND (stored.id IS NULL OR incoming.updated_at > stored.updated_at)
     ORDER BY incoming.id
     LIMIT ${PAGE_SIZE}`,
    [afterId]
  );
  return rows.map((row) => row.id);
}

async function copyBatches(
  connection: SqlConnection,
  batchIds: string[],
  includesValues: boolean
): Promise<void> {
  const parameters = [JSON.stringify(batchIds)];

  // A version without a value keeps the stored one while its sweet and unit are the same.
  await connection.run(
    `INSERT INTO main.batch
       (id, sweet_id, produced_at, unit, quantity_produced, notes, created_at, updated_at, unit_value)
     SELECT id, sweet_id, produced_at, unit, quantity_produced, notes, created_at, updated_at,
       ${includesValues ? 'unit_value' : 'NULL'}
     FROM source.batch
     WHERE id IN ${PAGE_IDS}
     ON CONFLICT (id) DO UPDATE SET sweet_id = excluded.sweet_id,
       produced_at = excluded.produced_at, unit = excluded.unit,
       quantity_produced = excluded.quantity_produced, notes = excluded.notes,
       created_at = excluded.created_at, updated_at = excluded.updated_at,
       unit_value = coalesce(
         excluded.unit_value,
         iif(sweet_id = excluded.sweet_id AND unit = excluded.unit, unit_value, NULL)
       )`,
    parameters
  );

  for (const [table, columns] of Object.entries(CHILD_COLUMNS)) {
    await connection.run(`DELETE FROM main.${table} WHERE batch_id IN ${PAGE_IDS}`, parameters);

    // A row whose id another batch uses gets a new id, so both batches keep all their rows.
    await connection.run(
      `INSERT INTO main.${table} (id, ${columns})
       SELECT iif(id IN (SELECT id FROM main.${table}), ${RANDOM_UUID}, id), ${columns}
       FROM source.${table}
       WHERE batch_id IN ${PAGE_IDS}`,
      parameters
    );
  }
}

/** Copies each batch of `source` that `main` lacks or has in an older version, with its rows. */
export async function copyNewerBatches(
  connection: SqlConnection,
  { includesValues, expectedCount, onProgress }: CopyOptions
): Promise<void> {
  let copiedCount = 0;
  let batchIds: string[] = [];

  while (copiedCount < expectedCount) {
    batchIds = await listNewerBatchIds(connection, batchIds.at(-1) ?? '');
    if (batchIds.length === 0) {
      throw new Error(`Found ${copiedCount} batches to copy, expected ${expectedCount}`);
    }

    await copyBatches(connection, batchIds, includesValues);
    copiedCount += batchIds.length;
    onProgress(copiedCount / expectedCount);
  }
}

/** Deletes every batch of `main`. The foreign keys cascade to the ingredient and waste rows. */
export async function deleteAllBatches(connection: SqlConnection): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await connection.run(
      `DELETE FROM main.batch WHERE rowid IN (SELECT rowid FROM main.batch LIMIT ${PAGE_SIZE})`
    );
  } while (deletedCount > 0);
}
