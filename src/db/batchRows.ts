import type { Batch } from '@/lib/types';
import type { SqlConnection } from '@/services/types';

import { insertRows } from './rows';

/** Inserts `batches` with their child rows inside the caller's transaction. */
export async function insertBatchRows(connection: SqlConnection, batches: Batch[]): Promise<void> {
  const batchRows = batches.map((batch) => [
    batch.id,
    batch.sweetId,
    batch.producedAt,
    batch.unit,
    batch.quantityProduced,
    batch.unitValue,
    batch.notes,
    batch.createdAt,
    batch.updatedAt,
  ]);
  await insertRows(
    connection,
    'batch',
    [
      'id',
      'sweet_id',
      'produced_at',
      'unit',
      'quantity_produced',
      'unit_value',
      'notes',
      'created_at',
      'updated_at',
    ],
    batchRows
  );

  const ingredientRows = batches.flatMap((batch) =>
    batch.ingredients.map((row, index) => [
      row.id,
      batch.id,
      index,
      row.ingredientId,
      row.amount,
      row.unit,
    ])
  );
  await insertRows(
    connection,
    'batch_ingredient',
    ['id', 'batch_id', 'row_index', 'ingredient_id', 'amount', 'unit'],
    ingredientRows
  );

  const wasteRows = batches.flatMap((batch) =>
    batch.waste.map((row, index) => [row.id, batch.id, index, row.reasonId, row.quantity, row.note])
  );
  await insertRows(
    connection,
    'waste_entry',
    ['id', 'batch_id', 'row_index', 'reason_id', 'quantity', 'note'],
    wasteRows
  );
}
