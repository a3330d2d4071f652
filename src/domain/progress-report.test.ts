import {
  buildTestChallenge,
  buildTestMood,
  buildTestPracticeLog,
  buildTestProfile,
  buildTestResult,
  groupMoodsByMonth,
} from '../../test/rules/record-builders';
import { REPORT_CONTENT } from '../features/progress-report/report-content';
import { getConsecutiveDates } from './dates';
import { buildProgressReport, DEFAULT_REPORT_OPTIONS } from './progress-report';

const CURRENT_DATE = '2027-01-14';
const CREATED_AT = '2026-01-01T09:00:00+00:00';

function buildReport(records, options = {}) {
  return buildProgressReport(
    {
      profile: buildTestProfile({ createdAt: CREATED_AT }),
      sessionProgress: [],
      practiceLogs: {},
      assessmentResults: [],
      moodEntries: {},
      challenges: [],
      ...records,
    },
    REPORT_CONTENT,
    { ...DEFAULT_REPORT_OPTIONS, ...options },
    CURRENT_DATE,
  );
}

function buildSection(part, records, period = 'two_weeks') {
  return buildReport(records, { parts: [part], period }).sections[0];
}

function buildMoodRecords(ratingsByDate) {
  const entries = Object.entries(ratingsByDate).map(([date, rating]) =>
    buildTestMood(date, rating),
  );
  return { moodEntries: groupMoodsByMonth(entries) };
}

function buildCompletedSession(sessionId, date, reflections = {}) {
  const completedAt = `${date}T09:00:00+00:00`;
  return { sessionId, state: 'completed', viewedStepIds: [], reflections, completedAt };
}

describe('period', () => {
  test.each([
    ['two_weeks', '1 Jan 2027 to 14 Jan 2027'],
    ['four_weeks', '18 Dec 2026 to 14 Jan 2027'],
    ['twelve_weeks', '23 Oct 2026 to 14 Jan 2027'],
    ['all_time', '1 Jan 2026 to 14 Jan 2027'],
  ])('%s covers %s', (period, expectedSubtitle) => {
    expect(buildReport({}, { period }).subtitle).toBe(expectedSubtitle);
  });

  test('starts no earlier than the profile', () => {
    expect(buildReport({ profile: buildTestProfile() }).subtitle).toMatch(/^1 Jan 2027/);
  });

  test('extends to a mood that is dated before the profile', () => {
    const records = { profile: buildTestProfile(), ...buildMoodRecords({ '2026-12-30': 3 }) };
    expect(buildReport(records).subtitle).toMatch(/^30 Dec 2026/);
  });

  test('does not extend to a lapse that is left out', () => {
    const profile = buildTestProfile({ lapses: [{ id: 'lapse', date: '2026-12-25' }] });
    expect(buildReport({ profile }).subtitle).toMatch(/^1 Jan 2027/);
  });

  test('reads no month of moods from before the period', () => {
    const readMonth = jest.fn(() => [buildTestMood('2026-01-05')]);
    const moodEntries = Object.defineProperty({}, '2026-01', { enumerable: true, get: readMonth });
    buildReport({ moodEntries });
    expect(readMonth).not.toHaveBeenCalled();
  });
});

describe('personal parts', () => {
  const records = {
    profile: buildTestProfile({
      recoveryStartDate: '2026-12-25',
      lapses: [{ id: 'lapse', date: '2026-12-25' }],
    }),
    moodEntries: groupMoodsByMonth([{ ...buildTestMood('2027-01-10'), note: 'private note' }]),
    assessmentResults: [buildTestResult('phq9', '2027-01-10', 2)],
    sessionProgress: [
      buildCompletedSession('week-06', '2027-01-10', { 'week-06-my-triggers': 'private thought' }),
    ],
  };
  const textsByPart = [
    ['answers', 'More than half the days'],
    ['lapses', '25 Dec 2026'],
    ['lapses', '20 days'],
    ['notes', 'private note'],
    ['reflections', 'private thought'],
  ];

  test.each(textsByPart)('omits %s ("%s") by default', (_, text) => {
    expect(JSON.stringify(buildReport(records))).not.toContain(text);
  });

  test.each(textsByPart)('includes %s ("%s") when chosen', (part, text) => {
    expect(JSON.stringify(buildReport(records, { parts: [part] }))).toContain(text);
  });

  test.each([
    [['name', 'mood'], true],
    [['mood'], false],
  ])('with parts %j, the nickname is included: %s', (parts, isIncluded) => {
    const report = buildReport({ profile: buildTestProfile({ nickname: 'Sam' }) }, { parts });
    expect(report.subtitle.includes('Sam')).toBe(isIncluded);
  });
});

