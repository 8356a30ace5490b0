import { useState, type ReactNode } from 'react';

import type { OutlinePosition } from '@/lib/edits/move-tasks';
import { getSubtreeTaskIds } from '@/lib/edits/selection';
import { getTask, getWbsCodes } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { useProject } from '@/state/project-context';

import { describeTasks } from './outline-confirmations';
import { PickerSheet, type PickerItem } from './PickerSheet';
import { useTaskActions } from './use-task-actions';

interface MoveSheetProps {
  taskIds: readonly string[];
  onClose(): void;
}

function listPhaseItems(
  project: Project,
  movedIds: ReadonlySet<string>,
  onSelect: (parentId: string | null) => void,
): PickerItem[] {
  const wbsCodes = getWbsCodes(project.tasks);
  const phaseItems = project.tasks.flatMap(({ id, name, type, parentId }, index): PickerItem[] => {
    if (type !== 'summary' || movedIds.has(id)) return [];
    const subtitle = parentId === null ? undefined : `In ${getTask(project, parentId).name}`;
    return [
      { key: id, title: name, subtitle, icon: 'folder-outline', value: wbsCodes[index], onPress: () => onSelect(id) },
    ];
  });
  return [{ key: '', title: 'Top level', icon: 'layers-outline', onPress: () => onSelect(null) }, ...phaseItems];
}

function listPositionItems(
  project: Project,
  movedIds: ReadonlySet<string>,
  parentId: string | null,
  onSelect: (position: OutlinePosition) => void,
): PickerItem[] {
  const siblings = project.tasks.filter((task) => task.parentId === parentId && !movedIds.has(task.id));
  const selectAfter = (afterTaskId: string | null) => () => onSelect({ parentId, afterTaskId });
  return [
    { key: 'start', title: 'At the start', icon: 'arrow-up', onPress: selectAfter(null) },
    { key: 'end', title: 'At the end', icon: 'arrow-down', onPress: selectAfter(siblings.at(-1)?.id ?? null) },
    ...siblings.slice(0, -1).map(({ id, name }): PickerItem => ({
      key: `after:${id}`,
      title: `After ${name}`,
      icon: 'return-down-forward',
      onPress: selectAfter(id),
    })),
  ];
}

/** Moves tasks in two steps: the phase, and then the position in it. A plan with no other phase skips the first. */
export function MoveSheet({ taskIds, onClose }: MoveSheetProps): ReactNode {
  const project = useProject();
  const actions = useTaskActions();
  const [chosenParent, setChosenParent] = useState<{ id: string | null }>();
  const movedIds = getSubtreeTaskIds(project, taskIds);
  const phaseItems = listPhaseItems(project, movedIds, (id) => setChosenParent({ id }));
  const title = `Move ${describeTasks(project, taskIds)}`;

  function moveToPosition(position: OutlinePosition): void {
    onClose();
    void actions.moveInOutline(taskIds, position);
  }

  if (chosenParent === undefined && phaseItems.length > 1) {
    return (
      <PickerSheet
        key="phase"
        title={title}
        subtitle="To which phase?"
        searchLabel="Search phases"
        items={phaseItems.map((item) => ({ ...item, hasChevron: true }))}
        onClose={onClose}
      />
    );
  }
  const parentId = chosenParent?.id ?? null;
  return (
    <PickerSheet
      key="position"
      title={title}
      subtitle={`Where in ${parentId === null ? 'the plan' : getTask(project, parentId).name}?`}
      searchLabel="Search tasks"
      items={listPositionItems(project, movedIds, parentId, moveToPosition)}
      onClose={onClose}
    />
  );
}
