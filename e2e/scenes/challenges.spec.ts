import { createChallengeSeed } from '../../test/seed-challenges';
import { defineScene } from '../support/define-scene';
import { enterText, openTab, pressButton, pressControl } from '../support/user-actions';

const walk = {
  title: 'Walk outside for ten minutes',
  valueLink: 'Health',
  doneDates: ['2027-01-11', '2027-01-13'],
};
const message = {
  title: 'Message someone I trust',
  valueLink: 'Connection',
  targetDays: 2,
  doneDates: ['2027-01-12', '2027-01-14'],
};
const longest = {
  title: 'Telephone my grandmother after breakfast and really listen to all she has to say',
  valueLink: 'Being someone they can rely on',
  targetDays: 7,
};
const achievedEarlier = [
  { ...message, weekStart: '2027-01-04', doneDates: ['2027-01-05', '2027-01-08', '2027-01-09'] },
  { ...walk, weekStart: '2026-12-28', doneDates: ['2026-12-28', '2026-12-30', '2027-01-02'] },
];
const unfinishedEarlier = [
  { ...walk, weekStart: '2027-01-04', doneDates: ['2027-01-05', '2027-01-07'] },
  { title: 'Cook one proper meal', weekStart: '2027-01-04', targetDays: 2 },
];

const openChallenges = (page) => openTab(page, 'Progress');

async function openNewForm(page) {
  await openChallenges(page);
  await pressButton(page, 'Add a challenge');
}

defineScene('challenges-empty', { navigate: openChallenges, expectedText: 'One small step this' });

defineScene('challenges', {
  seed: createChallengeSeed(...achievedEarlier, walk, message),
  navigate: openChallenges,
  expectedText: '11 to 17 January',
});

defineScene('challenges-limit-longest-text', {
  seed: createChallengeSeed(longest, walk, message, { title: 'Run' }, { title: 'Read a page' }),
  navigate: openNewForm,
  expectedText: 'This week is full',
});

defineScene('challenges-carry-over', {
  now: '2027-01-11T09:30',
  seed: createChallengeSeed(...unfinishedEarlier),
  navigate: openChallenges,
  expectedText: '11 to 17 January',
});

defineScene('challenges-carry-over-last-slot', {
  seed: createChallengeSeed(...unfinishedEarlier, longest, message, {}, { title: 'Read a page' }),
  navigate: openChallenges,
  expectedText: '11 to 17 January',
});

defineScene('challenges-past', {
  seed: createChallengeSeed(...achievedEarlier, ...unfinishedEarlier),
  async navigate(page) {
    await openChallenges(page);
    await pressButton(page, /^Past weeks/);
  },
  expectedText: '28 December to 3 January',
});

defineScene('challenge-focus', {
  seed: createChallengeSeed(message, walk),
  expectedText: 'Today’s focus',
});

defineScene('challenge-focus-all-done', {
  seed: createChallengeSeed({ ...walk, doneDates: ['2027-01-14'] }),
  expectedText: 'All done for today',
});

defineScene('challenge-focus-all-achieved', {
  seed: createChallengeSeed({ ...walk, targetDays: 2 }),
  expectedText: 'achieved everything',
});

defineScene('challenge-form-ideas', {
  async navigate(page) {
    await openNewForm(page);
    await pressButton(page, 'Need an idea?');
  },
  expectedText: 'Pick one to start from',
});

defineScene('challenge-form-invalid', {
  async navigate(page) {
    await openNewForm(page);
    await pressControl(page, 'radio', '6 days');
    await pressButton(page, 'Save challenge');
  },
  expectedText: '3 characters or more',
});

defineScene('challenge-form-failed-save', {
  query: 'fault=write',
  async navigate(page) {
    await openNewForm(page);
    await enterText(page, 'What small step will you take?', 'Cook one proper meal');
    await pressControl(page, 'radio', 'Health');
    await pressButton(page, 'Save challenge');
  },
  expectedText: 'That didn’t save',
});

defineScene('challenge-form-edit', {
  seed: createChallengeSeed(longest),
  async navigate(page) {
    await openChallenges(page);
    await pressButton(page, /^Edit Telephone/);
  },
  expectedText: 'Delete challenge',
});

defineScene('challenge-delete', {
  seed: createChallengeSeed(walk),
  async navigate(page) {
    await openChallenges(page);
    await pressButton(page, /^Edit Walk/);
    await pressButton(page, 'Delete challenge');
  },
  expectedText: 'Delete this challenge?',
});
