import type { ReactElement } from 'react';

import { quotes } from '../../content/quotes';
import { getDailyQuoteIndex } from '../../domain/daily-quote';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function useDailyQuote(): string | undefined {
  const { currentDate } = useStoreState();
  return quotes[getDailyQuoteIndex(currentDate, quotes.length)]?.text;
}

export function DailyQuoteCard(): ReactElement {
  const quote = useDailyQuote();
  return (
    <Card tint="accent" gap="xs">
      <Text variant="caption" color="onAccentMuted">
        A thought for today
      </Text>
      <Text variant="quote">{quote}</Text>
    </Card>
  );
}
