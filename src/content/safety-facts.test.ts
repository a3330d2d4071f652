import { collectTexts } from '../../test/prose';
import { safetyFacts } from './safety-facts';
import { getSession, sessions } from './sessions';

const WITHDRAWAL_WARNING = [
  /alcohol/i,
  /benzodiazepines/i,
  /GHB/,
  /sudden/i,
  /can kill/i,
  /doctor/i,
];
const WITHDRAWAL_SIGNS = [
  /\bfits?\b/i,
  /hallucinations|seeing or hearing things/i,
  /confus/i,
  /fever/i,
  /severe shaking/i,
  /emergency/i,
];
const TOLERANCE_WARNING = [/tolerance/i, /can kill/i, /\bmix/i, /alone/i];
const OVERDOSE_SIGNS = [/cannot be woken/i, /slow/i, /snoring/i, /blue or grey lips/i];
const NALOXONE_LIMITS = [/only reverses opioids/i, /20 to 40 minutes/i, /overdose can return/i];

function findMissingPatterns(content: unknown, patterns: RegExp[]) {
  const text = collectTexts(content).join('\n');
  return patterns.filter((pattern) => !pattern.test(text));
}

test.each([
  ['withdrawalWarning', 'the danger of stopping suddenly', WITHDRAWAL_WARNING],
  ['withdrawalWarning', 'the emergency signs', WITHDRAWAL_SIGNS],
  ['withdrawal', 'the danger of stopping suddenly', WITHDRAWAL_WARNING],
  ['withdrawal', 'the emergency signs', WITHDRAWAL_SIGNS],
  ['tolerance', 'the risks after a break', TOLERANCE_WARNING],
  ['overdose', 'the emergency signs', OVERDOSE_SIGNS],
  ['overdose', 'the limits of naloxone', NALOXONE_LIMITS],
] as const)('%s states %s', (key, _description, patterns) => {
  expect(findMissingPatterns(safetyFacts[key], patterns)).toEqual([]);
});

test('lists the overdose steps in order', () => {
  expect(safetyFacts.overdose.steps).toEqual([
    expect.stringMatching(/call emergency services.*follow their instructions/i),
    expect.stringMatching(/naloxone/i),
    expect.stringMatching(/on their side/i),
    expect.stringMatching(/stay/i),
  ]);
});

test('starts the withdrawal steps with the emergency call', () => {
  expect(safetyFacts.withdrawal.steps[0]).toMatch(/call emergency services/i);
});

test('week 1 states the danger of stopping suddenly', () => {
  expect(findMissingPatterns(getSession('week-01'), WITHDRAWAL_WARNING)).toEqual([]);
});

test('week 1 states the emergency signs of withdrawal', () => {
  expect(findMissingPatterns(getSession('week-01'), WITHDRAWAL_SIGNS)).toEqual([]);
});

const lapseSessions = sessions.filter((session) =>
  collectTexts(session).some((text) => /\b(re)?lapse/i.test(text)),
);

test.each(lapseSessions)('$id, which mentions a lapse, states the tolerance warning', (session) => {
  expect(findMissingPatterns(session, TOLERANCE_WARNING)).toEqual([]);
});
