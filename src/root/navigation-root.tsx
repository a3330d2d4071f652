import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { StackParamList } from '../features/shared/routes';
import { useServices } from '../services/services-context';
import { HelpContext } from '../ui/help-button';
import { SheetProvider } from '../ui/sheet/sheet-provider';
import { useActiveColorScheme, useColors } from '../ui/theme';
import { ToastProvider } from '../ui/toast/toast-provider';

function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, danger } = useColors();
  return {
    dark: useActiveColorScheme() === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

interface NavigationRootProps {
  initialState?: InitialState;
  onRouteChange?: (routeName: string | undefined) => void;
  children: ReactNode;
}

/** Provides what every screen needs. `children` is a stack navigator with a Crisis route. */
export function NavigationRoot({
  initialState,
  onRouteChange,
  children,
}: NavigationRootProps): ReactElement {
  const { lifecycle } = useServices();
  const navigationRef = useNavigationContainerRef<StackParamList>();

  function openHelp(): void {
    Keyboard.dismiss();
    navigationRef.navigate('Crisis');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      onStateChange={(state) => onRouteChange?.(state?.routes.at(-1)?.name)}
      theme={useNavigationTheme()}
      onReady={() => lifecycle.hideSplashScreen()}
    >
      <HelpContext value={openHelp}>
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </HelpContext>
    </NavigationContainer>
  );
}
