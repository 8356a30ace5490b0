import { getWorkMinutes } from '../../analysis/work';
import { getEarlierDate } from '../../calendar/epoch-day';
import { toStartInstant, type Instant } from '../../calendar/instant';
import { resolveStartInstant } from '../../calendar/stored-dates';
import { mapInBatches, type Job } from '../../jobs/job';
import { getResource } from '../../model/assignment-index';
import { getOutline, NO_PARENT } from '../../model/outline';
import { isFixedConstraint, isUnstartedAlap } from '../../model/records';
import type { Project, StoredDate, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { createScenario, type Scenario } from '../../schedule/scenario';
import type { ScheduledTask, Step } from '../../schedule/types';
import { ADJUSTMENTS, pinTask, reduceLags, replaceConstraint } from './adjustments';
import { showsTargetDates, type TargetDates } from './target-dates';

export interface KeepDatesOptions {
  /** Whether a task that no adjustment moves to its dates is pinned to them. */
  canPin: boolean;
}

/** Returns the tasks that do not show their entry of `targets`, which is by task index. */
export function findDifferingNodes(project: Project, targets: TargetDates[]): ScheduledTask[] {
  return getSchedule(project).tasks.filter((node) => !showsTargetDates(node, targets[node.index]));
}

/** Returns, by task index, the earliest target start among the descendants that a summary's bound can delay. */
function listEarliestStarts({ tasks }: Project, targets: TargetDates[]): (StoredDate | null)[] {
  const { parentIndexes } = getOutline(tasks);
  const starts: (StoredDate | null)[] = tasks.map(() => null);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const { type, actualStart, pinnedDates, constraintType } = tasks[index];
    const isMovable = actualStart === null && pinnedDates === null && !isFixedConstraint(constraintType);
    if (type !== 'summary' && isMovable) starts[index] = targets[index].start;
    const parentIndex = parentIndexes[index];
    const start = starts[index];
    if (parentIndex === NO_PARENT || start === null || pinnedDates !== null) continue;
    starts[parentIndex] = getEarlierDate(start, starts[parentIndex] ?? start);
  }
  return starts;
}

/** Relaxes the links and SNET of a summary that would keep a descendant from the day of `earliestStart`. */
function adjustSummaryBound(scenario: Scenario, step: Step, earliestStart: StoredDate): void {
  const node = scenario.network.tasks[step.taskIndex];
  const { workingTime } = node.timing;
  const start = resolveStartInstant(node.timing.workingTime, earliestStart);
  const isTooLate = (): boolean =>
    workingTime.getStartDay(workingTime.toOffset(node.boundOffset)) >
    workingTime.getStartDay(workingTime.toOffset(start));
  if (node.task.pinnedDates !== null || !isTooLate()) return;
  reduceLags(scenario, node, start, start);
  scenario.calculateStep(step);
  if (node.task.constraintType !== 'SNET' || toStartInstant(node.task.constraintDate!) <= start) return;
  replaceConstraint(scenario, node, 'SNET', earliestStart);
  scenario.calculateStep(step);
}

/** Actual dates fix both ends of finished work, and the one date of a started milestone. */
function isAdjustable({ task, durationMinutes }: ScheduledTask): boolean {
  if (task.pinnedDates !== null || task.spanKind !== null) return false;
  return task.actualFinish === null && (task.actualStart === null || durationMinutes > 0);
}

