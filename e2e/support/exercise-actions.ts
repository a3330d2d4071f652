import type { Page } from '@playwright/test';

import { openTab, pressButton } from './user-actions';

export async function openExercise(page: Page, title: string) {
  await openTab(page, 'Tools', 'Exercises');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Simulates playback with the screen locked: the audio and the clock advance without events. */
export async function advancePlayback(page: Page, positionSec: number) {
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 0;
  });
  await page.clock.fastForward(positionSec * 1000);
  await page.locator('video').evaluate((video: HTMLVideoElement, positionSec) => {
    video.currentTime = positionSec;
    video.playbackRate = 1;
  }, positionSec);
}
