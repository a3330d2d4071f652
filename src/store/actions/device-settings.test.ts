import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { createStore } from '../create-store';
import { setAppLockEnabled, setRegion } from './device-settings';

test('stores the region without a profile', () => {
  const services = createFakeServices();
  setRegion(createStore(services), 'IE');
  expect(createStore(services).state.deviceSettings).toEqual({ regionCode: 'IE' });
});

test('stores the app lock', () => {
  const services = createFakeServices();
  setAppLockEnabled(createStore(services), true);
  expect(createStore(services).state.deviceSettings).toEqual({ isAppLockEnabled: true });
});
