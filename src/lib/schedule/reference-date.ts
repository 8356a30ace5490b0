import type { IsoDate, Project } from '../model/types';

/** Returns the date that progress is recorded against: the status date, or `today` when none is set. */
export function getReferenceDate(project: Project, today: IsoDate): IsoDate {
  return project.statusDate ?? today;
}
