import sortBy from 'lodash/sortBy';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { getLatestBatch } from '@/db/recentBatches';
import { useIngredients } from '@/hooks/catalogQueries';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { createId } from '@/lib/ids';
import { SEED_INGREDIENTS } from '@/lib/seedRecords';
import type { Batch } from '@/lib/types';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';

import { AddRowChips } from './AddRowChips';
import { IngredientRow } from './IngredientRow';
import {
  type BatchFormValues,
  copyIngredients,
  omitArchivedIngredients,
} from '../model/formValues';
import { IngredientPicker, type PickedIngredient } from '../pickers/IngredientPicker';

export function IngredientsCard(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useFormOverlay();
  const separator = useDecimalSeparator();
  const { data: ingredients = [] } = useIngredients();

  const { control, setValue } = useFormContext<BatchFormValues>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'ingredients' });
  const { sweetId, usedIds, hasCopiedRows } = useWatch({
    control,
    compute: (values) => ({
      sweetId: values.sweetId,
      usedIds: values.ingredients.map((row) => row.ingredientId),
      hasCopiedRows: values.ingredients.some(({ rowId }) =>
        values.template?.rows.some(({ id }) => id === rowId)
      ),
    }),
  });
  const today = useCurrentDate();
  const latestQuery = useDatabaseQuery(['latestBatch', sweetId, today], (database) =>
    getLatestBatch(database, sweetId, today)
  );
  const latestBatch = latestQuery.data && omitArchivedIngredients(latestQuery.data, ingredients);
  const latestRows = latestBatch?.ingredients ?? [];

  const suggestions = sortBy(
    ingredients,
    ({ id }) => !latestRows.some((row) => row.ingredientId === id),
    ({ id }) => !SEED_INGREDIENTS.some((seed) => seed.id === id)
  );

  function addRow({ id, defaultUnit }: PickedIngredient): void {
    append(
      { rowId: createId(), ingredientId: id, amount: '', unit: defaultUnit },
      { focusName: `ingredients.${fields.length}.amount` }
    );
  }

  function copyRows(batch: Batch): void {
    const copy = copyIngredients(batch, separator);
    replace(copy.ingredients);
    setValue('template', copy.template);
  }

  return (
    <Card
      title={t('common.ingredients')}
      accessory={hasCopiedRows && <Badge tone="primary" label={t('batchForm.fromLastBatch')} />}
    >
      {fields.length === 0 && latestBatch && latestRows.length > 0 && (
        <Chip
          tone="primary"
          icon={Copy}
          label={t('batchForm.copyIngredients')}
          onPress={() => copyRows(latestBatch)}
        />
      )}
      {fields.map((field, index) => (
        <IngredientRow key={field.id} index={index} ingredients={ingredients} onRemove={remove} />
      ))}
      <AddRowChips
        tone="neutral"
        records={suggestions}
        usedIds={usedIds}
        rowCount={fields.length}
        pickerLabel={t('batchForm.addIngredient')}
        onAdd={addRow}
        onOpenPicker={() => showOverlay(<IngredientPicker onSelect={addRow} />)}
      />
    </Card>
  );
}
