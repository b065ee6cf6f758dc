import { createContext } from 'react';

import type { DecimalSeparator } from '@/lib/quantity';
import type { Services } from '@/services/types';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDecimalSeparator(): DecimalSeparator {
  return useServices().locale.decimalSeparator;
}
