import type { Services } from '../../src/services/services';
import { createFakeAudio, type FakeAudio } from './fake-audio-player';
import { createFakeAuthentication, type FakeAuthentication } from './fake-authentication';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakePicker, type FakePicker } from './fake-date-time-picker';
import { createFakeDisplay, type FakeDisplay } from './fake-display';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeIdGenerator } from './fake-id-generator';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeLocale, type FakeLocale } from './fake-locale';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeStorage, type FakeStorage } from './fake-storage';
import { createFakeTelephony, type FakeTelephony } from './fake-telephony';

export interface FakeServices extends Services {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  storage: FakeStorage;
  notifications: FakeNotifications;
  telephony: FakeTelephony;
  files: FakeFiles;
  authentication: FakeAuthentication;
  display: FakeDisplay;
  haptics: FakeHaptics;
  locale: FakeLocale;
  audio: FakeAudio;
  picker: FakePicker;
}

export interface FakeServicesOptions {
  /** Local time in `timeZone`, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  timeZone?: string;
  regionCode?: string;
}

export function createFakeServices({
  now = '2027-01-14T09:30',
  timeZone = 'Europe/London',
  regionCode = 'GB',
}: FakeServicesOptions = {}): FakeServices {
  const audio = createFakeAudio();
  const picker = createFakePicker();
  return {
    clock: createFakeClock(now, timeZone),
    lifecycle: createFakeLifecycle(),
    storage: createFakeStorage(),
    notifications: createFakeNotifications(),
    telephony: createFakeTelephony(),
    files: createFakeFiles(),
    authentication: createFakeAuthentication(),
    display: createFakeDisplay(),
    haptics: createFakeHaptics(),
    locale: createFakeLocale(regionCode),
    generateId: createFakeIdGenerator(),
    AudioPlayer: audio.AudioPlayer,
    DateTimePicker: picker.DateTimePicker,
    audio,
    picker,
  };
}
