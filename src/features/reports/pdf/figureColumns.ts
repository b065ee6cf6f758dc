import { type Formatters, MISSING_FIGURE } from '@/lib/formatters';
import type { ReportContext } from '@/lib/reportContext';
import type { BatchUnit } from '@/lib/units';
import { sumWasteValues, type WasteValueTotal } from '@/lib/wasteValue';
import {
  calculateUnitTotals,
  isAboveTarget,
  type UnitTotals,
  type YieldFigures,
} from '@/lib/yield';

import type { ReportBatch } from '../reportBatches';
import type { TableColumn } from './htmlTable';
import type { ProductionReport } from './loadProductionReport';

export const ABOVE_TARGET_MARK = '▲';
export const PARTIAL_VALUE_MARK = '*';

/** The figures of one or more `batches` in one unit. */
export interface FigureRow extends YieldFigures {
  unit: BatchUnit;
  batches: ReportBatch[];
}

export function buildUnitRows(batches: ReportBatch[]): (FigureRow & UnitTotals)[] {
  return calculateUnitTotals(batches).map((totals) => ({
    ...totals,
    batches: batches.filter((batch) => batch.unit === totals.unit),
  }));
}

export function formatValueTotal(total: WasteValueTotal, { formatMoney }: Formatters): string {
  return formatMoney(total.value) + (total.unvaluedBatchCount > 0 ? PARTIAL_VALUE_MARK : '');
}

/** The yield columns, and a waste value column if any batch in `report` has a value. */
export function createFigureColumns(
  report: ProductionReport,
  { t, formatters, wasteTarget }: ReportContext
): TableColumn<FigureRow>[] {
  function createAmountColumn(
    heading: string,
    figure: 'produced' | 'totalWaste' | 'netYield'
  ): TableColumn<FigureRow> {
    return {
      heading,
      className: 'amount',
      formatCell: (row) => formatters.formatAmount(row[figure], row.unit),
    };
  }

  function formatWastePercent({ wastePermille }: FigureRow): string {
    const percent = formatters.formatPercent(wastePermille);
    return isAboveTarget(wastePermille, wasteTarget) ? `${ABOVE_TARGET_MARK} ${percent}` : percent;
  }

  function formatWasteValue({ batches }: FigureRow): string {
    const total = sumWasteValues(batches);
    return total ? formatValueTotal(total, formatters) : MISSING_FIGURE;
  }

  const columns: TableColumn<FigureRow>[] = [
    createAmountColumn(t('common.produced'), 'produced'),
    createAmountColumn(t('common.waste'), 'totalWaste'),
    createAmountColumn(t('common.netYield'), 'netYield'),
    { heading: t('common.wastePercent'), className: 'percent', formatCell: formatWastePercent },
  ];
  if (report.batches.some((batch) => batch.unitValue !== null)) {
    columns.push({
      heading: t('reports.pdf.wasteValue'),
      className: 'money',
      formatCell: formatWasteValue,
    });
  }
  return columns;
}
