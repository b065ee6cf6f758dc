import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SweetPhoto } from '@/components/SweetPhoto';
import { UnitChips } from '@/components/UnitChips';
import type { Sweet } from '@/lib/types';
import { BATCH_UNITS } from '@/lib/units';
import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { FieldLabel } from '@/ui/FieldLabel';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';

import { AmountField } from './AmountField';
import { ProducedAtChip } from './ProducedAtChip';
import { QuantityHint } from './QuantityHint';
import { ScaleIngredientsChip } from './ScaleIngredientsChip';
import { useAmountError } from './useAmountError';
import type { BatchFormValues } from '../model/formValues';

interface ProductionCardProps {
  sweet: Sweet | undefined;
  onChangeSweet: () => void;
}

/** The sweet, time, quantity and unit of the batch. */
export function ProductionCard({ sweet, onChangeSweet }: ProductionCardProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BatchFormValues>();
  const { errors } = useFormState({ control, name: ['sweetId', 'producedAt'] });
  const [unit, template] = useWatch({ control, name: ['unit', 'template'] });
  const isOnlyQuantityCopied = template?.rows.length === 0;
  const quantityError = useAmountError('quantity', unit);
  const sweetName = sweet?.name ?? t('batchForm.chooseSweet');

  return (
    <Card>
      <Row gap="sm" wrap>
        <AppPressable
          label={t('batchForm.sweetButton', { name: sweetName })}
          onPress={onChangeSweet}
          style={styles.sweetButton}
        >
          {sweet && <SweetPhoto name={sweet.name} photoUri={sweet.photoUri} />}
          <Column style={styles.sweetText}>
            <AppText variant="overline" color="textSecondary">
              {t('common.sweet')}
            </AppText>
            <Row gap="xs">
              <AppText variant="titleSmall">{sweetName}</AppText>
              <Icon icon={ChevronDown} size={18} />
            </Row>
          </Column>
        </AppPressable>
        <ProducedAtChip />
      </Row>
      <FieldError message={errors.sweetId?.message ?? errors.producedAt?.message} />

      <Column gap="sm">
        <Row gap="xs" justify="space-between" wrap>
          <FieldLabel>{t('batchForm.quantity')}</FieldLabel>
          {isOnlyQuantityCopied && <Badge tone="primary" label={t('batchForm.fromLastBatch')} />}
        </Row>
        <Row gap="sm" wrap>
          <AmountField
            isLarge
            name="quantity"
            label={t('batchForm.quantity')}
            unit={unit}
            isInvalid={quantityError !== undefined}
          />
          <ScaleIngredientsChip />
        </Row>
        <FieldError message={quantityError} />
        <QuantityHint />
      </Column>

      <UnitChips
        fill
        label={t('common.unit')}
        options={BATCH_UNITS}
        value={unit}
        onChange={(newUnit) => setValue('unit', newUnit)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sweetButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
  },
  sweetText: { flexShrink: 1 },
});
