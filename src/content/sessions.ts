import { z } from 'zod';

import { getById } from '../domain/collections';
import week01 from './data/sessions/week-01.json';
import week02 from './data/sessions/week-02.json';
import week03 from './data/sessions/week-03.json';
import week04 from './data/sessions/week-04.json';
import week05 from './data/sessions/week-05.json';
import week06 from './data/sessions/week-06.json';
import week07 from './data/sessions/week-07.json';
import week08 from './data/sessions/week-08.json';
import week09 from './data/sessions/week-09.json';
import week10 from './data/sessions/week-10.json';
import week11 from './data/sessions/week-11.json';
import week12 from './data/sessions/week-12.json';

const baseStepSchema = z.strictObject({
  /** Unique across all sessions. Saved progress refers to it, so it must not change. */
  id: z.string(),
  title: z.string(),
  /** Paragraphs separated by `\n\n`. A paragraph whose lines all start with `- ` is a list. */
  body: z.string(),
  callout: z
    .strictObject({ tone: z.enum(['tip', 'safety']), label: z.string(), text: z.string() })
    .optional(),
  links: z
    .array(z.enum(['safety_plan', 'assessments', 'personal_values', 'goals', 'crisis']))
    .optional(),
});

const sessionStepSchema = z.discriminatedUnion('type', [
  baseStepSchema.extend({ type: z.literal('text') }),
  baseStepSchema.extend({ type: z.literal('skill'), refId: z.string() }),
  baseStepSchema.extend({ type: z.literal('audio'), refId: z.string() }),
  baseStepSchema.extend({ type: z.literal('reflection'), question: z.string() }),
  baseStepSchema.extend({
    type: z.literal('challenge'),
    challenge: z.strictObject({ title: z.string(), targetDays: z.int(), valueLink: z.string() }),
  }),
]);

const sessionSchema = z.strictObject({
  id: z.string(),
  week: z.int(),
  title: z.string(),
  topic: z.enum(['stress', 'anxiety', 'low_mood', 'wellbeing']),
  /** A file name in assets/illustrations, without its extension. */
  illustration: z.enum([
    'autumn_stream',
    'blossom_bench',
    'campfire',
    'forest_clearing',
    'harbour',
    'lighthouse',
    'meadow',
    'north_star',
    'rainbow_lake',
    'summit',
    'sunrise_path',
    'wave',
  ]),
  summary: z.string(),
  steps: z.array(sessionStepSchema),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStep = z.infer<typeof sessionStepSchema>;

/** In week order. Parsing narrows the string types of the JSON imports to their unions. */
export const sessions: readonly Session[] = z
  .array(sessionSchema)
  .parse([
    week01,
    week02,
    week03,
    week04,
    week05,
    week06,
    week07,
    week08,
    week09,
    week10,
    week11,
    week12,
  ]);

export function getSession(id: string): Session {
  return getById(sessions, id, 'session');
}
