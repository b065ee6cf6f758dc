import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { toLocalDateTime } from '@/lib/dates';
import { MINOR_UNITS_PER_UNIT } from '@/lib/money';
import { THOUSANDTHS_PER_UNIT } from '@/lib/quantity';
import type { Batch, Thousandths } from '@/lib/types';
import type { Unit } from '@/lib/units';

import { type Dataset, PEAK_DAY } from './datasets';
import { createRandom, type Random, SEED } from './random';
import type { Recipe } from './recipes';

const OPENING_MINUTE = 6 * 60;
const CLOSING_MINUTE = 19 * 60;
const CLOSED_DAY_INTERVAL = 11;
const LAST_CLOSED_DAYS_AGO = 4;
/** Ghee is added by eye, so its amount varies by up to this fraction. */
const GHEE_VARIATION = 0.2;
const NOTES = ['Wedding order, packed separately.', 'New tin of ghee.', 'Humid day, set slowly.'];

export interface ShopCatalog {
  recipes: Recipe[];
  /** Returns the id of the sweet, ingredient or reason that has `name`. */
  getId: (name: string) => string;
}

/** Rounds `value` as a kitchen scale would. */
function toThousandths(value: number, unit: Unit): Thousandths {
  const decimalPlaces = unit === 'kg' || unit === 'l' ? 2 : 0;
  return Math.round(round(value, decimalPlaces) * THOUSANDTHS_PER_UNIT);
}

function generateBatch(recipe: Recipe, time: Date, { getId }: ShopCatalog, random: Random): Batch {
  const unit = recipe.defaultUnit;
  const sizeFactor = Math.round(random.nextBetween(2, 5)) / 4;
  const yieldFactor = unit === 'kg' ? random.nextBetween(0.95, 1.02) : 1;
  const quantity = round(recipe.typicalQuantity * sizeFactor * yieldFactor, 1);
  const totalWaste = (quantity * random.nextBetween(...recipe.wastePercentRange)) / 100;
  const firstShare = recipe.wasteReasons.length === 1 ? 1 : random.nextBetween(0.5, 0.9);

  const gheeFactor = 1 + random.nextBetween(0, GHEE_VARIATION);

  const waste = recipe.wasteReasons.map((name, index) => ({
    id: random.nextId(time),
    reasonId: getId(name),
    quantity: toThousandths(totalWaste * (index === 0 ? firstShare : 1 - firstShare), unit),
    note: name === 'Breakage' && random.nextBetween(0, 1) < 0.2 ? 'Tray slipped while lifting' : '',
  }));

  return {
    id: random.nextId(time),
    sweetId: getId(recipe.name),
    producedAt: toLocalDateTime(time),
    unit,
    quantityProduced: toThousandths(quantity, unit),
    unitValue: recipe.unitValue * MINOR_UNITS_PER_UNIT,
    notes: NOTES[Math.floor(random.nextBetween(0, NOTES.length * 8))] ?? '',
    createdAt: time.toISOString(),
    updatedAt: time.toISOString(),
    waste: waste.filter((entry) => entry.quantity > 0),
    ingredients: recipe.ingredients.map((ingredient) => ({
      id: random.nextId(time),
      ingredientId: getId(ingredient.name),
      amount: toThousandths(
        ingredient.amount * sizeFactor * (ingredient.name === 'Ghee' ? gheeFactor : 1),
        ingredient.unit
      ),
      unit: ingredient.unit,
    })),
  };
}

function getBatchCount(
  { batchesPerDay, isIrregular }: Dataset,
  daysAgo: number,
  random: Random
): number {
  const daysAfterPeak = PEAK_DAY.daysAgo - daysAgo;
  if (daysAfterPeak >= 0 && daysAfterPeak <= PEAK_DAY.closedDayCount) {
    return daysAfterPeak === 0 ? PEAK_DAY.batchCount : 0;
  }
  if (!isIrregular || daysAgo === 0) {
    return batchesPerDay;
  }

  const isClosed = daysAgo % CLOSED_DAY_INTERVAL === LAST_CLOSED_DAYS_AGO;
  return isClosed ? 0 : Math.round(batchesPerDay * random.nextBetween(0.8, 1.5));
}

/** Generates the batches of the day `daysAgo` days before `now`. None is later than `now`. */
export function generateDayBatches(
  dataset: Dataset,
  catalog: ShopCatalog,
  daysAgo: number,
  now: Date
): Batch[] {
  // Each day has its own seed, so shops of different ages have the same recent days.
  const random = createRandom(SEED * (daysAgo + 1));
  const batchCount = getBatchCount(dataset, daysAgo, random);
  const recipePool = times(
    Math.ceil(batchCount / catalog.recipes.length),
    () => catalog.recipes
  ).flat();
  const recipes = sortBy(recipePool, () => random.nextBetween(0, 1)).slice(0, batchCount);

  const midnight = startOfDay(subDays(now, daysAgo));
  const lastMinute = Math.min(CLOSING_MINUTE, differenceInMinutes(now, midnight));
  const firstMinute = Math.min(OPENING_MINUTE, lastMinute / 2);
  const intervalMinutes = (lastMinute - firstMinute) / batchCount;

  return recipes.map((recipe, index) => {
    const minute = Math.floor(firstMinute + intervalMinutes * random.nextBetween(index, index + 1));
    return generateBatch(recipe, addMinutes(midnight, minute), catalog, random);
  });
}
