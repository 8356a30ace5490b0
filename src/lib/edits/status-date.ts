import { END_OF_DAY, START_OF_DAY } from '../model/calendars';
import { dateSchema } from '../model/value-schemas';
import type { IsoDate, Project } from '../model/types';
import { validateRecord } from './edit-error';

/**
 * Sets or clears the status date. Either way it is applied from then on, so unfinished work moves after it. A date that
 * the user picks means its end; a "today" shortcut passes `START_OF_DAY` as `time`.
 */
export function setStatusDate(project: Project, date: IsoDate | null, time: number = END_OF_DAY): Project {
  const statusDate = validateRecord(dateSchema.nullable(), date);
  const statusTime = statusDate === null ? START_OF_DAY : time;
  const isUnchanged = statusDate === project.statusDate && statusTime === project.statusTime;
  return isUnchanged && project.isStatusDateApplied
    ? project
    : { ...project, statusDate, statusTime, isStatusDateApplied: true };
}

/** Applies an imported status date that was kept without moving unfinished work. */
export function rescheduleUnfinishedWork(project: Project): Project {
  return setStatusDate(project, project.statusDate, project.statusTime);
}
