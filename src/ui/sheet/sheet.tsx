import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpContext } from '../help-button';
import { Column } from '../layout';
import { useGutterStyle } from '../screen/content-style';
import { durationMs, spacing } from '../tokens';
import { useBackButton } from '../use-back-button';
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetHeader,
  SheetPartsContext,
} from './sheet-parts';
import { useSheetRegistration } from './sheet-provider';

interface SheetProps {
  /** The accessible name, and the visible title unless the content has its own. */
  title: string;
  isTitleHidden?: boolean;
  subtitle?: string;
  footer?: ReactNode;
  /** Replaces the help button's default, which opens Crisis. */
  onHelp?: () => void;
  /** The caller unmounts the sheet in response. */
  onClose: () => void;
  /** Rendered through a portal, so it sees no context of the screen. A text field goes last. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It leaves while another screen, such as Crisis,
 * covers its own, and then returns; so keep its state in the caller.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  const openHelp = use(HelpContext);
  // The portal host sets no keys, so a sheet would inherit the closed state of the one it replaces.
  const key = useId();
  // BottomSheet can keep its old position after a resize, such as in split screen.
  const { width, height } = useWindowDimensions();
  if (!isFocused) return null;
  // BottomSheetModal is not used: it stays on screen if it is unmounted while opening.
  return (
    <Portal>
      <HelpContext key={key} value={props.onHelp ?? openHelp}>
        <OpenSheet key={`${width}x${height}`} {...props} />
      </HelpContext>
    </Portal>
  );
}

function OpenSheet({
  title,
  isTitleHidden,
  subtitle,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const titleRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function closeSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.close();
  }

  function focusTitle(snapIndex: number): void {
    if (snapIndex < 0 || !titleRef.current) return;
    if (isTitleHidden) AccessibilityInfo.announceForAccessibility(title);
    else AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  function revealTextField(): void {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd();
  }

  useSheetRegistration();
  useBackButton(closeSheet);
  // A keyboard opened by the screen below would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const parts = {
    title: isTitleHidden ? undefined : title,
    subtitle,
    titleRef,
    footer,
    onFooterHeightChange: setFooterHeight,
    closeSheet,
  };
  return (
    <Animated.View
      role="dialog"
      aria-modal
      // View does not translate aria-modal on the phone.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      exiting={FadeOut.duration(durationMs.press)}
      style={StyleSheet.absoluteFill}
    >
      <SheetPartsContext value={parts}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.sm}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          handleComponent={SheetHeader}
          footerComponent={SheetFooter}
          backgroundComponent={SheetBackground}
          backdropComponent={SheetBackdrop}
          onChange={focusTitle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onLayout={revealTextField}
            onContentSizeChange={revealTextField}
          >
            <Column gap="lg" style={[gutterStyle, styles.content]}>
              {children}
            </Column>
            {/* The footer covers the end of the content, and grows with a toast. */}
            <View style={{ height: footerHeight }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetPartsContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
