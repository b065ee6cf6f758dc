import clamp from 'lodash/clamp';

import { spacing } from '@/theme';
import type { VerticalSpan } from '@/ui/sheet/scrollOffset';

const STEP_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** The width of a two-digit day label with a gap on both sides, in dp. */
export const DAY_LABEL_WIDTH = 26;
const TOOLTIP_GAP = spacing.xs;

/** The size of a plot's `Svg` and the distances from its edges to the axes, in dp. */
export interface PlotFrame {
  width: number;
  height: number;
  padding: { top: number; bottom: number; left: number; right: number };
}

export interface HorizontalSpan {
  left: number;
  width: number;
}

/** Returns the x domain that centers each of `dayCount` days in a column of equal width. */
export function getDayDomain(dayCount: number): [number, number] {
  return [-0.5, dayCount - 0.5];
}

/**
 * Returns a round end for a y axis that holds `maxValue`. Its half, the middle tick, is a
 * multiple of `resolution`, which must be a power of ten.
 */
export function calculateAxisMaximum(maxValue: number, resolution: number): number {
  const minimumStep = Math.max(maxValue / 2, resolution);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate >= minimumStep && candidate % resolution === 0
  );
  return 2 * (step ?? 10 * magnitude);
}

/** Returns the y coordinate of `value` on an axis from 0 to `axisMaximum`. */
export function calculateY(value: number, axisMaximum: number, frame: PlotFrame): number {
  const { top, bottom } = frame.padding;
  return top + (1 - value / axisMaximum) * (frame.height - top - bottom);
}

/** Returns the index of the column at `x`, or of the nearest column if `x` is outside the plot. */
export function findDayIndex(x: number, columnWidth: number, dayCount: number): number {
  'worklet';
  return Math.min(Math.max(Math.floor(x / columnWidth), 0), dayCount - 1);
}

/** Labels the last day, and every nth day before it so that no two labels overlap. */
export function isDayLabeled(index: number, columnWidth: number, dayCount: number): boolean {
  return (dayCount - 1 - index) % Math.ceil(DAY_LABEL_WIDTH / columnWidth) === 0;
}

/** Positions a tooltip on the wider side of `column`, narrowed if needed to stay in `bounds`. */
export function calculateTooltipSpan(
  column: HorizontalSpan,
  bounds: HorizontalSpan,
  maxWidth: number
): HorizontalSpan {
  const leftSideEnd = column.left - TOOLTIP_GAP;
  const rightSideStart = column.left + column.width + TOOLTIP_GAP;
  const leftSideWidth = leftSideEnd - bounds.left;
  const rightSideWidth = bounds.left + bounds.width - rightSideStart;
  const width = Math.min(maxWidth, Math.max(leftSideWidth, rightSideWidth));

  return { left: rightSideWidth >= leftSideWidth ? rightSideStart : leftSideEnd - width, width };
}

/** Returns the offset nearest to the plot's top edge at which a tooltip is inside `viewport`. */
export function calculateTooltipTop(tooltipHeight: number, viewport: VerticalSpan): number {
  const maxTop = viewport.top + viewport.height - tooltipHeight - TOOLTIP_GAP;
  return clamp(0, viewport.top + TOOLTIP_GAP, maxTop);
}
