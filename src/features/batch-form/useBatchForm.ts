import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveBatch } from '@/db/batchMutations';
import { useSweets } from '@/hooks/catalogQueries';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { type FormDraft, useFormDraft } from '@/hooks/useFormDraft';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

import { findFirstErrorInput } from './model/firstError';
import { toBatchInput } from './model/formOutput';
import { createBatchFormSchema } from './model/formSchema';
import { type BatchFormValues, createNextValues } from './model/formValues';
import type { InitialBatchForm } from './model/loadBatchForm';

type AfterSave = 'close' | 'reset';

interface BatchFormController {
  form: UseFormReturn<BatchFormValues>;
  draft: FormDraft;
  isSaving: boolean;
  submitForm: (afterSave: AfterSave) => Promise<void>;
}

/** Holds the values, validation, draft and saving of the batch form. */
export function useBatchForm({
  values: initialValues,
  storedBatch,
  draftStatus,
}: InitialBatchForm): BatchFormController {
  const { t } = useTranslation();
  const { formatNameById } = useFormatters();
  const separator = useDecimalSeparator();
  const closeRoute = useCloseRoute();
  const { data: sweets = [] } = useSweets();

  const resolver = useMemo(
    () => yupResolver(createBatchFormSchema(t, separator, storedBatch?.producedAt)),
    [t, separator, storedBatch]
  );
  const form = useForm<BatchFormValues>({
    defaultValues: initialValues,
    resolver,
    mode: 'onChange',
    shouldFocusError: false,
  });
  const batchId = useWatch({ control: form.control, name: 'batchId' });

  const draft = useFormDraft(form, {
    kind: 'batch',
    recordId: batchId,
    recordUpdatedAt: storedBatch?.updatedAt ?? null,
    isRestored: draftStatus === 'restored' && batchId === initialValues.batchId,
    describeValues: ({ sweetId }) => ({ title: formatNameById(sweets, sweetId), photoUri: null }),
  });

  const saveMutation = useDatabaseMutation(
    async (database, { values }: { values: BatchFormValues; afterSave: AfterSave }, now) => {
      // An unchanged batch keeps its `updatedAt`, so it cannot win a merge against a real edit.
      if (storedBatch && !draft.hasChanges()) {
        return;
      }
      void draft.flushDraft();
      await saveBatch(database, toBatchInput(values, separator, now), now);
    },
    {
      onSuccess: (_result, { values, afterSave }) => {
        showToast(t('batchForm.saved'));
        if (afterSave === 'close') {
          closeRoute();
        } else {
          form.reset(createNextValues(values));
        }
      },
    }
  );

  function submitForm(afterSave: AfterSave): Promise<void> {
    return form.handleSubmit(
      (values) => saveMutation.mutate({ values, afterSave }),
      (errors) => {
        playHaptic('error');
        form.setFocus(findFirstErrorInput(errors));
      }
    )();
  }

  return { form, draft, isSaving: saveMutation.isPending, submitForm };
}
