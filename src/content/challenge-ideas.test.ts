import { z } from 'zod';

import { MAX_CHALLENGE_TITLE_LENGTH, MIN_CHALLENGE_TITLE_LENGTH } from '../domain/challenges';
import { challengeSchema } from '../domain/records';
import { challengeIdeas } from './challenge-ideas';
import { values } from './values';

const ideaSchema = z.strictObject({
  title: z.string().min(MIN_CHALLENGE_TITLE_LENGTH).max(MAX_CHALLENGE_TITLE_LENGTH),
  valueLink: z.enum(values.map(({ label }) => label)),
  targetDays: challengeSchema.shape.targetDays,
});

test.each(challengeIdeas)('"$title" is a valid challenge with a listed value', (idea) => {
  expect(ideaSchema.safeParse(idea).error).toBeUndefined();
});
