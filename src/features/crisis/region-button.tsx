import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { maxFontScale, radius, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface RegionButtonProps {
  regionName: string;
  onPress: () => void;
}

export function RegionButton({ regionName, onPress }: RegionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={`Region, ${regionName}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={MapPin} size={16} />
      <Text variant="label" maxFontSizeMultiplier={maxFontScale.bar}>
        {regionName}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
