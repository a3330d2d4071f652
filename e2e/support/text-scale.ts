import type { Page } from '@playwright/test';

/**
 * Simulates the phone's text-size setting, which react-native-web fixes at 1. Like the phone, it
 * applies each element's `maxFontSizeMultiplier`; only the React tree has that prop, not the DOM.
 */
export function setTextScale(page: Page, scale: number) {
  return page.evaluate((scale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('#root [dir="auto"]')];
    for (const element of elements) {
      element.dataset.baseFontSize ??= getComputedStyle(element).fontSize;
      element.dataset.baseLineHeight ??= getComputedStyle(element).lineHeight;
    }
    for (const element of elements) {
      const factor = Math.min(scale, getMaxScale(element));
      const { baseFontSize, baseLineHeight } = element.dataset;
      element.style.fontSize = `${parseFloat(baseFontSize) * factor}px`;
      if (baseLineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(baseLineHeight) * factor}px`;
      }
    }
  }, scale);
}
