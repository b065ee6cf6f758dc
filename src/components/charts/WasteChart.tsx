import clamp from 'lodash/clamp';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { PERMILLE_PER_PERCENT } from '@/lib/percent';
import { type DayTotals, isAboveTarget } from '@/lib/yield';
import { useWasteTarget } from '@/state/preferences';
import { useTheme } from '@/ui/ThemeProvider';

import { calculateAxisMaximum, calculateY } from './chartGeometry';
import { type ChartProps, DayChart } from './DayChart';
import { LegendItem } from './LegendItem';
import { WasteLine } from './WasteLine';

const SWATCH_SIZE = { width: 18, height: 4 };
const POINT_RADII = { min: 2.5, max: 4 };
const POINT_RADIUS_TO_COLUMN_RATIO = 0.25;

function TargetLine({ width, y }: { width: number; y: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Line
      testID="target-line"
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.onNetYieldContainer}
      strokeWidth={2}
      strokeDasharray="6 5"
    />
  );
}

/** The line chart of each day's waste percentage, with the shop's target if it has one. */
export function WasteChart(props: ChartProps): ReactNode {
  const { days } = props;
  const { t } = useTranslation();
  const { formatCount, formatPercent } = useFormatters();
  const { colors } = useTheme();
  const target = useWasteTarget();

  const axisMaximum = calculateAxisMaximum(
    Math.max(target ?? 0, ...days.map((day) => day.wastePermille ?? 0)),
    PERMILLE_PER_PERCENT
  );
  const formatDayValues = useCallback(
    ({ wastePermille }: DayTotals) => {
      const label = t('common.percentWaste', { percent: formatPercent(wastePermille) });
      return isAboveTarget(wastePermille, target) ? `${label}, ${t('common.aboveTarget')}` : label;
    },
    [t, formatPercent, target]
  );
  const legend = target !== null && (
    <LegendItem
      label={t('insights.chart.target', { percent: formatPercent(target) })}
      swatch={
        <Svg {...SWATCH_SIZE}>
          <TargetLine width={SWATCH_SIZE.width} y={SWATCH_SIZE.height / 2} />
        </Svg>
      }
    />
  );

  return (
    <DayChart
      {...props}
      title={t('insights.chart.wasteTitle')}
      legend={legend}
      axisMaximum={axisMaximum}
      formatTick={(permille) => `${formatCount(permille / PERMILLE_PER_PERCENT)}%`}
      formatDayValues={formatDayValues}
    >
      {(frame) => (
        <>
          {target !== null && (
            <TargetLine width={frame.width} y={calculateY(target, axisMaximum, frame)} />
          )}
          <WasteLine
            {...frame}
            days={days}
            axisMinimum={0}
            axisMaximum={axisMaximum}
            color={colors.waste}
            pointFill={colors.surface}
            pointRadius={clamp(
              (frame.width / days.length) * POINT_RADIUS_TO_COLUMN_RATIO,
              POINT_RADII.min,
              POINT_RADII.max
            )}
          />
        </>
      )}
    </DayChart>
  );
}
