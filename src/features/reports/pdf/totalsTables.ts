import { MISSING_FIGURE } from '@/lib/formatters';
import { convertToDisplayAmount, type IngredientTotal } from '@/lib/ingredientTotals';
import type { ReportContext } from '@/lib/reportContext';
import { calculateSweetTotals } from '@/lib/sweetTotals';
import type { WasteReason } from '@/lib/types';
import { BATCH_UNITS } from '@/lib/units';

import { buildUnitRows, createFigureColumns, type FigureRow } from './figureColumns';
import { renderTable, type TableColumn } from './htmlTable';
import type { ProductionReport } from './loadProductionReport';

interface NamedRow extends FigureRow {
  name: string;
}

function createTotalsColumns(
  nameHeading: string,
  report: ProductionReport,
  context: ReportContext
): TableColumn<NamedRow>[] {
  return [
    { heading: nameHeading, className: 'name', formatCell: (row) => row.name },
    {
      heading: context.t('common.batches'),
      className: 'count',
      formatCell: (row) => context.formatters.formatCount(row.batches.length),
    },
    ...createFigureColumns(report, context),
  ];
}

function renderUnitTotals(report: ProductionReport, context: ReportContext): string {
  const { t, formatters } = context;

  return renderTable<NamedRow>({
    title: t('reports.pdf.unitTotals'),
    columns: createTotalsColumns(t('common.unit'), report, context),
    rows: buildUnitRows(report.batches).map((row) => ({
      ...row,
      name: formatters.formatUnit(row.unit),
    })),
  });
}

function renderSweetTotals(report: ProductionReport, context: ReportContext): string {
  return renderTable<NamedRow>({
    title: context.t('reports.pdf.sweetTotals'),
    columns: createTotalsColumns(context.t('common.sweet'), report, context),
    rows: calculateSweetTotals(report.batches).map((totals) => ({
      ...totals,
      name: totals.sweetName,
      batches: report.batches.filter(
        ({ sweetName, unit }) => sweetName === totals.sweetName && unit === totals.unit
      ),
    })),
  });
}

/** One row for each reason and one column for each unit, because units are never summed. */
function renderReasonTotals(report: ProductionReport, { t, formatters }: ReportContext): string {
  const { reasons, reasonTotals } = report;
  const units = BATCH_UNITS.filter((unit) => reasonTotals.some((total) => total.unit === unit));
  const unitColumns = units.map<TableColumn<WasteReason>>((unit) => ({
    heading: formatters.formatUnit(unit),
    className: 'amount',
    formatCell: (reason) => {
      const total = reasonTotals.find((row) => row.reasonId === reason.id && row.unit === unit);
      return total ? formatters.formatAmount(total.quantity, unit) : MISSING_FIGURE;
    },
  }));

  return renderTable<WasteReason>({
    title: t('common.wasteByReason'),
    columns: [
      { heading: t('reports.pdf.reason'), className: 'name', formatCell: formatters.formatName },
      ...unitColumns,
    ],
    rows: reasons.filter((reason) => reasonTotals.some((total) => total.reasonId === reason.id)),
  });
}

function renderIngredientTotals(report: ProductionReport, context: ReportContext): string {
  const { t, formatters } = context;

  return renderTable<IngredientTotal>({
    title: t('reports.pdf.ingredientTotals'),
    columns: [
      {
        heading: t('reports.pdf.ingredient'),
        className: 'name',
        formatCell: (total) => formatters.formatNameById(report.ingredients, total.ingredientId),
      },
      {
        heading: t('reports.pdf.amount'),
        className: 'amount',
        formatCell: (total) => {
          const { amount, unit } = convertToDisplayAmount(total);
          return formatters.formatAmount(amount, unit);
        },
      },
    ],
    rows: report.ingredientTotals,
  });
}

/** Renders the totals of the whole range per unit, sweet, waste reason and ingredient. */
export function renderTotalsTables(report: ProductionReport, context: ReportContext): string[] {
  return [
    renderUnitTotals(report, context),
    renderSweetTotals(report, context),
    renderReasonTotals(report, context),
    renderIngredientTotals(report, context),
  ];
}
