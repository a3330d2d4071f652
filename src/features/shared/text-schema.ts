import { z } from 'zod';

import { countCharacters, formatNumber } from '../../domain/text';

/** Trimmed text of at most `maxLength` characters, counted as `formatLengthCounter` counts them. */
export function createTextSchema(maxLength: number): z.ZodString {
  const message = `Please keep this to ${formatNumber(maxLength)} characters or fewer.`;
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, message);
}

/** "45 / 1,000" */
export function formatLengthCounter(text: string, maxLength: number): string {
  return `${formatNumber(countCharacters(text.trim()))} / ${formatNumber(maxLength)}`;
}
