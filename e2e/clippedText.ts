import type { Page } from '@playwright/test';

/**
 * Lists the visible texts that extend past the window or a box that encloses them, that are
 * truncated with an ellipsis, or that have a word broken across two lines.
 */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;

    function createRange(node: Text, start = 0, end = node.length) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    }

    function listWordRanges(node: Text) {
      return [...node.data.matchAll(/[^\s-]+/g)].map(({ 0: word, index }) =>
        createRange(node, index, index + word.length)
      );
    }

    function isBrokenAcrossLines(word: Range) {
      const lineTops = [...word.getClientRects()]
        .filter(({ width }) => width > 0)
        .map(({ top }) => top);
      return new Set(lineTops).size > 1;
    }

    function isOutsideAncestor(word: Range, element: HTMLElement) {
      const { left, right } = word.getBoundingClientRect();
      const { top, bottom } = element.getBoundingClientRect();
      let canScrollVertically = false;

      for (let box = element.parentElement; box; box = box.parentElement) {
        const { display, position, overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto') {
          return false;
        }
        canScrollVertically ||= overflowY === 'auto';

        const bounds = box.getBoundingClientRect();
        const horizontalExcess = Math.max(bounds.left - left, right - bounds.right);
        const verticalExcess = canScrollVertically
          ? 0
          : Math.max(bounds.top - top, bottom - bounds.bottom);
        if (display !== 'contents' && Math.max(horizontalExcess, verticalExcess) > TOLERANCE_PX) {
          return true;
        }
        // An absolute box such as a tooltip may extend past its parent, but not past the window.
        if (position === 'absolute') {
          return left < 0 || right > innerWidth;
        }
      }
      return false;
    }

    function isClipped(node: Text, element: HTMLElement) {
      const { overflowY, fontSize } = getComputedStyle(element);
      const hasHiddenLine =
        overflowY !== 'visible' &&
        element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
      const hasHiddenEnd =
        overflowY !== 'visible' && element.scrollWidth > element.clientWidth + TOLERANCE_PX;

      return (
        hasHiddenLine ||
        hasHiddenEnd ||
        listWordRanges(node).some(
          (word) => isBrokenAcrossLines(word) || isOutsideAncestor(word, element)
        )
      );
    }

    const topLayer = [...document.querySelectorAll('#root, [role=dialog]')].at(-1)!;
    return [...topLayer.querySelectorAll<HTMLElement>('[dir]:not(input, textarea)')]
      .filter((element) => element.checkVisibility())
      .filter(
        (element) => element.firstChild instanceof Text && isClipped(element.firstChild, element)
      )
      .map((element) => element.textContent);
  });
}
