import { createContext, useContext, type Context, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ChartGeometry } from '@/lib/gantt/chart-geometry';
import type { TimeWindow } from '@/lib/gantt/time-scale';

import type { BarDragControls } from '../gestures/use-bar-drag';
import type { Panes } from '../use-panes';

/** What every part of the chart shares. Any change renders all of them, so no edit or selection changes it. */
interface Chart {
  timeWindow: TimeWindow;
  scrollDay: SharedValue<number>;
  panes: Panes;
}

type DragGestureFactory = BarDragControls['createDragGesture'];

interface ChartProviderProps {
  chart: Chart;
  /** Changes with each edit and query. */
  geometry: ChartGeometry;
  /** Changes with the chart's pan gesture, and so whenever the project's start or finish moves. */
  createDragGesture: DragGestureFactory;
  children: ReactNode;
}

const ChartContext = createContext<Chart | null>(null);
const GeometryContext = createContext<ChartGeometry | null>(null);
const DragGestureContext = createContext<DragGestureFactory | null>(null);

/** Gives each value its own context, so that a change renders only the components that read that value. */
export function ChartProvider({ chart, geometry, createDragGesture, children }: ChartProviderProps): ReactNode {
  return (
    <ChartContext value={chart}>
      <GeometryContext value={geometry}>
        <DragGestureContext value={createDragGesture}>{children}</DragGestureContext>
      </GeometryContext>
    </ChartContext>
  );
}

function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A chart context must be read under ChartProvider');
  return value;
}

export function useChart(): Chart {
  return useProvidedValue(ChartContext);
}

export function useChartGeometry(): ChartGeometry {
  return useProvidedValue(GeometryContext);
}

export function useDragGestureFactory(): DragGestureFactory {
  return useProvidedValue(DragGestureContext);
}
