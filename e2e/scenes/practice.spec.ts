import { logPractice } from '../../src/store/actions/practice';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton } from '../support/user-actions';

const LOGS = [
  ['2026-12-22T19:10', 'skill', 'not-bundled'],
  ['2026-12-30T21:00', 'skill', 'five-senses'],
  ['2027-01-08T17:40', 'skill', 'ride-the-urge'],
  ['2027-01-12T12:30', 'skill', 'kind-hand'],
  ['2027-01-13T22:15', 'exercise', 'setting-the-day-down'],
  ['2027-01-14T08:05', 'skill', 'anchor-points'],
];

async function openHistory(page) {
  await openTab(page, 'Tools');
  await pressButton(page, /^Practice history/);
}

defineScene('practice-history-empty', {
  navigate: openHistory,
  expectedText: 'Your practice will show here',
});

defineScene('practice-history', {
  seed(store, { clock, generateId }) {
    for (const [localTime, kind, refId] of LOGS) {
      clock.setTime(localTime);
      logPractice(store, { id: generateId(), kind, refId });
    }
  },
  navigate: openHistory,
  expectedText: 'skills practised',
});
