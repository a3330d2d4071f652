// In "+44 (0)20 …" the zero is the trunk prefix, which is not dialled after a country code.
const TRUNK_PREFIX_PATTERN = /^((?:\+|00)\d{1,3})\(0\)/;
// Spaces, and the invisible direction marks around a number that is pasted from Contacts.
const INVISIBLE_PATTERN = /[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const PUNCTUATION_PATTERN = /[()[\]./\u2010-\u2015\u2212-]/g;
// From a short code such as 111 up to 15 digits after an international prefix such as 011.
const DIALLABLE_PATTERN = /^\+?\d{3,18}$/;

/** Returns the digits and any leading "+", or `undefined` if `text` is not a phone number. */
export function parsePhoneNumber(text: string): string | undefined {
  const number = text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(PUNCTUATION_PATTERN, '');
  return DIALLABLE_PATTERN.test(number) ? number : undefined;
}
