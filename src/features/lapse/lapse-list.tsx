import { useState, type ReactElement } from 'react';

import { compareStrings } from '../../domain/collections';
import { formatDateWithYear } from '../../domain/dates';
import { removeLapse, type Lapse } from '../../domain/recovery';
import { deleteLapse } from '../../store/actions/lapses';
import { useStore } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast/toast-provider';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';
import { PagedCard } from './paged-card';

function RemoveLapseSheet({ lapse, onClose }: { lapse: Lapse; onClose: () => void }): ReactElement {
  const store = useStore();
  const profile = useProfile();
  const { showToast } = useToast();
  const confirmRemoval = useSaveHandler(() => {
    deleteLapse(store, lapse.id);
    onClose();
    showToast({ message: 'That lapse has been removed.' });
  });
  const { recoveryStartDate: startDate } = removeLapse(profile, lapse.id);
  const effect =
    startDate && startDate !== profile.recoveryStartDate
      ? ` Your count will run from ${formatDateWithYear(startDate)} again.`
      : '';
  return (
    <ConfirmSheet
      title="Remove this lapse?"
      message={`It was saved for ${formatDateWithYear(lapse.date)}.${effect}`}
      confirmLabel="Remove it"
      cancelLabel="Keep it"
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}

/** Hidden until asked for, so that the screen is not a tally of lapses. */
export function LapseList({ lapses }: { lapses: Lapse[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedLapse, setSelectedLapse] = useState<Lapse>();
  if (!isExpanded) {
    return <TextButton label="Saved a lapse by mistake?" onPress={() => setIsExpanded(true)} />;
  }

  function renderLapse(lapse: Lapse): ReactElement {
    const date = formatDateWithYear(lapse.date);
    return (
      <Row wrap justify="space-between">
        <Text>{date}</Text>
        <TextButton
          label="Remove"
          accessibleName={`Remove the lapse on ${date}`}
          onPress={() => setSelectedLapse(lapse)}
        />
      </Row>
    );
  }

  return (
    <>
      <SectionHeader title="Saved lapses" />
      <PagedCard
        items={[...lapses].sort((first, second) => compareStrings(first.date, second.date))}
        renderItem={renderLapse}
      />
      {selectedLapse && (
        <RemoveLapseSheet lapse={selectedLapse} onClose={() => setSelectedLapse(undefined)} />
      )}
    </>
  );
}
