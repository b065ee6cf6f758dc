import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { formatDecimalError } from '@/lib/fieldSchemas';
import { parseQuantity } from '@/lib/quantity';
import { type Unit } from '@/lib/units';

import { type AmountFieldName } from '../keypad/keypadTarget';
import { isIncompleteQuantity } from '../model/formOutput';
import { type BatchFormValues } from '../model/formValues';

/**
 * Derives the error of one amount, so a keystroke does not validate the whole form.
 * Text that can still become valid has no error until Save.
 */
export function useAmountError(name: AmountFieldName, unit: Unit): string | undefined {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const {
    control,
    formState: { isSubmitted },
  } = useFormContext<BatchFormValues>();
  // The text is undefined for one render after its row is removed.
  const text = useWatch({ control, name, exact: true }) ?? '';

  const { error } = parseQuantity(text, unit, separator);
  return error && (isSubmitted || !isIncompleteQuantity(text))
    ? formatDecimalError(t, error)
    : undefined;
}
