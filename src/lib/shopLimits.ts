import type { Permille } from './types';

export const MAX_WASTE_TARGET: Permille = 1000;
export const MAX_CURRENCY_LENGTH = 4;
