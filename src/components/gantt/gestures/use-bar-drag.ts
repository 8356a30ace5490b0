import { startTransition, useCallback, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDragTarget, type BarDrag, type DragKind } from '@/lib/gantt/bar-drag';
import { useServices } from '@/services/services-context';

import { useTaskActions } from '../../task-actions/use-task-actions';
import type { Gantt } from '../use-gantt';
import { useStableCallback } from '../../common/use-stable-callback';

const ACTIVATION_DISTANCE = 5;
const VERTICAL_FAIL_DISTANCE = 16;
const EDGE_WIDTH = 28;
/** Points a second. */
const EDGE_SCROLL_SPEED = 200;
const MAX_EDGE_SCROLL_SECONDS = 60;

/** The pointer's state, on the UI thread. */
export interface DragPointer {
  translationX: number;
  startScrollDay: number;
  /** The edge that the pointer is at: -1 for left, 1 for right, 0 for neither. */
  edgeDirection: number;
  /** The whole days by which the bar was dropped. Absent until the release. */
  droppedDayDelta?: number;
}

export interface ActiveDrag extends BarDrag {
  /** The y of the dragged row in the list's frame. */
  rowTop: number;
}

export interface BarDragControls {
  drag: ActiveDrag | null;
  pointer: SharedValue<DragPointer | null>;
  /** Returns the gesture that drags the selected bar, or its end. */
  createDragGesture(kind: DragKind): PanGesture;
}

interface DragOptions {
  pointer: SharedValue<DragPointer | null>;
  scrollDay: SharedValue<number>;
  dayWidth: number;
  /** The chart's edges in the window. */
  leftX: number;
  rightX: number;
  onStart(kind: DragKind): void;
  onEnd(kind: DragKind, dayDelta: number): void;
}

/** Returns the fractional days that the bar has moved, by the pointer's translation and by auto-scroll. */
export function getDraggedDays(pointer: DragPointer | null, scrollDay: number, dayWidth: number): number {
  'worklet';
  if (pointer === null) return 0;
  return pointer.droppedDayDelta ?? pointer.translationX / dayWidth + scrollDay - pointer.startScrollDay;
}

function createDrag(kind: DragKind, options: DragOptions): PanGesture {
  const { pointer, scrollDay, dayWidth, leftX, rightX, onStart, onEnd } = options;

  function getEdgeDirection(absoluteX: number, translationX: number): number {
    'worklet';
    if (absoluteX > rightX - EDGE_WIDTH && translationX > 0) return 1;
    return absoluteX < leftX + EDGE_WIDTH && translationX < 0 ? -1 : 0;
  }

  function setEdgeScroll(direction: number): void {
    'worklet';
    cancelAnimation(scrollDay);
    if (direction === 0) return;
    const targetDay = scrollDay.get() + (direction * EDGE_SCROLL_SPEED * MAX_EDGE_SCROLL_SECONDS) / dayWidth;
    const duration = MAX_EDGE_SCROLL_SECONDS * 1000;
    // With reduced motion the animation would jump to its distant end.
    scrollDay.set(withTiming(targetDay, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }

  return Gesture.Pan()
    .withTestId(`bar-${kind}`)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_FAIL_DISTANCE, VERTICAL_FAIL_DISTANCE])
    .onStart(() => {
      'worklet';
      cancelAnimation(scrollDay);
      pointer.set({ translationX: 0, startScrollDay: scrollDay.get(), edgeDirection: 0 });
      scheduleOnRN(onStart, kind);
    })
    .onUpdate(({ translationX, absoluteX }) => {
      'worklet';
      const previous = pointer.get();
      if (previous === null) return;
      const edgeDirection = getEdgeDirection(absoluteX, translationX);
      if (edgeDirection !== previous.edgeDirection) setEdgeScroll(edgeDirection);
      pointer.set({ translationX, startScrollDay: previous.startScrollDay, edgeDirection });
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      setEdgeScroll(0);
      const previous = pointer.get();
      const dayDelta = isCompleted ? Math.round(getDraggedDays(previous, scrollDay.get(), dayWidth)) : 0;
      pointer.set(previous && { ...previous, droppedDayDelta: dayDelta });
      scheduleOnRN(onEnd, kind, dayDelta);
    });
}

/** Moves and resizes the selected bar. `chartPan` waits for these gestures to fail. */
export function useBarDrag(gantt: Gantt, chartPan: PanGesture): BarDragControls {
  const { project, panes, selection, viewport, rowScroll } = gantt;
  const { haptics } = useServices();
  const actions = useTaskActions();
  const [drag, setDrag] = useState<ActiveDrag | null>(null);
  const pointer = useSharedValue<DragPointer | null>(null);
  const { scrollDay } = viewport;
  const { dayWidth } = viewport.timeWindow;
  const taskId = selection.mode.kind !== 'multiple' && selection.mode.kind !== 'idle' ? selection.mode.taskId : null;

  const onStart = useStableCallback((kind: DragKind) => {
    if (taskId === null) return;
    haptics.playSelection();
    setDrag({ taskId, kind, dayDelta: 0, rowTop: rowScroll.getRowTop(selection.rowIndex) });
  });
  const onChange = useStableCallback((dayDelta: number) => setDrag((current) => current && { ...current, dayDelta }));
  const onEnd = useStableCallback((kind: DragKind, dayDelta: number) => {
    // The dragged bar stays where it was dropped until the rows show the edit.
    startTransition(() => setDrag(null));
    if (taskId === null) return;
    const target = getDragTarget(project, { taskId, kind, dayDelta });
    if (target?.kind === 'move') actions.moveToDate(taskId, target.date);
    else if (target?.kind === 'resize') actions.setDuration(taskId, target.durationDays);
    // A refused drag leaves the bar where it was, which the drag may have scrolled out of view.
    selection.requestReveal();
  });

  const isDragging = drag !== null;
  useAnimatedReaction(
    () => (isDragging ? Math.round(getDraggedDays(pointer.get(), scrollDay.get(), dayWidth)) : 0),
    (dayDelta, previousDayDelta) => {
      if (isDragging && dayDelta !== previousDayDelta) scheduleOnRN(onChange, dayDelta);
    },
    [isDragging, dayWidth],
  );

  const leftX = panes.windowX + panes.listWidth;
  const rightX = panes.windowX + panes.width;
  const createDragGesture = useCallback(
    (kind: DragKind) =>
      createDrag(kind, { pointer, scrollDay, dayWidth, leftX, rightX, onStart, onEnd }).blocksExternalGesture(chartPan),
    [pointer, scrollDay, dayWidth, leftX, rightX, onStart, onEnd, chartPan],
  );

  return { drag: drag?.taskId === taskId && selection.rowIndex >= 0 ? drag : null, pointer, createDragGesture };
}
