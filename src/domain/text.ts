import { RuleError } from './rule-error';

// Hermes lacks Intl.Segmenter. One match is a line break, a flag, or a code point together with
// its accents, skin tone, tag sequence and joined emoji.
const CHARACTER_PATTERN =
  /\r\n|\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gsu;

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** Counts characters as a reader sees them: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}

/** "1,000" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day" or "1,200 days" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Returns `undefined` for blank text, so that an optional field is not stored empty. */
export function trimOptionalText(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

export function trimRequiredText(text: string, fieldName: string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new RuleError('blank_text', `${fieldName} must not be blank`);
  return trimmedText;
}

/** Trims each item and drops the blank ones. */
export function trimTextList(items: readonly string[]): string[] {
  return items.map((item) => item.trim()).filter((item) => item !== '');
}
