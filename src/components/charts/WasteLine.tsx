import type { ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { Point } from 'victory-native/lib/components/victory-primitives/point';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import type { Permille } from '@/lib/types';
import type { DayTotals } from '@/lib/yield';

/** Draws Victory's path data. Victory's own primitive also passes DOM event and ARIA props. */
function PlainPath({ d, style }: { d?: string; style?: PathProps }): ReactNode {
  return (
    <Path
      d={d}
      fill={style?.fill}
      stroke={style?.stroke}
      strokeWidth={style?.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface WasteLineProps {
  days: DayTotals[];
  width: number;
  height: number;
  padding: { top: number; bottom: number; left: number; right: number };
  yDomain: [Permille, Permille];
  color: string;
  pointFill: string;
  pointRadius: number;
}

/** The daily waste percentage inside an `Svg`, with a gap for each day without batches. */
export function WasteLine({
  days,
  yDomain,
  color,
  pointFill,
  pointRadius,
  ...frame
}: WasteLineProps): ReactNode {
  const points = days.map((day, index) => ({ x: index, y: day.wastePermille }));
  const xDomain: [number, number] = [-0.5, days.length - 0.5];
  const plotProps = {
    ...frame,
    standalone: false,
    domain: { x: xDomain, y: yDomain },
    groupComponent: <G />,
  };

  return (
    <>
      <VictoryLine
        {...plotProps}
        data={points}
        dataComponent={<Curve pathComponent={<PlainPath />} />}
        style={{ data: { fill: 'none', stroke: color, strokeWidth: 2.5 } }}
      />
      {/* Without points, a day between two gaps would be invisible. */}
      <VictoryScatter
        {...plotProps}
        data={points.filter((point) => point.y !== null)}
        dataComponent={<Point pathComponent={<PlainPath />} />}
        size={pointRadius}
        style={{ data: { fill: pointFill, stroke: color, strokeWidth: 2 } }}
      />
    </>
  );
}
