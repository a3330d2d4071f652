import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { getProgrammeWeek, isGroupWeekQuestionDue } from '../../domain/profile';
import { useServices } from '../../services/services-context';
import { confirmProgrammeWeek } from '../../store/actions/profile';
import { useStore, useStoreState } from '../../store/store-context';
import { Button, ButtonRow, TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { TitledText } from '../../ui/titled-text';
import { spacing } from '../../ui/tokens';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';

export function GroupWeekQuestion(): ReactElement | null {
  const navigation = useNavigation();
  const store = useStore();
  const { haptics } = useServices();
  const profile = useProfile();
  const { currentDate } = useStoreState();
  const saveWeek = useSaveHandler((week: number) => {
    confirmProgrammeWeek(store, week);
    haptics.playSelection();
  });
  if (!isGroupWeekQuestionDue(profile, currentDate)) return null;

  const currentWeek = getProgrammeWeek(profile);
  return (
    <Card style={{ paddingBottom: spacing.sm }}>
      <Row>
        <IconTile icon={Users} tint="info" />
        <TitledText
          fill
          isHeading
          title="Has your group moved on?"
          subtitle={`The app has you on week ${currentWeek}.`}
        />
      </Row>
      <Column gap="xs">
        <ButtonRow>
          <Button
            label="Not yet"
            variant="secondary"
            isCompact
            grow={1}
            onPress={() => saveWeek(currentWeek)}
          />
          <Button
            label={`Yes, week ${currentWeek + 1}`}
            isCompact
            grow={1}
            onPress={() => saveWeek(currentWeek + 1)}
          />
        </ButtonRow>
        <TextButton
          label="Choose another week"
          onPress={() => navigation.navigate('ProgrammeForm')}
        />
      </Column>
    </Card>
  );
}
