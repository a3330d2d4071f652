import { crisisRegions, getCrisisRegion } from './crisis-regions';

test.each([
  ['GB', '999'],
  ['IE', '112'],
  ['US', '911'],
  ['CA', '911'],
  ['AU', '000'],
  ['NZ', '111'],
  ['other', '112'],
])('region %s has the emergency number %s', (code, number) => {
  expect(getCrisisRegion(code)).toMatchObject({
    code,
    contacts: expect.arrayContaining([expect.objectContaining({ kind: 'emergency', number })]),
  });
});

test.each(['FR', '', undefined])('returns the other region for the code %p', (code) => {
  expect(getCrisisRegion(code).code).toBe('other');
});

test('has unique region codes', () => {
  const codes = crisisRegions.map((region) => region.code);

  expect(codes).toEqual([...new Set(codes)]);
});

describe.each(crisisRegions)('$code', ({ contacts, note }) => {
  const kinds = contacts.map((contact) => contact.kind);

  test('lists the emergency call first', () => {
    expect(contacts[0]).toMatchObject({ kind: 'emergency', method: 'call' });
  });

  test('has only digits, spaces and hyphens in its numbers', () => {
    expect(contacts.filter((contact) => !/^\d[\d -]+\d$/.test(contact.number))).toEqual([]);
  });

  test('has a line or a note for urgent health advice', () => {
    expect(kinds.includes('urgent_advice') || note?.includes('urgent')).toBe(true);
  });
});

test('has a listening line in every country', () => {
  const regionsWithoutLine = crisisRegions.filter(({ contacts }) =>
    contacts.every((contact) => contact.kind !== 'listening'),
  );

  expect(regionsWithoutLine.map((region) => region.code)).toEqual(['other']);
});
