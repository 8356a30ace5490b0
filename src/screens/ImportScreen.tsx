import { useState, type ReactNode } from 'react';

import { BackupRestore } from '@/components/backup/BackupRestore';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ImportActions, type ListedProject } from '@/components/import/ImportActions';
import { useImportFile, usePickAndImport } from '@/components/import/ImportFileProvider';
import { ImportPreview } from '@/components/import/ImportPreview';
import { PendingImport } from '@/components/import/PendingImport';
import { useFileImport } from '@/components/import/use-file-import';
import { BackupFileError } from '@/lib/formats/gan/backup-file';
import type { DateMode } from '@/lib/formats/import/import-types';
import type { PickedFile } from '@/services/types';
import { useProjectList } from '@/state/hooks';

const header = <Header title="Import" leaveButton="close" />;

function FileImport({ file }: { file: PickedFile }): ReactNode {
  const fileImport = useFileImport(file);
  const { attempt, isReading, changeReadOptions } = fileImport;
  const entries = useProjectList((state) => state.entries);
  const pickAndImport = usePickAndImport();
  const [dateMode, setDateMode] = useState<DateMode>('keep');

  if (attempt?.kind === 'refused' && attempt.error instanceof BackupFileError && attempt.source !== null) {
    return <BackupRestore file={attempt.source} />;
  }
  if (attempt?.kind !== 'read') {
    return (
      <Screen header={header}>
        <PendingImport fileName={file.name} fileImport={fileImport} onPickAnother={pickAndImport} />
      </Screen>
    );
  }

  const { project } = attempt.result.outcomes[dateMode];
  const localCopies = entries.filter(
    (entry): entry is ListedProject =>
      entry.kind === 'ready' && entry.id !== project.id && entry.summary.originId === project.originId,
  );
  return (
    <Screen
      header={header}
      footer={<ImportActions project={project} localCopies={localCopies} isDisabled={isReading} />}
    >
      <ImportPreview
        attempt={attempt}
        dateMode={dateMode}
        hasLocalCopy={localCopies.length > 0}
        onDateModeChange={setDateMode}
        onReadOptionsChange={changeReadOptions}
      />
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { file, openCount } = useImportFile();
  const pickAndImport = usePickAndImport();
  if (file !== null) return <FileImport key={openCount} file={file} />;
  return (
    <Screen header={header}>
      <EmptyState
        icon="folder-open-outline"
        title="Bring in a plan"
        message="From Microsoft Project (.mpp), Primavera P6 (.xer), GanttProject, Planner, a spreadsheet or Ganttfold."
      >
        <Button label="Choose a file" onPress={pickAndImport} />
      </EmptyState>
    </Screen>
  );
}
