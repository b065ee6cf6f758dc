import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { WasteValueTotal } from '@/lib/wasteValue';
import { AppText } from '@/ui/AppText';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/Flex';

/** What the waste was worth, and how many batches that amount leaves out. */
export function WasteValueSummary({ total }: { total: WasteValueTotal }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Row accessible gap="xs" justify="space-between" wrap>
      <Column style={styles.label}>
        <AppText variant="labelMedium">{t('common.wasteValue')}</AppText>
        {total.unvaluedBatchCount > 0 && (
          <AppText variant="bodySmall" color="textSecondary">
            {t('common.unvaluedBatches', { count: total.unvaluedBatchCount })}
          </AppText>
        )}
      </Column>
      <Figure value={formatMoney(total.value)} color="onWasteContainer" />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
