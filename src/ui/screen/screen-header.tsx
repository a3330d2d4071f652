import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpButton } from '../help-button';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { Text, type TextVariant } from '../text';
import { maxFontScale, spacing, type ColorName } from '../tokens';
import { useGutterStyle } from './content-style';
import { useCloseScreen } from './use-close-screen';

const EXIT_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Go back' },
  close: { icon: X, label: 'Close' },
};

export interface ScreenHeaderProps {
  title?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  exit?: 'back' | 'close' | 'none';
  /** Defaults to closing the screen. */
  onExit?: () => void;
  /** Replaces the default, which is the help button. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  titleVariant = 'heading',
  titleColor,
  exit = 'back',
  onExit,
  actions = <HelpButton />,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const verticalPadding = { paddingTop: insets.top + spacing.sm, paddingBottom: spacing.sm };
  return (
    <Row gap="sm" style={[useGutterStyle(), verticalPadding]}>
      {exit !== 'none' && (
        <IconButton {...EXIT_BUTTONS[exit]} background="surface" onPress={onExit ?? closeScreen} />
      )}
      <Column fill style={exit !== 'none' && { paddingLeft: spacing.xs }}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={titleVariant}
            color={titleColor}
            maxFontSizeMultiplier={titleVariant === 'display' ? 1 : maxFontScale.bar}
          >
            {title}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
