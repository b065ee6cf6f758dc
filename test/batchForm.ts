import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { BatchInput } from '@/db/batchMutations';
import { queryBatches } from '@/db/batchQueries';
import type { Database } from '@/db/database';
import type { SqlReader } from '@/services/types';

import {
  BESAN,
  buildBatchIngredient,
  buildWasteEntry,
  insertTestBatch,
  insertTestSweet,
  SPICES,
  SUGAR,
} from './builders';
import { fillField, pressButton } from './interactions';
import { renderApp, WINDOW_SIZES } from './renderApp';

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

/** Opens an empty batch form for Kaju Katli, in a shop without batches. */
export async function openNewBatchForm(windowSize = WINDOW_SIZES.phone) {
  const app = await renderApp({ seed: insertTestSweet, windowSize });
  await pressButton('Log batch');
  await pressButton('Kaju Katli');
  return app;
}

export async function addWasteRow(reasonName: string, quantity: string) {
  await pressButton(`Add ${reasonName}`);
  await fillField(`${reasonName} waste`, quantity);
}

export function listStoredBatches(reader: SqlReader) {
  return queryBatches(reader, 'ORDER BY created_at', []);
}

/** Returns the label of the input on which the app last called `focus`. */
export function getFocusedInputLabel(): string | undefined {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

export function getQuantityField() {
  return screen.getByLabelText('Quantity produced');
}
