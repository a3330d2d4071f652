import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TextButton } from '../button';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { durationMs, maxFontScale, radius, size, spacing } from '../tokens';
import { useToast, VisibleToastContext } from './toast-provider';

/** Draws the visible toast. The top screen or sheet renders one, above its footer. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const toast = use(VisibleToastContext);
  const { hideToast } = useToast();
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <Animated.View entering={FadeIn.duration(durationMs.transition)} style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" size={20} />
      <Text
        role={isError ? 'alert' : 'status'}
        variant="secondary"
        color="background"
        maxFontSizeMultiplier={maxFontScale.display}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Row gap="none">
          <TextButton
            label={action.label}
            color="background"
            isUnderlined
            onPress={() => {
              hideToast(toast);
              action.onPress();
            }}
          />
          <IconButton
            icon={X}
            label="Dismiss"
            color="background"
            onPress={() => hideToast(toast)}
          />
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: size.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
