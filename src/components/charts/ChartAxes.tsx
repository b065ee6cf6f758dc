import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import type { DayTotals } from '@/lib/yield';
import { spacing, typography } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';

import { calculateY, DAY_LABEL_WIDTH, isDayLabeled, type PlotFrame } from './chartGeometry';

const LABEL_HEIGHT = typography.labelSmall.lineHeight;
/** Centers the first and last labels of the y axis on their grid lines. */
export const PLOT_PADDING = { top: LABEL_HEIGHT / 2, bottom: LABEL_HEIGHT / 2, left: 0, right: 0 };
/** The ticks of the y axis as shares of its maximum, from the top. */
const TICK_RATIOS = [1, 0.5, 0];
/** Fits `9,000` and `100%`, so the columns of stacked charts usually line up. */
const MIN_VALUE_AXIS_WIDTH = 44;

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText isFixedSize variant="labelSmall" color="textSecondary">
      {children}
    </AppText>
  );
}

interface ValueAxisProps {
  axisMaximum: number;
  height: number;
  formatTick: (value: number) => string;
}

/** The labels of the y axis. It is as wide as the longest one, so none is clipped. */
export function ValueAxis({ axisMaximum, height, formatTick }: ValueAxisProps): ReactNode {
  return (
    <Column
      aria-hidden
      align="flex-end"
      justify="space-between"
      style={[styles.values, { height }]}
    >
      {TICK_RATIOS.map((ratio) => (
        <AxisLabel key={ratio}>{formatTick(ratio * axisMaximum)}</AxisLabel>
      ))}
    </Column>
  );
}

/** A line for each tick of the y axis, inside an `Svg`. */
export function GridLines({ frame }: { frame: PlotFrame }): ReactNode {
  const { colors } = useTheme();

  return TICK_RATIOS.map((ratio) => {
    const y = calculateY(ratio, 1, frame);
    return (
      <Line
        key={ratio}
        x2={frame.width}
        y1={y}
        y2={y}
        stroke={colors.border}
        strokeDasharray={ratio === 0 ? undefined : '2 5'}
      />
    );
  });
}

/** The days of the month under the columns. */
export const DayAxis = memo(function DayAxis({
  days,
  columnWidth,
}: {
  days: DayTotals[];
  columnWidth: number;
}): ReactNode {
  return (
    <View aria-hidden style={styles.days}>
      {days.map(
        ({ date }, index) =>
          isDayLabeled(index, columnWidth, days.length) && (
            <View key={date} style={[styles.day, { left: (index + 0.5) * columnWidth }]}>
              <AxisLabel>{String(getDate(parseISO(date)))}</AxisLabel>
            </View>
          )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  values: { minWidth: MIN_VALUE_AXIS_WIDTH, paddingRight: spacing.sm },
  days: { height: LABEL_HEIGHT + spacing.xs },
  day: {
    position: 'absolute',
    alignItems: 'center',
    width: DAY_LABEL_WIDTH,
    marginLeft: -DAY_LABEL_WIDTH / 2,
  },
});
