import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';
import { openTab, pressButton } from '../support/user-actions';

test('requests nothing outside its own origin', async ({ page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  await openApp(page, { query: 'fixture=sample' });
  await pressButton(page, /^Good/);
  await pressButton(page, 'Save');
  await openTab(page, 'Sessions', 'Progress', 'Goals', 'Journal', 'Milestones');
  await openTab(page, 'Tools', 'Assessments', 'Exercises');
  const audioRequest = page.waitForRequest(/\.mp3/);
  await pressButton(page, /Leaves on a stream/);
  await audioRequest;
  await pressButton(page, 'Get help');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Close');
  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export my data/);
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export/);
  await download;

  expect([...requestedOrigins]).toEqual([baseURL]);
});
