import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, readStoredState, renderApp } from '../render-app';
import { buildTestSteps, createGoalSeed } from '../seed-goals';
import { enterText, openTab, pressButton, pressButtonTwice, pressControl } from '../user-actions';

// The default date is 2027-01-14, and the default goal is "Run 5k".

const TITLE_LABEL = 'What is your goal?';
const steps = buildTestSteps(['Buy shoes', 'Run 1k', 'Run 3k'], 1);

async function openGoals(...goals) {
  const services = await renderApp({ seed: createGoalSeed(...goals) });
  await openTab('Progress', 'Goals');
  return services;
}

async function openGoal(fields = {}) {
  const services = await openGoals(fields);
  await pressButton(/^Run 5k/);
  return services;
}

async function openEditForm(fields) {
  const services = await openGoal(fields);
  await pressButton('Edit goal');
  return services;
}

async function openNewForm() {
  const services = await openGoals();
  await pressButton('Set a goal');
  await enterText(TITLE_LABEL, 'Find a flat');
  return services;
}

const readGoals = (services) => readStoredState(services).goals;

describe('the list', () => {
  test('explains goals when there are none', async () => {
    await openGoals();
    expect(screen.getByRole('heading', { name: 'What is your next goal?' })).toBeOnTheScreen();
  });

  test('orders goals by status, then newest first', async () => {
    await openGoals(
      { title: 'Goal A', status: 'dropped' },
      { title: 'Goal B' },
      { title: 'Goal C', status: 'achieved' },
      { title: 'Goal D' },
    );
    const cards = screen.getAllByRole('button', { name: /^Goal / });
    expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Goal D, Mark achieved when you’re ready',
      'Goal B, Mark achieved when you’re ready',
      'Goal C, achieved',
      'Goal A, dropped',
    ]);
  });

  test('shows a step that was ticked in the detail screen', async () => {
    await openGoal({ steps });
    await pressControl('checkbox', 'Run 1k');
    await pressButton('Go back');
    expect(
      screen.getByRole('button', { name: 'Run 5k, 2 of 3 steps, Next: Run 3k' }),
    ).toBeOnTheScreen();
  });

  test('mounts only the first of 500 goals', async () => {
    await openGoals(...Array(500).fill({}));
    expect(screen.getAllByText('Run 5k').length).toBeLessThan(30);
  });
});

describe('a goal', () => {
  test('shows done steps over all steps in its progress bar', async () => {
    await openGoal({ steps });
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 3 });
  });

  test('has no progress bar without steps', async () => {
    await openGoal();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('lets a step be unticked', async () => {
    await openGoal({ steps });
    await pressControl('checkbox', 'Buy shoes');
    expect(screen.getByRole('checkbox', { name: 'Buy shoes' })).not.toBeChecked();
  });

  test('ticks a step on Retry after a failed write', async () => {
    const services = await openGoal({ steps });
    services.storage.failWrites();
    await pressControl('checkbox', 'Run 1k');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.getByRole('checkbox', { name: 'Run 1k' })).toBeChecked();
  });

  test.each([
    ['active', 'Mark achieved', 'achieved'],
    ['active', 'Drop for now', 'dropped'],
    ['achieved', 'Reopen goal', 'active'],
    ['dropped', 'Reopen goal', 'active'],
  ])('that is %s is changed by "%s" to %s', async (status, buttonName, expectedStatus) => {
    const services = await openGoal({ status });
    await pressButton(buttonName);
    expect(readGoals(services)[0].status).toBe(expectedStatus);
  });

  test('offers a new date when its date has passed', async () => {
    await openGoal({ targetDate: '2027-01-13' });
    await pressButton('Pick a new date');
    expect(screen.getByRole('heading', { name: 'Edit goal' })).toBeOnTheScreen();
  });

  test('does not treat today’s date as passed', async () => {
    await openGoal({ targetDate: '2027-01-14' });
    expect(screen.getByText('Aiming for 14 Jan 2027')).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await openGoal();
    await pressButton('Delete goal');
    await pressButtonTwice('Delete');
    expect(screen.getByRole('heading', { name: 'What is your next goal?' })).toBeOnTheScreen();
  });

  test('is kept when the deletion is cancelled', async () => {
    const services = await openGoal();
    await pressButton('Delete goal');
    await pressButton('Keep it');
    expect(readGoals(services)).toHaveLength(1);
  });
});

