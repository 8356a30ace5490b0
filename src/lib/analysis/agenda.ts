import { getWeekday, toEpochDay, type EpochDay } from '../calendar/epoch-day';
import { getResourceAssignments } from '../model/assignment-index';
import type { Project } from '../model/types';
import { getPlannedSchedule, getSchedule } from '../schedule/calculate-schedule';
import type { Extent, ScheduledTask } from '../schedule/types';
import { getWorkingDayDifference } from './baseline-variance';
import { memoizeByReferenceDate } from './memoize-by-reference-date';
import { getLatenesses, type Lateness } from './task-status';

export const MILESTONE_WINDOW_DAYS = 14;

export type AgendaPeriod = 'today' | 'week' | 'three-weeks';

export interface LateTask extends Lateness {
  node: ScheduledTask;
  /** Working days from `dueDay` to the finish, or to the reference date when that is later. */
  delayDays: number;
}

/** The task lists of Overview for the reference date. */
export interface Agenda {
  /** In outline order: those whose scheduled or planned dates include the reference date, or that finished on it. */
  activeNodes: ScheduledTask[];
  /** Overdue ones, then those that are forecast late; each group earliest first. */
  lateTasks: LateTask[];
  /** Unfinished milestones in the next `MILESTONE_WINDOW_DAYS` days, earliest first. */
  milestoneNodes: ScheduledTask[];
  /** Unfinished tasks that start after the reference date, in outline order. */
  futureNodes: ScheduledTask[];
}

function compareLateTasks(first: LateTask, second: LateTask): number {
  if ((first.cause === 'overdue') !== (second.cause === 'overdue')) return first.cause === 'overdue' ? -1 : 1;
  return first.dueDay - second.dueDay;
}

function includesDay({ startDay, finishDay }: Extent, day: EpochDay): boolean {
  return startDay <= day && day <= finishDay;
}

/** The status date moves unfinished work past itself, so the planned dates count too. */
function isActiveOn(node: ScheduledTask, plannedSpan: Extent, day: EpochDay): boolean {
  if (node.percentComplete === 100) return node.finishDay === day;
  return includesDay(node, day) || includesDay(plannedSpan, day);
}

export const getAgenda = memoizeByReferenceDate((project, referenceDate): Agenda => {
  const { tasks } = getSchedule(project);
  const referenceDay = toEpochDay(referenceDate);
  const latenesses = getLatenesses(project, referenceDate);
  const agenda: Agenda = { activeNodes: [], lateTasks: [], milestoneNodes: [], futureNodes: [] };
  const plannedNodes = getPlannedSchedule(project).tasks;
  for (let index = 0; index < tasks.length; index++) {
    const node = tasks[index];
    if (node.isSummary || !node.isActive) continue;
    const { startDay, finishDay, timing } = node;
    if (isActiveOn(node, plannedNodes[index], referenceDay)) agenda.activeNodes.push(node);

    const lateness = latenesses[index];
    if (lateness !== null) {
      const { cause, dueDay } = lateness;
      const delayDays = getWorkingDayDifference(timing.calendarTime, dueDay, Math.max(finishDay, referenceDay));
      agenda.lateTasks.push({ node, cause, dueDay, delayDays });
    }
    if (node.percentComplete === 100 || startDay < referenceDay) continue;
    if (node.task.type === 'milestone') {
      if (startDay <= referenceDay + MILESTONE_WINDOW_DAYS) agenda.milestoneNodes.push(node);
    } else if (startDay > referenceDay) {
      agenda.futureNodes.push(node);
    }
  }
  agenda.lateTasks.sort(compareLateTasks);
  agenda.milestoneNodes.sort((first, second) => first.finishDay - second.finishDay);
  return agenda;
});

/** Keeps the entries of `agenda` to which the resource `resourceId` is assigned. */
export function filterAgenda(project: Project, agenda: Agenda, resourceId: string): Agenda {
  const taskIds = new Set(getResourceAssignments(project, resourceId).map(({ taskId }) => taskId));
  const isAssigned = ({ task }: ScheduledTask): boolean => taskIds.has(task.id);
  return {
    activeNodes: agenda.activeNodes.filter(isAssigned),
    lateTasks: agenda.lateTasks.filter(({ node }) => isAssigned(node)),
    milestoneNodes: agenda.milestoneNodes.filter(isAssigned),
    futureNodes: agenda.futureNodes.filter(isAssigned),
  };
}

/** Returns the tasks that start on the first day after the reference date on which any starts. */
export function listNextNodes({ futureNodes }: Agenda): ScheduledTask[] {
  const nextDay = futureNodes.reduce((earliestDay, { startDay }) => Math.min(earliestDay, startDay), Infinity);
  return futureNodes.filter(({ startDay }) => startDay === nextDay);
}

/** Returns the active tasks, then those that start by `lastDay`, earliest first. */
export function listNodesThrough({ activeNodes, futureNodes }: Agenda, lastDay: EpochDay): ScheduledTask[] {
  const activeNodeSet = new Set(activeNodes);
  const comingNodes = futureNodes.filter((node) => node.startDay <= lastDay && !activeNodeSet.has(node));
  return activeNodes.concat(
    comingNodes.sort((first, second) => first.startDay - second.startDay || first.index - second.index),
  );
}

/** Returns the last day that `period` covers from `referenceDay`. `weekStart` is a weekday; 0 is Sunday. */
export function getPeriodLastDay(period: AgendaPeriod, referenceDay: EpochDay, weekStart: number): EpochDay {
  if (period === 'today') return referenceDay;
  return referenceDay + (period === 'week' ? (weekStart + 6 - getWeekday(referenceDay)) % 7 : 20);
}
