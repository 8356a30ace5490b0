import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import type { PickedFile } from '@/services/types';
import { useStores } from '@/state/stores-context';

import { useToast } from '../feedback/ToastProvider';

/**
 * Calls `openFile` for each file that another app opens in this one. Importing closes every other screen, so the file
 * is deferred while an editor has unsaved changes.
 */
export function useIncomingFiles(openFile: (file: PickedFile) => void): void {
  const { incomingFiles } = useServices();
  const { unsavedEditors } = useStores();
  const showToast = useToast();

  useEffect(() => {
    let pendingFile: PickedFile | null = null;

    function openPendingFile(): void {
      if (pendingFile === null || unsavedEditors.getState().editorCount > 0) return;
      openFile(pendingFile);
      pendingFile = null;
    }

    const unsubscribeFromEditors = unsavedEditors.subscribe(openPendingFile);
    const unsubscribeFromFiles = incomingFiles.subscribe((file) => {
      pendingFile = file;
      openPendingFile();
      if (pendingFile !== null)
        showToast({ message: 'Save or discard your changes first', detail: `${file.name} will open after that.` });
    });
    return () => {
      unsubscribeFromEditors();
      unsubscribeFromFiles();
    };
  }, [incomingFiles, unsavedEditors, openFile, showToast]);
}
