import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../domain/dates';
import { findLatestDraftDate } from '../../domain/mood-drafts';
import { findRecentLowestEntry } from '../../domain/mood-support';
import { findMoodEntry } from '../../domain/moods';
import type { MoodEntry, Rating } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { useIsSheetOpen } from '../../ui/sheet/sheet-provider';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { ActionRow } from './action-row';
import { RatingButtons } from './rating-faces';
import { RATING_LABELS } from './rating-labels';
import { SupportLinks } from './support-links';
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

function SavedRating({ entry, onEdit }: { entry: MoodEntry; onEdit: () => void }): ReactElement {
  return (
    <>
      <Row>
        <MoodFace rating={entry.rating} size={52} />
        <Row fill wrap gap="none" justify="space-between">
          <View style={styles.summary}>
            <TitledText
              isHeading
              title={`Today feels ${RATING_LABELS[entry.rating].toLowerCase()}`}
              subtitle={entry.tags.join(' · ') || 'Thanks for checking in'}
            />
          </View>
          <TextButton label="Edit" accessibleName="Edit today’s check-in" onPress={onEdit} />
        </Row>
      </Row>
      <SupportLinks entry={entry} />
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
  const lowestEntry = findRecentLowestEntry(moodEntries, currentDate);
  return (
    <Card>
      {entry ? (
        <SavedRating entry={entry} onEdit={() => openMoodSheet(currentDate)} />
      ) : (
        <RatingPrompt onSelect={(rating) => openMoodSheet(currentDate, rating)} />
      )}
      {!entry && lowestEntry && (
        <>
          <Text variant="secondary" color="textMuted">
            Yesterday was hard. Support is still here.
          </Text>
          <SupportLinks entry={lowestEntry} />
        </>
      )}
      {/* Unmounted behind a sheet, so that typing a draft does not re-render Today. */}
      {!isSheetOpen && <DraftLink onPress={openMoodSheet} />}
      {moodSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
