import { createOnboardedStore, openAppAt } from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { getPendingCelebration } from '../../domain/milestones';
import { deleteLapse, recordLapse } from './lapses';
import { updateProfile } from './profile';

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

describe('deleteLapse', () => {
  /** Starts a new count on each of `dates`. The ID of a lapse is its index, as a string. */
  function createStoreWithLapses(dates: string[]) {
    const store = createOnboardedStore({ profile: { recoveryStartDate: '2026-12-01' } });
    dates.forEach((date, index) =>
      recordLapse(store, { id: String(index), date, choice: 'start_new_count' }),
    );
    return store;
  }

  test('removes only that lapse', () => {
    const store = createStoreWithLapses(['2027-01-04', '2027-01-10']);
    deleteLapse(store, '0');
    expect(store.state.profile.lapses).toEqual([{ id: '1', date: '2027-01-10' }]);
  });

  test('restores the count that the latest lapse ended', () => {
    const store = createStoreWithLapses(['2027-01-04']);
    deleteLapse(store, '0');
    expect(store.state.profile).toMatchObject({
      recoveryStartDate: '2026-12-01',
      recoveryPeriods: [],
    });
  });

  test('joins the periods on both sides of an earlier lapse', () => {
    const store = createStoreWithLapses(['2027-01-04', '2027-01-10']);
    deleteLapse(store, '0');
    expect(store.state.profile).toMatchObject({
      recoveryStartDate: '2027-01-10',
      recoveryPeriods: [{ startDate: '2026-12-01', endDate: '2027-01-10' }],
    });
  });

  test('keeps the new count while another lapse has the same date', () => {
    const store = createStoreWithLapses(['2027-01-04', '2027-01-04']);
    deleteLapse(store, '1');
    expect(store.state.profile.recoveryStartDate).toBe('2027-01-04');
  });

  test.each(['2026-11-01', '2027-01-08', undefined])(
    'keeps a start date that the user changed to %s',
    (recoveryStartDate) => {
      const store = createStoreWithLapses(['2027-01-04']);
      updateProfile(store, { recoveryStartDate });
      deleteLapse(store, '0');
      expect(store.state.profile.recoveryStartDate).toBe(recoveryStartDate);
    },
  );

  test('earns the days milestones of the restored count', () => {
    const store = createStoreWithLapses(['2027-01-14']);
    deleteLapse(store, '0');
    expect(store.state.milestones.map(({ threshold }) => threshold)).toEqual([1, 7, 30]);
  });

  test('does not celebrate those milestones again', () => {
    const store = createStoreWithLapses(['2027-01-14']);
    deleteLapse(store, '0');
    expect(getPendingCelebration(store.state, '2027-01-14')).toEqual([]);
  });

  test('changes nothing when it is repeated', () => {
    const store = createStoreWithLapses(['2027-01-04', '2027-01-10']);
    deleteLapse(store, '1');
    const { profile } = store.state;
    deleteLapse(store, '1');
    expect(store.state.profile).toEqual(profile);
  });
});
