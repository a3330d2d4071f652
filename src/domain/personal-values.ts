import { RuleError } from './rule-error';
import { trimTextList } from './text';

export const MAX_PERSONAL_VALUE_COUNT = 5;
export const MAX_PERSONAL_VALUE_LENGTH = 30;

/** Ignores case and keeps the first spelling. */
function removeDuplicates(labels: readonly string[]): string[] {
  const keys = labels.map((label) => label.toLowerCase());
  return labels.filter((label, index) => keys.indexOf(label.toLowerCase()) === index);
}

export function buildPersonalValues(labels: readonly string[]): string[] {
  const values = removeDuplicates(trimTextList(labels));
  if (values.length > MAX_PERSONAL_VALUE_COUNT) {
    throw new RuleError(
      'personal_value_limit',
      `at most ${MAX_PERSONAL_VALUE_COUNT} personal values are allowed, got ${values.length}`,
    );
  }
  return values;
}

/** Returns the spelling that `label` has in `options`, ignoring case, or else `label` itself. */
export function resolveValueLabel(label: string, options: readonly string[]): string {
  return options.find((option) => option.toLowerCase() === label.toLowerCase()) ?? label;
}

/** Returns the values to choose from, led by the user's own. */
export function getValueLinkOptions(
  personalValues: readonly string[],
  suggestedLabels: readonly string[],
): string[] {
  return removeDuplicates([...personalValues, ...suggestedLabels]);
}
