import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';

import { UnitFields } from './UnitFields';
import type { SweetFormValues } from '../model/formValues';

interface DetailsCardProps {
  isNameAutoFocused: boolean;
  /** Shown under the name field. */
  nameNotice: ReactNode;
}

/** The name, default unit, value and description of the sweet. */
export function DetailsCard({ isNameAutoFocused, nameNotice }: DetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SweetFormValues>();

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNameAutoFocused}
        returnKeyType="done"
      />
      {nameNotice}
      <UnitFields />
      <FormTextField
        control={control}
        name="description"
        label={t('sweets.description')}
        placeholder={t('sweets.descriptionPlaceholder')}
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
