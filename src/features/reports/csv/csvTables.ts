import sumBy from 'lodash/sumBy';

import type { TRANSLATIONS } from '@/i18n/translations';
import { getWrittenTime } from '@/lib/dates';
import { type Formatters } from '@/lib/formatters';
import { calculateIngredientTotals } from '@/lib/ingredientTotals';
import { MINOR_UNITS_PER_UNIT } from '@/lib/money';
import { PERMILLE_PER_PERCENT } from '@/lib/percent';
import { convertToUnits } from '@/lib/quantity';
import type { MinorUnits } from '@/lib/types';
import { calculateWasteValue } from '@/lib/wasteValue';

import type { ReportBatch } from '../reportBatches';

export type CsvKind = 'batches' | 'waste' | 'ingredients';
export type CsvCell = string | number | null | undefined;

type CsvColumn = keyof typeof TRANSLATIONS.en.reports.csvColumns;
type CsvRow = Partial<Record<CsvColumn, CsvCell>>;

interface CsvTable {
  columns: CsvColumn[];
  buildRows: (batch: ReportBatch, formatters: Formatters) => CsvRow[];
}

/** A file has these columns only if one of its batches has a value. */
export const VALUE_COLUMNS: CsvColumn[] = ['unitValue', 'wasteValue'];

function divideOrNull(value: number | null, divisor: number): number | null {
  return value === null ? null : value / divisor;
}

/** The cells that identify the batch in every table. */
function buildBatchCells(batch: ReportBatch): CsvRow {
  return {
    date: batch.producedDate,
    time: getWrittenTime(batch.producedAt),
    sweet: batch.sweetName,
    batchId: batch.id,
  };
}

/** Subtracts running totals, so that the rounded values of the entries add up to their batch's. */
function calculateEntryValue({ waste, unitValue }: ReportBatch, index: number): MinorUnits | null {
  const sumValues = (entryCount: number): MinorUnits =>
    calculateWasteValue({ totalWaste: sumBy(waste.slice(0, entryCount), 'quantity'), unitValue }) ??
    0;

  return unitValue === null ? null : sumValues(index + 1) - sumValues(index);
}

function buildBatchRows(batch: ReportBatch, { formatUnit }: Formatters): CsvRow[] {
  return [
    {
      ...buildBatchCells(batch),
      unit: formatUnit(batch.unit),
      produced: convertToUnits(batch.produced),
      waste: convertToUnits(batch.totalWaste),
      netYield: convertToUnits(batch.netYield),
      wastePercent: divideOrNull(batch.wastePermille, PERMILLE_PER_PERCENT),
      unitValue: divideOrNull(batch.unitValue, MINOR_UNITS_PER_UNIT),
      wasteValue: divideOrNull(calculateWasteValue(batch), MINOR_UNITS_PER_UNIT),
      notes: batch.notes,
    },
  ];
}

function buildWasteRows(batch: ReportBatch, { formatUnit }: Formatters): CsvRow[] {
  return batch.waste.map((entry, index) => ({
    ...buildBatchCells(batch),
    reason: entry.reasonName,
    waste: convertToUnits(entry.quantity),
    unit: formatUnit(batch.unit),
    wasteValue: divideOrNull(calculateEntryValue(batch, index), MINOR_UNITS_PER_UNIT),
    notes: entry.note,
  }));
}

/** `baseAmount` repeats the amount in g, ml or pcs, so a spreadsheet can add 500 g to 1.5 kg. */
function buildIngredientRows(batch: ReportBatch, { formatUnit }: Formatters): CsvRow[] {
  return batch.ingredients.flatMap((row) =>
    calculateIngredientTotals([row]).map((base) => ({
      ...buildBatchCells(batch),
      ingredient: row.ingredientName,
      amount: convertToUnits(row.amount),
      unit: formatUnit(row.unit),
      baseAmount: convertToUnits(base.amount),
      baseUnit: formatUnit(base.unit),
    }))
  );
}

export const CSV_TABLES: Record<CsvKind, CsvTable> = {
  batches: {
    columns: [
      'date',
      'time',
      'sweet',
      'unit',
      'produced',
      'waste',
      'netYield',
      'wastePercent',
      'unitValue',
      'wasteValue',
      'notes',
      'batchId',
    ],
    buildRows: buildBatchRows,
  },
  waste: {
    columns: ['date', 'time', 'sweet', 'reason', 'waste', 'unit', 'wasteValue', 'notes', 'batchId'],
    buildRows: buildWasteRows,
  },
  ingredients: {
    columns: [
      'date',
      'time',
      'sweet',
      'ingredient',
      'amount',
      'unit',
      'baseAmount',
      'baseUnit',
      'batchId',
    ],
    buildRows: buildIngredientRows,
  },
};
