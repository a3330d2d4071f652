import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorScreen } from '../features/startup/error-screen';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import { DoubleTapShield } from '../ui/double-tap-shield';
import { ColorSchemeContext } from '../ui/theme';
import { StandaloneNavigator } from './standalone-navigator';
import { StoreLoader } from './store-loader';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StandaloneNavigator>
      <ErrorScreen onRetry={resetErrorBoundary} />
    </StandaloneNavigator>
  );
}

/** Expects the entry point to have loaded the fonts and to provide the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <DoubleTapShield>
              <ErrorBoundary FallbackComponent={ErrorFallback}>
                <StoreLoader />
              </ErrorBoundary>
            </DoubleTapShield>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
