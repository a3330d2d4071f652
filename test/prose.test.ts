import { calculateFleschKincaidGrade, collectTexts, splitSentences, splitWords } from './prose';

test('collects nested text and omits identifiers', () => {
  const session = { id: 'week-01', week: 1, steps: [{ type: 'text', callout: { text: 'Hello' } }] };

  expect(collectTexts(session)).toEqual(['Hello']);
});

test.each([
  ['Stop. Are you safe? Good.', ['Stop.', 'Are you safe?', 'Good.']],
  ['Say, “This hurts.” Then rest.', ['Say, “This hurts.”', 'Then rest.']],
  ['“Are you about?” will do.', ['“Are you about?” will do.']],
  ['Try these:\n\n- Walk\n- Eat', ['Try these:', '- Walk', '- Eat']],
])('splits %j into sentences', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test('counts a contraction or a hyphenated word as one word', () => {
  expect(splitWords('- Don’t skip check-ins.')).toEqual(['Don’t', 'skip', 'check-ins']);
});

test('calculates the grade from words per sentence and syllables per word', () => {
  const expected = 0.39 * (8 / 2) + 11.8 * (10 / 8) - 15.59;

  expect(calculateFleschKincaidGrade('Drink some cold water. Then open the door.')).toBeCloseTo(
    expected,
  );
});
