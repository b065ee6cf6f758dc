import { type DecimalSeparator } from '@/lib/quantity';

import { useServices } from './useServices';

export function useDecimalSeparator(): DecimalSeparator {
  return useServices().locale.decimalSeparator;
}
