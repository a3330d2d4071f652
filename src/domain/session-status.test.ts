import { buildTestProfile } from '../../test/rules/record-builders';
import type { SessionProgress } from './records';
import { findNextSession, getSessionStatuses } from './session-status';

const sessions = [1, 2, 3].map((week) => ({ id: `week-${week}`, week, steps: [] }));

function buildProgress(week: number, completedAt?: string): SessionProgress {
  const state = completedAt ? 'completed' : 'in_progress';
  return { sessionId: `week-${week}`, state, viewedStepIds: [], reflections: {}, completedAt };
}

function buildRecords(sessionProgress: SessionProgress[], programmeWeek?: number) {
  const mode = programmeWeek ? 'group' : 'self_help';
  return { profile: buildTestProfile({ mode, programmeWeek }), sessionProgress };
}

const COMPLETED_AT = '2027-10-25T00:30:00+01:00';
const completed = (week: number) => buildProgress(week, COMPLETED_AT);

test.each([
  ['a new user', buildRecords([]), '2027-10-25', ['available', 'locked', 'locked']],
  ['day 6', buildRecords([completed(1)]), '2027-10-31', ['completed', 'locked', 'locked']],
  ['day 7', buildRecords([completed(1)]), '2027-11-01', ['completed', 'available', 'locked']],
  ['group week 2', buildRecords([], 2), '2027-10-25', ['available', 'available', 'locked']],
  [
    'a group that has not moved on',
    buildRecords([completed(1)], 1),
    '2027-12-01',
    ['completed', 'locked', 'locked'],
  ],
  [
    'weeks opened before the group week was lowered',
    buildRecords([completed(2), buildProgress(3)], 1),
    '2027-10-25',
    ['available', 'completed', 'in_progress'],
  ],
  [
    'a week started before a switch to self-help',
    buildRecords([buildProgress(3)]),
    '2027-10-25',
    ['available', 'locked', 'in_progress'],
  ],
])('gives the session states for %s', (_, records, currentDate, expected) => {
  const statuses = getSessionStatuses(sessions, records, currentDate);
  expect(statuses.map(({ state }) => state)).toEqual(expected);
});

test.each([
  [buildRecords([completed(1)]), { reason: 'unlock_date', unlockDate: '2027-11-01' }],
  [buildRecords([buildProgress(1)]), { reason: 'previous_week', previousWeek: 1 }],
  [buildRecords([], 1), { reason: 'group_week' }],
])('says why week 2 is locked (case %#)', (records, lock) => {
  expect(getSessionStatuses(sessions, records, '2027-10-25')[1]).toMatchObject({ lock });
});

test.each([
  ['the first week', buildRecords([]), 1],
  ['a week in progress before an available one', buildRecords([buildProgress(3)]), 3],
  ['the locked week when none is open', buildRecords([completed(1)]), 2],
  ['the group week before an earlier one', buildRecords([buildProgress(1)], 3), 3],
  ['a missed week once the group week is done', buildRecords([completed(2)], 2), 1],
  ['nothing after the last week', buildRecords([1, 2, 3].map(completed)), undefined],
])('offers %s as the next session', (_, records, expectedWeek) => {
  expect(findNextSession(sessions, records, '2027-10-25')?.session.week).toBe(expectedWeek);
});
