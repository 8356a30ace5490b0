import { useState, type ReactNode } from 'react';

import { ListRow } from './ListRow';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow(item: Item): ReactNode;
}

/** Rows inside a scrolling page. A long list starts short, and grows through a "Show more" row. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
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
