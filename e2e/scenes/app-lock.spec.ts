import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { defineScene } from '../support/define-scene';

defineScene('app-lock', {
  profile: { nickname: 'Sam', recoveryStartDate: '2026-11-28' },
  query: 'authentication=failure',
  seed: (store) => setAppLockEnabled(store, true),
  expectedText: 'It’s still locked',
});
