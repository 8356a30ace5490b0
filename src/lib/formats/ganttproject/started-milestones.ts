import { toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { isLinkFromFinish } from '../../model/records';
import type { Calendar, IsoDate } from '../../model/types';
import type { DraftDependency, DraftTask } from '../shared/draft';

/**
 * GanttProject dates a milestone that follows a finish on the next working day. The scheduler shows an open one on the
 * day of that finish; this moves those with progress there too, because their stored date becomes their actual date.
 */
export function redateStartedMilestones(
  tasks: DraftTask[],
  dependencies: DraftDependency[],
  calendar: Calendar,
): DraftTask[] {
  const { getIndex, getDay } = getWorkingDays(calendar);
  const tasksByKey = new Map(tasks.map((task) => [task.key, task]));
  const redatedTasks = new Map<DraftTask, DraftTask>();
  for (const { predecessorKey, successorKey, type, lag } of dependencies) {
    const milestone = tasksByKey.get(successorKey);
    if (!milestone?.isMilestone || !milestone.percentComplete || !milestone.start || !isLinkFromFinish(type)) continue;
    const predecessor = tasksByKey.get(predecessorKey);
    if (!predecessor?.finish || predecessor.isMilestone || milestone.constraintDate?.date === milestone.start.date)
      continue;
    const linkedIndex = getIndex(toEpochDay(predecessor.finish.date) + 1) + (lag?.value ?? 0);
    const day = toEpochDay(milestone.start.date);
    if (linkedIndex !== getIndex(day) || getDay(linkedIndex) !== day) continue;
    const dayEnd = { date: toIsoDate(getDay(linkedIndex - 1)), workedMinutes: Infinity };
    redatedTasks.set(milestone, { ...milestone, start: dayEnd, finish: dayEnd });
  }
  return tasks.map((task) => redatedTasks.get(task) ?? task);
}

/**
 * An actual date alone puts a milestone at the end of its day, which is past a summary that ends at the start of that
 * day. This gives such a milestone an earliest start, so that it keeps its instant.
 */
export function constrainClosingMilestones(tasks: DraftTask[]): DraftTask[] {
  const finishDatesByLevel: (IsoDate | undefined)[] = [];
  return tasks.map((task) => {
    const { outlineLevel, isMilestone, percentComplete, start, finish } = task;
    finishDatesByLevel[outlineLevel] = finish?.date;
    const summaryFinish = finishDatesByLevel[outlineLevel - 1];
    if (!isMilestone || !percentComplete || !start || !summaryFinish || start.date <= summaryFinish) return task;
    return { ...task, constraintType: 'SNET', constraintDate: start };
  });
}
