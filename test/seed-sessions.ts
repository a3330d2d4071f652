import { sessions } from '../src/content/sessions';
import { saveChallenge } from '../src/store/actions/challenges';
import { completeSession, viewSessionStep } from '../src/store/actions/sessions';
import type { Store } from '../src/store/store';
import type { FakeServices } from './fakes/create-fake-services';

/** Views the first `stepCount` steps of `week`, so that the session resumes at that step. */
export function viewSteps(store: Store, week: number, stepCount = Infinity) {
  const { id, steps } = sessions[week - 1];
  for (const step of steps.slice(0, stepCount)) viewSessionStep(store, id, step.id);
}

export function completeWeek(store: Store, week: number) {
  viewSteps(store, week);
  completeSession(store, sessions[week - 1].id);
}

/** Completes weeks 1 to `weekCount`, seven days apart, so that the next week unlocks today. */
export function completeWeeks(store: Store, services: FakeServices, weekCount: number) {
  services.clock.advance({ days: -7 * weekCount });
  for (let week = 1; week <= weekCount; week++) {
    completeWeek(store, week);
    services.clock.advance({ days: 7 });
  }
}

export function fillChallengeWeek(store: Store) {
  for (const title of ['Walk', 'Cook', 'Read', 'Stretch', 'Ring home']) {
    saveChallenge(store, { id: title, title, targetDays: 3 });
  }
}
