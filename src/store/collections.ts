import { z } from 'zod';

import {
  assessmentResultSchema,
  challengeSchema,
  goalSchema,
  milestoneSchema,
  moodEntrySchema,
  personalValuesSchema,
  practiceLogSchema,
  profileSchema,
  safetyPlanSchema,
  sessionProgressSchema,
  type UserRecords,
} from '../domain/records';
import {
  checkAssessmentResult,
  checkChallenge,
  checkGoal,
  checkProfile,
  checkSessionProgress,
  checkUniqueField,
} from './consistency-checks';

/**
 * The list of collections, which drives load, write, export and import. One schema serves all
 * four, so whatever was saved can be restored. The three largest are compiled for speed.
 */
export const COLLECTION_SCHEMAS = {
  profile: profileSchema.superRefine(checkProfile),
  sessionProgress: z
    .array(sessionProgressSchema.superRefine(checkSessionProgress))
    .superRefine(checkUniqueField('sessionId')),
  practiceLogs: z.compile(z.array(practiceLogSchema).superRefine(checkUniqueField('id'))),
  assessmentResults: z
    .array(assessmentResultSchema.superRefine(checkAssessmentResult))
    .superRefine(checkUniqueField('id')),
  moodEntries: z.compile(z.array(moodEntrySchema).superRefine(checkUniqueField('date'))),
  challenges: z.compile(
    z.array(challengeSchema.superRefine(checkChallenge)).superRefine(checkUniqueField('id')),
  ),
  goals: z.array(goalSchema.superRefine(checkGoal)).superRefine(checkUniqueField('id')),
  milestones: z.array(milestoneSchema).superRefine(checkUniqueField('id')),
  personalValues: personalValuesSchema.default(() => []),
  safetyPlan: safetyPlanSchema.optional(),
} satisfies Record<keyof UserRecords, z.ZodType>;

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export function createEmptyRecords(): UserRecords {
  return {
    profile: undefined,
    sessionProgress: [],
    practiceLogs: {},
    assessmentResults: [],
    moodEntries: {},
    challenges: [],
    goals: [],
    milestones: [],
    personalValues: [],
    safetyPlan: undefined,
  };
}
