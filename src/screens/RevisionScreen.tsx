import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useImportFile, usePickFile } from '@/components/import/ImportFileProvider';
import { PendingImport } from '@/components/import/PendingImport';
import { useFileImport } from '@/components/import/use-file-import';
import { RevisionReview } from '@/components/revision/RevisionReview';
import { isLikelyRevision } from '@/lib/revision/resemblance';
import type { PickedFile } from '@/services/types';
import { useProject } from '@/state/project-context';

const header = <Header title="New revision" leaveButton="close" />;

function RevisionFile({ file, onPickAnother }: { file: PickedFile; onPickAnother(): void }): ReactNode {
  const [local] = useState(useProject());
  const { openFile } = useImportFile();
  const fileImport = useFileImport(file);
  const { attempt } = fileImport;
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (attempt?.kind !== 'read') {
    return (
      <Screen header={header}>
        <PendingImport fileName={file.name} fileImport={fileImport} onPickAnother={onPickAnother} />
      </Screen>
    );
  }
  const { project } = attempt.result.outcomes.keep;
  if (isConfirmed || isLikelyRevision(local, project)) return <RevisionReview fileName={file.name} project={project} />;
  return (
    <Screen header={header}>
      <EmptyState
        icon="document-outline"
        title="This looks like another plan"
        subject={file.name}
        message="Few of its tasks have the names of yours."
      >
        <Button label="Choose another file" icon="folder-open-outline" onPress={onPickAnother} />
        <Button label="Compare anyway" variant="secondary" onPress={() => setIsConfirmed(true)} />
        <Button label="Import it as a new project" variant="plain" onPress={() => openFile(file)} />
      </EmptyState>
    </Screen>
  );
}

export function RevisionScreen(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: 'import' }>();
  const { revisionPlan } = useImportFile();
  const pickFile = usePickFile();
  const [picked, setPicked] = useState<{ file: PickedFile; pickCount: number } | null>(null);

  async function pickRevisionFile(): Promise<void> {
    const file = await pickFile();
    if (file !== null) setPicked((previous) => ({ file, pickCount: (previous?.pickCount ?? 0) + 1 }));
  }

  if (source === 'import' && revisionPlan !== null) return <RevisionReview {...revisionPlan} />;
  if (picked !== null)
    return <RevisionFile key={picked.pickCount} file={picked.file} onPickAnother={pickRevisionFile} />;
  return (
    <Screen header={header}>
      <EmptyState
        icon="documents-outline"
        title="Received a new version?"
        message="Choose its file, in any format, to see what changed. If you use it, your progress, notes, log and baselines are kept."
      >
        <Button label="Choose a file" icon="folder-open-outline" onPress={pickRevisionFile} />
      </EmptyState>
    </Screen>
  );
}
