import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { flattenMonths } from '../../src/domain/by-month';
import { updateMilestones } from '../../src/store/actions/milestones';
import { flushUpdates, readStoredState, renderApp, resumeApp } from '../render-app';
import { seedDailyMoods, seedMoods } from '../seed-moods';
import { enterText, openTab, pressButton, pressControl } from '../user-actions';

const ENTRY_ROW_NAME = /, (Awful|Low|Okay|Good|Great)\b/;
const TEN_YEAR_DAY_COUNT = 3652;

const readEntries = (services) => flattenMonths(readStoredState(services).moodEntries);

const getRowNames = () =>
  screen
    .queryAllByRole('button', { name: ENTRY_ROW_NAME })
    .map((row) => row.props.accessibilityLabel);

async function openJournal(options?) {
  const services = await renderApp(options);
  await openTab('Progress', 'Journal');
  return services;
}

const openJournalWithMoods = (dates, options = {}) =>
  openJournal({ ...options, seed: (store) => seedMoods(store, dates) });

function openJournalWithHistory(dayCount) {
  return openJournal({
    seed(store) {
      seedDailyMoods(store, dayCount, 'Long day. '.repeat(100));
      updateMilestones(store);
    },
  });
}

describe('entries', () => {
  test('acceptance check 2: shows one entry with the later rating of the day', async () => {
    await renderApp();
    await pressButton('Low');
    await pressButton('Save');
    await pressButton('Edit today’s check-in');
    await pressControl('radio', 'Good');
    await pressButton('Save');
    await openTab('Progress', 'Journal');
    expect(getRowNames()).toEqual(['Today, Good']);
  });

  test('shows the first check-in made from the empty state', async () => {
    await openJournal();
    await pressButton('Check in now');
    await pressControl('radio', 'Great');
    await pressButton('Save');
    expect(getRowNames()).toEqual(['Today, Great']);
  });

  test('adds today’s check-in from the chart', async () => {
    await openJournalWithMoods(['2027-01-13']);
    await pressButton('Check in now');
    await pressControl('radio', 'Great');
    await pressButton('Save');
    expect(getRowNames()).toEqual(['Today, Great', 'Yesterday, Okay']);
  });

  test('offers no check-in once today has an entry', async () => {
    await openJournalWithMoods(['2027-01-14']);
    expect(screen.queryByRole('button', { name: 'Check in now' })).not.toBeOnTheScreen();
  });

  test('lists the newest entry first', async () => {
    await openJournalWithMoods(['2026-12-31', '2027-01-13', '2027-01-02']);
    expect(getRowNames()).toEqual([
      'Yesterday, Okay',
      'Saturday 2 January, Okay',
      'Thursday 31 December 2026, Okay',
    ]);
  });

  test('heads each month, with the year for an earlier one', async () => {
    await openJournalWithMoods(['2026-12-31', '2027-01-13']);
    const headings = screen.getAllByRole('heading', { name: /^(January|December)/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['January', 'December 2026']);
  });

  test('shows the edit of an earlier day', async () => {
    await openJournalWithMoods(['2027-01-13']);
    await pressButton('Yesterday, Okay');
    await pressControl('checkbox', 'Calm');
    await enterText('Note', 'Good talk at group.');
    await pressButton('Save');
    expect(getRowNames()).toEqual(['Yesterday, Okay, Calm. Good talk at group.']);
  });
});

describe('deleting', () => {
  async function requestDeletion() {
    const services = await openJournalWithMoods(['2027-01-12', '2027-01-13']);
    await pressButton('Yesterday, Okay');
    await enterText('Note', 'Unsaved');
    await pressButton('Delete this check-in');
    return services;
  }

  test('removes only that entry after confirmation', async () => {
    await requestDeletion();
    await pressButton('Delete check-in');
    expect(getRowNames()).toEqual(['Tuesday 12 January, Okay']);
  });

  test('returns to the typed note when the deletion is cancelled', async () => {
    await requestDeletion();
    await pressButton('Keep it');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('reports a failed deletion', async () => {
    const services = await requestDeletion();
    services.storage.failWrites();
    await pressButton('Delete check-in');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your check-in is still here/);
  });
});

describe('adding a missed day', () => {
  async function pickDate(services, date) {
    await pressButton('Add a missed day');
    await pressButton(/^Another day/);
    await flushUpdates(() => services.picker.select(date));
    await pressButton('Continue');
    await pressControl('radio', 'Good');
    await pressButton('Save');
  }

  test('suggests only the latest days without an entry', async () => {
    await openJournalWithMoods(['2027-01-14', '2027-01-12']);
    await pressButton('Add a missed day');
    const suggestions = screen.getAllByRole('button', { name: /^(Today|Yesterday|.* January)$/ });
    expect(suggestions.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Yesterday',
      'Monday 11 January',
      'Sunday 10 January',
      'Saturday 9 January',
    ]);
  });

  test('saves to a date from the picker', async () => {
    const services = await openJournal();
    await pickDate(services, '2026-10-03');
    expect(readEntries(services)).toMatchObject([{ date: '2026-10-03', rating: 4 }]);
  });

  test('rejects a future date', async () => {
    const services = await openJournal();
    await pickDate(services, '2027-01-15');
    expect(screen.getByRole('alert')).toHaveTextContent(/This day hasn’t started/);
  });
});

describe('the chart', () => {
  function openJournalWithGap() {
    return openJournal({
      now: '2027-01-30T09:00',
      seed(store) {
        seedMoods(store, ['2026-12-31'], 1);
        seedMoods(store, ['2027-01-01'], 2);
        seedMoods(store, ['2027-01-02'], 4);
        seedMoods(store, ['2027-01-30'], 5);
      },
    });
  }

  test('averages only the ratings of the last 30 days', async () => {
    await openJournalWithGap();
    expect(screen.getByText('3.7')).toBeOnTheScreen();
  });

  test('has a text summary', async () => {
    await openJournalWithGap();
    expect(screen.getByRole('img', { name: /^Mood chart/ })).toHaveAccessibleName(
      'Mood chart of the last 30 days. Low on 1 day, Good on 1 day, Great on 1 day.',
    );
  });

  test('shows no average without a recent entry', async () => {
    await openJournalWithMoods(['2026-10-03']);
    expect(screen.queryByText(/average/)).not.toBeOnTheScreen();
  });

  test('starts 29 days back when the clocks have gone back', async () => {
    await openJournalWithMoods(['2027-11-05'], { now: '2027-11-05T09:00' });
    expect(screen.getByText('7 Oct')).toBeOnTheScreen();
  });
});

test('keeps the date of an entry that travel has put in the future', async () => {
  const services = await openJournalWithMoods(['2027-04-12'], {
    now: '2027-04-12T08:00',
    timeZone: 'Asia/Singapore',
  });
  services.clock.setTimeZone('America/Los_Angeles');
  await resumeApp(services);
  expect(getRowNames()).toEqual(['Tomorrow, Okay']);
});

describe('after ten years', () => {
  /** Reports a phone-sized layout, without which the list renders only its first batch. */
  async function countRowsAfterLayout(dayCount) {
    await openJournalWithHistory(dayCount);
    const list = screen.UNSAFE_getByType(SectionList).findByType('RCTScrollView');
    const cellHeight = 160;
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
    fireEvent(list, 'contentSizeChange', 390, dayCount * cellHeight);
    screen.getAllByRole('button', { name: ENTRY_ROW_NAME }).forEach((row, index) => {
      const layout = { x: 0, y: index * cellHeight, width: 390, height: cellHeight };
      fireEvent(row, 'layout', { nativeEvent: { layout } });
    });
    for (let batchIndex = 0; batchIndex < 10; batchIndex++) await flushUpdates();
    const rowCount = getRowNames().length;
    screen.unmount();
    return rowCount;
  }

  test('mounts no more rows than after one year', async () => {
    const oneYearRowCount = await countRowsAfterLayout(365);
    expect(await countRowsAfterLayout(TEN_YEAR_DAY_COUNT)).toBeLessThanOrEqual(oneYearRowCount);
  });

  test('shows the oldest entry in one tap', async () => {
    await openJournalWithHistory(TEN_YEAR_DAY_COUNT);
    await pressButton('Show oldest');
    expect(getRowNames()[0]).toMatch(/^Sunday 15 January 2017, Okay/);
  });
});
