import { buildTestSteps, createGoalSeed } from '../../test/seed-goals';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton } from '../support/user-actions';

const flat = {
  title: 'Find a flat of my own',
  targetDate: '2027-06-01',
  steps: buildTestSteps(
    ['Talk to my key worker', 'Work out what I can afford', 'Join the housing list', 'View a flat'],
    2,
  ),
};
const dentist = { title: 'Book the dentist', status: 'achieved' };
const guitar = {
  title: 'Learn the guitar',
  status: 'dropped',
  steps: buildTestSteps(['Borrow a guitar', 'Learn three chords', 'Play one song'], 1),
};
const longest = {
  title: 'Finish my qualification in horticulture and volunteer at the community allotment',
  targetDate: '2027-01-03',
  steps: buildTestSteps(
    Array(10).fill('Ask the college about evening classes and write down what they tell me'),
    3,
  ),
};

const openGoals = (page) => openTab(page, 'Progress', 'Goals');

function defineGoalScene(name, goal, expectedText, buttonName?) {
  defineScene(name, {
    seed: createGoalSeed(goal),
    async navigate(page) {
      await openGoals(page);
      await pressButton(page, new RegExp(`^${goal.title}`));
      if (buttonName) await pressButton(page, buttonName);
    },
    expectedText,
  });
}

defineScene('goals-empty', { navigate: openGoals, expectedText: 'What is your next goal?' });

defineScene('goals', {
  seed: createGoalSeed(dentist, guitar, longest, { title: 'Visit my sister' }, flat),
  navigate: openGoals,
  expectedText: 'Working on',
});

defineScene('goals-none-active', {
  seed: createGoalSeed(dentist, guitar),
  navigate: openGoals,
  expectedText: 'What is your next goal?',
});

defineGoalScene('goal', flat, 'View a flat');
defineGoalScene('goal-without-steps', { title: 'Visit my sister' }, 'Mark achieved');
defineGoalScene('goal-passed-date-longest-text', longest, 'Pick a new date');
defineGoalScene('goal-achieved', { title: dentist.title }, 'You did it', 'Mark achieved');
defineGoalScene('goal-dropped', guitar, 'Plans change');
defineGoalScene('goal-delete', flat, 'Delete this goal?', 'Delete goal');
defineGoalScene('goal-form-limit', longest, 'up to 10 steps', 'Edit goal');

defineScene('goal-form-invalid', {
  async navigate(page) {
    await openGoals(page);
    await pressButton(page, 'Set a goal');
    await pressButton(page, 'Save goal');
  },
  expectedText: 'Write your goal here first',
});
