import type { DraftLag, DraftTask, ProjectDraft } from '@/lib/formats/shared/draft';
import { importDraft } from '@/lib/formats/import/import-draft';
import type { DateMode } from '@/lib/formats/import/import-types';
import { runJobSync } from '@/lib/jobs/job';
import { projectSchema } from '@/lib/model/project-schema';
import type { DependencyType, StoredDate } from '@/lib/model/types';

import { createImportOptions, listTaskRows } from './file-exchange';

export interface DraftSpec extends Partial<Omit<ProjectDraft, 'tasks' | 'dependencies'>> {
  /** Each key is the task's key and, by default, its name. */
  tasks?: Record<string, Partial<DraftTask>>;
  dependencies?: [predecessorKey: string, successorKey: string, type?: DependencyType, lag?: DraftLag][];
}

/** Returns a day of January 2027, whose 4th is a Monday. `time` is `HH:MM`. */
export function getJanuaryDate(dayOfMonth: number, time?: string): StoredDate {
  const date = `2027-01-${String(dayOfMonth).padStart(2, '0')}`;
  return time === undefined ? date : `${date}T${time}`;
}

export function getJanuarySpan(startDay: number, finishDay: number): Partial<DraftTask> {
  return { start: getJanuaryDate(startDay), finish: getJanuaryDate(finishDay) };
}

export function buildDraft({ tasks = {}, dependencies = [], ...fields }: DraftSpec): ProjectDraft {
  return {
    name: 'Plan',
    start: '2027-01-04',
    tasks: Object.entries(tasks).map(([key, task]) => ({ key, name: key, outlineLevel: 1, ...task })),
    dependencies: dependencies.map(([predecessorKey, successorKey, type = 'FS', lag]) => ({
      predecessorKey,
      successorKey,
      type,
      lag,
    })),
    resources: [],
    assignments: [],
    warnings: [],
    ...fields,
  };
}

/** Imports the draft of `spec`, checks that the project is valid, and adds look-ups by task name. */
export function importDraftSpec(spec: DraftSpec, mode: DateMode = 'keep') {
  const { outcomes, doModesDiffer } = runJobSync(importDraft(buildDraft(spec), createImportOptions()));
  const { project, warnings } = outcomes[mode];
  projectSchema.parse(project);
  return {
    ...outcomes[mode],
    doModesDiffer,
    warningCodes: warnings.map(({ code }) => code),
    tasks: Object.fromEntries(project.tasks.map((task) => [task.name, task])),
    dates: Object.fromEntries(listTaskRows(project).map(({ name, start, finish }) => [name, [start, finish]])),
  };
}
