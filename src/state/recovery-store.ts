import { createStore, type StoreApi } from 'zustand/vanilla';

export interface RecoveryState {
  /** The projects restored from an earlier version, until the user has read the notice. */
  recoveredProjectNames: string[];
  reportRecovery(projectName: string): void;
  dismissNotice(): void;
}

export function createRecoveryStore(): StoreApi<RecoveryState> {
  return createStore<RecoveryState>((set, get) => ({
    recoveredProjectNames: [],
    reportRecovery: (projectName) => set({ recoveredProjectNames: [...get().recoveredProjectNames, projectName] }),
    dismissNotice: () => set({ recoveredProjectNames: [] }),
  }));
}
