import { existsSync } from 'node:fs';
import path from 'node:path';

import { calculateFleschKincaidGrade, splitWords } from '../../test/prose';
import { WEEK_COUNT } from '../domain/records';
import { exercises } from './exercises';
import { getSession, sessions, type Session, type SessionStep } from './sessions';
import { skills } from './skills';
import { values } from './values';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, '../../assets/illustrations');

const allSteps = sessions.flatMap((session) => session.steps);

function getRefIds(steps: SessionStep[], type: 'skill' | 'audio') {
  return steps.flatMap((step) => (step.type === type ? [step.refId] : []));
}

// Titles are omitted, because short headings would lower the reading grade.
function getProse(session: Session) {
  return session.steps
    .flatMap((step) => [step.body, step.callout?.text, step.type === 'reflection' && step.question])
    .filter(Boolean)
    .join('\n');
}

test('lists one session for each week, in order', () => {
  const expected = Array.from({ length: WEEK_COUNT }, (_, index) => index + 1);

  expect(sessions.map((session) => session.week)).toEqual(expected);
});

test('has step IDs that are unique across all sessions', () => {
  const stepIds = allSteps.map((step) => step.id);

  expect(stepIds).toEqual([...new Set(stepIds)]);
});

test('refers to every skill and to no unknown skill', () => {
  expect(new Set(getRefIds(allSteps, 'skill'))).toEqual(new Set(skills.map(({ id }) => id)));
});

test('refers to every exercise and to no unknown exercise', () => {
  expect(new Set(getRefIds(allSteps, 'audio'))).toEqual(new Set(exercises.map(({ id }) => id)));
});

test.each([
  ['week-01', 'assessments'],
  ['week-01', 'safety_plan'],
  ['week-06', 'safety_plan'],
])('%s links to %s', (sessionId, link) => {
  expect(getSession(sessionId).steps.flatMap((step) => step.links ?? [])).toContain(link);
});

// Unquoted, a title such as Make room reads as part of the sentence around it.
test('quotes the title of a skill or exercise in the step that opens it', () => {
  const titles = new Map([...skills, ...exercises].map(({ id, title }) => [id, title]));
  const unquotedSteps = allSteps.filter(
    (step) => 'refId' in step && new RegExp(`(?<!“)${titles.get(step.refId)}`).test(step.body),
  );

  expect(unquotedSteps.map(({ id }) => id)).toEqual([]);
});

test('warns about lower tolerance in week 1', () => {
  expect(getProse(getSession('week-01'))).toMatch(/tolerance falls/);
});

test('getSession names an unknown ID in its error', () => {
  expect(() => getSession('week-13')).toThrow('Unknown session id "week-13"');
});

describe.each(sessions)('$id', (session) => {
  const challenges = session.steps.flatMap((step) =>
    step.type === 'challenge' ? [step.challenge] : [],
  );

  test('has the ID of its week', () => {
    expect(session.id).toBe(`week-${String(session.week).padStart(2, '0')}`);
  });

  test('has an illustration file', () => {
    expect(existsSync(path.join(ILLUSTRATION_DIRECTORY, `${session.illustration}.webp`))).toBe(
      true,
    );
  });

  test('has a summary of at most 70 characters', () => {
    expect(session.summary.length).toBeLessThanOrEqual(70);
  });

  test('has 8 to 10 steps', () => {
    expect(session.steps.length).toBeGreaterThanOrEqual(8);
    expect(session.steps.length).toBeLessThanOrEqual(10);
  });

  test('has all five step types', () => {
    expect(new Set(session.steps.map((step) => step.type))).toEqual(
      new Set(['text', 'skill', 'audio', 'reflection', 'challenge']),
    );
  });

  test('has at most two reflections', () => {
    expect(session.steps.filter((step) => step.type === 'reflection').length).toBeLessThanOrEqual(
      2,
    );
  });

  test('has no step title of more than 36 characters', () => {
    expect(session.steps.map((step) => step.title).filter((title) => title.length > 36)).toEqual(
      [],
    );
  });

  test('has single line breaks only between list items', () => {
    const paragraphs = session.steps.flatMap((step) => step.body.split('\n\n'));

    expect(paragraphs.filter((text) => text.includes('\n') && /^(?!- )/m.test(text))).toEqual([]);
  });

  test('has 600 to 900 words', () => {
    const wordCount = splitWords(getProse(session)).length;

    expect(wordCount).toBeGreaterThanOrEqual(600);
    expect(wordCount).toBeLessThanOrEqual(900);
  });

  test('has a Flesch-Kincaid grade of 6 or lower', () => {
    expect(calculateFleschKincaidGrade(getProse(session))).toBeLessThanOrEqual(6);
  });

  test.each(challenges)('suggests a challenge title of 3 to 80 characters', ({ title }) => {
    expect(title).toMatch(/^.{3,80}$/);
  });

  test.each(challenges)('suggests a challenge target of 1 to 7 days', ({ targetDays }) => {
    expect([1, 2, 3, 4, 5, 6, 7]).toContain(targetDays);
  });

  test.each(challenges)('links its challenge to a listed value', ({ valueLink }) => {
    expect(values.map((value) => value.label)).toContain(valueLink);
  });
});
