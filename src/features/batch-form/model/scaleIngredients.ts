import isEqual from 'lodash/isEqual';

import { scaleRounded } from '@/lib/arithmetic';
import {
  type DecimalSeparator,
  formatDecimalInput,
  getQuantityStep,
  parseQuantity,
} from '@/lib/quantity';
import type { BatchIngredient, Thousandths } from '@/lib/types';

import type { BatchFormValues, IngredientTemplate } from './formValues';

/** Scales the original amount of `row` to `quantity`, rounded to its unit's step and never to 0. */
function scaleAmount(
  row: BatchIngredient,
  template: IngredientTemplate,
  quantity: Thousandths
): Thousandths {
  const step = getQuantityStep(row.unit);
  return Math.max(1, scaleRounded(row.amount, quantity, template.quantity * step)) * step;
}

/**
 * Scales the copied rows that the user has not edited to the typed quantity.
 * Returns `null` if the batch unit differs from the template's or no amount would change.
 */
export function scaleIngredients(
  values: BatchFormValues,
  separator: DecimalSeparator
): Pick<BatchFormValues, 'ingredients' | 'template'> | null {
  const { template } = values;
  const quantity = parseQuantity(values.quantity, values.unit, separator).value;
  if (template?.unit !== values.unit || quantity === undefined) {
    return null;
  }

  const ingredients = values.ingredients.map((row) => {
    const copiedRow = template.rows.find(({ id }) => id === row.rowId);
    const isUnedited =
      copiedRow?.ingredientId === row.ingredientId &&
      copiedRow.unit === row.unit &&
      scaleAmount(copiedRow, template, template.scaledQuantity) ===
        parseQuantity(row.amount, row.unit, separator).value;

    return isUnedited
      ? {
          ...row,
          amount: formatDecimalInput(scaleAmount(copiedRow, template, quantity), separator),
        }
      : row;
  });

  return isEqual(ingredients, values.ingredients)
    ? null
    : { ingredients, template: { ...template, scaledQuantity: quantity } };
}
