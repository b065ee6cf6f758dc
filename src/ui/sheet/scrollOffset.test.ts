import { calculateScrollOffset } from './scrollOffset';

it.each([
  ['keeps the offset for a visible target', { top: 100, height: 400 }, 250, 100],
  ['scrolls down to a target under the viewport', { top: 0, height: 300 }, 600, 422],
  ['scrolls up to a target above the viewport', { top: 500, height: 300 }, 200, 128],
  ['centers a target in a viewport with no room for margins', { top: 0, height: 100 }, 600, 575],
  ['does not scroll above the content', { top: 500, height: 300 }, 10, 0],
])('%s', (_title, viewport, targetTop, expected) => {
  expect(calculateScrollOffset(viewport, { top: targetTop, height: 50 })).toBe(expected);
});
