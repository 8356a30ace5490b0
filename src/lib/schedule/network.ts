import { getMinutesPerDay, toMinutes } from '../calendar/durations';
import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { getCalendarTime } from '../calendar/project-calendars';
import type { WorkingOffset } from '../calendar/working-time';
import { MINUTES_PER_DAY } from '../model/calendars';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';
import { PROJECT_START_DRIVER } from './drivers';
import { getStatusInstant } from './reference-date';
import { createTimingResolver } from './timing';
import type { Graph, Network, ScheduledTask } from './types';

/** A task as the passes write to it. No module outside `schedule/` may use this type. */
export type TaskNode = {
  -readonly [Key in Exclude<keyof ScheduledTask, 'parent' | 'children'>]: ScheduledTask[Key];
} & {
  parent: TaskNode | null;
  children: TaskNode[];
  /** The start that an ALAP task takes in the second forward pass; otherwise -Infinity. */
  alapOffset: WorkingOffset;
  /**
   * How late a link into the task may reach: `late` limits keep the project finish, and `free` ones move no successor.
   * Between its two steps, a summary holds here what it imposes on its descendants.
   */
  lateStartLimit: WorkingOffset;
  lateFinishLimit: WorkingOffset;
  freeStartLimit: WorkingOffset;
  freeFinishLimit: WorkingOffset;
};

export type NodeNetwork = Network<TaskNode>;

const NO_CHILDREN: TaskNode[] = [];

export function getRemainingMinutes(project: Project, task: Task, durationMinutes: number): number {
  if (task.actualFinish !== null) return 0;
  if (task.remainingWork !== null) return toMinutes(project, task.remainingWork.days, task.isElapsed);
  return Math.round((durationMinutes * (100 - task.percentComplete)) / 100);
}

function createNodes(project: Project, { incomingLinks, outgoingLinks, activeFlags }: Graph): TaskNode[] {
  const { tasks } = project;
  const { parentIndexes } = getOutline(tasks);
  const resolveTiming = createTimingResolver(project);
  const minutesPerDay = getMinutesPerDay(project);
  const nodes = new Array<TaskNode>(tasks.length);
  for (let index = 0; index < tasks.length; index++) {
    const task = tasks[index];
    const { percentComplete } = task;
    const parent = parentIndexes[index] === NO_PARENT ? null : nodes[parentIndexes[index]];
    const isSummary = task.type === 'summary';
    const durationMinutes = Math.round(task.durationDays * (task.isElapsed ? MINUTES_PER_DAY : minutesPerDay));
    const isAllRemaining = percentComplete === 0 && task.remainingWork === null;
    // Hermes copies a literal's leading constant fields in one step, so those come first.
    const node: TaskNode = {
      startInstant: 0,
      finishInstant: 0,
      resumeInstant: 0,
      startDay: 0,
      finishDay: 0,
      startOffset: 0,
      finishOffset: 0,
      boundOffset: 0,
      lateStartOffset: 0,
      lateStartLimit: 0,
      lateFinishLimit: 0,
      freeStartLimit: 0,
      freeFinishLimit: 0,
      levelingDelayMinutes: 0,
      totalFloatMinutes: null,
      freeFloatMinutes: null,
      isCritical: false,
      alapOffset: -Infinity,
      driver: PROJECT_START_DRIVER,
      finishDriver: PROJECT_START_DRIVER,
      boundDriver: PROJECT_START_DRIVER,
      index,
      task,
      parent,
      children: isSummary ? [] : NO_CHILDREN,
      isSummary,
      isActive: activeFlags[index],
      incomingLinks: incomingLinks[index],
      outgoingLinks: outgoingLinks[index],
      timing: resolveTiming(task, durationMinutes),
      durationMinutes,
      remainingMinutes: isAllRemaining ? durationMinutes : getRemainingMinutes(project, task, durationMinutes),
      percentComplete,
    };
    if (parent !== null) parent.children.push(node);
    nodes[index] = node;
  }
  return nodes;
}

/** Puts the tasks of a valid `project` on its `graph`, with no dates calculated yet. */
export function buildNetwork(project: Project, graph: Graph): NodeNetwork {
  return {
    graph,
    tasks: createNodes(project, graph),
    workingTime: getCalendarTime(project),
    hoursPerDay: project.hoursPerDay,
    options: project.options,
    projectStartInstant: toStartInstant(project.start),
    finishByInstant: project.finishBy === null ? Infinity : toFinishInstant(project.finishBy),
    cutoffInstant: (project.isStatusDateApplied ? getStatusInstant(project) : null) ?? -Infinity,
  };
}
