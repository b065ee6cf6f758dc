import { screen, within } from '@testing-library/react-native';

import type { BatchInput } from '@/db/batchMutations';

import { buildWasteEntry } from './builders';

/** The fields of a batch at 10 am on `date`. `produced` and `waste` (Breakage) are whole units. */
export function buildDayBatch(date: string, produced: number, waste: number): Partial<BatchInput> {
  return {
    producedAt: `${date}T10:00:00+05:30`,
    quantityProduced: produced * 1000,
    waste: waste > 0 ? [buildWasteEntry({ quantity: waste * 1000 })] : [],
  };
}

/** Lists what a screen reader says for each button of a card: for a chart, each day. */
export function listButtonLabels(cardTitle: string): string[] {
  return within(screen.getByLabelText(cardTitle))
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}
