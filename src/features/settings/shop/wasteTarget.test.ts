import range from 'lodash/range';

import { createI18n } from '@/i18n';

import { createWasteTargetSchema, formatWasteTargetInput, parseWasteTarget } from './wasteTarget';

const schema = createWasteTargetSchema(createI18n('en', String).t, '.');

it.each([
  ['5', 50],
  ['4.5', 45],
  ['4,5', 45],
  ['0.1', 1],
  ['100', 1000],
  ['२.५', 25],
])('accepts "%s" as %d permille', (text, expected) => {
  expect(parseWasteTarget(schema.validateSync(text), '.')).toBe(expected);
});

it.each([
  ['100.1', 'Up to 100%'],
  ['12345678', 'Up to 100%'],
  ['4.55', 'Up to 1 decimal place'],
  ['0', 'Must be more than 0'],
  ['-4', 'Must be more than 0'],
  ['five', 'Use digits only, like 12 or 1.5'],
])('rejects "%s" with "%s"', (text, expectedMessage) => {
  expect(() => schema.validateSync(text)).toThrow(expectedMessage);
});

it('parses the input text of every target back to that target', () => {
  const targets = range(1, 1001);

  const parsedTargets = targets.map((target) =>
    parseWasteTarget(formatWasteTargetInput(target, ','), ',')
  );

  expect(parsedTargets).toEqual(targets);
});
