import { screen } from '@testing-library/react-native';

import { getConsecutiveDates } from '../../src/domain/dates';
import { logPractice } from '../../src/store/actions/practice';
import { renderApp } from '../render-app';
import { seedMoods } from '../seed-moods';
import { openTab, pressButton, pressControl } from '../user-actions';

const getButton = (name) => screen.getByRole('button', { name });

async function openPatterns(seed = (store, _services) => seedMoods(store, ['2027-01-12'], 4)) {
  await renderApp({ seed });
  await openTab('Progress', 'Journal');
  await pressButton('Patterns');
}

/** Seeds five days rated 2 without practice, and `practiceDayCount` days rated 4 with it. */
function openPatternsWithPractice(practiceDayCount) {
  return openPatterns((store, services) => {
    const practiceDates = getConsecutiveDates('2027-01-06', practiceDayCount);
    seedMoods(store, getConsecutiveDates('2026-12-20', 5), 2);
    seedMoods(store, practiceDates, 4);
    for (const date of practiceDates) {
      services.clock.setTime(`${date}T12:00`);
      logPractice(store, { id: date, kind: 'skill', refId: 'anchor-points' });
    }
  });
}

describe('the calendar', () => {
  test('adds an entry for a tapped day', async () => {
    await openPatterns();
    await pressButton('Monday 4 January, no check-in');
    await pressControl('radio', 'Low');
    await pressButton('Save');
    expect(getButton('Monday 4 January, Low')).toBeOnTheScreen();
  });

  test('opens a rated day with its rating selected', async () => {
    await openPatterns();
    await pressButton('Tuesday 12 January, Good');
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  test('disables tomorrow', async () => {
    await openPatterns();
    expect(getButton('Friday 15 January, no check-in')).toBeDisabled();
  });

  test('does not go past the current month', async () => {
    await openPatterns();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('goes to the previous month', async () => {
    await openPatterns();
    await pressButton('Previous month');
    expect(getButton('Thursday 31 December 2026, no check-in')).toBeOnTheScreen();
  });

  test('goes to a month of an earlier year', async () => {
    await openPatterns((store) => seedMoods(store, ['2019-05-01']));
    await pressButton('January, choose a month');
    await pressControl('radio', '2019');
    await pressControl('radio', 'May');
    expect(getButton('Wednesday 1 May 2019, Okay')).toBeOnTheScreen();
  });
});

test('lists the feelings of the month, most frequent first', async () => {
  await openPatterns((store) => {
    seedMoods(store, ['2026-12-31'], 3, ['Angry']);
    seedMoods(store, ['2027-01-11'], 3, ['Calm', 'Tired']);
    seedMoods(store, ['2027-01-12'], 3, ['Tired']);
  });
  const labels = screen.getAllByRole('progressbar').map(({ props }) => props['aria-label']);
  expect(labels).toEqual(['Tired, 2 days', 'Calm, 1 day']);
});

test('compares mood with and without practice from five days of each', async () => {
  await openPatternsWithPractice(5);
  const labels = screen.getAllByLabelText(/practice:/).map(({ props }) => props['aria-label']);
  expect(labels).toEqual([
    'With practice: average mood 4.0 out of 5, over 5 days',
    'Without practice: average mood 2.0 out of 5, over 5 days',
  ]);
});

test('shows no comparison with four days of practice', async () => {
  await openPatternsWithPractice(4);
  expect(screen.queryByText('With practice')).not.toBeOnTheScreen();
});
