import { z } from 'zod';

import { getById } from '../domain/collections';
import skillData from './data/skills.json';

export const URGE_SKILL_ID = 'ride-the-urge';
export const ANCHOR_SKILL_ID = 'anchor-points';
export const BREATHING_SKILL_ID = 'slow-breathing';

const skillSchema = z.strictObject({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  /** A Lucide icon name. Icons are imported one by one, so the set is closed. */
  icon: z.enum([
    'anchor',
    'expand',
    'eye',
    'fast-forward',
    'footprints',
    'hand-heart',
    'message-circle',
    'users',
    'waves',
    'wind',
  ]),
  tint: z.enum(['primary', 'info', 'accent', 'danger']),
  /** Each step is `Heading\nInstruction`. The steps share `durationSec` equally. */
  steps: z.array(z.string()),
  durationSec: z.int(),
});

export type Skill = z.infer<typeof skillSchema>;

export const skills: readonly Skill[] = z.array(skillSchema).parse(skillData);

export function getSkill(id: string): Skill {
  return getById(skills, id, 'skill');
}

/** For IDs in user records: a restored backup may name a skill that this release lacks. */
export function findSkill(id: string): Skill | undefined {
  return skills.find((skill) => skill.id === id);
}
