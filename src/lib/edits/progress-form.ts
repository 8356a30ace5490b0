import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getTask } from '../model/outline';
import type { Assignment, Project } from '../model/types';
import { formatAmountField, parseAmountField, type AmountNotation } from './amount-fields';
import { setActualCost } from './assignments';
import { EditError } from './edit-error';
import { applyProgressChange, getProgressFields, type ProgressContext, type ProgressFields } from './progress';
import { replaceTaskFields } from './replace-task';

/** The unsaved progress of one task. */
export interface ProgressDraft {
  fields: ProgressFields;
  /**
   * Entered since the last other change; NaN for unreadable text. It is kept apart from `fields`, so that the "0" on
   * the way to "0.5" does not leave the task started.
   */
  daysLeft: number | null;
}

export interface ProgressForm {
  draft: ProgressDraft;
  /** By assignment ID. Blank text means that no cost is entered. */
  costTexts: Record<string, string>;
  notes: string;
}

export function createProgressForm(project: Project, taskId: string, notation: AmountNotation): ProgressForm {
  const task = getTask(project, taskId);
  const costTexts: Record<string, string> = {};
  for (const { id, actualCost } of getTaskAssignments(project, taskId)) {
    costTexts[id] = formatAmountField(actualCost, 'optional-money', notation);
  }
  return { draft: { fields: getProgressFields(task), daysLeft: null }, costTexts, notes: task.notes };
}

/** Returns the draft's fields with its days left applied, when those are valid. */
export function resolveDraftFields({ fields, daysLeft }: ProgressDraft, context: ProgressContext): ProgressFields {
  return daysLeft !== null && daysLeft >= 0
    ? applyProgressChange(fields, { kind: 'days-left', daysLeft }, context)
    : fields;
}

export function saveProgressDraft(project: Project, draft: ProgressDraft, context: ProgressContext): Project {
  if (draft.daysLeft !== null && !(draft.daysLeft >= 0)) {
    const message = 'Days left must be 0 or more';
    throw new EditError(message, { fieldErrors: { durationDays: message } });
  }
  return replaceTaskFields(project, context.plannedNode.task.id, resolveDraftFields(draft, context));
}

function saveCostText(project: Project, assignment: Assignment, text: string, notation: AmountNotation): Project {
  const amount = parseAmountField(text, 'optional-money', notation);
  try {
    if ('error' in amount) throw new EditError(amount.error);
    return setActualCost(project, assignment.id, amount.value);
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    // The field can be scrolled out of view, so the message names it.
    const { name } = getResource(project, assignment.resourceId);
    throw new EditError(`Check the actual cost of ${name}`, { fieldErrors: { [assignment.id]: error.message } });
  }
}

/** Saves the whole form. The error of an actual cost is keyed by its assignment's ID. */
export function saveProgressForm(
  project: Project,
  form: ProgressForm,
  context: ProgressContext,
  notation: AmountNotation,
): Project {
  const taskId = context.plannedNode.task.id;
  let editedProject = saveProgressDraft(project, form.draft, context);
  for (const assignment of getTaskAssignments(project, taskId)) {
    editedProject = saveCostText(editedProject, assignment, form.costTexts[assignment.id], notation);
  }
  return replaceTaskFields(editedProject, taskId, { notes: form.notes });
}
