import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TotalsTable } from '@/components/TotalsTable';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchSummary } from '@/lib/types';
import { calculateUnitTotals, findMostUsedUnit } from '@/lib/yield';
import { Card } from '@/ui/Card';
import { LabeledFigure } from '@/ui/Figure';
import { Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';

import type { WasteTrend } from './loadDashboard';
import { LogBatchButton } from './LogBatchButton';
import { TrendSparkline } from './TrendSparkline';

/** In a lower window, the table would push "Log batch" out of view. */
const MIN_HEIGHT_FOR_TABLE_FIRST = 700;

export function TodayCard({
  batches,
  trend,
}: {
  batches: BatchSummary[];
  trend: WasteTrend | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const { height } = useWindowDimensions();
  const isButtonFirst = height < MIN_HEIGHT_FOR_TABLE_FIRST * textScale;

  // The headline uses the sparkline's unit whenever today has a batch in it.
  const hasTrendUnit = batches.some((batch) => batch.unit === trend?.unit);
  const headlineUnit = hasTrendUnit ? trend?.unit : findMostUsedUnit(batches);
  const headline = calculateUnitTotals(batches).find((totals) => totals.unit === headlineUnit);

  return (
    <Card variant="primary">
      <Row gap="md" align="flex-end" wrap>
        {headline && (
          <LabeledFigure
            variant="figureHero"
            color="onPrimary"
            label={t('dashboard.wasteToday', { unit: formatUnit(headline.unit) })}
            value={formatPercent(headline.wastePermille)}
          />
        )}
        {trend && <TrendSparkline trend={trend} color="onPrimary" />}
      </Row>
      {isButtonFirst && <LogBatchButton variant="ink" />}
      <TotalsTable batches={batches} />
      {!isButtonFirst && <LogBatchButton variant="ink" />}
    </Card>
  );
}
