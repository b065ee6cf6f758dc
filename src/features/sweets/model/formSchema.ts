import type { TFunction } from 'i18next';
import { boolean, lazy, mixed, object, type ObjectSchema, string } from 'yup';

import { createDecimalSchema, createNameSchema, createTextSchema } from '@/lib/fieldSchemas';
import { MAX_DESCRIPTION_LENGTH } from '@/lib/limits';
import type { NamedRecord } from '@/lib/names';
import type { DecimalSeparator } from '@/lib/quantity';
import { BATCH_UNITS } from '@/lib/units';

import { parseMoney, type SweetFormValues } from './formValues';

export function createSweetFormSchema(
  t: TFunction,
  separator: DecimalSeparator,
  otherSweets: NamedRecord[]
): ObjectSchema<SweetFormValues> {
  const moneySchema = createDecimalSchema(t, (text) => parseMoney(text, separator));

  return object({
    sweetId: string().required(),
    name: createNameSchema(t, otherSweets),
    description: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
    defaultUnit: string().oneOf(BATCH_UNITS).required(),
    unitValue: lazy((text: string) => (text.trim() === '' ? string().defined() : moneySchema)),
    otherUnitValues: mixed<SweetFormValues['otherUnitValues']>().required(),
    photoUri: string().defined().nullable(),
    // Saving now would lose the photo that is being stored.
    isPhotoPending: boolean().required().oneOf([false]),
  });
}
