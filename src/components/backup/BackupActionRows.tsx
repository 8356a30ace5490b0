import type { ReactNode } from 'react';

import { useProjectList } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import { usePickAndImport } from '../import/ImportFileProvider';
import { useBackUp } from './use-back-up';

export function BackupActionRows(): ReactNode {
  const hasProjects = useProjectList((state) => state.entries.length > 0);
  const { label, backUpProjects } = useBackUp();
  const pickAndImport = usePickAndImport();
  return (
    <>
      <ListRow
        icon="share-outline"
        title={label}
        subtitle="One file with every project, archived ones too"
        isDisabled={!hasProjects}
        onPress={backUpProjects}
      />
      <ListRow icon="download-outline" title="Restore a backup" onPress={pickAndImport} />
    </>
  );
}
