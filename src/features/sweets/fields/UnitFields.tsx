import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { UnitChips } from '@/components/UnitChips';
import { BATCH_UNITS, type BatchUnit } from '@/lib/units';
import { useCurrency } from '@/state/preferences';
import { AppText } from '@/ui/AppText';
import { FieldLabel } from '@/ui/FieldLabel';
import { Column } from '@/ui/Flex';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { changeDefaultUnit, type SweetFormValues } from '../model/formValues';

/** The default unit and the value of one such unit. */
export function UnitFields(): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { control, getValues, setValue } = useFormContext<SweetFormValues>();
  const [defaultUnit, unitValue, otherUnitValues] = useWatch({
    control,
    name: ['defaultUnit', 'unitValue', 'otherUnitValues'],
  });

  const perUnit = t(`sweets.perUnit.${defaultUnit}`);
  const previousUnit =
    unitValue === '' ? BATCH_UNITS.find((unit) => otherUnitValues[unit]) : undefined;
  const question = t('sweets.value.question', { perUnit });
  useAnnouncement(previousUnit && question);

  function selectUnit(unit: BatchUnit): void {
    const values = changeDefaultUnit(getValues(), unit);
    setValue('defaultUnit', values.defaultUnit);
    setValue('otherUnitValues', values.otherUnitValues);
    setValue('unitValue', values.unitValue, { shouldValidate: true });
  }

  return (
    <>
      <Column gap="sm">
        <FieldLabel>{t('common.defaultUnit')}</FieldLabel>
        <UnitChips
          fill
          label={t('common.defaultUnit')}
          options={BATCH_UNITS}
          value={defaultUnit}
          onChange={selectUnit}
        />
      </Column>

      <Column gap="sm">
        <FormTextField
          control={control}
          name="unitValue"
          label={t('sweets.value.label', { perUnit })}
          prefix={currency}
          variant="figureMedium"
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
        {previousUnit ? (
          <Notice
            tone="primary"
            icon={Tag}
            title={question}
            message={t('sweets.value.previous', {
              value: currency + otherUnitValues[previousUnit],
              perUnit: t(`sweets.perUnit.${previousUnit}`),
            })}
          />
        ) : (
          <AppText variant="bodySmall" color="textSecondary">
            {t('sweets.value.hint')}
          </AppText>
        )}
      </Column>
    </>
  );
}
