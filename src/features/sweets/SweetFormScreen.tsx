import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ArchivedNameNotice } from '@/components/ArchivedNameNotice';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { saveSweet } from '@/db/sweets';
import { useSweets } from '@/hooks/catalogQueries';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { createNameSchema, createTextSchema } from '@/lib/fieldSchemas';
import { createId } from '@/lib/ids';
import { findByName } from '@/lib/names';
import { MAX_DESCRIPTION_LENGTH } from '@/lib/text';
import type { Sweet } from '@/lib/types';
import { BATCH_UNITS } from '@/lib/units';
import { type CreatedSweet, useCreatedSweet } from '@/state/createdSweet';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { showToast } from '@/ui/toast';

type SweetFormValues = Pick<Sweet, 'name' | 'defaultUnit' | 'description'>;

export function SweetFormScreen({ initialName }: { initialName: string }): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const closeRoute = useCloseRoute();
  const { data: sweets = [] } = useSweets();
  const [id] = useState(createId);

  const { control, formState, handleSubmit, setValue } = useForm<SweetFormValues>({
    defaultValues: { name: initialName, defaultUnit: 'kg', description: '' },
    resolver: yupResolver(
      object({
        name: createNameSchema(t, sweets),
        defaultUnit: string().oneOf(BATCH_UNITS).required(),
        description: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
      })
    ),
  });
  const { isDirty } = formState;
  const [name, defaultUnit] = useWatch({ control, name: ['name', 'defaultUnit'] });
  const duplicate = findByName(sweets, name);

  function closeWithSweet(sweet: CreatedSweet): void {
    useCreatedSweet.setState({ sweet });
    showToast(t('sweets.saved'));
    closeRoute();
  }

  const save = useDatabaseMutation(saveSweet, {
    onSuccess: (_result, sweet) => closeWithSweet(sweet),
  });
  const submit = handleSubmit((values) =>
    save.mutate({ ...values, id, photoUri: null, unitValue: null })
  );

  return (
    <FormSheet
      title={t('common.addSweet')}
      hasChanges={() => isDirty}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} isBusy={save.isPending} onPress={submit} />}
    >
      <SheetScrollView>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
            autoFocus
          />
          {duplicate?.archived && (
            <ArchivedNameNotice
              table="sweet"
              record={duplicate}
              onRestored={() => closeWithSweet(duplicate)}
            />
          )}
          <ChipGroup
            fill
            label={t('common.defaultUnit')}
            options={BATCH_UNITS}
            value={defaultUnit}
            formatOption={formatUnit}
            onChange={(unit) => setValue('defaultUnit', unit, { shouldDirty: true })}
          />
          <FormTextField
            control={control}
            name="description"
            label={t('sweets.description')}
            multiline
          />
        </Card>
      </SheetScrollView>
    </FormSheet>
  );
}
