import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { PressableCard } from './card';
import { Icon, IconTile } from './icon';
import { Row } from './layout';
import { TitledText } from './titled-text';
import type { Tint } from './tokens';

interface LinkCardProps {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function LinkCard({ icon, tint, title, subtitle, onPress }: LinkCardProps): ReactElement {
  return (
    <PressableCard label={`${title}. ${subtitle}`} onPress={onPress}>
      <Row>
        <IconTile icon={icon} tint={tint} />
        <TitledText fill title={title} subtitle={subtitle} />
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Row>
    </PressableCard>
  );
}
