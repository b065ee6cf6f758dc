import { changeDefaultUnit, createNewValues, toSweetInput } from './formValues';

describe('toSweetInput', () => {
  it.each([
    { text: '12', expected: 1200 },
    { text: '0.07', expected: 7 },
    { text: '1,200.50', expected: 120_050 },
    { text: '१२.५', expected: 1250 },
    { text: '999999.99', expected: 99_999_999 },
    { text: '', expected: null },
  ])('converts the value $text to $expected minor units', ({ text, expected }) => {
    const values = { ...createNewValues('Peda'), unitValue: text };

    expect(toSweetInput(values, '.').unitValue).toBe(expected);
  });
});

describe('changeDefaultUnit', () => {
  const values = { defaultUnit: 'pcs', unitValue: '12', otherUnitValues: { kg: '900' } } as const;

  it.each([
    { defaultUnit: 'box', unitValue: '', otherUnitValues: { kg: '900', pcs: '12' } },
    { defaultUnit: 'kg', unitValue: '900', otherUnitValues: { pcs: '12' } },
    { defaultUnit: 'pcs', unitValue: '12', otherUnitValues: { kg: '900' } },
  ] as const)('gives $defaultUnit its own value, "$unitValue"', (expected) => {
    expect(changeDefaultUnit(values, expected.defaultUnit)).toEqual(expected);
  });
});
