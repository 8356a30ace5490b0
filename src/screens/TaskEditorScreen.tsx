import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { useHeldProject } from '@/components/navigation/use-held-project';
import { TaskEditor } from '@/components/task-editor/TaskEditor';
import { findTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { ProjectContext } from '@/state/project-context';

export function TaskEditorScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const [project, holdProject] = useHeldProject();
  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return <MissingRecord noun="task" />;
  return (
    <ProjectContext value={project}>
      <TaskEditor key={taskId} node={getSchedule(project).tasks[taskIndex]} onClosing={holdProject} />
    </ProjectContext>
  );
}
