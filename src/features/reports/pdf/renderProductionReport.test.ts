import unescape from 'lodash/unescape';

import type { Database } from '@/db/database';
import { saveIngredient } from '@/db/ingredients';
import { saveWasteReason } from '@/db/wasteReasons';
import type { Preferences } from '@/lib/preferences';
import {
  BREAKAGE,
  buildBatchIngredient,
  buildWasteEntry,
  GHEE,
  insertTestBatch,
  insertTestSweet,
  NOW,
} from '@test/builders';
import { createTestDatabase } from '@test/database';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';
import {
  createTestReportContext,
  formatExpectedAmount,
  insertIdenticalBatches,
  insertSweetWithBatch,
  LAST_30_DAYS,
  SPECIAL_NAMES,
} from '@test/reports';

import { loadProductionReport } from './loadProductionReport';
import { renderProductionReport } from './renderProductionReport';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function renderHtml(preferences: Partial<Preferences> = {}, range = LAST_30_DAYS) {
  const context = createTestReportContext(preferences);
  const report = await loadProductionReport(database, range, context.language);
  return renderProductionReport(report, context, '2027-01-08');
}

function listElementContents(html: string, tagName: string): string[] {
  const pattern = new RegExp(`<${tagName}\\b[^>]*>(.*?)</${tagName}>`, 'gs');
  return [...html.matchAll(pattern)].map((match) => match[1]!);
}

/** Returns the text of each cell in the body rows of the table that has `title`. */
function parseTable(html: string, title: string): string[][] {
  const table = listElementContents(html, 'table').find((content) => content.includes(title))!;

  return listElementContents(listElementContents(table, 'tbody')[0]!, 'tr').map((row) =>
    listElementContents(row, 'td').map((cell) => unescape(cell.replace(/<[^>]+>/g, '')))
  );
}

it("lists a day's batches with their ingredients and waste, then the day's total", async () => {
  await insertSweetWithBatch(database);

  expect(parseTable(await renderHtml(), 'Friday 8 January 2027')).toEqual([
    [
      '2:40 pm',
      'Kaju Katli',
      '200 pcs',
      '16 pcs',
      '184 pcs',
      '8.0%',
      'Ingredients: Ghee 1.5 kg Waste: Breakage 10 pcs · Trimmings 6 pcs',
    ],
    ['', 'Day total, pcs', '200 pcs', '16 pcs', '184 pcs', '8.0%'],
  ]);
});

it('has no value or target if the shop sets neither', async () => {
  await insertSweetWithBatch(database);

  expect(await renderHtml()).not.toMatch(/value|worth|target|₹|▲/i);
});

it('marks waste above the target with a sign', async () => {
  await insertSweetWithBatch(database);

  const [row] = parseTable(await renderHtml({ wasteTarget: 50 }), 'Totals by sweet');

  expect(row).toContain('▲ 8.0%');
});

it('translates headings, reasons and units into Hindi', async () => {
  await insertSweetWithBatch(database);

  expect(parseTable(await renderHtml({ language: 'hi' }), 'किस वजह से छीजन')).toEqual([
    ['कतरन', '6 नग'],
    ['टूट-फूट', '10 नग'],
  ]);
});

it.each(SPECIAL_NAMES)('keeps the name %s as text', async (name) => {
  await insertSweetWithBatch(database, { name });

  const html = await renderHtml();

  expect(parseTable(html, 'Friday 8 January 2027')[0]).toContain(name);
  expect(parseTable(html, 'Totals by sweet')[0]).toContain(name);
});

it('escapes markup in every text that a user can type', async () => {
  await saveIngredient(database, { ...GHEE, name: '<i>' }, NOW);
  await saveWasteReason(database, { id: BREAKAGE.id, name: '<i>' }, NOW);
  await insertTestBatch(database, await insertTestSweet(database, { unitValue: 1200 }), {
    notes: '<i>',
    waste: [buildWasteEntry({ note: '<i>' })],
    ingredients: [buildBatchIngredient()],
  });

  const html = await renderHtml({ shopName: '<i>', currency: '<i>' });

  expect(html).toContain('<p class="shop">&lt;i&gt;</p>');
  expect(html).not.toContain('<i>');
});

