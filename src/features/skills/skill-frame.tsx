import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { useColors } from '../../ui/theme';

function GradientBackdrop(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryMuted} />
            <Stop offset="0.9" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface SkillFrameProps {
  title: string;
  footer: ReactNode;
  /** A new value scrolls back to the top. */
  scrollKey?: number;
  children: ReactNode;
}

export function SkillFrame({ title, footer, scrollKey, children }: SkillFrameProps): ReactElement {
  return (
    <ScreenFrame backdrop={<GradientBackdrop />} footer={footer}>
      <ScreenHeader title={title} exit="close" />
      <ScrollContent key={scrollKey} gap="lg">
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}
