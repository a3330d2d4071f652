import { screen } from '@testing-library/react-native';

import { logPractice } from '../../src/store/actions/practice';
import { advanceTimers, renderApp } from '../render-app';
import { openTab, pressButton } from '../user-actions';

/** Each log is `[localTime, kind, refId]`. */
async function openHistory(logs) {
  const services = await renderApp({
    seed(store, { clock, generateId }) {
      for (const [localTime, kind, refId] of logs) {
        clock.setTime(localTime);
        logPractice(store, { id: generateId(), kind, refId });
      }
    },
  });
  await openTab('Tools');
  await pressButton(/^Practice history/);
  return services;
}

const getRowLabels = () =>
  screen.getAllByRole('button', { name: /\d:\d\d/ }).map((row) => row.props.accessibilityLabel);

test('lists skills and exercises, newest first', async () => {
  await openHistory([
    ['2026-12-30T21:00', 'skill', 'five-senses'],
    ['2027-01-13T22:15', 'exercise', 'driving-the-bus'],
    ['2027-01-14T08:05', 'skill', 'anchor-points'],
  ]);
  expect(getRowLabels()).toEqual([
    'Anchor points. Today, 08:05',
    'Driving the bus. Yesterday, 22:15',
    'Five senses. Wednesday 30, 21:00',
  ]);
});

test('shows a skill that was started from the empty state', async () => {
  const services = await openHistory([]);
  await pressButton('Try Anchor points');
  await advanceTimers(services, 60);
  await pressButton('Done');
  expect(getRowLabels()).toEqual(['Anchor points. Today, 09:31']);
});

test('starts a skill again from its row', async () => {
  await openHistory([['2027-01-14T08:05', 'skill', 'anchor-points']]);
  await pressButton(/^Anchor points/);
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

test.each(['skill', 'exercise'])('lists an unknown %s from a restored file', async (kind) => {
  await openHistory([['2027-01-14T08:05', kind, 'not-bundled']]);
  expect(screen.getByText(`Another ${kind}`)).toBeOnTheScreen();
});

test('mounts only part of a long history', async () => {
  const logs = Array.from({ length: 200 }, () => ['2027-01-10T08:00', 'skill', 'five-senses']);
  await openHistory(logs);
  expect(getRowLabels().length).toBeLessThan(30);
});
