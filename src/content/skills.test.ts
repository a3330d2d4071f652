import {
  ANCHOR_SKILL_ID,
  BREATHING_SKILL_ID,
  findSkill,
  getSkill,
  skills,
  URGE_SKILL_ID,
} from './skills';

test('has ten skills with unique IDs', () => {
  const skillIds = skills.map((skill) => skill.id);

  expect(skillIds).toHaveLength(10);
  expect(skillIds).toEqual([...new Set(skillIds)]);
});

test.each([URGE_SKILL_ID, ANCHOR_SKILL_ID, BREATHING_SKILL_ID])('getSkill returns %s', (id) => {
  expect(getSkill(id).id).toBe(id);
});

test('getSkill names an unknown ID in its error', () => {
  expect(() => getSkill('unknown')).toThrow('Unknown skill id "unknown"');
});

test('findSkill returns the skill for a known ID', () => {
  expect(findSkill(ANCHOR_SKILL_ID)?.title).toBe('Anchor points');
});

test('findSkill returns undefined for an unknown ID', () => {
  expect(findSkill('unknown')).toBeUndefined();
});

describe.each(skills)('$id', (skill) => {
  test('lasts 60 to 180 seconds', () => {
    expect(skill.durationSec).toBeGreaterThanOrEqual(60);
    expect(skill.durationSec).toBeLessThanOrEqual(180);
  });

  test('has 3 to 6 steps', () => {
    expect(skill.steps.length).toBeGreaterThanOrEqual(3);
    expect(skill.steps.length).toBeLessThanOrEqual(6);
  });

  test('has a heading of at most 24 characters and an instruction of at most 100 in each step', () => {
    expect(skill.steps.filter((step) => !/^.{1,24}\n.{1,100}$/.test(step))).toEqual([]);
  });
});
