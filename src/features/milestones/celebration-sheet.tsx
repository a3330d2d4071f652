import { use, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMilestoneMessage } from '../../content/milestone-messages';
import type { MilestoneDefinition } from '../../domain/milestones';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { HelpContext } from '../../ui/help-button';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { CelebrationBadge } from './celebration-badge';
import { Rosette } from './rosette';

function OtherMilestones({ milestones }: { milestones: MilestoneDefinition[] }): ReactElement {
  const titles = milestones.map(({ id }) => getMilestoneMessage(id).title);
  return (
    <Column accessible role="img" aria-label={`You also reached: ${titles.join(', ')}`} gap="sm">
      <Text variant="caption" color="textMuted" align="center">
        You also reached
      </Text>
      <Row wrap gap="sm" justify="center">
        {milestones.map((milestone) => (
          <Rosette key={milestone.id} milestone={milestone} isEarned size={76} />
        ))}
      </Row>
    </Column>
  );
}

interface CelebrationSheetProps {
  milestone: MilestoneDefinition;
  /** Lower milestones that were earned at the same time. */
  otherMilestones?: MilestoneDefinition[];
  onClose: () => void;
}

export function CelebrationSheet({
  milestone,
  otherMilestones = [],
  onClose,
}: CelebrationSheetProps): ReactElement {
  const { haptics } = useServices();
  const openHelp = use(HelpContext);
  const { title, message } = getMilestoneMessage(milestone.id);
  useEffect(() => haptics.playSuccess(), [haptics]);

  return (
    <Sheet
      title={`Milestone: ${title}`}
      isTitleHidden
      footer={<Button label="Keep going" onPress={onClose} />}
      onClose={onClose}
      // Unlike a form, a celebration must not return after Crisis.
      onHelp={() => {
        onClose();
        openHelp?.();
      }}
    >
      <CelebrationBadge milestone={milestone} />
      <Column gap="sm">
        <Text role="heading" variant="display" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {otherMilestones.length > 0 && <OtherMilestones milestones={otherMilestones} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.xl } });
