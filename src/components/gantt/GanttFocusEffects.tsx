import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useBackHandler } from '../common/use-back-handler';
import { useToastClearance } from '../feedback/ToastProvider';
import type { Gantt } from './use-gantt';

interface GanttFocusEffectsProps {
  gantt: Gantt;
  toastClearance: number;
}

/** Calls the hooks that subscribe to navigation, so that covering or uncovering the screen does not render the chart. */
export function GanttFocusEffects({ gantt, toastClearance }: GanttFocusEffectsProps): null {
  const { mode, leaveMode } = gantt.selection;
  useRouteTask(gantt);
  useBackHandler(mode.kind === 'idle' ? undefined : leaveMode);
  useToastClearance(toastClearance);
  return null;
}

/** Selects the task that the route's `taskId` names. */
function useRouteTask(gantt: Gantt): void {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const isFocused = useIsFocused();
  const navigation = useNavigation<{ setParams(params: { taskId: undefined }): void }>();

  const showTask = useEffectEvent(gantt.selection.showTask);
  useEffect(() => {
    if (!isFocused || !taskId) return;
    showTask(taskId);
    // Clearing the parameter lets a later navigation request the same task again.
    navigation.setParams({ taskId: undefined });
  }, [isFocused, taskId, navigation]);
}
