import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Edit } from '@/lib/edits/try-edit';
import type { Unsubscribe } from '@/services/types';

export interface UnsavedEditorsState {
  /** The number of open editors that hold changes which are not yet in the project. */
  editorCount: number;
  /** Counts one editor until the returned function is called. */
  addEditor(): Unsubscribe;
  /** What saving the open editors would do, for the previews of the editors opened from them. */
  pendingEdits: Edit[];
  /** Lists `edit` until the returned function is called. */
  addPendingEdit(edit: Edit): Unsubscribe;
}

export function createUnsavedEditorsStore(): StoreApi<UnsavedEditorsState> {
  return createStore<UnsavedEditorsState>((set, get) => ({
    editorCount: 0,
    addEditor() {
      set({ editorCount: get().editorCount + 1 });
      return () => set({ editorCount: get().editorCount - 1 });
    },
    pendingEdits: [],
    addPendingEdit(edit) {
      set({ pendingEdits: [...get().pendingEdits, edit] });
      return () => set({ pendingEdits: get().pendingEdits.filter((other) => other !== edit) });
    },
  }));
}
