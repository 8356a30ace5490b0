import { toDays, toMinutes } from '../calendar/durations';
import { toStartInstant } from '../calendar/instant';
import { compareProjects, type Comparison } from '../compare/comparison';
import { isEquivalentValue } from '../compare/equal-values';
import { saveBaseline } from '../edits/baseline';
import { markDeletedTasks } from '../edits/delete-tasks';
import type { Job } from '../jobs/job';
import type { TaskUpdateFields } from '../merge/updates';
import {
  getTaskStampKey,
  isEnteredByUser,
  REVISION_AUTHOR,
  stampChanges,
  STAMPED_FIELDS,
} from '../model/change-stamps';
import { LIMITS } from '../model/limits';
import { findTaskIndex, getTaskIndex } from '../model/outline';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getAppliedCutoff } from '../schedule/reference-date';
import { truncateText } from '../text/text-window';
import { alignFile } from './align-file';
import { transferCosts } from './transfer-costs';
import { fillMissingData } from './fill-missing-data';
import { hasProgress, insertKeptTasks, listKeptTasks } from './kept-tasks';
import type { TaskMatches } from './match-tasks';

/** A task that has different progress here and in the file. */
export interface ProgressConflict {
  localTask: Task;
  /** The values of the file that differ. */
  fields: TaskUpdateFields;
  usesFile: boolean;
}

export interface RevisionChoices {
  matches: TaskMatches;
  /** The user's answers to `ProgressConflict`s, by local task ID. */
  usesFileProgress: ReadonlyMap<string, boolean>;
}

export interface Revision {
  /** From the local project to the file's plan with the local records of work. */
  comparison: Comparison;
  conflicts: ProgressConflict[];
  /** The removed tasks that hold progress, money spent or notes, as the inactive tasks that keep them. */
  keptTasks: Task[];
}

/** Files state the same remaining work in other ways: by the percent alone, or from the next working time. */
function hasEqualRemainingWork(local: Project, file: Project, localTask: Task, fileTask: Task): boolean {
  const { timing, startInstant, remainingMinutes } = getSchedule(local).tasks[getTaskIndex(local, localTask.id)];
  const { remainingWork, durationDays, percentComplete, isElapsed } = fileTask;
  const fileDays = remainingWork?.days ?? (durationDays * (100 - percentComplete)) / 100;
  if (Math.abs(toMinutes(file, fileDays, isElapsed) - remainingMinutes) > 1) return false;
  const minInstant = Math.max(startInstant, getAppliedCutoff(local));
  const getResumeOffset = (task: Task): number =>
    timing.workingTime.toOffset(
      task.remainingWork === null ? minInstant : Math.max(minInstant, toStartInstant(task.remainingWork.from)),
    );
  return getResumeOffset(localTask) === getResumeOffset(fileTask);
}

/** The file is the default only when its progress is not lower, and the local progress came from an earlier file. */
function findConflict(
  local: Project,
  file: Project,
  localTask: Task,
  fileTask: Task,
  choices: RevisionChoices,
): ProgressConflict | null {
  if (!hasProgress(localTask) || !hasProgress(fileTask)) return null;
  const subjects = ['progress', 'start'] as const;
  const differingFields = subjects
    .flatMap((subject) => STAMPED_FIELDS[subject])
    .filter((field) => !isEquivalentValue(localTask[field], fileTask[field]))
    .filter((field) => field !== 'remainingWork' || !hasEqualRemainingWork(local, file, localTask, fileTask));
  if (differingFields.length === 0) return null;
  const fields = Object.fromEntries(differingFields.map((field) => [field, fileTask[field]]));
  const isEntered = subjects.some((subject) => isEnteredByUser(local, getTaskStampKey(localTask.id, subject)));
  const isFileDefault = !isEntered && fileTask.percentComplete >= localTask.percentComplete;
  return { localTask, fields, usesFile: choices.usesFileProgress.get(localTask.id) ?? isFileDefault };
}

/** Remaining work keeps its minutes when the length of a day changes. */
function pickProgress(local: Project, file: Project, localTask: Task, fileTask: Task): Partial<Task> {
  const { percentComplete, actualStart, actualFinish, remainingWork, progressBeforeDone, isElapsed } = localTask;
  const progress = { percentComplete, actualStart, actualFinish, remainingWork, progressBeforeDone };
  if (remainingWork === null || local.hoursPerDay === file.hoursPerDay || isElapsed || fileTask.isElapsed)
    return progress;
  const days = Math.min(toDays(file, toMinutes(local, remainingWork.days)), LIMITS.durationDays);
  return { ...progress, remainingWork: { ...remainingWork, days } };
}

