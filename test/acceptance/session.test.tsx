import { screen } from '@testing-library/react-native';

import { sessions } from '../../src/content/sessions';
import { logPractice } from '../../src/store/actions/practice';
import { saveReflection } from '../../src/store/actions/sessions';
import {
  advanceClock,
  advanceTimers,
  flushUpdates,
  readStoredState,
  renderApp,
  restartApp,
} from '../render-app';
import { completeWeek, fillChallengeWeek, viewSteps } from '../seed-sessions';
import {
  enterText,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  testOnAndroid,
} from '../user-actions';

const STEP_NUMBERS = { safety: 2, reflection: 4, skill: 5, audio: 7, links: 9, challenge: 10 };
const REFLECTION_ID = 'week-01-cost-of-avoiding';
const QUESTION = 'What did it give you, and what has it cost?';
const ANSWER = 'Café, "ok" \\ ŵ 🙂\nIt cost me sleep.';

const getHeading = (name) => screen.getByRole('heading', { name });
const readProgress = (services) => readStoredState(services).sessionProgress[0];
const readAnswer = (services) => readProgress(services).reflections[REFLECTION_ID];

/** Resumes `week` from Today at `stepNumber`, which counts from 1. */
async function openStep(stepNumber, { week = 1, seed = undefined } = {}) {
  const services = await renderApp({
    profile: { mode: 'group', programmeWeek: week },
    seed(store, services) {
      viewSteps(store, week, stepNumber);
      seed?.(store, services);
    },
  });
  await pressButton(/^Week \d+ · In progress/);
  return services;
}

describe('reading', () => {
  test('resumes at the last step after a restart', async () => {
    const services = await openStep(1);
    await pressButton('Next');
    await restartApp(services);
    await pressButton(/^Week 1 · In progress/);
    expect(getHeading('First, your safety')).toBeOnTheScreen();
  });

  test('advances one step on a double tap', async () => {
    await openStep(1);
    await pressButtonTwice('Next');
    expect(screen.getByText('Week 1 · step 2 of 10')).toBeOnTheScreen();
  });

  test('shows each line of a bullet paragraph without its dash', async () => {
    await openStep(7, { week: 6 });
    expect(screen.getByText('Give naloxone if there is any.')).toBeOnTheScreen();
  });

  test('shows a callout on a skill step', async () => {
    await openStep(3, { week: 6 });
    expect(screen.getByText('“I want it badly, and I don’t have to move.”')).toBeOnTheScreen();
  });

  test('opens Crisis from a safety step', async () => {
    await openStep(STEP_NUMBERS.safety);
    await pressButton(/^Who you can call/);
    expect(getHeading('Get help now')).toBeOnTheScreen();
  });

  test.each([
    [1, 9, /^Low mood/],
    [1, 9, /^Open My plan/],
    [9, 8, /^What matters to me/],
    [12, 9, /^Add a goal/],
  ])('returns to week %i, step %i from the link %s', async (week, stepNumber, linkName) => {
    await openStep(stepNumber, { week });
    await pressButton(linkName);
    await pressButton(/^(Go back|Close)$/);
    expect(getHeading(sessions[week - 1].steps[stepNumber - 1].title)).toBeOnTheScreen();
  });

  test('continues when progress cannot be saved', async () => {
    const services = await openStep(1);
    services.storage.failWrites();
    await pressButton('Next');
    await pressButton('Next');
    expect(getHeading('It worked, for a while')).toBeOnTheScreen();
  });

  test('stores the steps that a failed write missed with the next write', async () => {
    const services = await openStep(1);
    services.storage.failWrites();
    await pressButton('Next');
    services.storage.restoreWrites();
    await pressButton('Next');
    expect(readProgress(services).viewedStepIds).toHaveLength(3);
  });

  testOnAndroid('goes back one step on Back', async () => {
    await openStep(3);
    await pressAndroidBack();
    expect(getHeading('First, your safety')).toBeOnTheScreen();
  });

  testOnAndroid('keeps its step when Back closes Crisis', async () => {
    await openStep(3);
    await pressButton('Get help');
    await pressAndroidBack();
    expect(getHeading('It worked, for a while')).toBeOnTheScreen();
  });
});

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

