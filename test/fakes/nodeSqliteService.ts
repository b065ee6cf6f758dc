import { rmSync } from 'node:fs';
import path from 'node:path';

import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import type { SqliteService, SqlValue } from '@/services/types';

/** Real SQLite on the files in `directory`. */
export function createNodeSqliteService(directory: string): SqliteService {
  const getDatabasePath = (databaseName: string) => path.join(directory, `${databaseName}.db`);

  return {
    getDatabasePath,

    async openConnection(databaseName) {
      const handle = new WasmDatabase(getDatabasePath(databaseName));
      // Foreign keys are off by default on a phone. Without shared memory, WAL needs this lock mode.
      handle.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');

      return {
        query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          handle.all(sql, parameters) as Row[],
        run: async (sql, parameters = []) => handle.run(sql, parameters).changes,
        execute: async (sql) => handle.exec(sql),
        close: async () => handle.close(),
      };
    },

    deleteDatabase: async (databaseName) => rmSync(getDatabasePath(databaseName), { force: true }),
  };
}
