import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';
import type { SqlConnection, SqlReader } from '@/services/types';

import type { Database } from './database';

export async function getPreferences(reader: SqlReader): Promise<Preferences> {
  const rows = await reader.query<{ key: string; valueJson: string }>(
    'SELECT key, value_json AS valueJson FROM preference'
  );
  const storedEntries = rows.map((row) => [row.key, JSON.parse(row.valueJson)]);

  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(storedEntries) };
}

/** Writes `changes` inside the caller's transaction. */
export async function upsertPreferenceRows(
  connection: SqlConnection,
  changes: Partial<Preferences>
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await connection.run(
      `INSERT INTO preference (key, value_json)
       VALUES (?, ?)
       ON CONFLICT (key) DO UPDATE SET value_json = excluded.value_json`,
      [key, JSON.stringify(value)]
    );
  }
}

export function savePreferences(database: Database, changes: Partial<Preferences>): Promise<void> {
  return database.runTransaction((connection) => upsertPreferenceRows(connection, changes));
}
