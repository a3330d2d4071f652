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

/**
 * The list of collections, which drives load, write, export and import. One schema serves all
 * four, so whatever was saved can be restored. The two that grow daily are compiled for speed.
 */
export const COLLECTION_SCHEMAS = {
  profile: profileSchema,
  sessionProgress: z.array(sessionProgressSchema),
  practiceLogs: z.compile(z.array(practiceLogSchema)),
  assessmentResults: z.array(assessmentResultSchema),
  moodEntries: z.compile(z.array(moodEntrySchema)),
  challenges: z.array(challengeSchema),
  goals: z.array(goalSchema),
  milestones: z.array(milestoneSchema),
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
