import sumBy from 'lodash/sumBy';

import type { BatchInput } from '@/db/batchMutations';
import { toLocalDateTime } from '@/lib/dates';
import { type DecimalSeparator, parseQuantity } from '@/lib/quantity';
import type { Thousandths, WasteEntry } from '@/lib/types';
import type { Unit } from '@/lib/units';
import { calculateYield, type YieldFigures } from '@/lib/yield';

import type { BatchFormValues, WasteFormValues } from './formValues';

/** Matches text that is not a quantity yet but can start one: empty, `0`, `0.` or `.0`. */
export function isIncompleteQuantity(text: string): boolean {
  return /^0*[.,]?0*$/.test(text.trim());
}

function parseValidQuantity(text: string, unit: Unit, separator: DecimalSeparator): Thousandths {
  const { value, error } = parseQuantity(text, unit, separator);
  if (error) {
    throw new RangeError(`text "${text}" is not a quantity in unit ${unit}: ${error.code}`);
  }
  return value;
}

/** Calculates the yield from the waste rows that parse. `netYield` is negative above the limit. */
function calculateParsedYield(
  { quantity, unit, waste }: WasteFormValues,
  separator: DecimalSeparator
): YieldFigures | null {
  const produced = parseQuantity(quantity, unit, separator).value;
  const totalWaste = sumBy(waste, (row) => parseQuantity(row.quantity, unit, separator).value ?? 0);
  return produced === undefined ? null : calculateYield(produced, totalWaste);
}

/** Returns the quantity that the typed waste exceeds, or `null` if the waste is within it. */
export function findExceededLimit(
  values: WasteFormValues,
  separator: DecimalSeparator
): Thousandths | null {
  const figures = calculateParsedYield(values, separator);
  return figures && figures.netYield < 0 ? figures.produced : null;
}

/** Returns the live figures of the form, or `null` while a quantity is invalid. */
export function calculateLiveYield(
  values: WasteFormValues,
  separator: DecimalSeparator
): YieldFigures | null {
  const hasInvalidRow = values.waste.some(
    ({ quantity }) =>
      !isIncompleteQuantity(quantity) && parseQuantity(quantity, values.unit, separator).error
  );
  const figures = calculateParsedYield(values, separator);
  return figures && figures.netYield >= 0 && !hasInvalidRow ? figures : null;
}

/** Converts validated `values`. */
export function toWasteEntries(
  { waste, unit }: WasteFormValues,
  separator: DecimalSeparator
): WasteEntry[] {
  return waste.map(({ rowId, reasonId, quantity, note }) => ({
    id: rowId,
    reasonId,
    quantity: parseValidQuantity(quantity, unit, separator),
    note,
  }));
}

/** Converts validated `values`. */
export function toBatchInput(
  values: BatchFormValues,
  separator: DecimalSeparator,
  now: Date
): BatchInput {
  return {
    id: values.batchId,
    sweetId: values.sweetId,
    producedAt: values.producedAt ?? toLocalDateTime(now),
    unit: values.unit,
    quantityProduced: parseValidQuantity(values.quantity, values.unit, separator),
    notes: values.notes,
    waste: toWasteEntries(values, separator),
    ingredients: values.ingredients.map(({ rowId, ingredientId, amount, unit }) => ({
      id: rowId,
      ingredientId,
      amount: parseValidQuantity(amount, unit, separator),
      unit,
    })),
  };
}
