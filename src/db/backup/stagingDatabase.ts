// The temporary database that holds the batches of a backup file until the user confirms.
import type { Batch } from '@/lib/types';
import type { SqlConnection, SqliteService, SqlReader } from '@/services/types';

import { migrateDatabase } from '../migrations';
import type { Catalog } from './catalogRows';

export const STAGING_DATABASE_NAME = 'staging';

/** An id in a staged batch. `position` counts the batches of the file from 1. */
interface StagedId {
  position: number;
  id: string;
}

const ROW_SELECTORS: Record<string, (batch: Batch) => { id: string }[]> = {
  batch: (batch) => [batch],
  batch_ingredient: (batch) => batch.ingredients,
  waste_entry: (batch) => batch.waste,
};

const REFERENCES = [
  { field: 'sweetId', collection: 'sweets', column: 'sweet_id', tables: 'batch' },
  {
    field: 'ingredientId',
    collection: 'ingredients',
    column: 'ingredient_id',
    tables: 'batch_ingredient JOIN batch ON batch.id = batch_id',
  },
  {
    field: 'reasonId',
    collection: 'wasteReasons',
    column: 'reason_id',
    tables: 'waste_entry JOIN batch ON batch.id = batch_id',
  },
] as const;

/** An import looks rows up only by id and by batch, and every other index slows the inserts. */
async function dropUnusedIndexes(connection: SqlConnection): Promise<void> {
  const indexes = await connection.query<{ name: string }>(
    `SELECT name
     FROM sqlite_schema
     WHERE type = 'index' AND sql IS NOT NULL AND name NOT GLOB '*_by_batch'`
  );
  await connection.execute(indexes.map(({ name }) => `DROP INDEX ${name};`).join(''));
}

/** Creates an empty staging database with the app's schema, runs `task` on it and closes it. */
export async function fillStagingDatabase<Result>(
  sqlite: SqliteService,
  task: (connection: SqlConnection) => Promise<Result>
): Promise<Result> {
  await sqlite.deleteDatabase(STAGING_DATABASE_NAME);
  const connection = await sqlite.openConnection(STAGING_DATABASE_NAME);
  try {
    // The catalog is not staged, and the file need not survive a crash.
    await connection.execute(
      'PRAGMA foreign_keys = OFF; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF'
    );
    await migrateDatabase(connection);
    await dropUnusedIndexes(connection);
    return await task(connection);
  } finally {
    await connection.close();
  }
}

/** Finds an id that occurs twice in `batches`, or in both `batches` and the staged rows. */
export async function findDuplicateId(
  reader: SqlReader,
  batches: Batch[]
): Promise<{ batchIndex: number; id: string } | null> {
  for (const [table, selectRows] of Object.entries(ROW_SELECTORS)) {
    const stagedRows = await reader.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(batches.flatMap(selectRows).map((row) => row.id))]
    );

    const seenIds = new Set(stagedRows.map((row) => row.id));
    for (const [batchIndex, batch] of batches.entries()) {
      for (const { id } of selectRows(batch)) {
        if (seenIds.has(id)) {
          return { batchIndex, id };
        }
        seenIds.add(id);
      }
    }
  }
  return null;
}

/** Finds a staged batch that refers to a record that `catalog` lacks. */
export async function findUnknownReference(
  reader: SqlReader,
  catalog: Catalog
): Promise<(StagedId & { field: string }) | null> {
  for (const { field, collection, column, tables } of REFERENCES) {
    // No staged batch is ever deleted, so its rowid is its position.
    const [reference] = await reader.query<StagedId>(
      `SELECT batch.rowid AS position, ${column} AS id
       FROM ${tables}
       WHERE ${column} NOT IN (SELECT value FROM json_each(?))
       LIMIT 1`,
      [JSON.stringify(catalog[collection].map((record) => record.id))]
    );
    if (reference) {
      return { ...reference, field };
    }
  }
  return null;
}
