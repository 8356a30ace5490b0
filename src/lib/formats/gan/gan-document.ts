import { z } from 'zod';

import { runJobSync, type Job } from '../../jobs/job';
import { memoizeByReference } from '../../memoize';
import { findCountViolation } from '../../model/project-limits';
import { projectSchema } from '../../model/project-schema';
import type { Project } from '../../model/types';
import { findDateRangeViolation, getSchedule } from '../../schedule/calculate-schedule';
import { refuseViolation, translateScheduleError, UnreadableFileError } from '../shared/unreadable-file-error';

const FORMAT_NAME = 'ganttfold';
const FORMAT_VERSION = 1;

/** A `.gan` written by a later release. It is intact, so it must never be repaired or replaced. */
export class NewerFormatError extends UnreadableFileError {
  constructor() {
    super('It was saved by a newer version of Ganttfold. Update the app to open it.');
    this.name = 'NewerFormatError';
  }
}

export function serializeProject(project: Project): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, project });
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

/** Parses, validates and schedules a `.gan` document. Throws `UnreadableFileError`. */
export function* readProject(text: string): Job<Project> {
  const document = parseJson(text);
  yield 0.4;
  if (document?.format !== FORMAT_NAME || typeof document.formatVersion !== 'number') {
    throw new UnreadableFileError('It is not a Ganttfold plan.');
  }
  if (document.formatVersion > FORMAT_VERSION) throw new NewerFormatError();

  // The schema checks these too, but only after it has validated every record.
  const { tasks, dependencies, resources } = document.project ?? {};
  refuseViolation(
    findCountViolation({
      taskCount: tasks?.length,
      dependencyCount: dependencies?.length,
      resourceCount: resources?.length,
    }),
  );
  const result = getCompiledSchema(projectSchema).safeParse(document.project);
  if (!result.success) {
    const { message, path } = result.error.issues[0];
    throw new UnreadableFileError(path.length > 0 ? `${message} (at ${path.join('.')}).` : `${message}.`);
  }
  yield 0.8;
  try {
    refuseViolation(findDateRangeViolation(getSchedule(result.data)));
  } catch (error) {
    throw translateScheduleError(error);
  }
  return result.data;
}

/** `readProject` without pausing. */
export function parseProject(text: string): Project {
  return runJobSync(readProject(text));
}
