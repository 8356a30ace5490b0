import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { foldText } from '@/lib/text/fold-text';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

/** A shorter list has no search field, unless it can create an item. */
const MIN_SEARCHABLE_COUNT = 9;
const MIN_ROW_COUNT = 4;
const ROW_HEIGHT = sizes.row + 10;

export interface PickerItem extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'value' | 'hasChevron'> {
  key: string;
  onPress(): void;
}

interface PickerSheetProps {
  title: string;
  subtitle?: string;
  searchLabel: string;
  items: readonly PickerItem[];
  /** Shown while no row is. */
  emptyText?: string;
  /** Returns a last row for search text that is no item's title. */
  createItem?(name: string): PickerItem;
  onClose(): void;
}

/** A virtualized, searchable list from which the user picks one item. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  const {
    title,
    subtitle,
    searchLabel,
    items,
    emptyText = 'Nothing matches your search.',
    createItem,
    onClose,
  } = props;
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();
  const foldedName = foldText(name);
  const matches = items.filter((item) => foldText(item.title).includes(foldedName));
  const isNewName = name !== '' && matches.every((item) => foldText(item.title) !== foldedName);
  const isSearchable = createItem !== undefined || items.length >= MIN_SEARCHABLE_COUNT;

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      contentHeight={Math.max(MIN_ROW_COUNT, items.length + Number(isSearchable)) * ROW_HEIGHT}
      hasOwnScroll
      onClose={onClose}
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <BottomSheetFlatList
        data={createItem && isNewName ? [...matches, createItem(name)] : matches}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { key, ...rowProps } }: { item: PickerItem }) => <ListRow {...rowProps} />}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.empty}>
            {emptyText}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
