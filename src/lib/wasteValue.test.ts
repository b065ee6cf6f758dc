import { calculateWasteValue, resolveUnitValue, sumWasteValues } from './wasteValue';

it.each([
  [16_000, 1200, 19_200],
  [5, 100, 1],
  [16_000, null, null],
])('values %i thousandths at %p as %p minor units', (totalWaste, unitValue, expected) => {
  expect(calculateWasteValue({ totalWaste, unitValue })).toBe(expected);
});

describe('sumWasteValues', () => {
  it('counts the batches without a value separately', () => {
    const total = sumWasteValues([
      { totalWaste: 16_000, unitValue: 1200 },
      { totalWaste: 5000, unitValue: null },
    ]);

    expect(total).toEqual({ value: 19_200, unvaluedBatchCount: 1 });
  });

  it('returns null if no batch has a value', () => {
    expect(sumWasteValues([{ totalWaste: 5000, unitValue: null }])).toBeNull();
  });
});

describe('resolveUnitValue', () => {
  const sweet = { id: 'katli', defaultUnit: 'pcs', unitValue: 1500 } as const;

  it.each([
    ['a new batch in the default unit', 'pcs', null, 1500],
    ['a new batch in another unit', 'kg', null, null],
    [
      'an edit with the same sweet and unit',
      'pcs',
      { sweetId: 'katli', unit: 'pcs', unitValue: 1200 },
      1200,
    ],
    [
      'an edit of a batch without a value',
      'pcs',
      { sweetId: 'katli', unit: 'pcs', unitValue: null },
      null,
    ],
    [
      'an edit that changes the sweet',
      'pcs',
      { sweetId: 'peda', unit: 'pcs', unitValue: 900 },
      1500,
    ],
    [
      'an edit that changes the unit',
      'kg',
      { sweetId: 'katli', unit: 'pcs', unitValue: 1200 },
      null,
    ],
  ] as const)('resolves %s', (_title, unit, storedBatch, expected) => {
    expect(resolveUnitValue(sweet, unit, storedBatch)).toBe(expected);
  });
});
