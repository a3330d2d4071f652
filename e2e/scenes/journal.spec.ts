import { addDays } from '../../src/domain/dates';
import { updateMilestones } from '../../src/store/actions/milestones';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { logPractice } from '../../src/store/actions/practice';
import { seedDailyMoods, seedMoods } from '../../test/seed-moods';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton } from '../support/user-actions';

// From today backwards; 0 is a missed day.
const RATINGS = [
  4, 4, 4, 3, 4, 5, 4, 3, 4, 4, 3, 0, 4, 0, 3, 2, 3, 3, 4, 3, 0, 0, 3, 3, 2, 1, 2, 3,
];
const TAGS = [['Hopeful', 'Tired'], ['Calm'], ['Proud', 'Connected', 'Hopeful'], [], ['Tired']];
const NOTES = [
  'Rang my sister. It was easier than I thought.',
  undefined,
  'Good talk at group. I said more than I meant to, and nobody minded. '.repeat(6),
];

function seedMonth(store, services) {
  const { currentDate } = store.state;
  RATINGS.forEach((rating, dayIndex) => {
    if (rating === 0) return;
    const date = addDays(currentDate, -dayIndex);
    const tags = TAGS[dayIndex % TAGS.length];
    services.clock.setTime(`${date}T08:00`);
    saveMoodEntry(store, { date, rating, tags, note: NOTES[dayIndex] });
    if (dayIndex % 2 === 0) logPractice(store, { id: date, kind: 'skill', refId: 'anchor-points' });
  });
}

function seedTenYears(store) {
  seedDailyMoods(store, 3652);
  updateMilestones(store);
}

const seedOldEntry = (store) => seedMoods(store, ['2026-10-03']);

/** Opens Journal, then presses each named button. */
function openJournal(...buttonNames) {
  return async (page) => {
    await openTab(page, 'Progress', 'Journal');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

defineScene('journal-empty', { navigate: openJournal(), expectedText: 'Your journal starts here' });

defineScene('journal', { seed: seedMonth, navigate: openJournal(), expectedText: 'Last 30 days' });

defineScene('journal-no-recent-entry', {
  seed: seedOldEntry,
  navigate: openJournal(),
  expectedText: 'No check-ins',
});

defineScene('journal-missed-day', {
  seed: seedMonth,
  navigate: openJournal('Add a missed day'),
  expectedText: 'Another day',
});

defineScene('journal-delete', {
  seed: seedOldEntry,
  navigate: openJournal(/^Saturday 3 October/, 'Delete this check-in'),
  expectedText: 'Delete this check-in?',
});

defineScene('patterns', {
  seed: seedMonth,
  navigate: openJournal('Patterns'),
  expectedText: 'Without practice',
});

defineScene('patterns-empty-month', {
  seed: seedOldEntry,
  navigate: openJournal('Patterns', 'Previous month', 'Previous month'),
  expectedText: 'Feelings in November 2026',
});

defineScene('patterns-month-sheet', {
  seed: seedTenYears,
  navigate: openJournal('Patterns', 'Previous month', /choose a month$/),
  expectedText: '2017',
});
