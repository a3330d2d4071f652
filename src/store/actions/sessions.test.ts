import {
  createOnboardedStore,
  launchStore,
  openAppAt,
  recordWrittenKeys,
} from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { sessions } from '../../content/sessions';
import { getResumeStepIndex } from '../../domain/session-progress';
import { completeSession, saveReflection, viewSessionStep } from './sessions';

const [week1, week2] = sessions;
const firstStepId = week1.steps[0].id;

function viewSteps(store, session, steps = session.steps) {
  for (const step of steps) viewSessionStep(store, session.id, step.id);
}

test('resumes at the last viewed step after a restart', () => {
  const store = createOnboardedStore();
  viewSteps(
    store,
    week1,
    [0, 1, 2, 1].map((stepIndex) => week1.steps[stepIndex]),
  );
  const [progress] = launchStore(store.services).state.sessionProgress;
  expect(getResumeStepIndex(week1, progress)).toBe(1);
});

test('writes nothing when the same step is viewed again', () => {
  const store = createOnboardedStore();
  viewSessionStep(store, week1.id, firstStepId);
  expect(recordWrittenKeys(store, () => viewSessionStep(store, week1.id, firstStepId))).toEqual([]);
});

test('refuses a step of a locked session', () => {
  expect(getRuleErrorCode(() => viewSteps(createOnboardedStore(), week2))).toBe('session_locked');
});

test('refuses completion until every step is viewed', () => {
  const store = createOnboardedStore();
  viewSteps(store, week1, week1.steps.slice(1));
  expect(getRuleErrorCode(() => completeSession(store, week1.id))).toBe('steps_not_viewed');
});

test('keeps the first completion after a review', () => {
  const store = createOnboardedStore();
  const completedAt = store.services.clock.getTimestamp();
  viewSteps(store, week1);
  completeSession(store, week1.id);
  openAppAt(store, '2027-01-20T09:00');
  viewSteps(store, week1);
  completeSession(store, week1.id);
  expect(store.state.sessionProgress).toMatchObject([{ state: 'completed', completedAt }]);
});

test.each([
  [' More sleep ', { [firstStepId]: 'More sleep' }],
  ['  ', {}],
])('replaces a reflection with %j', (text, expected) => {
  const store = createOnboardedStore();
  saveReflection(store, week1.id, firstStepId, 'More');
  saveReflection(store, week1.id, firstStepId, text);
  expect(store.state.sessionProgress[0].reflections).toEqual(expected);
});

test('earns the session milestones after weeks 1, 4 and 12', () => {
  const store = createOnboardedStore();
  const milestoneCounts = sessions.map((session) => {
    viewSteps(store, session);
    completeSession(store, session.id);
    store.services.clock.advance({ days: 7 });
    return store.state.milestones.length;
  });
  expect(milestoneCounts).toEqual([1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 3]);
});
