import { useMemo } from 'react';

import type { Project } from '@/lib/model/types';
import { resolveUpdateDraft, type UpdateDraft } from '@/lib/update/update-draft';
import { useOpenProject, useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

/** Returns the unsaved update of `project`, and a function that changes and stores it. */
export function useUpdateDraft(project: Project): [UpdateDraft, (changes: Partial<UpdateDraft>) => void] {
  const { openProject } = useStores();
  const today = useToday();
  const storedDraft = useOpenProject((state) => state.view.updateDraft);
  const draft = useMemo(() => resolveUpdateDraft(project, storedDraft, today), [project, storedDraft, today]);
  return [draft, (changes) => openProject.getState().updateView({ updateDraft: { ...draft, ...changes } })];
}