describe('the score section', () => {
  test.each([
    ['gad7', 12, 8, '4 points lower than on 1 Jan 2027.'],
    ['gad7', 12, 9, '3 points lower than on 1 Jan 2027, too small to call a change.'],
    ['gad7', 8, 8, 'The same as on 1 Jan 2027.'],
    ['k6', 8, 9, '1 point higher than on 1 Jan 2027.'],
  ])('describes %s going from %i to %i', (id, firstTotal, latestTotal, expectedText) => {
    const assessmentResults = [
      buildTestResult(id, '2027-01-01', firstTotal),
      buildTestResult(id, '2027-01-14', latestTotal),
    ];
    expect(buildSection('scores', { assessmentResults }).summary).toContain(expectedText);
  });

  test('compares the latest score with the previous one and with the first', () => {
    const assessmentResults = [
      buildTestResult('phq9', '2027-01-01', 14),
      buildTestResult('phq9', '2027-01-07', 7),
      buildTestResult('phq9', '2027-01-14', 20),
    ];
    expect(buildSection('scores', { assessmentResults }).summary).toContain(
      '13 points higher than on 7 Jan 2027. 6 points higher than on 1 Jan 2027.',
    );
  });

  test('flags an early repeat of a result from before the period', () => {
    const assessmentResults = ['2026-12-31', '2027-01-02'].map((date) =>
      buildTestResult('gad7', date),
    );
    const { rows } = buildSection('scores', { assessmentResults });
    expect(rows.map(({ label }) => label)).toEqual(['2 Jan 2027 *']);
  });

  test('is the same for equal totals with and without a self-harm answer', () => {
    const [withAnswer, withoutAnswer] = [
      [0, 0, 0, 0, 0, 0, 0, 0, 2],
      [2, 0, 0, 0, 0, 0, 0, 0, 0],
    ].map((answers) =>
      buildReport({
        assessmentResults: [{ ...buildTestResult('phq9', '2027-01-10', 2), answers }],
      }),
    );
    expect(withAnswer).toEqual(withoutAnswer);
  });

  test('says that a PHQ-9 total does not show the self-harm answer', () => {
    const assessmentResults = [buildTestResult('phq9', '2027-01-10')];
    expect(buildSection('scores', { assessmentResults }).footnote).toContain('self-harm');
  });

  test('ignores a result of a questionnaire that is not bundled', () => {
    const assessmentResults = [buildTestResult('unknown', '2027-01-10')];
    expect(buildSection('scores', { assessmentResults }).rows).toEqual([]);
  });
});

describe('mood', () => {
  const records = buildMoodRecords({
    '2026-12-31': 1,
    '2027-01-01': 2,
    '2027-01-02': 4,
    '2027-01-14': 5,
  });

  test('averages only the ratings in the period', () => {
    expect(buildSection('mood', records).summary).toBe(
      'Average 3.7 out of 5. Checked in on 3 of 14 days.',
    );
  });

  test('starts a new line after missed days', () => {
    const { lines } = buildSection('mood', records).chart;
    expect(lines.map((line) => line.map(({ value }) => value))).toEqual([[2, 4], [5]]);
  });

  test('plots weekly averages over a year', () => {
    const dates = getConsecutiveDates('2026-01-01', 14);
    const ratings = Object.fromEntries(dates.map((date, index) => [date, index < 7 ? 2 : 4]));
    const { lines } = buildSection('mood', buildMoodRecords(ratings), 'all_time').chart;
    expect(lines.flat().map(({ value }) => value)).toEqual([2, 4]);
  });
});

test('lists only the sessions completed in the period', () => {
  const sessionProgress = [
    buildCompletedSession('week-01', '2026-12-31'),
    buildCompletedSession('week-02', '2027-01-07'),
  ];
  expect(buildSection('sessions', { sessionProgress }).rows).toEqual([
    { label: 'Week 2: Anchor points', value: '7 Jan 2027' },
  ]);
});

test('adds up the days of a challenge that is repeated over several weeks', () => {
  const challenges = [
    buildTestChallenge({ weekStart: '2027-01-04', doneDates: ['2027-01-04', '2027-01-05'] }),
    buildTestChallenge({ id: 'repeat', doneDates: ['2027-01-11'] }),
  ];
  expect(buildSection('challenges', { challenges }).rows).toEqual([
    { label: 'Walk outside', value: 'Done on 3 days' },
  ]);
});

test('counts practice by times and by distinct days', () => {
  const logs = ['2027-01-04', '2027-01-04', '2027-01-05'].map(buildTestPracticeLog);
  expect(buildSection('practice', { practiceLogs: { '2027-01': logs } }).summary).toBe(
    'Practised 3 times, on 2 days.',
  );
});
