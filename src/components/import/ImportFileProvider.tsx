import { router } from 'expo-router';
import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import type { PickedFile } from '@/services/types';

import { useToast } from '../feedback/ToastProvider';
import { useIncomingFiles } from './use-incoming-files';

/** A file's plan, as the import preview read it. */
export interface ImportedPlan {
  fileName: string;
  project: Project;
}

interface ImportFile {
  /** The file that the import screen shows. A route parameter cannot carry it. */
  file: PickedFile | null;
  /** Differs for each opened file, so that the screen remounts. */
  openCount: number;
  openFile(file: PickedFile): void;
  /** The plan that the preview passes to New revision, with the user's choices of how to read it. */
  revisionPlan: ImportedPlan | null;
  setRevisionPlan(plan: ImportedPlan): void;
}

const ImportFileContext = createContext<ImportFile | null>(null);

export function useImportFile(): ImportFile {
  const importFile = useContext(ImportFileContext);
  if (importFile === null) throw new Error('useImportFile must be called under ImportFileProvider');
  return importFile;
}

/** Returns a function that opens the system file picker. It resolves to null on a cancel, and reports a failure. */
export function usePickFile(): () => Promise<PickedFile | null> {
  const { filePicker } = useServices();
  const showToast = useToast();
  return () =>
    filePicker.pickFile().catch(() => {
      showToast({
        message: 'That file could not be opened',
        detail: 'Save it to this phone, then try again.',
        isError: true,
      });
      return null;
    });
}

/** Returns a function that lets the user pick a file, then shows its import preview. */
export function usePickAndImport(): () => Promise<void> {
  const pickFile = usePickFile();
  const { openFile } = useImportFile();
  return async () => {
    const file = await pickFile();
    if (file !== null) openFile(file);
  };
}

export function ImportFileProvider({ children }: { children: ReactNode }): ReactNode {
  const [opened, setOpened] = useState<Pick<ImportFile, 'file' | 'openCount'>>({ file: null, openCount: 0 });
  const [revisionPlan, setRevisionPlan] = useState<ImportedPlan | null>(null);

  const openFile = useCallback((file: PickedFile) => {
    setOpened(({ openCount }) => ({ file, openCount: openCount + 1 }));
    router.navigate('/import');
  }, []);
  useIncomingFiles(openFile);

  const importFile = useMemo(
    () => ({ ...opened, openFile, revisionPlan, setRevisionPlan }),
    [opened, openFile, revisionPlan],
  );
  return <ImportFileContext value={importFile}>{children}</ImportFileContext>;
}
