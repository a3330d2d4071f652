import type { ReactElement } from 'react';

import { crisisRegions } from '../../content/crisis-regions';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Sheet } from '../../ui/sheet/sheet';

interface RegionSheetProps {
  selectedCode: string;
  onSelect: (regionCode: string) => void;
  onHelp?: () => void;
  onClose: () => void;
}

export function RegionSheet({
  selectedCode,
  onSelect,
  onHelp,
  onClose,
}: RegionSheetProps): ReactElement {
  return (
    <Sheet title="Region" subtitle="For crisis numbers" onHelp={onHelp} onClose={onClose}>
      <Column role="radiogroup" aria-label="Region" gap="none">
        {crisisRegions.map(({ code, name }) => (
          <OptionCard
            key={code}
            label={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
