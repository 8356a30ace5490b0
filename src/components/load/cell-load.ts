import type { ResourceLoad } from '@/lib/analysis/resource-load';
import { findLoadSpan } from '@/lib/analysis/resource-load-spans';
import { getWeekday, type EpochDay } from '@/lib/calendar/epoch-day';
import { getCalendarTime, getResourcePattern } from '@/lib/calendar/project-calendars';
import { getDayIntervals } from '@/lib/calendar/work-pattern';
import type { Project } from '@/lib/model/types';

import type { DayRange } from './grid-layout';

/** The load of one resource over the days of one column. */
export interface CellLoad {
  /** The load of the busiest day. */
  peakUnits: number;
  workHours: number;
  /** `past` when every overloaded day is before the cutoff. */
  overload: 'none' | 'past' | 'current';
  /** The days of the resource's working week that it has off while the project works. */
  dayOffCount: number;
  /** Whether the resource's calendar has no working time on any of the days. */
  isNonWorking: boolean;
}

export function measureCell(
  project: Project,
  { resource, spans }: ResourceLoad,
  { startDay, finishDay }: DayRange,
  firstCountedDay: EpochDay,
): CellLoad {
  const projectPattern = getCalendarTime(project).pattern;
  const pattern = getResourcePattern(project, resource);
  const cell: CellLoad = { peakUnits: 0, workHours: 0, overload: 'none', dayOffCount: 0, isNonWorking: true };
  for (let day = startDay; day <= finishDay; day++) {
    const isWorkingWeekday = pattern.week[getWeekday(day)].length > 0;
    if (getDayIntervals(pattern, day).length > 0) cell.isNonWorking = false;
    else if (isWorkingWeekday && projectPattern.dates.get(day)?.length !== 0) cell.dayOffCount++;

    const span = findLoadSpan(spans, day);
    if (span === undefined) continue;
    cell.peakUnits = Math.max(cell.peakUnits, span.units);
    cell.workHours += (span.units * span.workingTime.getDayMinutes(day)) / 60;
    if (span.isOverloaded) cell.overload = day < firstCountedDay ? 'past' : 'current';
  }
  return cell;
}

export function hasLoadInRange({ spans }: ResourceLoad, { startDay, finishDay }: DayRange): boolean {
  return spans.some((span) => span.startDay <= finishDay && span.finishDay >= startDay);
}
