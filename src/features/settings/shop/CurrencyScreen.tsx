import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToLatinDigits } from '@/lib/digits';
import { createTextSchema } from '@/lib/fieldSchemas';
import { MAX_CURRENCY_LENGTH } from '@/lib/limits';
import { DEFAULT_CURRENCY } from '@/lib/preferences';
import { cleanName } from '@/lib/text';
import { useCurrency } from '@/state/preferences';

import { PreferenceForm } from './PreferenceForm';

const COMMON_SYMBOLS = [DEFAULT_CURRENCY, '$', '£', '€'];

export function CurrencyScreen(): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();

  // A digit in the symbol would read as part of the amount that follows it.
  const schema = createTextSchema(t, MAX_CURRENCY_LENGTH)
    .transform(cleanName)
    .test(
      'noDigits',
      t('settings.currency.hasDigits'),
      (symbol) => !/\d/.test(convertToLatinDigits(symbol))
    );

  return (
    <PreferenceForm
      preferenceKey="currency"
      initialText={currency}
      schema={schema}
      parseText={cleanName}
      suggestions={COMMON_SYMBOLS}
      inputProps={{ placeholder: DEFAULT_CURRENCY, autoCapitalize: 'none', autoCorrect: false }}
    />
  );
}
