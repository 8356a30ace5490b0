import { useEffect, useState, type ReactNode } from 'react';

import { readBackup, type Backup } from '@/lib/formats/gan/backup-file';
import type { ImportedFile } from '@/lib/formats/import/detect-format';
import { listRestoreItems, type RestoreItem } from '@/state/project-backups';
import { getReadFailureReason } from '@/state/project-repository';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useStores } from '@/state/stores-context';
import { useJob } from '@/state/use-job';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { usePickAndImport } from '../import/ImportFileProvider';
import { goBack } from '../navigation/routes';
import { RestorePreview } from './RestorePreview';

type ReadState =
  { kind: 'reading' } | { kind: 'read'; backup: Backup; items: RestoreItem[] } | { kind: 'failed'; reason: string };

const header = <Header title="Restore" leaveButton="close" />;

/** Reads a backup, compares it with the stored projects, and shows the preview. */
export function BackupRestore({ file }: { file: ImportedFile }): ReactNode {
  const { projectList } = useStores();
  const pickAndImport = usePickAndImport();
  const { progress, runJob } = useJob();
  const [state, setState] = useState<ReadState>({ kind: 'reading' });

  useEffect(() => {
    async function readFile(): Promise<void> {
      const backup = await runJob(readBackup(file.bytes));
      if (backup === CANCELLED) return;
      setState({ kind: 'read', backup, items: await listRestoreItems(projectList, backup.projects) });
    }
    readFile().catch((error: unknown) => setState({ kind: 'failed', reason: getReadFailureReason(error) }));
  }, [file, projectList, runJob]);

  if (state.kind === 'read') return <RestorePreview header={header} backup={state.backup} items={state.items} />;
  return (
    <Screen header={header}>
      {state.kind === 'reading' ? (
        <LoadingState label={`Reading ${file.name}`} progress={progress ?? undefined} onCancel={goBack} />
      ) : (
        <EmptyState
          icon="document-outline"
          tone="red"
          title="This backup could not be read"
          subject={file.name}
          message={state.reason}
        >
          <Button label="Choose another file" icon="folder-open-outline" onPress={pickAndImport} />
        </EmptyState>
      )}
    </Screen>
  );
}
