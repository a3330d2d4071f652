import { formatTimestamp } from '../src/services/local-time';
import { createStore } from '../src/store/create-store';
import { createFakeServices } from '../test/fakes/create-fake-services';
import { seedSampleData } from './sample-data';

/** Replaces the preview's storage with the sample data. */
export function loadSampleFixture(): void {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const services = createFakeServices({ now: formatTimestamp(Date.now()).slice(0, 16), timeZone });
  seedSampleData(createStore(services), services);
  localStorage.clear();
  for (const [key, value] of services.storage.values) localStorage.setItem(key, value);

  // With the parameter still in the URL, a reload would discard later changes.
  const url = new URL(location.href);
  url.searchParams.delete('fixture');
  history.replaceState(null, '', url);
}
