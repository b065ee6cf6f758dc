import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection, SqliteService } from './types';

/** The files that SQLite leaves beside a database that was open when the app was killed. */
const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

/** Returns the directory in which expo-sqlite opens files. Android percent-decodes its path. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'android'
    ? decodeURIComponent(defaultDatabaseDirectory)
    : defaultDatabaseDirectory;
}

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
      const fileName = getFileName(databaseName);
      await deleteDatabaseAsync(fileName);

      // `deleteDatabaseAsync` deletes only the named file. The journal files are usually missing.
      await Promise.allSettled(
        JOURNAL_SUFFIXES.map((suffix) => deleteDatabaseAsync(fileName + suffix))
      );
    },

    getDatabasePath: (databaseName) => `${getDatabaseDirectory()}/${getFileName(databaseName)}`,
  };
}
