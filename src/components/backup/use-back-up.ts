import { useState } from 'react';

import { writeBackup } from '@/lib/formats/gan/backup-file';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { collectProjects } from '@/state/project-backups';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useStores } from '@/state/stores-context';
import { useJob } from '@/state/use-job';

import { useExclusiveAction } from '../common/use-exclusive-action';
import { useConfirm } from '../feedback/ConfirmProvider';
import { useToast } from '../feedback/ToastProvider';
import { useSharePlanFile } from '../storage/use-share-plan-file';

interface BackUpAction {
  /** Describes the progress while the backup is being made. */
  label: string;
  /** Shares every readable project, in one file unless that would be too large to restore. */
  backUpProjects(): void;
}

export function useBackUp(): BackUpAction {
  const { clock } = useServices();
  const { projectList } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const sharePlanFile = useSharePlanFile();
  const runExclusively = useExclusiveAction();
  const { runJob } = useJob();
  const [isRunning, setIsRunning] = useState(false);

  function confirmOmissions(names: string[]): Promise<boolean> {
    return confirm({
      title: `${formatCount(names.length, 'project')} can’t be backed up`,
      message:
        `${names.map((name) => `“${name}”`).join(', ')} could not be opened. ` +
        'To keep such a project, use Share the file in its menu.',
      confirmLabel: 'Back up the rest',
    });
  }

  function confirmParts(partCount: number): Promise<boolean> {
    return confirm({
      title: `This backup needs ${formatCount(partCount, 'file')}`,
      message: 'Your projects are too large for one. Save each file as it is offered. To restore, open them all.',
      confirmLabel: 'Back up',
    });
  }

  async function shareBackup(): Promise<void> {
    const { projects, omittedNames } = await collectProjects(projectList);
    if (projects.length === 0) {
      showToast({ message: 'There is nothing to back up', detail: 'No project can be opened.', isError: true });
      return;
    }
    if (omittedNames.length > 0 && !(await confirmOmissions(omittedNames))) return;
    const date = clock.getToday();
    const parts = await runJob(writeBackup({ date, projects, omittedNames }));
    if (parts === CANCELLED) return;
    if (parts.length > 1 && !(await confirmParts(parts.length))) return;
    for (const [index, bytes] of parts.entries()) {
      const suffix = parts.length > 1 ? ` part ${index + 1} of ${parts.length}` : '';
      await sharePlanFile({
        name: `Ganttfold backup ${date}${suffix}.gan`,
        mimeType: 'application/octet-stream',
        bytes,
      });
    }
  }

  async function runBackup(): Promise<void> {
    setIsRunning(true);
    await shareBackup().catch(() =>
      showToast({ message: 'The backup could not be made', detail: 'Free up space, then try again.', isError: true }),
    );
    setIsRunning(false);
  }

  return { label: isRunning ? 'Backing up…' : 'Back up everything', backUpProjects: () => runExclusively(runBackup) };
}
