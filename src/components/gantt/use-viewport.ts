import { useLayoutEffect, useMemo, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { toEpochDay, type EpochDay } from '@/lib/calendar/epoch-day';
import { clamp } from '@/lib/clamp';
import { getStatusLineDay } from '@/lib/gantt/bar-spans';
import { DAY_WIDTHS, type DaySpan, type TimeWindow } from '@/lib/gantt/time-scale';
import {
  findNextZoom,
  getDefaultFocalX,
  getFitDayWidth,
  getScheduleSpan,
  getScrollBounds,
  getScrollDayForDate,
  getScrollDayForStart,
  getScrollDayToReveal,
  getTimeWindow,
  getVisibleSpan,
  getWindowMargin,
} from '@/lib/gantt/viewport';
import type { ZoomLevel } from '@/lib/model/settings';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { useServices } from '@/services/services-context';
import { useOpenProject, useToday } from '@/state/hooks';
import { motion } from '@/theme';

import type { Panes } from './use-panes';

/** The chart's position in time. Panning changes only `scrollDay`, on the UI thread, until it nears the window's end. */
export interface ChartViewport {
  /** The fractional epoch day at the chart's left edge. */
  scrollDay: SharedValue<number>;
  minScrollDay: number;
  maxScrollDay: number;
  timeWindow: TimeWindow;
  referenceDay: EpochDay;
  /** The cutoff instant, as a fractional epoch day. */
  statusLineDay: number;
  /** Null while the project is fitted to the screen. */
  zoom: ZoomLevel | null;
  /** Keeps the selected bar, the reference date or the plan's start where it is, whichever is first in view. */
  setZoom(zoom: ZoomLevel, selectedSpan: DaySpan | null): void;
  /** Keeps the date at `focalX` in the chart where it is. */
  stepZoom(direction: 'in' | 'out', focalX: number): void;
  fitProject(): void;
  getVisibleSpan(): DaySpan;
  /** Puts `day` a third of the way across, and returns the span that is then visible. */
  scrollToDate(day: number, isAnimated: boolean): DaySpan;
  /** Puts `day` near the left edge. */
  scrollToStartDay(day: number): void;
  scrollByPage(direction: 1 | -1): void;
  revealSpan(span: DaySpan): void;
}

export function useViewport(project: Project, panes: Panes, initialScrollDay: number): ChartViewport {
  const { haptics } = useServices();
  const storedZoom = useOpenProject((state) => state.view.zoom);
  const updateView = useOpenProject((state) => state.updateView);
  const today = useToday();
  const referenceDay = toEpochDay(getReferenceDate(project, today));
  const statusLineDay = getStatusLineDay(project, today);
  const span = useMemo(() => getScheduleSpan(getSchedule(project)), [project]);

  const [fitDayWidth, setFitDayWidth] = useState<number | null>(null);
  const dayWidth = fitDayWidth ?? DAY_WIDTHS[storedZoom];
  const width = panes.viewportWidth;
  const viewport = useMemo(() => ({ width, dayWidth }), [width, dayWidth]);
  const margin = getWindowMargin(panes.width);
  const [minScrollDay, maxScrollDay] = getScrollBounds(span, referenceDay, viewport);

  // The window is drawn around the anchor. After a jump, the scroll position follows once that window is drawn.
  const [anchor, setAnchor] = useState({ day: initialScrollDay, isJump: false });
  const timeWindow = useMemo(() => getTimeWindow(anchor.day, viewport, margin), [anchor.day, viewport, margin]);
  const scrollDay = useSharedValue(anchor.day);
  const anchorDay = useSharedValue(anchor.day);

  useLayoutEffect(() => {
    if (!anchor.isJump) return;
    anchorDay.set(anchor.day);
    scrollDay.set(anchor.day);
  }, [anchor, anchorDay, scrollDay]);

  useAnimatedReaction(
    () => scrollDay.get(),
    (day) => {
      if (Math.abs(day - anchorDay.get()) * dayWidth <= margin / 2) return;
      anchorDay.set(day);
      scheduleOnRN(setAnchor, { day, isJump: false });
    },
    [dayWidth, margin],
  );

  function scrollToDay(day: number, isAnimated = true): void {
    const distance = Math.abs(day - scrollDay.get()) * dayWidth;
    if (distance > (isAnimated ? margin : margin / 2)) setAnchor({ day, isJump: true });
    else if (!isAnimated) scrollDay.set(day);
    else if (distance > 0) scrollDay.set(withTiming(day, { duration: motion.enter, easing: Easing.out(Easing.cubic) }));
  }

  function zoomAround(zoom: ZoomLevel, focalX: number, minDay = -Infinity): void {
    const day = scrollDay.get() + focalX / dayWidth - focalX / DAY_WIDTHS[zoom];
    setAnchor({ day: Math.max(day, minDay), isJump: true });
    setFitDayWidth(null);
    updateView({ zoom });
  }

  return {
    scrollDay,
    minScrollDay,
    maxScrollDay,
    timeWindow,
    referenceDay,
    statusLineDay,
    zoom: fitDayWidth === null ? storedZoom : null,
    setZoom(zoom, selectedSpan) {
      const days = [...(selectedSpan === null ? [] : [selectedSpan.startDay]), statusLineDay, span.startDay];
      // Zooming out does not increase the width shown before the plan's start.
      const minDay = Math.min(scrollDay.get(), getScrollDayForStart(span, DAY_WIDTHS[zoom]));
      zoomAround(zoom, getDefaultFocalX(days, scrollDay.get(), viewport), minDay);
    },
    stepZoom(direction, focalX) {
      const zoom = findNextZoom(dayWidth, direction);
      if (zoom === null) return;
      haptics.playSelection();
      zoomAround(zoom, clamp(focalX, 0, width));
    },
    fitProject() {
      const nextDayWidth = getFitDayWidth(span, width);
      setFitDayWidth(nextDayWidth);
      setAnchor({ day: getScrollDayForStart(span, nextDayWidth), isJump: true });
    },
    getVisibleSpan: () => getVisibleSpan(scrollDay.get(), viewport),
    scrollToDate(day, isAnimated) {
      const targetDay = getScrollDayForDate(day, viewport);
      scrollToDay(targetDay, isAnimated);
      return getVisibleSpan(targetDay, viewport);
    },
    scrollToStartDay: (startDay) => scrollToDay(getScrollDayForStart({ startDay }, dayWidth)),
    scrollByPage: (direction) =>
      scrollToDay(clamp(scrollDay.get() + (direction * width) / dayWidth, minScrollDay, maxScrollDay)),
    revealSpan: (barSpan) => scrollToDay(getScrollDayToReveal(barSpan, scrollDay.get(), viewport)),
  };
}