describe('the form', () => {
  test('saves a goal with only a title', async () => {
    const services = await openNewForm();
    await pressButton('Save goal');
    expect(readGoals(services)).toMatchObject([{ title: 'Find a flat', steps: [] }]);
  });

  test('saves the chosen date', async () => {
    const services = await openNewForm();
    await pressButton(/^Date to aim for/);
    await flushUpdates(() => services.picker.select('2027-06-01'));
    await pressButton('Save goal');
    expect(readGoals(services)[0].targetDate).toBe('2027-06-01');
  });

  test('clears a saved date', async () => {
    const services = await openEditForm({ targetDate: '2027-06-01' });
    await pressButton('Clear the date');
    await pressButton('Save goal');
    expect(readGoals(services)[0].targetDate).toBeUndefined();
  });

  test('saves an edit to a goal whose date has passed', async () => {
    await openEditForm({ targetDate: '2027-01-02' });
    await enterText(TITLE_LABEL, 'Run 10k');
    await pressButton('Save goal');
    expect(screen.getByRole('heading', { name: 'Run 10k' })).toBeOnTheScreen();
  });

  test('saves the steps in order', async () => {
    const services = await openNewForm();
    await enterText('Step 1', 'Ask for advice');
    await pressButton('Add a step');
    await enterText('Step 2', 'View a flat');
    await pressButton('Save goal');
    expect(readGoals(services)[0].steps).toMatchObject([
      { text: 'Ask for advice' },
      { text: 'View a flat' },
    ]);
  });

  test('adds a step on Return in the last step', async () => {
    await openNewForm();
    await enterText('Step 1', 'Ask for advice');
    await flushUpdates(() => fireEvent(screen.getByLabelText('Step 1'), 'submitEditing'));
    expect(screen.getByLabelText('Step 2')).toBeOnTheScreen();
  });

  test('keeps the other steps and their ticks when one is removed', async () => {
    const services = await openEditForm({ steps });
    await pressButton('Remove step 2');
    await pressButton('Save goal');
    expect(readGoals(services)[0].steps).toEqual([steps[0], steps[2]]);
  });

  test('stops at ten steps, also on a double tap', async () => {
    await openEditForm({ steps: buildTestSteps(Array(9).fill('Run')) });
    await pressButtonTwice('Add a step');
    expect(screen.getAllByLabelText(/^Step \d+$/)).toHaveLength(10);
  });

  test('explains the limit at ten steps', async () => {
    await openEditForm({ steps: buildTestSteps(Array(10).fill('Run')) });
    expect(screen.getByText(/up to 10 steps/)).toBeOnTheScreen();
  });

  test.each([
    ['a blank title', TITLE_LABEL, '   ', 'Write your goal here first.'],
    ['a title of 81 characters', TITLE_LABEL, 'a'.repeat(81), /80 characters or fewer/],
    ['a step of 121 characters', 'Step 1', 'a'.repeat(121), /120 characters or fewer/],
  ])('refuses %s', async (_, label, text, expectedMessage) => {
    const services = await openNewForm();
    await enterText(label, text);
    await pressButton('Save goal');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readGoals(services)).toEqual([]);
  });

  test('saves one goal on a double tap', async () => {
    const services = await openNewForm();
    await pressButtonTwice('Save goal');
    expect(readGoals(services)).toHaveLength(1);
  });

  test('returns one screen on a double tap', async () => {
    await openEditForm({});
    await enterText(TITLE_LABEL, 'Run 10k');
    await pressButtonTwice('Save goal');
    expect(screen.getByRole('button', { name: 'Mark achieved' })).toBeOnTheScreen();
  });

  test('saves on Retry what was typed after a failed write', async () => {
    const services = await openNewForm();
    services.storage.failWrites();
    await pressButton('Save goal');
    services.storage.restoreWrites();
    await enterText('Step 1', 'Ask for advice');
    await pressButton('Retry');
    expect(readGoals(services)).toMatchObject([
      { title: 'Find a flat', steps: [{ text: 'Ask for advice' }] },
    ]);
  });

  test('keeps typed text through a visit to Get help', async () => {
    await openNewForm();
    await enterText('Step 1', 'Ask for advice');
    await pressButton('Get help');
    await pressButton('Go back');
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Ask for advice');
  });

  test('asks before discarding the removal of a step', async () => {
    await openEditForm({ steps });
    await pressButton('Remove step 3');
    await pressButton('Close');
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});
