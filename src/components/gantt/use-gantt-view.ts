import { useStore } from 'zustand';

import type { GanttViewState } from '@/state/gantt-view-store';
import { useStores } from '@/state/stores-context';

export function useGanttView(): GanttViewState {
  return useStore(useStores().ganttView);
}
