import { getQuestionnaire, questionnaires } from './questionnaires';

test.each([
  { id: 'phq9', itemCount: 9, bandMinimums: [0, 5, 10, 15, 20] },
  { id: 'gad7', itemCount: 7, bandMinimums: [0, 5, 10, 15] },
  { id: 'k6', itemCount: 6, bandMinimums: [0, 5, 13] },
])('$id has its published item count and cut-offs', ({ id, itemCount, bandMinimums }) => {
  const { items, bands } = getQuestionnaire(id);

  expect(items).toHaveLength(itemCount);
  expect(bands.map((band) => band.min)).toEqual(bandMinimums);
});

test('marks the self-harm item of the PHQ-9', () => {
  const { items, selfHarmItemIndex } = getQuestionnaire('phq9');

  expect(selfHarmItemIndex).toBe(items.findIndex((item) => item.includes('hurting yourself')));
});

test('merges guidance into the band with the same label', () => {
  expect(getQuestionnaire('gad7').bands[1]).toMatchObject({
    label: 'Mild',
    meaning: expect.stringContaining('some signs of anxiety'),
  });
});

test('getQuestionnaire names an unknown ID in its error', () => {
  expect(() => getQuestionnaire('unknown')).toThrow('Unknown questionnaire id "unknown"');
});

describe.each(questionnaires)('$id', ({ items, options, bands }) => {
  test('has contiguous bands from zero', () => {
    const expected = [0, ...bands.slice(0, -1).map((band) => band.max + 1)];

    expect(bands.map((band) => band.min)).toEqual(expected);
  });

  test('ends its last band at the highest possible total', () => {
    const maxTotal = items.length * Math.max(...options.map((option) => option.value));

    expect(bands.at(-1)?.max).toBe(maxTotal);
  });

  test('gives no diagnosis or risk rating in its guidance', () => {
    const guidance = bands.map((band) => `${band.meaning} ${band.nextStep}`).join('\n');

    expect(guidance).not.toMatch(/depression|disorder|suicid|\brisk/i);
  });

  test('points to a doctor and to Get help in its highest band', () => {
    expect(bands.at(-1)?.nextStep).toMatch(/doctor.*Get help/);
  });
});
