import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { AmountFieldName } from '../keypad/keypadTarget';
import { isIncompleteQuantity } from '../model/formOutput';
import type { BatchFormValues } from '../model/formValues';

/** Returns the error of an amount. Text that can still become valid has none until Save. */
export function useAmountError(name: AmountFieldName): string | undefined {
  const { control, getFieldState } = useFormContext<BatchFormValues>();
  const formState = useFormState({ control, name, exact: true });
  // The text is undefined for one render after its row is removed.
  const isIncomplete = useWatch({
    control,
    name,
    exact: true,
    compute: (text = '') => isIncompleteQuantity(text),
  });

  return isIncomplete && !formState.isSubmitted
    ? undefined
    : getFieldState(name, formState).error?.message;
}
