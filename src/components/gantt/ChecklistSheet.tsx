import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { sizes } from '@/theme';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export interface ChecklistItem<Id extends string = string> {
  id: Id;
  name: string;
  subtitle?: string;
}

interface ChecklistSheetProps<Id extends string> {
  title: string;
  items: readonly ChecklistItem<Id>[];
  checkedIds: readonly Id[];
  /** `radio` when one item at most can be checked. */
  role?: 'checkbox' | 'radio';
  onToggle(id: Id): void;
  onClose(): void;
}

/** A virtualized list of choices, each of which applies at once. */
export function ChecklistSheet<Id extends string>(props: ChecklistSheetProps<Id>): ReactNode {
  const { title, items, checkedIds, role = 'checkbox', onToggle, onClose } = props;
  return (
    <Sheet
      title={title}
      accessory={<Button label="Done" variant="plain" onPress={onClose} />}
      contentHeight={items.length * (sizes.row + 1)}
      hasOwnScroll
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={items}
        extraData={checkedIds}
        keyExtractor={({ id }: ChecklistItem<Id>) => id}
        renderItem={({ item: { id, name, subtitle } }: { item: ChecklistItem<Id> }) => (
          <ListRow
            role={role}
            title={name}
            subtitle={subtitle}
            isChecked={checkedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        )}
      />
    </Sheet>
  );
}
