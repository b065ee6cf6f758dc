import fastCheck from 'fast-check';
import sumBy from 'lodash/sumBy';

import { MAX_QUANTITY } from './quantity';
import { BATCH_UNITS, type BatchUnit } from './units';
import {
  calculateBatchYield,
  calculateDayTotals,
  calculateUnitTotals,
  calculateYield,
  findMostUsedUnit,
  isAboveTarget,
} from './yield';

function buildSummary(
  unit: BatchUnit,
  quantityProduced = 1000,
  totalWaste = 0,
  producedDate = '2027-01-08'
) {
  return { unit, quantityProduced, totalWaste, producedDate };
}

const summariesArbitrary = fastCheck.array(
  fastCheck
    .tuple(
      fastCheck.constantFrom(...BATCH_UNITS),
      fastCheck.integer({ min: 1, max: MAX_QUANTITY }),
      fastCheck.nat()
    )
    .map(([unit, produced, waste]) => buildSummary(unit, produced, waste % (produced + 1)))
);

describe('calculateYield', () => {
  it.each([
    [200_000, 16_000, 80],
    [80_000, 23_000, 288],
    [16_000, 1000, 63],
    [1000, 0, 0],
    [0, 0, null],
    [160_000_000_000_000, 10_000_000_000_000, 63],
  ])('gives %i produced and %i wasted a permille of %p', (produced, totalWaste, expected) => {
    expect(calculateYield(produced, totalWaste).wastePermille).toBe(expected);
  });

  it('leaves exactly nothing of 0.3 kg after waste of 0.1 and 0.2', () => {
    const figures = calculateBatchYield({
      quantityProduced: 300,
      waste: [{ quantity: 100 }, { quantity: 200 }],
    });

    expect(figures).toEqual({ produced: 300, totalWaste: 300, netYield: 0, wastePermille: 1000 });
  });
});

describe('calculateUnitTotals', () => {
  it('keeps units apart, in display order', () => {
    const totals = calculateUnitTotals([
      buildSummary('pcs', 200_000, 16_000),
      buildSummary('kg', 10_000, 1000),
    ]);

    expect(totals).toMatchObject([
      { unit: 'kg', wastePermille: 100 },
      { unit: 'pcs', wastePermille: 80 },
    ]);
  });

  it('divides the summed waste by the summed quantity', () => {
    const totals = calculateUnitTotals([
      buildSummary('kg', 1000, 500),
      buildSummary('kg', 99_000, 500),
    ]);

    expect(totals).toMatchObject([{ wastePermille: 10 }]);
  });

  it('does not depend on the order of the batches', () => {
    fastCheck.assert(
      fastCheck.property(summariesArbitrary, (batches) => {
        expect(calculateUnitTotals([...batches].reverse())).toEqual(calculateUnitTotals(batches));
      })
    );
  });

  it('accounts for every produced thousandth as net yield or waste', () => {
    fastCheck.assert(
      fastCheck.property(summariesArbitrary, (batches) => {
        const accounted = sumBy(
          calculateUnitTotals(batches),
          (totals) => totals.netYield + totals.totalWaste
        );
        expect(accounted).toBe(sumBy(batches, 'quantityProduced'));
      })
    );
  });

  it('stays within half a permille of the exact ratio', () => {
    fastCheck.assert(
      fastCheck.property(summariesArbitrary, (batches) => {
        for (const { produced, totalWaste, wastePermille } of calculateUnitTotals(batches)) {
          expect(Math.abs(wastePermille! - (1000 * totalWaste) / produced)).toBeLessThanOrEqual(
            0.5
          );
        }
      })
    );
  });
});

it('calculateDayTotals gives a day without batches in the unit 0 produced and no percentage', () => {
  const batches = [buildSummary('kg', 2000, 100), buildSummary('pcs', 5000, 0, '2027-01-07')];

  expect(calculateDayTotals(batches, 'kg', ['2027-01-07', '2027-01-08'])).toMatchObject([
    { produced: 0, wastePermille: null },
    { produced: 2000, wastePermille: 50 },
  ]);
});

it.each([
  [['box', 'box', 'kg'], 'box'],
  [['box', 'tray', 'pcs'], 'pcs'],
  [[], null],
] as const)('findMostUsedUnit of %j is %p', (units, expected) => {
  expect(findMostUsedUnit(units.map((unit) => buildSummary(unit)))).toBe(expected);
});

it.each([
  [51, 50, true],
  [50, 50, false],
  [51, null, false],
  [null, 50, false],
])('isAboveTarget of %p with target %p is %p', (wastePermille, target, expected) => {
  expect(isAboveTarget(wastePermille, target)).toBe(expected);
});
