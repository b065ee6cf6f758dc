import {
  buildBatchIngredient,
  GHEE,
  insertTestBatch,
  insertTestSweet,
  NOW,
  TRIMMINGS,
} from '@test/builders';
import { countRows, createTestDatabase } from '@test/database';

import { deleteCatalogRecord, setArchived } from './catalog';
import { DuplicateNameError } from './errors';
import { getSweet } from './sweets';

it('rejects a name that differs only in non-ASCII case and spacing', async () => {
  const database = await createTestDatabase();
  await insertTestSweet(database, { name: 'Éclair' });

  await expect(insertTestSweet(database, { name: 'éclair ' })).rejects.toThrow(DuplicateNameError);
});

it.each([
  ['  Kaju \t Katli\0 ', 'Kaju Katli'],
  ["'); DROP TABLE sweet; --", "'); DROP TABLE sweet; --"],
])('stores the name %j as %j', async (name, expected) => {
  const database = await createTestDatabase();

  const { id } = await insertTestSweet(database, { name });

  expect((await getSweet(database, id))?.name).toBe(expected);
});

it('advances updatedAt when a record is archived', async () => {
  const database = await createTestDatabase();
  const { id } = await insertTestSweet(database);

  await setArchived(database, { table: 'sweet', id, archived: true }, NOW);

  expect(await getSweet(database, id)).toMatchObject({
    archived: true,
    updatedAt: '2027-01-08T09:30:00.001Z',
  });
});

describe('deleteCatalogRecord', () => {
  it('deletes an unused ingredient', async () => {
    const database = await createTestDatabase();

    await deleteCatalogRecord(database, { table: 'ingredient', id: GHEE.id });

    expect(await countRows(database, 'ingredient')).toBe(5);
  });

  it('rejects an ingredient that a batch uses', async () => {
    const database = await createTestDatabase();
    await insertTestBatch(database, await insertTestSweet(database), {
      ingredients: [buildBatchIngredient()],
    });

    await expect(
      deleteCatalogRecord(database, { table: 'ingredient', id: GHEE.id })
    ).rejects.toThrow('used by a batch');
  });

  it('rejects a built-in reason', async () => {
    const database = await createTestDatabase();

    await expect(
      deleteCatalogRecord(database, { table: 'waste_reason', id: TRIMMINGS.id })
    ).rejects.toThrow('built in');
  });
});
