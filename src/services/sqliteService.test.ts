import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { openDatabase } from '@/db/database';
import { listSweets } from '@/db/sweets';
import { insertTestSweet } from '@test/builders';
import { createTemporaryDirectory } from '@test/cleanup';
import { countRows } from '@test/database';
import { expoSqliteMock } from '@test/fakes/expoSqliteMock';

import { createSqliteService } from './sqliteService';

jest.mock(
  'expo-sqlite',
  () => jest.requireActual('../../test/fakes/expoSqliteMock').expoSqliteMock
);

const sqlite = createSqliteService('shop');

function listDatabaseFiles() {
  return readdirSync(expoSqliteMock.defaultDatabaseDirectory);
}

beforeEach(() => {
  expoSqliteMock.defaultDatabaseDirectory = createTemporaryDirectory();
});

afterEach(() => jest.restoreAllMocks());

describe('openConnection', () => {
  it('opens a file of its namespace with its own native handle', async () => {
    const openSpy = jest.spyOn(expoSqliteMock, 'openDatabaseAsync');

    await sqlite.openConnection('main');

    expect(openSpy).toHaveBeenCalledWith('shop-main.db', { useNewConnection: true });
  });

  it('returns the number of changed rows from run', async () => {
    const database = await openDatabase(sqlite);

    const rowCount = await database.runTransaction((connection) =>
      connection.run('DELETE FROM ingredient WHERE default_unit = ?', ['kg'])
    );

    expect(rowCount).toBe(4);
  });

  it('passes text with Devanagari, an emoji and a quote as a parameter', async () => {
    const database = await openDatabase(sqlite);

    await insertTestSweet(database, { name: "काजू 🍬 d'or" });

    expect(await listSweets(database)).toMatchObject([{ name: "काजू 🍬 d'or" }]);
  });
});

describe('deleteDatabase', () => {
  it('deletes a closed database', async () => {
    const database = await openDatabase(sqlite, 'staging');
    await database.close();

    await sqlite.deleteDatabase('staging');

    expect(listDatabaseFiles()).toEqual([]);
  });

  it('does nothing for a missing database', async () => {
    await sqlite.deleteDatabase('staging');

    expect(listDatabaseFiles()).toEqual([]);
  });

  it('deletes the journal files that a killed app left', async () => {
    for (const suffix of ['', '-wal', '-shm', '-journal']) {
      writeFileSync(sqlite.getDatabasePath('staging') + suffix, 'incomplete');
    }

    await sqlite.deleteDatabase('staging');

    expect(listDatabaseFiles()).toEqual([]);
  });

  it('rejects for an open database', async () => {
    await sqlite.openConnection('staging');

    await expect(sqlite.deleteDatabase('staging')).rejects.toThrow('currently open');
  });
});

describe.each(['ios', 'android'] as const)(
  'getDatabasePath in a directory with percent escapes on %s',
  (platform) => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform);
      expoSqliteMock.defaultDatabaseDirectory += '/%40owner%2Fchashni';
      mkdirSync(expoSqliteMock.defaultDatabaseDirectory);
    });

    it('lets ATTACH read the file that openConnection wrote', async () => {
      const staging = await openDatabase(sqlite, 'staging');
      await insertTestSweet(staging);
      await staging.close();
      const connection = await sqlite.openConnection('main');

      await connection.run('ATTACH ? AS staging', [sqlite.getDatabasePath('staging')]);

      expect(await countRows(connection, 'staging.sweet')).toBe(1);
    });

    it('lets VACUUM INTO write the file that openConnection reads', async () => {
      const database = await openDatabase(sqlite);
      await insertTestSweet(database);

      await database.query('VACUUM INTO ?', [sqlite.getDatabasePath('snapshot')]);

      expect(await countRows(await sqlite.openConnection('snapshot'), 'sweet')).toBe(1);
    });
  }
);
