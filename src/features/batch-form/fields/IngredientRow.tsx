import { memo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { Ingredient } from '@/lib/types';
import type { IngredientUnit } from '@/lib/units';

import { AmountRow } from './AmountRow';
import type { BatchFormValues } from '../model/formValues';
import { IngredientPicker, type PickedIngredient } from '../pickers/IngredientPicker';
import { IngredientUnitPicker } from '../pickers/IngredientUnitPicker';

interface IngredientRowProps {
  index: number;
  ingredients: Ingredient[];
  onRemove: (index: number) => void;
}

export const IngredientRow = memo(function IngredientRow({
  index,
  ingredients,
  onRemove,
}: IngredientRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNameById } = useFormatters();
  const { showOverlay } = useFormOverlay();
  const { control, getValues, setValue } = useFormContext<BatchFormValues>();
  const rowPath = `ingredients.${index}` as const;
  const [ingredientId, unit] = useWatch({
    control,
    name: [`${rowPath}.ingredientId`, `${rowPath}.unit`],
  });
  const name = formatNameById(ingredients, ingredientId);

  function changeUnit(newUnit: IngredientUnit): void {
    setValue(`${rowPath}.unit`, newUnit);
  }

  function changeIngredient({ id, defaultUnit }: PickedIngredient): void {
    setValue(`${rowPath}.ingredientId`, id);
    // A typed amount keeps its unit: 500 g must not become 500 kg.
    if (getValues(`${rowPath}.amount`) === '') {
      changeUnit(defaultUnit);
    }
  }

  return (
    <AmountRow
      title={name}
      placeholder={t('batchForm.chooseIngredient')}
      amount={{
        name: `${rowPath}.amount`,
        label: t('batchForm.ingredientAmount', { name }),
        unit,
        onChangeUnit: () =>
          showOverlay(<IngredientUnitPicker name={name} unit={unit} onSelect={changeUnit} />),
      }}
      onChangeRecord={() => showOverlay(<IngredientPicker onSelect={changeIngredient} />)}
      onRemove={() => onRemove(index)}
    />
  );
});
