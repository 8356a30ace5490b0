import { createStore, type StoreApi } from 'zustand/vanilla';

export interface RecoveryState {
  /** The projects restored from an earlier version, until the user has read the notice. */
  recoveredProjectNames: string[];
  report(projectName: string): void;
  dismiss(): void;
}

export function createRecoveryStore(): StoreApi<RecoveryState> {
  return createStore<RecoveryState>((set, get) => ({
    recoveredProjectNames: [],
    report: (projectName) => set({ recoveredProjectNames: [...get().recoveredProjectNames, projectName] }),
    dismiss: () => set({ recoveredProjectNames: [] }),
  }));
}
