import { toStartInstant, type Instant } from '../calendar/instant';
import type { IsoDate, Project } from '../model/types';

/** Returns the date that progress is recorded against: the status date, or `today` when none is set. */
export function getReferenceDate(project: Project, today: IsoDate): IsoDate {
  return project.statusDate ?? today;
}

/** Returns the instant of the status date, applied or not; null when none is set. */
export function getStatusInstant({ statusDate, statusTime }: Project): Instant | null {
  return statusDate === null ? null : toStartInstant(statusDate) + statusTime;
}

/** Returns the instant that unfinished work is moved after; -Infinity when no status date is applied. */
export function getAppliedCutoff(project: Project): Instant {
  return (project.isStatusDateApplied ? getStatusInstant(project) : null) ?? -Infinity;
}

/** Returns the instant that every report measures up to: the status date's, or else the start of `today`. */
export function getCutoffInstant(project: Project, today: IsoDate): Instant {
  return getStatusInstant(project) ?? toStartInstant(today);
}
