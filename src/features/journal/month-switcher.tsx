import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMonths } from '../../domain/by-month';
import { addMonths, formatMonth, getMonthKey } from '../../domain/dates';
import { useStoreState } from '../../store/store-context';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { maxFontScale, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { MonthSheet } from './month-sheet';

interface MonthSwitcherProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentMonth = getMonthKey(currentDate);
  const title = formatMonth(month, currentDate);
  useAnnouncement(title);

  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        isRepeatable
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        role="button"
        label={`${title}, choose a month`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <Text variant="title" align="center" maxFontSizeMultiplier={maxFontScale.display}>
          {title}
        </Text>
        <Icon icon={ChevronDown} color="textMuted" size={size.smallIcon} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        isRepeatable
        isDisabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          months={[...new Set([...getMonths(moodEntries), month, currentMonth])].sort()}
          selectedMonth={month}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(selectedMonth) => {
            setIsSheetOpen(false);
            onChange(selectedMonth);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
  },
});
