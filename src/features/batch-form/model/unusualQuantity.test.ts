import { calculateMedianQuantity, isUnusualQuantity } from './unusualQuantity';

it.each([
  [[], null],
  [[9000, 100_000, 20_000], 20_000],
  [[4000, 1000, 2000, 900_000], 3000],
])('calculates the median of %j as %p', (quantities, expected) => {
  expect(calculateMedianQuantity(quantities)).toBe(expected);
});

it.each([
  [2000, true],
  [1999, false],
  [21, false],
  [20, true],
])('classifies %i against a median of 200 as unusual: %p', (quantity, expected) => {
  expect(isUnusualQuantity(quantity, 200)).toBe(expected);
});
