import fastCheck from 'fast-check';

import { formatDecimalInput, MAX_QUANTITY, parseDecimal, parseQuantity } from './quantity';

describe('parseQuantity', () => {
  it.each([
    ['1.005', 'kg', 1005],
    ['1,5', 'kg', 1500],
    ['.5', 'kg', 500],
    ['5.', 'kg', 5000],
    [' 5 ', 'kg', 5000],
    ['0,250', 'kg', 250],
    ['1.2340', 'kg', 1234],
    ['१२.५', 'kg', 12_500],
    ['২০০', 'pcs', 200_000],
    ['૧૫', 'pcs', 15_000],
    ['١٢٫٥', 'kg', 12_500],
    ['12.0', 'pcs', 12_000],
    ['007', 'box', 7000],
    ['1,23,456', 'pcs', 123_456_000],
    ['1,200.5', 'g', 1_200_500],
    ['1 200', 'pcs', 1_200_000],
    ['999999.999', 'kg', 999_999_999],
  ] as const)('parses "%s" %s as %i thousandths', (text, unit, expected) => {
    expect(parseQuantity(text, unit, '.')).toEqual({ value: expected });
  });

  it.each([
    ['', 'required'],
    ['.', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['12kg', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1 2', 'notANumber'],
    ['1.250,', 'notANumber'],
    ['1,250.', 'notANumber'],
    ['2.500,5', 'notANumber'],
    ['1.25.000', 'notANumber'],
    ['1/2', 'fraction'],
    ['1½', 'fraction'],
    ['-4', 'notPositive'],
    ['0', 'notPositive'],
    ['1.2345', 'tooPrecise'],
    ['0.0001', 'tooPrecise'],
    ['1000000', 'tooLarge'],
  ])('rejects "%s" kg as %s', (text, expectedCode) => {
    expect(parseQuantity(text, 'kg', '.').error?.code).toBe(expectedCode);
  });

  it.each(['pcs', 'tray', 'box'] as const)('rejects 12.5 %s as not whole', (unit) => {
    expect(parseQuantity('12.5', unit, '.')).toEqual({ error: { code: 'notWhole' } });
  });

  it('parses "1,200" as 1.2 where the decimal separator is a comma', () => {
    expect(parseQuantity('1,200', 'kg', ',')).toEqual({ value: 1200 });
  });

  it.each([
    ['1,200', '.', '1.2'],
    ['1.200', ',', '1,2'],
  ] as const)(
    'rejects "%s" as ambiguous where the separator is "%s"',
    (text, separator, asDecimal) => {
      expect(parseQuantity(text, 'kg', separator).error).toEqual({
        code: 'ambiguous',
        asInteger: '1200',
        asDecimal,
      });
    }
  );

  it('parses every formatted quantity back to the same value', () => {
    fastCheck.assert(
      fastCheck.property(
        fastCheck.integer({ min: 1, max: MAX_QUANTITY }),
        fastCheck.constantFrom('.', ','),
        (value, separator) => {
          expect(parseQuantity(formatDecimalInput(value, separator), 'kg', separator)).toEqual({
            value,
          });
        }
      ),
      { numRuns: 2000 }
    );
  });

  it('returns an error or a whole quantity within the limits for any text in pcs', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.stringMatching(/^[0-9.,e -]{0,9}$/), (text) => {
        const { value, error } = parseQuantity(text, 'pcs', '.');
        expect(
          error !== undefined || (value > 0 && value <= MAX_QUANTITY && value % 1000 === 0)
        ).toBe(true);
      }),
      { numRuns: 2000 }
    );
  });
});

it('parseDecimal names the permitted number of decimal places', () => {
  expect(parseDecimal('12.505', 2, '.').error).toEqual({ code: 'tooPrecise', decimalPlaces: 2 });
});
