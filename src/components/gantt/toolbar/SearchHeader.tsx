import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button } from '../../common/Button';
import { SearchField } from '../../common/SearchField';
import { useBackHandler } from '../../common/use-back-handler';
import { useSearchText } from './use-search-text';

/** Replaces the project header while the user types a search. Closing it keeps the search, as a chip. */
export function SearchHeader({ onClose }: { onClose(): void }): ReactNode {
  const [searchText, changeSearchText] = useSearchText();
  useBackHandler(onClose);
  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField
          label="Search tasks"
          placeholder="Name, WBS, code or notes"
          value={searchText}
          onChangeText={changeSearchText}
          onSubmitEditing={onClose}
          autoFocus
        />
      </View>
      <Button label="Done" variant="plain" isCompact onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  field: { flex: 1 },
});
