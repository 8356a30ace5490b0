import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import type { DayRange } from '../../gantt/date-window';
import { START_OF_DAY } from '../../model/calendars';
import type { HistoryRecord, IsoDate, Project } from '../../model/types';
import { getReferenceDate } from '../../schedule/reference-date';
import { collectRecordedIds } from '../../update/record-history';

const DAYS_PER_WEEK = 7;

export interface ReportPeriod extends DayRange {
  /** The reference date. It follows `lastDay` when the status is at the start of the day. */
  statusDay: EpochDay;
  /** The update that movements count from; null when there is none. */
  previousUpdate: HistoryRecord | null;
}

/** Returns the last day whose work a status covers. */
function getLastCoveredDay(statusDate: IsoDate, statusTime: number): EpochDay {
  return toEpochDay(statusDate) - (statusTime === START_OF_DAY ? 1 : 0);
}

/** Returns the updates before the reference date, latest first. */
export function listEarlierUpdates(project: Project, today: IsoDate): HistoryRecord[] {
  const referenceDate = getReferenceDate(project, today);
  return project.history.filter(({ statusDate }) => statusDate < referenceDate).reverse();
}

/**
 * Returns the days of work between the update of `sinceDate` and the status. The default is the update nearest to
 * a week ago, so that daily updates still give a weekly report. With no update the period is one week.
 */
export function getReportPeriod(project: Project, today: IsoDate, sinceDate: IsoDate | null): ReportPeriod {
  const statusDay = toEpochDay(getReferenceDate(project, today));
  const lastDay = project.statusDate === null ? statusDay : getLastCoveredDay(project.statusDate, project.statusTime);
  const updates = listEarlierUpdates(project, today);
  const getDistance = ({ statusDate }: HistoryRecord): number =>
    Math.abs(statusDay - DAYS_PER_WEEK - toEpochDay(statusDate));
  const previousUpdate =
    updates.find(({ statusDate }) => statusDate === sinceDate) ??
    updates.sort((first, second) => getDistance(first) - getDistance(second)).at(0) ??
    null;
  const sinceDay =
    previousUpdate === null
      ? lastDay - DAYS_PER_WEEK
      : getLastCoveredDay(previousUpdate.statusDate, previousUpdate.statusTime);
  return { firstDay: Math.min(sinceDay + 1, lastDay), lastDay, statusDay, previousUpdate };
}

/**
 * Returns a predicate for the ID of a finished task or a log entry that was recorded after `previousUpdate`. No earlier
 * report can have shown it, so it belongs to this one even when its date precedes the period.
 */
export function createNewRecordFilter({ history }: Project, { previousUpdate }: ReportPeriod): (id: string) => boolean {
  if (previousUpdate === null || previousUpdate.recordedIds === null) return () => false;
  const recordedIds = collectRecordedIds(history.filter(({ statusDate }) => statusDate <= previousUpdate.statusDate));
  return (id) => !recordedIds.has(id);
}
