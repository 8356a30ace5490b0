import { dateSchema } from '../model/record-schemas';
import type { IsoDate, Project } from '../model/types';
import { validateRecord } from './edit-error';

/** Sets or clears the status date. Either way it is applied from then on, so unfinished work moves after it. */
export function setStatusDate(project: Project, statusDate: IsoDate | null): Project {
  if (statusDate === project.statusDate && project.isStatusDateApplied) return project;
  return { ...project, statusDate: validateRecord(dateSchema.nullable(), statusDate), isStatusDateApplied: true };
}

/** Applies an imported status date that was kept without moving unfinished work. */
export function rescheduleUnfinishedWork(project: Project): Project {
  return setStatusDate(project, project.statusDate);
}
