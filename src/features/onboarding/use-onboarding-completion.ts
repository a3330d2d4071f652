import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../services/services-context';
import { createProfile } from '../../store/actions/profile';
import { useStore } from '../../store/store-context';
import { useToast } from '../../ui/toast/toast-provider';
import type { ProfileFormValues } from '../settings/use-profile-form';
import { useReminderHandler } from '../settings/use-reminder-handler';

const REMINDER_FAILURE_MESSAGE = 'Your reminder is off for now. Settings shows how to turn it on.';

type CompleteOnboarding = (values: ProfileFormValues, reminderTime?: string) => Promise<void>;

/** Returns a function that stores the answers and opens Today. It is safe to repeat. */
export function useOnboardingCompletion(): CompleteOnboarding {
  const navigation = useNavigation();
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const setReminder = useReminderHandler();

  return async (values, reminderTime) => {
    createProfile(store, { ...values, recoveryStartDate: values.recoveryStartDate ?? undefined });
    await setReminder(reminderTime);
    // A reset would close Crisis, if the user opened it while the reminder was being set.
    if (!navigation.isFocused()) return;
    haptics.playSuccess();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    if (store.state.deviceSettings.reminderFailure) {
      showToast({ message: REMINDER_FAILURE_MESSAGE, isError: true });
    }
  };
}
