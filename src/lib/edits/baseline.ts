import { getBaselineSpans } from '../analysis/baseline-variance';
import { getCosts } from '../analysis/cost';
import { toDays } from '../calendar/durations';
import { toStoredDate } from '../calendar/instant';
import { LIMITS } from '../model/limits';
import { nameSchema } from '../model/value-schemas';
import { getActiveBaseline } from '../model/records';
import type { Baseline, BaselineTask, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ScheduledTask } from '../schedule/types';
import { EditError, validateRecord } from './edit-error';

function createEntries(project: Project, nodes: ScheduledTask[]): BaselineTask[] {
  const { ownCosts, projectCost } = getCosts(project);
  if (!Number.isSafeInteger(projectCost)) throw new EditError('This plan’s cost is too large for a baseline');
  return nodes.map((node) => ({
    taskId: node.task.id,
    start: toStoredDate(node.startInstant, node.startDay),
    finish: toStoredDate(node.finishInstant, node.finishDay),
    durationDays:
      node.isSummary || node.task.spanKind !== null ? toDays(project, node.durationMinutes) : node.task.durationDays,
    cost: ownCosts[node.index],
  }));
}

/** A summary needs an entry only for what cannot be rolled up: its price and its pinned dates. */
function needsEntry({ task, isActive, isSummary }: ScheduledTask): boolean {
  return isActive && (!isSummary || task.fixedCost !== 0 || task.pinnedDates !== null);
}

function createAllEntries(project: Project): BaselineTask[] {
  const nodes = getSchedule(project).tasks.filter(needsEntry);
  if (nodes.length === 0) throw new EditError('Add tasks before saving a baseline');
  return createEntries(project, nodes);
}

function updateBaseline(project: Project, baselineId: string, changes: Partial<Baseline>): Project {
  const baselines = project.baselines.map((other) => (other.id === baselineId ? { ...other, ...changes } : other));
  return { ...project, baselines };
}

function validateName({ baselines }: Project, baselineId: string, name: string): string {
  const validName = validateRecord(nameSchema, name);
  if (baselines.some((other) => other.id !== baselineId && other.name === validName)) {
    throw new EditError('Another baseline has this name');
  }
  return validName;
}

/** Returns the first of "Baseline", "Baseline 2" and so on that no baseline has. */
export function getNewBaselineName({ baselines }: Project): string {
  for (let number = 1; ; number++) {
    const name = number === 1 ? 'Baseline' : `Baseline ${number}`;
    if (!baselines.some((baseline) => baseline.name === name)) return name;
  }
}

/** Saves the current dates and costs as a new baseline, and makes it active. `savedAt` is an ISO timestamp. */
export function saveBaseline(
  project: Project,
  { id, savedAt, name = getNewBaselineName(project) }: { id: string; savedAt: string; name?: string },
): Project {
  if (project.baselines.length >= LIMITS.baselineCount) {
    throw new EditError(`A project can have up to ${LIMITS.baselineCount} baselines`, {
      detail: 'Delete or overwrite one of them.',
    });
  }
  const tasks = createAllEntries(project);
  const baseline = { id, name: validateName(project, id, name), savedAt, tasks, externalId: null };
  return { ...project, baselines: [...project.baselines, baseline], activeBaselineId: id };
}

export function overwriteBaseline(project: Project, baselineId: string, savedAt: string): Project {
  return updateBaseline(project, baselineId, { savedAt, tasks: createAllEntries(project) });
}

export function renameBaseline(project: Project, baselineId: string, name: string): Project {
  const validName = validateName(project, baselineId, name);
  const isUnchanged = project.baselines.some((other) => other.id === baselineId && other.name === validName);
  return isUnchanged ? project : updateBaseline(project, baselineId, { name: validName });
}

export function activateBaseline(project: Project, baselineId: string): Project {
  return project.activeBaselineId === baselineId ? project : { ...project, activeBaselineId: baselineId };
}

/** When the active baseline is deleted, the last remaining one becomes active. */
export function deleteBaseline(project: Project, baselineId: string): Project {
  const baselines = project.baselines.filter(({ id }) => id !== baselineId);
  const wasActive = project.activeBaselineId === baselineId;
  return {
    ...project,
    baselines,
    activeBaselineId: wasActive ? (baselines.at(-1)?.id ?? null) : project.activeBaselineId,
  };
}

/** Returns the active tasks and milestones that have no entry in the active baseline. */
export function listUnbaselinedTasks(project: Project): ScheduledTask[] {
  const spans = getBaselineSpans(project);
  return getSchedule(project).tasks.filter(
    ({ index, isSummary, isActive }) => isActive && !isSummary && spans[index] === null,
  );
}

/** Adds the tasks that the active baseline lacks, with their new summaries, and leaves its other entries as they are. */
export function addNewTasksToBaseline(project: Project): Project {
  const baseline = getActiveBaseline(project);
  if (baseline === null || listUnbaselinedTasks(project).length === 0) return project;
  const spans = getBaselineSpans(project);
  const nodes = getSchedule(project).tasks.filter((node) => needsEntry(node) && spans[node.index] === null);
  return updateBaseline(project, baseline.id, { tasks: baseline.tasks.concat(createEntries(project, nodes)) });
}

/** Returns the baselines of `project` with the entries of each replaced by `mapEntries`. */
export function mapBaselineEntries(
  { baselines }: Project,
  mapEntries: (entries: BaselineTask[]) => BaselineTask[],
): Baseline[] {
  return baselines.map((baseline) => ({ ...baseline, tasks: mapEntries(baseline.tasks) }));
}
