import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/types';

export interface UnsavedEditorsState {
  /** The number of open editors that hold changes which are not yet in the project. */
  editorCount: number;
  /** Counts one editor until the returned function is called. */
  addEditor(): Unsubscribe;
}

export function createUnsavedEditorsStore(): StoreApi<UnsavedEditorsState> {
  return createStore<UnsavedEditorsState>((set, get) => ({
    editorCount: 0,
    addEditor() {
      set({ editorCount: get().editorCount + 1 });
      return () => set({ editorCount: get().editorCount - 1 });
    },
  }));
}
