import { type Database, openDatabase } from '@/db/database';
import type { SqlReader } from '@/services/types';

import { createTemporaryDirectory } from './cleanup';
import { createNodeSqliteService } from './fakes/nodeSqliteService';

export function createTestDatabase(): Promise<Database> {
  return openDatabase(createNodeSqliteService(createTemporaryDirectory()));
}

export async function countRows(reader: SqlReader, table: string): Promise<number> {
  return (await reader.query(`SELECT 1 FROM ${table}`)).length;
}

/** Forbids the database to grow, so SQLite reports a full disk. Returns a function that undoes it. */
export async function simulateFullDisk(reader: SqlReader): Promise<() => Promise<unknown>> {
  // SQLite raises a limit below the current size to the current size.
  await reader.query('PRAGMA max_page_count = 1');
  return () => reader.query('PRAGMA max_page_count = 1000000');
}

/** Runs `read` and returns the steps of its query plans that scan a table of the batch history. */
export async function listHistoryScans(
  reader: SqlReader,
  read: (reader: SqlReader) => Promise<unknown>
): Promise<string[]> {
  const steps: string[] = [];
  await read({
    async query(sql, parameters) {
      const plan = await reader.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...plan.map((step) => step.detail));
      return reader.query(sql, parameters);
    },
  });
  expect(steps).not.toEqual([]);
  return steps.filter((step) => /^SCAN (batch|batch_ingredient|waste_entry)\b/.test(step));
}
