import { useStores } from '@/state/stores-context';

import { useToast } from './ToastProvider';

/** Undo and redo that tell the user which step they reverted or repeated. */
export function useUndoActions(): { undo(): void; redo(): void } {
  const { openProject } = useStores();
  const showToast = useToast();
  return {
    undo() {
      const { undoLabel, undo } = openProject.getState();
      if (undoLabel === null) return;
      undo();
      showToast({ message: `Undid ${undoLabel}` });
    },
    redo() {
      const { redoLabel, redo } = openProject.getState();
      if (redoLabel === null) return;
      redo();
      showToast({ message: `Redid ${redoLabel}` });
    },
  };
}
