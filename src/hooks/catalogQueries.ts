import type { UseQueryResult } from '@tanstack/react-query';

import { listIngredients } from '@/db/ingredients';
import { listSweets } from '@/db/sweets';
import { listWasteReasons } from '@/db/wasteReasons';
import type { Ingredient, Sweet, WasteReason } from '@/lib/types';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSweets(): UseQueryResult<Sweet[]> {
  return useDatabaseQuery(['sweets'], listSweets);
}

export function useIngredients(): UseQueryResult<Ingredient[]> {
  return useDatabaseQuery(['ingredients'], listIngredients);
}

export function useWasteReasons(): UseQueryResult<WasteReason[]> {
  return useDatabaseQuery(['wasteReasons'], listWasteReasons);
}
