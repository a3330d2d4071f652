import { screen } from '@testing-library/react-native';

import { skills } from '../../src/content/skills';
import { flattenMonths } from '../../src/domain/by-month';
import { savePersonalValues } from '../../src/store/actions/personal-values';
import { advanceTimers, flushUpdates, readStoredState, renderApp } from '../render-app';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  testOnAndroid,
} from '../user-actions';

const WITHDRAWAL_LINK = /Signs of withdrawal/;

const getHeading = (name) => screen.getByRole('heading', { name });
const getTimer = () => screen.getByRole('timer');
const readLogs = (services) => flattenMonths(readStoredState(services).practiceLogs);

async function startSkill(title = 'Anchor points', options = {}) {
  const services = await renderApp(options);
  await openTab('Tools');
  await pressButton(new RegExp(`^(Start )?${title}`));
  return services;
}

test.each(skills)('logs "$title" when its time is up', async ({ id, title, durationSec }) => {
  const services = await startSkill(title);
  services.clock.advance({ seconds: durationSec });
  await advanceTimers(services, 1);
  expect(readLogs(services)).toMatchObject([{ kind: 'skill', refId: id }]);
});

describe('the timer', () => {
  test('starts at once', async () => {
    const services = await startSkill();
    await advanceTimers(services, 5);
    expect(getTimer()).toHaveTextContent('0:55');
  });

  test('follows the clock when ticks are late', async () => {
    const services = await startSkill();
    services.clock.advance({ seconds: 35 });
    await advanceTimers(services, 1);
    expect(getTimer()).toHaveTextContent('0:24');
  });

  test('moves to the next step by itself', async () => {
    const services = await startSkill();
    await advanceTimers(services, 20);
    expect(getHeading('Breathe')).toBeOnTheScreen();
  });

  test('plays a haptic when the step changes', async () => {
    const services = await startSkill();
    services.haptics.played.length = 0;
    await advanceTimers(services, 20);
    expect(services.haptics.played).toEqual(['selection']);
  });

  test('skips the rest of a step on "Next step"', async () => {
    await startSkill();
    await pressButton('Next step');
    expect(getTimer()).toHaveTextContent('0:40');
  });

  test('excludes the time between Pause and Resume', async () => {
    const services = await startSkill();
    await pressButton('Pause');
    await advanceTimers(services, 30);
    await pressButton('Resume');
    await advanceTimers(services, 5);
    expect(getTimer()).toHaveTextContent('0:55');
  });

  test('pauses while Crisis covers it', async () => {
    const services = await startSkill();
    await pressButton('Get help');
    await advanceTimers(services, 90);
    await pressButton('Go back');
    expect(getTimer()).toHaveTextContent('1:00');
  });

  test('pauses when the app moves to the background', async () => {
    const services = await startSkill();
    await flushUpdates(() => services.lifecycle.emit('background'));
    await advanceTimers(services, 90);
    await flushUpdates(() => services.lifecycle.emit('active'));
    expect(getTimer()).toHaveTextContent('1:00');
  });

  test('keeps the screen awake while it runs', async () => {
    const services = await startSkill();
    expect(services.display.wakeLockCount).toBe(1);
  });

  test.each(['Pause', 'Close'])('lets the screen sleep after "%s"', async (name) => {
    const services = await startSkill();
    await pressButton(name);
    expect(services.display.wakeLockCount).toBe(0);
  });

  test('cues the out-breath after four seconds', async () => {
    const services = await startSkill('Slow breathing');
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    await advanceTimers(services, 4);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  testOnAndroid('goes back one step on Back', async () => {
    await startSkill();
    await pressButton('Next step');
    await pressAndroidBack();
    expect(getHeading('Notice')).toBeOnTheScreen();
  });
});

describe('the practice log', () => {
  test('is not written when the skill is closed early', async () => {
    const services = await startSkill();
    await advanceTimers(services, 59);
    await pressButton('Close');
    expect(readLogs(services)).toEqual([]);
  });

  test('is written once on a double tap of Finish', async () => {
    const services = await startSkill();
    await advanceTimers(services, 45);
    await pressButtonTwice('Finish');
    expect(readLogs(services)).toHaveLength(1);
  });

  test('is written for each run', async () => {
    const services = await startSkill();
    await advanceTimers(services, 60);
    await pressButton('Go again');
    await advanceTimers(services, 60);
    expect(readLogs(services)).toHaveLength(2);
  });

  test('is not reported as saved after a failed write', async () => {
    const services = await startSkill();
    services.storage.failWrites();
    await advanceTimers(services, 60);
    expect(screen.queryByText('Saved to your practice history')).not.toBeOnTheScreen();
  });

  test('is reported as saved after Retry', async () => {
    const services = await startSkill();
    services.storage.failWrites();
    await advanceTimers(services, 60);
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.getByText('Saved to your practice history')).toBeOnTheScreen();
  });
});

describe('the urge skill', () => {
  async function finishUrgeSkill(services) {
    services.clock.advance({ minutes: 3 });
    await advanceTimers(services, 1);
  }

  async function startFromOnboarding() {
    const services = await renderApp({ profile: null });
    await pressButton('Get help');
    await pressButton(/^Having an urge\?/);
    return services;
  }

  test('starts with one tap from Today', async () => {
    await renderApp();
    await pressButton('Having an urge?');
    expect(getHeading('Name it')).toBeOnTheScreen();
  });

  test('shows the personal values', async () => {
    await startSkill('Ride the urge', { seed: (store) => savePersonalValues(store, ['My dog']) });
    expect(screen.getByText('My dog')).toBeOnTheScreen();
  });

  test('closes with "Still strong?"', async () => {
    await finishUrgeSkill(await startSkill('Ride the urge'));
    expect(getHeading('Still strong?')).toBeOnTheScreen();
  });

  test('closes on "Done for now"', async () => {
    await finishUrgeSkill(await startSkill('Ride the urge'));
    await pressButton('Done for now');
    expect(screen.getByRole('tab', { name: 'Tools' })).toBeSelected();
  });

  test.each([
    ['Go again', 'Name it'],
    ['Call someone', 'Get help now'],
    ['Open My plan', 'My plan'],
  ])('leads from "%s" to "%s"', async (buttonName, heading) => {
    await finishUrgeSkill(await startSkill('Ride the urge'));
    await pressButton(buttonName);
    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('runs to its end without a profile', async () => {
    await finishUrgeSkill(await startFromOnboarding());
    expect(getHeading('Still strong?')).toBeOnTheScreen();
  });

  test('does not offer the plan without a profile', async () => {
    await finishUrgeSkill(await startFromOnboarding());
    expect(screen.queryByRole('button', { name: 'Open My plan' })).not.toBeOnTheScreen();
  });
});

test.each(['Ride the urge', 'Slow breathing'])(
  '"%s" links to Crisis with the withdrawal signs first',
  async (title) => {
    await startSkill(title);
    await pressButton(WITHDRAWAL_LINK);
    const [firstGuide] = screen.getAllByRole('heading', { name: /^Signs of/ });
    expect(firstGuide).toHaveTextContent('Signs of dangerous withdrawal');
  },
);
