import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { Card } from '@/ui/Card';
import { EmptyStateCard } from '@/ui/EmptyStateCard';
import { LabeledFigure } from '@/ui/Figure';
import { Row } from '@/ui/Flex';
import { useLayout } from '@/ui/useLayout';

import { type WasteTrend } from './loadDashboard';
import { LogBatchButton } from './LogBatchButton';
import { TrendSparkline } from './TrendSparkline';

export function EmptyDayCard({ trend }: { trend: WasteTrend | null }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isCompact } = useLayout();

  return (
    <>
      <EmptyStateCard
        size={isCompact && trend ? 'small' : 'large'}
        title={t('dashboard.noBatches')}
        message={t('dashboard.emptyDayMessage')}
      >
        <LogBatchButton variant="primary" />
      </EmptyStateCard>
      {trend && (
        <Card>
          <Row gap="lg" wrap>
            <LabeledFigure
              variant="figureLarge"
              label={t('common.waste')}
              value={formatPercent(trend.wastePermille)}
            />
            <TrendSparkline trend={trend} color="onWasteContainer" />
          </Row>
        </Card>
      )}
    </>
  );
}
