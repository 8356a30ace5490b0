import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Gantt } from './use-gantt';

/** Selects the task that the route's `taskId` names. */
export function useRouteTask(gantt: Gantt): void {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const isFocused = useIsFocused();

  const showTask = useEffectEvent(gantt.selection.showTask);
  useEffect(() => {
    if (!isFocused || !taskId) return;
    showTask(taskId);
    // Clearing the parameter lets a later navigation request the same task again.
    router.setParams({ taskId: undefined });
  }, [isFocused, taskId]);
}
