import { screen } from '@testing-library/react-native';

import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { flushUpdates, renderApp } from '../render-app';
import { enterText, openTab, pressButton, pressControl } from '../user-actions';

const tapReminder = (services) => flushUpdates(() => services.notifications.emitTap());

/** Includes a sheet that another sheet or the lock screen covers. */
const queryMoodSheets = () =>
  screen.queryAllByRole('heading', { name: 'How are you?', includeHiddenElements: true });

function launchFromReminder(options = {}) {
  return renderApp({ ...options, seed: (_store, services) => services.notifications.emitTap() });
}

/** Returns the function that completes the authentication prompt. */
async function launchLockedFromReminder() {
  let completePrompt;
  await renderApp({
    seed(store, services) {
      setAppLockEnabled(store, true);
      completePrompt = services.authentication.holdCalls();
      services.notifications.emitTap();
    },
  });
  return completePrompt;
}

test('opens the sheet when the tap launches the app', async () => {
  await launchFromReminder();
  expect(queryMoodSheets()).toHaveLength(1);
});

test('opens the sheet over another tab', async () => {
  const services = await renderApp();
  await openTab('Tools');
  await tapReminder(services);
  expect(queryMoodSheets()).toHaveLength(1);
});

test('offers support after a rating of 1 when the tap arrived on another tab', async () => {
  const services = await renderApp();
  await openTab('Tools');
  await tapReminder(services);
  await pressControl('radio', 'Awful');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Talk to someone' })).toBeOnTheScreen();
});

test('hides a sheet of another tab', async () => {
  const services = await renderApp();
  await openTab('Progress', 'Journal');
  await pressButton('Add a missed day');
  await tapReminder(services);
  expect(screen.queryByText('Which day?', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('asks before it closes a changed form', async () => {
  const services = await renderApp();
  await pressButton(/^Today’s focus/);
  await enterText('What small step will you take?', 'Cook a meal');
  await tapReminder(services);
  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('opens the sheet from a screen above the tabs', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await tapReminder(services);
  expect(queryMoodSheets()).toHaveLength(1);
});

test('opens the sheet for the new date when the tap precedes the resume', async () => {
  const services = await renderApp({ now: '2027-01-14T09:30' });
  services.clock.advance({ days: 1 });
  await tapReminder(services);
  expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
});

test('shows one sheet when another Mood sheet was open', async () => {
  const services = await renderApp();
  await pressButton('Good');
  await tapReminder(services);
  expect(queryMoodSheets()).toHaveLength(1);
});

test('keeps the note of the Mood sheet that was open', async () => {
  const services = await renderApp();
  await pressButton('Good');
  await enterText('Note', 'Rang my sister');
  await tapReminder(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rang my sister');
});

test('opens no sheet while the app is locked', async () => {
  await launchLockedFromReminder();
  expect(queryMoodSheets()).toHaveLength(0);
});

test('opens the sheet once the app is unlocked', async () => {
  await flushUpdates(await launchLockedFromReminder());
  expect(queryMoodSheets()).toHaveLength(1);
});

describe('with a celebration pending', () => {
  const options = { profile: { recoveryStartDate: '2027-01-07' }, isCelebrationPending: true };

  test('shows no celebration with the sheet', async () => {
    await launchFromReminder(options);
    expect(screen.queryByText('One week', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('celebrates after the check-in is saved', async () => {
    await launchFromReminder(options);
    await pressControl('radio', 'Good');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'One week' })).toBeOnTheScreen();
  });
});
