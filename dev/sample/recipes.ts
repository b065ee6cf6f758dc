import type { BatchUnit, IngredientUnit } from '@/lib/units';

import catalog from './catalog.json';

/** A sweet of the sample shop. Batch sizes, waste ranges and values are estimates. */
export interface Recipe {
  name: string;
  defaultUnit: BatchUnit;
  description: string;
  photoFileName: string;
  typicalQuantity: number;
  unitValue: number;
  ingredients: { name: string; amount: number; unit: IngredientUnit }[];
  wastePercentRange: [min: number, max: number];
  wasteReasons: string[];
}

// TypeScript widens the units and ranges of a JSON module to `string` and `number[]`.
const RECIPES = catalog as Recipe[];

const VARIANT_PREFIXES = ['', 'Mini', 'Kesar', 'Badam', 'Gud', 'Anjeer', 'Shahi', 'Desi', 'Rose'];

/** Lists the twelve recipes, then named variants of them, up to `count`. */
export function listRecipes(count: number): Recipe[] {
  return VARIANT_PREFIXES.flatMap((prefix) =>
    RECIPES.map((recipe) => ({ ...recipe, name: `${prefix} ${recipe.name}`.trim() }))
  ).slice(0, count);
}
