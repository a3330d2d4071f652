import type { Profile } from '../../domain/records';
import type { IllustrationName } from '../../ui/illustration';
import type { ProfileFormValues } from '../settings/use-profile-form';

export const INTRO_STEP_IDS = ['welcome', 'tools', 'privacy'] as const;
const SETUP_STEP_IDS = ['safety', 'nickname', 'startDate', 'mode', 'week', 'reminder'] as const;

export type StepId = (typeof INTRO_STEP_IDS)[number] | (typeof SETUP_STEP_IDS)[number];

interface Step {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The height that the text, fields and footer need, in points. The picture takes the rest. */
  panelHeight: number;
  /** Must be valid before the next step opens. */
  fieldName?: keyof ProfileFormValues;
}

const INTRO_PANEL_HEIGHT = 420;
const SETUP_PANEL_HEIGHT = 560;

// A no-break space keeps a title from wrapping before its last word.
export const STEPS: Record<StepId, Step> = {
  welcome: {
    illustration: 'sunrise_path',
    title: 'One small step at\u00A0a\u00A0time',
    message:
      'Twelve weekly sessions and quick tools for hard moments. Use them alone or with your group.',
    panelHeight: INTRO_PANEL_HEIGHT,
  },
  tools: {
    illustration: 'harbour',
    title: 'Something steady to hold on to',
    message: 'Check in with your mood, ride out an urge, and move towards what matters to you.',
    panelHeight: INTRO_PANEL_HEIGHT,
  },
  privacy: {
    illustration: 'meadow',
    title: 'A quiet place that’s just yours',
    message:
      'There’s no account and no tracking. What you write stays on this phone unless you share it.',
    panelHeight: INTRO_PANEL_HEIGHT,
  },
  safety: {
    illustration: 'lighthouse',
    title: 'Your safety first',
    panelHeight: SETUP_PANEL_HEIGHT,
  },
  nickname: {
    illustration: 'blossom_bench',
    title: 'What shall we call\u00A0you?',
    message: 'It doesn’t have to be your real name.',
    panelHeight: SETUP_PANEL_HEIGHT,
    fieldName: 'nickname',
  },
  startDate: {
    illustration: 'summit',
    title: 'Would you like to count your days?',
    message: 'It helps some people and not others. You can change your mind later.',
    panelHeight: SETUP_PANEL_HEIGHT,
    fieldName: 'recoveryStartDate',
  },
  mode: {
    illustration: 'forest_clearing',
    title: 'How will you use the\u00A0app?',
    message: 'You can switch at any time in Settings.',
    panelHeight: SETUP_PANEL_HEIGHT,
  },
  week: {
    illustration: 'campfire',
    title: 'Which week is your group on?',
    message: 'If you’re not sure, pick week 1 and ask at your next group.',
    panelHeight: SETUP_PANEL_HEIGHT,
  },
  reminder: {
    illustration: 'north_star',
    title: 'A daily reminder?',
    message: 'It never mentions recovery, so it’s fine if someone sees it.',
    panelHeight: SETUP_PANEL_HEIGHT,
  },
};

export function getStepIds(mode: Profile['mode']): StepId[] {
  return [...INTRO_STEP_IDS, ...SETUP_STEP_IDS.filter((id) => id !== 'week' || mode === 'group')];
}
