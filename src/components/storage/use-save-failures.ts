import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Project } from '@/lib/model/types';
import { useStores } from '@/state/stores-context';

/** Returns the projects whose last save failed, as they are in memory. */
export function useUnsavedProjects(): Project[] {
  return useStore(
    useStores().projectSaves,
    useShallow(({ failedKeys, getUnsaved }) => failedKeys.flatMap((projectId) => getUnsaved(projectId) ?? [])),
  );
}

export function useHasSaveFailed(projectId: string): boolean {
  return useStore(useStores().projectSaves, ({ failedKeys }) => failedKeys.includes(projectId));
}

/** True while the last save of any project, or of the settings, has failed. */
export function useHasAnySaveFailed(): boolean {
  const { projectSaves, settingsSaves } = useStores();
  const hasUnsavedProject = useStore(projectSaves, ({ failedKeys }) => failedKeys.length > 0);
  const hasUnsavedSettings = useStore(settingsSaves, ({ failedKeys }) => failedKeys.length > 0);
  return hasUnsavedProject || hasUnsavedSettings;
}
