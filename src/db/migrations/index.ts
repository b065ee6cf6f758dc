import type { SqlConnection } from '@/services/types';

import { NewerSchemaError } from '../errors';
import { runInTransaction } from '../transaction';
import { createSchema1 } from './schema1';

/** The migration at index N upgrades schema version N to N + 1. A released one never changes. */
const MIGRATIONS = [createSchema1];

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const metaTables = await connection.query(`SELECT 1 FROM sqlite_schema WHERE name = 'meta'`);
  if (metaTables.length === 0) {
    return 0;
  }

  const [meta] = await connection.query<{ schemaVersion: number }>(
    'SELECT schema_version AS schemaVersion FROM meta'
  );
  if (!meta) {
    throw new Error('Table meta has no row');
  }
  return meta.schemaVersion;
}

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion, MIGRATIONS.length);
  }
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }

  await runInTransaction(connection, async () => {
    for (const migrate of MIGRATIONS.slice(schemaVersion)) {
      await migrate(connection);
    }
    await connection.run('UPDATE meta SET schema_version = ?', [MIGRATIONS.length]);
  });
}
