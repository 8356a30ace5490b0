import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { MissingRecord } from '@/components/navigation/MissingRecord';
import { useShowProjectTab } from '@/components/navigation/routes';
import { PROGRESS_TITLE, ProgressEditor } from '@/components/progress/ProgressEditor';
import { getTaskAssignments } from '@/lib/model/assignment-index';
import { findTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useProject } from '@/state/project-context';

export function ProgressScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const project = useProject();
  const showProjectTab = useShowProjectTab();
  const taskIndex = findTaskIndex(project, taskId);
  if (taskIndex === undefined) return <MissingRecord noun="task" />;

  const node = getSchedule(project).tasks[taskIndex];
  if (node.isSummary) {
    return (
      <Screen header={<Header title={PROGRESS_TITLE} leaveButton="close" />}>
        <EmptyState
          icon="layers-outline"
          title={`${node.task.name} is ${node.percentComplete}% done`}
          message="A summary takes its progress from its tasks. Update one of those instead."
        >
          <Button label="Show its tasks" onPress={() => showProjectTab(project.id, 'gantt', { taskId })} />
        </EmptyState>
      </Screen>
    );
  }
  // The Undo of a toast can change the saved records under the form, which then starts again from them.
  const formKey = JSON.stringify([node.task, getTaskAssignments(project, taskId)]);
  return <ProgressEditor key={formKey} node={node} />;
}
