import { expect, type Page } from '@playwright/test';

import { createFakeServices } from '../../test/fakes/create-fake-services';
import { seedStore, type SeedOptions } from '../../test/seed-store';

export interface OpenAppOptions extends SeedOptions {
  /** Local time in Europe/London, as `YYYY-MM-DDTHH:mm`. The clock runs on from it. */
  now?: string;
  /** The preview's query string, such as `fault=write`. */
  query?: string;
}

/** Opens the preview, by default for a user who has finished onboarding. */
export async function openApp(
  page: Page,
  { now, query = '', ...seedOptions }: OpenAppOptions = {},
) {
  const services = createFakeServices({ now });
  await seedStore(services, seedOptions);
  await page.clock.install({ time: services.clock.getTimestamp() });
  await page.addInitScript(
    (entries) => {
      // A reload must find what the app stored, not the seed.
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...services.storage.values],
  );
  await page.goto(`/?${query}`);
  await expect(page.getByRole('button', { name: 'Get help' }).last()).toBeVisible();
}
