import { mkdirSync, unlinkSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import type { SqlConnection, SqlValue } from '@/services/types';

import { createNodeSqliteService } from './nodeSqliteService';

const openPaths = new Map<SqlConnection, string>();

/** Android parses the path as a URI, which decodes percent escapes. iOS keeps them. */
function resolveDirectory(): string {
  const directory = expoSqliteMock.defaultDatabaseDirectory;
  return Platform.OS === 'android' ? decodeURIComponent(directory) : directory;
}

/** The part of expo-sqlite that the adapter uses, with the native modules' file handling. */
export const expoSqliteMock = {
  defaultDatabaseDirectory: '',

  async openDatabaseAsync(fileName: string, _options: { useNewConnection: boolean }) {
    const directory = resolveDirectory();
    mkdirSync(directory, { recursive: true });
    const connection = await createNodeSqliteService(directory).openConnection(
      path.basename(fileName, '.db')
    );
    openPaths.set(connection, path.join(directory, fileName));

    return {
      getAllAsync: connection.query,
      execAsync: connection.execute,
      runAsync: async (sql: string, parameters: SqlValue[]) => ({
        changes: await connection.run(sql, parameters),
      }),
      async closeAsync() {
        await connection.close();
        openPaths.delete(connection);
      },
    };
  },

  /** Deletes only the named file. Rejects if it is open or missing. */
  async deleteDatabaseAsync(fileName: string) {
    const filePath = path.join(resolveDirectory(), fileName);
    if ([...openPaths.values()].includes(filePath)) {
      throw new Error(`Unable to delete database ${fileName} that is currently open`);
    }
    unlinkSync(filePath);
  },
};
