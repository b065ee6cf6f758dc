import { parseISO } from 'date-fns/parseISO';

import { type BatchInput, saveBatch } from '@/db/batchMutations';
import type { Database } from '@/db/database';
import { saveSweet, type SweetInput } from '@/db/sweets';
import { createId } from '@/lib/ids';
import { SEED_INGREDIENTS, SEED_REASONS } from '@/lib/seedRecords';
import type { BatchIngredient, WasteEntry } from '@/lib/types';

/** The time of every screen test: Friday 8 January 2027, 3 pm in India. */
export const NOW = new Date('2027-01-08T15:00:00+05:30');

export const [TRIMMINGS, OVERCOOKING, BREAKAGE] = SEED_REASONS;
export const [GHEE, MAWA, , SUGAR] = SEED_INGREDIENTS;
const BESAN = SEED_INGREDIENTS[2];
const SPICES = SEED_INGREDIENTS[5];

export function buildWasteEntry(overrides: Partial<WasteEntry> = {}): WasteEntry {
  return { id: createId(), reasonId: BREAKAGE.id, quantity: 10_000, note: '', ...overrides };
}

export function buildBatchIngredient(overrides: Partial<BatchIngredient> = {}): BatchIngredient {
  return { id: createId(), ingredientId: GHEE.id, amount: 1500, unit: 'kg', ...overrides };
}

/** By default, 200 of the sweet's unit at 2:40 pm on the day of `NOW`, with no rows. */
export function buildBatch(
  sweet: Pick<SweetInput, 'id' | 'defaultUnit'>,
  overrides: Partial<BatchInput> = {}
): BatchInput {
  return {
    id: createId(),
    sweetId: sweet.id,
    producedAt: '2027-01-08T14:40:00+05:30',
    unit: sweet.defaultUnit,
    quantityProduced: 200_000,
    notes: '',
    ingredients: [],
    waste: [],
    ...overrides,
  };
}

/** By default, "Kaju Katli" in pcs. */
export async function insertTestSweet(
  database: Database,
  overrides: Partial<SweetInput> = {}
): Promise<SweetInput> {
  const sweet: SweetInput = {
    id: createId(),
    name: 'Kaju Katli',
    defaultUnit: 'pcs',
    description: '',
    photoUri: null,
    unitValue: null,
    ...overrides,
  };
  await saveSweet(database, sweet, NOW);
  return sweet;
}

/** Saves `buildBatch(sweet, overrides)` as if it was logged at its `producedAt`. */
export async function insertTestBatch(
  database: Database,
  sweet: Pick<SweetInput, 'id' | 'defaultUnit'>,
  overrides: Partial<BatchInput> = {}
): Promise<BatchInput> {
  const batch = buildBatch(sweet, overrides);
  await saveBatch(database, batch, parseISO(batch.producedAt));
  return batch;
}

/** Inserts today's 200 pcs of Kaju Katli with four ingredients, 10 of Breakage and notes. */
export async function insertFullBatch(database: Database, overrides: Partial<BatchInput> = {}) {
  return insertTestBatch(database, await insertTestSweet(database), {
    notes: 'Wedding order',
    waste: [buildWasteEntry({ note: 'Tray slipped' })],
    ingredients: [
      buildBatchIngredient({ amount: 1005 }),
      buildBatchIngredient({ ingredientId: SUGAR.id, amount: 4000 }),
      buildBatchIngredient({ ingredientId: BESAN.id, amount: 2500 }),
      buildBatchIngredient({ ingredientId: SPICES.id, amount: 30_000, unit: 'g' }),
    ],
    ...overrides,
  });
}
