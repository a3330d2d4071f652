import { z } from 'zod';

// These schemas validate stored and imported records. Length limits belong to the forms.

export const WEEK_COUNT = 12;
export const MAX_MOOD_TAG_COUNT = 3;

const idSchema = z.string().min(1);
const dateSchema = z.iso.date();
const timestampSchema = z.iso.datetime({ offset: true });
const ratingSchema = z.literal([1, 2, 3, 4, 5]);

const recoveryPeriodSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

const lapseSchema = z.object({ id: idSchema, date: dateSchema });

export const profileSchema = z.object({
  nickname: z.string().optional(),
  recoveryStartDate: dateSchema.optional(),
  mode: z.enum(['self_help', 'group']),
  programmeWeek: z.int().min(1).max(WEEK_COUNT).optional(),
  reminderTime: z.iso.time({ precision: -1 }).optional(),
  reminderEnabled: z.boolean(),
  createdAt: timestampSchema,
  /** The date on which `programmeWeek` was last set or confirmed. */
  programmeWeekSetOn: dateSchema.optional(),
  isCounterHidden: z.boolean().optional(),
  /** Ended periods, oldest first. The current period starts at `recoveryStartDate`. */
  recoveryPeriods: z.array(recoveryPeriodSchema).optional(),
  lapses: z.array(lapseSchema).optional(),
  /** The date of the last dismissal, by questionnaire ID. */
  assessmentOfferDismissals: z.record(z.string(), dateSchema).optional(),
});

export const sessionProgressSchema = z.object({
  sessionId: idSchema,
  state: z.enum(['available', 'in_progress', 'completed']),
  viewedStepIds: z.array(z.string()),
  reflections: z.record(z.string(), z.string()),
  completedAt: timestampSchema.optional(),
  lastStepId: z.string().optional(),
});

export const practiceLogSchema = z.object({
  id: idSchema,
  kind: z.enum(['skill', 'exercise']),
  refId: idSchema,
  at: timestampSchema,
});

export const assessmentResultSchema = z.object({
  id: idSchema,
  questionnaireId: idSchema,
  answers: z.array(z.int().min(0)),
  total: z.int().min(0),
  band: z.string(),
  takenAt: timestampSchema,
});

export const moodEntrySchema = z.object({
  date: dateSchema,
  rating: ratingSchema,
  tags: z.array(z.string()).max(MAX_MOOD_TAG_COUNT),
  note: z.string().optional(),
  updatedAt: timestampSchema,
});

export const challengeSchema = z.object({
  id: idSchema,
  weekStart: dateSchema,
  title: z.string(),
  valueLink: z.string().optional(),
  targetDays: z.int().min(1).max(7),
  doneDates: z.array(dateSchema),
  archived: z.boolean(),
  isCarryOverPending: z.boolean().optional(),
});

export const goalSchema = z.object({
  id: idSchema,
  title: z.string(),
  targetDate: dateSchema.optional(),
  steps: z.array(z.object({ id: idSchema, text: z.string(), done: z.boolean() })),
  status: z.enum(['active', 'achieved', 'dropped']),
  createdAt: timestampSchema,
});

export const milestoneSchema = z.object({
  id: idSchema,
  kind: z.enum(['clean_days', 'sessions', 'mood_streak', 'challenges']),
  threshold: z.int().min(1),
  earnedAt: timestampSchema.optional(),
  isCelebrationPending: z.boolean().optional(),
  /** For `clean_days`: the number of ended recovery periods when the milestone was earned. */
  periodIndex: z.int().min(0).optional(),
});

export const personalValuesSchema = z.array(z.string());

export const safetyPlanSchema = z.object({
  warningSigns: z.array(z.string()),
  anchorPoints: z.array(z.string()),
  reasons: z.array(z.string()),
  contacts: z.array(z.object({ id: idSchema, name: z.string(), number: z.string() })),
  saferSurroundings: z.array(z.string()),
});

const moodDraftSchema = z.object({
  rating: ratingSchema.optional(),
  tags: z.array(z.string()),
  note: z.string(),
  /** The `updatedAt` of the entry that the draft edits; absent for a new entry. */
  entryUpdatedAt: timestampSchema.optional(),
});

export const draftsSchema = z.object({ moodsByDate: z.record(dateSchema, moodDraftSchema) });

export const deviceSettingsSchema = z.object({
  isAppLockEnabled: z.boolean().optional(),
  lastExportDate: dateSchema.optional(),
  regionCode: z.string().optional(),
  /** Why the reminder was stored as off against the user's choice. */
  reminderFailure: z.enum(['permission_denied', 'scheduling_failed']).optional(),
  /** The value of `unreadableValueCount` when the user last dismissed its notice. */
  dismissedUnreadableValueCount: z.int().min(0).optional(),
  /** Set when the stored settings failed to load, until the user dismisses that notice. */
  wasReset: z.boolean().optional(),
});

export type Rating = z.infer<typeof ratingSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type RecoveryPeriod = z.infer<typeof recoveryPeriodSchema>;
export type SessionProgress = z.infer<typeof sessionProgressSchema>;
export type PracticeLog = z.infer<typeof practiceLogSchema>;
export type AssessmentResult = z.infer<typeof assessmentResultSchema>;
export type MoodEntry = z.infer<typeof moodEntrySchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;
export type SafetyPlan = z.infer<typeof safetyPlanSchema>;
export type MoodDraft = z.infer<typeof moodDraftSchema>;
export type Drafts = z.infer<typeof draftsSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** Records by `YYYY-MM`, each month in ascending order. A month without records has no key. */
export type ByMonth<T> = Record<string, T[]>;

export interface UserRecords {
  profile: Profile | undefined;
  sessionProgress: SessionProgress[];
  practiceLogs: ByMonth<PracticeLog>;
  assessmentResults: AssessmentResult[];
  moodEntries: ByMonth<MoodEntry>;
  challenges: Challenge[];
  goals: Goal[];
  milestones: Milestone[];
  personalValues: string[];
  safetyPlan: SafetyPlan | undefined;
}
