import { findLimitViolation } from '../model/project-limits';
import type { Project } from '../model/types';
import { findDateRangeViolation, getSchedule } from '../schedule/calculate-schedule';
import type { Schedule } from '../schedule/types';
import { EditError } from './edit-error';

/** Returns the changed project, or the same object when nothing changes. Throws `EditError` to refuse. */
export type Edit = (project: Project) => Project;

export type EditResult = { ok: true; project: Project; schedule: Schedule } | { ok: false; error: EditError };

/** Runs `edit`, enforces the project-wide limits and reschedules. It stores nothing, so it also serves previews. */
export function tryEdit(project: Project, edit: Edit): EditResult {
  try {
    const editedProject = edit(project);
    const violation = findLimitViolation(editedProject) ?? findDateRangeViolation(getSchedule(editedProject));
    if (violation !== null) throw new EditError(violation);
    return { ok: true, project: editedProject, schedule: getSchedule(editedProject) };
  } catch (error) {
    if (error instanceof EditError) return { ok: false, error };
    throw error;
  }
}
