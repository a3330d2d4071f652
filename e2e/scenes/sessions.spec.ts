import { logPractice } from '../../src/store/actions/practice';
import { updateProfile } from '../../src/store/actions/profile';
import { saveReflection } from '../../src/store/actions/sessions';
import {
  completeWeek,
  completeWeeks,
  fillChallengeWeek,
  viewSteps,
} from '../../test/seed-sessions';
import { defineScene } from '../support/define-scene';
import { enterText, openTab, pressButton } from '../support/user-actions';

const QUESTION = 'What did it give you, and what has it cost?';
const ANSWER = 'It gave me an hour of quiet. It cost me my mornings, and a lot of trust at home.';

const openSessionList = (page) => openTab(page, 'Sessions');

function seedWeekFour(store, services) {
  completeWeeks(store, services, 3);
  viewSteps(store, 4, 3);
}

/** Resumes `week` at `stepNumber`, which counts from 1, and then runs `navigate`. */
function defineStepScene(name, { week = 1, stepNumber, seed, navigate, ...scene }) {
  defineScene(name, {
    ...scene,
    profile: { mode: 'group', programmeWeek: week },
    seed(store) {
      viewSteps(store, week, stepNumber);
      seed?.(store);
    },
    async navigate(page) {
      await pressButton(page, /^Week \d+ · In progress/);
      await navigate?.(page);
    },
  });
}

defineScene('sessions-first-use', { navigate: openSessionList, expectedText: 'Start week 1' });

defineScene('sessions-in-progress', {
  seed: seedWeekFour,
  navigate: openSessionList,
  expectedText: '3 of 12 complete',
});

defineScene('sessions-waiting', {
  seed: (store) => completeWeek(store, 1),
  navigate: openSessionList,
  expectedText: 'Practise a skill',
});

defineScene('sessions-waiting-for-group', {
  profile: { mode: 'group', programmeWeek: 1 },
  seed: (store) => completeWeek(store, 1),
  navigate: openSessionList,
  expectedText: 'Your group is on week 1',
});

defineScene('sessions-finished', {
  seed: (store, services) => completeWeeks(store, services, 12),
  navigate: openSessionList,
  expectedText: '12 of 12 complete',
});

defineScene('today-group-week-question', {
  seed(store, { clock }) {
    clock.advance({ days: -7 });
    updateProfile(store, { mode: 'group', programmeWeek: 4 });
    viewSteps(store, 4, 3);
  },
  expectedText: 'Has your group moved on?',
});

defineStepScene('session-first-step', { stepNumber: 1, expectedText: 'Come as you are' });

defineStepScene('session-tip', { week: 4, stepNumber: 2, expectedText: 'Try saying' });

defineStepScene('session-first-safety', { stepNumber: 2, expectedText: 'When it’s an emergency' });

defineStepScene('session-safety', { week: 6, stepNumber: 7, expectedText: 'About naloxone' });

defineStepScene('session-links', { stepNumber: 9, expectedText: 'Pick a questionnaire' });

defineStepScene('session-skill', { stepNumber: 5, expectedText: 'Try it now' });

defineStepScene('session-audio-practised', {
  stepNumber: 7,
  seed: (store) => logPractice(store, { id: 'log', kind: 'exercise', refId: 'driving-the-bus' }),
  expectedText: 'Practised today',
});

defineStepScene('session-reflection', {
  stepNumber: 4,
  navigate: (page) => enterText(page, QUESTION, ANSWER),
  expectedText: 'Saved on this phone',
});

defineStepScene('session-reflection-failed', {
  stepNumber: 4,
  query: 'fault=write',
  navigate: (page) => enterText(page, QUESTION, ANSWER),
  expectedText: 'Not saved yet',
});

defineStepScene('session-reflection-discard', {
  stepNumber: 4,
  query: 'fault=write',
  async navigate(page) {
    await enterText(page, QUESTION, ANSWER);
    await pressButton(page, 'Close');
  },
  expectedText: 'Your answer didn’t save',
});

defineStepScene('session-challenge-with-unread-step', {
  stepNumber: 6,
  async navigate(page) {
    await pressButton(page, 'All steps');
    await pressButton(page, /^Step 10 ·/);
  },
  expectedText: 'To finish, read step 7',
});

defineStepScene('session-challenge-added', {
  stepNumber: 10,
  navigate: (page) => pressButton(page, 'Add to my week'),
  expectedText: 'Added to this week',
});

defineStepScene('session-challenge-limit', {
  week: 11,
  stepNumber: 9,
  seed: fillChallengeWeek,
  expectedText: 'Your week is full',
});

defineStepScene('session-all-steps', {
  week: 7,
  stepNumber: 4,
  navigate: (page) => pressButton(page, 'All steps'),
  expectedText: 'Week 7 · In progress',
});

defineScene('session-review', {
  seed(store) {
    saveReflection(store, 'week-01', 'week-01-cost-of-avoiding', ANSWER);
    saveReflection(store, 'week-01', 'week-01-what-matters', 'Slow breakfasts with the kids.');
    completeWeek(store, 1);
  },
  async navigate(page) {
    await openSessionList(page);
    await pressButton(page, /^Week 1 · Completed/);
  },
  expectedText: 'What you wrote',
});
