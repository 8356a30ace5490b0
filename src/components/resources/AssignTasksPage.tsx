import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWorkers } from '@/lib/analysis/agenda-text';
import { assignToTasks } from '@/lib/edits/assignments';
import { matchTasks } from '@/lib/gantt/match-tasks';
import { DEFAULT_ROW_QUERY } from '@/lib/gantt/row-query';
import { getResource, getTaskAssignments } from '@/lib/model/assignment-index';
import type { ResourceType } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { formatTaskTitle } from '../dependencies/link-text';
import { usePendingProject } from '../navigation/pending-edits';
import { useRecordEditor } from '../navigation/use-record-editor';
import { NoTasksState } from '../overview/NoTasksState';

const HINTS: Record<ResourceType, string> = {
  work: 'You can change the units on each task afterwards.',
  material: 'Each task gets a quantity of 1, which you can change there.',
  cost: 'Enter the amount on each task afterwards.',
};

interface AssignTasksPageProps {
  resourceId: string;
}

/** Assigns one resource to any number of tasks, in one undo step. */
export function AssignTasksPage({ resourceId }: AssignTasksPageProps): ReactNode {
  const project = useProject();
  const resource = getResource(usePendingProject(project), resourceId);
  const today = useToday();
  const { formatShortDayRange } = useDisplayFormat();
  const { createId } = useServices();
  const [checkedTaskIds, setCheckedTaskIds] = useState<string[]>([]);
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText).trim();
  const { applyAndClose } = useRecordEditor(checkedTaskIds.length > 0);
  const countText = formatCount(checkedTaskIds.length, 'task');

  const nodes = useMemo(() => {
    const matches = matchTasks(project, { ...DEFAULT_ROW_QUERY, searchText }, today);
    return getSchedule(project).tasks.filter(({ index, isSummary }) => matches[index] && !isSummary);
  }, [project, searchText, today]);

  function toggleTask(taskId: string): void {
    setCheckedTaskIds((ids) => (ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId]));
  }

  function saveAssignments(): void {
    applyAndClose(
      `assign ${resource.name} to ${countText}`,
      (savedProject) => assignToTasks(savedProject, resource, checkedTaskIds, createId),
      `Assigned ${resource.name} to ${countText}`,
    );
  }

  function renderRow({ item: { task, startDay, finishDay } }: { item: ScheduledTask }): ReactElement {
    const isAssigned = getTaskAssignments(project, task.id).some((assignment) => assignment.resourceId === resourceId);
    const staffText = isAssigned ? 'Already assigned' : describeWorkers(project, task.id);
    return (
      <ListRow
        title={formatTaskTitle(project, task.id)}
        subtitle={[formatShortDayRange(startDay, finishDay), staffText].filter(Boolean).join(' · ')}
        role="checkbox"
        isChecked={isAssigned || checkedTaskIds.includes(task.id)}
        isDisabled={isAssigned}
        onPress={() => toggleTask(task.id)}
      />
    );
  }

  const header = <Header title={`Assign ${resource.name}`} leaveButton="close" />;
  if (project.tasks.length === 0) {
    return (
      <Screen header={header}>
        <NoTasksState icon="list-outline" message="Plan the work first, then choose who does it." />
      </Screen>
    );
  }
  const hasChecks = checkedTaskIds.length > 0;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={hasChecks ? `Assign to ${countText}` : 'Choose tasks'}
          isDisabled={!hasChecks}
          onPress={saveAssignments}
        />
      }
    >
      <View style={styles.inset}>
        <SearchField label="Search by name or number" value={typedText} onChangeText={setTypedText} />
      </View>
      <VirtualList
        // A new search starts at the top of its results.
        key={searchText}
        data={nodes}
        renderItem={renderRow}
        keyExtractor={({ task }) => task.id}
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary" style={styles.inset}>
            {HINTS[resource.type]}
          </AppText>
        }
        ListEmptyComponent={<ListRow title={`No task matches “${searchText}”`} titleColor="textSecondary" />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
