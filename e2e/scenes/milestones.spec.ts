import { expect } from '@playwright/test';

import { getConsecutiveDates } from '../../src/domain/dates';
import { MILESTONE_DEFINITIONS } from '../../src/domain/milestones';
import { recordLapse } from '../../src/store/actions/lapses';
import { updateProfile } from '../../src/store/actions/profile';
import { writeCollection } from '../../src/store/write-records';
import { seedMoods } from '../../test/seed-moods';
import { completeWeeks } from '../../test/seed-sessions';
import { defineScene } from '../support/define-scene';
import { openTab } from '../support/user-actions';

const profile = { nickname: 'Sam', recoveryStartDate: '2026-11-28' };
const navigate = (page) => openTab(page, 'Progress', 'Milestones');
const seedStreak = (store) => seedMoods(store, getConsecutiveDates('2027-01-08', 7), 4);

/** A sheet that opens at launch hides Today from screen readers one render after it appears. */
const waitForSheet = (page) =>
  expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(0);

defineScene('milestones', {
  profile,
  seed(store, services) {
    completeWeeks(store, services, 4);
    seedStreak(store);
  },
  navigate,
  expectedText: '43 days to go',
});

defineScene('milestones-no-start-date', { navigate, expectedText: 'Add a start date' });

defineScene('milestones-reached-before', {
  profile,
  seed: (store) =>
    recordLapse(store, { id: 'lapse', choice: 'start_new_count', date: '2027-01-11' }),
  navigate,
  expectedText: 'Reached before',
});

defineScene('milestones-hidden-counter', {
  profile,
  seed: (store) => updateProfile(store, { isCounterHidden: true }),
  navigate,
  expectedText: 'Your day count is hidden',
});

defineScene('milestones-all-earned', {
  profile: { recoveryStartDate: '2025-11-28' },
  seed(store, services) {
    const earnedAt = services.clock.getTimestamp();
    const milestones = MILESTONE_DEFINITIONS.map((definition) => ({ ...definition, earnedAt }));
    writeCollection(store, 'milestones', milestones);
  },
  navigate,
  expectedText: 'You have every badge',
});

defineScene('celebration', {
  seed: seedStreak,
  isCelebrationPending: true,
  navigate: waitForSheet,
  expectedText: 'Seven days of check-ins',
});

defineScene('celebration-several', {
  profile,
  isCelebrationPending: true,
  navigate: waitForSheet,
  expectedText: 'You also reached',
});
