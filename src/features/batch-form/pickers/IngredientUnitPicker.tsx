import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { UnitChips } from '@/components/UnitChips';
import { INGREDIENT_UNITS, type IngredientUnit } from '@/lib/units';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

interface IngredientUnitPickerProps {
  name: string;
  unit: IngredientUnit;
  onSelect: (unit: IngredientUnit) => void;
}

export function IngredientUnitPicker({
  name,
  unit,
  onSelect,
}: IngredientUnitPickerProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useFormOverlay();

  function selectUnit(selectedUnit: IngredientUnit): void {
    onSelect(selectedUnit);
    closeOverlay();
  }

  return (
    <Sheet width="small" title={t('common.unit')} status={name} onClose={closeOverlay}>
      <SheetScrollView>
        <UnitChips
          fill
          label={t('common.unit')}
          options={INGREDIENT_UNITS}
          value={unit}
          onChange={selectUnit}
        />
      </SheetScrollView>
    </Sheet>
  );
}
