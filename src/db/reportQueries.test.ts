import { insertTestBatch, insertTestSweet } from '@test/builders';
import { createTestDatabase, listHistoryScans } from '@test/database';
import {
  collectValues,
  insertIdenticalBatches,
  insertSweetWithBatch,
  LAST_30_DAYS,
} from '@test/reports';

import { countBatchesInRange, readBatchPages } from './reportQueries';

it('counts the batches that have a value separately', async () => {
  const database = await createTestDatabase();
  await insertSweetWithBatch(database, { unitValue: 1200 });
  await insertSweetWithBatch(database, { name: 'Peda' });

  expect(await countBatchesInRange(database, LAST_30_DAYS)).toEqual({
    batchCount: 2,
    valuedBatchCount: 1,
  });
});

it('reads from the first second to the last second of the range, oldest first', async () => {
  const database = await createTestDatabase();
  const sweet = await insertTestSweet(database);
  for (const producedAt of [
    '2027-01-09T00:00:00+05:30',
    '2027-01-08T23:59:59+05:30',
    '2026-12-10T00:00:00+05:30',
    '2026-12-09T23:59:59+05:30',
  ]) {
    await insertTestBatch(database, sweet, { producedAt });
  }

  const pages = await collectValues(readBatchPages(database, LAST_30_DAYS));

  expect(pages.flat().map((batch) => batch.producedAt)).toEqual([
    '2026-12-10T00:00:00+05:30',
    '2027-01-08T23:59:59+05:30',
  ]);
});

it('reads each batch once when batches with the same time span pages', async () => {
  const database = await createTestDatabase();
  await insertIdenticalBatches(database, 501);

  const pages = await collectValues(readBatchPages(database, LAST_30_DAYS));

  expect(pages.map((page) => page.length)).toEqual([250, 250, 1]);
  expect(new Set(pages.flat().map((batch) => batch.id)).size).toBe(501);
});

it('counts and reads through an index', async () => {
  const database = await createTestDatabase();
  await insertSweetWithBatch(database);

  const scans = await listHistoryScans(database, async (reader) => {
    await countBatchesInRange(reader, LAST_30_DAYS);
    await collectValues(readBatchPages(reader, LAST_30_DAYS));
  });

  expect(scans).toEqual([]);
});
