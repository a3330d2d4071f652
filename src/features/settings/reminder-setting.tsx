import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { useStoreState } from '../../store/store-context';
import { SwitchRow } from '../../ui/list';
import { useToast } from '../../ui/toast/toast-provider';
import { spacing } from '../../ui/tokens';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';
import { ReminderTimeField } from './profile-fields';
import { SettingNotice } from './setting-notice';
import { DEFAULT_REMINDER_TIME, useReminderHandler } from './use-reminder-handler';

function PermissionNotice(): ReactElement {
  const { notifications } = useServices();
  const { showToast } = useToast();

  function openSystemSettings(): void {
    const message = 'Open your phone’s settings, find Wellbeing and allow notifications.';
    notifications.openSystemSettings().catch(() => showToast({ message, isError: true }));
  }

  return (
    <SettingNotice
      message="Notifications are off for this app, so we can’t remind you. Allow them, and your reminder comes on."
      action={{ label: 'Open phone settings', onPress: openSystemSettings }}
    />
  );
}

export function ReminderSetting(): ReactElement {
  const { reminderEnabled, reminderTime = DEFAULT_REMINDER_TIME } = useProfile();
  const { reminderFailure } = useStoreState().deviceSettings;
  const setReminder = useReminderHandler();
  // Shown until it is stored, so that the switch and the picker do not jump back meanwhile.
  const [pendingChange, setPendingChange] = useState<{ time: string | undefined }>();
  const storedTime = reminderEnabled ? reminderTime : undefined;
  const displayedTime = pendingChange ? pendingChange.time : storedTime;
  const displayedFailure = pendingChange ? undefined : reminderFailure;

  const saveReminder = useSaveHandler((time: string | undefined) => {
    const change = { time };
    setPendingChange(change);
    return setReminder(time).finally(() =>
      setPendingChange((latestChange) => (latestChange === change ? undefined : latestChange)),
    );
  });

  return (
    <>
      <SwitchRow
        icon={Bell}
        label="Daily reminder"
        value={displayedTime !== undefined}
        onChange={(isEnabled) => saveReminder(isEnabled ? reminderTime : undefined)}
      />
      {displayedTime !== undefined && (
        <View style={styles.timeField}>
          <ReminderTimeField value={displayedTime} onChange={saveReminder} />
        </View>
      )}
      {displayedFailure === 'permission_denied' && <PermissionNotice />}
      {displayedFailure === 'scheduling_failed' && (
        <SettingNotice
          message="Your phone couldn’t set the reminder, so it’s off for now."
          action={{ label: 'Try again', onPress: () => saveReminder(reminderTime) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ timeField: { paddingBottom: spacing.lg } });
