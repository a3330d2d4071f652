import { readScripts } from './exercise-files';

test('reads only the named scripts', () => {
  expect(readScripts(['driving-the-bus']).map(({ id }) => id)).toEqual(['driving-the-bus']);
});

test('rejects an unknown exercise ID', () => {
  expect(() => readScripts(['driving-the-car'])).toThrow('Unknown exercise ID "driving-the-car"');
});
