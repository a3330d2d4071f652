import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Skill } from '../../content/skills';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { useColors } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { PersonalValues, WithdrawalLink } from './skill-support';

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
  skill: Skill;
  footer: ReactNode;
  /** A new value scrolls back to the top. */
  scrollKey?: number;
  children: ReactNode;
}

export function SkillFrame({ skill, footer, scrollKey, children }: SkillFrameProps): ReactElement {
  // The link stays in view, except in a narrow layout, where it would cover the instruction.
  const isNarrow = useIsNarrowLayout();
  const withdrawalLink = <WithdrawalLink skillId={skill.id} />;
  return (
    <ScreenFrame
      backdrop={<GradientBackdrop />}
      footer={
        <>
          {!isNarrow && withdrawalLink}
          {footer}
        </>
      }
    >
      <ScreenHeader title={skill.title} exit="close" />
      <ScrollContent key={scrollKey} gap="lg">
        {children}
        <PersonalValues skillId={skill.id} />
        {isNarrow && withdrawalLink}
      </ScrollContent>
    </ScreenFrame>
  );
}
