import { getMinutesPerDay, toMinutes } from '../calendar/durations';
import { toFinishInstant, toStartInstant } from '../calendar/instant';
import { getCalendarTime } from '../calendar/project-calendars';
import type { WorkingOffset } from '../calendar/working-time';
import { createFilledArray } from '../collections';
import { MINUTES_PER_DAY } from '../model/calendars';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';
import { getAppliedCutoff } from './reference-date';
import { createTimingResolver } from './timing-resolver';
import type { Graph, Network, ScheduledTask } from './types';

/** A task as the passes write to it. No module outside `schedule/` may use this type. */
export type TaskNode = {
  -readonly [Key in Exclude<keyof ScheduledTask, 'parent' | 'children'>]: ScheduledTask[Key];
} & {
  parent: TaskNode | null;
  children: TaskNode[];
  /** The start that an ALAP task takes in the second forward pass; otherwise null. */
  alapOffset: WorkingOffset | null;
  /**
   * During a backward pass, how late a link into the task may reach. Between its two steps, a summary holds here what
   * it imposes on its descendants.
   */
  startLimit: WorkingOffset;
  finishLimit: WorkingOffset;
};

export type NodeNetwork = Network<TaskNode>;

const NO_CHILDREN: TaskNode[] = [];

function getRemainingMinutes(project: Project, task: Task, durationMinutes: number): number {
  if (task.actualFinish !== null) return 0;
  if (task.remainingWork !== null) return toMinutes(project, task.remainingWork.days, task.isElapsed);
  return Math.round((durationMinutes * (100 - task.percentComplete)) / 100);
}

/** Hermes copies a literal of constants in one step, and assigns to a field much faster than it adds one. */
function createBlankNode(): TaskNode {
  return {
    index: 0,
    task: null!,
    parent: null,
    children: null!,
    isSummary: false,
    isActive: true,
    incomingLinks: null!,
    outgoingLinks: null!,
    timing: null!,
    durationMinutes: 0,
    remainingMinutes: 0,
    percentComplete: 0,
    startInstant: 0,
    finishInstant: 0,
    resumeInstant: 0,
    startDay: 0,
    finishDay: 0,
    driver: null!,
    finishDriver: null!,
    boundDriver: null!,
    startOffset: 0,
    finishOffset: 0,
    boundOffset: 0,
    alapOffset: null,
    lateStartOffset: 0,
    startLimit: 0,
    finishLimit: 0,
    levelingDelayMinutes: 0,
    totalFloatMinutes: null,
    isCritical: false,
  };
}

/** Returns a function that puts a task of `project` on its node, with the values that follow from its fields. */
export function createTaskSetter(project: Project): (node: TaskNode, task: Task) => void {
  const { round } = Math;
  const resolveTiming = createTimingResolver(project);
  const minutesPerDay = getMinutesPerDay(project);
  return (node, task) => {
    node.task = task;
    if (task.type === 'summary') {
      node.isSummary = true;
      node.timing = resolveTiming(task, node.index, 0);
      return;
    }
    const durationMinutes = round(task.durationDays * (task.isElapsed ? MINUTES_PER_DAY : minutesPerDay));
    const isAllRemaining = task.percentComplete === 0 && task.remainingWork === null;
    node.timing = resolveTiming(task, node.index, durationMinutes);
    node.durationMinutes = durationMinutes;
    node.remainingMinutes = isAllRemaining ? durationMinutes : getRemainingMinutes(project, task, durationMinutes);
    node.percentComplete = task.percentComplete;
  };
}

function createNodes(project: Project, { incomingLinks, outgoingLinks, activeFlags }: Graph): TaskNode[] {
  const { tasks } = project;
  const { parentIndexes } = getOutline(tasks);
  const setTask = createTaskSetter(project);
  const nodes = createFilledArray<TaskNode>(tasks.length, null!);
  for (let index = 0, count = tasks.length; index < count; index++) {
    const node = createBlankNode();
    nodes[index] = node;
    node.index = index;
    node.children = NO_CHILDREN;
    node.isActive = activeFlags[index];
    node.incomingLinks = incomingLinks[index];
    node.outgoingLinks = outgoingLinks[index];
    setTask(node, tasks[index]);
    const parentIndex = parentIndexes[index];
    if (parentIndex === NO_PARENT) continue;
    const parent = nodes[parentIndex];
    node.parent = parent;
    if (parentIndex === index - 1) parent.children = [node];
    else parent.children[parent.children.length] = node;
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
    cutoffInstant: getAppliedCutoff(project),
  };
}
