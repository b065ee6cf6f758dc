// The queries that suggest a batch from the recent ones.
import { parseISO } from 'date-fns/parseISO';

import { createRangeEndingOn } from '@/lib/dates';
import type { Batch, BatchSummary, LocalDate, Thousandths } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { SqlReader } from '@/services/types';

import { ORDER_BY_NEWEST, queryBatches, SELECT_BATCH_SUMMARIES } from './batchQueries';

const FREQUENCY_DAY_COUNT = 30;
const FREQUENT_SWEET_COUNT = 12;
const RECENT_QUANTITY_COUNT = 10;

/**
 * Lists the latest batch of each frequent sweet. Batches dated or logged today do not count
 * towards the ranking, so the order is constant all day; a sweet that has no others is appended.
 */
export function listFrequentSweets(reader: SqlReader, today: LocalDate): Promise<BatchSummary[]> {
  const { startDate } = createRangeEndingOn(today, FREQUENCY_DAY_COUNT);
  const startOfToday = parseISO(today).toISOString();

  return reader.query(
    `WITH usage AS MATERIALIZED (
       SELECT sweet_id AS id,
         count(*) FILTER (WHERE produced_date < ?2 AND created_at < ?3) AS earlier_count,
         min(created_at) AS first_created_at
       FROM batch INDEXED BY batch_by_date
       WHERE produced_date BETWEEN ?1 AND ?2
       GROUP BY sweet_id
     ),
     ranking AS (
       SELECT id, row_number() OVER (ORDER BY earlier_count DESC, id) AS position
       FROM usage
       JOIN sweet USING (id)
       WHERE earlier_count > 0 AND NOT archived
     ),
     frequent AS MATERIALIZED (
       SELECT position, first_created_at,
         (
           SELECT batch.id
           FROM batch
           WHERE sweet_id = usage.id AND produced_date <= ?2
           ${ORDER_BY_NEWEST}
           LIMIT 1
         ) AS latest_batch_id
       FROM usage
       LEFT JOIN ranking ON ranking.id = usage.id AND position <= ${FREQUENT_SWEET_COUNT}
       WHERE position IS NOT NULL OR earlier_count = 0
     )
     ${SELECT_BATCH_SUMMARIES}
     JOIN frequent ON latest_batch_id = batch.id
     WHERE NOT sweet.archived
     ORDER BY position NULLS LAST, first_created_at`,
    [startDate, today, startOfToday]
  );
}

/** Ignores batches after `today`, which a backup from a device with a wrong clock can hold. */
export async function getLatestBatch(
  reader: SqlReader,
  sweetId: string,
  today: LocalDate
): Promise<Batch | null> {
  const [batch] = await queryBatches(
    reader,
    `WHERE sweet_id = ? AND produced_date <= ? ${ORDER_BY_NEWEST} LIMIT 1`,
    [sweetId, today]
  );
  return batch ?? null;
}

/** Lists the quantities of the last ten batches of a sweet in `unit`, up to `today`. */
export async function listRecentQuantities(
  reader: SqlReader,
  sweetId: string,
  unit: BatchUnit,
  today: LocalDate
): Promise<Thousandths[]> {
  const rows = await reader.query<{ quantity: Thousandths }>(
    `SELECT quantity_produced AS quantity
     FROM batch
     WHERE sweet_id = ? AND unit = ? AND produced_date <= ?
     ${ORDER_BY_NEWEST}
     LIMIT ${RECENT_QUANTITY_COUNT}`,
    [sweetId, unit, today]
  );
  return rows.map((row) => row.quantity);
}
