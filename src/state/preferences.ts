import { create } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';

/** A copy of the preferences in SQLite. Change them with `useSavePreferences`. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);
