import { screen } from '@testing-library/react-native';

import { saveReflection } from '../../src/store/actions/sessions';
import { advanceClock, advanceTimers, flushUpdates, renderApp, restartApp } from '../render-app';
import { completeWeek } from '../seed-sessions';
import { openStep, QUESTION, readProgress, REFLECTION_ID, STEP_NUMBERS } from '../session-actions';
import { enterText, openTab, pressAndroidBack, pressButton, testOnAndroid } from '../user-actions';

const ANSWER = 'Café, "ok" \\ ŵ 🙂\nIt cost me sleep.';

const getHeading = (name) => screen.getByRole('heading', { name });
const readAnswer = (services) => readProgress(services).reflections[REFLECTION_ID];

describe('a reflection', () => {
  async function typeAnswer({ isWriteFailing = false } = {}) {
    const services = await openStep(STEP_NUMBERS.reflection);
    if (isWriteFailing) services.storage.failWrites();
    await enterText(QUESTION, ANSWER);
    return services;
  }

  test('is stored unchanged while the user stays on the step', async () => {
    const services = await typeAnswer();
    await advanceTimers(services, 2);
    expect(readAnswer(services)).toBe(ANSWER);
  });

  test('changes the store once for a burst of keystrokes', async () => {
    const services = await openStep(STEP_NUMBERS.reflection);
    services.storage.writes = [];
    for (const text of ['S', 'Sl', 'Sle', 'Slee', 'Sleep']) await enterText(QUESTION, text);
    await advanceTimers(services, 2);
    expect(services.storage.writes).toHaveLength(1);
  });

  test('keeps a trailing space in the field after a save', async () => {
    const services = await openStep(STEP_NUMBERS.reflection);
    await enterText(QUESTION, 'It cost ');
    await advanceTimers(services, 2);
    expect(screen.getByLabelText(QUESTION)).toHaveDisplayValue('It cost ', { trim: false });
  });

  test.each(['Next', 'Back', 'All steps', 'Close'])('is stored at once on "%s"', async (name) => {
    const services = await typeAnswer();
    await pressButton(name);
    expect(readAnswer(services)).toBe(ANSWER);
  });

  test('does not stop the screen from closing', async () => {
    await typeAnswer();
    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('is stored at once when the app moves to the background', async () => {
    const services = await typeAnswer();
    await flushUpdates(() => services.lifecycle.emit('background'));
    expect(readAnswer(services)).toBe(ANSWER);
  });

  test('keeps 300 characters across Get help and a restart', async () => {
    const services = await openStep(STEP_NUMBERS.reflection);
    await enterText(QUESTION, 'a'.repeat(300));
    await pressButton('Get help');
    await advanceTimers(services, 2);
    await restartApp(services);
    await pressButton(/^Week 1 · In progress/);
    expect(screen.getByLabelText(QUESTION)).toHaveDisplayValue('a'.repeat(300));
  });

  test('is removed when the field is cleared', async () => {
    const services = await openStep(STEP_NUMBERS.reflection, {
      seed: (store) => saveReflection(store, 'week-01', REFLECTION_ID, ANSWER),
    });
    await enterText(QUESTION, '');
    await pressButton('Close');
    expect(readProgress(services).reflections).toEqual({});
  });

  test('is marked as not saved after a failed write', async () => {
    const services = await typeAnswer({ isWriteFailing: true });
    await advanceTimers(services, 2);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('is stored by Retry', async () => {
    const services = await typeAnswer({ isWriteFailing: true });
    await advanceTimers(services, 2);
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readAnswer(services)).toBe(ANSWER);
  });

  test('stays in the field across steps while writes fail', async () => {
    await typeAnswer({ isWriteFailing: true });
    await pressButton('Next');
    await pressButton('Back');
    expect(screen.getByLabelText(QUESTION).props.value).toBe(ANSWER);
  });

  test('is kept when the user chooses to stay after a failed write', async () => {
    await typeAnswer({ isWriteFailing: true });
    await pressButton('Close');
    await pressButton('Stay here');
    expect(screen.getByLabelText(QUESTION).props.value).toBe(ANSWER);
  });

  test('closes the discard question when Retry succeeds', async () => {
    const services = await typeAnswer({ isWriteFailing: true });
    await advanceTimers(services, 2);
    await pressButton('Close');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(screen.queryByText('Your answer didn’t save')).not.toBeOnTheScreen();
  });

  test('can be discarded after a failed write', async () => {
    await typeAnswer({ isWriteFailing: true });
    await pressButton('Close');
    await pressButton('Leave without saving');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a completed week', () => {
  async function openReview() {
    const services = await renderApp({
      seed(store) {
        saveReflection(store, 'week-01', REFLECTION_ID, 'It cost me sleep.');
        completeWeek(store, 1);
      },
    });
    await advanceClock(services, { days: 3 });
    await openTab('Sessions');
    await pressButton(/^Week 1 · Completed/);
    return services;
  }

  test('opens with the reflections', async () => {
    await openReview();
    expect(screen.getByText('It cost me sleep.')).toBeOnTheScreen();
  });

  test('stores an edited reflection', async () => {
    const services = await openReview();
    await pressButton(/^Edit your answer/);
    await enterText(QUESTION, ANSWER);
    await pressButton('Close');
    expect(readAnswer(services)).toBe(ANSWER);
  });

  test('keeps its completion time after a review', async () => {
    const services = await openReview();
    await pressButton(/^Step 10 ·/);
    await pressButton('Done');
    expect(readProgress(services).completedAt).toMatch(/^2027-01-14T09:30/);
  });

  testOnAndroid('returns from a step to the overview on Back', async () => {
    await openReview();
    await pressButton(/^Step 5 ·/);
    await pressAndroidBack();
    expect(getHeading('What you wrote')).toBeOnTheScreen();
  });
});
