import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';

import { findExercise } from '../../content/exercises';
import { findSkill } from '../../content/skills';
import type { PracticeLog } from '../../domain/records';
import type { Tint } from '../../ui/tokens';
import { SKILL_ICONS } from '../skills/skill-icons';

export type PracticeRef = Pick<PracticeLog, 'kind' | 'refId'>;

/** What a skill and an exercise have in common when they are listed. */
export interface PracticeTool {
  title: string;
  durationSec: number;
  icon: LucideIcon;
  tint: Tint;
}

/** Returns `undefined` for a `refId` from a restored file that this release does not bundle. */
export function findPracticeTool({ kind, refId }: PracticeRef): PracticeTool | undefined {
  if (kind === 'skill') {
    const skill = findSkill(refId);
    return skill && { ...skill, icon: SKILL_ICONS[skill.icon] };
  }
  const exercise = findExercise(refId);
  return exercise && { ...exercise, icon: Headphones, tint: 'info' };
}

export function useOpenPracticeTool(): (practiceRef: PracticeRef) => void {
  const navigation = useNavigation();
  return ({ kind, refId }) => {
    if (kind === 'skill') navigation.navigate('Skill', { skillId: refId });
    else navigation.navigate('Exercise', { exerciseId: refId });
  };
}
