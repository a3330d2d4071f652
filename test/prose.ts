import fleschKincaid from 'flesch-kincaid';
import countSyllables from 'syllable';

/** Content fields that hold identifiers or enum values, which the user never reads. */
const IDENTIFIER_KEYS = new Set([
  'audioFile',
  'group',
  'icon',
  'id',
  'illustration',
  'links',
  'narration',
  'refId',
  'tint',
  'tone',
  'type',
]);

/** Returns every user-facing string in a JSON value, at any depth. */
export function collectTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value)
    .filter(([key]) => !IDENTIFIER_KEYS.has(key))
    .flatMap(([, child]) => collectTexts(child));
}

/** A heading and each list item count as a paragraph. */
export function splitParagraphs(text: string): string[] {
  return text.split(/\n+/);
}

/** A sentence ends at a line break, or at end punctuation followed by a capital letter or digit. */
export function splitSentences(text: string): string[] {
  return text.split(/\n+|(?<=[.?!…][”’)]?) +(?=[“‘(]?[A-Z\d])/);
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\d][\p{L}\d’-]*/gu) ?? [];
}

export function calculateFleschKincaidGrade(text: string): number {
  const words = splitWords(text);
  return fleschKincaid({
    sentence: splitSentences(text).length,
    word: words.length,
    syllable: words.reduce((total, word) => total + countSyllables(word), 0),
  });
}
