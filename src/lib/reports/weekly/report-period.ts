import { toEpochDay } from '../../calendar/epoch-day';
import type { DayRange } from '../../gantt/date-window';
import type { HistoryRecord, IsoDate, Project } from '../../model/types';
import { getReferenceDate } from '../../schedule/reference-date';

const DAYS_PER_WEEK = 7;

export interface ReportPeriod extends DayRange {
  /** The update on the day before `firstDay`, which movements count from; null when there is none. */
  previousUpdate: HistoryRecord | null;
}

/** Returns the updates before the reference date, latest first. */
export function listEarlierUpdates(project: Project, today: IsoDate): HistoryRecord[] {
  const referenceDate = getReferenceDate(project, today);
  return project.history.filter(({ statusDate }) => statusDate < referenceDate).reverse();
}

/**
 * Returns the days after the update of `sinceDate`, up to the reference date. By default that is the update nearest to
 * a week ago, so that daily updates still give a weekly report. With no update the period is one week.
 */
export function getReportPeriod(project: Project, today: IsoDate, sinceDate: IsoDate | null): ReportPeriod {
  const lastDay = toEpochDay(getReferenceDate(project, today));
  const updates = listEarlierUpdates(project, today);
  const getDistance = ({ statusDate }: HistoryRecord): number =>
    Math.abs(lastDay - DAYS_PER_WEEK - toEpochDay(statusDate));
  const previousUpdate =
    updates.find(({ statusDate }) => statusDate === sinceDate) ??
    updates.sort((first, second) => getDistance(first) - getDistance(second)).at(0) ??
    null;
  const sinceDay = previousUpdate === null ? lastDay - DAYS_PER_WEEK : toEpochDay(previousUpdate.statusDate);
  return { firstDay: sinceDay + 1, lastDay, previousUpdate };
}
