import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { createContext, use, type ReactElement } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { maxFontScale, radius, size, spacing } from './tokens';
import { Touchable } from './touchable';

/** Holds the function that opens the Crisis screen. */
export const HelpContext = createContext<(() => void) | undefined>(undefined);

export function HelpButton(): ReactElement {
  const styles = useStyles();
  const openHelp = use(HelpContext);
  if (!openHelp) throw new Error('HelpButton requires a HelpContext provider');
  return (
    <Touchable role="button" label="Get help" onPress={openHelp} hitSlop={2} style={styles.button}>
      <Icon icon={LifeBuoy} color="onDangerMuted" size={size.smallIcon} />
      <Text variant="label" color="onDangerMuted" maxFontSizeMultiplier={maxFontScale.bar}>
        Get help
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.dangerMuted,
  },
}));
