import fc from 'fast-check';

import {
  createOnboardedStore,
  launchStore,
  openAppAt,
  recordWrittenKeys,
  type TestStore,
} from '../../../test/rules/create-onboarded-store';
import { getCarryOverOffer, rollOverChallenges } from '../../domain/challenge-rollover';
import { getActiveChallenges } from '../../domain/challenges';
import { addDays } from '../../domain/dates';
import { evaluateMilestones } from '../../domain/milestones';
import { RuleError } from '../../domain/rule-error';
import { readCurrentDate } from '../current-date';
import { StorageWriteError } from '../errors';
import { handleAppOpen } from './app-open';
import {
  acceptCarryOver,
  declineCarryOver,
  deleteChallenge,
  saveChallenge,
  setChallengeDayDone,
} from './challenges';
import { recordLapse } from './lapses';
import { markMilestonesCelebrated } from './milestones';
import { saveMoodEntry } from './moods';
import { updateProfile } from './profile';

test('refreshes the current date even when every write fails', () => {
  const store = createOnboardedStore({ profile: { recoveryStartDate: '2027-01-14' } });
  saveChallenge(store, { id: 'walk', title: 'Walk', targetDays: 1 });
  store.services.storage.failWrites();
  openAppAt(store, '2027-01-18T00:01');
  expect(store.state.currentDate).toBe('2027-01-18');
});

describe('after any sequence of actions, date changes and failed writes', () => {
  const getActive = (store: TestStore) =>
    getActiveChallenges(store.state.challenges, readCurrentDate(store));
  const getPastDate = (store: TestStore, dayCount: number) =>
    addDays(readCurrentDate(store), -dayCount);

  // Each action receives an integer from 0 to 6.
  const actions: Record<string, (store: TestStore, value: number) => void> = {
    addChallenges(store, value) {
      for (let index = 0; index <= value; index += 1) {
        saveChallenge(store, {
          id: store.services.generateId(),
          title: 'Walk',
          targetDays: 1 + (index % 2),
        });
      }
    },
    tickChallenges(store, value) {
      for (const { id } of getActive(store)) {
        setChallengeDayDone(store, id, getPastDate(store, value % 2), true);
      }
    },
    deleteChallenge: (store, value) =>
      deleteChallenge(store, getActive(store)[value]?.id ?? 'none'),
    acceptCarryOver: (store, value) =>
      acceptCarryOver(
        store,
        getCarryOverOffer(store.state.challenges)
          .slice(0, value)
          .map(({ id }) => id),
      ),
    declineCarryOver,
    saveMoods(store, value) {
      for (let dayCount = 0; dayCount <= value; dayCount += 1) {
        saveMoodEntry(store, { date: getPastDate(store, dayCount), rating: 3, tags: [] });
      }
    },
    setStartDate: (store, value) =>
      updateProfile(store, { recoveryStartDate: getPastDate(store, value ** 3) }),
    startNewCount: (store) =>
      recordLapse(store, { id: store.services.generateId(), choice: 'start_new_count' }),
    markMilestonesCelebrated,
    handleAppOpen,
    changeTimeZone: (store, value) =>
      store.services.clock.setTimeZone(value % 2 ? 'Pacific/Kiritimati' : 'Pacific/Pago_Pago'),
  };

  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(actions)),
    value: fc.nat(6),
    // Three weeks only, so that the clock often returns to a week that has been rolled over.
    dayOffset: fc.nat(20),
    failingKey: fc.oneof(
      { arbitrary: fc.constant('none'), weight: 4 },
      { arbitrary: fc.constantFrom('1/challenges', '1/milestones', '1/profile'), weight: 1 },
    ),
  });

  function assertAfterEveryStep(check: (store: TestStore) => void) {
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
      (steps) => {
        const store = createOnboardedStore();
        for (const { name, value, dayOffset, failingKey } of steps) {
          store.services.clock.setTime(`${addDays('2027-01-11', dayOffset)}T12:00`);
          store.services.storage.failWrites((key) => key === failingKey);
          try {
            actions[name](store, value);
          } catch (error) {
            const isInjectedFailure =
              error instanceof StorageWriteError && error.message.endsWith(failingKey);
            if (!(error instanceof RuleError) && !isInjectedFailure) throw error;
          }
          check(store);
        }
      },
    );
    fc.assert(property, { seed: 20270114, numRuns: 100 });
  }

  test('no week has more than five active challenges', () => {
    assertAfterEveryStep(({ state }) => {
      const weekStarts = state.challenges
        .filter(({ archived }) => !archived)
        .map(({ weekStart }) => weekStart);
      const counts = weekStarts.map(
        (weekStart) => weekStarts.filter((other) => other === weekStart).length,
      );
      expect(Math.max(0, ...counts)).toBeLessThanOrEqual(5);
    });
  });

  test('the rollover is idempotent', () => {
    assertAfterEveryStep((store) => {
      const challenges = rollOverChallenges(store.state.challenges, readCurrentDate(store));
      expect(rollOverChallenges(challenges, readCurrentDate(store))).toEqual(challenges);
    });
  });

  test('milestone evaluation is idempotent', () => {
    assertAfterEveryStep(({ state, services }) => {
      const timestamp = services.clock.getTimestamp();
      const milestones = evaluateMilestones(state, timestamp);
      expect(evaluateMilestones({ ...state, milestones }, timestamp)).toEqual(milestones);
    });
  });

  test('a launch straight after an app open writes nothing', () => {
    assertAfterEveryStep((store) => {
      store.services.storage.restoreWrites();
      handleAppOpen(store);
      expect(recordWrittenKeys(store, () => launchStore(store.services))).toEqual([]);
    });
  });
});
