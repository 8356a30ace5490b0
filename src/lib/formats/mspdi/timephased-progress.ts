import type { Job } from '../../jobs/job';
import { parseIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { TaskRecord } from '../shared/microsoft-project/records';
import { mapRecords } from '../shared/xml/split-records';
import { getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

// Some versions of ProjectLibre write no percent complete and no actual date. They store progress only as the
// timephased actual and remaining work of each assignment.

const TIMEPHASED_TYPE = { remainingWork: 1, actualWork: 2 };
const FILTER = { names: ['Assignment', 'TaskUID', 'TimephasedData', 'Type', 'Value'] };

function sumMinutes(assignment: XmlElement, type: number, minutesPerDay: number): number {
  return getChildren(assignment, 'TimephasedData')
    .filter((period) => getNumber(period, 'Type') === type)
    .reduce((total, period) => total + (parseIsoDuration(getText(period, 'Value'), minutesPerDay) ?? 0), 0);
}

/** Returns `tasks` with the percent complete that their assignments imply, when the file states none at all. */
export function* addTimephasedProgress(
  tasks: TaskRecord[],
  assignmentRecords: string[],
  minutesPerDay: number,
): Job<TaskRecord[]> {
  if (tasks.some(({ percentComplete }) => percentComplete !== undefined)) return tasks;
  const workByUid = new Map<string | undefined, { actualMinutes: number; remainingMinutes: number }>();
  function addWork(assignment: XmlElement): void {
    const uid = getText(assignment, 'TaskUID')?.trim();
    const work = workByUid.get(uid) ?? { actualMinutes: 0, remainingMinutes: 0 };
    work.actualMinutes += sumMinutes(assignment, TIMEPHASED_TYPE.actualWork, minutesPerDay);
    work.remainingMinutes += sumMinutes(assignment, TIMEPHASED_TYPE.remainingWork, minutesPerDay);
    workByUid.set(uid, work);
  }
  yield* mapRecords(assignmentRecords, addWork, FILTER);

  return tasks.map((task) => {
    const work = workByUid.get(task.uid);
    if (!work?.actualMinutes) return task;
    return { ...task, percentComplete: (100 * work.actualMinutes) / (work.actualMinutes + work.remainingMinutes) };
  });
}
