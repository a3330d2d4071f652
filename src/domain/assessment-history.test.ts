import { buildTestProfile, buildTestResult } from '../../test/rules/record-builders';
import {
  findDueQuestionnaire,
  findRecentResult,
  getAssessmentHistory,
  isWorseScore,
} from './assessment-history';

const rules = { items: [], options: [], bands: [], selfHarmItemIndex: null };
const gad7 = { ...rules, id: 'gad7', recallDays: 14, reliableChange: 4 };
const k6 = { ...rules, id: 'k6', recallDays: 30, reliableChange: null };

function getHistoryOfTotals(questionnaire: typeof gad7 | typeof k6, totals: number[]) {
  const results = totals.map((total, index) =>
    buildTestResult(questionnaire.id, `2027-0${index + 1}-01`, total),
  );
  return getAssessmentHistory(questionnaire, results);
}

describe('getAssessmentHistory', () => {
  test.each([
    [6, -4, 'better'],
    [7, -3, 'similar'],
    [13, 3, 'similar'],
    [14, 4, 'worse'],
  ])('compares 10 then %i as %i, %s', (total, difference, change) => {
    const [, item] = getHistoryOfTotals(gad7, [10, total]);
    expect(item.previousComparison).toEqual({ difference, change });
  });

  test('calls no difference a change without a reliable-change threshold', () => {
    const [, item] = getHistoryOfTotals(k6, [0, 24]);
    expect(item.previousComparison).toEqual({ difference: 24, change: 'unrated' });
  });

  test('compares with the first result from the third onwards', () => {
    const history = getHistoryOfTotals(gad7, [17, 10, 8]);
    const differences = history.map(({ firstComparison }) => firstComparison?.difference);
    expect(differences).toEqual([undefined, undefined, -9]);
  });

  test.each([
    ['2027-01-14', true],
    ['2027-01-15', false],
  ])('decides whether a repeat on %s of 2027-01-01 is early', (date, expected) => {
    const results = [buildTestResult('gad7', '2027-01-01'), buildTestResult('gad7', date)];
    const flags = getAssessmentHistory(gad7, results).map(({ isEarlyRepeat }) => isEarlyRepeat);
    expect(flags).toEqual([false, expected]);
  });

  test('orders results by instant across time zones', () => {
    const results = ['2027-04-11T20:00:00-07:00', '2027-04-12T08:00:00+08:00'].map((takenAt) => ({
      ...buildTestResult('gad7', takenAt.slice(0, 10)),
      takenAt,
    }));
    const history = getAssessmentHistory(gad7, results);
    expect(history.map(({ result }) => result.id)).toEqual(['2027-04-12', '2027-04-11']);
  });

  test('leaves out other questionnaires', () => {
    expect(getAssessmentHistory(gad7, [buildTestResult('k6', '2027-01-01')])).toEqual([]);
  });
});

test.each([
  ['2027-01-14', true],
  ['2027-01-01', true],
  ['2026-12-31', false],
  ['2027-01-15', true],
  ['2028-01-14', false],
])('decides whether a result of %s is within recall on 2027-01-14', (date, expected) => {
  const recentResult = findRecentResult(gad7, [buildTestResult('gad7', date)], '2027-01-14');
  expect(recentResult !== undefined).toBe(expected);
});

test.each([
  ['self-help, none taken', 'self_help', undefined, {}, undefined],
  ['self-help, 13 days after a result', 'self_help', '2027-01-01', {}, undefined],
  ['self-help, 14 days after a result', 'self_help', '2026-12-31', {}, 'gad7'],
  ['a group, none taken', 'group', undefined, {}, 'gad7'],
  ['a group, one taken', 'group', '2027-01-14', {}, 'k6'],
  ['the day of a dismissal', 'group', undefined, { gad7: '2027-01-14' }, undefined],
  ['13 days after a dismissal', 'group', undefined, { gad7: '2027-01-01' }, 'k6'],
  ['14 days after a dismissal', 'group', undefined, { gad7: '2026-12-31' }, 'gad7'],
] as const)('chooses the offer for %s', (_, mode, takenDate, dismissals, expectedId) => {
  const records = {
    profile: buildTestProfile({ mode, assessmentOfferDismissals: dismissals }),
    assessmentResults: takenDate ? [buildTestResult('gad7', takenDate)] : [],
  };
  expect(findDueQuestionnaire([gad7, k6], records, '2027-01-14')?.id).toBe(expectedId);
});

test.each([
  { questionnaire: gad7, totals: [20], expected: false },
  { questionnaire: gad7, totals: [10, 13], expected: false },
  { questionnaire: gad7, totals: [10, 14], expected: true },
  { questionnaire: gad7, totals: [10, 12, 14], expected: true },
  { questionnaire: k6, totals: [10, 10], expected: false },
  { questionnaire: k6, totals: [10, 11], expected: true },
])(
  'isWorseScore is $expected for $questionnaire.id totals $totals',
  ({ questionnaire, totals, expected }) => {
    expect(isWorseScore(getHistoryOfTotals(questionnaire, totals).at(-1))).toBe(expected);
  },
);
