import type { BatchIngredient } from '@/lib/types';
import { buildBatch, buildBatchIngredient, SUGAR } from '@test/builders';

import { type BatchFormValues, duplicateBatch } from './formValues';
import { scaleIngredients } from './scaleIngredients';

/** Duplicates a batch of 200 pcs with `rows` and sets the typed `quantity`. */
function buildValues(quantity: string, ...rows: Partial<BatchIngredient>[]): BatchFormValues {
  const batch = buildBatch(
    { id: 'katli', defaultUnit: 'pcs' },
    { ingredients: rows.map(buildBatchIngredient) }
  );
  return {
    ...duplicateBatch({ ...batch, unitValue: null, createdAt: '', updatedAt: '' }, '.'),
    quantity,
  };
}

const listScaledAmounts = (values: BatchFormValues) =>
  scaleIngredients(values, '.')?.ingredients.map((row) => row.amount);

it.each([
  [1500, 'kg', '300', '2.25'],
  [1001, 'kg', '100', '0.501'],
  [5000, 'pcs', '100', '3'],
  [1000, 'pcs', '10', '1'],
  [2, 'g', '10', '0.001'],
] as const)('scales %i thousandths of a %s from 200 to %s', (amount, unit, quantity, expected) => {
  const [scaledAmount] = listScaledAmounts(buildValues(quantity, { amount, unit }, {}))!;

  expect(scaledAmount).toBe(expected);
});

it.each([
  [{ amount: '2' }, '2'],
  [{ unit: 'g' }, '1.5'],
  [{ ingredientId: SUGAR.id }, '1.5'],
] as const)('keeps the amount of a row edited with %j', (edit, expected) => {
  const values = buildValues('400', {}, {});
  Object.assign(values.ingredients[0]!, edit);

  expect(listScaledAmounts(values)).toEqual([expected, '3']);
});

it('scales from the original amounts the second time', () => {
  const values = buildValues('10', { amount: 7000, unit: 'pcs' });
  const scaledOnce = { ...values, ...scaleIngredients(values, '.') };

  expect(listScaledAmounts({ ...scaledOnce, quantity: '400' })).toEqual(['14']);
});

it.each([
  ['the quantity is unchanged', { quantity: '200' }],
  ['the quantity is invalid', { quantity: '12.5' }],
  ['the batch unit differs', { unit: 'kg' }],
] as const)('returns null if %s', (_title, changes) => {
  expect(scaleIngredients({ ...buildValues('400', {}), ...changes }, '.')).toBeNull();
});
