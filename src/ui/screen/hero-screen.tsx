import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useActiveColorScheme } from '../theme';
import { durationMs, size, spacing, type ColorScheme } from '../tokens';
import { ScreenFrame } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { FormScrollView } from './scroll-content';

/** The height of the header that covers the top of the content, status bar included. */
export const HeaderHeightContext = createContext(0);

export interface HeroScreenProps extends ScreenHeaderProps {
  /** The scheme that is legible on the picture at the top of `children`. */
  heroScheme: ColorScheme;
  footer?: ReactNode;
  /** A new value scrolls back to the top, such as on the next step of a flow. */
  scrollKey?: string | number;
  children: ReactNode;
}

/** Content that starts behind the header. The header turns opaque once the content scrolls. */
export function HeroScreen({
  heroScheme,
  footer,
  scrollKey,
  children,
  ...headerProps
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const activeScheme = useActiveColorScheme();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(insets.top + size.minTouchTarget + spacing.lg);
  const [isScrolled, setIsScrolled] = useState(false);
  const [previousKey, setPreviousKey] = useState(scrollKey);
  if (scrollKey !== previousKey) {
    setPreviousKey(scrollKey);
    setIsScrolled(false);
  }
  const headerScheme = isScrolled ? activeScheme : heroScheme;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: durationMs.press }),
  }));

  return (
    <ScreenFrame footer={footer} statusBarScheme={headerScheme}>
      <View
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, fadeStyle]} />
        {/* `background` is the inverse of `text` in both schemes. */}
        <ScreenHeader
          {...headerProps}
          titleColor={headerScheme === activeScheme ? 'text' : 'background'}
        />
      </View>
      <FormScrollView
        key={scrollKey}
        bounces={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
      >
        <HeaderHeightContext value={headerHeight}>{children}</HeaderHeightContext>
      </FormScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerBackground: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
