// Reads across the device's database, `main`, and the staging database or snapshot, `source`.
import type { LocalDate } from '@/lib/types';
import type { SqlConnection, SqlReader, SqlValue } from '@/services/types';

import type { Database } from '../database';

export interface BatchStatistics {
  batchCount: number;
  latestDate: LocalDate | null;
  futureCount: number;
  valuedCount: number;
}

/** The records of a source compared with the device's, by id and `updatedAt`. */
export interface RecordDifference {
  sourceOnlyCount: number;
  deviceOnlyCount: number;
  newerCount: number;
  olderCount: number;
}

/** Runs `task` with the database at `path` attached as `source`, while every other caller waits. */
export function runWithSource<Result>(
  database: Database,
  path: string,
  task: (connection: SqlConnection) => Promise<Result>
): Promise<Result> {
  return database.runExclusive(async (connection) => {
    await connection.run('ATTACH ? AS source', [path]);
    try {
      return await task(connection);
    } finally {
      // `task` may have committed, so a failure here must not replace its result.
      await connection
        .execute('DETACH source; PRAGMA wal_checkpoint(TRUNCATE)')
        .catch((error) => console.warn(`Failed to detach the database at ${path}`, error));
    }
  });
}

async function queryAggregate<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[]
): Promise<Row> {
  const [row] = await reader.query<Row>(sql, parameters);
  if (!row) {
    throw new Error(`Aggregate query returned no row: ${sql}`);
  }
  return row;
}

export function getBatchStatistics(
  reader: SqlReader,
  schema: 'main' | 'source',
  now: Date
): Promise<BatchStatistics> {
  return queryAggregate(
    reader,
    `SELECT count(*) AS batchCount, max(produced_date) AS latestDate,
       count(*) FILTER (WHERE unixepoch(produced_at) > unixepoch(?)) AS futureCount,
       count(unit_value) AS valuedCount
     FROM ${schema}.batch`,
    [now.toISOString()]
  );
}

export function compareBatches(reader: SqlReader): Promise<RecordDifference> {
  // Giving earlier batches a first value keeps their `updated_at`, so a version without it is older.
  return queryAggregate(
    reader,
    `SELECT count(*) - count(stored.id) AS sourceOnlyCount,
       (SELECT count(*) FROM main.batch) - count(stored.id) AS deviceOnlyCount,
       count(*) FILTER (WHERE incoming.updated_at > stored.updated_at) AS newerCount,
       count(*) FILTER (
         WHERE (incoming.updated_at, incoming.unit_value IS NOT NULL)
           < (stored.updated_at, stored.unit_value IS NOT NULL)
       ) AS olderCount
     FROM source.batch AS incoming
     LEFT JOIN main.batch AS stored ON stored.id = incoming.id`
  );
}
