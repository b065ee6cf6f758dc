import { listSweets } from '@/db/sweets';
import { findByName } from '@/lib/names';
import { createTestDatabase, listHistoryScans } from '@test/database';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';

import { loadSweetAnalysis } from './loadSweetAnalysis';

async function createShop() {
  const database = await createTestDatabase();
  await insertMonthFixture(database);
  return { database, sweetId: findByName(await listSweets(database), 'Kaju Katli')!.id };
}

it.each([
  [7, 62],
  [14, 56],
  [30, 50],
])('gives Kaju Katli over %d days a waste of %d permille', async (dayCount, wastePermille) => {
  const { database, sweetId } = await createShop();

  const analysis = await loadSweetAnalysis(database, sweetId, EXPECTED_MONTH.today, dayCount);

  expect(analysis?.period.units).toMatchObject([{ unit: 'pcs', wastePermille }]);
});

it('scans no history table', async () => {
  const { database, sweetId } = await createShop();

  const scans = await listHistoryScans(database, (reader) =>
    loadSweetAnalysis(reader, sweetId, EXPECTED_MONTH.today, 30)
  );

  expect(scans).toEqual([]);
});
