import { memo, type ReactNode } from 'react';
import { G } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';

import type { Thousandths } from '@/lib/types';
import type { DayTotals } from '@/lib/yield';
import { useTheme } from '@/ui/ThemeProvider';

import { getDayDomain, type PlotFrame } from './chartGeometry';
import { PlainPath } from './PlainPath';

const SERIES = [
  { field: 'produced', alignment: 'end', color: 'primary', testID: 'produced-bar' },
  { field: 'totalWaste', alignment: 'start', color: 'waste', testID: 'waste-bar' },
] as const;

const BAR_TO_COLUMN_RATIO = 0.38;
const MAX_BAR_WIDTH = 24;
/** The full outline would hide the fill of a narrower bar. */
const MIN_WIDE_BAR_WIDTH = 6;
const OUTLINE_WIDTHS = { wideBar: 1, narrowBar: 0.5 };
/** The share of the y axis that keeps the bar of a very small quantity visible. */
const MIN_BAR_HEIGHT_RATIO = 0.02;

interface ProductionBarsProps extends PlotFrame {
  days: DayTotals[];
  axisMaximum: Thousandths;
}

/** A produced bar and a waste bar for each day, inside an `Svg`. */
export const ProductionBars = memo(function ProductionBars({
  days,
  axisMaximum,
  ...frame
}: ProductionBarsProps): ReactNode {
  const { colors } = useTheme();
  const barWidth = Math.min((frame.width / days.length) * BAR_TO_COLUMN_RATIO, MAX_BAR_WIDTH);
  const strokeWidth =
    barWidth >= MIN_WIDE_BAR_WIDTH ? OUTLINE_WIDTHS.wideBar : OUTLINE_WIDTHS.narrowBar;
  const minimumQuantity = axisMaximum * MIN_BAR_HEIGHT_RATIO;

  return SERIES.map(({ field, alignment, color, testID }) => (
    <VictoryBar
      key={field}
      {...frame}
      standalone={false}
      domain={{ x: getDayDomain(days.length), y: [0, axisMaximum] }}
      data={days.flatMap((day, index) =>
        day[field] > 0 ? [{ x: index, y: Math.max(day[field], minimumQuantity) }] : []
      )}
      alignment={alignment}
      barWidth={barWidth}
      cornerRadius={{ top: Math.round(barWidth / 5) }}
      groupComponent={<G />}
      dataComponent={<Bar pathComponent={<PlainPath testID={testID} />} />}
      style={{ data: { fill: colors[color], stroke: colors.ink, strokeWidth } }}
    />
  ));
});
