import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CelebrationHost } from '../features/milestones/celebration-host';
import { ReminderCheckIn } from '../features/mood/reminder-check-in';
import { ProgressScreen } from '../features/progress/progress-screen';
import { SessionsScreen } from '../features/sessions/sessions-screen';
import type { TabParamList } from '../features/shared/routes';
import { TodayScreen } from '../features/today/today-screen';
import { ToolsScreen } from '../features/tools/tools-screen';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Sessions" component={SessionsScreen} />
        <Tab.Screen name="Tools" component={ToolsScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
      </Tab.Navigator>
      <ReminderCheckIn />
      <CelebrationHost />
    </>
  );
}
