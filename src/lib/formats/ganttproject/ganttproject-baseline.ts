import { toEpochDay } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { getOutline } from '../../model/outline';
import type { Baseline, BaselineTask, Project } from '../../model/types';
import { getFileTime } from './whole-day-spans';

export interface BaselineEntry {
  saved: BaselineTask;
  taskIndex: number;
  /** The working days from the saved start to the saved finish, which is all that the format keeps of the finish. */
  dayCount: number;
}

/** Returns the entries of `baseline` for the tasks and milestones that still exist. */
export function listBaselineEntries(project: Project, baseline: Baseline): BaselineEntry[] {
  const { indexById } = getOutline(project.tasks);
  const { countDays } = getWorkingDays(getFileTime(project));
  return baseline.tasks
    .filter(({ taskId }) => indexById.has(taskId) && project.tasks[indexById.get(taskId)!].type !== 'summary')
    .map((saved) => ({
      saved,
      taskIndex: indexById.get(saved.taskId)!,
      dayCount:
        saved.durationDays === 0 ? 0 : Math.max(1, countDays(toEpochDay(saved.start), toEpochDay(saved.finish))),
    }));
}
