import type { Language } from '@/i18n/translations';

import type { Permille, Timestamp } from './types';

export const DEFAULT_CURRENCY = '₹';

export interface Preferences {
  theme: 'light' | 'dark' | 'auto';
  largeControls: boolean;
  haptics: boolean;
  /** `null` follows the device's language. */
  language: Language | null;
  wasteTarget: Permille | null;
  /** The symbol shown before amounts of money. `null` stands for `DEFAULT_CURRENCY`. */
  currency: string | null;
  shopName: string | null;
  exportReminderDismissedAt: Timestamp | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'auto',
  largeControls: false,
  haptics: true,
  language: null,
  wasteTarget: null,
  currency: null,
  shopName: null,
  exportReminderDismissedAt: null,
};
