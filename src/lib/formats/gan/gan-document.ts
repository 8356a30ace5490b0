import { z } from 'zod';

import { runJobSync, type Job } from '../../jobs/job';
import { memoizeByReference } from '../../memoize';
import { stampVersion1Values } from '../../model/change-stamps';
import { findCountViolation } from '../../model/project-limits';
import { projectSchema } from '../../model/project-schema';
import { ASSIGNMENT_DEFAULTS, DEPENDENCY_DEFAULTS, TASK_DEFAULTS } from '../../model/records';
import type { Project } from '../../model/types';
import { findDateRangeViolation, getSchedule } from '../../schedule/calculate-schedule';
import type { ProjectWriter } from '../shared/format-types';
import { describeSchemaIssue } from '../shared/json-document';
import { getCurrentVersion, migrateContent, MigrationError } from '../shared/migrations';
import { encodeInChunks } from '../shared/text-codec';
import { refuseViolation, translateScheduleError, UnreadableFileError } from '../shared/unreadable-file-error';
import { migrateVersion1 } from './migrate-version-1';

const FORMAT_NAME = 'ganttfold';
const MIGRATIONS = [migrateVersion1];
const FORMAT_VERSION = getCurrentVersion(MIGRATIONS);

export interface GanDocument {
  project: Project;
  /** Whether the file is in an earlier format version. */
  wasMigrated: boolean;
}

function isEmptyObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && Object.keys(value).length === 0;
}

/** Returns a function that copies records without the fields that have their `defaults`. An edit changes few records. */
function createCompactor<Record extends object>(defaults: Partial<Record>): (records: Record[]) => Partial<Record>[] {
  const compactRecord = memoizeByReference((record: Record) => {
    const compacted: Partial<Record> = {};
    for (const key in record) {
      const value = record[key];
      const isDefault =
        value === defaults[key] || (typeof value === 'object' && isEmptyObject(defaults[key]) && isEmptyObject(value));
      if (!isDefault) compacted[key] = value;
    }
    return compacted;
  });
  return memoizeByReference((records: Record[]) => records.map(compactRecord));
}

const compactTasks = createCompactor<Project['tasks'][number]>(TASK_DEFAULTS);
const compactDependencies = createCompactor<Project['dependencies'][number]>(DEPENDENCY_DEFAULTS);
const compactAssignments = createCompactor<Project['assignments'][number]>(ASSIGNMENT_DEFAULTS);

/** Few edits change the log or the history, so a save reuses their text. */
const serializeList = memoizeByReference((records: object[]) => JSON.stringify(records));

export function serializeProject({ log, history, ...project }: Project): string {
  const text = JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    project: {
      ...project,
      tasks: compactTasks(project.tasks),
      dependencies: compactDependencies(project.dependencies),
      assignments: compactAssignments(project.assignments),
    },
  });
  // The two lists go before the braces that close the project and the document.
  return `${text.slice(0, -'}}'.length)},"log":${serializeList(log)},"history":${serializeList(history)}}}`;
}

function parseJson(text: string): { format?: unknown; formatVersion?: unknown; project?: Partial<Project> } | null {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableFileError('It is damaged or incomplete.');
  }
}

/**
 * A compiled schema validates about four times as fast, and falls back to the plain one where the engine cannot
 * evaluate code. Compiling on first use keeps that time out of the app's start.
 */
const getCompiledSchema = memoizeByReference((schema: typeof projectSchema) => z.compile(schema));

/** Parses, migrates, validates and schedules a `.gan` document. Throws `UnreadableFileError`. */
export function* readDocument(text: string): Job<GanDocument> {
  const document = parseJson(text);
  yield;
  if (document?.format !== FORMAT_NAME) throw new UnreadableFileError('It is not a Ganttfold plan.');
  const wasMigrated = document.formatVersion !== FORMAT_VERSION;

  // The schema checks these too, but only after it has validated every record. A later release may allow more.
  const { tasks, dependencies, resources } = document.project ?? {};
  const counts = { taskCount: tasks?.length, dependencyCount: dependencies?.length, resourceCount: resources?.length };
  if (Number(document.formatVersion) <= FORMAT_VERSION) refuseViolation(findCountViolation(counts));

  const content = migrateContent(document.project, document.formatVersion, MIGRATIONS);
  const result = getCompiledSchema(projectSchema).safeParse(content);
  if (!result.success) {
    throw wasMigrated ? new MigrationError(result.error) : new UnreadableFileError(describeSchemaIssue(result.error));
  }
  const project = document.formatVersion === 1 ? stampVersion1Values(result.data) : result.data;
  yield;
  try {
    refuseViolation(findDateRangeViolation(getSchedule(project)));
  } catch (error) {
    throw translateScheduleError(error);
  }
  return { project, wasMigrated };
}

/** The project of `readDocument`. */
export function* readProject(text: string): Job<Project> {
  return (yield* readDocument(text)).project;
}

/** `readProject` without pausing. */
export function parseProject(text: string): Project {
  return runJobSync(readProject(text));
}

export const ganWriter: ProjectWriter = {
  listLosses: () => [],
  *write(project) {
    return yield* encodeInChunks(serializeProject(project));
  },
};
