import { values } from './values';

test('has no duplicate label', () => {
  const labels = values.map((value) => value.label);

  expect(labels).toEqual([...new Set(labels)]);
});

test('has a description for every value', () => {
  expect(values.filter((value) => !value.description)).toEqual([]);
});
