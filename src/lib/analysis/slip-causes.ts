import { getMinutesPerDay } from '../calendar/durations';
import type { Instant } from '../calendar/instant';
import { getDriverChain, type DriverStep } from '../explain/driver-chain';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { Driver, Extent, Schedule, ScheduledTask } from '../schedule/types';

/** The working days by which one task, or the date that the chain starts from, moves the finish. */
export interface FinishCause {
  source: { kind: 'task'; taskId: string; name: string } | { kind: 'project-start' | 'status-date' };
  days: number;
}

/** How far one date of the chain moved in the direction of the finish, and the source of any increase there. */
interface ShiftPoint {
  source: FinishCause['source'];
  /** Null for a task that only the traced plan has. */
  minutes: number | null;
}

function getStartSource({ task }: ScheduledTask, driver: Driver): FinishCause['source'] {
  if (driver.kind === 'project-start' || driver.kind === 'status-date') return { kind: driver.kind };
  return { kind: 'task', taskId: task.id, name: task.name };
}

type ChainDate = Pick<DriverStep, 'node' | 'isFinish'>;

function getChainInstant({ node, isFinish }: ChainDate): Instant {
  return isFinish ? node.finishInstant : node.startInstant;
}

/** Returns the date of the task under a summary that sets the summary's own. */
function findLeafDate(date: ChainDate): ChainDate {
  let { node } = date;
  for (;;) {
    const driver: Driver = date.isFinish ? node.finishDriver : node.driver;
    if (driver.kind !== 'child') return { node, isFinish: date.isFinish };
    node = driver.child;
  }
}

/** Returns the last predecessor date that the actual start of `node` followed, by its own link or a summary's. */
function findActualPredecessor({ tasks, graph }: Schedule, node: ScheduledTask): ChainDate | null {
  if (node.task.actualStart === null) return null;
  let latest: ChainDate | null = null;
  for (let owner: ScheduledTask | null = node; owner !== null; owner = owner.parent) {
    for (const { predecessorIndex, isFromFinish, isToFinish } of graph.drivingLinks[owner.index]) {
      const date = findLeafDate({ node: tasks[predecessorIndex], isFinish: isFromFinish });
      if (isToFinish || getChainInstant(date) > node.startInstant) continue;
      if (latest === null || getChainInstant(date) > getChainInstant(latest)) latest = date;
    }
  }
  return latest;
}

/** A driver chain ends at started work. Returns the steps from the start of that work back through the work done. */
function listActualSteps(schedule: Schedule, { node: lastNode, driver }: DriverStep): DriverStep[] {
  const steps: DriverStep[] = [];
  let date = findActualPredecessor(schedule, lastNode);
  if (date !== null && driver !== lastNode.driver)
    steps.push({ node: lastNode, isFinish: false, driver: lastNode.driver });
  const visitedNodes = new Set([lastNode]);
  for (; date !== null && !visitedNodes.has(date.node); date = findActualPredecessor(schedule, date.node)) {
    visitedNodes.add(date.node);
    steps.push({ ...date, driver: date.node.driver });
  }
  return steps;
}

function listShiftPoints(
  project: Project,
  findOtherSpan: (taskId: string) => Extent | null,
  sign: number,
): ShiftPoint[] {
  const schedule = getSchedule(project);
  const { tasks, finishInstant, workingTime, graph } = schedule;
  const lastNode = tasks.findLast(
    (node) => !node.isSummary && graph.drivingFlags[node.index] && node.finishInstant === finishInstant,
  );
  if (lastNode === undefined) return [];
  const chain = getDriverChain(project, lastNode.task.id);
  const steps = [...chain, ...listActualSteps(schedule, chain.at(-1)!)].filter(({ node }) => !node.isSummary);
  const points: ShiftPoint[] = [];
  for (const { node, isFinish, driver } of steps.reverse()) {
    const span = findOtherSpan(node.task.id);
    const getShift = (field: 'startInstant' | 'finishInstant'): number | null =>
      span === null ? null : sign * (workingTime.toOffset(node[field]) - workingTime.toOffset(span[field]));
    const source = { kind: 'task', taskId: node.task.id, name: node.task.name } as const;
    const isStartDriven = driver === node.driver && !(driver.kind === 'link' && driver.isToFinish);
    if (isStartDriven) points.push({ source: getStartSource(node, driver), minutes: getShift('startInstant') });
    if (isFinish || node === lastNode) points.push({ source, minutes: getShift('finishInstant') });
  }
  return points;
}

/**
 * Divides `totalDays`, the movement of the finish, among the tasks of the chain that drives the finish of `project`.
 * A task causes what it adds to the shift that reaches it, less what float later in the chain absorbs. `sign` is 1 when
 * `project` finishes after the plan whose dates `findOtherSpan` returns, and -1 otherwise. The largest cause is first.
 */
export function listFinishCauses(
  project: Project,
  findOtherSpan: (taskId: string) => Extent | null,
  totalDays: number,
  sign: number,
): FinishCause[] {
  if (totalDays === 0) return [];
  const points = listShiftPoints(project, findOtherSpan, sign);
  const minutesPerDay = getMinutesPerDay(project);
  const causesByKey = new Map<string, FinishCause>();
  let laterDays = Math.abs(totalDays);
  for (let index = points.length - 1; index >= 0; index--) {
    // A task with no other dates takes the increase up to the next task that has them.
    if (index > 0 && points[index - 1].minutes === null) continue;
    const previousDays = index === 0 ? 0 : Math.round(points[index - 1].minutes! / minutesPerDay);
    const days = laterDays - Math.max(previousDays, 0);
    if (days <= 0) continue;
    const { source } = points[index];
    const key = source.kind === 'task' ? source.taskId : source.kind;
    causesByKey.set(key, { source, days: days + (causesByKey.get(key)?.days ?? 0) });
    laterDays -= days;
  }
  return [...causesByKey.values()].sort((first, second) => second.days - first.days);
}
