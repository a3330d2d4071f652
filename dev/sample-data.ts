import { sessions, type Session } from '../src/content/sessions';
import { getActiveChallenges } from '../src/domain/challenges';
import { addDays, getDateOfTimestamp } from '../src/domain/dates';
import { buildProfile } from '../src/domain/profile';
import type { Rating } from '../src/domain/records';
import { handleAppOpen } from '../src/store/actions/app-open';
import { saveAssessmentResult } from '../src/store/actions/assessments';
import {
  declineCarryOver,
  saveChallenge,
  setChallengeDayDone,
} from '../src/store/actions/challenges';
import { saveGoal, setGoalStatus, setGoalStepDone } from '../src/store/actions/goals';
import { markMilestonesCelebrated } from '../src/store/actions/milestones';
import { saveMoodEntry } from '../src/store/actions/moods';
import { savePersonalValues } from '../src/store/actions/personal-values';
import { logPractice } from '../src/store/actions/practice';
import { saveSafetyPlan } from '../src/store/actions/safety-plan';
import { completeSession, saveReflection, viewSessionStep } from '../src/store/actions/sessions';
import type { Store } from '../src/store/store';
import { writeCollection } from '../src/store/write-records';
import type { FakeServices } from '../test/fakes/create-fake-services';
import sample from './sample-data.json';

// The indexes in sample-data.json count days from the start date.
const DAY_COUNT = sample.ratings.length;

function addMood(store: Store, dayIndex: number): void {
  const rating = Number(sample.ratings[dayIndex]);
  if (!rating) return;
  const tagOptions = sample.tagsByRating[rating - 1] ?? [];
  saveMoodEntry(store, {
    date: store.state.currentDate,
    rating: rating as Rating,
    tags: tagOptions[dayIndex % tagOptions.length] ?? [],
    note: sample.notes.find((note) => note.dayIndex === dayIndex)?.text,
  });
}

function viewSteps(store: Store, session: Session, stepCount: number): void {
  for (const step of session.steps.slice(0, stepCount)) {
    viewSessionStep(store, session.id, step.id);
    const reflection = sample.reflections.find(({ stepId }) => stepId === step.id);
    if (reflection) saveReflection(store, session.id, step.id, reflection.text);
  }
}

function addSessionProgress(store: Store, dayIndex: number): void {
  const session = sessions[sample.sessionDayIndexes.indexOf(dayIndex)];
  if (!session) return;
  const isLatest = dayIndex === sample.sessionDayIndexes.at(-1);
  viewSteps(store, session, isLatest ? 3 : session.steps.length);
  if (!isLatest) completeSession(store, session.id);
}

function addChallengeProgress(store: Store, dayIndex: number): void {
  const { state, services } = store;
  declineCarryOver(store);
  if (getActiveChallenges(state.challenges, state.currentDate).length === 0) {
    for (const challenge of sample.challenges) {
      saveChallenge(store, { ...challenge, id: services.generateId() });
    }
  }
  if (dayIndex === DAY_COUNT) return;
  getActiveChallenges(state.challenges, state.currentDate).forEach(({ id }, index) => {
    if (dayIndex % (2 + 2 * index) === 0) setChallengeDayDone(store, id, state.currentDate, true);
  });
}

function addPractice(store: Store, dayIndex: number): void {
  if (dayIndex % 3 === 2 || dayIndex === DAY_COUNT) return;
  const isExercise = dayIndex % 4 === 0;
  const refIds = isExercise ? sample.exerciseIds : sample.skillIds;
  const refId = refIds[dayIndex % refIds.length];
  if (!refId) return;
  logPractice(store, {
    id: store.services.generateId(),
    kind: isExercise ? 'exercise' : 'skill',
    refId,
  });
}

function addAssessments(store: Store, dayIndex: number): void {
  for (const result of sample.assessments.filter((result) => result.dayIndex === dayIndex)) {
    saveAssessmentResult(store, { ...result, id: store.services.generateId() });
  }
}

function addGoals(store: Store): void {
  const { generateId } = store.services;
  for (const { title, stepTexts, doneStepCount, targetDayIndex } of sample.goals) {
    const id = generateId();
    const steps = stepTexts.map((text) => ({ id: generateId(), text }));
    const targetDate = targetDayIndex
      ? addDays(store.state.currentDate, targetDayIndex)
      : undefined;
    saveGoal(store, { id, title, steps, targetDate });
    for (const step of steps.slice(0, doneStepCount)) setGoalStepDone(store, id, step.id, true);
    if (doneStepCount === steps.length) setGoalStatus(store, id, 'achieved');
  }
}

/** Replays about seven weeks of fictional use through the real actions, ending on the current day. */
export function seedSampleData(store: Store, { clock, generateId }: FakeServices): void {
  clock.advance({ days: -DAY_COUNT });
  const timestamp = clock.getTimestamp();
  const recoveryStartDate = getDateOfTimestamp(timestamp);
  const profile = buildProfile(
    { nickname: 'Sam', recoveryStartDate, mode: 'self_help' },
    timestamp,
  );
  writeCollection(store, 'profile', profile);
  handleAppOpen(store);
  savePersonalValues(store, sample.personalValues);
  const contacts = sample.safetyPlan.contacts.map((contact) => ({ ...contact, id: generateId() }));
  saveSafetyPlan(store, { ...sample.safetyPlan, contacts });
  addGoals(store);

  for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex++) {
    if (dayIndex > 0) clock.advance({ days: 1 });
    handleAppOpen(store);
    addMood(store, dayIndex);
    addSessionProgress(store, dayIndex);
    addChallengeProgress(store, dayIndex);
    addPractice(store, dayIndex);
    addAssessments(store, dayIndex);
  }
  markMilestonesCelebrated(store);
}
