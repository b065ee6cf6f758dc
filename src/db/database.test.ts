import { readFileSync, writeFileSync } from 'node:fs';

import { insertTestSweet } from '@test/builders';
import { countRows, createTestDatabase } from '@test/database';
import { createTestServices } from '@test/fakes/testServices';

import { MAIN_DATABASE_NAME, openDatabase } from './database';
import { NewerSchemaError } from './errors';
import { listIngredients } from './ingredients';
import { listWasteReasons } from './wasteReasons';

describe('openDatabase', () => {
  it('seeds the four built-in reasons', async () => {
    const reasons = await listWasteReasons(await createTestDatabase());

    expect(reasons.map(({ name }) => name)).toEqual([
      'Trimmings',
      'Overcooking',
      'Breakage',
      'Other',
    ]);
  });

  it('seeds the six ingredients with their units', async () => {
    const ingredients = await listIngredients(await createTestDatabase());

    expect(ingredients.map(({ name, defaultUnit }) => `${name} ${defaultUnit}`)).toEqual([
      'Besan kg',
      'Ghee kg',
      'Mawa kg',
      'Milk l',
      'Spices g',
      'Sugar kg',
    ]);
  });

  it('keeps the rows of an existing database', async () => {
    const { sqlite } = createTestServices();
    const database = await openDatabase(sqlite);
    await insertTestSweet(database);
    await database.close();

    expect(await countRows(await openDatabase(sqlite), 'sweet')).toBe(1);
  });

  it('rejects a newer schema without changing the file', async () => {
    const { sqlite } = createTestServices();
    const database = await openDatabase(sqlite);
    await database.query('UPDATE meta SET schema_version = 99');
    await database.close();
    const content = readFileSync(sqlite.getDatabasePath(MAIN_DATABASE_NAME), 'hex');

    await expect(openDatabase(sqlite)).rejects.toThrow(NewerSchemaError);

    expect(readFileSync(sqlite.getDatabasePath(MAIN_DATABASE_NAME), 'hex')).toBe(content);
  });

  it('rejects a corrupt file without changing it', async () => {
    const { sqlite } = createTestServices();
    const content = 'corrupt '.repeat(1000);
    writeFileSync(sqlite.getDatabasePath(MAIN_DATABASE_NAME), content);

    await expect(openDatabase(sqlite)).rejects.toThrow('not a database');

    expect(readFileSync(sqlite.getDatabasePath(MAIN_DATABASE_NAME), 'utf8')).toBe(content);
  });
});

it('hides the writes of a failing transaction from a concurrent query', async () => {
  const database = await createTestDatabase();

  const [, queryResult] = await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await connection.run('DELETE FROM ingredient');
      throw new Error('Simulated failure');
    }),
    countRows(database, 'ingredient'),
  ]);

  expect(queryResult).toEqual({ status: 'fulfilled', value: 6 });
});
