import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { UnitChips } from '@/components/UnitChips';
import { saveIngredient } from '@/db/ingredients';
import { useIngredients } from '@/hooks/catalogQueries';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { createId } from '@/lib/ids';
import type { Ingredient } from '@/lib/types';
import { INGREDIENT_UNITS, type IngredientUnit } from '@/lib/units';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { CatalogPicker } from './CatalogPicker';

export type PickedIngredient = Pick<Ingredient, 'id' | 'defaultUnit'>;

export function IngredientPicker({
  onSelect,
}: {
  onSelect: (ingredient: PickedIngredient) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useFormOverlay();
  const ingredientsQuery = useIngredients();
  const [defaultUnit, setDefaultUnit] = useState<IngredientUnit>('kg');

  function selectIngredient(ingredient: PickedIngredient): void {
    closeOverlay();
    onSelect(ingredient);
  }

  const createMutation = useDatabaseMutation(saveIngredient, {
    onSuccess: (_result, ingredient) => selectIngredient(ingredient),
  });

  return (
    <CatalogPicker
      table="ingredient"
      query={ingredientsQuery}
      title={t('batchForm.chooseIngredient')}
      searchLabel={t('batchForm.searchOrCreate')}
      onSelect={selectIngredient}
      renderCreateControls={(name) => (
        <Card title={t('batchForm.newIngredient')}>
          <UnitChips
            fill
            label={t('common.defaultUnit')}
            options={INGREDIENT_UNITS}
            value={defaultUnit}
            onChange={setDefaultUnit}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t('batchForm.create', { name })}
            isBusy={createMutation.isPending}
            onPress={() => createMutation.mutate({ id: createId(), name, defaultUnit })}
          />
        </Card>
      )}
    />
  );
}
