import type { ReactElement } from 'react';

import { safetyFacts } from '../../content/safety-facts';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { radius, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { CrisisSection } from '../shared/routes';

export const GUIDE_SECTIONS: CrisisSection[] = ['overdose', 'withdrawal'];

const GUIDE_LABELS: Record<CrisisSection, string> = {
  overdose: 'Overdose',
  withdrawal: 'Withdrawal',
};

interface ShortcutProps {
  label: string;
  accessibleName: string;
  /** Undefined for a shortcut that opens another screen. */
  isExpanded?: boolean;
  onPress: () => void;
}

function Shortcut({ label, accessibleName, isExpanded, onPress }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={accessibleName}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.shortcut, isExpanded && styles.expanded]}
    >
      <Text variant="label" color={isExpanded ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CrisisShortcutsProps {
  expandedSection: CrisisSection | undefined;
  onExpandedSectionChange: (section: CrisisSection | undefined) => void;
  onOpenUrgeSkill?: () => void;
}

/** Gives one-tap access to the content that is several pages below the helplines. */
export function CrisisShortcuts({
  expandedSection,
  onExpandedSectionChange,
  onOpenUrgeSkill,
}: CrisisShortcutsProps): ReactElement {
  return (
    <Row wrap gap="sm">
      {GUIDE_SECTIONS.map((section) => (
        <Shortcut
          key={section}
          label={GUIDE_LABELS[section]}
          accessibleName={safetyFacts[section].title}
          isExpanded={section === expandedSection}
          onPress={() => onExpandedSectionChange(section === expandedSection ? undefined : section)}
        />
      ))}
      {onOpenUrgeSkill && (
        <Shortcut label="Urge" accessibleName="Help with an urge" onPress={onOpenUrgeSkill} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  expanded: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
