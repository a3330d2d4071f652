import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { formatDateWithYear } from '../../domain/dates';
import { getProgrammeWeek } from '../../domain/profile';
import type { Profile } from '../../domain/records';
import { updateProfile } from '../../store/actions/profile';
import { useStore, useStoreState } from '../../store/store-context';
import { Divider, ListGroup, ListRow, SwitchRow } from '../../ui/list';
import { Screen } from '../../ui/screen/screen';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';
import { AppLockSetting } from './app-lock-setting';
import { MODE_LABELS } from './profile-fields';
import { RegionSetting } from './region-setting';
import { ReminderSetting } from './reminder-setting';

const EMPTY_VALUE = 'Not set';

function formatProgramme(profile: Profile): string {
  const label = MODE_LABELS[profile.mode];
  return profile.mode === 'group' ? `${label}, week ${getProgrammeWeek(profile)}` : label;
}

function ProfileGroup(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { nickname, recoveryStartDate } = profile;
  return (
    <ListGroup title="About you">
      <ListRow
        icon={UserRound}
        label="Name"
        value={nickname ?? EMPTY_VALUE}
        onPress={() => navigation.navigate('NicknameForm')}
      />
      <Divider />
      <ListRow
        icon={CalendarHeart}
        label="Start date"
        value={recoveryStartDate ? formatDateWithYear(recoveryStartDate) : EMPTY_VALUE}
        onPress={() => navigation.navigate('StartDateForm')}
      />
      <Divider />
      <ListRow
        icon={UsersRound}
        label="Programme"
        value={formatProgramme(profile)}
        onPress={() => navigation.navigate('ProgrammeForm')}
      />
      <Divider />
      <RegionSetting />
    </ListGroup>
  );
}

function PrivacyGroup(): ReactElement {
  const store = useStore();
  const { recoveryStartDate, isCounterHidden } = useProfile();
  const saveCounterVisibility = useSaveHandler((isVisible: boolean) =>
    updateProfile(store, { isCounterHidden: !isVisible }),
  );
  return (
    <ListGroup title="Reminder and privacy">
      <ReminderSetting />
      <Divider />
      <AppLockSetting />
      {recoveryStartDate !== undefined && (
        <>
          <Divider />
          <SwitchRow
            icon={Eye}
            label="Show my day count"
            value={!isCounterHidden}
            onChange={saveCounterVisibility}
          />
        </>
      )}
    </ListGroup>
  );
}

function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const { lastExportDate } = useStoreState().deviceSettings;
  return (
    <ListGroup title="Your data">
      <ListRow
        icon={Share}
        label="Export my data"
        value={lastExportDate && `Last: ${formatDateWithYear(lastExportDate)}`}
        onPress={() => navigation.navigate('ExportBackup')}
      />
      <Divider />
      <ListRow
        icon={ArchiveRestore}
        label="Restore from a file"
        onPress={() => navigation.navigate('ImportBackup')}
      />
      <Divider />
      <ListRow icon={Info} label="About and privacy" onPress={() => navigation.navigate('About')} />
      <Divider />
      <ListRow
        icon={Trash}
        label="Delete all my data"
        isDestructive
        onPress={() => navigation.navigate('DeleteData')}
      />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" gap="xl">
      <ProfileGroup />
      <PrivacyGroup />
      <DataGroup />
    </Screen>
  );
}
