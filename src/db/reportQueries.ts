import last from 'lodash/last';

import { getWrittenDate } from '@/lib/dates';
import type { Batch, DateRange } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { queryBatches } from './batchQueries';

const BATCHES_PER_PAGE = 250;

export interface BatchCounts {
  batchCount: number;
  /** The number of batches that have a `unitValue`. */
  valuedBatchCount: number;
}

export async function countBatchesInRange(
  reader: SqlReader,
  { startDate, endDate }: DateRange
): Promise<BatchCounts> {
  const [counts = { batchCount: 0, valuedBatchCount: 0 }] = await reader.query<BatchCounts>(
    `SELECT count(*) AS batchCount, count(unit_value) AS valuedBatchCount
     FROM batch
     WHERE produced_date BETWEEN ? AND ?`,
    [startDate, endDate]
  );
  return counts;
}

function listBatchPage(reader: SqlReader, range: DateRange, previous?: Batch): Promise<Batch[]> {
  const cursor = previous
    ? [getWrittenDate(previous.producedAt), previous.producedAt, previous.id]
    : [range.startDate, '', ''];

  return queryBatches(
    reader,
    `WHERE (produced_date, produced_at, batch.id) > (?, ?, ?) AND produced_date <= ?
     ORDER BY produced_date, produced_at, batch.id
     LIMIT ${BATCHES_PER_PAGE}`,
    [...cursor, range.endDate]
  );
}

/** Reads the whole batches in `range`, oldest first, holding one page in memory at a time. */
export async function* readBatchPages(
  reader: SqlReader,
  range: DateRange
): AsyncGenerator<Batch[]> {
  let page = await listBatchPage(reader, range);
  while (page.length > 0) {
    yield page;
    page = await listBatchPage(reader, range, last(page));
  }
}
