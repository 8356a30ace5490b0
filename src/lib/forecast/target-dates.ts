import { getBaselineSpans, getProjectBaselineSpan } from '../analysis/baseline-variance';
import { toEpochDay, type EpochDay } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import type { MilestoneIndex } from './driving-tasks';

/** A target date of the project finish or a milestone. */
export interface TargetDate {
  kind: 'due' | 'baseline';
  day: EpochDay;
}

export function listOpenMilestones(project: Project): ScheduledTask[] {
  return getSchedule(project).tasks.filter(
    ({ task, isActive }) => task.type === 'milestone' && task.actualFinish === null && isActive,
  );
}

/** Returns null, which represents the project finish, also when `milestoneId` is no longer an open milestone. */
export function findOpenMilestoneIndex(project: Project, milestoneId: string | null): MilestoneIndex {
  return listOpenMilestones(project).find(({ task }) => task.id === milestoneId)?.index ?? null;
}

export function hasUnfinishedWork(project: Project): boolean {
  return getSchedule(project).tasks.some(
    ({ task, isActive }) => task.type === 'task' && task.actualFinish === null && isActive,
  );
}

export function getFinishDay(project: Project, milestoneIndex: MilestoneIndex): EpochDay {
  const schedule = getSchedule(project);
  return (milestoneIndex === null ? schedule : schedule.tasks[milestoneIndex]).finishDay;
}

/** Returns "Finish by" or the milestone's deadline, then its date in the active baseline, as far as they exist. */
export function listTargetDates(project: Project, milestoneIndex: MilestoneIndex): TargetDate[] {
  const dueDate = milestoneIndex === null ? project.finishBy : project.tasks[milestoneIndex].deadline;
  const baselineSpan =
    milestoneIndex === null ? getProjectBaselineSpan(project) : getBaselineSpans(project)[milestoneIndex];
  const targets: TargetDate[] = [];
  if (dueDate !== null) targets.push({ kind: 'due', day: toEpochDay(dueDate) });
  if (baselineSpan !== null) targets.push({ kind: 'baseline', day: baselineSpan.finishDay });
  return targets;
}
