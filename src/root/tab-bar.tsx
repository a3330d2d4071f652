import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Route from 'lucide-react-native/icons/route';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabParamList } from '../features/shared/routes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { maxFontScale, radius, size, spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sunrise,
  Sessions: Route,
  Tools: Anchor,
  Progress: Sprout,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={TAB_ICONS[name as keyof TabParamList]} color={color} />
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={maxFontScale.bar}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.maxContentWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryMuted },
}));
