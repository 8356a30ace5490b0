import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { revealReferenceRow } from './reveal-reference-row';
import type { Gantt } from './use-gantt';

/**
 * Selects the task that the route's `taskId` names. Without one, the list opens on the reference date's work, because
 * the first rows of a long plan have no bar near that date.
 */
export function useRouteTask(gantt: Gantt): void {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const isFocused = useIsFocused();

  const revealInitialRow = useEffectEvent(() => {
    if (!taskId) revealReferenceRow(gantt);
  });
  useEffect(() => revealInitialRow(), []);

  const showTask = useEffectEvent(gantt.selection.showTask);
  useEffect(() => {
    if (!isFocused || !taskId) return;
    showTask(taskId);
    // Clearing the parameter lets a later navigation request the same task again.
    router.setParams({ taskId: undefined });
  }, [isFocused, taskId]);
}
