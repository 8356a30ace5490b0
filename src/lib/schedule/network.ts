import { toEpochDay } from '../calendar/epoch-day';
import { getWorkingTime, type WorkingTime } from '../calendar/working-time';
import { getOutline, NO_PARENT } from '../model/outline';
import { isLinkFromFinish, isLinkToFinish } from '../model/records';
import type { Project, Task } from '../model/types';
import { PROJECT_START_DRIVER } from './drivers';
import { sortSteps } from './step-order';
import type { Network, ScheduledTask } from './types';

function createNode(task: Task, index: number, parent: ScheduledTask | null, durationMinutes: number): ScheduledTask {
  // Hermes copies a literal's leading constant fields in one step, so those come first.
  return {
    startOffset: 0,
    finishOffset: 0,
    startDay: 0,
    finishDay: 0,
    boundOffset: 0,
    levelingDelayMinutes: 0,
    lateStartOffset: 0,
    lateFinishOffset: 0,
    totalFloatMinutes: null,
    freeFloatMinutes: null,
    isCritical: false,
    driver: PROJECT_START_DRIVER,
    finishDriver: PROJECT_START_DRIVER,
    boundDriver: PROJECT_START_DRIVER,
    index,
    task,
    parent,
    children: [],
    isSummary: task.type === 'summary',
    incomingLinks: [],
    outgoingLinks: [],
    durationMinutes,
    percentComplete: task.percentComplete,
  };
}

function createNodes({ tasks }: Project, workingTime: WorkingTime): ScheduledTask[] {
  const { parentIndexes } = getOutline(tasks);
  const nodes = new Array<ScheduledTask>(tasks.length);
  for (let index = 0; index < tasks.length; index++) {
    const task = tasks[index];
    const parent = parentIndexes[index] === NO_PARENT ? null : nodes[parentIndexes[index]];
    const node = createNode(task, index, parent, workingTime.toMinutes(task.durationDays));
    parent?.children.push(node);
    nodes[index] = node;
  }
  return nodes;
}

function connectNodes({ tasks, dependencies }: Project, nodes: ScheduledTask[], workingTime: WorkingTime): void {
  const { indexById } = getOutline(tasks);
  for (let index = 0; index < dependencies.length; index++) {
    const dependency = dependencies[index];
    const predecessor = nodes[indexById.get(dependency.predecessorId)!];
    predecessor.outgoingLinks.push({
      kind: 'link',
      dependency,
      predecessor,
      successor: nodes[indexById.get(dependency.successorId)!],
      lagMinutes: workingTime.toMinutes(dependency.lagDays),
      isFromFinish: isLinkFromFinish(dependency.type),
      isToFinish: isLinkToFinish(dependency.type),
    });
  }
  // Filling the incoming lists in outline order makes drivers and cycles independent of the order of the links.
  for (let index = 0; index < nodes.length; index++) {
    const { outgoingLinks } = nodes[index];
    for (let linkIndex = 0; linkIndex < outgoingLinks.length; linkIndex++) {
      const link = outgoingLinks[linkIndex];
      link.successor.incomingLinks.push(link);
    }
  }
}

/** Builds the dependency graph of a valid `project`, with no dates calculated yet. */
export function buildNetwork(project: Project): Network {
  const workingTime = getWorkingTime(project.calendar);
  const tasks = createNodes(project, workingTime);
  connectNodes(project, tasks, workingTime);
  const { steps, cycles } = sortSteps(tasks);
  const statusDate = project.isStatusDateApplied ? project.statusDate : null;
  return {
    workingTime,
    tasks,
    steps,
    cycles,
    projectStartOffset: workingTime.getDayStartOffset(toEpochDay(project.start)),
    statusOffset: statusDate === null ? -Infinity : workingTime.getDayStartOffset(toEpochDay(statusDate)),
  };
}
