import { toEpochDay } from '../../calendar/epoch-day';
import { getWorkingDays } from '../../calendar/working-days';
import { getOutline } from '../../model/outline';
import type { BaselineTask, Project } from '../../model/types';

export interface BaselineEntry {
  saved: BaselineTask;
  taskIndex: number;
  /** The working days from the saved start to the saved finish, which is all that the format keeps of the finish. */
  dayCount: number;
}

/** Returns the baseline of each task that still exists. */
export function listBaselineEntries({ baseline, tasks, calendar }: Project): BaselineEntry[] {
  const { indexById } = getOutline(tasks);
  const { countDays } = getWorkingDays(calendar);
  return (baseline?.tasks ?? [])
    .filter(({ taskId }) => indexById.has(taskId))
    .map((saved) => ({
      saved,
      taskIndex: indexById.get(saved.taskId)!,
      dayCount:
        saved.durationDays === 0 ? 0 : Math.max(1, countDays(toEpochDay(saved.start), toEpochDay(saved.finish))),
    }));
}
