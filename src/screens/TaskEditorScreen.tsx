import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { TaskEditor } from '@/components/task-editor/TaskEditor';
import { findTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useProject } from '@/state/project-context';

export function TaskEditorScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const project = useProject();
  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return <MissingRecord noun="task" />;
  return <TaskEditor key={taskId} node={getSchedule(project).tasks[taskIndex]} />;
}
