import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { scaleRounded } from './arithmetic';
import { THOUSANDTHS_PER_UNIT } from './quantity';
import type { BatchIngredient, Thousandths } from './types';
import type { IngredientUnit } from './units';

/** The units in which mass, volume and pieces are summed, in display order. */
const BASE_UNITS = ['g', 'ml', 'pcs'] as const;

type BaseUnit = (typeof BASE_UNITS)[number];

const CONVERSIONS: Record<IngredientUnit, { baseUnit: BaseUnit; factor: number }> = {
  kg: { baseUnit: 'g', factor: 1000 },
  g: { baseUnit: 'g', factor: 1 },
  l: { baseUnit: 'ml', factor: 1000 },
  ml: { baseUnit: 'ml', factor: 1 },
  pcs: { baseUnit: 'pcs', factor: 1 },
};

const LARGE_UNITS: Record<BaseUnit, IngredientUnit> = { g: 'kg', ml: 'l', pcs: 'pcs' };

type IngredientAmount = Pick<BatchIngredient, 'ingredientId' | 'amount' | 'unit'>;

/** The exact sum of one ingredient in one dimension: mass, volume or pieces. */
export interface IngredientTotal {
  ingredientId: string;
  amount: Thousandths;
  unit: BaseUnit;
}

/** Sums `rows` per ingredient and dimension: mass, then volume, then pieces, largest first. */
export function calculateIngredientTotals(rows: IngredientAmount[]): IngredientTotal[] {
  const rowsByBaseUnit = groupBy(rows, (row) => CONVERSIONS[row.unit].baseUnit);

  return BASE_UNITS.flatMap((unit) => {
    const rowsByIngredient = groupBy(rowsByBaseUnit[unit], 'ingredientId');
    const totals = Object.entries(rowsByIngredient).map(([ingredientId, ingredientRows]) => ({
      ingredientId,
      amount: sumBy(ingredientRows, (row) => row.amount * CONVERSIONS[row.unit].factor),
      unit,
    }));
    return orderBy(totals, 'amount', 'desc');
  });
}

/** Keeps a total below 1 kg or 1 l in g or ml; converts a larger one, rounding half up. */
export function convertToDisplayAmount({
  amount,
  unit,
}: Pick<IngredientTotal, 'amount' | 'unit'>): Pick<BatchIngredient, 'amount' | 'unit'> {
  const largeUnit = LARGE_UNITS[unit];
  const { factor } = CONVERSIONS[largeUnit];

  return amount < factor * THOUSANDTHS_PER_UNIT
    ? { amount, unit }
    : { amount: scaleRounded(amount, 1, factor), unit: largeUnit };
}
