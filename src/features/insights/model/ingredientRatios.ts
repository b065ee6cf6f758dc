import sumBy from 'lodash/sumBy';

import { scaleRounded } from '@/lib/arithmetic';
import { calculateIngredientTotals, type IngredientTotal } from '@/lib/ingredientTotals';
import type { Batch, Permille, Thousandths } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import { calculatePermille } from '@/lib/yield';

import { filterByUnit } from './period';

/** The quantity produced that a ratio refers to: 100 pcs, or 1 of any other unit. */
export const REFERENCE_QUANTITIES: Record<BatchUnit, Thousandths> = {
  kg: 1000,
  pcs: 100_000,
  tray: 1000,
  box: 1000,
};

/** A ratio is a quotient, so further digits (312.457 g per kg) would be false precision. */
const SIGNIFICANT_DIGIT_COUNT = 4;

type BatchUsage = Pick<Batch, 'unit' | 'quantityProduced' | 'ingredients'>;

/** The `amount` of an ingredient used per reference quantity produced. */
export interface IngredientRatio extends IngredientTotal {
  /** `null` if no batch of the previous period recorded the ingredient. */
  previousAmount: Thousandths | null;
  /** The signed change relative to `previousAmount`. */
  changePermille: Permille | null;
}

function isSameIngredient(first: IngredientTotal, second: IngredientTotal): boolean {
  return first.ingredientId === second.ingredientId && first.unit === second.unit;
}

function calculateRatios(batches: BatchUsage[], unit: BatchUnit): IngredientTotal[] {
  const usages = filterByUnit(batches, unit).flatMap(({ ingredients, quantityProduced }) =>
    calculateIngredientTotals(ingredients).map((total) => ({ ...total, quantityProduced }))
  );

  return calculateIngredientTotals(usages).map((total) => {
    const ingredientUsages = usages.filter((usage) => isSameIngredient(usage, total));
    const produced = sumBy(ingredientUsages, 'quantityProduced');
    const amount = scaleRounded(total.amount, REFERENCE_QUANTITIES[unit], produced);
    return { ...total, amount: Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT)) };
  });
}

function calculateChange(amount: Thousandths, previousAmount: Thousandths): Permille | null {
  const magnitude = calculatePermille(Math.abs(amount - previousAmount), previousAmount);
  return magnitude && magnitude * Math.sign(amount - previousAmount);
}

/**
 * Returns the ingredient ratios of the `batches` in `unit` beside those of `previousBatches`.
 * A ratio counts only the batches that recorded the ingredient in the same dimension.
 */
export function compareIngredientRatios(
  batches: BatchUsage[],
  previousBatches: BatchUsage[],
  unit: BatchUnit
): IngredientRatio[] {
  const previousRatios = calculateRatios(previousBatches, unit);

  return calculateRatios(batches, unit).map((ratio) => {
    const previous = previousRatios.find((candidate) => isSameIngredient(candidate, ratio));
    return {
      ...ratio,
      previousAmount: previous?.amount ?? null,
      changePermille: previous ? calculateChange(ratio.amount, previous.amount) : null,
    };
  });
}
