import { createId } from '@/lib/ids';
import { type DecimalSeparator, formatDecimalInput } from '@/lib/quantity';
import type { Batch, BatchIngredient, Ingredient, LocalDateTime, Thousandths } from '@/lib/types';
import type { BatchUnit, IngredientUnit } from '@/lib/units';

// A form holds every number as the text that was typed. An empty id means that none is chosen.

interface WasteRowValues {
  rowId: string;
  reasonId: string;
  quantity: string;
  note: string;
}

interface IngredientRowValues {
  rowId: string;
  ingredientId: string;
  amount: string;
  unit: IngredientUnit;
}

/** The ingredient rows that were copied from an earlier batch, with their original amounts. */
export interface IngredientTemplate {
  rows: BatchIngredient[];
  unit: BatchUnit;
  quantity: Thousandths;
  /** The quantity that the unedited rows of the form are scaled to. */
  scaledQuantity: Thousandths;
}

/** The fields that the batch form and the Add waste form share. */
export interface WasteFormValues {
  unit: BatchUnit;
  /** The quantity that `waste` must not exceed. */
  quantity: string;
  waste: WasteRowValues[];
}

export interface BatchFormValues extends WasteFormValues {
  batchId: string;
  sweetId: string;
  /** `null` means the time of Save. */
  producedAt: LocalDateTime | null;
  /** The user chose `producedAt`, so "Save & new" keeps it. */
  isDateChosen: boolean;
  ingredients: IngredientRowValues[];
  template: IngredientTemplate | null;
  notes: string;
}

export function createEmptyValues(): BatchFormValues {
  return {
    batchId: createId(),
    sweetId: '',
    unit: 'kg',
    quantity: '',
    producedAt: null,
    isDateChosen: false,
    waste: [],
    ingredients: [],
    template: null,
    notes: '',
  };
}

function toIngredientRow(row: BatchIngredient, separator: DecimalSeparator): IngredientRowValues {
  return {
    rowId: row.id,
    ingredientId: row.ingredientId,
    amount: formatDecimalInput(row.amount, separator),
    unit: row.unit,
  };
}

export function createEditValues(batch: Batch, separator: DecimalSeparator): BatchFormValues {
  return {
    ...createEmptyValues(),
    batchId: batch.id,
    sweetId: batch.sweetId,
    unit: batch.unit,
    quantity: formatDecimalInput(batch.quantityProduced, separator),
    producedAt: batch.producedAt,
    waste: batch.waste.map(({ id, reasonId, quantity, note }) => ({
      rowId: id,
      reasonId,
      quantity: formatDecimalInput(quantity, separator),
      note,
    })),
    ingredients: batch.ingredients.map((row) => toIngredientRow(row, separator)),
    notes: batch.notes,
  };
}

/** Returns `batch` without the rows of archived `ingredients`, which a new batch must not use. */
export function omitArchivedIngredients(batch: Batch, ingredients: Ingredient[]): Batch {
  const archivedIds = ingredients.filter(({ archived }) => archived).map(({ id }) => id);
  return {
    ...batch,
    ingredients: batch.ingredients.filter((row) => !archivedIds.includes(row.ingredientId)),
  };
}

/** Copies the ingredient rows of `batch` under new row ids. */
export function copyIngredients(
  batch: Batch,
  separator: DecimalSeparator
): Pick<BatchFormValues, 'ingredients' | 'template'> {
  const rows = batch.ingredients.map((row) => ({ ...row, id: createId() }));
  const quantity = batch.quantityProduced;

  return {
    ingredients: rows.map((row) => toIngredientRow(row, separator)),
    template: { rows, unit: batch.unit, quantity, scaledQuantity: quantity },
  };
}

/** Returns the values of a new batch with the sweet, unit, quantity and ingredients of `batch`. */
export function duplicateBatch(batch: Batch, separator: DecimalSeparator): BatchFormValues {
  return {
    ...createEmptyValues(),
    ...copyIngredients(batch, separator),
    sweetId: batch.sweetId,
    unit: batch.unit,
    quantity: formatDecimalInput(batch.quantityProduced, separator),
  };
}

/** Returns the values that follow "Save & new". */
export function createNextValues({
  sweetId,
  unit,
  producedAt,
  isDateChosen,
}: BatchFormValues): BatchFormValues {
  return {
    ...createEmptyValues(),
    sweetId,
    unit,
    isDateChosen,
    producedAt: isDateChosen ? producedAt : null,
  };
}
