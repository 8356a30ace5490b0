import { useState, type ReactNode } from 'react';

import { ListRow } from './ListRow';

const PAGE_ROW_COUNT = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  initialRowCount?: number;
  /** Returns an element with a key. */
  renderRow(item: Item): ReactNode;
}

/** Rows inside a scrolling page. A long list is truncated, and a "Show more" row extends it. */
export function PagedRows<Item>({ items, initialRowCount = 8, renderRow }: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${Math.min(hiddenCount, PAGE_ROW_COUNT)} more`}
          titleColor="accent"
          icon="chevron-down"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
