import { AudioPlayer } from '../../src/device/audio-player';
import { formatTimestamp } from '../../src/services/local-time';
import type {
  AppLifecycle,
  Authentication,
  DeviceLocale,
  Notifications,
  Services,
  Telephony,
} from '../../src/services/services';
import { createFakeAuthentication } from '../../test/fakes/fake-authentication';
import { createFakeDisplay } from '../../test/fakes/fake-display';
import { createFakeHaptics } from '../../test/fakes/fake-haptics';
import { createFakeLifecycle } from '../../test/fakes/fake-lifecycle';
import { createFakeLocale } from '../../test/fakes/fake-locale';
import { createFakeNotifications } from '../../test/fakes/fake-notifications';
import type { PreviewOptions } from '../preview-options';
import { DateTimePicker } from './date-time-picker';
import { createFaultyServices } from './faults';
import { files } from './files';
import { storage } from './storage';
import { showSystemNotice, showSystemPrompt } from './system-ui';

// A `tel:` link could place a real call to a crisis line from a developer's computer.
const telephony: Telephony = {
  openDialler: async (number) => showSystemNotice(`A phone opens its dialler with ${number}.`),
  openTextMessage: async (number) => showSystemNotice(`A phone starts a text to ${number}.`),
};

/** Switching to another tab sends the app to the background. */
function createLifecycle(): AppLifecycle {
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => {
    lifecycle.emit(document.hidden ? 'background' : 'active');
  });
  return lifecycle;
}

function createNotifications(permission: PreviewOptions['notifications']): Notifications {
  const notifications = createFakeNotifications();
  notifications.permission = permission;
  notifications.openSystemSettings = async () => showSystemNotice('A phone opens its settings.');
  return notifications;
}

function createAuthentication(result: PreviewOptions['authentication']): Authentication {
  const authentication = createFakeAuthentication();
  if (result) {
    authentication.result = result;
  } else {
    authentication.authenticateUser = async (promptMessage) => {
      const message = 'A phone asks for your face, fingerprint or passcode here.';
      return (await showSystemPrompt(promptMessage, message)) ? 'success' : 'failure';
    };
  }
  return authentication;
}

function createLocale(region: PreviewOptions['region']): DeviceLocale {
  const locale = createFakeLocale(region ?? new Intl.Locale(navigator.language).region);
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  locale.is24HourClock = !hour12;
  return locale;
}

export function createBrowserServices(options: PreviewOptions): Services {
  const services: Services = {
    clock: { getTimestamp: () => formatTimestamp(Date.now()) },
    lifecycle: createLifecycle(),
    storage,
    notifications: createNotifications(options.notifications),
    telephony,
    files,
    authentication: createAuthentication(options.authentication),
    display: createFakeDisplay(),
    haptics: createFakeHaptics(),
    locale: createLocale(options.region),
    generateId: () => crypto.randomUUID(),
    AudioPlayer,
    DateTimePicker,
  };
  return { ...services, ...createFaultyServices(services, options.fault) };
}
