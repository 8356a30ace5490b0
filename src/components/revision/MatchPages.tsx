import type { ReactNode } from 'react';

import { getTask, getTaskIndex, getWbsCodes } from '@/lib/model/outline';
import type { Project, Task } from '@/lib/model/types';
import { changeMatch, type TaskMatches } from '@/lib/revision/match-tasks';
import { canMatch } from '@/lib/revision/task-matcher';

import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TaskSearchPage } from './TaskSearchPage';

interface MatchPageProps {
  local: Project;
  file: Project;
  matches: TaskMatches;
  onBack(): void;
}

/** The task whose match the user is choosing. */
export interface MatchSubject {
  side: 'local' | 'file';
  task: Task;
}

function getNumberedName(project: Project, { id, name }: Task): string {
  return `${getWbsCodes(project.tasks)[getTaskIndex(project, id)]} ${name}`;
}

/** Every task of the file, with the local task that it is matched to. */
export function MatchListPage({
  local,
  file,
  matches,
  onChoose,
  onBack,
}: MatchPageProps & { onChoose(subject: MatchSubject): void }): ReactNode {
  function describeMatch({ id }: Task): string {
    const localId = matches.get(id);
    return localId === undefined ? 'New task' : `Your ${getNumberedName(local, getTask(local, localId))}`;
  }
  return (
    <TaskSearchPage
      title="Matches"
      tasks={file.tasks}
      renderTask={(task) => (
        <ListRow
          title={getNumberedName(file, task)}
          subtitle={describeMatch(task)}
          hasChevron
          onPress={() => onChoose({ side: 'file', task })}
        />
      )}
      onBack={onBack}
    />
  );
}

/** The tasks of the other plan that `subject` can be: its present match, then those that have none, then the rest. */
export function MatchChoicePage(
  props: MatchPageProps & { subject: MatchSubject; onChange(matches: TaskMatches): void },
): ReactNode {
  const { local, file, matches, subject, onChange, onBack } = props;
  const isFileTask = subject.side === 'file';
  const [subjectProject, otherProject] = isFileTask ? [file, local] : [local, file];
  const partnerIds = isFileTask ? new Map([...matches].map(([fileId, localId]) => [localId, fileId])) : matches;
  const isCurrent = ({ id }: Task): boolean => partnerIds.get(id) === subject.task.id;
  const getRank = (task: Task): number => (isCurrent(task) ? 0 : partnerIds.has(task.id) ? 2 : 1);
  const candidates = otherProject.tasks
    .filter((task) => (isFileTask ? canMatch(task, subject.task) : canMatch(subject.task, task)))
    .sort((first, second) => getRank(first) - getRank(second));

  function describeCandidate(task: Task): string | undefined {
    const partnerId = partnerIds.get(task.id);
    if (partnerId === undefined) return isFileTask ? 'Not in the file' : 'New in the file';
    return isCurrent(task) ? undefined : `Now matched to ${getTask(subjectProject, partnerId).name}`;
  }

  const header = (
    <>
      <Notice
        tone="neutral"
        icon="swap-horizontal"
        title={subject.task.name}
        message={
          isFileTask
            ? 'Which of your tasks is this? It keeps that task’s progress and notes.'
            : 'Which task in the file is this? That task keeps its progress and notes.'
        }
      />
      <ListRow
        role="radio"
        title={isFileTask ? 'None: it is a new task' : 'None: it was removed'}
        isChecked={!candidates.some(isCurrent)}
        onPress={() => onChange(isFileTask ? changeMatch(matches, subject.task.id, null) : matches)}
      />
    </>
  );
  return (
    <TaskSearchPage
      title="Same task as"
      tasks={candidates}
      header={header}
      renderTask={(task) => (
        <ListRow
          role="radio"
          title={getNumberedName(otherProject, task)}
          subtitle={describeCandidate(task)}
          isChecked={isCurrent(task)}
          onPress={() =>
            onChange(
              isFileTask
                ? changeMatch(matches, subject.task.id, task.id)
                : changeMatch(matches, task.id, subject.task.id),
            )
          }
        />
      )}
      onBack={onBack}
    />
  );
}
