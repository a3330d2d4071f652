import type { z } from 'zod';

import { DAYS_PER_WEEK, getDayNumber } from '../domain/dates';
import type {
  AssessmentResult,
  Challenge,
  Goal,
  Profile,
  SessionProgress,
} from '../domain/records';

// Refinements for rules beyond a field's type. Each issue names the field at fault.

const FIRST_MONDAY_DAY_NUMBER = getDayNumber('1970-01-05');

function addIssue(context: z.RefinementCtx, path: (string | number)[], message: string): void {
  context.addIssue({ code: 'custom', path, message });
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function checkTitle({ title }: Challenge | Goal, context: z.RefinementCtx): void {
  if (title.trim() === '') addIssue(context, ['title'], 'title must not be blank');
}

export function checkUniqueField<Field extends string>(
  field: Field,
): (records: Record<Field, string>[], context: z.RefinementCtx) => void {
  return (records, context) => {
    const seenValues = new Set<string>();
    records.forEach((record, index) => {
      const value = record[field];
      if (seenValues.has(value)) addIssue(context, [index, field], `duplicate ${field} ${value}`);
      seenValues.add(value);
    });
  };
}

export function checkProfile(profile: Profile, context: z.RefinementCtx): void {
  if (profile.reminderEnabled && !profile.reminderTime) {
    addIssue(context, ['reminderTime'], 'reminderTime is required when reminderEnabled is true');
  }
  if (profile.recoveryPeriods?.some(({ startDate, endDate }) => endDate < startDate)) {
    addIssue(context, ['recoveryPeriods'], 'endDate must not be before startDate');
  }
}

export function checkSessionProgress(progress: SessionProgress, context: z.RefinementCtx): void {
  if (progress.state === 'completed' && !progress.completedAt) {
    addIssue(context, ['completedAt'], 'completedAt is required when state is completed');
  }
}

export function checkAssessmentResult(result: AssessmentResult, context: z.RefinementCtx): void {
  const sum = result.answers.reduce((total, answer) => total + answer, 0);
  if (result.total !== sum) {
    addIssue(context, ['total'], `total must be ${sum}, the sum of answers, got ${result.total}`);
  }
}

export function checkChallenge(challenge: Challenge, context: z.RefinementCtx): void {
  checkTitle(challenge, context);
  const { weekStart, doneDates } = challenge;
  const weekStartDayNumber = getDayNumber(weekStart);
  if ((weekStartDayNumber - FIRST_MONDAY_DAY_NUMBER) % DAYS_PER_WEEK !== 0) {
    addIssue(context, ['weekStart'], `weekStart must be a Monday, got ${weekStart}`);
  }
  const isInWeek = (date: string): boolean =>
    date >= weekStart && getDayNumber(date) < weekStartDayNumber + DAYS_PER_WEEK;
  if (hasDuplicates(doneDates) || !doneDates.every(isInWeek)) {
    addIssue(context, ['doneDates'], `doneDates must be distinct days in the week of ${weekStart}`);
  }
}

export function checkGoal(goal: Goal, context: z.RefinementCtx): void {
  checkTitle(goal, context);
  if (hasDuplicates(goal.steps.map((step) => step.id))) {
    addIssue(context, ['steps'], 'steps must have distinct IDs');
  }
}
