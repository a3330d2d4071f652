import { z } from 'zod';

import { MAX_GOAL_STEP_LENGTH, MAX_GOAL_TITLE_LENGTH, type GoalInput } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { createTextSchema } from '../shared/text-schema';

export const goalFormSchema = z.object({
  title: createTextSchema(MAX_GOAL_TITLE_LENGTH).min(1, 'Write your goal here first.'),
  /** `null` when empty, because react-hook-form does not accept `undefined` as a field value. */
  targetDate: z.iso.date().nullable(),
  // `useFieldArray` reserves the name `id`.
  steps: z.array(z.object({ stepId: z.string(), text: createTextSchema(MAX_GOAL_STEP_LENGTH) })),
});

export type GoalFormValues = z.infer<typeof goalFormSchema>;

/** A goal without steps gets one blank row, which saving drops. */
export function getGoalFormDefaults(
  goal: Goal | undefined,
  generateId: () => string,
): GoalFormValues {
  const steps = goal?.steps.map(({ id, text }) => ({ stepId: id, text })) ?? [];
  return {
    title: goal?.title ?? '',
    targetDate: goal?.targetDate ?? null,
    steps: steps.length > 0 ? steps : [{ stepId: generateId(), text: '' }],
  };
}

export function buildGoalInput(goalId: string, values: GoalFormValues): GoalInput {
  return {
    id: goalId,
    title: values.title,
    targetDate: values.targetDate ?? undefined,
    steps: values.steps.map(({ stepId, text }) => ({ id: stepId, text })),
  };
}
