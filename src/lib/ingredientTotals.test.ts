import { calculateIngredientTotals, convertToDisplayAmount } from './ingredientTotals';

describe('calculateIngredientTotals', () => {
  it('sums 500 g and 1.5 kg as 2000 g', () => {
    const totals = calculateIngredientTotals([
      { ingredientId: 'ghee', amount: 500_000, unit: 'g' },
      { ingredientId: 'ghee', amount: 1500, unit: 'kg' },
    ]);

    expect(totals).toEqual([{ ingredientId: 'ghee', amount: 2_000_000, unit: 'g' }]);
  });

  it('keeps a fraction of a ml that is added to litres', () => {
    const totals = calculateIngredientTotals([
      { ingredientId: 'milk', amount: 2000, unit: 'l' },
      { ingredientId: 'milk', amount: 250, unit: 'ml' },
    ]);

    expect(totals).toEqual([{ ingredientId: 'milk', amount: 2_000_250, unit: 'ml' }]);
  });

  it('never combines mass, volume and pieces of one ingredient', () => {
    const totals = calculateIngredientTotals([
      { ingredientId: 'ghee', amount: 3000, unit: 'pcs' },
      { ingredientId: 'ghee', amount: 2000, unit: 'l' },
      { ingredientId: 'ghee', amount: 1000, unit: 'kg' },
    ]);

    expect(totals).toEqual([
      { ingredientId: 'ghee', amount: 1_000_000, unit: 'g' },
      { ingredientId: 'ghee', amount: 2_000_000, unit: 'ml' },
      { ingredientId: 'ghee', amount: 3000, unit: 'pcs' },
    ]);
  });

  it('puts the largest total of a dimension first', () => {
    const totals = calculateIngredientTotals([
      { ingredientId: 'spices', amount: 900_000, unit: 'g' },
      { ingredientId: 'sugar', amount: 1000, unit: 'kg' },
    ]);

    expect(totals.map((total) => total.ingredientId)).toEqual(['sugar', 'spices']);
  });
});

describe('convertToDisplayAmount', () => {
  it.each([
    [999_999, 'g', 999_999, 'g'],
    [1_000_000, 'g', 1000, 'kg'],
    [1_000_499, 'g', 1000, 'kg'],
    [1_000_500, 'g', 1001, 'kg'],
    [750_000, 'ml', 750_000, 'ml'],
    [2_500_000, 'ml', 2500, 'l'],
    [1_200_000, 'pcs', 1_200_000, 'pcs'],
  ] as const)('shows %d thousandths of %s as %d of %s', (amount, unit, expected, expectedUnit) => {
    expect(convertToDisplayAmount({ amount, unit })).toEqual({
      amount: expected,
      unit: expectedUnit,
    });
  });
});
