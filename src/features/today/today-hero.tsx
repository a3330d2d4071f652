import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Illustration, type IllustrationName } from '../../ui/illustration';
import { illustrations } from '../../ui/illustration-sources';
import { Column } from '../../ui/layout';
import { useGutterStyle } from '../../ui/screen/content-style';
import { HEADER_HEIGHT } from '../../ui/screen/screen-header';
import { ColorSchemeOverride } from '../../ui/theme';

/** How far the first card covers the picture. */
const HERO_OVERLAP = 34;

const PICTURE_ASPECT_RATIO = 4 / 3;
/** The lower part of the picture, which holds the sea. Text stays above it. */
const SEA_FRACTION = 0.36;
/** The right-hand part of the picture, which holds the lighthouse. Text stays left of it. */
const LIGHTHOUSE_FRACTION = 0.13;
const MIN_HEIGHT = 250;

interface TodayHeroProps {
  illustration: IllustrationName;
  children: ReactNode;
}

/** Draws `children` on the sky. The picture grows with them, anchored at its bottom right. */
export function TodayHero({ illustration, children }: TodayHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();
  const windowWidth = useWindowDimensions().width;
  const [skyHeight, setSkyHeight] = useState(0);
  const seaHeight = Math.max(skyHeight / (1 - SEA_FRACTION), MIN_HEIGHT) - skyHeight;
  const pictureWidth = Math.max(windowWidth, (skyHeight + seaHeight) * PICTURE_ASPECT_RATIO);

  return (
    <View style={[styles.hero, { paddingBottom: seaHeight }]}>
      <Illustration name={illustration} style={[styles.picture, { width: pictureWidth }]} />
      <View
        onLayout={(event) => setSkyHeight(event.nativeEvent.layout.height)}
        style={[gutterStyle, { paddingTop: insets.top + HEADER_HEIGHT }]}
      >
        <ColorSchemeOverride value={illustrations[illustration].scheme}>
          <Column gap="xxs" style={styles.text}>
            {children}
          </Column>
        </ColorSchemeOverride>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', marginBottom: -HERO_OVERLAP },
  picture: { position: 'absolute', right: 0, bottom: 0, aspectRatio: PICTURE_ASPECT_RATIO },
  text: { paddingRight: `${LIGHTHOUSE_FRACTION * 100}%` },
});
