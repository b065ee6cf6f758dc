import difference from 'lodash/difference';
import Papa from 'papaparse';

import { countBatchesInRange } from '@/db/reportQueries';
import type { DecimalSeparator } from '@/lib/quantity';
import type { ReportContext } from '@/lib/reportContext';
import type { DateRange } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { readReportBatches } from '../reportBatches';
import { CSV_TABLES, type CsvCell, type CsvKind, VALUE_COLUMNS } from './csvTables';

const NEWLINE = '\r\n';
/** Spreadsheets expect semicolons between fields where the decimal separator is a comma. */
const DELIMITERS: Record<DecimalSeparator, string> = { '.': ',', ',': ';' };
/** The default pattern of papaparse does not match text that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export interface CsvChunk {
  text: string;
  /** The number of batches in this chunk and the chunks before it. */
  completedBatchCount: number;
}

function formatLines(rows: CsvCell[][], decimalSeparator: DecimalSeparator): string {
  const formatCell = (cell: CsvCell): CsvCell =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell;

  const text = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter: DELIMITERS[decimalSeparator], newline: NEWLINE, escapeFormulae: FORMULA_PREFIX }
  );
  return rows.length === 0 ? '' : text + NEWLINE;
}

/** Generates a CSV file in chunks: the heading line, then the lines of each page of batches. */
export async function* generateCsv(
  reader: SqlReader,
  { kind, range }: { kind: CsvKind; range: DateRange },
  { t, formatters, language, currency, decimalSeparator }: ReportContext
): AsyncGenerator<CsvChunk> {
  const table = CSV_TABLES[kind];
  const { valuedBatchCount } = await countBatchesInRange(reader, range);
  const columns = valuedBatchCount > 0 ? table.columns : difference(table.columns, VALUE_COLUMNS);
  const headings = columns.map((column) => t(`reports.csvColumns.${column}`, { currency }));
  let completedBatchCount = 0;

  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  yield {
    text: Papa.BYTE_ORDER_MARK + formatLines([headings], decimalSeparator),
    completedBatchCount,
  };

  for await (const batches of readReportBatches(reader, range, language)) {
    const rows = batches
      .flatMap((batch) => table.buildRows(batch, formatters))
      .map((row) => columns.map((column) => row[column]));
    completedBatchCount += batches.length;
    yield { text: formatLines(rows, decimalSeparator), completedBatchCount };
  }
}
