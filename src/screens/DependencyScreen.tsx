import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DependencyEditor } from '@/components/dependencies/DependencyEditor';
import { TaskPickerPage } from '@/components/dependencies/TaskPickerPage';
import { MissingRecord } from '@/components/navigation/MissingRecord';
import { findTaskIndex } from '@/lib/model/outline';
import { createDependency } from '@/lib/model/records';
import type { Dependency } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

/** One parameter is set: the link to edit, or the known end of a new link. */
type DependencyParams = Partial<Record<'dependencyId' | 'predecessorId' | 'successorId', string>>;

export function DependencyScreen(): ReactNode {
  const { dependencyId, predecessorId, successorId } = useLocalSearchParams<DependencyParams>();
  const { createId } = useServices();
  const project = useProject();
  const [newDependency, setNewDependency] = useState<Dependency | null>(null);

  const dependency = newDependency ?? project.dependencies.find(({ id }) => id === dependencyId);
  const taskIds = [predecessorId, successorId, dependency?.predecessorId, dependency?.successorId];
  if (taskIds.some((id) => id !== undefined && findTaskIndex(project, id) === undefined))
    return <MissingRecord noun="task" />;
  if (dependency !== undefined) {
    return <DependencyEditor initialDependency={dependency} isNew={dependency === newDependency} />;
  }

  const fixedTaskId = successorId ?? predecessorId;
  if (fixedTaskId === undefined) return <MissingRecord noun="link" />;

  function startLink(taskId: string): void {
    const ends = { predecessorId: predecessorId ?? taskId, successorId: successorId ?? taskId };
    setNewDependency(createDependency({ id: createId(), ...ends }));
  }

  const end = successorId === undefined ? 'successor' : 'predecessor';
  return <TaskPickerPage end={end} fixedTaskId={fixedTaskId} onPick={startLink} />;
}
