import groupBy from 'lodash/groupBy';

import type { ReportContext } from '@/lib/reportContext';

import type { ReportBatch } from '../reportBatches';
import { buildUnitRows, createFigureColumns, type FigureRow } from './figureColumns';
import { renderTable, type RowDetail, type TableColumn } from './htmlTable';
import type { ProductionReport } from './loadProductionReport';

const LIST_SEPARATOR = ' · ';

interface DayRow extends FigureRow {
  time: string;
  name: string;
}

function listBatchDetails(batch: ReportBatch, { t, formatters }: ReportContext): RowDetail[] {
  const ingredients = batch.ingredients.map(
    ({ ingredientName, amount, unit }) =>
      `${ingredientName} ${formatters.formatAmount(amount, unit)}`
  );
  const wasteEntries = batch.waste.map(({ reasonName, quantity, note }) => {
    const entry = `${reasonName} ${formatters.formatAmount(quantity, batch.unit)}`;
    return note === '' ? entry : `${entry} (${note})`;
  });

  return [
    { label: t('common.ingredients'), text: ingredients.join(LIST_SEPARATOR) },
    { label: t('common.waste'), text: wasteEntries.join(LIST_SEPARATOR) },
    { label: t('common.notes'), text: batch.notes },
  ].filter(({ text }) => text !== '');
}

/** Renders one table for each day that has batches: its batches, then its totals per unit. */
export function renderDayTables(report: ProductionReport, context: ReportContext): string[] {
  const { t, formatters } = context;
  const columns: TableColumn<DayRow>[] = [
    { heading: t('common.time'), className: 'time', formatCell: (row) => row.time },
    { heading: t('common.sweet'), className: 'name', formatCell: (row) => row.name },
    ...createFigureColumns(report, context),
  ];

  return Object.entries(groupBy(report.batches, 'producedDate')).map(([date, batches]) => {
    const batchRows = batches.map((batch) => ({
      ...batch,
      batches: [batch],
      time: formatters.formatTime(batch.producedAt),
      name: batch.sweetName,
      details: listBatchDetails(batch, context),
    }));
    const totalRows = buildUnitRows(batches).map((row) => ({
      ...row,
      time: '',
      name: t('reports.pdf.dayTotal', { unit: formatters.formatUnit(row.unit) }),
      isTotal: true,
    }));

    return renderTable<DayRow>({
      title: formatters.formatDate(date, 'fullDate'),
      subtitle: t('common.batchCount', { count: batches.length }),
      columns,
      rows: [...batchRows, ...totalRows],
    });
  });
}
