import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { skills, URGE_SKILL_ID, type Skill } from '../../content/skills';
import { Button } from '../../ui/button';
import { PictureCard, PressableCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { formatMinutes } from './format-minutes';
import { SKILL_ICONS } from './skill-icons';

const gridSkills = skills.filter(({ id }) => id !== URGE_SKILL_ID);

function UrgeCard({ onStart }: { onStart: () => void }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <PictureCard illustration="wave" pictureHeight={isNarrow ? 110 : 140}>
      <Row wrap>
        <Column style={isNarrow ? styles.fullWidth : styles.urgeText}>
          <TitledText isHeading title="Having an urge?" subtitle="Ride the wave with a guide" />
        </Column>
        <Button
          label="Start"
          accessibleName="Start Ride the urge"
          isCompact
          grow={isNarrow ? 1 : 0}
          onPress={onStart}
        />
      </Row>
    </PictureCard>
  );
}

function SkillCard({ skill, onPress }: { skill: Skill; onPress: () => void }): ReactElement {
  const duration = formatMinutes(skill.durationSec);
  return (
    <PressableCard
      label={`${skill.title}. ${skill.summary}. ${duration}`}
      onPress={onPress}
      style={useIsNarrowLayout() ? styles.fullWidth : styles.halfWidth}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={SKILL_ICONS[skill.icon]} tint={skill.tint} />
        <Text variant="caption" color="textMuted">
          {duration}
        </Text>
      </Row>
      <TitledText title={skill.title} subtitle={skill.summary} />
    </PressableCard>
  );
}

export function SkillList(): ReactElement {
  const navigation = useNavigation();
  const openSkill = (skillId: string): void => navigation.navigate('Skill', { skillId });
  return (
    <>
      <UrgeCard onStart={() => openSkill(URGE_SKILL_ID)} />
      <Row wrap align="stretch">
        {gridSkills.map((skill) => (
          <SkillCard key={skill.id} skill={skill} onPress={() => openSkill(skill.id)} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  urgeText: { flex: 1 },
  fullWidth: { width: '100%' },
  // Under half, to leave space for the gap; the two cards then grow to fill their row.
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
