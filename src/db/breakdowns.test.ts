import {
  BREAKAGE,
  buildBatchIngredient,
  buildWasteEntry,
  GHEE,
  insertTestBatch,
  insertTestSweet,
  TRIMMINGS,
} from '@test/builders';
import { createTestDatabase, listHistoryScans } from '@test/database';

import { listIngredientTotals, listReasonTotals } from './breakdowns';

const RANGE = { startDate: '2027-01-02', endDate: '2027-01-08' };

async function createShop() {
  const database = await createTestDatabase();
  const kajuKatli = await insertTestSweet(database);
  const jalebi = await insertTestSweet(database, { name: 'Jalebi', defaultUnit: 'kg' });

  await insertTestBatch(database, kajuKatli, {
    producedAt: '2027-01-01T23:59:00+05:30',
    waste: [buildWasteEntry({ quantity: 99_000 })],
    ingredients: [buildBatchIngredient({ amount: 99_000 })],
  });
  await insertTestBatch(database, kajuKatli, {
    producedAt: '2027-01-02T00:00:00+05:30',
    waste: [
      buildWasteEntry({ reasonId: TRIMMINGS.id, quantity: 6000 }),
      buildWasteEntry({ quantity: 4000 }),
      buildWasteEntry({ quantity: 3000 }),
    ],
    ingredients: [buildBatchIngredient({ amount: 500_000, unit: 'g' })],
  });
  await insertTestBatch(database, jalebi, {
    waste: [buildWasteEntry({ quantity: 250 })],
    ingredients: [buildBatchIngredient({ amount: 1500, unit: 'kg' })],
  });
  return { database, jalebi };
}

describe('listReasonTotals', () => {
  it('sums the range per reason and unit, largest first', async () => {
    const { database } = await createShop();

    expect(await listReasonTotals(database, RANGE)).toEqual([
      { reasonId: BREAKAGE.id, unit: 'pcs', quantity: 7000 },
      { reasonId: TRIMMINGS.id, unit: 'pcs', quantity: 6000 },
      { reasonId: BREAKAGE.id, unit: 'kg', quantity: 250 },
    ]);
  });

  it('counts only the sweet with sweetId', async () => {
    const { database, jalebi } = await createShop();

    expect(await listReasonTotals(database, { ...RANGE, sweetId: jalebi.id })).toEqual([
      { reasonId: BREAKAGE.id, unit: 'kg', quantity: 250 },
    ]);
  });
});

describe('listIngredientTotals', () => {
  it('sums the range over batches of every unit', async () => {
    const { database } = await createShop();

    expect(await listIngredientTotals(database, RANGE)).toEqual([
      { ingredientId: GHEE.id, amount: 2_000_000, unit: 'g' },
    ]);
  });

  it('counts only the sweet with sweetId', async () => {
    const { database, jalebi } = await createShop();

    expect(await listIngredientTotals(database, { ...RANGE, sweetId: jalebi.id })).toEqual([
      { ingredientId: GHEE.id, amount: 1_500_000, unit: 'g' },
    ]);
  });
});

it.each([listReasonTotals, listIngredientTotals])('%p scans no history table', async (list) => {
  const { database } = await createShop();

  expect(await listHistoryScans(database, (reader) => list(reader, RANGE))).toEqual([]);
});
