import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';

import { createTestDatabase, listHistoryScans } from '@test/database';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';

import { loadCalendarMonth } from './loadCalendarMonth';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

it('groups the batches of the month by their written date', async () => {
  const database = await createTestDatabase();
  await insertMonthFixture(database);
  const expectedDays = pickBy(EXPECTED_MONTH.days, (_totals, date) => date.startsWith('2026-12'));

  const { days } = await loadCalendarMonth(database, DECEMBER);

  expect(mapValues(days, (day) => day.batches.length)).toEqual(
    mapValues(expectedDays, (totalsByUnit) => sumBy(Object.values(totalsByUnit!), 'batchCount'))
  );
});

it('reads the month through an index', async () => {
  const database = await createTestDatabase();

  const scans = await listHistoryScans(database, (reader) => loadCalendarMonth(reader, DECEMBER));

  expect(scans).toEqual([]);
});
