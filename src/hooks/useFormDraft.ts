import { useQueryClient } from '@tanstack/react-query';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { deleteDraft, type Draft, saveDraft } from '@/db/drafts';
import { toLocalDateTime } from '@/lib/dates';
import { registerOpenDraft } from '@/state/openDrafts';

import { useDatabase } from './useDatabase';

export const DRAFTS_QUERY_KEY = ['drafts'];

const WRITE_INTERVAL_MS = 400;

interface FormDraftOptions<Values> extends Pick<Draft, 'kind' | 'recordId' | 'recordUpdatedAt'> {
  /** The form's default values come from a stored draft, so they are unsaved changes too. */
  isRestored: boolean;
  describeValues: (values: Values) => Pick<Draft, 'title' | 'photoUri'>;
}

export interface FormDraft {
  hasChanges: () => boolean;
  /** Writes a scheduled draft now. Call it before saving the record, which deletes the draft. */
  flushDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** Saves `draft`, or deletes the stored one for `null`. Save reports a full disk, so this only logs. */
async function writeDraft(
  database: Database,
  recordId: string,
  draft: Draft | null
): Promise<void> {
  try {
    await (draft ? saveDraft(database, draft) : deleteDraft(database, recordId));
  } catch (error) {
    console.warn(`Failed to write the draft of record ${recordId}`, error);
  }
}

/** Keeps a draft in SQLite while `form` has unsaved changes. */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { isRestored, describeValues, ...draftFields }: FormDraftOptions<Values>
): FormDraft {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { recordId } = draftFields;
  const { getValues, subscribe } = form;
  const scheduleWrite = useMemo(
    () => throttle(writeDraft, WRITE_INTERVAL_MS, { leading: false }),
    []
  );

  function discardDraft(): Promise<void> {
    scheduleWrite.cancel();
    return writeDraft(database, recordId, null);
  }

  const handleValuesChange = useEffectEvent((values: Values, defaultValues: unknown) => {
    if (isRestored || !isEqual(values, defaultValues)) {
      const editedAt = toLocalDateTime(new Date());
      const draft = { ...draftFields, ...describeValues(values), values, editedAt };
      void scheduleWrite(database, recordId, draft);
    } else {
      // An unchanged form closes without a question, which would cancel a scheduled delete.
      void discardDraft();
    }
  });

  useEffect(() => {
    // The subscription also fires when a field mounts, which must not change `editedAt`.
    let previousValues = cloneDeep(getValues());

    return subscribe({
      formState: { values: true },
      callback: ({ defaultValues }) => {
        const values = cloneDeep(getValues());
        if (!isEqual(values, previousValues)) {
          previousValues = values;
          handleValuesChange(values, defaultValues);
        }
      },
    });
  }, [getValues, subscribe]);

  useEffect(() => {
    const unregisterDraft = registerOpenDraft(recordId);
    const subscription = AppState.addEventListener('change', () => scheduleWrite.flush());

    // The record was saved or discarded, so a scheduled write would bring its draft back.
    return () => {
      scheduleWrite.cancel();
      subscription.remove();
      void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY }).then(unregisterDraft);
    };
  }, [recordId, scheduleWrite, queryClient]);

  return {
    hasChanges: () => isRestored || !isEqual(getValues(), form.formState.defaultValues),
    flushDraft: async () => scheduleWrite.flush(),
    discardDraft,
  };
}
