import { saveIngredient } from '@/db/ingredients';
import { saveWasteReason } from '@/db/wasteReasons';
import type { CatalogRecord, Ingredient, WasteReason } from '@/lib/types';

/** An ingredient or a waste reason. */
export type CatalogItem = CatalogRecord & Partial<Ingredient & WasteReason>;

/** What differs between the two lists. Each key is also the key of the list's texts. */
export const CATALOG_KINDS = {
  ingredients: { table: 'ingredient', hasDefaultUnit: true, saveRecord: saveIngredient },
  wasteReasons: { table: 'waste_reason', hasDefaultUnit: false, saveRecord: saveWasteReason },
} as const;

export type CatalogKind = keyof typeof CATALOG_KINDS;
