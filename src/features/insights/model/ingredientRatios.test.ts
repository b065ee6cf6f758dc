import type { BatchIngredient } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import { buildBatchIngredient, GHEE } from '@test/builders';

import { compareIngredientRatios } from './ingredientRatios';

/** Each of `rows` is ghee in kg unless it says otherwise. */
function buildUsage(quantityProduced: number, unit: BatchUnit, rows: Partial<BatchIngredient>[]) {
  return { quantityProduced, unit, ingredients: rows.map(buildBatchIngredient) };
}

it('gives 300 g per kg for 3 kg of ghee in 10 kg', () => {
  const batches = [buildUsage(10_000, 'kg', [{ amount: 3000 }])];

  expect(compareIngredientRatios(batches, [], 'kg')).toEqual([
    {
      ingredientId: GHEE.id,
      amount: 300_000,
      unit: 'g',
      previousAmount: null,
      changePermille: null,
    },
  ]);
});

it('gives 750 g per 100 pcs for 1.5 kg of ghee in 200 pcs', () => {
  const batches = [buildUsage(200_000, 'pcs', [{ amount: 1500 }])];

  expect(compareIngredientRatios(batches, [], 'pcs')).toMatchObject([{ amount: 750_000 }]);
});

it('divides the sums instead of averaging the ratios of the batches', () => {
  const batches = [
    buildUsage(1000, 'kg', [{ amount: 1000 }]),
    buildUsage(9000, 'kg', [{ amount: 1000 }]),
  ];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([{ amount: 200_000 }]);
});

it('excludes a batch that did not record the ingredient', () => {
  const batches = [buildUsage(10_000, 'kg', [{ amount: 3000 }]), buildUsage(50_000, 'kg', [])];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([{ amount: 300_000 }]);
});

it('excludes a batch in another unit', () => {
  const batches = [
    buildUsage(10_000, 'kg', [{ amount: 3000 }]),
    buildUsage(200_000, 'pcs', [{ amount: 1500 }]),
  ];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([{ amount: 300_000 }]);
});

it('counts a batch once when it has the ingredient on two rows', () => {
  const batches = [buildUsage(10_000, 'kg', [{ amount: 1500 }, { amount: 500_000, unit: 'g' }])];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([{ amount: 200_000 }]);
});

it('keeps the mass and the volume of one ingredient as separate ratios', () => {
  const batches = [
    buildUsage(10_000, 'kg', [{ amount: 3000 }]),
    buildUsage(5000, 'kg', [{ amount: 2000, unit: 'l' }]),
  ];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([
    { amount: 300_000, unit: 'g' },
    { amount: 400_000, unit: 'ml' },
  ]);
});

it('rounds a ratio to four significant digits', () => {
  const batches = [buildUsage(3000, 'kg', [{ amount: 2000 }])];

  expect(compareIngredientRatios(batches, [], 'kg')).toMatchObject([{ amount: 666_700 }]);
});

it.each([
  [3300, 100],
  [3000, 0],
  [2850, -50],
])('compares %d g with a previous 3000 g as %d permille', (amount, changePermille) => {
  const batches = [buildUsage(10_000, 'kg', [{ amount }])];
  const previousBatches = [buildUsage(10_000, 'kg', [{ amount: 3000 }])];

  expect(compareIngredientRatios(batches, previousBatches, 'kg')).toMatchObject([
    { previousAmount: 300_000, changePermille },
  ]);
});

it('gives no change from a previous ratio that rounds to zero', () => {
  const batches = [buildUsage(10_000, 'kg', [{ amount: 3000 }])];
  const previousBatches = [buildUsage(10_000, 'kg', [{ amount: 1, unit: 'g' }])];

  expect(compareIngredientRatios(batches, previousBatches, 'kg')).toMatchObject([
    { previousAmount: 0, changePermille: null },
  ]);
});
