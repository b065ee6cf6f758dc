import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SweetPhoto } from '@/components/SweetPhoto';
import { addWasteEntries } from '@/db/batchMutations';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDecimalInput } from '@/lib/quantity';
import type { Batch, Sweet } from '@/lib/types';
import { calculateBatchYield } from '@/lib/yield';
import { Card } from '@/ui/Card';
import { playHaptic } from '@/ui/haptics';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';
import { useLayout } from '@/ui/useLayout';

import { WasteCard } from './fields/WasteCard';
import { findFirstWasteErrorInput } from './model/firstError';
import { toWasteEntries } from './model/formOutput';
import { createWasteFormSchema } from './model/formSchema';
import type { WasteFormValues } from './model/formValues';
import { YieldFormSheet } from './YieldFormSheet';

/** Adds waste rows to a saved batch. Their limit is what is left of the batch. */
export function AddWasteForm({ batch, sweet }: { batch: Batch; sweet: Sweet }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { isTablet } = useLayout();
  const separator = useDecimalSeparator();
  const closeRoute = useCloseRoute();
  const { produced, netYield, totalWaste } = calculateBatchYield(batch);

  const form = useForm<WasteFormValues>({
    defaultValues: {
      unit: batch.unit,
      quantity: formatDecimalInput(netYield, separator),
      waste: [],
    },
    resolver: yupResolver(createWasteFormSchema(t, separator)),
    mode: 'onChange',
    shouldFocusError: false,
  });

  const saveMutation = useDatabaseMutation(addWasteEntries, {
    onSuccess: () => {
      showToast(t('batchForm.wasteAdded'));
      closeRoute();
    },
  });

  const submitForm = form.handleSubmit(
    (values) => {
      if (values.waste.length === 0) {
        showToast(t('batchForm.chooseReason'), { tone: 'error' });
      } else {
        saveMutation.mutate({ batchId: batch.id, entries: toWasteEntries(values, separator) });
      }
    },
    (errors) => {
      playHaptic('error');
      form.setFocus(findFirstWasteErrorInput(errors));
    }
  );

  return (
    <FormProvider {...form}>
      <YieldFormSheet
        width={isTablet ? 'large' : 'medium'}
        title={t('common.addWaste')}
        unitValue={batch.unitValue}
        storedWaste={totalWaste}
        hasChanges={() => form.getValues('waste').length > 0}
        isSaving={saveMutation.isPending}
        onSave={submitForm}
        onClose={closeRoute}
      >
        <Card variant="list">
          <ListRow
            leading={<SweetPhoto name={sweet.name} photoUri={sweet.photoUri} />}
            title={sweet.name}
            subtitle={t('batchForm.remaining', {
              remaining: formatAmount(netYield, batch.unit),
              produced: formatAmount(produced, batch.unit),
            })}
          />
        </Card>
        <WasteCard
          limitMessageKey="batchForm.wasteAboveRemaining"
          storedRowCount={batch.waste.length}
        />
      </YieldFormSheet>
    </FormProvider>
  );
}
