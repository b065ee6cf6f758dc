import type { Database } from '@/db/database';
import type { Preferences } from '@/lib/preferences';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { createTestDatabase } from '@test/database';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';
import {
  createTestReportContext,
  formatExpectedAmount,
  insertSweetWithBatch,
  SPECIAL_NAMES,
} from '@test/reports';

import { formatDailySummary } from './formatDailySummary';
import { loadDailySummary } from './loadDailySummary';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function formatDay(preferences: Partial<Preferences> = {}, date = '2027-01-08') {
  return formatDailySummary(
    await loadDailySummary(database, date),
    createTestReportContext(preferences)
  );
}

it('gives totals per unit, sweet and reason, with no value or target', async () => {
  await insertSweetWithBatch(database);
  await insertSweetWithBatch(database, { name: 'Jalebi', defaultUnit: 'kg' });

  expect(await formatDay()).toBe(`Friday 8 January 2027 · 2 batches

Totals
• Produced 200 kg, waste 16 kg (8.0%), net yield 184 kg
• Produced 200 pcs, waste 16 pcs (8.0%), net yield 184 pcs

Sweets made
• Jalebi: 200 kg, waste 16 kg (8.0%)
• Kaju Katli: 200 pcs, waste 16 pcs (8.0%)

Waste by reason
• Trimmings: 6 kg, 6 pcs
• Breakage: 10 kg, 10 pcs`);
});

it('omits the reasons of a day without waste', async () => {
  await insertTestBatch(database, await insertTestSweet(database));

  expect(await formatDay()).toMatch(/• Kaju Katli: 200 pcs, no waste$/);
});

it('starts with the shop name', async () => {
  await insertSweetWithBatch(database);

  expect(await formatDay({ shopName: 'Gupta Sweets' })).toMatch(/^Gupta Sweets\nFriday 8 January/);
});

it('values 16 pcs at ₹12 as ₹192', async () => {
  await insertSweetWithBatch(database, { unitValue: 1200 });

  expect(await formatDay()).toMatch(/\n\nWaste was worth ₹192$/);
});

it('says how many batches have no value', async () => {
  await insertSweetWithBatch(database, { unitValue: 1200 });
  await insertSweetWithBatch(database, { name: 'Peda' });

  expect(await formatDay()).toContain('Waste was worth ₹192\n1 batch has no value');
});

it.each([
  [79, '• Kaju Katli: 200 pcs, waste 16 pcs (8.0%, above target)'],
  [80, '• Kaju Katli: 200 pcs, waste 16 pcs (8.0%)'],
])('compares the waste with a target of %i permille', async (wasteTarget, expectedLine) => {
  await insertSweetWithBatch(database);

  expect(await formatDay({ wasteTarget })).toContain(expectedLine);
});

it('translates headings, reasons and units into Hindi', async () => {
  await insertSweetWithBatch(database);

  expect(await formatDay({ language: 'hi' })).toContain('किस वजह से छीजन\n• कतरन: 6 नग');
});

it.each(SPECIAL_NAMES)('keeps the name %s as text', async (name) => {
  await insertSweetWithBatch(database, { name });

  expect(await formatDay()).toContain(`• ${name}: 200 pcs`);
});

it('gives the expected totals for each day of the month fixture', async () => {
  await insertMonthFixture(database);

  for (const [date, totalsByUnit] of Object.entries(EXPECTED_MONTH.days)) {
    const expectedLines = Object.entries(totalsByUnit).map(([unit, totals]) => {
      const produced = formatExpectedAmount(totals.produced, unit);
      const netYield = formatExpectedAmount(totals.netYield, unit);
      const waste =
        totals.totalWaste === 0
          ? 'no waste'
          : `waste ${formatExpectedAmount(totals.totalWaste, unit)} (${totals.wastePct}%)`;
      return `• Produced ${produced}, ${waste}, net yield ${netYield}`;
    });

    const text = await formatDay({}, date);

    expect(new Set(text.match(/^• Produced .*/gm))).toEqual(new Set(expectedLines));
  }
});
