import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { URGE_SKILL_ID, type Skill } from '../../content/skills';
import { Button, ButtonRow } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { HaloCircle } from './halo-circle';
import { SkillFrame } from './skill-frame';
import { SKILL_ICONS } from './skill-icons';
import { UrgeOptions } from './urge-options';

const URGE_ENDING = {
  heading: 'Still strong?',
  message: 'If the urge is still here, you haven’t done it wrong. Pick your next move.',
};

const DEFAULT_ENDING = {
  heading: 'You made the time',
  message: 'You may feel different, or just the same. Either way, it counts.',
};

function SkillEmblem({ skill, diameter }: { skill: Skill; diameter: number }): ReactElement {
  return (
    <Column align="center">
      <HaloCircle diameter={diameter} />
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon icon={SKILL_ICONS[skill.icon]} color="onPrimary" size={diameter * 0.3} />
      </Column>
    </Column>
  );
}

interface SkillEndingProps {
  skill: Skill;
  isLogged: boolean;
  onRestart: () => void;
}

export function SkillEnding({ skill, isLogged, onRestart }: SkillEndingProps): ReactElement {
  const closeScreen = useCloseScreen();
  const isNarrow = useIsNarrowLayout();
  const isUrgeSkill = skill.id === URGE_SKILL_ID;
  const { heading, message } = isUrgeSkill ? URGE_ENDING : DEFAULT_ENDING;
  useAnnouncement(`${heading} ${message}`);

  const footer = isUrgeSkill ? (
    <Button label="Done for now" variant="secondary" onPress={closeScreen} />
  ) : (
    <ButtonRow>
      <Button label="Go again" icon={RotateCcw} variant="secondary" grow={1} onPress={onRestart} />
      <Button label="Done" grow={2} onPress={closeScreen} />
    </ButtonRow>
  );

  return (
    <SkillFrame skill={skill} footer={footer}>
      <Column gap="xl" justify="center" style={styles.stage}>
        {/* In a narrow layout, the emblem would push the urge options out of view. */}
        {!(isUrgeSkill && isNarrow) && (
          <SkillEmblem skill={skill} diameter={isUrgeSkill || isNarrow ? 96 : 220} />
        )}
        <Column gap="sm">
          <Text role="heading" variant="display" align="center">
            {heading}
          </Text>
          <Text align="center">{message}</Text>
        </Column>
        {isUrgeSkill && <UrgeOptions onRestart={onRestart} />}
        {isLogged && !isUrgeSkill && (
          <Column align="center">
            <Pill label="Saved to your practice history" icon={Check} />
          </Column>
        )}
      </Column>
    </SkillFrame>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1 } });
