import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateNameError } from '@/db/errors';
import { saveSweet, type SweetInput } from '@/db/sweets';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import type { Sweet } from '@/lib/types';
import { useCreatedSweet } from '@/state/createdSweet';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

import type { BackfillDialogProps } from './BackfillDialog';
import { toSweetInput } from './model/formValues';
import { type BackfillOffer, findBackfillOffer, type SweetUsage } from './model/sweetUsage';
import type { SweetFormController } from './useSweetForm';

/** Archive and Restore also save the form, so neither loses what was typed. */
const SAVE_ACTIONS = {
  save: { archived: undefined, messageKey: 'sweets.saved' },
  archive: { archived: true, messageKey: 'sweets.archive.done' },
  restore: { archived: false, messageKey: 'sweets.restore.done' },
} as const;

type SaveAction = keyof typeof SAVE_ACTIONS;

interface SaveRequest {
  sweet: SweetInput;
  action: SaveAction;
  backfillsUnitValue?: boolean;
}

interface SaveSweetController {
  isSaving: boolean;
  /** The question that must be answered before the save continues, if there is one. */
  backfillDialogProps: BackfillDialogProps | null;
  submitForm: (action: SaveAction) => Promise<void>;
}

export function useSaveSweet(
  { form, draft, closeForm }: SweetFormController,
  storedSweet: Sweet | null,
  usage: SweetUsage
): SaveSweetController {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const [pendingSave, setPendingSave] = useState<{
    request: SaveRequest;
    offer: BackfillOffer;
  } | null>(null);

  const mutation = useDatabaseMutation(
    async (database, { sweet, action, backfillsUnitValue }: SaveRequest, now) => {
      // An unchanged sweet keeps its `updatedAt`, which decides a merge.
      if (storedSweet && action === 'save' && !draft.hasChanges()) {
        return;
      }
      void draft.flushDraft();
      const { archived } = SAVE_ACTIONS[action];
      await saveSweet(database, sweet, now, { archived, backfillsUnitValue });
    },
    {
      onSuccess: (_result, { sweet, action }) => {
        if (!storedSweet) {
          useCreatedSweet.setState({ sweet });
        }
        showToast(t(SAVE_ACTIONS[action].messageKey));
        closeForm();
      },
      handleError: (error) => {
        setPendingSave(null);
        const isDuplicateName = error instanceof DuplicateNameError;
        if (isDuplicateName) {
          const message = t('common.textErrors.duplicateName');
          form.setError('name', { message }, { shouldFocus: true });
        }
        return isDuplicateName;
      },
    }
  );

  function submitForm(action: SaveAction): Promise<void> {
    return form.handleSubmit(
      (values) => {
        const request = { sweet: toSweetInput(values, separator), action };
        const offer = findBackfillOffer(request.sweet, storedSweet, usage);
        if (offer) {
          setPendingSave({ request, offer });
        } else {
          mutation.mutate(request);
        }
      },
      () => playHaptic('error')
    )();
  }

  return {
    isSaving: mutation.isPending,
    backfillDialogProps: pendingSave && {
      offer: pendingSave.offer,
      isBusy: mutation.isPending,
      onAnswer: (backfillsUnitValue) =>
        mutation.mutate({ ...pendingSave.request, backfillsUnitValue }),
      onClose: () => setPendingSave(null),
    },
    submitForm,
  };
}
