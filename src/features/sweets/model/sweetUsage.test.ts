import { findBackfillOffer } from './sweetUsage';

const USAGE = { canDelete: false, unvaluedBatchCounts: { pcs: 3 } };
const UNVALUED = { defaultUnit: 'pcs', unitValue: null } as const;
const PER_PIECE = { defaultUnit: 'pcs', unitValue: 1200 } as const;
const PER_KG = { defaultUnit: 'kg', unitValue: 90_000 } as const;

it.each([
  { description: 'had no value', storedSweet: UNVALUED },
  { description: 'had a value in another unit', storedSweet: PER_KG },
])('returns an offer if the sweet $description', ({ storedSweet }) => {
  expect(findBackfillOffer(PER_PIECE, storedSweet, USAGE)).toEqual({
    unit: 'pcs',
    unitValue: 1200,
    batchCount: 3,
  });
});

it.each([
  { description: 'no value', sweet: UNVALUED, storedSweet: UNVALUED },
  {
    description: 'a changed value',
    sweet: { ...PER_PIECE, unitValue: 1500 },
    storedSweet: PER_PIECE,
  },
  { description: 'a unit without unvalued batches', sweet: PER_KG, storedSweet: UNVALUED },
])('returns no offer for $description', ({ sweet, storedSweet }) => {
  expect(findBackfillOffer(sweet, storedSweet, USAGE)).toBeNull();
});
