import { useBackHandler } from '../common/use-back-handler';
import { useToastClearance } from '../feedback/ToastProvider';
import type { Gantt } from './use-gantt';
import { useRouteTask } from './use-route-task';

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
