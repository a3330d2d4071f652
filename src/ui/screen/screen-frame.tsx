import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSheetOpen } from '../sheet/sheet-provider';
import { createThemedStyles, useActiveColorScheme } from '../theme';
import { ToastOutlet } from '../toast/toast-outlet';
import { spacing, type ColorScheme } from '../tokens';
import { useFooterStyle } from './content-style';

/** 0 when the screen has no footer. */
export const FooterHeightContext = createContext(0);

interface ScreenFrameProps {
  /** Stays visible, above the keyboard when that is open. */
  footer?: ReactNode;
  /** The scheme of whatever is behind the status bar. */
  statusBarScheme?: ColorScheme;
  /** Drawn behind the content and the footer. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The background, status bar, toast and footer of every screen. */
export function ScreenFrame({
  footer,
  statusBarScheme,
  backdrop,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const footerStyle = useFooterStyle();
  const insets = useSafeAreaInsets();
  const activeScheme = useActiveColorScheme();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const [footerHeight, setFooterHeight] = useState(0);
  const toast = isFocused && !isSheetOpen && <ToastOutlet />;
  const statusBarStyle = (statusBarScheme ?? activeScheme) === 'dark' ? 'light' : 'dark';

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {backdrop}
      <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: Math.max(0, insets.bottom - spacing.lg) }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={!backdrop && styles.footer}
        >
          <View style={footerStyle}>
            {toast}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : (
        <View style={[footerStyle, styles.floatingToast]}>{toast}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { backgroundColor: colors.background },
  floatingToast: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
}));
