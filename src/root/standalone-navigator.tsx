import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { CrisisView } from '../features/crisis/crisis-view';
import { NavigationRoot } from './navigation-root';

const Stack = createNativeStackNavigator<{ Standalone: undefined; Crisis: undefined }>();

const CRISIS_STATE = { routes: [{ name: 'Standalone' }, { name: 'Crisis' }] };

interface StandaloneNavigatorProps {
  regionCode?: string;
  isCrisisInitial?: boolean;
  onCrisisOpen?: () => void;
  onCrisisClose?: () => void;
  children: ReactNode;
}

/** Hosts the lock screen or an error screen. Its Crisis screen shows public numbers only. */
export function StandaloneNavigator({
  regionCode,
  isCrisisInitial,
  onCrisisOpen,
  onCrisisClose,
  children,
}: StandaloneNavigatorProps): ReactElement {
  return (
    <NavigationRoot initialState={isCrisisInitial ? CRISIS_STATE : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Standalone">{() => children}</Stack.Screen>
        <Stack.Screen
          name="Crisis"
          listeners={{ focus: onCrisisOpen, beforeRemove: onCrisisClose }}
        >
          {() => <CrisisView initialRegionCode={regionCode} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
