import { createContext } from 'react';

import type { Formatters } from '@/lib/formatters';

import { useRequiredContext } from './useRequiredContext';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the formatters for the app's language and currency and the device's locale. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
