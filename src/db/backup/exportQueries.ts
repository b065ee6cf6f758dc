import type { Batch, Timestamp } from '@/lib/types';
import type { SqlConnection, SqlReader } from '@/services/types';

import { queryBatches } from '../batchQueries';

const PAGE_SIZE = 250;

export async function countAllBatches(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ batchCount: number }>(
    'SELECT count(*) AS batchCount FROM batch'
  );
  return row?.batchCount ?? 0;
}

/** Reads every batch in non-empty pages, ordered by id. The caller must exclude writers. */
export async function* readAllBatches(reader: SqlReader): AsyncGenerator<Batch[]> {
  let lastId = '';
  while (true) {
    const batches = await queryBatches(
      reader,
      `WHERE batch.id > ? ORDER BY batch.id LIMIT ${PAGE_SIZE}`,
      [lastId]
    );
    const lastBatch = batches.at(-1);
    if (!lastBatch) {
      return;
    }
    yield batches;
    lastId = lastBatch.id;
  }
}

export async function getLastExportAt(reader: SqlReader): Promise<Timestamp | null> {
  const [meta] = await reader.query<{ lastExportAt: Timestamp | null }>(
    'SELECT last_export_at AS lastExportAt FROM meta'
  );
  return meta?.lastExportAt ?? null;
}

export async function setLastExportAt(
  connection: SqlConnection,
  lastExportAt: Timestamp | null
): Promise<void> {
  await connection.run('UPDATE meta SET last_export_at = ?', [lastExportAt]);
}

/**
 * Returns whether a batch was created or last edited after `start` and not after `end`. A `null`
 * `start` is unbounded. It reads one row, or else only the batches that changed after `end`.
 */
export async function hasBatchChangedBetween(
  reader: SqlReader,
  start: Timestamp | null,
  end: Timestamp
): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1
     FROM batch INDEXED BY batch_by_updated_at
     WHERE updated_at > ?1 AND (updated_at <= ?2 OR (created_at > ?1 AND created_at <= ?2))
     LIMIT 1`,
    [start ?? '', end]
  );
  return rows.length > 0;
}
