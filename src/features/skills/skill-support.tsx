import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { BREATHING_SKILL_ID, URGE_SKILL_ID } from '../../content/skills';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';

/** Renders nothing except in the urge skill. */
export function PersonalValues({ skillId }: { skillId: string }): ReactElement | null {
  const { personalValues } = useStoreState();
  if (skillId !== URGE_SKILL_ID || personalValues.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="caption" color="textMuted" align="center">
        What matters to you
      </Text>
      <Row wrap gap="sm" justify="center">
        {personalValues.map((value) => (
          <Pill key={value} label={value} tint="accent" icon={Heart} />
        ))}
      </Row>
    </Column>
  );
}

/** Withdrawal can be mistaken for an urge or for panic, so those two skills link to its signs. */
export function WithdrawalLink({ skillId }: { skillId: string }): ReactElement | null {
  const navigation = useNavigation();
  if (skillId !== URGE_SKILL_ID && skillId !== BREATHING_SKILL_ID) return null;
  return (
    <TextButton
      label="Shaky or ill? Signs of withdrawal"
      color="textMuted"
      isUnderlined
      onPress={() => navigation.navigate('Crisis', { section: 'withdrawal' })}
    />
  );
}
