import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '../../ui/illustration';
import { illustrations } from '../../ui/illustration-sources';
import { Column } from '../../ui/layout';
import { useGutterStyle } from '../../ui/screen/content-style';
import { HeaderHeightContext } from '../../ui/screen/hero-screen';
import { ColorSchemeContext } from '../../ui/theme';
import type { TodayIllustration } from './time-of-day';

/** The top edge of each picture. It continues the sky when long text makes the hero taller. */
const SKY_COLORS: Record<TodayIllustration, string> = {
  today_morning: '#BFE1E6',
  today_afternoon: '#9ED3EA',
  today_evening: '#26285A',
  today_night: '#0C1B2F',
};

const PICTURE_ASPECT_RATIO = 4 / 3;
const MIN_PICTURE_WIDTH = 440;
const SKY_HEIGHT = 100;

// Fractions of the picture's width. Text stays above the sea and left of the lighthouse.
const SEA_HEIGHT_FRACTION = 0.29;
const LIGHTHOUSE_WIDTH_FRACTION = 0.11;

const CARD_OVERLAP = 34;

interface TodayHeroProps {
  illustration: TodayIllustration;
  children: ReactNode;
}

/** Draws `children` on the sky of a picture that is anchored at its bottom right. */
export function TodayHero({ illustration, children }: TodayHeroProps): ReactElement {
  const gutterStyle = useGutterStyle();
  const pictureWidth = Math.max(useWindowDimensions().width, MIN_PICTURE_WIDTH);
  const heroStyle = {
    paddingTop: use(HeaderHeightContext),
    paddingBottom: pictureWidth * SEA_HEIGHT_FRACTION,
    backgroundColor: SKY_COLORS[illustration],
  };
  const textStyle = {
    minHeight: SKY_HEIGHT,
    paddingRight: pictureWidth * LIGHTHOUSE_WIDTH_FRACTION,
  };

  return (
    <View style={[styles.hero, heroStyle]}>
      <Illustration name={illustration} style={[styles.picture, { width: pictureWidth }]} />
      <View style={gutterStyle}>
        <ColorSchemeContext value={illustrations[illustration].scheme}>
          <Column gap="xxs" style={textStyle}>
            {children}
          </Column>
        </ColorSchemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', marginBottom: -CARD_OVERLAP },
  picture: { position: 'absolute', right: 0, bottom: 0, aspectRatio: PICTURE_ASPECT_RATIO },
});
