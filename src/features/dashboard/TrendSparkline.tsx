import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sparkline } from '@/components/charts/Sparkline';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import type { WasteTrend } from './loadDashboard';

const ESTIMATED_WIDTH = 140;
const MIN_WIDTH = 88;
const MAX_WIDTH = 300;

export function TrendSparkline({
  trend,
  color,
}: {
  trend: WasteTrend;
  color: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatUnit } = useFormatters();
  const { textScale } = useTheme();
  const { width, onLayout } = useMeasuredWidth(ESTIMATED_WIDTH);

  const caption = t('dashboard.trendCaption', { unit: formatUnit(trend.unit) });
  const dayLabels = trend.days
    .filter((day) => day.batchCount > 0)
    .map((day) => `${formatDate(day.date, 'dayMonth')} ${formatPercent(day.wastePermille)}`);

  return (
    <Column
      accessible
      role="img"
      aria-label={`${caption}: ${dayLabels.join(', ')}`}
      flex={1}
      align="flex-end"
      onLayout={onLayout}
      style={{ minWidth: MIN_WIDTH * textScale }}
    >
      <Sparkline days={trend.days} width={Math.min(width, MAX_WIDTH)} color={color} />
      <AppText variant="labelSmall" color={color} align="right">
        {caption}
      </AppText>
    </Column>
  );
}
