import type { CustomField, Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Schedule } from '../../schedule/types';
import { assignFileIds } from '../shared/file-ids';
import type { TaskField } from '../shared/microsoft-project/custom-fields';
import { assignTaskFields, FIRST_UID } from './assign-ids';

export interface WriteContext {
  project: Project;
  schedule: Schedule;
  /** By task index. */
  taskUids: number[];
  /** By resource ID. */
  resourceUids: Map<string, number>;
  /** By the ID of a calendar. */
  calendarUids: Map<string, number>;
  /** By the ID of a resource that has a calendar. */
  resourceCalendarUids: Map<string, number>;
  taskFields: Map<CustomField, TaskField>;
}

function mapIds(records: readonly { id: string }[], uids: number[]): Map<string, number> {
  return new Map(records.map(({ id }, index) => [id, uids[index]]));
}

export function createWriteContext(project: Project): WriteContext {
  const { tasks, resources, calendars } = project;
  const calendarOwners = resources.filter(({ calendar }) => calendar !== null);
  const calendarUids = assignFileIds([...calendars, ...calendarOwners.map(({ calendar }) => calendar!)], FIRST_UID);
  return {
    project,
    schedule: getSchedule(project),
    taskUids: assignFileIds(tasks, FIRST_UID),
    resourceUids: mapIds(resources, assignFileIds(resources, FIRST_UID)),
    calendarUids: mapIds(calendars, calendarUids),
    resourceCalendarUids: mapIds(calendarOwners, calendarUids.slice(calendars.length)),
    taskFields: assignTaskFields(project),
  };
}
