import { describeResource } from '@/lib/analysis/resource-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTaskAssignments } from '@/lib/model/assignment-index';
import { createResource } from '@/lib/model/records';
import type { Resource } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Header } from '../common/Header';
import { RESOURCE_TYPE_ICONS } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { useResourceSearch } from './use-resource-search';

interface ResourcePickerPageProps {
  taskId: string;
  /** Receives a resource of the project, or a new one that is not saved yet. */
  onPick(resource: Resource): void;
}

export function ResourcePickerPage({ taskId, onPick }: ResourcePickerPageProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const { createId } = useServices();
  const { searchText, setSearchText, matches } = useResourceSearch(project.resources);
  const assignedIds = new Set(getTaskAssignments(project, taskId).map(({ resourceId }) => resourceId));
  const newName = searchText.trim();

  function renderRow({ item: resource }: { item: Resource }): ReactElement {
    const isAssigned = assignedIds.has(resource.id);
    return (
      <ListRow
        title={resource.name}
        subtitle={isAssigned ? 'Already assigned' : describeResource(resource, project.currency, format)}
        icon={RESOURCE_TYPE_ICONS[resource.type]}
        isDisabled={isAssigned}
        onPress={() => onPick(resource)}
      />
    );
  }

  return (
    <Screen header={<Header title="Assign a resource" leaveButton="close" />}>
      <View style={styles.search}>
        <SearchField label="Search resources" value={searchText} onChangeText={setSearchText} />
      </View>
      <ListRow
        title={newName === '' ? 'New resource' : `New resource “${newName}”`}
        titleColor="accent"
        icon="add"
        onPress={() => onPick(createResource({ id: createId(), name: newName }))}
      />
      <VirtualList
        data={matches}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
