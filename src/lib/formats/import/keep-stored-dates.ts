import { getWorkingTime, type WorkingOffset } from '../../calendar/working-time';
import { scaleProgress, type Job } from '../../jobs/job';
import { getOutline, NO_PARENT } from '../../model/outline';
import { isUnstartedAlap } from '../../model/records';
import type { Project, Task } from '../../model/types';
import { getStartCapOffset } from '../../schedule/bounds';
import { runForwardStep, type AlapTargets } from '../../schedule/forward-pass';
import type { Step } from '../../schedule/types';
import { adjustTask, reduceLags, replaceConstraint } from './adjust-task';
import { findDifferingNodes } from './date-report';
import { rewriteProject, type NetworkEditor } from './rewrite-project';
import type { StoredDates } from './stored-dates';

/** Returns, by task index, the earliest stored start among the descendants that a summary's bound can delay. */
function getEarliestDescendantOffsets({ tasks, calendar }: Project, storedDates: StoredDates[]): WorkingOffset[] {
  const workingTime = getWorkingTime(calendar);
  const { parentIndexes } = getOutline(tasks);
  const offsets = tasks.map(() => Infinity);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const task = tasks[index];
    const storedOffset = storedDates[index].start?.offset ?? Infinity;
    const isCapped = getStartCapOffset(workingTime, task, workingTime.toMinutes(task.durationDays)) <= storedOffset;
    if (task.type !== 'summary' && task.actualStart === null && !isCapped) offsets[index] = storedOffset;
    const parentIndex = parentIndexes[index];
    if (parentIndex !== NO_PARENT) offsets[parentIndex] = Math.min(offsets[parentIndex], offsets[index]);
  }
  return offsets;
}

/** Relaxes the links and SNET of a summary that would keep a descendant from its stored start day. */
function adjustSummaryBound(editor: NetworkEditor, step: Step, earliestOffset: WorkingOffset): void {
  const { network } = editor;
  const { node } = step;
  if (node.boundOffset <= earliestOffset) return;
  const earliestDay = network.workingTime.getStartDay(earliestOffset);
  if (network.workingTime.getStartDay(node.boundOffset) === earliestDay) return;
  reduceLags(editor, node, earliestOffset);
  runForwardStep(network, step);
  if (node.boundDriver.kind !== 'constraint' || node.boundDriver.owner !== node) return;
  replaceConstraint(editor, node, 'SNET', earliestDay);
  runForwardStep(network, step);
}

/** Adjusts `project` on the assumption that each ALAP task will end up on its stored start. */
function adjustProject(project: Project, storedDates: StoredDates[]): Job<Project> {
  const earliestOffsets = getEarliestDescendantOffsets(project, storedDates);
  return rewriteProject(project, (editor, step) => {
    const { kind, node } = step;
    const stored = storedDates[node.index];
    const alapTargets: AlapTargets | undefined =
      isUnstartedAlap(node.task) && stored.start !== null
        ? { startOffsets: new Map([[node, stored.start.offset]]), projectFinishOffset: NaN }
        : undefined;
    runForwardStep(editor.network, step, alapTargets);
    if (kind === 'task') adjustTask(editor, step, stored);
    else if (kind === 'bound') adjustSummaryBound(editor, step, earliestOffsets[node.index]);
  });
}

// Releasing one ALAP task can move another, and each round costs a schedule.
const MAX_ROUND_COUNT = 4;

/** Returns `project` with the fewest changes that make its tasks show `storedDates`, as far as they can. */
export function* keepStoredDates(project: Project, storedDates: StoredDates[]): Job<Project> {
  if (findDifferingNodes(project, storedDates).length === 0) return project;
  let sourceProject = project;
  for (let round = 1; ; round++) {
    const [from, to] = [(round - 1) / MAX_ROUND_COUNT, round / MAX_ROUND_COUNT];
    yield from;
    const adjustedProject = yield* scaleProgress(adjustProject(sourceProject, storedDates), from, to);
    yield to;
    const alapNodes = findDifferingNodes(adjustedProject, storedDates).filter(({ task }) => isUnstartedAlap(task));
    if (alapNodes.length === 0 || round === MAX_ROUND_COUNT) return adjustedProject;

    // A late start is known only after the backward pass, so an ALAP task that missed its date is tried again as ASAP.
    const alapIndexes = new Set(alapNodes.map(({ index }) => index));
    const tasks = sourceProject.tasks.map((task, index): Task => {
      const isReleased = alapIndexes.has(index) || (round === MAX_ROUND_COUNT - 1 && isUnstartedAlap(task));
      return isReleased ? { ...task, constraintType: 'ASAP' } : task;
    });
    sourceProject = { ...sourceProject, tasks };
  }
}
