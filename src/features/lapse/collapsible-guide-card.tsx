import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EmergencyGuide } from '../../content/safety-facts';
import { BulletList } from '../../ui/bullet-list';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Always shows the signs. The steps expand, so that the other risks stay in view. */
export function CollapsibleGuideCard({ guide }: { guide: EmergencyGuide }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card gap="xs">
      <Text role="heading" variant="heading">
        {guide.title}
      </Text>
      <Text variant="secondary">{guide.signs.join('. ')}.</Text>
      <Touchable
        role="button"
        label={`What to do, ${guide.title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.toggle, !isExpanded && styles.collapsedToggle]}
      >
        <Text variant="label" color="primary">
          What to do
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={size.smallIcon} />
      </Touchable>
      {isExpanded && (
        <Column>
          <BulletList items={guide.steps} isNumbered markerColor="danger" />
          <Notice message={guide.note} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.minTouchTarget,
    marginTop: -spacing.xs,
  },
  collapsedToggle: { marginBottom: -spacing.md },
});
