import { z } from 'zod';

import {
  countRemainingWeekDays,
  MAX_CHALLENGE_TITLE_LENGTH,
  MIN_CHALLENGE_TITLE_LENGTH,
} from '../../domain/challenges';
import { challengeSchema, type Challenge } from '../../domain/records';
import { countCharacters } from '../../domain/text';
import { createTextSchema } from '../shared/text-schema';

const DEFAULT_TARGET_DAYS = 3;

export const challengeFormSchema = z.object({
  title: createTextSchema(MAX_CHALLENGE_TITLE_LENGTH).refine(
    (title) => countCharacters(title) >= MIN_CHALLENGE_TITLE_LENGTH,
    `Write your step here, in ${MIN_CHALLENGE_TITLE_LENGTH} characters or more.`,
  ),
  /** Empty when no value is linked. */
  valueLink: z.string(),
  targetDays: challengeSchema.shape.targetDays,
});

export type ChallengeFormValues = z.infer<typeof challengeFormSchema>;

/** A new challenge starts with a target that the rest of the week allows. */
export function getChallengeFormDefaults(
  challenge: Challenge | undefined,
  currentDate: string,
): ChallengeFormValues {
  return {
    title: challenge?.title ?? '',
    valueLink: challenge?.valueLink ?? '',
    targetDays:
      challenge?.targetDays ?? Math.min(DEFAULT_TARGET_DAYS, countRemainingWeekDays(currentDate)),
  };
}
