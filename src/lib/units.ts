/** In display order, which also breaks ties for the most-used unit. */
export const BATCH_UNITS = ['kg', 'pcs', 'tray', 'box'] as const;
export const INGREDIENT_UNITS = ['kg', 'g', 'l', 'ml', 'pcs'] as const;

export type BatchUnit = (typeof BATCH_UNITS)[number];
export type IngredientUnit = (typeof INGREDIENT_UNITS)[number];
export type Unit = BatchUnit | IngredientUnit;

export const DECIMAL_PLACES: Record<Unit, 0 | 3> = {
  kg: 3,
  g: 3,
  l: 3,
  ml: 3,
  pcs: 0,
  tray: 0,
  box: 0,
};
