import { countCharacters, formatCount, trimOptionalText } from './text';

test.each([
  ['empty text', '', 0],
  ['spaces', 'a b ', 4],
  ['a line break', 'a\nb', 3],
  ['a CRLF line break', 'a\r\nb', 3],
  ['a combining accent', 'Cafe\u0301', 4],
  ['an emoji', '🙂', 1],
  ['a skin tone', '👍🏽', 1],
  ['a variation selector', '❤️', 1],
  ['a joined emoji', '👨‍👩‍👧', 1],
  ['two flags', '🇬🇧🇮🇪', 2],
  ['a tag sequence', '🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}', 1],
])('counts the characters of %s', (_, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

test('uses an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test.each([
  [' Sam ', 'Sam'],
  [' \n\t', undefined],
  [undefined, undefined],
])('trims optional text %j to %j', (text, expected) => {
  expect(trimOptionalText(text)).toBe(expected);
});
