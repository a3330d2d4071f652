import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { MAX_ACTIVE_CHALLENGE_COUNT } from '../../domain/challenges';
import { getSuggestionState, type SuggestedChallenge } from '../../domain/suggested-challenge';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/services-context';
import { addSuggestedChallenge } from '../../store/actions/sessions';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { useSaveHandler } from '../shared/use-save-handler';
import { ActivityCard } from './activity-card';

const ADDED_TITLE = 'Added to this week';

export function ChallengeActivity({ challenge }: { challenge: SuggestedChallenge }): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  const { challenges, currentDate } = useStoreState();
  const state = getSuggestionState(challenge, challenges, currentDate);
  const addChallenge = useSaveHandler(() => {
    addSuggestedChallenge(store, challenge);
    haptics.playSuccess();
  });
  useAnnouncement(state === 'added' ? ADDED_TITLE : undefined);

  return (
    <ActivityCard
      icon={Sprout}
      tint="accent"
      caption={`Challenge · ${formatCount(challenge.targetDays, 'day')} · ${challenge.valueLink}`}
      title={challenge.title}
    >
      {state === 'available' && (
        <Button label="Add to my week" icon={Plus} isCompact onPress={addChallenge} />
      )}
      {state === 'added' && (
        <Notice
          tint="primary"
          icon={Check}
          title={ADDED_TITLE}
          message="Tick it off on Today. If the week ends first, you can carry it over."
        />
      )}
      {state === 'limit_reached' && (
        <Notice
          title="Your week is full"
          message={`You already have ${MAX_ACTIVE_CHALLENGE_COUNT} challenges, and that’s plenty. This one will still be here next week.`}
        />
      )}
    </ActivityCard>
  );
}
