import mapValues from 'lodash/mapValues';

import type { Database } from '@/db/database';
import type { NamedRecord } from '@/lib/names';
import type { Totals } from '@/lib/yield';
import { createTestDatabase, listHistoryScans } from '@test/database';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';

import { loadInsights } from './loadInsights';

const { today, days: expectedDays, ranges: expectedRanges } = EXPECTED_MONTH;

const FIXTURE_UNITS = {
  g: { name: 'kg', divisor: 1_000_000 },
  ml: { name: 'l', divisor: 1_000_000 },
  pcs: { name: 'pcs', divisor: 1000 },
};

const findName = (records: NamedRecord[], id: string) =>
  records.find((record) => record.id === id)!.name;
const formatWastePercent = (totals: Totals) => (totals.wastePermille! / 10).toFixed(1);

function convertToFixtureTotals(totals: Totals) {
  const { batchCount, produced, totalWaste, netYield } = totals;
  return {
    batchCount,
    ...mapValues({ produced, totalWaste, netYield }, (quantity) => quantity / 1000),
    wastePct: formatWastePercent(totals),
  };
}

let database: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  await insertMonthFixture(database);
});

describe.each(Object.entries(expectedRanges))('the last %s days of the month', (days, expected) => {
  it('has the expected totals, reasons and sweets in each unit', async () => {
    const { period, reasons, sweetTotals } = await loadInsights(database, today, Number(days));

    const units = period.units.map((summary) => [
      summary.unit,
      {
        ...convertToFixtureTotals(summary),
        wasteByReason: Object.fromEntries(
          summary.reasonTotals.map((row) => [findName(reasons, row.reasonId), row.quantity / 1000])
        ),
        wastePctBySweet: Object.fromEntries(
          sweetTotals
            .filter((row) => row.unit === summary.unit)
            .map((row) => [row.sweetName, formatWastePercent(row)])
        ),
      },
    ]);
    expect(Object.fromEntries(units)).toEqual(expected.units);
  });

  it('has the expected ingredient totals', async () => {
    const { ingredients, ingredientTotals } = await loadInsights(database, today, Number(days));

    const totals = ingredientTotals.map(({ ingredientId, amount, unit }) => [
      `${findName(ingredients, ingredientId)} ${FIXTURE_UNITS[unit].name}`,
      amount / FIXTURE_UNITS[unit].divisor,
    ]);
    expect(Object.fromEntries(totals)).toEqual(expected.ingredientTotals);
  });
});

it('has the expected totals on each of the 32 days of the month fixture', async () => {
  const { period } = await loadInsights(database, today, 32);

  const totalsByDate: Record<string, object> = {};
  for (const { unit, days } of period.units) {
    for (const day of days.filter(({ batchCount }) => batchCount > 0)) {
      totalsByDate[day.date] = { ...totalsByDate[day.date], [unit]: convertToFixtureTotals(day) };
    }
  }
  expect(totalsByDate).toEqual(expectedDays);
});

it('compares the last 7 days with 26 December to 1 January', async () => {
  const { period } = await loadInsights(database, today, 7);

  // 3.894 of 95.413 kg, 147 of 3500 pcs, 0 of 12 trays and 7 of 252 boxes.
  expect(period.units.map((summary) => summary.previousWastePermille)).toEqual([41, 42, 0, 28]);
});

it('scans no history table', async () => {
  expect(await listHistoryScans(database, (reader) => loadInsights(reader, today, 30))).toEqual([]);
});
