import type { EpochDay } from '../calendar/epoch-day';
import { toStoredDate } from '../calendar/instant';
import { changeTaskFields } from '../edits/task-duration';
import { getTaskIndex } from '../model/outline';
import { isUnstartedAlap } from '../model/records';
import type { IsoDate, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getDaysLeft } from '../schedule/days-left';
import { getCutoffInstant } from '../schedule/reference-date';
import { createScenario } from '../schedule/scenario';
import type { Schedule, ScheduledTask } from '../schedule/types';
import { findFinishTask, listDrivingTasks, type MilestoneIndex } from './driving-tasks';

/** Whole days subtracted from a task's remaining work. */
export interface DurationCut {
  taskId: string;
  days: number;
}

/** Returns the days of work that a cut is taken from. */
export function getUncutDays(project: Project, taskIndex: number, today: IsoDate): number {
  const node = getSchedule(project).tasks[taskIndex];
  const { actualStart, remainingWork, durationDays } = node.task;
  if (actualStart === null && remainingWork === null) return durationDays;
  return getDaysLeft(project, node, getCutoffInstant(project, today));
}

/** A cut leaves at least a day of work, and does not apply to a task whose dates are pinned or derived. */
export function getMaxCutDays(project: Project, taskIndex: number, today: IsoDate): number {
  const { pinnedDates, spanKind } = project.tasks[taskIndex];
  if (pinnedDates !== null || spanKind !== null) return 0;
  return Math.max(0, Math.floor(getUncutDays(project, taskIndex, today)) - 1);
}

/** Unstarted work gets a shorter duration, and started work fewer days left. */
function getCutFields(
  project: Project,
  taskIndex: number,
  cutDays: number,
  today: IsoDate,
): Pick<Task, 'durationDays' | 'remainingWork'> {
  const node = getSchedule(project).tasks[taskIndex];
  const { actualStart, remainingWork, durationDays } = node.task;
  if (cutDays === 0) return { durationDays, remainingWork };
  const days = getUncutDays(project, taskIndex, today) - cutDays;
  if (actualStart === null && remainingWork === null) return { durationDays: days, remainingWork };
  const from = remainingWork?.from ?? toStoredDate(Math.max(node.startInstant, getCutoffInstant(project, today)));
  return { durationDays, remainingWork: { days, from } };
}

export function applyCuts(project: Project, cuts: readonly DurationCut[], today: IsoDate): Project {
  return cuts.reduce((cutProject, { taskId, days }) => {
    const fields = getCutFields(project, getTaskIndex(project, taskId), days, today);
    return changeTaskFields(cutProject, taskId, fields);
  }, project);
}

/** Tries cuts on a private copy of a project, and measures one date. */
export interface CutTrial {
  getCutDays(taskIndex: number): number;
  setCutDays(taskIndex: number, cutDays: number): void;
  calculateFinishDay(): EpochDay;
  /** Returns `listDrivingTasks` for the last `calculateFinishDay`. */
  listDrivingTasks(): ScheduledTask[];
  /**
   * Returns whether the last `calculateFinishDay` took a milestone off a link that can leave it on a day off. A date
   * puts a milestone on a working day, so a smaller cut may give an earlier day.
   */
  hasReleasedMilestone(): boolean;
  /** An ALAP task follows the project finish, so a path of early dates does not prove that a date stays. */
  hasAlapTasks: boolean;
}

/** Returns the open milestones whose driving link has a lag or comes from another calendar. */
function listOffCalendarMilestones({ tasks }: Schedule): ScheduledTask[] {
  return tasks.filter(({ task, driver, timing }) => {
    if (task.type !== 'milestone' || driver.kind !== 'link') return false;
    return driver.lagMinutes !== 0 || tasks[driver.predecessorIndex].timing.axis !== timing.workingTime;
  });
}

export function createCutTrial(project: Project, milestoneIndex: MilestoneIndex, today: IsoDate): CutTrial {
  const scenario = createScenario(project);
  const { network } = scenario;
  const hasAlapTasks = project.tasks.some(isUnstartedAlap);
  const cutDaysByIndex = new Map<number, number>();

  const offCalendarMilestones = listOffCalendarMilestones(getSchedule(project));

  function traceFinish(index: MilestoneIndex): ScheduledTask[] {
    const finishTask = findFinishTask(network, index);
    return finishTask === null ? [] : listDrivingTasks(network, finishTask);
  }

  return {
    hasAlapTasks,
    hasReleasedMilestone: () => offCalendarMilestones.some(({ index }) => network.tasks[index].driver.kind !== 'link'),
    getCutDays: (taskIndex) => cutDaysByIndex.get(taskIndex) ?? 0,
    setCutDays(taskIndex, cutDays) {
      cutDaysByIndex.set(taskIndex, cutDays);
      scenario.updateTask(taskIndex, getCutFields(project, taskIndex, cutDays, today));
    },
    calculateFinishDay() {
      const { finishDay } = hasAlapTasks ? scenario.calculate() : scenario.calculateEarlyDates();
      return milestoneIndex === null ? finishDay : network.tasks[milestoneIndex].finishDay;
    },
    listDrivingTasks() {
      if (!hasAlapTasks) return traceFinish(milestoneIndex);
      const lateTasks = traceFinish(milestoneIndex);
      scenario.calculateEarlyDates();
      return [...new Set([...lateTasks, ...traceFinish(milestoneIndex), ...traceFinish(null)])];
    },
  };
}
