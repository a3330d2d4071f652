import { isChallengeAchieved } from '../../domain/challenges';
import { getById } from '../../domain/collections';
import type { Challenge } from '../../domain/records';
import { isRuleError } from '../../domain/rule-error';
import { useServices } from '../../services/services-context';
import { handleAppOpen } from '../../store/actions/app-open';
import { setChallengeDayDone } from '../../store/actions/challenges';
import { useStore } from '../../store/store-context';
import { useToast } from '../../ui/toast/toast-provider';
import { useSaveHandler } from '../shared/use-save-handler';

/** Returns a function that ticks or unticks one date of `challenge`, with feedback. */
export function useSetDayDone(
  challenge: Challenge,
): (date: string, isDone: boolean) => Promise<void> {
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useToast();

  function playFeedback(): void {
    const updatedChallenge = getById(store.state.challenges, challenge.id);
    if (isChallengeAchieved(updatedChallenge) && !isChallengeAchieved(challenge)) {
      haptics.playSuccess();
      showToast({ message: 'Challenge achieved. You did what you set out to do.' });
    } else {
      haptics.playSelection();
    }
  }

  return useSaveHandler((date: string, isDone: boolean) => {
    try {
      setChallengeDayDone(store, challenge.id, date, isDone);
      playFeedback();
    } catch (error) {
      if (!isRuleError(error, 'date_not_tickable')) throw error;
      // The date changed after the last clock poll, so the screen is out of date.
      handleAppOpen(store);
      showToast({
        message: 'The date has just changed, so that tick wasn’t saved.',
        isError: true,
      });
    }
  });
}
