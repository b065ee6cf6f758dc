import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lazy, object, string, type StringSchema } from 'yup';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import type { Preferences } from '@/lib/preferences';
import { cleanText } from '@/lib/text';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { Row } from '@/ui/Flex';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import type { TextFieldProps } from '@/ui/TextField';
import { showToast } from '@/ui/toast';

type PreferenceKey = 'wasteTarget' | 'currency' | 'shopName';

interface PreferenceFormProps<Key extends PreferenceKey> {
  /** Also the key of the form's texts under `settings` in the text catalogs. */
  preferenceKey: Key;
  initialText: string;
  /** Validates text that is not blank. */
  schema: StringSchema<string>;
  /** Converts text that `schema` accepts to the stored value. */
  parseText: (text: string) => Preferences[Key];
  /** Values that fill the field in one tap. */
  suggestions?: string[];
  /** Adds a button that sets the preference to `null`. */
  isRemovable?: boolean;
  inputProps: Partial<TextFieldProps>;
}

function isBlank(text: string): boolean {
  return cleanText(text) === '';
}

/** The sheet of an optional preference that is typed into one field. Blank text stores `null`. */
export function PreferenceForm<Key extends PreferenceKey>({
  preferenceKey,
  initialText,
  schema,
  parseText,
  suggestions,
  isRemovable = false,
  inputProps,
}: PreferenceFormProps<Key>): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const textKey: `settings.${PreferenceKey}` = `settings.${preferenceKey}`;

  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(
      object({ text: lazy((text) => (isBlank(text) ? string().defined() : schema)) })
    ),
  });
  const { isDirty } = formState;

  const saveMutation = useSavePreferences(() => {
    showToast(t('settings.saved'));
    closeRoute();
  });
  const submitForm = handleSubmit(({ text }) =>
    saveMutation.mutate({ [preferenceKey]: isBlank(text) ? null : parseText(text) })
  );

  const footer = (
    <Row gap="sm" align="stretch">
      {isRemovable && (
        <Button
          variant="secondary"
          label={t('settings.remove')}
          onPress={() => saveMutation.mutate({ [preferenceKey]: null })}
        />
      )}
      <Button grow label={t('common.save')} isBusy={saveMutation.isPending} onPress={submitForm} />
    </Row>
  );

  return (
    <FormSheet
      width="small"
      title={t(`${textKey}.title`)}
      footer={footer}
      hasChanges={() => isDirty}
      onClose={closeRoute}
    >
      <SheetScrollView>
        <AppText color="textSecondary">{t(`${textKey}.description`)}</AppText>
        <Card>
          <FormTextField
            control={control}
            name="text"
            label={t(`${textKey}.label`)}
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
            {...inputProps}
          />
          {suggestions && (
            <Controller
              control={control}
              name="text"
              render={({ field }) => (
                <ChipGroup
                  fill
                  label={t('settings.suggestions')}
                  options={suggestions}
                  value={field.value}
                  formatOption={String}
                  onChange={field.onChange}
                />
              )}
            />
          )}
        </Card>
      </SheetScrollView>
    </FormSheet>
  );
}
