import fastCheck from 'fast-check';
import range from 'lodash/range';

import {
  calculateAxisMaximum,
  calculateTooltipSpan,
  calculateTooltipTop,
  findDayIndex,
  isDayLabeled,
} from './chartGeometry';

describe('calculateAxisMaximum', () => {
  it.each([
    ['76 kg', 76_000, 1, 80_000],
    ['0.25 kg', 250, 1, 300],
    ['1 tray', 1000, 1000, 2000],
    ['5 trays', 5000, 1000, 6000],
    ['a seven-digit total', 1_877_300_909, 1, 2_000_000_000],
    ['no waste', 0, 10, 20],
    ['100% waste', 1000, 10, 1000],
  ])('fits %s', (_description, maxValue, resolution, expected) => {
    expect(calculateAxisMaximum(maxValue, resolution)).toBe(expected);
  });

  it('is never below maxValue and never more than twice it', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.integer({ min: 1 }), (maxValue) => {
        const axisMaximum = calculateAxisMaximum(maxValue, 1);

        expect(axisMaximum).toBeGreaterThanOrEqual(maxValue);
        expect(axisMaximum).toBeLessThanOrEqual(2 * maxValue);
      })
    );
  });
});

describe('findDayIndex', () => {
  it.each([
    [-20, 0],
    [7.9, 0],
    [8, 1],
    [239, 29],
    [300, 29],
  ])('maps x = %d to column %d of 30 columns of 8 dp', (x, expected) => {
    expect(findDayIndex(x, 8, 30)).toBe(expected);
  });
});

describe('isDayLabeled', () => {
  it('labels every wide column', () => {
    expect(range(7).filter((index) => isDayLabeled(index, 34, 7))).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('labels every fourth column of 8 dp, including the last', () => {
    expect(range(30).filter((index) => isDayLabeled(index, 8, 30))).toEqual([
      1, 5, 9, 13, 17, 21, 25, 29,
    ]);
  });
});

describe('calculateTooltipSpan', () => {
  const bounds = { left: -50, width: 300 };

  it.each([
    ['right of the first column', 0, { left: 14, width: 196 }],
    ['left of the last column', 230, { left: 30, width: 196 }],
    ['narrowed beside a middle column', 100, { left: -50, width: 146 }],
  ])('is %s', (_description, left, expected) => {
    expect(calculateTooltipSpan({ left, width: 10 }, bounds, 196)).toEqual(expected);
  });
});

describe('calculateTooltipTop', () => {
  it.each([
    ['stays at the top of a visible plot', -200, 0],
    ['moves up if the bottom of the plot is hidden', -450, -104],
    ['moves down if the top of the plot is hidden', 60, 64],
  ])('%s', (_description, top, expected) => {
    expect(calculateTooltipTop(150, { top, height: 500 })).toBe(expected);
  });
});
