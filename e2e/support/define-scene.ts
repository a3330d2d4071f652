import { expect, test, type Page } from '@playwright/test';

import { openApp, type OpenAppOptions } from './open-app';
import { findAccessibilityViolations, findClippedWords } from './page-checks';
import { setTextScale } from './text-scale';

const DISPLAYS = {
  standard: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 568 }, textScale: 1 },
  'large-text': { viewport: { width: 320, height: 568 }, textScale: 2 },
};

const ALL_VARIANTS = Object.keys(DISPLAYS).flatMap((display) => [
  { display, colorScheme: 'light' },
  { display, colorScheme: 'dark' },
]);

// `npm test` checks both schemes and both extremes of size; `npm run screenshots` checks all six.
const TEST_VARIANTS = [ALL_VARIANTS.at(0), ALL_VARIANTS.at(-1)];

const MAX_PAGE_COUNT = 4;

interface Scene extends OpenAppOptions {
  /** Brings the app from its first screen to the state that the scene shows. */
  navigate?: (page: Page) => Promise<unknown>;
  /** Text that proves that the state was reached. */
  expectedText: string | RegExp;
}

/** Waits until images have loaded and no element has moved or faded for several frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    const readLayout = () =>
      [...document.querySelectorAll('[role], h1')]
        .map((element) => element.getBoundingClientRect().top + getComputedStyle(element).opacity)
        .join();

    let layout = '';
    for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT; frameCount++) {
      await new Promise(requestAnimationFrame);
      const hasLoadedImages = [...document.images].every((image) => image.complete);
      if (!hasLoadedImages || readLayout() !== layout) frameCount = 0;
      layout = readLayout();
    }
  });
}

/** Scrolls the top screen or sheet to `pageIndex`, and returns whether that moved it down. */
function scrollToPage(page: Page, pageIndex: number) {
  return page.evaluate((pageIndex) => {
    const scrollView = [...document.querySelectorAll('#root div')].find(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!scrollView) return false;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop = pageIndex * scrollView.clientHeight * 0.8;
    return scrollView.scrollTop > previousOffset + 40;
  }, pageIndex);
}

async function saveScreenshots(page: Page, basePath: string, pageCount: number) {
  await page.screenshot({ path: `${basePath}.png` });
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
    if (!(await scrollToPage(page, pageIndex))) break;
    await waitForStableLayout(page);
    await page.screenshot({ path: `${basePath}-${pageIndex + 1}.png` });
  }
}

/** Defines one screen state. Both projects check it, and `screenshots` also saves its images. */
export function defineScene(name: string, { navigate, expectedText, ...options }: Scene) {
  test(name, async ({ page }, { project }) => {
    const isSavingScreenshots = project.name === 'screenshots';
    await openApp(page, options);
    await navigate?.(page);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();

    const helpButton = page.getByRole('button', { name: 'Get help', exact: true });
    const crisisHeading = page.getByRole('heading', { name: 'Get help now' });
    await expect(helpButton.or(crisisHeading)).toBeVisible();

    for (const { display, colorScheme } of isSavingScreenshots ? ALL_VARIANTS : TEST_VARIANTS) {
      const variantName = `${display}-${colorScheme}`;
      // Chromium drops the change event if a render reads the media query during the change.
      await waitForStableLayout(page);
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(DISPLAYS[display].viewport);
      await waitForStableLayout(page);
      await setTextScale(page, DISPLAYS[display].textScale);
      await scrollToPage(page, 0);
      await waitForStableLayout(page);
      expect.soft(await findAccessibilityViolations(page), variantName).toEqual([]);
      expect.soft(await findClippedWords(page), `clipped words in ${variantName}`).toEqual([]);
      if (isSavingScreenshots) {
        const pageCount = colorScheme === 'light' && display !== 'small' ? MAX_PAGE_COUNT : 1;
        await saveScreenshots(page, `screenshots/${name}/${variantName}`, pageCount);
      }
    }
  });
}
