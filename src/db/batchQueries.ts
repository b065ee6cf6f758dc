import type { Batch, BatchSummary, DateRange, LocalDate } from '@/lib/types';
import type { SqlReader, SqlValue } from '@/services/types';

type StoredBatchRow = Omit<Batch, 'ingredients' | 'waste'> & {
  ingredientsJson: string;
  wasteJson: string;
};

const SELECT_BATCHES = `
  SELECT batch.id, sweet_id AS sweetId, produced_at AS producedAt, batch.unit,
    quantity_produced AS quantityProduced, batch.unit_value AS unitValue, notes,
    batch.created_at AS createdAt, batch.updated_at AS updatedAt,
    (
      SELECT json_group_array(
        json_object('id', id, 'ingredientId', ingredient_id, 'amount', amount, 'unit', unit)
        ORDER BY row_index
      )
      FROM batch_ingredient
      WHERE batch_id = batch.id
    ) AS ingredientsJson,
    (
      SELECT json_group_array(
        json_object('id', id, 'reasonId', reason_id, 'quantity', quantity, 'note', note)
        ORDER BY row_index
      )
      FROM waste_entry
      WHERE batch_id = batch.id
    ) AS wasteJson
  FROM batch`;

/** Selects `BatchSummary` rows. The caller appends the `WHERE` and `ORDER BY` clauses. */
export const SELECT_BATCH_SUMMARIES = `
  SELECT batch.id, sweet_id AS sweetId, sweet.name AS sweetName, photo_uri AS photoUri,
    produced_at AS producedAt, produced_date AS producedDate, unit,
    quantity_produced AS quantityProduced, batch.unit_value AS unitValue,
    (SELECT coalesce(sum(quantity), 0) FROM waste_entry WHERE batch_id = batch.id) AS totalWaste
  FROM batch
  JOIN sweet ON sweet.id = batch.sweet_id`;

export const ORDER_BY_NEWEST = 'ORDER BY produced_date DESC, produced_at DESC, batch.id DESC';

/** Selects whole batches, with their child rows. `clauses` is the SQL after `FROM batch`. */
export async function queryBatches(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[]
): Promise<Batch[]> {
  const rows = await reader.query<StoredBatchRow>(`${SELECT_BATCHES} ${clauses}`, parameters);

  return rows.map(({ ingredientsJson, wasteJson, ...batch }) => ({
    ...batch,
    ingredients: JSON.parse(ingredientsJson),
    waste: JSON.parse(wasteJson),
  }));
}

export async function getBatch(reader: SqlReader, id: string): Promise<Batch | null> {
  const [batch] = await queryBatches(reader, 'WHERE batch.id = ?', [id]);
  return batch ?? null;
}

/** Lists the batches in a date range, newest first. */
export function listBatchesInRange(
  reader: SqlReader,
  { startDate, endDate }: DateRange
): Promise<BatchSummary[]> {
  return reader.query(
    `${SELECT_BATCH_SUMMARIES}
     WHERE produced_date BETWEEN ? AND ?
     ${ORDER_BY_NEWEST}`,
    [startDate, endDate]
  );
}

/** Lists the batches of `date`, newest first. */
export function listBatchesByDate(reader: SqlReader, date: LocalDate): Promise<BatchSummary[]> {
  return listBatchesInRange(reader, { startDate: date, endDate: date });
}
