import type { MilestoneKind } from '../../domain/milestones';
import { colorsByScheme, moodColors } from '../../ui/tokens';

interface KindPresentation {
  title: string;
  /** The singular noun for what the threshold counts. */
  unit: string;
  /** The same in both schemes, so `moodColors.face` is legible on it. */
  color: string;
}

export const MILESTONE_KINDS: Record<MilestoneKind, KindPresentation> = {
  clean_days: { title: 'Days in recovery', unit: 'day', color: colorsByScheme.light.accent },
  sessions: { title: 'Sessions', unit: 'session', color: moodColors[3] },
  mood_streak: { title: 'Check-ins in a row', unit: 'check-in', color: moodColors[2] },
  challenges: { title: 'Challenges achieved', unit: 'challenge', color: moodColors[1] },
};
