import { create } from 'zustand';

import { DEFAULT_CURRENCY, DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences';
import { type Permille } from '@/lib/types';

/** A copy of the preferences in SQLite. Change them with `useSavePreferences`. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export function useCurrency(): string {
  return usePreferences(({ currency }) => currency ?? DEFAULT_CURRENCY);
}

export function useWasteTarget(): Permille | null {
  return usePreferences(({ wasteTarget }) => wasteTarget);
}
