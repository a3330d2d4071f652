import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';

import type { SafetyPlan } from '../../domain/records';
import type { Tint } from '../../ui/tokens';

export type PlanSectionKey = keyof SafetyPlan;
export type TextSectionKey = Exclude<PlanSectionKey, 'contacts'>;

interface PlanSection {
  title: string;
  summary: string;
  question: string;
  guidance: string;
  icon: LucideIcon;
  tint: Tint;
  suggestions: string[];
}

export const PLAN_SECTION_KEYS: PlanSectionKey[] = [
  'warningSigns',
  'anchorPoints',
  'reasons',
  'contacts',
  'saferSurroundings',
];

export const PLAN_SECTIONS: Record<PlanSectionKey, PlanSection> = {
  warningSigns: {
    title: 'My warning signs',
    summary: 'How a hard time starts',
    question: 'How can you tell a hard time is coming?',
    guidance: 'It might be a thought, a feeling, a place or a time of day.',
    icon: CloudLightning,
    tint: 'accent',
    suggestions: [
      'Not sleeping',
      'Skipping meals',
      'Ignoring messages',
      'Payday',
      'Thinking “just the one”',
      'Snapping at people',
      'Long evenings alone',
    ],
  },
  anchorPoints: {
    title: 'My anchor points',
    summary: 'What steadies me',
    question: 'What steadies you?',
    guidance: 'Pick small things that you could do even on a bad day.',
    icon: Anchor,
    tint: 'primary',
    suggestions: [
      'A walk outside',
      'Slow breathing',
      'A hot drink',
      'Music I love',
      'A shower',
      'Going to my group',
      'Feeling my feet on the floor',
    ],
  },
  reasons: {
    title: 'Why I keep going',
    summary: 'Who and what matters',
    question: 'What do you keep going for?',
    guidance: 'Big or small, it counts. Use words you would really say.',
    icon: Heart,
    tint: 'danger',
    suggestions: [
      'My family',
      'My health',
      'My friends',
      'My pet',
      'Waking up with a clear head',
      'Being someone I can trust',
    ],
  },
  contacts: {
    title: 'People I can call',
    summary: 'One tap away, in Get help too',
    question: 'Who could you call?',
    guidance: 'One person is enough. It can help to tell them they’re in your plan.',
    icon: Users,
    tint: 'primary',
    suggestions: ['My worker', 'My sponsor', 'My doctor'],
  },
  saferSurroundings: {
    title: 'Making my space safer',
    summary: 'What to move, block or avoid',
    question: 'What would make your space safer?',
    guidance: 'Put some time and distance between you and what could harm you.',
    icon: House,
    tint: 'info',
    suggestions: [
      'Block old numbers',
      'Leave my card at home',
      'Keep naloxone close by',
      'Take a different way home',
      'Go where other people are',
      'Hand over things I could hurt myself with',
    ],
  },
};
