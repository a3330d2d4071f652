import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { HelpButton } from '../help-button';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { useFooterStyle, useGutterStyle } from '../screen/content-style';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { ToastOutlet } from '../toast/toast-outlet';
import { maxFontScale, radius, spacing } from '../tokens';

interface SheetParts {
  title?: string;
  subtitle?: string;
  titleRef?: Ref<View>;
  footer?: ReactNode;
  onFooterHeightChange: (height: number) => void;
  closeSheet: () => void;
}

// BottomSheet takes these parts as component types, so a context carries their props.
export const SheetPartsContext = createContext<SheetParts | undefined>(undefined);

function useSheetParts(): SheetParts {
  const parts = use(SheetPartsContext);
  if (!parts) throw new Error('useSheetParts requires a SheetPartsContext provider');
  return parts;
}

export function SheetHeader(): ReactElement {
  const styles = useStyles();
  const { title, subtitle, titleRef, closeSheet } = useSheetParts();
  return (
    <Column style={[useGutterStyle(), styles.header]}>
      <View style={styles.grabber} />
      <Row gap="sm">
        <View ref={titleRef} accessible={title !== undefined} style={styles.title}>
          {title !== undefined && (
            <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={maxFontScale.bar}>
              {subtitle}
            </Text>
          )}
        </View>
        <HelpButton />
        <IconButton icon={X} label="Close" background="surfaceMuted" onPress={closeSheet} />
      </Row>
    </Column>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const footerStyle = useFooterStyle();
  const { footer, onFooterHeightChange } = useSheetParts();
  return (
    <BottomSheetFooter {...props}>
      <View
        style={Boolean(footer) && styles.footer}
        onLayout={(event) => onFooterHeightChange(event.nativeEvent.layout.height)}
      >
        <View style={footerStyle}>
          <ToastOutlet />
          {footer}
        </View>
      </View>
    </BottomSheetFooter>
  );
}

// The default background and backdrop are screen-reader stops, which would precede the title.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  title: { flex: 1 },
  footer: { backgroundColor: colors.surface },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
