import times from 'lodash/times';

import { insertBatchRows } from '@/db/batchRows';
import type { Database } from '@/db/database';
import type { SweetInput } from '@/db/sweets';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';
import { createReportContext } from '@/lib/reportContext';

import {
  buildBatch,
  buildBatchIngredient,
  buildWasteEntry,
  insertTestBatch,
  insertTestSweet,
  NOW,
  TRIMMINGS,
} from './builders';
import { TEST_LOCALE } from './fakes/testServices';

/** Names that are a formula, markup, CSV syntax and an i18next placeholder. */
export const SPECIAL_NAMES = ['=1+1', '<b>Peda</b>', 'काजू, "special"', '{{amount}} $&'];

/** The range of `EXPECTED_MONTH.ranges[30]`, which ends on the day of `NOW`. */
export const LAST_30_DAYS = { startDate: '2026-12-10', endDate: '2027-01-08' };

export function createTestReportContext(
  preferences: Partial<Preferences> = {},
  locale = TEST_LOCALE
) {
  return createReportContext({ ...DEFAULT_PREFERENCES, ...preferences }, locale);
}

/** Formats an expected figure independently of the app's formatters. */
export function formatExpectedAmount(value: number, unit: string): string {
  return `${value.toLocaleString('en-IN')} ${unit}`;
}

/** Inserts a sweet and today's batch of 200, with 10 of Breakage, 6 of Trimmings and 1.5 kg of Ghee. */
export async function insertSweetWithBatch(database: Database, sweet: Partial<SweetInput> = {}) {
  return insertTestBatch(database, await insertTestSweet(database, sweet), {
    waste: [buildWasteEntry(), buildWasteEntry({ reasonId: TRIMMINGS.id, quantity: 6000 })],
    ingredients: [buildBatchIngredient()],
  });
}

/** Inserts `batchCount` batches of 1 January that have the same `producedAt`. */
export async function insertIdenticalBatches(database: Database, batchCount: number) {
  const sweet = await insertTestSweet(database);
  const batches = times(batchCount, () => ({
    ...buildBatch(sweet, { producedAt: '2027-01-01T09:00:00+05:30' }),
    unitValue: null,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
  }));
  await database.runTransaction((connection) => insertBatchRows(connection, batches));
}

export async function collectValues<Value>(iterable: AsyncIterable<Value>): Promise<Value[]> {
  const values: Value[] = [];
  for await (const value of iterable) {
    values.push(value);
  }
  return values;
}
