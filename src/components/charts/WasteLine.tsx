import { memo, type ReactNode } from 'react';
import { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { Point } from 'victory-native/lib/components/victory-primitives/point';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import type { Permille } from '@/lib/types';
import type { DayTotals } from '@/lib/yield';

import { getDayDomain, type PlotFrame } from './chartGeometry';
import { PlainPath } from './PlainPath';

interface WasteLineProps extends PlotFrame {
  days: DayTotals[];
  axisMinimum: Permille;
  axisMaximum: Permille;
  color: string;
  pointFill: string;
  pointRadius: number;
}

/** The daily waste percentage inside an `Svg`, with a gap for each day without batches. */
export const WasteLine = memo(function WasteLine({
  days,
  axisMinimum,
  axisMaximum,
  color,
  pointFill,
  pointRadius,
  ...frame
}: WasteLineProps): ReactNode {
  const points = days.map((day, index) => ({ x: index, y: day.wastePermille }));
  const yDomain: [Permille, Permille] = [axisMinimum, axisMaximum];
  const plotProps = {
    ...frame,
    standalone: false,
    domain: { x: getDayDomain(days.length), y: yDomain },
    groupComponent: <G />,
  };

  return (
    <>
      <VictoryLine
        {...plotProps}
        data={points}
        dataComponent={<Curve pathComponent={<PlainPath testID="waste-line" />} />}
        style={{ data: { fill: 'none', stroke: color, strokeWidth: 2.5 } }}
      />
      {/* Without points, a day between two gaps would be invisible. */}
      <VictoryScatter
        {...plotProps}
        data={points.filter((point) => point.y !== null)}
        dataComponent={<Point pathComponent={<PlainPath testID="waste-point" />} />}
        size={pointRadius}
        style={{ data: { fill: pointFill, stroke: color, strokeWidth: 2 } }}
      />
    </>
  );
});
