import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { addToGroup } from '../collections';
import { getOutline } from '../model/outline';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getBaselineSpans, getProjectBaselineSpan, getSlipDays } from './baseline-variance';

interface TrendPoint {
  statusDay: EpochDay;
  /** The date that the update on `statusDay` forecast. */
  forecastDay: EpochDay;
}

export interface TrendSeries {
  /** Null for the project finish. */
  taskId: string | null;
  name: string;
  baselineDay: EpochDay | null;
  /** Earliest first, and never empty. */
  points: TrendPoint[];
  /** The working days from `baselineDay`, or with none from the first forecast, to the last forecast. */
  slipDays: number;
}

/** Returns how the finish, then each recorded milestone that still exists, has moved. Empty before the first update. */
export function listTrendSeries(project: Project): TrendSeries[] {
  const { history } = project;
  if (history.length === 0) return [];
  const { tasks, workingTime } = getSchedule(project);
  const finishPoints: TrendPoint[] = [];
  const pointsByTaskId = new Map<string, TrendPoint[]>();
  for (const { statusDate, finish, milestoneDates } of history) {
    const statusDay = toEpochDay(statusDate);
    finishPoints.push({ statusDay, forecastDay: toEpochDay(finish) });
    for (const taskId in milestoneDates) {
      addToGroup(pointsByTaskId, taskId, { statusDay, forecastDay: toEpochDay(milestoneDates[taskId]) });
    }
  }

  function createSeries(fields: Omit<TrendSeries, 'slipDays'>): TrendSeries {
    const { baselineDay, points } = fields;
    const slipDays = getSlipDays(workingTime, baselineDay ?? points[0].forecastDay, points.at(-1)!.forecastDay);
    return { ...fields, slipDays };
  }

  const { indexById } = getOutline(project.tasks);
  const baselineSpans = getBaselineSpans(project);
  const milestoneSeries = [...pointsByTaskId.keys()]
    .flatMap((taskId) => tasks[indexById.get(taskId) ?? -1] ?? [])
    .sort((first, second) => first.finishInstant - second.finishInstant || first.index - second.index)
    .map(({ task: { id, name }, index }) =>
      createSeries({
        taskId: id,
        name,
        baselineDay: baselineSpans[index]?.finishDay ?? null,
        points: pointsByTaskId.get(id)!,
      }),
    );
  const baselineDay = getProjectBaselineSpan(project)?.finishDay ?? null;
  return [
    createSeries({ taskId: null, name: 'Project finish', baselineDay, points: finishPoints }),
    ...milestoneSeries,
  ];
}
