import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '../illustration';
import { illustrations } from '../illustration-sources';
import { createThemedStyles } from '../theme';
import { radius, spacing, type Spacing } from '../tokens';
import { useContentStyle } from './content-style';
import { HeroScreen, type HeroScreenProps } from './hero-screen';

interface PictureScreenProps extends Omit<HeroScreenProps, 'heroScheme'> {
  illustration: IllustrationName;
  /** The visible height of the picture, as a fraction of the window height. */
  pictureFraction?: number;
  gap?: Spacing;
}

/** An illustration with a rounded panel of content over its lower edge. */
export function PictureScreen({
  illustration,
  pictureFraction = 0.3,
  gap = 'md',
  children,
  ...screenProps
}: PictureScreenProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle(Boolean(screenProps.footer));
  const pictureHeight = useWindowDimensions().height * pictureFraction + radius.sheet;
  return (
    <HeroScreen {...screenProps} heroScheme={illustrations[illustration].scheme}>
      <Illustration name={illustration} style={{ height: pictureHeight }} />
      <View style={styles.panel}>
        <View style={[contentStyle, { gap: spacing[gap] }]}>{children}</View>
      </View>
    </HeroScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
