import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { sessions } from '../../content/sessions';
import { findNextSession, getSessionStatuses } from '../../domain/session-status';
import { useStoreState } from '../../store/store-context';
import { TabScreen } from '../../ui/screen/screen';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { FeaturedSession } from './featured-session';
import { GroupWeekLink } from './group-week-link';
import { formatStatus } from './session-labels';
import { SessionRow } from './session-row';

export function SessionsScreen(): ReactElement {
  const navigation = useNavigation();
  const { profile, sessionProgress, currentDate } = useStoreState();
  const records = { profile, sessionProgress };
  const statuses = getSessionStatuses(sessions, records, currentDate);
  const completedCount = statuses.filter(({ state }) => state === 'completed').length;

  return (
    <TabScreen title="Sessions">
      <ScrollContent>
        <FeaturedSession
          status={findNextSession(sessions, records, currentDate)}
          currentDate={currentDate}
        />
        <GroupWeekLink />
        <SectionHeader
          title="All weeks"
          detail={`${completedCount} of ${sessions.length} complete`}
        />
        {statuses.map((status) => {
          const { session, state } = status;
          const openSession = (): void => navigation.navigate('Session', { sessionId: session.id });
          return (
            <SessionRow
              key={session.id}
              illustration={session.illustration}
              caption={formatStatus(status, currentDate)}
              title={session.title}
              state={state}
              onPress={state === 'locked' ? undefined : openSession}
            />
          );
        })}
      </ScrollContent>
    </TabScreen>
  );
}
