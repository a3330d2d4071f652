import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { saveSafetyPlan } from '../../src/store/actions/safety-plan';
import { createFakeServices } from '../fakes/create-fake-services';
import { flushUpdates, launchApp, renderApp, restartApp, resumeApp } from '../render-app';
import { seedStore } from '../seed-store';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  testOnAndroid,
  toggleSwitch,
} from '../user-actions';

const GREETING = 'Good morning, Sam';
const NAME_LABEL = 'First name or nickname';

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Wellbeing is locked' });

async function createServicesWithLock(result) {
  const services = createFakeServices();
  await seedStore(services, {
    profile: { nickname: 'Sam' },
    seed(store) {
      saveSafetyPlan(store, { reasons: ['My daughter'] });
      setAppLockEnabled(store, true);
    },
  });
  services.authentication.result = result;
  return services;
}

async function launchWithLock(result) {
  const services = await createServicesWithLock(result);
  await launchApp(services);
  return services;
}

/** Later prompts fail, so that a relock stays visible. */
async function launchUnlocked() {
  const services = await launchWithLock('success');
  services.authentication.result = 'failure';
  return services;
}

async function unlockApp(services) {
  services.authentication.result = 'success';
  await pressButton('Unlock');
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  test('hides the app before the first frame', async () => {
    const services = await createServicesWithLock('failure');
    // `launchApp` renders synchronously, and then waits for updates.
    const launch = launchApp(services);
    expect(screen.getByText(GREETING, { includeHiddenElements: true })).not.toBeVisible();
    await launch;
  });

  test('hides the app from screen readers while locked', async () => {
    await launchWithLock('failure');
    expect(screen.queryByText(GREETING)).not.toBeOnTheScreen();
  });

  test('prompts without a tap, and opens on success', async () => {
    await launchWithLock('success');
    expect(screen.getByText(GREETING)).toBeVisible();
  });

  test('opens when the phone has no screen lock', async () => {
    await launchWithLock('unavailable');
    expect(screen.getByText(GREETING)).toBeVisible();
  });

  test('stays locked when authentication throws', async () => {
    const services = await createServicesWithLock('success');
    services.authentication.error = new Error('simulated authentication error');
    await launchApp(services);
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('opens with Unlock after a failed prompt', async () => {
    const services = await launchWithLock('failure');
    await unlockApp(services);
    expect(screen.getByText(GREETING)).toBeVisible();
  });

  test('opens although capture protection fails', async () => {
    const services = await createServicesWithLock('success');
    services.display.error = new Error('simulated capture protection error');
    await launchApp(services);
    expect(screen.getByText(GREETING)).toBeVisible();
  });
});

describe('with unreadable device settings', () => {
  async function launchWithUnreadableSettings(result) {
    const services = await createServicesWithLock(result);
    services.storage.values.set('deviceSettings', '{"isAppLockEna');
    await launchApp(services);
    return services;
  }

  test('locks at launch', async () => {
    await launchWithUnreadableSettings('failure');
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('locks again after a restart', async () => {
    await restartApp(await launchWithUnreadableSettings('failure'));
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('opens when the phone has no screen lock', async () => {
    await launchWithUnreadableSettings('unavailable');
    expect(screen.getByText(GREETING)).toBeVisible();
  });

  test('explains on Today why the lock is on', async () => {
    await launchWithUnreadableSettings('success');
    expect(screen.getByText(/We turned the app lock on/)).toBeOnTheScreen();
  });
});

describe('while locked', () => {
  test('calls a crisis number', async () => {
    const services = await launchWithLock('failure');
    await pressButton('Get help');
    await pressButton(/^Call 999/);
    expect(services.telephony.dialledNumbers).toEqual(['999']);
  });

  test('omits the user’s plan from Crisis', async () => {
    await launchWithLock('failure');
    await pressButton('Get help');
    expect(screen.queryByText(/My daughter|My plan/)).not.toBeOnTheScreen();
  });

  test('does not prompt over Crisis on return from a call', async () => {
    const services = await launchWithLock('failure');
    await pressButton('Get help');
    await resumeApp(services);
    expect(services.authentication.promptMessages).toHaveLength(1);
  });

  test('does not prompt again on return from a cancelled passcode screen', async () => {
    const services = await createServicesWithLock('failure');
    const closePrompt = services.authentication.holdCalls();
    await launchApp(services);
    await flushUpdates(() => services.lifecycle.emit('background'));
    await flushUpdates(closePrompt);
    await flushUpdates(() => services.lifecycle.emit('active'));
    expect(services.authentication.promptMessages).toHaveLength(1);
  });

  test('is not bypassed by a tapped reminder', async () => {
    const services = await launchWithLock('failure');
    await flushUpdates(() => services.notifications.emitTap());
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'How are you?' })).not.toBeOnTheScreen();
  });

  test('announces nothing from the hidden screen', async () => {
    const services = await launchUnlocked();
    await pressButton('Settings');
    await toggleSwitch('Daily reminder');
    services.notifications.permission = 'denied';
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await resumeApp(services);
    expect(announce.mock.calls).toEqual([['It’s still locked. Tap Unlock to try again.']]);
  });

  testOnAndroid('leaves the app on Android Back, and keeps the hidden screen', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const services = await launchUnlocked();
    await pressButton('Settings');
    await resumeApp(services);
    await pressAndroidBack();
    await unlockApp(services);
    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  testOnAndroid('closes Crisis on Android Back', async () => {
    await launchWithLock('failure');
    await pressButton('Get help');
    await pressAndroidBack();
    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

describe('relocking', () => {
  test('locks on entering the background', async () => {
    const services = await launchUnlocked();
    await flushUpdates(() => services.lifecycle.emit('background'));
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('does not prompt while in the background', async () => {
    const services = await launchUnlocked();
    await flushUpdates(() => services.lifecycle.emit('background'));
    expect(services.authentication.promptMessages).toHaveLength(1);
  });

  test('prompts on return', async () => {
    const services = await launchUnlocked();
    await resumeApp(services);
    expect(services.authentication.promptMessages).toHaveLength(2);
  });

  test('does not lock when the app is only inactive', async () => {
    const services = await launchUnlocked();
    await flushUpdates(() => services.lifecycle.emit('inactive'));
    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('does not lock while the setting is off', async () => {
    const services = await renderApp();
    await flushUpdates(() => services.lifecycle.emit('background'));
    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    const services = await launchUnlocked();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await resumeApp(services);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('returns to the same screen with typed text intact', async () => {
    const services = await launchUnlocked();
    await pressButton('Settings');
    await pressButton('Name, Sam');
    await enterText(NAME_LABEL, 'Alex');
    await resumeApp(services);
    await unlockApp(services);
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Alex');
  });
});

describe('system UI', () => {
  const SYSTEM_UI_OPENERS = {
    async 'share sheet'({ files }) {
      const close = files.holdCalls();
      await pressButton('Export my data');
      await pressButton('Export file');
      return close;
    },
    async 'file picker'({ files }) {
      const close = files.holdCalls();
      await pressButton('Restore from a file');
      await pressButton('Choose a file');
      return close;
    },
    async 'permission prompt'({ notifications }) {
      const close = notifications.holdCalls('requestPermission');
      await toggleSwitch('Daily reminder');
      return close;
    },
    async 'authentication prompt'({ authentication }) {
      const close = authentication.holdCalls();
      await toggleSwitch('Lock the app');
      return close;
    },
  };

  /** Follows Android's order of events: `background`, the result, then `active`. */
  async function visitSystemUi(name, duration) {
    const services = await launchUnlocked();
    await pressButton('Settings');
    const close = await SYSTEM_UI_OPENERS[name](services);
    await flushUpdates(() => services.lifecycle.emit('background'));
    services.clock.advance(duration);
    await flushUpdates(close);
    await flushUpdates(() => services.lifecycle.emit('active'));
    return services;
  }

  test.each(Object.keys(SYSTEM_UI_OPENERS))('does not lock for the %s', async (name) => {
    await visitSystemUi(name, { seconds: 120 });
    expect(queryLockScreen()).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go back' })).toBeVisible();
  });

  test('locks after more than two minutes in the share sheet', async () => {
    await visitSystemUi('share sheet', { seconds: 121 });
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('locks when the clock is set back during the share sheet', async () => {
    await visitSystemUi('share sheet', { hours: -1 });
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('locks on the next background after the share sheet has closed', async () => {
    const services = await visitSystemUi('share sheet', { seconds: 5 });
    await resumeApp(services);
    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
