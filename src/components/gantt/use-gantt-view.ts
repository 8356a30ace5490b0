import { useStore } from 'zustand';

import type { ChartDisplay } from '@/lib/gantt/chart-display';
import type { GanttViewState } from '@/state/gantt-view-store';
import { useStores } from '@/state/stores-context';

export function useGanttView(): GanttViewState {
  return useStore(useStores().ganttView);
}

/** Unlike `useGanttView`, it does not render the caller for each key of a search. */
export function useChartDisplay(): ChartDisplay {
  return useStore(useStores().ganttView, (state) => state.display);
}
