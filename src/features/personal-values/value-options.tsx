import type { ReactElement } from 'react';

import { values } from '../../content/values';
import { toggleItem } from '../../domain/collections';
import { MAX_PERSONAL_VALUE_COUNT } from '../../domain/personal-values';
import { useServices } from '../../services/services-context';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';

interface ValueOptionsProps {
  options: readonly string[];
  selectedLabels: readonly string[];
  onChange: (selectedLabels: string[]) => void;
}

function getDescription(label: string): string {
  return values.find((value) => value.label === label)?.description ?? 'In my own words';
}

export function ValueOptions({
  options,
  selectedLabels,
  onChange,
}: ValueOptionsProps): ReactElement {
  const { haptics } = useServices();
  const isFull = selectedLabels.length >= MAX_PERSONAL_VALUE_COUNT;

  function toggleLabel(label: string): void {
    haptics.playSelection();
    onChange(toggleItem(selectedLabels, label));
  }

  return (
    <Column gap="sm">
      {options.map((label) => (
        <OptionCard
          key={label}
          role="checkbox"
          label={label}
          description={getDescription(label)}
          isSelected={selectedLabels.includes(label)}
          isDisabled={isFull && !selectedLabels.includes(label)}
          onPress={() => toggleLabel(label)}
        />
      ))}
    </Column>
  );
}
