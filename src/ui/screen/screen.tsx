import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing, type Spacing } from '../tokens';
import { useGutterStyle } from './content-style';
import { ScreenFrame } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollContent } from './scroll-content';

interface ScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  gap?: Spacing;
  /** A new value scrolls back to the top, such as on the next step of a flow. */
  scrollKey?: string | number;
  children: ReactNode;
}

/** A header, scrolling content and an optional footer. */
export function Screen({
  footer,
  gap,
  scrollKey,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScreenHeader {...headerProps} />
      <ScrollContent key={scrollKey} gap={gap}>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

interface TabScreenProps {
  title: string;
  /** Stays visible below the title. */
  controls?: ReactNode;
  /** A `ScrollContent` or a virtualised list. */
  children: ReactNode;
}

export function TabScreen({ title, controls, children }: TabScreenProps): ReactElement {
  const gutterStyle = useGutterStyle();
  return (
    <ScreenFrame>
      <ScreenHeader title={title} titleVariant="display" exit="none" />
      {controls && <View style={[gutterStyle, { paddingVertical: spacing.sm }]}>{controls}</View>}
      {children}
    </ScreenFrame>
  );
}
