import { quotes } from './quotes';

test('has 120 quotes whose IDs equal their indexes', () => {
  expect(quotes.map((quote) => quote.id)).toEqual([...Array(120).keys()]);
});

test('has no duplicate text', () => {
  const texts = quotes.map((quote) => quote.text);

  expect(texts).toEqual([...new Set(texts)]);
});

test('has no text of more than 110 characters', () => {
  expect(quotes.filter((quote) => quote.text.length > 110)).toEqual([]);
});
