import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { collectTexts, splitParagraphs, splitSentences, splitWords } from '../../test/prose';

const DATA_DIRECTORY = path.join(__dirname, 'data');

// Questionnaires and crisis contacts are third-party wording, so the voice rules do not apply.
const THIRD_PARTY_FILE_PATTERN = /^(questionnaires[\\/]|crisis-contacts\.json)/;
const BANNED_WORD_PATTERN = /\b(clean|dirty|addicts?|alcoholics?|abus(e[drs]?|ers|ing)|failed)\b/i;
// Emergency numbers have three digits, so any run of three or more digits is rejected.
const PHONE_NUMBER_PATTERN = /\d([ -]?\d){2,}/;

const fileNames = readdirSync(DATA_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (fileName) => fileName.endsWith('.json') && !THIRD_PARTY_FILE_PATTERN.test(fileName),
);

// Exercise lines are spoken, so they have no paragraphs.
const proseFileNames = fileNames.filter((fileName) => !fileName.startsWith('exercises'));

function readTexts(fileName: string) {
  return collectTexts(JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')));
}

test.each(proseFileNames)('%s has no paragraph of more than three sentences', (fileName) => {
  const paragraphs = readTexts(fileName).flatMap(splitParagraphs);

  expect(paragraphs.filter((paragraph) => splitSentences(paragraph).length > 3)).toEqual([]);
});

describe.each(fileNames)('%s', (fileName) => {
  const texts = readTexts(fileName);

  test('has no sentence of more than 20 words', () => {
    const sentences = texts.flatMap(splitSentences);

    expect(sentences.filter((sentence) => splitWords(sentence).length > 20)).toEqual([]);
  });

  test('has no banned word', () => {
    expect(texts.filter((text) => BANNED_WORD_PATTERN.test(text))).toEqual([]);
  });

  test('has no phone number', () => {
    expect(texts.filter((text) => PHONE_NUMBER_PATTERN.test(text))).toEqual([]);
  });

  test('has no straight apostrophe or quotation mark', () => {
    expect(texts.filter((text) => /['"]/.test(text))).toEqual([]);
  });

  test('has no empty or untrimmed text', () => {
    expect(texts.filter((text) => text === '' || text !== text.trim())).toEqual([]);
  });
});
