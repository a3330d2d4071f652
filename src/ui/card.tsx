import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Illustration, type IllustrationName } from './illustration';
import { Column } from './layout';
import { createThemedStyles, useColors } from './theme';
import { cardShadow, radius, spacing, tints, type Spacing, type Tint } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  tint?: Tint;
  style?: StyleProp<ViewStyle>;
}

function useCardStyle({
  gap = 'md',
  tint,
  style,
}: Omit<CardProps, 'children'>): StyleProp<ViewStyle> {
  const styles = useStyles();
  const colors = useColors();
  const tintStyle = tint && { backgroundColor: colors[tints[tint].background] };
  return [styles.surface, styles.padding, { gap: spacing[gap] }, tintStyle, style];
}

export function Card({ children, ...styleProps }: CardProps): ReactElement {
  return <View style={useCardStyle(styleProps)}>{children}</View>;
}

export function PressableCard({
  label,
  onPress,
  children,
  ...styleProps
}: CardProps & { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable role="button" label={label} onPress={onPress} style={useCardStyle(styleProps)}>
      {children}
    </Touchable>
  );
}

interface PictureCardProps extends Pick<CardProps, 'children' | 'gap'> {
  illustration: IllustrationName;
  pictureHeight: number;
}

export function PictureCard({
  illustration,
  pictureHeight,
  gap,
  children,
}: PictureCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <Illustration name={illustration} style={[styles.picture, { height: pictureHeight }]} />
      <Column gap={gap} style={styles.padding}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { borderRadius: radius.lg, backgroundColor: colors.surface, boxShadow: cardShadow },
  padding: { padding: spacing.lg },
  picture: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
}));
