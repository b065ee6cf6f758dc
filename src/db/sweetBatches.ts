// The queries for the batches of one sweet in a date range.
import type { Batch, BatchSummary, DateRange } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { ORDER_BY_NEWEST, queryBatches, SELECT_BATCH_SUMMARIES } from './batchQueries';

const CLAUSES = `WHERE sweet_id = ? AND produced_date BETWEEN ? AND ? ${ORDER_BY_NEWEST}`;

/** Lists the summaries, newest first. */
export function listSweetBatchSummaries(
  reader: SqlReader,
  sweetId: string,
  { startDate, endDate }: DateRange
): Promise<BatchSummary[]> {
  return reader.query(`${SELECT_BATCH_SUMMARIES} ${CLAUSES}`, [sweetId, startDate, endDate]);
}

/** Lists the batches with their child rows, newest first. */
export function listSweetBatches(
  reader: SqlReader,
  sweetId: string,
  { startDate, endDate }: DateRange
): Promise<Batch[]> {
  return queryBatches(reader, CLAUSES, [sweetId, startDate, endDate]);
}
