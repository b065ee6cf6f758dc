import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useWasteStatus } from '@/hooks/useWasteStatus';
import type { BatchSummary } from '@/lib/types';
import { calculateYield } from '@/lib/yield';
import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Flex';

import { SweetPhoto } from './SweetPhoto';
import { WasteBadge } from './WasteBadge';

interface BatchRowProps {
  batch: BatchSummary;
  /** Replaces the sweet's name, in a list of one sweet's batches. */
  title?: string;
  isBadgeBelow: boolean;
  hasWasteButton: boolean;
}

/** Its props are compared by value, because each query returns new objects for unchanged rows. */
export const BatchRow = memo(function BatchRow({
  batch,
  title = batch.sweetName,
  isBadgeBelow,
  hasWasteButton,
}: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatQuantity, formatTime, formatUnit } = useFormatters();

  const figures = calculateYield(batch.quantityProduced, batch.totalWaste);
  const wasteStatus = useWasteStatus(figures);
  const time = formatTime(batch.producedAt);
  const label = [
    title,
    time,
    formatAmount(batch.quantityProduced, batch.unit),
    wasteStatus.accessibilityLabel,
  ].join(', ');

  return (
    <Row gap="md">
      <AppPressable
        label={label}
        onPress={() => router.navigate(`/batch/${batch.id}`)}
        style={styles.summary}
      >
        <SweetPhoto name={batch.sweetName} photoUri={batch.photoUri} />
        <Row flex={1} gap="xs" wrap={isBadgeBelow}>
          <Column style={isBadgeBelow ? styles.fullWidth : styles.fill}>
            <AppText variant="labelLarge">{title}</AppText>
            <Row align="baseline" wrap style={styles.details}>
              <AppText variant="bodySmall" color="textSecondary">
                {time}
              </AppText>
              <Figure
                value={formatQuantity(batch.quantityProduced)}
                unit={formatUnit(batch.unit)}
              />
            </Row>
          </Column>
          <WasteBadge figures={figures} />
        </Row>
      </AppPressable>
      {hasWasteButton && (
        <Chip
          icon={Plus}
          label={t('common.waste')}
          accessibilityLabel={t('common.addWasteTo', { name: title, time })}
          onPress={() => router.navigate(`/batch/${batch.id}/waste`)}
        />
      )}
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  details: { columnGap: spacing.sm },
});
