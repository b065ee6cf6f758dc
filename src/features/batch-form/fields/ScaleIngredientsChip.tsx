import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { Chip } from '@/ui/Chip';
import { useTheme } from '@/ui/ThemeProvider';

import type { BatchFormValues } from '../model/formValues';
import { scaleIngredients } from '../model/scaleIngredients';

/** The label wraps at this width, so the chip fits beside the quantity on a phone. */
const MAX_WIDTH = 116;

/** Offers to scale the copied ingredients while they do not match the typed quantity. */
export function ScaleIngredientsChip(): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const separator = useDecimalSeparator();
  const { control, getValues, setValue } = useFormContext<BatchFormValues>();
  const canScale = useWatch({
    control,
    compute: (values) => scaleIngredients(values, separator) !== null,
  });

  function applyScaling(): void {
    const scaled = scaleIngredients(getValues(), separator);
    if (scaled) {
      scaled.ingredients.forEach(({ amount }, index) =>
        setValue(`ingredients.${index}.amount`, amount)
      );
      setValue('template', scaled.template);
    }
  }

  return (
    canScale && (
      <Chip
        tone="primary"
        label={t('batchForm.scaleIngredients')}
        onPress={applyScaling}
        style={{ maxWidth: MAX_WIDTH * textScale }}
      />
    )
  );
}
