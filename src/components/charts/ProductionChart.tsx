import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { getQuantityStep } from '@/lib/quantity';
import type { DayTotals } from '@/lib/yield';
import { spacing } from '@/theme';
import { Row } from '@/ui/Flex';
import { createStylesHook } from '@/ui/ThemeProvider';

import { calculateAxisMaximum } from './chartGeometry';
import { type ChartProps, DayChart } from './DayChart';
import { LegendItem } from './LegendItem';
import { ProductionBars } from './ProductionBars';

/** The bar chart of the quantities produced and wasted each day. */
export function ProductionChart(props: ChartProps): ReactNode {
  const { days, unit } = props;
  const { t } = useTranslation();
  const { formatAmount, formatQuantity, formatUnit } = useFormatters();
  const styles = useStyles();

  const axisMaximum = calculateAxisMaximum(
    Math.max(...days.map((day) => day.produced)),
    getQuantityStep(unit)
  );
  const formatDayValues = useCallback(
    (day: DayTotals) =>
      t('insights.chart.productionValues', {
        produced: formatAmount(day.produced, unit),
        waste: formatAmount(day.totalWaste, unit),
      }),
    [t, formatAmount, unit]
  );
  const legend = (
    <Row gap="md">
      <LegendItem
        label={t('common.produced')}
        swatch={<View style={[styles.swatch, styles.produced]} />}
      />
      <LegendItem
        label={t('common.waste')}
        swatch={<View style={[styles.swatch, styles.waste]} />}
      />
    </Row>
  );

  return (
    <DayChart
      {...props}
      title={t('insights.chart.productionTitle', { unit: formatUnit(unit) })}
      legend={legend}
      axisMaximum={axisMaximum}
      formatTick={formatQuantity}
      formatDayValues={formatDayValues}
    >
      {(frame) => <ProductionBars {...frame} days={days} axisMaximum={axisMaximum} />}
    </DayChart>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
  produced: { backgroundColor: colors.primary },
  waste: { backgroundColor: colors.waste },
}));
