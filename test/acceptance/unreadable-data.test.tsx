import { screen } from '@testing-library/react-native';

import { saveMoodEntry } from '../../src/store/actions/moods';
import { renderApp, restartApp } from '../render-app';
import { enterText, openTab, pressButton } from '../user-actions';

const NOTICE_TITLE = 'Some saved data couldn’t be read';
const TRUNCATED_MONTH = '[{"date":"2026-12-31","rati';

function renderWithTruncatedMonth() {
  return renderApp({
    seed(store, { storage }) {
      saveMoodEntry(store, { date: '2027-01-13', rating: 3, tags: [] });
      storage.values.set('1/moodEntries/2026-12', TRUNCATED_MONTH);
    },
  });
}

test('shows no notice when everything loads', async () => {
  await renderApp();
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('tells the user on Today', async () => {
  await renderWithTruncatedMonth();
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('tells the user in onboarding when the profile is unreadable', async () => {
  await renderApp({ seed: (_store, { storage }) => void storage.values.set('1/profile', '{') });
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('stays dismissed after a restart', async () => {
  const services = await renderWithTruncatedMonth();
  await pressButton('Got it');
  await restartApp(services);
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('returns when a further value is unreadable', async () => {
  const services = await renderWithTruncatedMonth();
  await pressButton('Got it');
  services.storage.values.set('1/goals', '[{');
  await restartApp(services);
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('exports the damaged value and the other months after a goal is saved', async () => {
  const services = await renderWithTruncatedMonth();
  await openTab('Progress', 'Goals');
  await pressButton('Set a goal');
  await enterText('What is your goal?', 'See a dentist');
  await pressButton('Save goal');
  await openTab('Today');
  await pressButton('Settings');
  await pressButton('Export my data');
  await pressButton('Export file');

  const file = JSON.parse(services.files.sharedFiles[0].content);
  expect(file.goals).toMatchObject([{ title: 'See a dentist' }]);
  expect(file.moodEntries).toMatchObject([{ date: '2027-01-13' }]);
  expect(Object.values(file.unreadableValues)).toEqual([TRUNCATED_MONTH]);
});
