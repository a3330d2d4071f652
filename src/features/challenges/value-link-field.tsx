import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { values } from '../../content/values';
import { getValueLinkOptions } from '../../domain/personal-values';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import type { ChallengeFormValues } from './challenge-form-schema';

const LABEL = 'What is it for?';
const COLLAPSED_OPTION_COUNT = 6;

export function ValueLinkField({
  control,
}: {
  control: Control<ChallengeFormValues>;
}): ReactElement {
  const { personalValues } = useStoreState();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'valueLink' });
  const [initialValue] = useState(value);
  const [isExpanded, setIsExpanded] = useState(false);

  const allOptions = getValueLinkOptions(
    personalValues,
    values.map(({ label }) => label),
  );
  const listedOptions = isExpanded ? allOptions : allOptions.slice(0, COLLAPSED_OPTION_COUNT);
  // The linked value may be beyond the collapsed list, or no longer a personal value.
  const options = [...new Set([...listedOptions, initialValue, value])].filter(Boolean);

  return (
    <Field label={LABEL} isOptional>
      <Row wrap gap="sm" role="radiogroup" aria-label={LABEL}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option === value ? '' : option)}
          />
        ))}
        {!isExpanded && (
          <TextButton
            label="More"
            accessibleName="More values"
            icon={ChevronDown}
            onPress={() => setIsExpanded(true)}
            style={{ paddingHorizontal: spacing.xs }}
          />
        )}
      </Row>
    </Field>
  );
}
