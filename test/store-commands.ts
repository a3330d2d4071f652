import fc from 'fast-check';

import { sessions } from '../src/content/sessions';
import { flattenMonths } from '../src/domain/by-month';
import { addDays } from '../src/domain/dates';
import { findMoodEntry } from '../src/domain/moods';
import { saveAssessmentResult } from '../src/store/actions/assessments';
import {
  acceptCarryOver,
  deleteChallenge,
  saveChallenge,
  setChallengeDayDone,
} from '../src/store/actions/challenges';
import { setRegion } from '../src/store/actions/device-settings';
import { deleteGoal, saveGoal, setGoalStepDone } from '../src/store/actions/goals';
import { recordLapse } from '../src/store/actions/lapses';
import { deleteMoodEntry, saveMoodEntry } from '../src/store/actions/moods';
import { savePersonalValues } from '../src/store/actions/personal-values';
import { logPractice } from '../src/store/actions/practice';
import { updateProfile } from '../src/store/actions/profile';
import { saveSafetyPlan } from '../src/store/actions/safety-plan';
import { completeSession, saveReflection, viewSessionStep } from '../src/store/actions/sessions';
import { readCurrentDate } from '../src/store/current-date';
import type { Store, StoreState } from '../src/store/store';

/** What a successful action promises, until a later action with the same `key` replaces it. */
interface ExpectedSave {
  key: string;
  readValue: (state: StoreState) => unknown;
  value: unknown;
}

interface SaveInput {
  /** Drawn from a small set, so that actions revisit records. */
  id: string;
  /** Unique to the step. */
  text: string;
  /** From 1 to 5. */
  count: 1 | 2 | 3 | 4 | 5;
  dayOffset: number;
}

/** Calls one action. Returns `undefined` when there is no record to act on. */
type SaveCommand = (store: Store, input: SaveInput) => ExpectedSave | undefined;

const SESSION = sessions[0];
const REFLECTION_STEP_ID = SESSION.steps.find(({ type }) => type === 'reflection').id;

const findById = (records, id) => records.find((record) => record.id === id);
const getDate = (store, dayOffset) => addDays(readCurrentDate(store), dayOffset);

function expectSave(
  key: string,
  readValue: ExpectedSave['readValue'],
  value: unknown,
): ExpectedSave {
  return { key, readValue, value };
}

function expectMoodNote(date, note) {
  return expectSave(`mood/${date}`, (state) => findMoodEntry(state.moodEntries, date)?.note, note);
}

function expectTitle(collection, id, title) {
  return expectSave(
    `${collection}/${id}`,
    (state) => findById(state[collection], id)?.title,
    title,
  );
}

export const SAVE_COMMANDS: Record<string, SaveCommand> = {
  saveMoodEntry(store, { text, count, dayOffset }) {
    const date = getDate(store, dayOffset);
    saveMoodEntry(store, { date, rating: count, tags: [], note: text });
    return expectMoodNote(date, text);
  },
  deleteMoodEntry(store, { dayOffset }) {
    const date = getDate(store, dayOffset);
    deleteMoodEntry(store, date);
    return expectMoodNote(date, undefined);
  },
  saveChallenge(store, { id, text, count }) {
    saveChallenge(store, { id, title: text, targetDays: count });
    return expectTitle('challenges', id, text);
  },
  deleteChallenge(store, { id }) {
    deleteChallenge(store, id);
    return expectTitle('challenges', id, undefined);
  },
  setChallengeDayDone(store, { id, dayOffset }) {
    if (!findById(store.state.challenges, id)) return undefined;
    const date = getDate(store, dayOffset);
    setChallengeDayDone(store, id, date, true);
    const isDone = (state) => findById(state.challenges, id)?.doneDates.includes(date);
    return expectSave(`challenges/${id}/${date}`, isDone, true);
  },
  acceptCarryOver(store, { id }) {
    const initialCount = store.state.challenges.length;
    acceptCarryOver(store, [id]);
    const copy = store.state.challenges[initialCount];
    return copy && expectTitle('challenges', copy.id, findById(store.state.challenges, id).title);
  },
  saveGoal(store, { id, text }) {
    saveGoal(store, { id, title: text, steps: [{ id: 'step', text }] });
    return expectTitle('goals', id, text);
  },
  deleteGoal(store, { id }) {
    deleteGoal(store, id);
    return expectTitle('goals', id, undefined);
  },
  setGoalStepDone(store, { id, count }) {
    if (!findById(store.state.goals, id)) return undefined;
    setGoalStepDone(store, id, 'step', count > 2);
    const isDone = (state) => findById(state.goals, id)?.steps[0].done;
    return expectSave(`goals/${id}/step`, isDone, count > 2);
  },
  logPractice(store, { text: id }) {
    logPractice(store, { id, kind: 'skill', refId: 'anchor-points' });
    const readKind = (state) => findById(flattenMonths(state.practiceLogs), id)?.kind;
    return expectSave(`practice/${id}`, readKind, 'skill');
  },
  saveAssessmentResult(store, { id, count }) {
    saveAssessmentResult(store, { id, questionnaireId: 'k6', answers: Array(6).fill(count - 1) });
    const readTotal = (state) => findById(state.assessmentResults, id)?.total;
    return expectSave(`assessment/${id}`, readTotal, 6 * (count - 1));
  },
  saveReflection(store, { text }) {
    saveReflection(store, SESSION.id, REFLECTION_STEP_ID, text);
    const readText = (state) => state.sessionProgress[0]?.reflections[REFLECTION_STEP_ID];
    return expectSave('reflection', readText, text);
  },
  completeSession(store) {
    for (const step of SESSION.steps) viewSessionStep(store, SESSION.id, step.id);
    completeSession(store, SESSION.id);
    return expectSave('session', (state) => state.sessionProgress[0]?.state, 'completed');
  },
  updateProfile(store, { text, dayOffset }) {
    updateProfile(store, { nickname: text, recoveryStartDate: getDate(store, dayOffset) });
    return expectSave('nickname', (state) => state.profile?.nickname, text);
  },
  recordLapse(store, { id, count }) {
    recordLapse(store, { id, choice: count > 2 ? 'start_new_count' : 'keep_date' });
    return expectSave(`lapse/${id}`, (state) => findById(state.profile?.lapses ?? [], id)?.id, id);
  },
  savePersonalValues(store, { text }) {
    savePersonalValues(store, [text]);
    return expectSave('personalValues', (state) => state.personalValues[0], text);
  },
  saveSafetyPlan(store, { text }) {
    saveSafetyPlan(store, { reasons: [text] });
    return expectSave('safetyPlan', (state) => state.safetyPlan?.reasons[0], text);
  },
  setRegion(store, { id }) {
    setRegion(store, id);
    return expectSave('region', (state) => state.deviceSettings.regionCode, id);
  },
};

export const saveStepArbitrary = fc.record({
  type: fc.constant('save' as const),
  commandName: fc.constantFrom(...Object.keys(SAVE_COMMANDS)),
  id: fc.constantFrom('a', 'b'),
  count: fc.constantFrom(1, 2, 3, 4, 5),
  dayOffset: fc.constantFrom(0, 0, -1, -2, -20, 1),
});
