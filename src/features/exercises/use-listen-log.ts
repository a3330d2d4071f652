import { useRef, useState } from 'react';

import { useServices } from '../../services/services-context';
import { logPractice } from '../../store/actions/practice';
import { useStore } from '../../store/store-context';
import { useSaveHandler } from '../shared/use-save-handler';

/** `unsaved` means that the listen is complete but its write failed. */
export type LogStatus = 'incomplete' | 'unsaved' | 'saved';

interface ListenLog {
  logStatus: LogStatus;
  /** Only the first call writes, so a failure is not repeated on every progress event. */
  logListen: () => void;
  retrySave: () => void;
}

/** Writes at most one practice log while the caller is mounted. */
export function useListenLog(exerciseId: string): ListenLog {
  const store = useStore();
  const { generateId, haptics } = useServices();
  const [logId] = useState(generateId);
  const [logStatus, setLogStatus] = useState<LogStatus>('incomplete');
  const hasAttemptedSave = useRef(false);

  const saveLog = useSaveHandler(() => {
    logPractice(store, { id: logId, kind: 'exercise', refId: exerciseId });
    setLogStatus('saved');
    haptics.playSuccess();
  }, 'This listen didn’t save to your practice.');

  function logListen(): void {
    if (hasAttemptedSave.current) return;
    hasAttemptedSave.current = true;
    setLogStatus('unsaved');
    void saveLog();
  }

  return { logStatus, logListen, retrySave: saveLog };
}
