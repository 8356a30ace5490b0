import { useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import { clamp } from '@/lib/clamp';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { motion } from '@/theme';

import type { ColumnScale } from './column-scale';
import { COLUMN_WIDTH, type Column, type DayRange } from './grid-layout';

/** The columns drawn on each side of the visible ones. */
const MARGIN_COUNT = 8;

/** The horizontal position of the grid. Panning changes only `scrollColumn` until it nears the end of `columns`. */
export interface LoadColumns {
  /** The fractional column at the left edge; 0 is the plan's first. */
  scrollColumn: SharedValue<number>;
  maxScrollColumn: number;
  initialColumn: number;
  columns: Column[];
  getColumnRange(column: number): DayRange;
  /** Returns the `initialDay` that puts `column` at the left edge. */
  getFocusDay(column: number): EpochDay;
  /** Scrolls to `day` unless it is in view. */
  revealDay(day: EpochDay): void;
}

/** Opens on `initialDay`, or on the plan's start when that day is outside the plan. */
export function useLoadColumns(
  project: Project,
  scale: ColumnScale,
  initialDay: EpochDay,
  visibleCount: number,
): LoadColumns {
  const { startDay, finishDay } = getSchedule(project);
  const firstIndex = scale.getIndex(startDay);
  const leadCount = Math.floor(visibleCount / 3);
  const columnCount = Math.max(visibleCount, scale.getIndex(finishDay) - firstIndex + 1);
  const maxScrollColumn = columnCount - visibleCount;

  const getScrollColumn = useCallback(
    (day: EpochDay) => clamp(scale.getIndex(day) - firstIndex - leadCount, 0, maxScrollColumn),
    [scale, firstIndex, leadCount, maxScrollColumn],
  );
  const [initialColumn] = useState(initialDay > finishDay ? 0 : getScrollColumn(initialDay));
  const scrollColumn = useSharedValue(initialColumn);
  const sharedAnchor = useSharedValue(initialColumn);
  const [anchor, setAnchor] = useState(initialColumn);

  useAnimatedReaction(
    () => scrollColumn.get(),
    (column) => {
      // An edit or a rotation can end the grid before the position.
      if (column > maxScrollColumn) scrollColumn.set(maxScrollColumn);
      if (Math.abs(column - sharedAnchor.get()) <= MARGIN_COUNT / 2) return;
      const nextAnchor = Math.round(column);
      sharedAnchor.set(nextAnchor);
      scheduleOnRN(setAnchor, nextAnchor);
    },
    [maxScrollColumn],
  );

  const columns = useMemo(() => {
    const firstColumn = clamp(anchor - MARGIN_COUNT, 0, maxScrollColumn);
    const endColumn = Math.min(columnCount, anchor + visibleCount + MARGIN_COUNT);
    return Array.from({ length: endColumn - firstColumn }, (_, index) => ({
      ...scale.getRange(firstIndex + firstColumn + index),
      x: (firstColumn + index) * COLUMN_WIDTH,
    }));
  }, [anchor, columnCount, maxScrollColumn, visibleCount, scale, firstIndex]);

  function revealDay(day: EpochDay): void {
    const currentColumn = scrollColumn.get();
    const visibleColumn = scale.getIndex(day) - firstIndex - currentColumn;
    if (visibleColumn >= 0 && visibleColumn <= visibleCount - 1) return;
    const column = getScrollColumn(day);
    // Animating across a long plan would draw every intermediate column.
    const isNear = Math.abs(column - currentColumn) <= MARGIN_COUNT;
    scrollColumn.set(isNear ? withTiming(column, { duration: motion.enter }) : column);
    sharedAnchor.set(column);
    setAnchor(column);
  }

  const getColumnRange = (column: number): DayRange => scale.getRange(firstIndex + column);
  const getFocusDay = (column: number): EpochDay => Math.min(finishDay, getColumnRange(column + leadCount).startDay);
  return { scrollColumn, maxScrollColumn, initialColumn, columns, getColumnRange, getFocusDay, revealDay };
}
