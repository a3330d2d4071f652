import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { sessions } from '../../content/sessions';
import { findNextSession } from '../../domain/session-status';
import { useStoreState } from '../../store/store-context';
import { formatStatus } from './session-labels';
import { SessionRow, ViewedStepsBar } from './session-row';

export function NextSessionCard(): ReactElement {
  const navigation = useNavigation();
  const { profile, sessionProgress, currentDate } = useStoreState();
  const status = findNextSession(sessions, { profile, sessionProgress }, currentDate);
  const openSessionList = (): void => navigation.navigate('Tabs', { screen: 'Sessions' });

  if (!status) {
    return (
      <SessionRow
        illustration="summit"
        caption="All twelve weeks complete"
        title="Go back to any week"
        state="completed"
        onPress={openSessionList}
      />
    );
  }
  const { session, state } = status;
  const openSession = (): void => navigation.navigate('Session', { sessionId: session.id });
  return (
    <SessionRow
      illustration={session.illustration}
      caption={formatStatus(status, currentDate)}
      title={session.title}
      state={state}
      onPress={state === 'locked' ? openSessionList : openSession}
    >
      <ViewedStepsBar status={status} />
    </SessionRow>
  );
}
