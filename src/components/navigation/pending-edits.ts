import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';
import { useStores } from '@/state/stores-context';

/** Lets the editors opened from this one preview its unsaved `edit`. */
export function useSharePendingEdit(edit: Edit | null): void {
  const { unsavedEditors } = useStores();
  useEffect(() => (edit === null ? undefined : unsavedEditors.getState().addPendingEdit(edit)), [edit, unsavedEditors]);
}

/** Returns `project` as saving the editors beneath this one would leave it. A refused edit is left out. */
export function usePendingProject(project: Project): Project {
  const pendingEdits = useStore(useStores().unsavedEditors, (state) => state.pendingEdits);
  return useMemo(
    () =>
      pendingEdits.reduce((current, edit) => {
        const result = tryEdit(current, edit);
        return result.ok ? result.project : current;
      }, project),
    [project, pendingEdits],
  );
}
