import exportFile from '../../test/fixtures/export-v1.json';
import { parseBackup, serializeBackup } from './backup-format';

const EXPORT_TEXT = JSON.stringify(exportFile, undefined, 2);

function editExport(edit) {
  const file = JSON.parse(EXPORT_TEXT);
  edit(file);
  return JSON.stringify(file);
}

function getParseError(text) {
  try {
    return parseBackup(text);
  } catch (error) {
    return { reason: error.reason, ...error.location };
  }
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('reads every field of the export of schema version 1', () => {
  expect(JSON.parse(serializeBackup(parseBackup(EXPORT_TEXT)))).toEqual(exportFile);
});

test.each([
  ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
  ['CRLF line endings', `${EXPORT_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(exportFile)],
  ['reordered keys', JSON.stringify(exportFile, reverseKeys)],
  ['escaped non-ASCII text', EXPORT_TEXT.replace('ŵ', '\\u0175')],
  ['moods in descending order', editExport((file) => file.moodEntries.reverse())],
])('reads the same records from a file with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(EXPORT_TEXT));
});

test('accepts a file without the optional collections', () => {
  const text = editExport((file) => {
    delete file.personalValues;
    delete file.safetyPlan;
    delete file.unreadableValues;
  });
  expect(parseBackup(text).records).toMatchObject({ personalValues: [], safetyPlan: undefined });
});

test('refuses a file that is cut at any character as truncated', () => {
  const reasons = Array.from(
    EXPORT_TEXT,
    (_, length) => getParseError(EXPORT_TEXT.slice(0, length)).reason,
  );
  expect(new Set(reasons)).toEqual(new Set(['truncated']));
});

test.each([
  '{"items":[],"settings":{}}',
  '{"format":"other-app","schemaVersion":7}',
  '[]',
  'null',
  'date,mood\n2027-01-01,3',
  '%PDF-1.7',
  '{\\rtf1\\ansi My notes}',
])('refuses %j as the wrong format', (text) => {
  expect(getParseError(text)).toEqual({ reason: 'wrong_format' });
});

test('refuses a newer version before validating anything else', () => {
  const text = '{"format":"recovery-wellbeing","schemaVersion":2,"moodEntries":{}}';
  expect(getParseError(text)).toEqual({ reason: 'newer_version' });
});

test.each([
  ['an invalid export time', editExport((file) => (file.exportedAt = 'yesterday'))],
  ['no schema version', editExport((file) => delete file.schemaVersion)],
  ['text before it', `My backup:\n${EXPORT_TEXT}`],
  [
    'an unreadable value outside the quarantine',
    editExport((file) => (file.unreadableValues = { deviceSettings: '{}' })),
  ],
])('reports an export with %s as damaged rather than foreign', (_description, text) => {
  expect(getParseError(text)).toEqual({ reason: 'truncated' });
});

test.each([
  ['a rating of 6', (file) => (file.moodEntries[1].rating = 6), 'moodEntries', 1, 'rating'],
  ['30 February', (file) => (file.moodEntries[0].date = '2027-02-30'), 'moodEntries', 0, 'date'],
  ['a blank goal title', (file) => (file.goals[0].title = ' '), 'goals', 0, 'title'],
  ['a blank challenge title', (file) => (file.challenges[0].title = ''), 'challenges', 0, 'title'],
  ['a null record', (file) => (file.goals[1] = null), 'goals', 1, undefined],
  ['a nested field', (file) => (file.goals[0].steps[1].done = 1), 'goals', 0, 'steps.1.done'],
  ['an unknown mode', (file) => (file.profile.mode = 'staff'), 'profile', undefined, 'mode'],
  ['a missing profile', (file) => delete file.profile, 'profile', undefined, undefined],
  ['missing moods', (file) => delete file.moodEntries, 'moodEntries', undefined, undefined],
  [
    'a wrong total',
    (file) => (file.assessmentResults[0].total = 3),
    'assessmentResults',
    0,
    'total',
  ],
  [
    'a week from Sunday',
    (file) => (file.challenges[1].weekStart = '2027-01-10'),
    'challenges',
    1,
    'weekStart',
  ],
  [
    'a tick after its week',
    (file) => file.challenges[0].doneDates.push('2027-01-11'),
    'challenges',
    0,
    'doneDates',
  ],
  [
    'a repeated tick',
    (file) => file.challenges[0].doneDates.push('2027-01-05'),
    'challenges',
    0,
    'doneDates',
  ],
  [
    'a repeated step',
    (file) => file.goals[0].steps.push(file.goals[0].steps[0]),
    'goals',
    0,
    'steps',
  ],
  [
    'a completion without a time',
    (file) => delete file.sessionProgress[0].completedAt,
    'sessionProgress',
    0,
    'completedAt',
  ],
  [
    'a reminder without a time',
    (file) => delete file.profile.reminderTime,
    'profile',
    undefined,
    'reminderTime',
  ],
  [
    'a reversed period',
    (file) => (file.profile.recoveryPeriods[0].endDate = '2020-01-01'),
    'profile',
    undefined,
    'recoveryPeriods',
  ],
])('locates %s', (_description, edit, collection, index, field) => {
  expect(getParseError(editExport(edit))).toEqual({
    reason: 'invalid_record',
    collection,
    index,
    field,
  });
});

test.each([
  ['sessionProgress', 'sessionId'],
  ['practiceLogs', 'id'],
  ['assessmentResults', 'id'],
  ['moodEntries', 'date'],
  ['challenges', 'id'],
  ['goals', 'id'],
  ['milestones', 'id'],
])('locates a duplicate in %s', (collection, field) => {
  const text = editExport((file) => file[collection].push(file[collection][0]));
  const index = exportFile[collection].length;
  expect(getParseError(text)).toEqual({ reason: 'invalid_record', collection, index, field });
});
