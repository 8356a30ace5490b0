import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { listTaskWorkResources } from '../model/assignment-index';
import type { Project } from '../model/types';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatNameList } from '../text/quantities';
import type { LateTask } from './agenda';

const MAX_WORKER_NAME_COUNT = 2;

/** Returns the names of the work resources on a task; an empty string when it has none. */
export function describeWorkers(project: Project, taskId: string): string {
  return formatNameList(
    listTaskWorkResources(project, taskId).map(({ name }) => name),
    MAX_WORKER_NAME_COUNT,
  );
}

/** Describes the dates of a task that is active on `referenceDay` or starts after it: "Until Fri 12 Mar". */
export function describeTiming(node: ScheduledTask, referenceDay: EpochDay, format: DisplayFormat): string {
  const { task, startDay, finishDay } = node;
  if (task.actualFinish !== null) return 'Done';
  if (startDay > referenceDay) return `Starts ${format.formatDay(startDay)}`;
  // Work that runs from the end of the reference day resumes on the next, which is no pause.
  const resumeDay = task.remainingWork === null ? referenceDay : toEpochDay(task.remainingWork.from);
  if (resumeDay > referenceDay + 1) return `Stopped until ${format.formatDay(resumeDay)}`;
  if (finishDay === referenceDay) return 'Due today';
  if (startDay === referenceDay && task.actualStart === null) return 'Starts today';
  return `Until ${format.formatDay(finishDay)}`;
}

export function describeLateness({ node, cause, dueDay }: LateTask, format: DisplayFormat): string {
  if (cause === 'overdue') return `Was due ${format.formatDay(dueDay)}`;
  return `Ends ${format.formatDay(node.finishDay)}, ${cause} ${format.formatDay(dueDay)}`;
}

/** Returns "today", "tomorrow" or "in 12 days". */
export function describeDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