function combineNotes(localNotes: string, fileNotes: string): string {
  if (localNotes.includes(fileNotes)) return localNotes;
  return fileNotes.includes(localNotes) ? fileNotes : `${localNotes}\n\n${fileNotes}`;
}

function pickStatusDate(local: Project, file: Project): Partial<Project> {
  const { statusDate, statusTime, isStatusDateApplied } =
    (file.statusDate ?? '') > (local.statusDate ?? '') ? file : local;
  return { statusDate, statusTime, isStatusDateApplied };
}

/** Builds the plan of `importedFile` with the progress, costs and notes of `local`, and compares the two. */
export function* prepareRevision(local: Project, importedFile: Project, choices: RevisionChoices): Job<Revision> {
  const file = fillMissingData(local, alignFile(local, importedFile, choices.matches));
  yield;
  const { resources, assignments, ownCosts } = transferCosts(local, file);
  const localFields = local.customFields.filter(({ id }) => !file.customFields.some((field) => field.id === id));
  const conflicts: ProgressConflict[] = [];

  function transferRecords(fileTask: Task): Task {
    const localIndex = findTaskIndex(local, fileTask.id);
    if (localIndex === undefined) return fileTask;
    const localTask = local.tasks[localIndex];
    const conflict = findConflict(local, file, localTask, fileTask, choices);
    if (conflict !== null) conflicts.push(conflict);
    const keepsProgress = hasProgress(localTask) && fileTask.type !== 'summary' && !conflict?.usesFile;
    const localValues = localFields.flatMap(({ id }) =>
      id in localTask.customValues ? [[id, localTask.customValues[id]]] : [],
    );
    return {
      ...fileTask,
      ...(keepsProgress && pickProgress(local, file, localTask, fileTask)),
      code: fileTask.code ?? localTask.code,
      durationRange:
        fileTask.durationRange ?? (fileTask.durationDays === localTask.durationDays ? localTask.durationRange : null),
      actualFixedCost: ownCosts.get(fileTask.id) ?? fileTask.actualFixedCost,
      customValues:
        localValues.length === 0
          ? fileTask.customValues
          : { ...fileTask.customValues, ...Object.fromEntries(localValues) },
      notes: combineNotes(localTask.notes, fileTask.notes),
    };
  }

  const { start, importedStatus, hoursPerDay, calendarId, calendars, options, dependencies } = file;
  const revised: Project = {
    ...local,
    ...pickStatusDate(local, file),
    start,
    importedStatus,
    hoursPerDay,
    calendarId,
    calendars,
    options,
    dependencies,
    resources,
    assignments,
    finishBy: file.finishBy,
    customFields: [
      ...local.customFields,
      ...file.customFields.filter(({ id }) => !local.customFields.some((field) => field.id === id)),
    ],
    tasks: file.tasks.map(transferRecords),
  };
  yield;
  getSchedule(revised);
  yield;
  const comparison = compareProjects(local, revised);
  const keptTasks = listKeptTasks(local, file, ownCosts);
  const keptIds = new Set(keptTasks.map(({ id }) => id));
  // A task that an earlier revision removed is already inactive, and stays so.
  const changes = comparison.changes.filter(
    (change) => change.kind !== 'removed' || change.before.isActive || !keptIds.has(change.before.id),
  );
  return { comparison: { ...comparison, changes }, conflicts, keptTasks };
}

/** Returns "Before programme-rev-b", with a number when a baseline has that name. */
function getBaselineName({ baselines }: Project, fileName: string): string {
  const stem = truncateText(`Before ${fileName.replace(/\.\w+$/, '')}`, LIMITS.nameLength - 5);
  for (let number = 1; ; number++) {
    const name = number === 1 ? stem : `${stem} (${number})`;
    if (!baselines.some((baseline) => baseline.name === name)) return name;
  }
}

/** Returns the revised project, with its previous dates as a new baseline. The active baseline stays active. */
export function applyRevision(
  { comparison, keptTasks }: Revision,
  baseline: { id: string; savedAt: string; fileName: string },
): Project {
  const { before, after } = comparison;
  const { id, savedAt, fileName } = baseline;
  const hasDates = getSchedule(before).tasks.some(({ isActive }) => isActive);
  const baselined = hasDates ? saveBaseline(before, { id, savedAt, name: getBaselineName(before, fileName) }) : before;
  const tasks = insertKeptTasks(after.tasks, keptTasks);
  const taskIds = new Set(tasks.map((task) => task.id));
  const deletedIds = new Set(before.tasks.map((task) => task.id).filter((taskId) => !taskIds.has(taskId)));
  const { baselines, log } = markDeletedTasks(baselined, deletedIds);
  const activeBaselineId = before.activeBaselineId ?? baselined.activeBaselineId;
  return stampChanges(before, { ...after, tasks, baselines, activeBaselineId, log }, REVISION_AUTHOR);
}
