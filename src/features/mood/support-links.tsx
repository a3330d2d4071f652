import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { getSkill } from '../../content/skills';
import { getSuggestedSkillId, hasLowestRating } from '../../domain/mood-support';
import type { MoodEntry } from '../../domain/records';
import { formatMinutes } from '../skills/format-minutes';
import { SKILL_ICONS } from '../skills/skill-icons';
import { ActionRow } from './action-row';

function SuggestedSkill({ skillId }: { skillId: string }): ReactElement {
  const navigation = useNavigation();
  const { title, icon, durationSec } = getSkill(skillId);
  return (
    <ActionRow
      icon={SKILL_ICONS[icon]}
      tint="primary"
      label={`Try “${title}” for ${formatMinutes(durationSec)}`}
      onPress={() => navigation.navigate('Skill', { skillId })}
    />
  );
}

/** Renders nothing unless `entry` has a low rating or a craving. */
export function SupportLinks({ entry }: { entry: MoodEntry }): ReactElement {
  const navigation = useNavigation();
  const skillId = getSuggestedSkillId(entry);
  return (
    <>
      {skillId && <SuggestedSkill skillId={skillId} />}
      {hasLowestRating(entry) && (
        <ActionRow
          icon={Phone}
          tint="danger"
          label="Talk to someone"
          onPress={() => navigation.navigate('Crisis')}
        />
      )}
    </>
  );
}
