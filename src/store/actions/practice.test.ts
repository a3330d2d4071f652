import { createOnboardedStore } from '../../../test/rules/create-onboarded-store';
import { flattenMonths } from '../../domain/by-month';
import { getPracticeLogsInRange } from '../../domain/practice';
import { logPractice } from './practice';

const input = { id: 'first', kind: 'exercise', refId: 'leaves-on-a-stream' } as const;

test('logs a practice on its local date', () => {
  const store = createOnboardedStore({ now: '2027-01-31T20:25', timeZone: 'America/New_York' });
  logPractice(store, input);
  const range = { startDate: '2027-01-31', endDate: '2027-01-31' };
  expect(getPracticeLogsInRange(store.state.practiceLogs, range)).toEqual([
    { ...input, at: store.services.clock.getTimestamp() },
  ]);
});

test.each([
  ['the same ID in the same month', 'first', 0, 1],
  ['the same ID in the next month', 'first', 5, 1],
  ['a new ID', 'second', 0, 2],
])('counts the logs after a repeat with %s', (_, id, minutes, expectedCount) => {
  const store = createOnboardedStore({ now: '2027-01-31T23:58' });
  logPractice(store, input);
  store.services.clock.advance({ minutes });
  logPractice(store, { ...input, id });
  expect(flattenMonths(store.state.practiceLogs)).toHaveLength(expectedCount);
});
