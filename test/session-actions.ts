import { readStoredState, renderApp } from './render-app';
import { viewSteps } from './seed-sessions';
import { pressButton } from './user-actions';

/** Steps of week 1, counted from 1. */
export const STEP_NUMBERS = {
  safety: 2,
  reflection: 4,
  skill: 5,
  audio: 7,
  links: 9,
  challenge: 10,
};
export const REFLECTION_ID = 'week-01-cost-of-avoiding';
export const QUESTION = 'What did it give you, and what has it cost?';

export const readProgress = (services) => readStoredState(services).sessionProgress[0];

/** Resumes `week` from Today at `stepNumber`, which counts from 1. */
export async function openStep(stepNumber, { week = 1, seed = undefined } = {}) {
  const services = await renderApp({
    profile: { mode: 'group', programmeWeek: week },
    seed(store, services) {
      viewSteps(store, week, stepNumber);
      seed?.(store, services);
    },
  });
  await pressButton(/^Week \d+ · In progress/);
  return services;
}
