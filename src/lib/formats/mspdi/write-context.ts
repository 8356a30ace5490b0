import type { Project } from '../../model/types';
import type { Schedule } from '../../schedule/types';
import type { Clock } from '../shared/clock/clock-time';

export interface WriteContext {
  project: Project;
  schedule: Schedule;
  clock: Clock;
}

export const PROJECT_CALENDAR_UID = 1;

/** UID 0 is reserved for the project row and the unassigned resource. */
export function getUid(index: number): number {
  return index + 1;
}
