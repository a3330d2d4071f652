import { use, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ReportTapContext } from './double-tap-shield';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: Role;
  label: string;
  onPress: () => void;
  /** Set this on a control that people press several times in a row, such as a skip button. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a role and a name, and shows that it is pressed. */
export function Touchable({
  role,
  label,
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const reportTap = use(ReportTapContext);

  function handlePress(event?: GestureResponderEvent): void {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) reportTap?.({ pageX, pageY });
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      // iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
      aria-valuetext={Platform.OS === 'ios' && role === 'tab' ? 'tab' : undefined}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] } });
