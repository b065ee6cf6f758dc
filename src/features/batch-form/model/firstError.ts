import type { FieldErrors, FieldPath } from 'react-hook-form';

import type { BatchFormValues, WasteFormValues } from './formValues';

/** Returns the index of the first row with an error. An error of the whole list gives 0. */
function findErrorRowIndex(rowErrors: object): number {
  return Array.isArray(rowErrors) ? Math.max(0, rowErrors.findIndex(Boolean)) : 0;
}

export function findFirstWasteErrorInput({
  waste = {},
}: FieldErrors<WasteFormValues>): FieldPath<WasteFormValues> {
  const index = findErrorRowIndex(waste);
  return waste[index]?.note ? `waste.${index}.note` : `waste.${index}.quantity`;
}

/** Returns the input nearest to the first of `errors` in screen order. */
export function findFirstErrorInput(
  errors: FieldErrors<BatchFormValues>
): FieldPath<BatchFormValues> {
  if (errors.sweetId || errors.producedAt || errors.quantity) {
    return 'quantity';
  }
  if (errors.waste) {
    return findFirstWasteErrorInput(errors);
  }
  return errors.ingredients
    ? `ingredients.${findErrorRowIndex(errors.ingredients)}.amount`
    : 'notes';
}
