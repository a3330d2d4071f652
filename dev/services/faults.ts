import { useEffect } from 'react';

import type { AudioPlayerProps } from '../../src/services/audio-player';
import type { Services } from '../../src/services/services';
import {
  StorageOpenError,
  type StorageOpenFailure,
  type StorageService,
} from '../../src/services/storage';
import { createFakeFiles } from '../../test/fakes/fake-files';
import { createFakeTelephony } from '../../test/fakes/fake-telephony';
import type { PreviewOptions } from '../preview-options';

/** Returns a predicate that is true from the user's first pointer or key press onwards. */
function trackFirstInteraction(): () => boolean {
  let hasInteracted = false;
  for (const eventName of ['pointerdown', 'keydown']) {
    addEventListener(eventName, () => (hasInteracted = true), { capture: true, once: true });
  }
  return () => hasInteracted;
}

function failOpenUntilErased(storage: StorageService, reason: StorageOpenFailure): StorageService {
  let isErased = false;
  return {
    open() {
      if (!isErased) throw new StorageOpenError(reason);
      return storage.open();
    },
    erase() {
      storage.erase();
      isErased = true;
    },
  };
}

function failWritesAfterLaunch(storage: StorageService): StorageService {
  const hasInteracted = trackFirstInteraction();
  const keyValueStorage = storage.open();
  function setValue(key: string, value: string): void {
    if (hasInteracted()) throw new Error(`simulated write failure for key ${key}`);
    keyValueStorage.set(key, value);
  }
  return { ...storage, open: () => ({ ...keyValueStorage, set: setValue }) };
}

/** The first interaction ends the fault, so that the error screen's buttons work. */
function failClockAtLaunch(clock: Services['clock']): Services['clock'] {
  const hasInteracted = trackFirstInteraction();
  return {
    getTimestamp() {
      if (!hasInteracted()) throw new Error('simulated render failure');
      return clock.getTimestamp();
    },
  };
}

function FailingAudioPlayer({ onError }: AudioPlayerProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}

/** Returns the services that replace their working counterparts while `fault` is selected. */
export function createFaultyServices(
  { storage, clock }: Services,
  fault: PreviewOptions['fault'],
): Partial<Services> {
  switch (fault) {
    case 'storage':
      return { storage: failOpenUntilErased(storage, 'temporary') };
    case 'undecryptable':
      return { storage: failOpenUntilErased(storage, 'undecryptable') };
    case 'write':
      return { storage: failWritesAfterLaunch(storage) };
    case 'audio':
      return { AudioPlayer: FailingAudioPlayer };
    case 'dialler': {
      const telephony = createFakeTelephony();
      telephony.error = new Error('simulated dialler failure');
      return { telephony };
    }
    case 'share': {
      const files = createFakeFiles();
      files.error = new Error('simulated share failure');
      return { files };
    }
    case 'unconfirmed-share': {
      const files = createFakeFiles();
      files.shareResult = 'unconfirmed';
      return { files };
    }
    case 'render':
      return { clock: failClockAtLaunch(clock) };
    case undefined:
      return {};
  }
}
