import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getPendingCelebration } from '../../domain/milestones';
import { markMilestonesCelebrated } from '../../store/actions/milestones';
import { useStore, useStoreState } from '../../store/store-context';
import { useIsSheetOpen } from '../../ui/sheet/sheet-provider';
import { useIsLocked } from '../app-lock/app-lock-context';
import { CelebrationSheet } from './celebration-sheet';

/**
 * Opens one sheet for the pending milestones when nothing covers the tabs. They stay pending until
 * it is closed, because it can open unseen at midnight. Render it once, in the `Tabs` route.
 */
export function CelebrationHost(): ReactElement | null {
  const store = useStore();
  const { profile, milestones, currentDate, isCelebrationDeferred } = useStoreState();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isAnySheetOpen = useIsSheetOpen();
  const [wasOpen, setWasOpen] = useState(false);
  const [milestone, ...otherMilestones] = getPendingCelebration(
    { profile, milestones },
    currentDate,
  );

  // Once this sheet is open, `isAnySheetOpen` counts it too.
  const isOtherSheetOpen = isAnySheetOpen && !wasOpen;
  const isBlocked = !isFocused || isLocked || isCelebrationDeferred || isOtherSheetOpen;
  const isOpen = milestone !== undefined && !isBlocked;
  if (isOpen !== wasOpen) setWasOpen(isOpen);

  if (!isOpen) return null;
  return (
    <CelebrationSheet
      milestone={milestone}
      otherMilestones={otherMilestones}
      onClose={() => markMilestonesCelebrated(store)}
    />
  );
}
