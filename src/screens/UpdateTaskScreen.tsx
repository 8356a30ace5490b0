import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { ProgressEditor } from '@/components/progress/ProgressEditor';
import type { ProgressReceiver } from '@/components/progress/use-progress-form';
import { useUpdateDraft } from '@/components/update/use-update-draft';
import { tryEdit } from '@/lib/edits/try-edit';
import { findTaskIndex } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { createFormAnswer } from '@/lib/update/apply-answers';
import { previewUpdate } from '@/lib/update/save-update';
import type { UpdateDraft } from '@/lib/update/update-draft';
import { ProjectContext, useProject } from '@/state/project-context';

/** The full progress form for one row of Update. It works at the update's date, and its result is that row's answer. */
export function UpdateTaskScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const project = useProject();
  const [draft, changeDraft] = useUpdateDraft(project);
  // Calculated once, so that the form does not change as it closes.
  const [preview] = useState(() => tryEdit(project, () => previewUpdate(project, draft)));
  const updatedProject = preview.ok ? preview.project : project;
  const taskIndex = findTaskIndex(updatedProject, taskId);
  if (taskIndex === undefined) return <MissingRecord noun="task" />;

  const getAnswers = (editedProject: Project): UpdateDraft['answers'] => ({
    ...draft.answers,
    [taskId]: createFormAnswer(project, editedProject, taskId),
  });
  const receiver: ProgressReceiver = {
    // The answer also changes the default answers of the tasks that wait for this one.
    previewEdit: (editedProject) => previewUpdate(project, { ...draft, answers: getAnswers(editedProject) }),
    saveEdit(edit) {
      const result = tryEdit(updatedProject, edit);
      if (result.ok) changeDraft({ answers: getAnswers(result.project) });
      return result;
    },
  };

  return (
    <ProjectContext value={updatedProject}>
      <ProgressEditor node={getSchedule(updatedProject).tasks[taskIndex]} receiver={receiver} />
    </ProjectContext>
  );
}
