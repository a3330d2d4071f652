import { createOnboardedStore, openAppAt } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { recordLapse } from './lapses';

test.each([
  ['keep_date', '2027-01-01', '2027-01-01', undefined],
  ['keep_date', undefined, undefined, undefined],
  [
    'start_new_count',
    '2027-01-01',
    '2027-01-14',
    [{ startDate: '2027-01-01', endDate: '2027-01-14' }],
  ],
  ['start_new_count', '2027-01-14', '2027-01-14', undefined],
  ['start_new_count', undefined, '2027-01-14', undefined],
] as const)('applies %s to start date %s', (choice, startDate, expectedDate, expectedPeriods) => {
  const store = createOnboardedStore({ profile: { recoveryStartDate: startDate } });
  recordLapse(store, { id: 'lapse', choice });
  const { lapses, recoveryStartDate, recoveryPeriods } = store.state.profile;
  expect({ lapses, recoveryStartDate, recoveryPeriods }).toEqual({
    lapses: [{ id: 'lapse', date: '2027-01-14' }],
    recoveryStartDate: expectedDate,
    recoveryPeriods: expectedPeriods,
  });
});

test.each([
  ['2027-01-12', '2027-01-12'],
  ['2026-12-25', '2027-01-01'],
])('restarts the count for a lapse on %s from %s', (date, expected) => {
  const store = createOnboardedStore({ profile: { recoveryStartDate: '2027-01-01' } });
  recordLapse(store, { id: 'lapse', choice: 'start_new_count', date });
  expect(store.state.profile.recoveryStartDate).toBe(expected);
});

test('changes nothing when the same ID is repeated after midnight', () => {
  const store = createOnboardedStore({ profile: { recoveryStartDate: '2027-01-01' } });
  recordLapse(store, { id: 'lapse', choice: 'start_new_count' });
  const { profile } = store.state;
  openAppAt(store, '2027-01-15T00:01');
  recordLapse(store, { id: 'lapse', choice: 'start_new_count' });
  expect(store.state.profile).toEqual(profile);
});

test('rejects a lapse dated after today', () => {
  const store = createOnboardedStore();
  const input = { id: 'lapse', choice: 'keep_date', date: '2027-01-15' } as const;
  expect(getRuleErrorCode(() => recordLapse(store, input))).toBe('future_date');
});
