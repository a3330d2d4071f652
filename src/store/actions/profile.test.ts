import { createFakeServices } from '../../../test/fakes/create-fake-services';
import {
  createOnboardedStore,
  launchStore,
  openAppAt,
} from '../../../test/rules/create-onboarded-store';
import { getRuleErrorCode } from '../../../test/rules/get-rule-error-code';
import { isGroupWeekQuestionDue } from '../../domain/profile';
import { confirmProgrammeWeek, createProfile, updateProfile } from './profile';

describe('createProfile', () => {
  test('stores the trimmed onboarding input with the reminder off', () => {
    const { services } = createOnboardedStore({
      profile: {
        nickname: ' Sam ',
        recoveryStartDate: '2027-01-14',
        mode: 'group',
        programmeWeek: 4,
      },
    });
    expect(launchStore(services).state.profile).toEqual({
      nickname: 'Sam',
      recoveryStartDate: '2027-01-14',
      mode: 'group',
      programmeWeek: 4,
      programmeWeekSetOn: '2027-01-14',
      reminderEnabled: false,
      createdAt: services.clock.getTimestamp(),
    });
  });

  test('drops a programme week in self-help mode', () => {
    const store = createOnboardedStore({ profile: { programmeWeek: 4 } });
    expect(store.state.profile.programmeWeek).toBeUndefined();
  });

  test('rejects a start date after today', () => {
    const store = launchStore(createFakeServices());
    const input = { mode: 'self_help', recoveryStartDate: '2027-01-15' } as const;
    expect(getRuleErrorCode(() => createProfile(store, input))).toBe('future_date');
    expect(store.state.profile).toBeUndefined();
  });

  test('keeps createdAt when it is repeated', () => {
    const store = createOnboardedStore();
    const { createdAt } = store.state.profile;
    store.services.clock.advance({ minutes: 1 });
    createProfile(store, { mode: 'self_help', nickname: 'Sam' });
    expect(store.state.profile).toMatchObject({ createdAt, nickname: 'Sam' });
  });
});

describe('updateProfile', () => {
  test('clears only the field that is set to undefined', () => {
    const store = createOnboardedStore({
      profile: { nickname: 'Sam', recoveryStartDate: '2027-01-01' },
    });
    updateProfile(store, { recoveryStartDate: undefined });
    expect(store.state.profile.recoveryStartDate).toBeUndefined();
    expect(store.state.profile.nickname).toBe('Sam');
  });

  test('accepts other changes while the stored start date is in the future', () => {
    const store = createOnboardedStore({ profile: { recoveryStartDate: '2027-01-14' } });
    openAppAt(store, '2027-01-13T20:00');
    updateProfile(store, { nickname: 'Sam', recoveryStartDate: '2027-01-14' });
    expect(store.state.profile.nickname).toBe('Sam');
  });

  test('starts group mode at week 1 by default', () => {
    const store = createOnboardedStore();
    updateProfile(store, { mode: 'group' });
    expect(store.state.profile.programmeWeek).toBe(1);
  });
});

test.each([
  ['the same week is confirmed', (store) => confirmProgrammeWeek(store, 4), false],
  ['the week is changed', (store) => updateProfile(store, { programmeWeek: 5 }), false],
  ['only the name is changed', (store) => updateProfile(store, { nickname: 'Sam' }), true],
])('decides on the group-week question after %s', (_, action, expected) => {
  const store = createOnboardedStore({ profile: { mode: 'group', programmeWeek: 4 } });
  openAppAt(store, '2027-01-21T09:00');
  action(store);
  expect(isGroupWeekQuestionDue(store.state.profile, '2027-01-21')).toBe(expected);
});
