// The queries that sum the child rows of the batches in a date range.
import { calculateIngredientTotals, type IngredientTotal } from '@/lib/ingredientTotals';
import type { BatchIngredient, DateRange, Thousandths } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';
import type { SqlReader, SqlValue } from '@/services/types';

/** The batches in a date range: those of one sweet if `sweetId` is set, otherwise all. */
interface BatchFilter extends DateRange {
  sweetId?: string;
}

export interface ReasonTotal {
  reasonId: string;
  unit: BatchUnit;
  quantity: Thousandths;
}

function buildCondition({ startDate, endDate, sweetId }: BatchFilter): {
  condition: string;
  parameters: SqlValue[];
} {
  const condition = 'produced_date BETWEEN ? AND ?';

  return sweetId === undefined
    ? { condition, parameters: [startDate, endDate] }
    : { condition: `${condition} AND sweet_id = ?`, parameters: [startDate, endDate, sweetId] };
}

/** Sums the waste per reason and batch unit, largest quantity first. */
export function listReasonTotals(reader: SqlReader, filter: BatchFilter): Promise<ReasonTotal[]> {
  const { condition, parameters } = buildCondition(filter);

  return reader.query(
    `SELECT reason_id AS reasonId, unit, sum(quantity) AS quantity
     FROM batch
     JOIN waste_entry ON batch_id = batch.id
     WHERE ${condition}
     GROUP BY unit, reason_id
     ORDER BY sum(quantity) DESC, reason_id`,
    parameters
  );
}

/** Sums the ingredients over batches of every unit, in the order of `calculateIngredientTotals`. */
export async function listIngredientTotals(
  reader: SqlReader,
  filter: BatchFilter
): Promise<IngredientTotal[]> {
  const { condition, parameters } = buildCondition(filter);

  const rows = await reader.query<Omit<BatchIngredient, 'id'>>(
    `SELECT ingredient_id AS ingredientId, batch_ingredient.unit, sum(amount) AS amount
     FROM batch
     JOIN batch_ingredient ON batch_id = batch.id
     WHERE ${condition}
     GROUP BY ingredient_id, batch_ingredient.unit
     ORDER BY ingredient_id`,
    parameters
  );
  return calculateIngredientTotals(rows);
}
