import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { matchTasks } from '@/lib/gantt/match-tasks';
import { DEFAULT_ROW_QUERY } from '@/lib/gantt/row-query';
import { getTask, getTaskIndex } from '@/lib/model/outline';
import type { TaskType } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { goBack } from '../navigation/routes';
import { formatTaskTitle, getOppositeEnd, LINK_END_FIELDS, type LinkEnd } from './link-text';

const TYPE_ICONS: Record<TaskType, IconName> = {
  task: 'document-text-outline',
  milestone: 'flag-outline',
  summary: 'folder-outline',
};
/** A link usually joins neighbours, so the list opens with this many rows above the task. */
const LEADING_ROW_COUNT = 5;

interface TaskPickerProps {
  /** The end of the link that is being chosen. */
  end: LinkEnd;
  /** The task at the link's other end. */
  fixedTaskId: string;
  /** The link that is being edited, which does not count as an existing one. */
  dependencyId?: string;
  onPick(taskId: string): void;
}

export function TaskPicker({ end, fixedTaskId, dependencyId, onPick }: TaskPickerProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText).trim();

  const nodes = useMemo(() => {
    const matches = matchTasks(project, { ...DEFAULT_ROW_QUERY, searchText }, today);
    return getSchedule(project).tasks.filter(({ index, task }) => matches[index] && task.id !== fixedTaskId);
  }, [project, searchText, today, fixedTaskId]);
  const linkedTaskIds = useMemo(() => {
    const fixedField = LINK_END_FIELDS[getOppositeEnd(end)];
    const links = project.dependencies.filter((link) => link[fixedField] === fixedTaskId && link.id !== dependencyId);
    return new Set(links.map((link) => link[LINK_END_FIELDS[end]]));
  }, [project, end, fixedTaskId, dependencyId]);

  if (project.tasks.length < 2) {
    return (
      <EmptyState
        icon="link-outline"
        title="Nothing to link yet"
        message="Add another task in the Gantt, then link the two."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    );
  }

  function renderRow({ item: { task, parent, startDay, finishDay } }: { item: ScheduledTask }): ReactElement {
    const isLinked = linkedTaskIds.has(task.id);
    return (
      <ListRow
        title={formatTaskTitle(project, task.id)}
        subtitle={[format.formatShortDayRange(startDay, finishDay), parent?.task.name].filter(Boolean).join(' · ')}
        icon={TYPE_ICONS[task.type]}
        accessory={isLinked && <Badge label="Linked" tone="neutral" icon="link-outline" />}
        onPress={() => onPick(task.id)}
      />
    );
  }

  const firstRowIndex = searchText === '' ? getTaskIndex(project, fixedTaskId) - LEADING_ROW_COUNT : 0;
  return (
    <>
      <View style={styles.heading}>
        <AppText color="textSecondary" numberOfLines={2}>
          {`What comes ${end === 'predecessor' ? 'before' : 'after'} ${getTask(project, fixedTaskId).name}?`}
        </AppText>
        <SearchField label="Search by name or number" value={typedText} onChangeText={setTypedText} />
      </View>
      {nodes.length === 0 ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title="No matching tasks"
          message="Try another word, or a number such as 2.3."
        />
      ) : (
        <VirtualList
          // A new search starts at the top of its results.
          key={searchText}
          data={nodes}
          keyExtractor={({ task }) => task.id}
          renderItem={renderRow}
          initialScrollIndex={firstRowIndex > LEADING_ROW_COUNT ? firstRowIndex : undefined}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
