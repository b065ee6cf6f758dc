import compact from 'lodash/compact';
import escape from 'lodash/escape';

import type { ReportContext } from '@/lib/reportContext';
import type { DateRange, LocalDate } from '@/lib/types';
import { sumWasteValues } from '@/lib/wasteValue';

import { renderDayTables } from './dayTables';
import { ABOVE_TARGET_MARK, formatValueTotal, PARTIAL_VALUE_MARK } from './figureColumns';
import { renderText } from './htmlTable';
import type { ProductionReport } from './loadProductionReport';
import { REPORT_STYLES } from './reportStyles';
import { renderTotalsTables } from './totalsTables';

function formatRange({ startDate, endDate }: DateRange, { t, formatters }: ReportContext): string {
  const start = formatters.formatDate(startDate, 'dayMonthYear');
  const end = formatters.formatDate(endDate, 'dayMonthYear');
  return startDate === endDate ? start : t('reports.pdf.range', { start, end });
}

function renderHeader(
  title: string,
  { range, batches }: ProductionReport,
  context: ReportContext
): string {
  const { t, formatters, shopName } = context;
  const wasteValue = sumWasteValues(batches);
  const facts = compact([
    formatRange(range, context),
    t('common.batchCount', { count: batches.length }),
    wasteValue && t('reports.wasteValue', { value: formatValueTotal(wasteValue, formatters) }),
  ]);

  return compact([
    shopName && renderText('p', 'shop', shopName),
    renderText('h1', 'heading', title),
    renderText('p', 'period', facts.join(' · ')),
  ]).join('');
}

/** Explains the marks that the tables can have. */
function renderLegend({ batches }: ProductionReport, context: ReportContext): string {
  const { t, formatters, wasteTarget } = context;
  const unvaluedBatchCount = sumWasteValues(batches)?.unvaluedBatchCount ?? 0;
  const percent = formatters.formatPercent(wasteTarget);
  const notes = compact([
    wasteTarget !== null && `${ABOVE_TARGET_MARK} ${t('reports.pdf.targetLegend', { percent })}`,
    unvaluedBatchCount > 0 &&
      `${PARTIAL_VALUE_MARK} ${t('reports.pdf.valueLegend', { count: unvaluedBatchCount })}`,
  ]);

  return notes.map((note) => renderText('p', 'note', note)).join('');
}

/** Renders the production register as a self-contained HTML document for A4 pages. */
export function renderProductionReport(
  report: ProductionReport,
  context: ReportContext,
  today: LocalDate
): string {
  const { t, formatters, language } = context;
  const footer = t('reports.pdf.footer', { date: formatters.formatDate(today, 'dayMonthYear') });

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(t('reports.title'))}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
<header>${renderHeader(t('reports.title'), report, context)}</header>
${renderLegend(report, context)}
${renderDayTables(report, context).join('\n')}
<section>
<header>${renderHeader(t('reports.totals'), report, context)}</header>
${renderTotalsTables(report, context).join('\n')}
<footer>${renderText('p', 'note', footer)}</footer>
</section>
</body>
</html>`;
}
