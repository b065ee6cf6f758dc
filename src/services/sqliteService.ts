import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqliteService } from './types';

export function createSqliteService(namespace: string): SqliteService {
  const getFileName = (databaseName: string): string => `${namespace}-${databaseName}.db`;

  async function openConnection(databaseName: string): Promise<SqlConnection> {
    // Android otherwise shares one native handle per path and closes it with either wrapper.
    const handle = await openDatabaseAsync(getFileName(databaseName), { useNewConnection: true });

    return {
      query: (sql, parameters = []) => handle.getAllAsync(sql, parameters),
      run: async (sql, parameters = []) => (await handle.runAsync(sql, parameters)).changes,
      execute: (sql) => handle.execAsync(sql),
      close: () => handle.closeAsync(),
    };
  }

  return {
    openConnection,

    async deleteDatabase(databaseName) {
      // `deleteDatabaseAsync` throws for a missing file, and opening a database creates its file.
      const connection = await openConnection(databaseName);
      await connection.close();
      await deleteDatabaseAsync(getFileName(databaseName));
    },

    getDatabasePath: (databaseName) => `${defaultDatabaseDirectory}/${getFileName(databaseName)}`,
  };
}
