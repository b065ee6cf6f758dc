import type { Database } from '@/db/database';
import { deleteDraft, getDraft } from '@/db/drafts';
import { getSweet } from '@/db/sweets';
import type { DecimalSeparator } from '@/lib/quantity';
import type { Sweet } from '@/lib/types';

import { createEditValues, createNewValues, type SweetFormValues } from './formValues';

export type SweetFormSource =
  { kind: 'new'; name: string } | { kind: 'edit' | 'draft'; sweetId: string };

export interface InitialSweetForm {
  values: SweetFormValues;
  /** The sweet that the form edits; `null` for a new one. */
  storedSweet: Sweet | null;
  /** An `outdated` draft was discarded, because its sweet changed after the draft's form opened. */
  draftStatus?: 'restored' | 'outdated';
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
  const editForm = sweet && { values: createEditValues(sweet, separator), storedSweet: sweet };
  const draft =
    source.kind === 'draft' && (await getDraft<SweetFormValues>(database, source.sweetId));
  if (!draft) {
    return editForm;
  }

  if (draft.recordUpdatedAt !== (sweet?.updatedAt ?? null)) {
    await deleteDraft(database, draft.recordId);
    return editForm && { ...editForm, draftStatus: 'outdated' };
  }
  return {
    values: { ...draft.values, isPhotoPending: false },
    storedSweet: sweet,
    draftStatus: 'restored',
  };
}
