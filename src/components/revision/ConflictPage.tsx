import type { ReactElement, ReactNode } from 'react';

import { describeUpdate } from '@/lib/merge/describe-update';
import type { Project, Task } from '@/lib/model/types';
import type { ProgressConflict } from '@/lib/revision/revision';
import { useDisplayFormat } from '@/state/hooks';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TaskSearchPage } from './TaskSearchPage';

interface ConflictPageProps {
  local: Project;
  conflicts: ProgressConflict[];
  /** By local task ID. It can be newer than `conflicts`. */
  answers: ReadonlyMap<string, boolean>;
  onChange(answers: ReadonlyMap<string, boolean>): void;
  onBack(): void;
}

/** Asks whose progress to keep, for each task that has some here and in the file. */
export function ConflictPage({ local, conflicts, answers, onChange, onBack }: ConflictPageProps): ReactNode {
  const format = useDisplayFormat();
  const conflictsById = new Map(conflicts.map((conflict) => [conflict.localTask.id, conflict]));
  const answerAll = (usesFile: boolean): void =>
    onChange(new Map(conflicts.map(({ localTask }) => [localTask.id, usesFile])));

  function renderTask(task: Task): ReactElement {
    const { fields, usesFile } = conflictsById.get(task.id)!;
    const isChecked = answers.get(task.id) ?? usesFile;
    return (
      <ListRow
        role="checkbox"
        title={task.name}
        subtitle={describeUpdate(local, { kind: 'task', task, fields }, format).join('\n')}
        isChecked={isChecked}
        onPress={() => onChange(new Map([...answers, [task.id, !isChecked]]))}
      />
    );
  }

  const header = (
    <Notice
      tone="neutral"
      icon="help-circle-outline"
      title="Tick to take the file’s progress"
      message="Each row shows yours, then the file’s. An unticked task keeps yours."
    >
      <Button label="Tick all" variant="plain" onPress={() => answerAll(true)} />
      <Button label="Untick all" variant="plain" onPress={() => answerAll(false)} />
    </Notice>
  );
  return (
    <TaskSearchPage
      title="Progress in both"
      tasks={conflicts.map(({ localTask }) => localTask)}
      header={header}
      renderTask={renderTask}
      onBack={onBack}
    />
  );
}