describe('a skill or audio step', () => {
  test('shows that the skill was practised after it is finished', async () => {
    const services = await openStep(STEP_NUMBERS.skill);
    await pressButton('Try it now');
    await advanceTimers(services, 120);
    await pressButton('Done');
    expect(screen.getByText('Practised today')).toBeOnTheScreen();
  });

  test('shows that the exercise was practised after it is played', async () => {
    const services = await openStep(STEP_NUMBERS.audio);
    await pressButton('Listen now');
    await flushUpdates(() => services.audio.props.onLoad(300));
    services.clock.advance({ seconds: 300 });
    await flushUpdates(() => services.audio.props.onEnd());
    await pressButton('Done');
    expect(screen.getByText('Practised today')).toBeOnTheScreen();
  });

  test('does not show a skill as practised after it is closed early', async () => {
    await openStep(STEP_NUMBERS.skill);
    await pressButton('Try it now');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Try it now' })).toBeOnTheScreen();
  });

  test('shows the date of an earlier listen', async () => {
    await openStep(STEP_NUMBERS.audio, {
      seed(store, { clock }) {
        clock.setTime('2026-12-30T20:00');
        logPractice(store, { id: 'listen', kind: 'exercise', refId: 'driving-the-bus' });
      },
    });
    expect(screen.getByText('Last practised Wednesday 30 December 2026')).toBeOnTheScreen();
  });
});

describe('a challenge step', () => {
  const readChallenges = (services) => readStoredState(services).challenges;

  test('adds one challenge on a double tap', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    await pressButtonTwice('Add to my week');
    expect(readChallenges(services)).toMatchObject([
      { ...sessions[0].steps[9].challenge, weekStart: '2027-01-11' },
    ]);
  });

  test('still shows the challenge as added after a restart', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    await pressButton('Add to my week');
    await restartApp(services);
    await pressButton(/^Week 1 · In progress/);
    expect(screen.getByText('Added to this week')).toBeOnTheScreen();
  });

  test('adds a separate record in a later week', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    await pressButton('Add to my week');
    await advanceClock(services, { days: 7 });
    await pressButton('Add to my week');
    const weekStarts = readChallenges(services).map(({ weekStart }) => weekStart);
    expect(weekStarts).toEqual(['2027-01-11', '2027-01-18']);
  });

  test('explains the limit in place of the button', async () => {
    await openStep(STEP_NUMBERS.challenge, { seed: fillChallengeWeek });
    expect(screen.getByText('Your week is full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my week' })).not.toBeOnTheScreen();
  });

  test('adds the challenge on Retry after a failed write', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    services.storage.failWrites();
    await pressButton('Add to my week');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readChallenges(services)).toHaveLength(1);
  });
});

describe('Mark complete', () => {
  async function skipToLastStep() {
    await openStep(STEP_NUMBERS.links - 1);
    await pressButton('All steps');
    await pressButton(/^Step 10 ·/);
  }

  test('is disabled while a step has not been viewed', async () => {
    await skipToLastStep();
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeDisabled();
  });

  test('is enabled once the skipped step has been viewed', async () => {
    await skipToLastStep();
    await pressButton('To finish, read step 9');
    await pressButton('Next');
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeEnabled();
  });

  test('completes once on a double tap', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    services.storage.writes = [];
    await pressButtonTwice('Mark complete');
    const keys = services.storage.writes.map(({ key }) => key);
    expect(keys.filter((key) => key.endsWith('sessionProgress'))).toHaveLength(1);
  });

  test('stays on the step after a failed write', async () => {
    const services = await openStep(STEP_NUMBERS.challenge);
    services.storage.failWrites();
    await pressButton('Mark complete');
    expect(getHeading('One move towards')).toBeOnTheScreen();
  });

  test('counts a step that was viewed while writes failed', async () => {
    const services = await openStep(STEP_NUMBERS.links);
    services.storage.failWrites();
    await pressButton('Next');
    services.storage.restoreWrites();
    await pressButton('Mark complete');
    expect(readProgress(services).state).toBe('completed');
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
