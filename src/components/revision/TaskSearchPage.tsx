import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@/lib/model/types';
import { normalizeName } from '@/lib/revision/resemblance';
import { spacing } from '@/theme';

import { Header } from '../common/Header';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { useBackHandler } from '../common/use-back-handler';
import { VirtualList } from '../common/VirtualList';

interface TaskSearchPageProps {
  title: string;
  tasks: readonly Task[];
  /** Rows above the tasks. */
  header?: ReactElement;
  renderTask(task: Task): ReactElement;
  onBack(): void;
}

export function TaskSearchPage({ title, tasks, header, renderTask, onBack }: TaskSearchPageProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const searchText = normalizeName(useDeferredValue(typedText));
  const foundTasks = useMemo(
    () => tasks.filter(({ name }) => searchText === '' || normalizeName(name).includes(searchText)),
    [tasks, searchText],
  );
  useBackHandler(onBack);
  return (
    <Screen header={<Header title={title} onLeave={onBack} />}>
      <View style={styles.search}>
        <SearchField label="Search tasks" value={typedText} onChangeText={setTypedText} />
      </View>
      <VirtualList
        data={foundTasks}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderTask(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListRow title="No tasks found" titleColor="textSecondary" />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
