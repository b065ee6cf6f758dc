import { throwIfAborted } from '@/lib/abort';
import type { ReportContext } from '@/lib/reportContext';
import type { DateRange, LocalDate } from '@/lib/types';
import { writeExportFile } from '@/services/exportFiles';
import type { Services, SqlReader } from '@/services/types';

import type { CsvKind } from './csv/csvTables';
import { generateCsv } from './csv/generateCsv';
import { loadProductionReport } from './pdf/loadProductionReport';
import { renderProductionReport } from './pdf/renderProductionReport';

export type ReportKind = 'register' | CsvKind;

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

type ReportServices = Pick<Services, 'files' | 'printing'>;

export interface ReportRequest {
  kind: ReportKind;
  range: DateRange;
  context: ReportContext;
  today: LocalDate;
  signal: AbortSignal;
  /** Called for a CSV file only: the system reports no progress while it prints a PDF. */
  onProgress: (completedBatchCount: number) => void;
}

export function getFileType(kind: ReportKind): keyof typeof MIME_TYPES {
  return kind === 'register' ? 'pdf' : 'csv';
}

/** Reads the printed file back, because the system gives it a random name. */
async function* generatePdfBytes(
  reader: SqlReader,
  { files, printing }: ReportServices,
  request: ReportRequest
): AsyncGenerator<Uint8Array> {
  const { range, context, today } = request;
  const report = await loadProductionReport(reader, range, context.language);
  throwIfAborted(request.signal);

  const printedUri = await printing.printToPdf(renderProductionReport(report, context, today));
  try {
    yield* files.readChunks(printedUri);
  } finally {
    await files.deleteTemporaryFile(printedUri);
  }
}

async function* generateCsvBytes(
  reader: SqlReader,
  request: ReportRequest & { kind: CsvKind }
): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();

  for await (const { text, completedBatchCount } of generateCsv(reader, request, request.context)) {
    throwIfAborted(request.signal);
    request.onProgress(completedBatchCount);
    yield encoder.encode(text);
  }
}

/** Writes a report to the `exports` directory. A failed or aborted request leaves no file. */
export async function writeReportFile(
  reader: SqlReader,
  services: ReportServices,
  request: ReportRequest
): Promise<{ fileName: string; mimeType: string }> {
  const { kind, range } = request;
  const fileType = getFileType(kind);
  const fileName = `production-${kind}-${range.startDate}-to-${range.endDate}.${fileType}`;
  const chunks =
    kind === 'register'
      ? generatePdfBytes(reader, services, request)
      : generateCsvBytes(reader, { ...request, kind });

  await writeExportFile(services.files, fileName, chunks, request.signal);
  return { fileName, mimeType: MIME_TYPES[fileType] };
}
