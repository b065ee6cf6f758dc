import { create } from 'zustand';

import type { Unit } from '@/lib/units';

export type AmountFieldName =
  'quantity' | `waste.${number}.quantity` | `ingredients.${number}.amount`;

export interface KeypadTarget {
  name: AmountFieldName;
  label: string;
  unit: Unit;
}

interface KeypadState {
  /** Identifies the amount field that had the focus last. Its `name` changes with its row index. */
  activeFieldId: string | null;
  /** The current description of that field. */
  target: KeypadTarget | null;
  isTextSelected: boolean;
  /** A key was pressed since the focus. Only the first key replaces selected text. */
  hasTyped: boolean;
}

export const useKeypadTarget = create<KeypadState>(() => ({
  activeFieldId: null,
  target: null,
  isTextSelected: false,
  hasTyped: false,
}));
