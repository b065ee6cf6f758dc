import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { DayTotals } from '@/lib/yield';
import type { ColorName } from '@/theme';
import { useTheme } from '@/ui/ThemeProvider';

import { WasteLine } from './WasteLine';

const HEIGHT = 56;
const PADDING = { top: 6, bottom: 6, left: 0, right: 0 };
/** Extends the y domain, so equal values have a range and a small change looks small. */
const DOMAIN_MARGIN_PERMILLE = 3;

export function Sparkline({
  days,
  width,
  color,
}: {
  days: DayTotals[];
  width: number;
  color: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  const values = days.map((day) => day.wastePermille).filter((value) => value !== null);

  return (
    <Svg width={width} height={HEIGHT}>
      <WasteLine
        days={days}
        width={width}
        height={HEIGHT}
        padding={PADDING}
        axisMinimum={Math.min(...values) - DOMAIN_MARGIN_PERMILLE}
        axisMaximum={Math.max(...values) + DOMAIN_MARGIN_PERMILLE}
        color={colors[color]}
        pointFill={colors.onInk}
        pointRadius={4}
      />
    </Svg>
  );
}
