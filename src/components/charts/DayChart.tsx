import { type ReactNode, useCallback, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { LocalDate } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { DayTotals } from '@/lib/yield';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { playHaptic } from '@/ui/haptics';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { DayAxis, GridLines, PLOT_PADDING, ValueAxis } from './ChartAxes';
import type { PlotFrame } from './chartGeometry';
import { useChartViewport } from './ChartViewport';
import { DayColumn } from './DayColumn';
import { DayHighlight } from './DayHighlight';
import { DayTooltip } from './DayTooltip';
import { useDayGestures } from './useDayGestures';
import type { DaySelection } from './useDaySelection';

const PLOT_HEIGHT = 156;
const ESTIMATED_WIDTH = 280;
/** How far the tooltip may extend into the card's padding, in dp. */
const TOOLTIP_OVERFLOW = spacing.md;

export interface ChartProps {
  days: DayTotals[];
  unit: BatchUnit;
  selection: DaySelection;
  onViewDay: (date: LocalDate) => void;
}

interface DayChartProps extends ChartProps {
  title: string;
  legend: ReactNode;
  axisMaximum: number;
  formatTick: (value: number) => string;
  /** Describes a day with batches to a screen reader. A new identity renders every column. */
  formatDayValues: (day: DayTotals) => string;
  /** Renders the marks inside an `Svg`. It runs on each selection, so marks must be memoized. */
  children: (frame: PlotFrame) => ReactNode;
}

/** A chart card with one selectable column per day: axes, touch handling and the tooltip. */
export function DayChart({
  days,
  unit,
  selection: { selectedDay, selectDay, highlightIndex },
  onViewDay,
  title,
  legend,
  axisMaximum,
  formatTick,
  formatDayValues,
  children,
}: DayChartProps): ReactNode {
  const chartId = useId();
  const plotRef = useRef<View>(null);
  const { viewport, measureViewport } = useChartViewport(plotRef);
  const chart = useMeasuredWidth(ESTIMATED_WIDTH);
  const plot = useMeasuredWidth(ESTIMATED_WIDTH);

  const frame = { width: plot.width, height: PLOT_HEIGHT, padding: PLOT_PADDING };
  const columnWidth = plot.width / days.length;
  const tooltipDay = selectedDay?.chartId === chartId ? days[selectedDay.index] : undefined;
  const tooltipBounds = {
    left: plot.width - chart.width - TOOLTIP_OVERFLOW,
    width: chart.width + 2 * TOOLTIP_OVERFLOW,
  };

  const handleChange = useCallback(
    (index: number | null) => {
      playHaptic('selection');
      measureViewport();
      selectDay(index === null ? null : { index, chartId });
    },
    [chartId, measureViewport, selectDay]
  );
  const { dragGesture, handlePress } = useDayGestures({
    columnWidth,
    dayCount: days.length,
    highlightIndex,
    onChange: handleChange,
  });

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={legend}
      style={tooltipDay && styles.aboveSiblings}
    >
      <Row align="flex-start" onLayout={chart.onLayout}>
        <ValueAxis axisMaximum={axisMaximum} height={PLOT_HEIGHT} formatTick={formatTick} />
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View ref={plotRef} collapsable={false} onLayout={plot.onLayout} style={styles.plot}>
            {selectedDay && <DayHighlight index={highlightIndex} columnWidth={columnWidth} />}
            <View aria-hidden style={styles.marks}>
              <Svg width={frame.width} height={frame.height}>
                <GridLines frame={frame} />
                {children(frame)}
              </Svg>
            </View>
            <DayAxis days={days} columnWidth={columnWidth} />
            <Row align="stretch" style={StyleSheet.absoluteFill}>
              {days.map((day, index) => (
                <DayColumn
                  key={day.date}
                  day={day}
                  index={index}
                  unit={unit}
                  hasTooltip={day === tooltipDay}
                  formatDayValues={formatDayValues}
                  onPress={handlePress}
                  onViewDay={onViewDay}
                />
              ))}
            </Row>
            {selectedDay && tooltipDay && (
              <DayTooltip
                day={tooltipDay}
                unit={unit}
                column={{ left: selectedDay.index * columnWidth, width: columnWidth }}
                bounds={tooltipBounds}
                viewport={viewport}
                onViewDay={onViewDay}
                onClose={() => selectDay(null)}
              />
            )}
          </View>
        </GestureDetector>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  aboveSiblings: { zIndex: 1 },
  plot: { flex: 1 },
  marks: { pointerEvents: 'none' },
});
