import quoteData from './data/quotes.json';

interface Quote {
  id: number;
  text: string;
}

export const quotes: readonly Quote[] = quoteData;
