import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSkill } from '../../content/skills';
import { formatShortDate } from '../../domain/dates';
import { findLatestDraftDate } from '../../domain/mood-drafts';
import { getSuggestedSkillId, hasLowestRating } from '../../domain/mood-support';
import { findMoodEntry } from '../../domain/moods';
import type { MoodEntry, Rating } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { useIsSheetOpen } from '../../ui/sheet/sheet-provider';
import { Text } from '../../ui/text';
import { formatMinutes } from '../skills/format-minutes';
import { SKILL_ICONS } from '../skills/skill-icons';
import { ActionRow } from './action-row';
import { RatingButtons } from './rating-faces';
import { RATING_LABELS } from './rating-labels';
import { useMoodSheet } from './use-mood-sheet';

function RatingPrompt({ onSelect }: { onSelect: (rating: Rating) => void }): ReactElement {
  const { haptics } = useServices();
  return (
    <>
      <Text role="heading" variant="title">
        How are you today?
      </Text>
      <RatingButtons
        onPress={(rating) => {
          haptics.playSelection();
          onSelect(rating);
        }}
      />
    </>
  );
}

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

function SavedRating({ entry, onEdit }: { entry: MoodEntry; onEdit: () => void }): ReactElement {
  const navigation = useNavigation();
  const skillId = getSuggestedSkillId(entry);
  return (
    <>
      <Row>
        <MoodFace rating={entry.rating} size={52} />
        <Row fill wrap gap="none" justify="space-between">
          <Column gap="xxs" style={styles.summary}>
            <Text role="heading" variant="heading">
              {`Today feels ${RATING_LABELS[entry.rating].toLowerCase()}`}
            </Text>
            <Text variant="secondary" color="textMuted">
              {entry.tags.join(' · ') || 'Thanks for checking in'}
            </Text>
          </Column>
          <TextButton label="Edit" accessibleName="Edit today’s check-in" onPress={onEdit} />
        </Row>
      </Row>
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

function DraftLink({ onPress }: { onPress: (date: string) => void }): ReactElement | null {
  const { currentDate, drafts, moodEntries } = useStoreState();
  const date = findLatestDraftDate({ drafts, moodEntries }, currentDate);
  if (date === undefined) return null;
  const label =
    date === currentDate
      ? 'Finish your unsaved check-in'
      : `Finish your unsaved check-in from ${formatShortDate(date)}`;
  return <ActionRow icon={PencilLine} tint="accent" label={label} onPress={() => onPress(date)} />;
}

export function MoodCard(): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const { moodSheet, openMoodSheet } = useMoodSheet();
  const isSheetOpen = useIsSheetOpen();
  const entry = findMoodEntry(moodEntries, currentDate);
  return (
    <Card>
      {entry ? (
        <SavedRating entry={entry} onEdit={() => openMoodSheet(currentDate)} />
      ) : (
        <RatingPrompt onSelect={(rating) => openMoodSheet(currentDate, rating)} />
      )}
      {/* Unmounted behind a sheet, so that typing a draft does not re-render Today. */}
      {!isSheetOpen && <DraftLink onPress={openMoodSheet} />}
      {moodSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
