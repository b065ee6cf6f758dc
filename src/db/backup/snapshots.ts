// The copy of the database that an import writes first, so that it can be undone.
import type { Timestamp } from '@/lib/types';
import type { SqlConnection, SqliteService, SqlReader } from '@/services/types';

import { migrateDatabase } from '../migrations';

/** A new snapshot takes the name that is not recorded, so a failed import keeps the previous one. */
const SNAPSHOT_NAMES = ['snapshot-a', 'snapshot-b'] as const;

export interface Snapshot {
  databaseName: string;
  createdAt: Timestamp;
}

export async function getSnapshot(reader: SqlReader): Promise<Snapshot | null> {
  const [snapshot] = await reader.query<Snapshot>(
    'SELECT database_name AS databaseName, created_at AS createdAt FROM main.snapshot'
  );
  return snapshot ?? null;
}

/** Copies the database to a new file and returns its name. It cannot run in a transaction. */
export async function writeSnapshotFile(
  connection: SqlConnection,
  sqlite: SqliteService
): Promise<string> {
  const [firstName, secondName] = SNAPSHOT_NAMES;
  const previousSnapshot = await getSnapshot(connection);
  const databaseName = previousSnapshot?.databaseName === firstName ? secondName : firstName;

  await sqlite.deleteDatabase(databaseName);
  await connection.run('VACUUM main INTO ?', [sqlite.getDatabasePath(databaseName)]);
  return databaseName;
}

/** Records `snapshot` and the current photos. Call it before the transaction changes a sweet. */
export async function recordSnapshot(connection: SqlConnection, snapshot: Snapshot): Promise<void> {
  await connection.run(
    `INSERT OR REPLACE INTO main.snapshot (id, database_name, created_at, photo_uris_json)
     SELECT 1, ?, ?, json_group_array(photo_uri)
     FROM main.sweet
     WHERE photo_uri IS NOT NULL`,
    [snapshot.databaseName, snapshot.createdAt]
  );
}

export async function deleteSnapshotRow(connection: SqlConnection): Promise<void> {
  await connection.run('DELETE FROM main.snapshot');
}

export async function deleteUnrecordedSnapshots(
  reader: SqlReader,
  sqlite: SqliteService
): Promise<void> {
  const snapshot = await getSnapshot(reader);
  for (const databaseName of SNAPSHOT_NAMES.filter((name) => name !== snapshot?.databaseName)) {
    await sqlite.deleteDatabase(databaseName);
  }
}

/** Opens a snapshot, migrates it to the current schema, runs `read` on it and closes it. */
export async function readSnapshot<Result>(
  sqlite: SqliteService,
  { databaseName }: Snapshot,
  read: (reader: SqlReader) => Promise<Result>
): Promise<Result> {
  const connection = await sqlite.openConnection(databaseName);
  try {
    // Opening creates a missing file, and migrating that would offer an empty shop to restore.
    const tables = await connection.query('SELECT 1 FROM sqlite_schema LIMIT 1');
    if (tables.length === 0) {
      throw new Error(`Snapshot ${databaseName} has no file`);
    }

    await connection.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
    return await read(connection);
  } finally {
    await connection.close();
  }
}
