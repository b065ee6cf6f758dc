import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { array, boolean, mixed, object, type ObjectSchema, string, type StringSchema } from 'yup';

import { createDecimalSchema, createTextSchema } from '@/lib/fieldSchemas';
import { MAX_WASTE_NOTE_LENGTH, MAX_BATCH_NOTES_LENGTH } from '@/lib/limits';
import { type DecimalSeparator, parseQuantity } from '@/lib/quantity';
import type { LocalDateTime } from '@/lib/types';
import { BATCH_UNITS, INGREDIENT_UNITS } from '@/lib/units';

import { findExceededLimit } from './formOutput';
import type { BatchFormValues, IngredientTemplate, WasteFormValues } from './formValues';

/** Validates a quantity in the `unit` of the nearest enclosing object that has one. */
function createQuantitySchema(t: TFunction, separator: DecimalSeparator): StringSchema<string> {
  return createDecimalSchema(t, (text, { from: ancestors }) => {
    const unit = ancestors?.find(({ value }) => value.unit)?.value.unit;
    return parseQuantity(text, unit, separator);
  });
}

export function createWasteFormSchema(
  t: TFunction,
  separator: DecimalSeparator
): ObjectSchema<WasteFormValues> {
  const wasteRow = object({
    rowId: string().required(),
    reasonId: string().required(t('batchForm.chooseReason')),
    quantity: createQuantitySchema(t, separator),
    note: createTextSchema(t, MAX_WASTE_NOTE_LENGTH),
  });

  return object({
    unit: string().oneOf(BATCH_UNITS).required(),
    quantity: createQuantitySchema(t, separator),
    // This test only blocks Save. `WasteCard` derives the message, so it follows every keystroke.
    waste: array(wasteRow)
      .required()
      .test('withinLimit', (_rows, { parent }) => findExceededLimit(parent, separator) === null),
  });
}

/** `storedProducedAt` is the time of the edited batch, which is not checked while it is unchanged. */
export function createBatchFormSchema(
  t: TFunction,
  separator: DecimalSeparator,
  storedProducedAt: LocalDateTime | undefined
): ObjectSchema<BatchFormValues> {
  const ingredientRow = object({
    rowId: string().required(),
    ingredientId: string().required(t('batchForm.chooseIngredient')),
    amount: createQuantitySchema(t, separator),
    unit: string().oneOf(INGREDIENT_UNITS).required(),
  });

  return createWasteFormSchema(t, separator).shape({
    batchId: string().required(),
    sweetId: string().required(t('batchForm.chooseSweet')),
    producedAt: string()
      .defined()
      .nullable()
      .test(
        'notFuture',
        t('batchForm.futureTime'),
        (time) => time === null || time === storedProducedAt || parseISO(time) <= new Date()
      ),
    isDateChosen: boolean().required(),
    ingredients: array(ingredientRow).required(),
    template: mixed<IngredientTemplate>().defined().nullable(),
    notes: createTextSchema(t, MAX_BATCH_NOTES_LENGTH),
  });
}
