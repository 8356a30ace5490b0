import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { isEqualValue } from '@/lib/edits/changed-fields';
import type { Project } from '@/lib/model/types';
import { listScopeChoices, type Scope, type ScopeChoice } from '@/lib/reports/look-ahead/scopes';
import { foldText } from '@/lib/text/fold-text';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

const MIN_SEARCHABLE_COUNT = 12;

interface ScopeListProps {
  choices: ScopeChoice[];
  scope: Scope;
  onSelect(scope: Scope): void;
}

function ScopeList({ choices, scope, onSelect }: ScopeListProps): ReactNode {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const matches =
    query === ''
      ? choices
      : choices.filter(({ label, category = '' }) => foldText(`${label} ${category}`).includes(foldedQuery));
  return (
    <>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      <BottomSheetFlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.hint}>
            No resource or field value has that name.
          </AppText>
        }
        renderItem={({ item }: ListRenderItemInfo<ScopeChoice>) => (
          <ListRow
            title={item.label}
            value={item.category}
            role="radio"
            isChecked={isEqualValue(item.scope, scope)}
            onPress={() => onSelect(item.scope)}
          />
        )}
      />
    </>
  );
}

interface ScopeSheetProps extends Omit<ScopeListProps, 'choices'> {
  project: Project;
  onClose(): void;
}

export function ScopeSheet({ project, onClose, ...listProps }: ScopeSheetProps): ReactNode {
  const choices = useMemo(() => listScopeChoices(project), [project]);
  return (
    <Sheet title="Look ahead for" contentHeight={choices.length * (sizes.row + 1)} hasOwnScroll onClose={onClose}>
      <ScopeList choices={choices} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hint: { padding: spacing.xl, textAlign: 'center' },
});
