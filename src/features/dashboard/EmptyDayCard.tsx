import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Flex';
import { SectionHeading } from '@/ui/SectionHeading';
import { useLayout } from '@/ui/useLayout';

import type { WasteTrend } from './loadDashboard';
import { LogBatchButton } from './LogBatchButton';
import { TrendSparkline } from './TrendSparkline';

export function EmptyDayCard({ trend }: { trend: WasteTrend | null }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <>
      <Card variant="tinted" style={!isCompact && !trend && styles.loneCard}>
        <EmptyState
          size={isCompact && trend ? 'small' : 'large'}
          title={t('dashboard.noBatches')}
          message={t('dashboard.emptyDayMessage')}
        >
          <LogBatchButton variant="primary" />
        </EmptyState>
      </Card>
      {trend && (
        <Card>
          <Row gap="lg">
            <SectionHeading>{t('common.wastePercent')}</SectionHeading>
            <TrendSparkline trend={trend} color="onWasteContainer" />
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loneCard: { alignSelf: 'center', width: '100%', maxWidth: 560, paddingVertical: spacing.xxxl },
});
