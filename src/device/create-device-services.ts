import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import { AudioPlayer } from './audio-player';
import { authentication } from './authentication';
import { clock } from './clock';
import { DateTimePicker } from './date-time-picker';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { createStorage } from './storage';
import { telephony } from './telephony';

export function createDeviceServices(): Services {
  return {
    clock,
    lifecycle: createLifecycle(),
    storage: createStorage(),
    notifications: createNotifications(),
    telephony,
    files,
    authentication,
    display,
    haptics,
    locale,
    generateId: randomUUID,
    AudioPlayer,
    DateTimePicker,
  };
}
