import { screen } from '@testing-library/react-native';

import { sessions } from '../../src/content/sessions';
import { logPractice } from '../../src/store/actions/practice';
import {
  advanceClock,
  advanceTimers,
  flushUpdates,
  readStoredState,
  restartApp,
} from '../render-app';
import { fillChallengeWeek } from '../seed-sessions';
import { openStep, readProgress, STEP_NUMBERS } from '../session-actions';
import { pressAndroidBack, pressButton, pressButtonTwice, testOnAndroid } from '../user-actions';

const getHeading = (name) => screen.getByRole('heading', { name });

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

  testOnAndroid('returns from "All steps" to the step on Back', async () => {
    await openStep(3);
    await pressButton('All steps');
    await pressAndroidBack();
    expect(getHeading('It worked, for a while')).toBeOnTheScreen();
  });

  testOnAndroid('keeps its step when Back closes Crisis', async () => {
    await openStep(3);
    await pressButton('Get help');
    await pressAndroidBack();
    expect(getHeading('It worked, for a while')).toBeOnTheScreen();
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
