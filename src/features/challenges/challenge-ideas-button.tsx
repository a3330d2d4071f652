import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { challengeIdeas, type ChallengeIdea } from '../../content/challenge-ideas';
import { formatCount } from '../../domain/text';
import { TextButton } from '../../ui/button';
import { PressableCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet/sheet';
import { Text } from '../../ui/text';
import { radius, spacing } from '../../ui/tokens';

interface ChallengeIdeasButtonProps {
  onSelect: (idea: ChallengeIdea) => void;
}

export function ChallengeIdeasButton({ onSelect }: ChallengeIdeasButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectIdea(idea: ChallengeIdea): void {
    setIsSheetOpen(false);
    onSelect(idea);
  }

  return (
    <>
      <TextButton
        label="Need an idea?"
        icon={Lightbulb}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title="Ideas" onClose={() => setIsSheetOpen(false)}>
          <Text color="textMuted">Pick one to start from. You can change it.</Text>
          <Column gap="sm">
            {challengeIdeas.map((idea) => (
              <IdeaCard key={idea.title} idea={idea} onPress={() => selectIdea(idea)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

function IdeaCard({ idea, onPress }: { idea: ChallengeIdea; onPress: () => void }): ReactElement {
  const summary = `${idea.valueLink} · ${formatCount(idea.targetDays, 'day')}`;
  return (
    <PressableCard
      label={`${idea.title}. ${summary}`}
      tint="primary"
      gap="xxs"
      onPress={onPress}
      style={styles.idea}
    >
      <Text variant="heading">{idea.title}</Text>
      <Text variant="secondary" color="onPrimaryMuted">
        {summary}
      </Text>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  idea: { paddingVertical: spacing.md, borderRadius: radius.md },
});
