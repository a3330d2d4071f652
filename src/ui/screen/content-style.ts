import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '../tokens';

const NARROW_WINDOW_WIDTH = 360;

/** The side margins and maximum width that headers, content and footers share. */
export function useGutterStyle(): ViewStyle {
  const { width } = useWindowDimensions();
  return {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: width < NARROW_WINDOW_WIDTH ? spacing.md : spacing.xl,
  };
}

/** The `contentContainerStyle` of a scroll view or virtualised list. */
export function useContentStyle(hasFooter = false): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...useGutterStyle(),
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: hasFooter ? spacing.md : spacing.xl + insets.bottom,
  };
}

export function useFooterStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...useGutterStyle(),
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
}
