import { create } from 'zustand';

/** The record ids of the open forms, whose drafts must not be offered for restoring. */
export const useOpenDrafts = create<{ recordIds: string[] }>(() => ({ recordIds: [] }));

/** Marks the draft of `recordId` as open until the returned function is called. */
export function registerOpenDraft(recordId: string): () => void {
  useOpenDrafts.setState(({ recordIds }) => ({ recordIds: [...recordIds, recordId] }));

  return () =>
    useOpenDrafts.setState(({ recordIds }) => ({
      recordIds: recordIds.filter((id) => id !== recordId),
    }));
}
