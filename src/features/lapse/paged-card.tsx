import { Fragment, useState, type ReactElement } from 'react';

import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/list';

const PAGE_SIZE = 5;

interface PagedCardProps<Item> {
  /** Oldest first. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Shows `items` from the newest, a page at a time. */
export function PagedCard<Item>({ items, renderItem }: PagedCardProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = items.slice(-visibleCount).reverse();
  return (
    <Card>
      {visibleItems.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Card>
  );
}
