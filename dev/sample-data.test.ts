import { flattenMonths } from '../src/domain/by-month';
import { countRecoveryDays } from '../src/domain/recovery';
import { createStore } from '../src/store/create-store';
import { createFakeServices } from '../test/fakes/create-fake-services';
import { seedSampleData } from './sample-data';

function loadSampleState(now) {
  const services = createFakeServices({ now });
  seedSampleData(createStore(services), services);
  return createStore(services).state;
}

test.each(['2027-01-11T09:30', '2027-01-17T23:30', '2027-04-05T00:10'])(
  'ends on day 47 of recovery when opened at %s',
  (now) => {
    const { profile } = loadSampleState(now);
    expect(countRecoveryDays(profile, now.slice(0, 10))).toBe(47);
  },
);

test('leaves the current day without a mood entry', () => {
  const { moodEntries } = loadSampleState('2027-01-14T09:30');
  expect(flattenMonths(moodEntries).at(-1).date).toBe('2027-01-13');
});
