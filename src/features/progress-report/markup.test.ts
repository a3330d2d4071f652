import { markup } from './markup';

test('escapes an interpolated string', () => {
  expect(markup`<p>${`<b a="1" b='2'>&`}</p>`.source).toBe(
    '<p>&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;</p>',
  );
});

test('inserts nested templates without escaping them again', () => {
  const items = ['a&b', 'c'].map((text) => markup`<li>${text}</li>`);
  expect(markup`<ul>${items}</ul>`.source).toBe('<ul><li>a&amp;b</li><li>c</li></ul>');
});

test.each([
  [undefined, ''],
  [0, '0'],
])('renders %s as "%s"', (value, expectedSource) => {
  expect(markup`${value}`.source).toBe(expectedSource);
});
