import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { queryBatches } from '@/db/batchQueries';
import type { SqlReader } from '@/services/types';

import { insertTestSweet } from './builders';
import { fillField, pressButton } from './interactions';
import { renderApp, WINDOW_SIZES } from './renderApp';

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
