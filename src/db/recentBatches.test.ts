import range from 'lodash/range';

import { buildBatch, insertTestBatch, insertTestSweet, NOW } from '@test/builders';
import { createTestDatabase, listHistoryScans } from '@test/database';

import { saveBatch } from './batchMutations';
import { setArchived } from './catalog';
import type { Database } from './database';
import { getLatestBatch, listFrequentSweets, listRecentQuantities } from './recentBatches';

const TODAY = '2027-01-08';

let database: Database;

async function insertSweetMadeOn(name: string, dates: string[]) {
  const sweet = await insertTestSweet(database, { name });
  for (const date of dates) {
    await insertTestBatch(database, sweet, { producedAt: `${date}T09:00:00+05:30` });
  }
  return sweet;
}

async function listFrequentNames() {
  return (await listFrequentSweets(database, TODAY)).map((batch) => batch.sweetName);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('listFrequentSweets', () => {
  it('ranks sweets by their number of batches in the last 30 days', async () => {
    await insertSweetMadeOn('Ghevar', ['2026-12-09', '2026-12-09', '2026-12-09']);
    await insertSweetMadeOn('Peda', ['2027-01-07']);
    await insertSweetMadeOn('Jalebi', ['2026-12-10', '2026-12-11']);

    expect(await listFrequentNames()).toEqual(['Jalebi', 'Peda']);
  });

  it("keeps the order whatever today's batches are", async () => {
    await insertSweetMadeOn('Peda', ['2027-01-07', TODAY, TODAY, TODAY]);
    await insertSweetMadeOn('Jalebi', ['2027-01-06', '2027-01-07']);

    expect(await listFrequentNames()).toEqual(['Jalebi', 'Peda']);
  });

  it('keeps the order when earlier batches are entered today', async () => {
    const peda = await insertSweetMadeOn('Peda', ['2027-01-07']);
    await insertSweetMadeOn('Jalebi', ['2027-01-06', '2027-01-07']);

    for (const date of ['2027-01-01', '2027-01-02']) {
      await saveBatch(database, buildBatch(peda, { producedAt: `${date}T09:00:00+05:30` }), NOW);
    }

    expect(await listFrequentNames()).toEqual(['Jalebi', 'Peda']);
  });

  it('appends a sweet first made today to the twelve most frequent', async () => {
    await insertSweetMadeOn('Imarti', [TODAY, TODAY]);
    for (const index of range(14)) {
      await insertSweetMadeOn(`Sweet ${index}`, ['2027-01-07']);
    }

    expect((await listFrequentNames()).slice(11)).toEqual(['Sweet 11', 'Imarti']);
  });

  it('omits archived sweets', async () => {
    const { id } = await insertSweetMadeOn('Peda', ['2027-01-07', TODAY]);

    await setArchived(database, { table: 'sweet', id, archived: true }, NOW);

    expect(await listFrequentNames()).toEqual([]);
  });

  it('returns the latest batch of each sweet', async () => {
    await insertSweetMadeOn('Peda', [TODAY, '2027-01-07']);

    expect(await listFrequentSweets(database, TODAY)).toMatchObject([{ producedDate: TODAY }]);
  });
});

it('lists the last ten quantities in one unit', async () => {
  const sweet = await insertTestSweet(database);
  for (const count of range(1, 13)) {
    await insertTestBatch(database, sweet, { quantityProduced: count * 1000 });
  }
  await insertTestBatch(database, sweet, { unit: 'kg' });

  expect(await listRecentQuantities(database, sweet.id, 'pcs', TODAY)).toEqual([
    12_000, 11_000, 10_000, 9000, 8000, 7000, 6000, 5000, 4000, 3000,
  ]);
});

it('does not take a batch in the future as the latest', async () => {
  const sweet = await insertSweetMadeOn('Peda', [TODAY, '2031-01-01']);

  expect((await getLatestBatch(database, sweet.id, TODAY))?.producedAt).toBe(
    '2027-01-08T09:00:00+05:30'
  );
});

it('reads recent batches through indexes', async () => {
  const scans = await listHistoryScans(database, async (reader) => {
    await listFrequentSweets(reader, TODAY);
    await getLatestBatch(reader, 'id', TODAY);
    await listRecentQuantities(reader, 'id', 'kg', TODAY);
  });

  expect(scans).toEqual([]);
});
