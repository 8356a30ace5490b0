import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ChartGeometry } from '@/lib/gantt/chart-geometry';
import type { TimeWindow } from '@/lib/gantt/time-scale';

import type { BarDragControls } from '../gestures/use-bar-drag';
import type { LinkDragControls } from '../gestures/use-link-drag';
import type { Panes } from '../use-panes';
import type { RowActions } from './use-row-actions';

/** What every row shares. Any change renders every mounted row, so the selection is not part of it. */
interface ChartContextValue {
  geometry: ChartGeometry;
  timeWindow: TimeWindow;
  scrollDay: SharedValue<number>;
  panes: Panes;
  rowActions: RowActions;
  createDragGesture: BarDragControls['createDragGesture'];
  createLinkGesture: LinkDragControls['createLinkGesture'];
}

export const ChartContext = createContext<ChartContextValue | null>(null);

export function useChart(): ChartContextValue {
  const chart = useContext(ChartContext);
  if (chart === null) throw new Error('useChart must be called under GanttChart');
  return chart;
}
