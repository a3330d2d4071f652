import { use, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing, type Spacing } from '../tokens';
import { useContentStyle } from './content-style';
import { FooterHeightContext } from './screen-frame';

/** A scroll view that keeps the focused field above the keyboard and the footer. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      {...props}
    />
  );
}

interface ScrollContentProps {
  gap?: Spacing;
  children: ReactNode;
}

export function ScrollContent({ gap = 'md', children }: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle(use(FooterHeightContext) > 0);
  return (
    <FormScrollView contentContainerStyle={[contentStyle, { gap: spacing[gap] }]}>
      {children}
    </FormScrollView>
  );
}
