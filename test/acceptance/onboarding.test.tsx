import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { quotes } from '../../src/content/quotes';
import { safetyFacts } from '../../src/content/safety-facts';
import { getDailyQuoteIndex } from '../../src/domain/daily-quote';
import { flushUpdates, readStoredState, renderApp, restartApp } from '../render-app';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

const NAME_LABEL = 'First name or nickname';

const STEP_TITLES = {
  safety: 'Your safety first',
  nickname: 'What shall we call you?',
  startDate: 'Would you like to count your days?',
  mode: 'How will you use the app?',
  week: 'Which week is your group on?',
  reminder: 'A daily reminder?',
};

const pressNext = () => pressButton(/^(Next|I understand)$/);

async function advanceToStep(stepId: keyof typeof STEP_TITLES) {
  const MAX_STEP_COUNT = 9;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    if (screen.queryByRole('heading', { name: STEP_TITLES[stepId] })) return;
    await pressNext();
  }
  throw new Error(`step ${stepId} was not reached`);
}

async function renderStep(stepId: keyof typeof STEP_TITLES) {
  const services = await renderApp({ profile: null });
  await advanceToStep(stepId);
  return services;
}

async function finishWithoutReminder() {
  await advanceToStep('reminder');
  await pressButton('No reminder');
}

async function selectStartDate(services, date) {
  await pressButton(/^Recovery start date/);
  await flushUpdates(() => services.picker.select(date));
}

test('acceptance check 1: a new install reaches Today with a quote, the mood prompt, no counter and an empty focus', async () => {
  await renderApp({ profile: null, now: '2027-01-14T09:30' });
  await finishWithoutReminder();
  const quote = quotes[getDailyQuoteIndex('2027-01-14', quotes.length)];
  expect(screen.getByText(quote.text)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'How are you today?' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /days? in recovery/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/^Nothing set yet/)).toBeOnTheScreen();
});

describe('introduction', () => {
  test('says on the first card that the app is not an emergency service', async () => {
    await renderApp({ profile: null });
    expect(screen.getByText('This app is not an emergency service.')).toBeOnTheScreen();
  });

  test('has three cards', async () => {
    await renderApp({ profile: null });
    await pressNext();
    await pressNext();
    expect(screen.getByRole('img', { name: 'Card 3 of 3' })).toBeOnTheScreen();
  });

  test('is followed by the withdrawal warning', async () => {
    await renderStep('safety');
    expect(screen.getByText(safetyFacts.withdrawalWarning.text)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('announces each step', async () => {
    await renderStep('safety');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(STEP_TITLES.safety);
  });

  testOnAndroid('goes back one step on Android Back', async () => {
    await renderStep('nickname');
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: STEP_TITLES.safety })).toBeOnTheScreen();
  });

  testOnAndroid('keeps its step when Android Back closes Crisis', async () => {
    await renderStep('nickname');
    await pressButton('Get help');
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: STEP_TITLES.nickname })).toBeOnTheScreen();
  });

  test('keeps the typed name after going back to its step', async () => {
    await renderStep('nickname');
    await enterText(NAME_LABEL, 'Sam');
    await pressNext();
    await pressButton('Go back');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Sam');
  });

  test('keeps the typed name after Get help', async () => {
    await renderStep('nickname');
    await enterText(NAME_LABEL, 'Sam');
    await pressButton('Get help');
    await pressButton('Go back');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Sam');
  });

  test('skips the week in self-help mode', async () => {
    await renderStep('mode');
    await pressNext();
    expect(screen.getByRole('heading', { name: STEP_TITLES.reminder })).toBeOnTheScreen();
  });

  test('does not run again after a restart', async () => {
    const services = await renderApp({ profile: null });
    await finishWithoutReminder();
    await restartApp(services);
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('stores the trimmed name', async () => {
    const services = await renderStep('nickname');
    await enterText(NAME_LABEL, '  Siân ');
    await finishWithoutReminder();
    expect(readStoredState(services).profile.nickname).toBe('Siân');
  });

  test('stays on a name of 31 characters and says why', async () => {
    await renderStep('nickname');
    await enterText(NAME_LABEL, 'a'.repeat(31));
    await pressNext();
    expect(screen.getByRole('alert')).toHaveTextContent(/30 characters or fewer/);
  });

  test('stores the start date', async () => {
    const services = await renderStep('startDate');
    await selectStartDate(services, '2026-11-28');
    await finishWithoutReminder();
    expect(readStoredState(services).profile.recoveryStartDate).toBe('2026-11-28');
  });

  test('stays on a future start date and says why', async () => {
    const services = await renderStep('startDate');
    await selectStartDate(services, '2027-01-15');
    await pressNext();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('returns to a start date that a clock change has put in the future', async () => {
    const services = await renderStep('startDate');
    await selectStartDate(services, '2027-01-14');
    await advanceToStep('reminder');
    services.clock.setTime('2027-01-13T23:00');
    await pressButton('No reminder');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('stores the week of a group', async () => {
    const services = await renderStep('mode');
    await pressControl('radio', /^With a group/);
    await pressNext();
    await pressControl('radio', 'Week 5');
    await finishWithoutReminder();
    expect(readStoredState(services).profile).toMatchObject({ mode: 'group', programmeWeek: 5 });
  });

  test('saves on Retry after a failed write', async () => {
    const services = await renderStep('nickname');
    await enterText(NAME_LABEL, 'Sam');
    services.storage.failWrites();
    await finishWithoutReminder();
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.getByRole('heading', { name: 'Good morning, Sam' })).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  test('does not ask for permission without a reminder', async () => {
    const services = await renderStep('reminder');
    await pressButton('No reminder');
    expect(services.notifications.calls).not.toContain('requestPermission');
  });

  test('schedules the chosen time', async () => {
    const services = await renderStep('reminder');
    await pressButton('Reminder time, 20:00');
    await flushUpdates(() => services.picker.select('08:15'));
    await pressButton('Remind me');
    expect(services.notifications.scheduled).toMatchObject([{ hour: 8, minute: 15 }]);
  });

  test('asks for permission once on a double tap', async () => {
    const { notifications } = await renderStep('reminder');
    await pressButtonTwice('Remind me');
    expect(notifications.calls.filter((call) => call === 'requestPermission')).toHaveLength(1);
  });

  test('opens Today and points to Settings when permission is denied', async () => {
    const services = await renderStep('reminder');
    services.notifications.permission = 'denied';
    await pressButton('Remind me');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/reminder is off for now/);
  });

  test('leaves Crisis open when the reminder is set behind it', async () => {
    const services = await renderStep('reminder');
    const releaseCalls = services.notifications.holdCalls('scheduleDaily');
    await pressButton('Remind me');
    await pressButton('Get help');
    await flushUpdates(releaseCalls);
    expect(screen.getByRole('heading', { name: 'Get help now' })).toBeOnTheScreen();
  });
});
