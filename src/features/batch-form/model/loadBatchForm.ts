import { getBatch } from '@/db/batchQueries';
import type { Database } from '@/db/database';
import { type Draft, type DraftStatus, resolveDraft } from '@/db/drafts';
import { listIngredients } from '@/db/ingredients';
import { listSweets } from '@/db/sweets';
import { listWasteReasons } from '@/db/wasteReasons';
import { combineDateAndTime, toLocalDate, toLocalDateTime } from '@/lib/dates';
import type { DecimalSeparator } from '@/lib/quantity';
import type { Batch, CatalogRecord, LocalDate } from '@/lib/types';

import {
  type BatchFormValues,
  createEditValues,
  createEmptyValues,
  duplicateBatch,
  omitArchivedIngredients,
} from './formValues';

export type BatchFormSource =
  { kind: 'new'; date?: LocalDate } | { kind: 'edit' | 'duplicate'; batchId: string };

export interface InitialBatchForm {
  values: BatchFormValues;
  /** The batch that the form edits; `null` for a new one. */
  storedBatch: Batch | null;
  draftStatus?: DraftStatus;
}

function createNewValues(date: LocalDate | undefined, now: Date): BatchFormValues {
  if (date === undefined || date >= toLocalDate(now)) {
    return createEmptyValues();
  }
  return {
    ...createEmptyValues(),
    producedAt: combineDateAndTime(date, toLocalDateTime(now)),
    isDateChosen: true,
  };
}

function keepExistingId(records: CatalogRecord[], id: string): string {
  return records.some((record) => record.id === id) ? id : '';
}

/** Empties each field whose record does not exist, and replaces "Now" with the time of the last edit. */
async function restoreDraftValues(
  database: Database,
  { values, editedAt }: Draft<BatchFormValues>
): Promise<BatchFormValues> {
  const sweets = await listSweets(database);
  const ingredients = await listIngredients(database);
  const reasons = await listWasteReasons(database);

  return {
    ...values,
    sweetId: keepExistingId(sweets, values.sweetId),
    producedAt: values.producedAt ?? editedAt,
    waste: values.waste.map((row) => ({ ...row, reasonId: keepExistingId(reasons, row.reasonId) })),
    ingredients: values.ingredients.map((row) => ({
      ...row,
      ingredientId: keepExistingId(ingredients, row.ingredientId),
    })),
  };
}

/** Loads the initial state of the form. Returns `null` if the batch or draft does not exist. */
export async function loadBatchForm(
  database: Database,
  source: BatchFormSource,
  separator: DecimalSeparator,
  now: Date
): Promise<InitialBatchForm | null> {
  if (source.kind === 'new') {
    return { values: createNewValues(source.date, now), storedBatch: null };
  }

  const batch = await getBatch(database, source.batchId);
  if (source.kind === 'duplicate') {
    const original = batch && omitArchivedIngredients(batch, await listIngredients(database));
    return original && { values: duplicateBatch(original, separator), storedBatch: null };
  }

  const { draft, draftStatus } = await resolveDraft<BatchFormValues>(
    database,
    source.batchId,
    batch
  );

  const values = draft
    ? await restoreDraftValues(database, draft)
    : batch && createEditValues(batch, separator);
  return values && { values, storedBatch: batch, draftStatus };
}
