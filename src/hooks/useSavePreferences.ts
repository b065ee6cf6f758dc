import { savePreferences } from '@/db/preferences';
import type { Preferences } from '@/lib/preferences';
import { usePreferences } from '@/state/preferences';

import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';

/** Writes preference changes to SQLite and then to the `usePreferences` store. */
export function useSavePreferences(onSaved?: () => void): DatabaseMutation<Partial<Preferences>> {
  return useDatabaseMutation(savePreferences, {
    onSuccess: (_result, changes) => {
      usePreferences.setState(changes);
      onSaved?.();
    },
  });
}
