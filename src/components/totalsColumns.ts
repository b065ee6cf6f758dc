import sum from 'lodash/sum';

import { spacing } from '@/theme';

/** `minWidth` holds the longest word of the heading, in dp. `flexGrow` shares out the rest. */
export const TOTALS_COLUMNS = [
  { key: 'produced', color: 'text', minWidth: 60, flexGrow: 1 },
  { key: 'waste', color: 'onWasteContainer', minWidth: 48, flexGrow: 1 },
  { key: 'netYield', color: 'onNetYieldContainer', minWidth: 52, flexGrow: 2 },
  { key: 'wastePercent', color: 'text', minWidth: 52, flexGrow: 1.4 },
] as const;

export const UNIT_COLUMN_WIDTH = 32;
export const WARNING_ICON_SIZE = 12;
const DIGIT_WIDTH = 9.5;

/** The formatted totals of one unit. */
export interface TotalsRow extends Record<'unit' | (typeof TOTALS_COLUMNS)[number]['key'], string> {
  exceedsTarget: boolean;
}

/** Returns the width that each figure column needs, or `null` if they exceed `tableWidth`. */
export function calculateColumnWidths(
  rows: TotalsRow[],
  tableWidth: number,
  textScale: number
): number[] | null {
  const columnWidths = TOTALS_COLUMNS.map(({ key, minWidth }) => {
    const cellWidths = rows.map((row) => {
      const iconWidth =
        key === 'wastePercent' && row.exceedsTarget ? WARNING_ICON_SIZE + spacing.xs : 0;
      return (row[key].length * DIGIT_WIDTH + iconWidth) * textScale + spacing.xs;
    });
    return Math.max(minWidth, ...cellWidths);
  });

  return UNIT_COLUMN_WIDTH * textScale + sum(columnWidths) <= tableWidth ? columnWidths : null;
}
