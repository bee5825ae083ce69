import AxeBuilder from '@axe-core/playwright';

/** Returns the texts that extend past the screen's edge, outside any container that scrolls sideways. */
export function findOverflowingTexts(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element))
      .map((element) => `overflows the screen: ${element.textContent.slice(0, 60)}`);
  });
}

/** Returns the texts that an ancestor with hidden overflow cuts, or that are larger than their parent. */
export function findClippedTexts(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ];

    function isClipped(element, { overflow, start, end }) {
      const bounds = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor !== document.body; ancestor = ancestor.parentElement) {
        const overflowValue = getComputedStyle(ancestor)[overflow];
        if (overflowValue === 'auto' || overflowValue === 'scroll') return false;
        const isBoundingParent =
          ancestor === element.parentElement && getComputedStyle(element).position !== 'absolute';
        if (overflowValue === 'visible' && !isBoundingParent) continue;
        const limits = ancestor.getBoundingClientRect();
        if (bounds[start] < limits[start] - TOLERANCE_PX || bounds[end] > limits[end] + TOLERANCE_PX) return true;
      }
      return false;
    }

    return [...document.querySelectorAll('div[dir="auto"], h1[dir="auto"]')]
      .filter((element) => element.textContent && element.checkVisibility({ opacityProperty: true }))
      .filter((element) => AXES.some((axis) => isClipped(element, axis)))
      .map((element) => `clipped: ${element.textContent.slice(0, 60)}`);
  });
}

/** Returns the words of up to 14 letters that wrap in the middle, because their container is too narrow. */
export function findSplitWords(page) {
  return page.evaluate(() => {
    const splitWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const { 0: word, index } of node.data.matchAll(/(?<!\S)\p{L}{2,14}(?=[.,:?!]?(\s|$))/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lineTops.size > 1) splitWords.push(`split across lines: ${word}`);
      }
    }
    return splitWords;
  });
}

export async function findAccessibilityProblems(page) {
  // Screen readers on a phone use neither the document's metadata nor keyboard focus.
  const browserOnlyRules = ['document-title', 'html-has-lang', 'scrollable-region-focusable', 'aria-hidden-focus'];
  // A spoken label can differ from the visible text, such as "Chat, 3 unread" for a tab with a badge.
  const disabledRules = [...browserOnlyRules, 'label-content-name-mismatch'];
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(disabledRules).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}
