import { Fragment, useState, type ReactElement } from 'react';

import { getCarryOverOffer } from '../../domain/challenge-rollover';
import { countFreeChallengeSlots } from '../../domain/challenges';
import { toggleItem } from '../../domain/collections';
import type { Challenge } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/services-context';
import { acceptCarryOver, declineCarryOver } from '../../store/actions/challenges';
import { useStore, useStoreState } from '../../store/store-context';
import { Button, ButtonRow } from '../../ui/button';
import { PictureCard } from '../../ui/card';
import { Divider } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { TitledText } from '../../ui/titled-text';
import { useToast } from '../../ui/toast/toast-provider';
import { useSaveHandler } from '../shared/use-save-handler';
import { ChallengeCheckbox } from './challenge-checkbox';
import { formatChallengeSummary } from './challenge-text';

export function CarryOverOffer(): ReactElement | null {
  const offeredChallenges = getCarryOverOffer(useStoreState().challenges);
  const [firstChallenge] = offeredChallenges;
  if (!firstChallenge) return null;
  // The key resets the selection when a later week replaces the offer.
  return <CarryOverCard key={firstChallenge.weekStart} offeredChallenges={offeredChallenges} />;
}

function formatFreeSlots(freeSlotCount: number): string {
  return freeSlotCount === 0
    ? 'This week is full. To carry one over, delete one of this week’s challenges first.'
    : `There’s room for ${formatCount(freeSlotCount, 'more challenge')} this week.`;
}

function CarryOverCard({ offeredChallenges }: { offeredChallenges: Challenge[] }): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { challenges, currentDate } = useStoreState();
  const freeSlotCount = countFreeChallengeSlots(challenges, currentDate);
  const offeredIds = offeredChallenges.map(({ id }) => id);
  const [preferredIds, setPreferredIds] = useState(offeredIds);
  // Derived on each render, because other screens add and delete challenges meanwhile.
  const selectedIds = offeredIds.filter((id) => preferredIds.includes(id)).slice(0, freeSlotCount);

  function toggleChallenge(challengeId: string): void {
    haptics.playSelection();
    setPreferredIds(toggleItem(selectedIds, challengeId));
  }

  const acceptOffer = useSaveHandler(() => {
    acceptCarryOver(store, selectedIds);
    haptics.playSuccess();
    showToast({ message: `${formatCount(selectedIds.length, 'challenge')} carried over.` });
  });
  const declineOffer = useSaveHandler(() => declineCarryOver(store));

  return (
    <PictureCard illustration="harbour" pictureHeight={120}>
      <TitledText
        isHeading
        titleVariant="title"
        title="A fresh week"
        subtitle="Some things take more than one go. Tick what you’d like to try again."
      />
      {offeredChallenges.map((challenge) => {
        const isSelected = selectedIds.includes(challenge.id);
        return (
          <Fragment key={challenge.id}>
            <Divider />
            <ChallengeCheckbox
              title={challenge.title}
              caption={formatChallengeSummary(challenge)}
              circleSize={28}
              isChecked={isSelected}
              isDisabled={!isSelected && selectedIds.length === freeSlotCount}
              onPress={() => toggleChallenge(challenge.id)}
            />
          </Fragment>
        );
      })}
      {freeSlotCount < offeredChallenges.length && (
        <Notice message={formatFreeSlots(freeSlotCount)} />
      )}
      <ButtonRow>
        <Button
          label="Carry over"
          isCompact
          grow={1}
          isDisabled={selectedIds.length === 0}
          onPress={acceptOffer}
        />
        <Button label="No thanks" variant="secondary" isCompact grow={1} onPress={declineOffer} />
      </ButtonRow>
    </PictureCard>
  );
}