/** Calculates the task of `step`, and changes it until it shows `target` or no adjustment remains. */
function adjustTask(scenario: Scenario, step: Step, target: TargetDates, { canPin }: KeepDatesOptions): void {
  const node = scenario.network.tasks[step.taskIndex];
  const originalTask = node.task;
  function calculateTask(): boolean {
    const isAlap = isUnstartedAlap(node.task) && target.start !== null;
    const alapStart: Instant | undefined = isAlap
      ? resolveStartInstant(node.timing.workingTime, target.start!)
      : undefined;
    scenario.calculateStep(step, alapStart);
    return showsTargetDates(node, target);
  }

  if (calculateTask() || !isAdjustable(node)) return;
  const originalLags = node.incomingLinks.map(({ dependency: { lagDays, isElapsed } }) => ({ lagDays, isElapsed }));
  for (const applyAdjustment of ADJUSTMENTS) {
    applyAdjustment(scenario, node, target);
    if (calculateTask()) return;
  }
  if (!canPin) return;

  // A pin needs none of the adjustments.
  scenario.updateTask(node.index, originalTask);
  node.incomingLinks.forEach((link, index) => scenario.updateLink(link, originalLags[index]));
  pinTask(scenario, node, target);
  if (calculateTask()) return;
  scenario.updateTask(node.index, originalTask);
  calculateTask();
}

/** Adjusts `project` on the assumption that each ALAP task will be scheduled on its target start. */
function* adjustProject(project: Project, targets: TargetDates[], options: KeepDatesOptions): Job<Project> {
  const earliestStarts = listEarliestStarts(project, targets);
  const scenario = createScenario(project);
  yield* mapInBatches(scenario.network.graph.steps, (step) => {
    if (step.kind === 'task') return adjustTask(scenario, step, targets[step.taskIndex], options);
    scenario.calculateStep(step);
    const earliestStart = earliestStarts[step.taskIndex];
    if (step.kind === 'bound' && earliestStart !== null) adjustSummaryBound(scenario, step, earliestStart);
  });
  return scenario.toProject();
}

/** Stores the work of each assignment whose task has another duration than in `original`, so that no cost changes. */
export function keepAssignmentWork(original: Project, adjusted: Project): Project {
  const { indexById } = getOutline(original.tasks);
  const assignments = adjusted.assignments.map((assignment) => {
    const index = indexById.get(assignment.taskId)!;
    if (adjusted.tasks[index].durationDays === original.tasks[index].durationDays || assignment.workHours !== null)
      return assignment;
    if (getResource(original, assignment.resourceId).type !== 'work') return assignment;
    return { ...assignment, workHours: getWorkMinutes(original, assignment) / 60 };
  });
  return { ...adjusted, assignments };
}

/** Returns the indexes of the ALAP tasks that miss their target, or that drive a successor which misses its own. */
function findDifferingAlapIndexes(project: Project, targets: TargetDates[]): Set<number> {
  const indexes = findDifferingNodes(project, targets).map(({ task, index, driver }) =>
    driver.kind === 'link' && !isUnstartedAlap(task) ? driver.predecessorIndex : index,
  );
  return new Set(indexes.filter((index) => isUnstartedAlap(project.tasks[index])));
}

// Making one ALAP task ASAP can move another, and each round costs a schedule.
const MAX_ROUND_COUNT = 4;

/** Returns `project` with the fewest changes that make its tasks show `targets`, which is by task index. */
export function* keepDates(project: Project, targets: TargetDates[], options: KeepDatesOptions): Job<Project> {
  if (findDifferingNodes(project, targets).length === 0) return project;
  let sourceProject = project;
  for (let round = 1; ; round++) {
    yield;
    const adjustedProject = keepAssignmentWork(project, yield* adjustProject(sourceProject, targets, options));
    yield;
    const alapIndexes = findDifferingAlapIndexes(adjustedProject, targets);
    if (alapIndexes.size === 0 || round === MAX_ROUND_COUNT) return adjustedProject;

    // A late start is known only after the backward pass, so an ALAP task that missed its date is tried again as ASAP.
    const tasks = sourceProject.tasks.map((task, index): Task => {
      const isReleased = alapIndexes.has(index) || (round === MAX_ROUND_COUNT - 1 && isUnstartedAlap(task));
      return isReleased ? { ...task, constraintType: 'ASAP' } : task;
    });
    sourceProject = { ...sourceProject, tasks };
  }
}
