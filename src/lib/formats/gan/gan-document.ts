import { findCountViolation } from '../../model/project-limits';
import { projectSchema } from '../../model/project-schema';
import type { Project } from '../../model/types';
import { findDateRangeViolation, getSchedule } from '../../schedule/calculate-schedule';
import { refuseViolation, translateScheduleError, UnreadableFileError } from '../unreadable-file-error';

const FORMAT_NAME = 'ganttfold';
export const FORMAT_VERSION = 1;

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

/** Parses and validates a `.gan` document. Throws `UnreadableFileError`. */
export function parseProject(text: string): Project {
  const document = parseJson(text);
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
  const result = projectSchema.safeParse(document.project);
  if (!result.success) {
    const { message, path } = result.error.issues[0];
    throw new UnreadableFileError(path.length > 0 ? `${message} (at ${path.join('.')}).` : `${message}.`);
  }
  try {
    refuseViolation(findDateRangeViolation(getSchedule(result.data)));
  } catch (error) {
    throw translateScheduleError(error);
  }
  return result.data;
}
