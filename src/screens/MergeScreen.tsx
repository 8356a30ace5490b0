import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useImportFile, usePickFile } from '@/components/import/ImportFileProvider';
import { needsAnswer } from '@/components/import/ImportRefusal';
import { PendingImport } from '@/components/import/PendingImport';
import { useFileImport } from '@/components/import/use-file-import';
import { MergeReview } from '@/components/merge/MergeReview';
import { useShareProjectWithToast } from '@/components/storage/use-share-project';
import type { PickedFile } from '@/services/types';
import { useProject } from '@/state/project-context';

const header = <Header title="Merge updates" leaveButton="close" />;

function ReturnedFile({ file, onPickAnother }: { file: PickedFile; onPickAnother(): void }): ReactNode {
  const { originId } = useProject();
  const { openFile } = useImportFile();
  const fileImport = useFileImport(file);
  const { attempt } = fileImport;

  if (attempt === null || (attempt.kind === 'refused' && !needsAnswer(attempt.error))) {
    return (
      <Screen header={header}>
        <PendingImport fileName={file.name} fileImport={fileImport} onPickAnother={onPickAnother} />
      </Screen>
    );
  }
  const returnedProject = attempt.kind === 'read' ? attempt.result.outcomes.keep.project : null;
  if (returnedProject?.originId === originId) {
    return <MergeReview header={header} fileName={file.name} returnedProject={returnedProject} />;
  }

  return (
    <Screen header={header}>
      <EmptyState
        icon="document-outline"
        tone="red"
        title="This is not a copy of this project"
        subject={file.name}
        message="Merge needs a Ganttfold file (.gan) that began as an export of this project. For a new version of the plan, use New revision in the project menu."
      >
        <Button label="Choose another file" icon="folder-open-outline" onPress={onPickAnother} />
        <Button label="Import it as a new project" variant="plain" onPress={() => openFile(file)} />
      </EmptyState>
    </Screen>
  );
}

export function MergeScreen(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: 'import' }>();
  const importedFile = useImportFile().file;
  const { id, name } = useProject();
  const pickFile = usePickFile();
  const shareProject = useShareProjectWithToast();
  const [picked, setPicked] = useState({ file: source === 'import' ? importedFile : null, pickCount: 0 });

  async function pickReturnedFile(): Promise<void> {
    const file = await pickFile();
    if (file !== null) setPicked(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
  }

  if (picked.file !== null)
    return <ReturnedFile key={picked.pickCount} file={picked.file} onPickAnother={pickReturnedFile} />;
  return (
    <Screen header={header}>
      <EmptyState
        icon="git-merge-outline"
        title="Bring progress back"
        message="Share a copy with the people on site. When it comes back, choose it here to review their progress, actual costs and notes."
      >
        <Button label="Choose a file" icon="folder-open-outline" onPress={pickReturnedFile} />
        <Button label="Share a copy" icon="share-outline" variant="secondary" onPress={() => shareProject(id, name)} />
      </EmptyState>
    </Screen>
  );
}
