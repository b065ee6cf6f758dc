import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ArchivedNameNotice } from '@/components/ArchivedNameNotice';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { UnitChips } from '@/components/UnitChips';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { createNameSchema } from '@/lib/fieldSchemas';
import { findByName } from '@/lib/names';
import { cleanName } from '@/lib/text';
import type { Ingredient } from '@/lib/types';
import { INGREDIENT_UNITS } from '@/lib/units';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { showToast } from '@/ui/toast';

import { CATALOG_KINDS, type CatalogItem, type CatalogKind } from './catalogKinds';
import { CatalogRecordActions } from './CatalogRecordActions';
import { SettingsSection } from '../SettingsSection';

type RecordFormValues = Pick<Ingredient, 'name' | 'defaultUnit'>;

interface CatalogRecordFormProps {
  kind: CatalogKind;
  records: CatalogItem[];
  /** The record to edit. An id that is not in `records` creates a record. */
  recordId: string;
  onClose: () => void;
}

export function CatalogRecordForm({
  kind,
  records,
  recordId,
  onClose,
}: CatalogRecordFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { table, hasDefaultUnit, saveRecord } = CATALOG_KINDS[kind];
  const record = records.find(({ id }) => id === recordId);
  const otherRecords = records.filter(({ id }) => id !== recordId);

  const { control, formState, handleSubmit, setValue } = useForm<RecordFormValues>({
    defaultValues: {
      name: record ? formatName(record) : '',
      defaultUnit: record?.defaultUnit ?? 'kg',
    },
    resolver: yupResolver(
      object({
        name: createNameSchema(t, otherRecords),
        defaultUnit: string().oneOf(INGREDIENT_UNITS).required(),
      })
    ),
  });
  const { isDirty } = formState;
  const [typedName, selectedUnit] = useWatch({ control, name: ['name', 'defaultUnit'] });
  const duplicate = findByName(otherRecords, typedName);

  function closeWithToast(message: string): void {
    showToast(message);
    onClose();
  }

  const saveMutation = useDatabaseMutation(saveRecord, {
    onSuccess: () => closeWithToast(t(`settings.${kind}.saved`)),
  });

  const submitForm = handleSubmit(({ name, defaultUnit }) => {
    if (!isDirty) {
      // A write would advance `updatedAt`, and the record would then win a merge over a real edit.
      onClose();
      return;
    }
    // A seed record displays a translation. Storing that text would rename the record.
    const isNameUnchanged = record !== undefined && name === cleanName(formatName(record));
    saveMutation.mutate({ id: recordId, name: isNameUnchanged ? record.name : name, defaultUnit });
  });

  return (
    <FormSheet
      width="small"
      title={record ? t(`settings.${kind}.edit`) : t(`settings.${kind}.add`)}
      footer={
        <Button label={t('common.save')} isBusy={saveMutation.isPending} onPress={submitForm} />
      }
      hasChanges={() => isDirty}
      onClose={onClose}
    >
      <SheetScrollView>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t(`settings.${kind}.placeholder`)}
            autoFocus={!record}
            returnKeyType="done"
          />
          {duplicate?.archived && (
            <ArchivedNameNotice
              table={table}
              record={duplicate}
              onRestored={() =>
                closeWithToast(t('settings.catalog.restored', { name: formatName(duplicate) }))
              }
            />
          )}
          {hasDefaultUnit && (
            <SettingsSection title={t('common.defaultUnit')}>
              <UnitChips
                fill
                label={t('common.defaultUnit')}
                options={INGREDIENT_UNITS}
                value={selectedUnit}
                onChange={(unit) => setValue('defaultUnit', unit, { shouldDirty: true })}
              />
            </SettingsSection>
          )}
        </Card>
        {record && (
          <CatalogRecordActions
            kind={kind}
            record={record}
            // The form stays open while it holds unsaved changes.
            onArchiveChanged={isDirty ? undefined : onClose}
            onDeleted={() =>
              closeWithToast(t('settings.catalog.deleted', { name: formatName(record) }))
            }
          />
        )}
      </SheetScrollView>
    </FormSheet>
  );
}
