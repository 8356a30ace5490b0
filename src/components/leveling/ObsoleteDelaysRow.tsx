import { useEffect, useState, type ReactNode } from 'react';

import { countLeveledTasks, setLevelingDelays } from '@/lib/edits/leveling';
import { removeObsoleteDelays } from '@/lib/leveling/level-project';
import { listMoves } from '@/lib/leveling/leveling-goal';
import type { Project } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { CANCELLED, runCancellableJob } from '@/state/run-cancellable-job';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { useApplyEdit } from '../feedback/use-apply-edit';

/** Returns `project` without its obsolete delays, or null while that is being calculated or when it has none. */
function useTrimmedProject(project: Project): Project | null {
  const today = useToday();
  const [run, setRun] = useState<{ project: Project; trimmedProject: Project } | null>(null);
  useEffect(() => {
    if (countLeveledTasks(project) === 0) return undefined;
    const { result, cancel } = runCancellableJob(removeObsoleteDelays(project, today));
    void result.then((trimmedProject) => {
      if (trimmedProject !== CANCELLED) setRun({ project, trimmedProject });
    });
    return cancel;
  }, [project, today]);
  return run?.project === project && run.trimmedProject !== project ? run.trimmedProject : null;
}

/** Offers to clear the leveling delays that no longer prevent an overload. It is empty when there are none. */
export function ObsoleteDelaysRow(): ReactNode {
  const project = useProject();
  const applyEdit = useApplyEdit();
  const trimmedProject = useTrimmedProject(project);
  if (trimmedProject === null) return null;

  const delayDays = trimmedProject.tasks.map(({ levelingDelayDays }) => levelingDelayDays);
  const taskText = formatCount(listMoves(project, trimmedProject).length, 'task');
  function clearDelays(): void {
    applyEdit('clear unneeded delays', (savedProject) => setLevelingDelays(savedProject, delayDays), {
      successMessage: `${taskText} moved earlier`,
    });
  }

  return (
    <ListRow
      title="Unneeded delays"
      subtitle={`${taskText} can start earlier`}
      icon="time-outline"
      iconColor="amber"
      trailingControl={<Button label="Clear them" variant="plain" onPress={clearDelays} />}
    />
  );
}
