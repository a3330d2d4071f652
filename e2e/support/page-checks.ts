import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/** Returns each word that is outside the window or, if it is of ordinary length, split over lines. */
export function findClippedWords(page: Page) {
  return page.evaluate(() => {
    const MAX_ORDINARY_WORD_LENGTH = 16;
    const clippedWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\p{N}’]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        const isSplit = rects.length > 1 && word.length <= MAX_ORDINARY_WORD_LENGTH;
        const isOutside = rects.some(({ left, right }) => left < 0 || right > innerWidth);
        if (isSplit || isOutside) clippedWords.push(word);
      }
    }
    return clippedWords;
  });
}
