import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArchivedNameNotice } from '@/components/ArchivedNameNotice';
import { ArchivedNotice } from '@/components/ArchivedNotice';
import { DraftStatusNotice } from '@/components/DraftStatusNotice';
import { FormSheet } from '@/components/FormSheet';
import { findByName } from '@/lib/names';
import type { Sweet } from '@/lib/types';
import { useCreatedSweet } from '@/state/createdSweet';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { showToast } from '@/ui/toast';
import { useLayout } from '@/ui/useLayout';

import { BackfillDialog } from './BackfillDialog';
import { DeleteSweetDialog } from './DeleteSweetDialog';
import { DetailsCard } from './fields/DetailsCard';
import { PhotoCard } from './fields/PhotoCard';
import type { InitialSweetForm } from './model/loadSweetForm';
import type { SweetUsage } from './model/sweetUsage';
import { SweetActions } from './SweetActions';
import { useSaveSweet } from './useSaveSweet';
import { useSweetForm } from './useSweetForm';

interface SweetFormProps {
  initialForm: InitialSweetForm;
  otherSweets: Sweet[];
  usage: SweetUsage;
}

export function SweetForm({ initialForm, otherSweets, usage }: SweetFormProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { storedSweet, draftStatus } = initialForm;
  const controller = useSweetForm(initialForm, otherSweets);
  const { form, draft, closeForm } = controller;
  const { isSaving, backfillDialogProps, submitForm } = useSaveSweet(
    controller,
    storedSweet,
    usage
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Every field is watched, because the labels of Archive and Restore depend on `hasChanges`.
  const { name = '', isPhotoPending } = useWatch({ control: form.control });
  const duplicate = findByName(otherSweets, name);

  /** The restored sweet replaces a new one. An edit stays open, because it is another sweet's. */
  function handleDuplicateRestored(sweet: Sweet): void {
    showToast(t('sweets.restore.done'));
    if (!storedSweet) {
      useCreatedSweet.setState({ sweet });
      void draft.discardDraft();
      closeForm();
    }
  }

  const duplicateNotice = duplicate?.archived && (
    <ArchivedNameNotice
      table="sweet"
      record={duplicate}
      onRestored={() => handleDuplicateRestored(duplicate)}
    />
  );
  const actions = storedSweet && (
    <SweetActions
      sweet={storedSweet}
      canDelete={usage.canDelete}
      hasChanges={draft.hasChanges()}
      onArchive={() => submitForm('archive')}
      onDelete={() => setIsConfirmingDelete(true)}
    />
  );
  const deleteDialog = storedSweet && isConfirmingDelete && (
    <DeleteSweetDialog
      sweet={storedSweet}
      controller={controller}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );

  return (
    <FormProvider {...form}>
      <FormSheet
        width="large"
        title={storedSweet ? t('sweets.editTitle') : t('common.addSweet')}
        overlay={backfillDialogProps ? <BackfillDialog {...backfillDialogProps} /> : deleteDialog}
        footer={
          <Button
            label={t('common.save')}
            isBusy={isSaving}
            disabled={isPhotoPending}
            onPress={() => submitForm('save')}
          />
        }
        hasChanges={draft.hasChanges}
        onDiscard={draft.discardDraft}
        onClose={closeForm}
      >
        <SheetScrollView>
          {storedSweet && draftStatus && <DraftStatusNotice status={draftStatus} />}
          {storedSweet?.archived && (
            <ArchivedNotice
              name={storedSweet.name}
              restoreLabel={t(draft.hasChanges() ? 'sweets.restore.withChanges' : 'common.restore')}
              onRestore={() => submitForm('restore')}
            />
          )}
          <Columns
            isSideBySide={!isCompact}
            first={
              <>
                <PhotoCard draft={draft} />
                {!isCompact && actions}
              </>
            }
            second={
              <>
                <DetailsCard
                  isNameAutoFocused={initialForm.values.name === ''}
                  nameNotice={duplicateNotice}
                />
                {isCompact && actions}
              </>
            }
          />
        </SheetScrollView>
      </FormSheet>
    </FormProvider>
  );
}
