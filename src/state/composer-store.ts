import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ComposerDraft {
  text: string;
  /** The `text` of each task detail that the user declined. */
  declinedTexts: readonly string[];
}

export const EMPTY_DRAFT: ComposerDraft = { text: '', declinedTexts: [] };

/** The composer's unsent input. It persists until the app quits, so closing the composer in any way keeps it. */
export interface ComposerState {
  draftByProjectId: Partial<Record<string, ComposerDraft>>;
  isLinkedToPrevious: boolean;
  setDraft(projectId: string, draft: ComposerDraft): void;
  setIsLinkedToPrevious(isLinkedToPrevious: boolean): void;
}

export function createComposerStore(): StoreApi<ComposerState> {
  return createStore<ComposerState>((set, get) => ({
    draftByProjectId: {},
    isLinkedToPrevious: true,
    setDraft: (projectId, draft) => set({ draftByProjectId: { ...get().draftByProjectId, [projectId]: draft } }),
    setIsLinkedToPrevious: (isLinkedToPrevious) => set({ isLinkedToPrevious }),
  }));
}
