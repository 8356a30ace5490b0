import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { usePendingProject } from '@/components/navigation/pending-edits';
import { AssignmentEditor } from '@/components/resources/AssignmentEditor';
import { ResourcePickerPage } from '@/components/resources/ResourcePickerPage';
import { createDefaultAssignment } from '@/lib/edits/assignments';
import { getResource } from '@/lib/model/assignment-index';
import { findTaskIndex } from '@/lib/model/outline';
import { createResource } from '@/lib/model/records';
import type { Assignment, Project, Resource } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { ProjectContext, useProject } from '@/state/project-context';

/** One parameter is set: the assignment to edit, or the task of a new one. */
type AssignmentParams = Partial<Record<'assignmentId' | 'taskId', string>>;

interface EditedRecords {
  assignment: Assignment;
  resource: Resource;
}

function findSavedRecords(project: Project, assignmentId: string | undefined): EditedRecords | null {
  const assignment = project.assignments.find(({ id }) => id === assignmentId);
  return assignment === undefined ? null : { assignment, resource: getResource(project, assignment.resourceId) };
}

function createNewRecords(id: string, taskId: string, resource: Resource): EditedRecords {
  return { assignment: createDefaultAssignment(id, taskId, resource), resource };
}

export function AssignmentScreen(): ReactNode {
  const { assignmentId, taskId } = useLocalSearchParams<AssignmentParams>();
  const { createId } = useServices();
  const project = useProject();
  const pendingProject = usePendingProject(project);
  // With no resource to pick, the screen opens on a new one.
  const [newRecords, setNewRecords] = useState(() =>
    taskId !== undefined && project.resources.length === 0
      ? createNewRecords(createId(), taskId, createResource({ id: createId(), name: '' }))
      : null,
  );

  if (taskId !== undefined && findTaskIndex(project, taskId) === undefined) return <MissingRecord noun="task" />;
  const records = newRecords ?? findSavedRecords(project, assignmentId);
  if (records !== null) {
    return <AssignmentEditor {...records} />;
  }
  if (taskId === undefined) return <MissingRecord noun="assignment" />;
  return (
    <ProjectContext value={pendingProject}>
      <ResourcePickerPage
        taskId={taskId}
        onPick={(resource) => setNewRecords(createNewRecords(createId(), taskId, resource))}
      />
    </ProjectContext>
  );
}
