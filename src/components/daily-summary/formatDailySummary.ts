import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { ReportContext } from '@/lib/reportContext';
import { calculateSweetTotals } from '@/lib/sweetTotals';
import { BATCH_UNITS } from '@/lib/units';
import { sumWasteValues } from '@/lib/wasteValue';
import { calculateUnitTotals, isAboveTarget, type UnitTotals } from '@/lib/yield';

import type { DailySummary } from './loadDailySummary';

/** Returns the lines of a list under `heading`, or no lines if there are no `items`. */
function formatList(heading: string, items: string[]): string[] {
  return items.length === 0 ? [] : [heading, ...items.map((item) => `• ${item}`)];
}

function formatWaste(totals: UnitTotals, { t, formatters, wasteTarget }: ReportContext): string {
  if (totals.totalWaste === 0) {
    return t('reports.summary.noWaste');
  }

  const textKey = isAboveTarget(totals.wastePermille, wasteTarget) ? 'wasteAboveTarget' : 'waste';
  return t(`reports.summary.${textKey}`, {
    amount: formatters.formatAmount(totals.totalWaste, totals.unit),
    percent: formatters.formatPercent(totals.wastePermille),
  });
}

function formatHeading({ date, batches }: DailySummary, context: ReportContext): string[] {
  const { t, formatters, shopName } = context;
  const batchCount = t('common.batchCount', { count: batches.length });

  return compact([shopName, `${formatters.formatDate(date, 'fullDate')} · ${batchCount}`]);
}

function formatUnitTotals({ batches }: DailySummary, context: ReportContext): string[] {
  const { t, formatters } = context;
  const items = calculateUnitTotals(batches).map((totals) =>
    t('reports.summary.unitTotals', {
      produced: formatters.formatAmount(totals.produced, totals.unit),
      waste: formatWaste(totals, context),
      netYield: formatters.formatAmount(totals.netYield, totals.unit),
    })
  );

  return formatList(t('reports.totals'), items);
}

function formatSweetTotals({ batches }: DailySummary, context: ReportContext): string[] {
  const items = calculateSweetTotals(batches).map((totals) => {
    const produced = context.formatters.formatAmount(totals.produced, totals.unit);
    return `${totals.sweetName}: ${produced}, ${formatWaste(totals, context)}`;
  });

  return formatList(context.t('reports.summary.sweets'), items);
}

function formatReasonTotals(summary: DailySummary, { t, formatters }: ReportContext): string[] {
  const totalsInUnitOrder = sortBy(summary.reasonTotals, ({ unit }) => BATCH_UNITS.indexOf(unit));
  const items = summary.reasons.flatMap((reason) => {
    const amounts = totalsInUnitOrder
      .filter(({ reasonId }) => reasonId === reason.id)
      .map(({ quantity, unit }) => formatters.formatAmount(quantity, unit));
    return amounts.length === 0 ? [] : [`${formatters.formatName(reason)}: ${amounts.join(', ')}`];
  });

  return formatList(t('common.wasteByReason'), items);
}

function formatValueAndTarget({ batches }: DailySummary, context: ReportContext): string[] {
  const { t, formatters, wasteTarget } = context;
  const total = sumWasteValues(batches);

  return compact([
    total && t('reports.wasteValue', { value: formatters.formatMoney(total.value) }),
    total?.unvaluedBatchCount && t('common.unvaluedBatches', { count: total.unvaluedBatchCount }),
    wasteTarget !== null &&
      t('reports.summary.target', { percent: formatters.formatPercent(wasteTarget) }),
  ]);
}

/** Formats a day as plain text for a chat: short paragraphs, with no markup and no columns. */
export function formatDailySummary(summary: DailySummary, context: ReportContext): string {
  const paragraphs = [
    formatHeading(summary, context),
    formatUnitTotals(summary, context),
    formatSweetTotals(summary, context),
    formatReasonTotals(summary, context),
    formatValueAndTarget(summary, context),
  ];

  return compact(paragraphs.map((lines) => lines.join('\n'))).join('\n\n');
}
