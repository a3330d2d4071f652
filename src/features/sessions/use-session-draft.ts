import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { SessionProgress } from '../../domain/records';
import {
  getSessionProgress,
  hasChangedReflections,
  markStepViewed,
} from '../../domain/session-progress';
import { saveSessionDraft } from '../../store/actions/sessions';
import { useStore, useStoreState } from '../../store/store-context';
import { useAppStatus } from '../shared/use-app-status';
import { useInterval } from '../shared/use-interval';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import { useSaveOnExit } from './use-save-on-exit';

/** Each write re-renders the tabs below this screen, so keystrokes are written in batches. */
const AUTOSAVE_INTERVAL_MS = 1500;
const PROGRESS_FAILURE_MESSAGE = 'Your place didn’t save. You can keep reading.';

export type ReflectionSaveState = 'saved' | 'pending' | 'failed';

export interface SessionDraft {
  /** The stored progress plus every change that is not written yet. */
  draft: SessionProgress;
  reflectionSaveState: ReflectionSaveState;
  editReflection: (stepId: string, text: string) => void;
  /** Render this in the screen. */
  discardSheet: ReactNode;
}

/**
 * Marks `visibleStepId` as viewed and saves reflections as they are typed. The screen renders the
 * draft, so a failed write loses nothing, and the next write includes what it missed.
 */
export function useSessionDraft(
  sessionId: string,
  visibleStepId: string | undefined,
): SessionDraft {
  const store = useStore();
  const progress = getSessionProgress(useStoreState().sessionProgress, sessionId);
  const [draft, setDraft] = useState(progress);
  const [isAutosavePending, setIsAutosavePending] = useState(false);
  const hasUnsavedText = hasChangedReflections(progress, draft);

  const viewedDraft = visibleStepId === undefined ? draft : markStepViewed(draft, visibleStepId);
  if (viewedDraft !== draft) setDraft(viewedDraft);

  const saveDraft = useSaveHandler(
    () => saveSessionDraft(store, draft),
    hasUnsavedText ? FORM_FAILURE_MESSAGE : PROGRESS_FAILURE_MESSAGE,
  );

  function runAutosave(): void {
    setIsAutosavePending(false);
    void saveDraft();
  }

  const discardSheet = useSaveOnExit(draft, hasUnsavedText);
  const handleStepChange = useEffectEvent(saveDraft);
  useEffect(() => void handleStepChange(), [visibleStepId]);
  useInterval(runAutosave, AUTOSAVE_INTERVAL_MS, isAutosavePending && !discardSheet);
  useAppStatus(() => {
    if (hasUnsavedText) runAutosave();
  });

  const unsavedState = isAutosavePending ? 'pending' : 'failed';
  return {
    draft,
    reflectionSaveState: hasUnsavedText ? unsavedState : 'saved',
    editReflection(stepId, text) {
      setDraft({ ...draft, reflections: { ...draft.reflections, [stepId]: text } });
      setIsAutosavePending(true);
    },
    discardSheet,
  };
}
