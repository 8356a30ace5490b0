import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getOpeningPosition, type ChartPosition } from '@/lib/gantt/opening-position';
import type { RowList } from '@/lib/gantt/rows';
import { DAY_WIDTHS } from '@/lib/gantt/time-scale';
import { getScheduleSpan } from '@/lib/gantt/viewport';
import { findTaskIndex } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { useOpenProject, useToday } from '@/state/hooks';

import type { Panes } from './use-panes';

/** Returns the chart's first position during its first render, so that no other rows are drawn before those. */
export function useOpeningPosition(project: Project, rowList: RowList, panes: Panes): ChartPosition {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const zoom = useOpenProject((state) => state.view.zoom);
  const today = useToday();
  const [position] = useState(() =>
    getOpeningPosition(rowList, {
      planSpan: getScheduleSpan(getSchedule(project)),
      referenceDay: toEpochDay(getReferenceDate(project, today)),
      viewport: { width: panes.viewportWidth, dayWidth: DAY_WIDTHS[zoom] },
      visibleRowCount: Math.max(1, Math.floor(panes.estimatedListHeight / panes.rowHeight)),
      taskIndex: taskId ? findTaskIndex(project, taskId) : undefined,
    }),
  );
  return position;
}
