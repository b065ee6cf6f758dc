import type { Batch, Ingredient, Sweet, WasteReason } from '@/lib/types';
import type { SqlReader } from '@/services/types';

import { getBatch } from './batchQueries';
import { listIngredients } from './ingredients';
import { getSweet } from './sweets';
import { listWasteReasons } from './wasteReasons';

/** A batch with the records that its ids refer to. */
export interface BatchDetail {
  batch: Batch;
  sweet: Sweet;
  ingredients: Ingredient[];
  reasons: WasteReason[];
}

export async function getBatchDetail(
  reader: SqlReader,
  batchId: string
): Promise<BatchDetail | null> {
  const batch = await getBatch(reader, batchId);
  const sweet = batch && (await getSweet(reader, batch.sweetId));
  if (!batch || !sweet) {
    return null;
  }
  return {
    batch,
    sweet,
    ingredients: await listIngredients(reader),
    reasons: await listWasteReasons(reader),
  };
}
