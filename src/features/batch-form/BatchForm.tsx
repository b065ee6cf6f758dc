import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftStatusNotice } from '@/components/DraftStatusNotice';
import { FormTextField } from '@/components/FormTextField';
import { useSweets } from '@/hooks/catalogQueries';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { resolveUnitValue } from '@/lib/wasteValue';
import type { CreatedSweet } from '@/state/createdSweet';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';

import { IngredientsCard } from './fields/IngredientsCard';
import { ProductionCard } from './fields/ProductionCard';
import { WasteCard } from './fields/WasteCard';
import type { InitialBatchForm } from './model/loadBatchForm';
import { SweetPicker } from './pickers/SweetPicker';
import { useBatchForm } from './useBatchForm';
import { useFormLayout } from './useFormLayout';
import { YieldFormSheet } from './YieldFormSheet';

export function BatchForm({ initialForm }: { initialForm: InitialBatchForm }): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useFormLayout();
  const closeRoute = useCloseRoute();
  const isRouteFocused = useIsFocused();
  const { form, draft, isSaving, submitForm } = useBatchForm(initialForm);
  const { control, setFocus } = form;
  const [batchId, sweetId, unit] = useWatch({ control, name: ['batchId', 'sweetId', 'unit'] });
  const [isPickingSweet, setIsPickingSweet] = useState(sweetId === '');

  const { storedBatch, draftStatus } = initialForm;
  const isNewBatch = storedBatch === null;
  const sweet = useSweets().data?.find(({ id }) => id === sweetId);

  // `batchId` changes with "Save & new", which starts at the quantity again.
  useEffect(() => {
    if (isNewBatch && isRouteFocused && !isPickingSweet) {
      setFocus('quantity');
    }
  }, [batchId, isNewBatch, isRouteFocused, isPickingSweet, setFocus]);

  function selectSweet({ id, defaultUnit }: CreatedSweet): void {
    if (id !== sweetId) {
      form.setValue('sweetId', id);
      form.setValue('unit', defaultUnit);
      form.setValue('template', null);
      form.clearErrors('sweetId');
    }
    setIsPickingSweet(false);
  }

  function closeSweetPicker(): void {
    if (sweetId === '' && !draft.hasChanges()) {
      closeRoute();
    } else {
      setIsPickingSweet(false);
    }
  }

  return (
    <FormProvider {...form}>
      <YieldFormSheet
        isFullHeight
        width="full"
        title={isNewBatch ? t('common.logBatch') : t('batchForm.editTitle')}
        unitValue={sweet ? resolveUnitValue(sweet, unit, storedBatch) : null}
        overlay={
          isPickingSweet && <SweetPicker onSelect={selectSweet} onClose={closeSweetPicker} />
        }
        hasChanges={draft.hasChanges}
        isSaving={isSaving}
        onSave={() => submitForm('close')}
        onSaveAndNew={isNewBatch ? () => submitForm('reset') : undefined}
        onDiscard={draft.discardDraft}
        onClose={closeRoute}
      >
        {storedBatch && draftStatus && <DraftStatusNotice status={draftStatus} />}
        <Columns
          isSideBySide={hasTwoColumns}
          first={
            <>
              <ProductionCard sweet={sweet} onChangeSweet={() => setIsPickingSweet(true)} />
              <WasteCard limitMessageKey="batchForm.wasteAboveProduced" />
            </>
          }
          second={
            <>
              <IngredientsCard />
              <Card title={t('common.notes')}>
                <FormTextField
                  control={control}
                  name="notes"
                  label={t('common.notes')}
                  placeholder={t('batchForm.notesPlaceholder')}
                  isLabelHidden
                  multiline
                />
              </Card>
            </>
          }
        />
      </YieldFormSheet>
    </FormProvider>
  );
}
