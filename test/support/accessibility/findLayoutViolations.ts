import type { Page } from '@playwright/test';

/** Returns one line for each visible text that overflows, is truncated or wraps within a word. */
export function findLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    /** A longer word, such as a URL, may wrap anywhere. */
    const MAX_WORD_LENGTH = 12;

    function createRange(node: Node, startOffset: number, length: number): Range {
      const range = new Range();
      range.setStart(node, startOffset);
      range.setEnd(node, startOffset + length);
      return range;
    }

    function isClipped(node: Text): boolean {
      const text = createRange(node, 0, node.data.trimEnd().length).getBoundingClientRect();
      let isScrollable = false;
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY, backgroundColor } = getComputedStyle(element);
        const isBoundary = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
        if (!isBoundary) continue;
        isScrollable ||= overflowY === 'auto';
        const box = element.getBoundingClientRect();
        const excessX = Math.max(box.left - text.left, text.right - box.right);
        const excessY = isScrollable ? 0 : text.bottom - box.bottom;
        if (Math.max(excessX, excessY) > TOLERANCE_PX) return true;
      }
      return false;
    }

    function hasWrappedWord(node: Text): boolean {
      return [...node.data.matchAll(/[^\s-]+/g)].some(
        ({ 0: word, index }) =>
          word.length <= MAX_WORD_LENGTH &&
          createRange(node, index, word.length).getClientRects().length > 1,
      );
    }

    const violations: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (node.data.trim() === '' || !node.parentElement?.checkVisibility()) continue;
      if (isClipped(node)) violations.push(`clipped text: ${node.data}`);
      if (hasWrappedWord(node)) violations.push(`wrapped word: ${node.data}`);
    }
    for (const input of document.querySelectorAll('input[inputmode=decimal]')) {
      if (input.scrollWidth > input.clientWidth + TOLERANCE_PX) {
        violations.push(`clipped number: ${input.ariaLabel}`);
      }
    }
    return violations;
  });
}
