import { distance } from 'fastest-levenshtein';

function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[a-z']+/g) ?? []
  );
}

/** Returns (substitutions + deletions + insertions) ÷ the word count of `expectedText`. */
export function calculateWordErrorRate(expectedText: string, actualText: string): number {
  const expectedWords = splitWords(expectedText);
  const actualWords = splitWords(actualText);
  // distance() compares characters, so each distinct word is encoded as one character.
  const vocabulary = [...expectedWords, ...actualWords];
  const encodeWords = (words: string[]): string =>
    String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)));
  return distance(encodeWords(expectedWords), encodeWords(actualWords)) / expectedWords.length;
}
