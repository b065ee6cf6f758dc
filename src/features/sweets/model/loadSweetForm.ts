import type { Database } from '@/db/database';
import { type DraftStatus, resolveDraft } from '@/db/drafts';
import { getSweet } from '@/db/sweets';
import type { DecimalSeparator } from '@/lib/quantity';
import type { Sweet } from '@/lib/types';

import { createEditValues, createNewValues, type SweetFormValues } from './formValues';

export type SweetFormSource = { kind: 'new'; name: string } | { kind: 'edit'; sweetId: string };

export interface InitialSweetForm {
  values: SweetFormValues;
  /** The sweet that the form edits; `null` for a new one. */
  storedSweet: Sweet | null;
  draftStatus?: DraftStatus;
}

/** Loads the initial state of the form. Returns `null` if the sweet or draft does not exist. */
export async function loadSweetForm(
  database: Database,
  source: SweetFormSource,
  separator: DecimalSeparator
): Promise<InitialSweetForm | null> {
  if (source.kind === 'new') {
    return { values: createNewValues(source.name), storedSweet: null };
  }

  const sweet = await getSweet(database, source.sweetId);
  const { draft, draftStatus } = await resolveDraft<SweetFormValues>(
    database,
    source.sweetId,
    sweet
  );

  const values = draft
    ? { ...draft.values, isPhotoPending: false }
    : sweet && createEditValues(sweet, separator);
  return values && { values, storedSweet: sweet, draftStatus };
}
