import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCatalogRecord } from '@/db/catalog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { Sweet } from '@/lib/types';
import { ConfirmDialog } from '@/ui/sheet/ConfirmDialog';
import { showToast } from '@/ui/toast';

import type { SweetFormController } from './useSweetForm';

interface DeleteSweetDialogProps {
  sweet: Sweet;
  controller: SweetFormController;
  onCancel: () => void;
}

export function DeleteSweetDialog({
  sweet,
  controller: { draft, closeForm },
  onCancel,
}: DeleteSweetDialogProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useDatabaseMutation(
    (database, id: string) => {
      void draft.flushDraft();
      return deleteCatalogRecord(database, { table: 'sweet', id });
    },
    {
      onSuccess: () => {
        showToast(t('sweets.delete.done'));
        closeForm();
      },
    }
  );

  return (
    <ConfirmDialog
      title={t('sweets.delete.title')}
      message={t('sweets.delete.message', { name: sweet.name })}
      confirmLabel={t('common.delete')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(sweet.id)}
      onCancel={onCancel}
    />
  );
}
