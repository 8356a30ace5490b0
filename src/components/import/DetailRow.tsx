import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';

import { sizes } from '@/theme';

import { ListRow, type ListRowProps } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface DetailRowProps<Item> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  items: readonly Item[];
  describeItem(item: Item): Pick<ListRowProps, 'title' | 'subtitle'>;
}

const ITEM_HEIGHT = sizes.row + 12;

/** A row that opens a sheet of the items that it counts. */
export function DetailRow<Item>({ items, describeItem, ...rowProps }: DetailRowProps<Item>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return <ListRow {...rowProps} />;
  return (
    <>
      <ListRow {...rowProps} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={rowProps.title}
          subtitle={rowProps.subtitle}
          contentHeight={(items.length + 0.5) * ITEM_HEIGHT}
          hasOwnScroll
          onClose={() => setIsOpen(false)}
        >
          <BottomSheetFlatList
            data={items}
            renderItem={({ item }: { item: Item }) => <ListRow {...describeItem(item)} />}
          />
        </Sheet>
      )}
    </>
  );
}
