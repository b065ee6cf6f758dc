import { insertTestBatch, insertTestSweet, NOW } from '@test/builders';
import { createTestDatabase } from '@test/database';

import { getBatch } from './batchQueries';
import { DuplicateNameError } from './errors';
import { countUnvaluedBatches, getSweet, saveSweet } from './sweets';

const LATER = new Date('2027-01-09T00:00:00Z');

describe('saveSweet', () => {
  it('keeps createdAt and advances updatedAt in an update', async () => {
    const database = await createTestDatabase();
    const sweet = await insertTestSweet(database);

    await saveSweet(database, sweet, LATER);

    expect(await getSweet(database, sweet.id)).toMatchObject({
      createdAt: '2027-01-08T09:30:00.000Z',
      updatedAt: '2027-01-09T00:00:00.000Z',
    });
  });

  it.each([
    { storedName: 'Éclair', name: 'éclair ' },
    { storedName: 'बर्\u095eी', name: 'बर्\u092b\u093cी' },
  ])('rejects $name beside $storedName', async ({ storedName, name }) => {
    const database = await createTestDatabase();
    await insertTestSweet(database, { name: storedName });

    await expect(insertTestSweet(database, { name })).rejects.toThrow(DuplicateNameError);
  });

  it('keeps an archived sweet archived by default', async () => {
    const database = await createTestDatabase();
    const sweet = await insertTestSweet(database);
    await saveSweet(database, sweet, NOW, { archived: true });

    await saveSweet(database, sweet, LATER);

    expect(await getSweet(database, sweet.id)).toMatchObject({ archived: true });
  });
});

describe('saveSweet with backfillsUnitValue', () => {
  async function createUnvaluedSweet() {
    const database = await createTestDatabase();
    const sweet = await insertTestSweet(database);
    const backfillValue = () =>
      saveSweet(database, { ...sweet, unitValue: 1200 }, LATER, { backfillsUnitValue: true });
    return { database, sweet, backfillValue };
  }

  it('sets the value of an earlier batch without changing its updatedAt', async () => {
    const { database, sweet, backfillValue } = await createUnvaluedSweet();
    const { id } = await insertTestBatch(database, sweet);

    await backfillValue();

    expect(await getBatch(database, id)).toMatchObject({
      unitValue: 1200,
      updatedAt: '2027-01-08T09:10:00.000Z',
    });
  });

  it('skips a batch in another unit', async () => {
    const { database, sweet, backfillValue } = await createUnvaluedSweet();
    const { id } = await insertTestBatch(database, sweet, { unit: 'kg' });

    await backfillValue();

    expect(await getBatch(database, id)).toMatchObject({ unitValue: null });
  });

  it('skips a batch of another sweet', async () => {
    const { database, backfillValue } = await createUnvaluedSweet();
    const otherSweet = await insertTestSweet(database, { name: 'Peda' });
    const { id } = await insertTestBatch(database, otherSweet);

    await backfillValue();

    expect(await getBatch(database, id)).toMatchObject({ unitValue: null });
  });

  it('skips a batch that has a value', async () => {
    const { database, sweet, backfillValue } = await createUnvaluedSweet();
    await saveSweet(database, { ...sweet, unitValue: 1000 }, NOW);
    const { id } = await insertTestBatch(database, sweet);

    await backfillValue();

    expect(await getBatch(database, id)).toMatchObject({ unitValue: 1000 });
  });

  it('rolls the sweet back when a batch cannot be updated', async () => {
    const { database, sweet, backfillValue } = await createUnvaluedSweet();
    await insertTestBatch(database, sweet);
    await database.query(
      `CREATE TRIGGER fail_update BEFORE UPDATE ON batch
       BEGIN SELECT RAISE(ABORT, 'Simulated failure'); END`
    );

    await expect(backfillValue()).rejects.toThrow('Simulated failure');

    expect(await getSweet(database, sweet.id)).toMatchObject({ unitValue: null });
  });
});

describe('countUnvaluedBatches', () => {
  it('counts the batches of one sweet that have no value, by unit', async () => {
    const database = await createTestDatabase();
    const sweet = await insertTestSweet(database, { defaultUnit: 'pcs', unitValue: 1200 });
    for (const unit of ['pcs', 'kg', 'kg', 'box'] as const) {
      await insertTestBatch(database, sweet, { unit });
    }
    await insertTestBatch(database, await insertTestSweet(database, { name: 'Peda' }));

    expect(await countUnvaluedBatches(database, sweet.id)).toEqual({ kg: 2, box: 1 });
  });
});