it('loads a range of 3,000 batches', async () => {
  await insertIdenticalBatches(database, 3000);

  expect((await loadProductionReport(database, LAST_30_DAYS, 'en')).batches).toHaveLength(3000);
});

it('rejects a range of 3,001 batches', async () => {
  await insertIdenticalBatches(database, 3001);

  await expect(renderHtml()).rejects.toThrow('has more than 3000 batches');
});

describe('when only one of two sweets has a value', () => {
  beforeEach(async () => {
    await insertSweetWithBatch(database, { unitValue: 1200 });
    await insertSweetWithBatch(database, { name: 'Peda' });
  });

  it('shows a dash instead of zero for the other sweet', async () => {
    const rows = parseTable(await renderHtml(), 'Totals by sweet');

    expect(rows.map((row) => row.at(-1))).toEqual(['₹192', '—']);
  });

  it('marks the total as partial and counts the batches that it omits', async () => {
    const html = await renderHtml();

    expect(parseTable(html, 'Totals by unit')[0]).toContain('₹192*');
    expect(html).toContain('Waste was worth ₹192*');
    expect(html).toContain('* Counts only batches with a value. 1 batch on these dates has none.');
  });
});

describe('for the month fixture', () => {
  const expectedRange = EXPECTED_MONTH.ranges[30];
  const expectedUnits = Object.entries(expectedRange.units);

  function formatExpectedFigures(
    totals: Record<'produced' | 'totalWaste' | 'netYield', number> & { wastePct: string },
    unit: string
  ) {
    const amounts = [totals.produced, totals.totalWaste, totals.netYield];
    return [...amounts.map((amount) => formatExpectedAmount(amount, unit)), `${totals.wastePct}%`];
  }

  beforeEach(() => insertMonthFixture(database));

  it('has the expected totals for each day', async () => {
    for (const [date, totalsByUnit] of Object.entries(EXPECTED_MONTH.days)) {
      const expectedRows = Object.entries(totalsByUnit).map(([unit, totals]) => [
        '',
        `Day total, ${unit}`,
        ...formatExpectedFigures(totals, unit),
      ]);

      const html = await renderHtml({}, { startDate: date, endDate: date });

      expect(parseTable(html, 'Day total')).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  it('has the expected totals per unit', async () => {
    const expectedRows = expectedUnits.map(([unit, totals]) => [
      unit,
      String(totals.batchCount),
      ...formatExpectedFigures(totals, unit),
    ]);

    const rows = parseTable(await renderHtml(), 'Totals by unit');

    expect(new Set(rows)).toEqual(new Set(expectedRows));
  });

  it('has the expected waste percentage per sweet', async () => {
    const expectedRows = expectedUnits.flatMap(([, totals]) =>
      Object.entries(totals.wastePctBySweet).map(([name, percent]) => [name, `${percent}%`])
    );

    const rows = parseTable(await renderHtml(), 'Totals by sweet');

    expect(new Set(rows.map((row) => [row[0], row.at(-1)]))).toEqual(new Set(expectedRows));
  });

  it('has the expected waste per reason', async () => {
    const expectedCells = expectedUnits.flatMap(([unit, totals]) =>
      Object.entries<number>(totals.wasteByReason).map(([reason, quantity]) => [
        reason,
        formatExpectedAmount(quantity, unit),
      ])
    );

    const cells = parseTable(await renderHtml(), 'Waste by reason').flatMap(
      ([reason, ...amounts]) =>
        amounts.filter((amount) => amount !== '—').map((amount) => [reason, amount])
    );

    expect(new Set(cells)).toEqual(new Set(expectedCells));
  });

  it('has the expected ingredient totals, in g below 1 kg', async () => {
    const expectedRows = Object.entries(expectedRange.ingredientTotals).map(([key, amount]) => {
      const [, name, unit] = /^(.+) (\w+)$/.exec(key)!;
      return [
        name,
        amount < 1 ? formatExpectedAmount(amount * 1000, 'g') : formatExpectedAmount(amount, unit!),
      ];
    });

    const rows = parseTable(await renderHtml(), 'Ingredients used');

    expect(new Set(rows)).toEqual(new Set(expectedRows));
  });
});
