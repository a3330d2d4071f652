import { curveLinearClosed, lineRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MilestoneDefinition } from '../../domain/milestones';
import { pluralizeNoun } from '../../domain/text';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { colorsByScheme, moodColors } from '../../ui/tokens';
import { MILESTONE_KINDS } from './milestone-kinds';

/** Three of this size fit a card at 320 points. */
export const BADGE_SIZE = 84;

// The outline is centred on the origin of a 100-unit box.
const LOBE_COUNT = 12;
const OUTLINE_RADIUS = 47;
const LOBE_DEPTH = 2.6;
const OUTLINE_POINT_COUNT = 144;
const DISC_RADIUS = 36;
const HIGHLIGHT_COLOR = colorsByScheme.light.surface;

const OUTLINE_PATH = lineRadial().curve(curveLinearClosed)(
  Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    return [angle, OUTLINE_RADIUS + LOBE_DEPTH * Math.cos(LOBE_COUNT * angle)];
  }),
);

// Font sizes, as fractions of the rosette's size.
const NUMBER_FRACTION = 0.3;
const UNIT_FRACTION = 0.105;
/** Raises the text to where the disc is wide enough for the longest unit. */
const BOTTOM_PADDING_FRACTION = 0.05;

interface RosetteProps {
  milestone: MilestoneDefinition;
  isEarned: boolean;
  size: number;
}

/** Decorative: the caller supplies the name and state of the milestone. */
export function Rosette({ milestone, isEarned, size }: RosetteProps): ReactElement {
  const colors = useColors();
  const { unit, color } = MILESTONE_KINDS[milestone.kind];
  const textColor = isEarned ? moodColors.face : colors.textMuted;
  const numberSize = size * NUMBER_FRACTION;
  const unitSize = size * UNIT_FRACTION;
  return (
    <View
      aria-hidden
      style={[
        styles.rosette,
        { width: size, height: size, paddingBottom: size * BOTTOM_PADDING_FRACTION },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Path d={OUTLINE_PATH ?? ''} fill={isEarned ? color : colors.surfaceMuted} />
          {isEarned ? (
            <Circle
              r={DISC_RADIUS}
              fill={HIGHLIGHT_COLOR}
              fillOpacity={0.32}
              stroke={HIGHLIGHT_COLOR}
              strokeWidth={1.6}
            />
          ) : (
            <Circle
              r={DISC_RADIUS}
              fill="none"
              stroke={colors.borderStrong}
              strokeWidth={1.4}
              strokeDasharray="3 3.28"
            />
          )}
        </Svg>
      </View>
      <Text
        variant="display"
        maxFontSizeMultiplier={1}
        style={{ color: textColor, fontSize: numberSize, lineHeight: numberSize * 1.15 }}
      >
        {milestone.threshold}
      </Text>
      <Text
        variant="heading"
        maxFontSizeMultiplier={1}
        style={{ color: textColor, fontSize: unitSize, lineHeight: unitSize * 1.25 }}
      >
        {pluralizeNoun(milestone.threshold, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ rosette: { alignItems: 'center', justifyContent: 'center' } });
