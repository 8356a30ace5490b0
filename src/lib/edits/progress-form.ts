import { getResource, getTaskAssignments } from '../model/assignment-index';
import type { Assignment, IsoDate, Project } from '../model/types';
import { parseAmountField, type AmountNotation } from './amount-fields';
import { setActualCost } from './assignments';
import { EditError } from './edit-error';
import { getProgressContext, saveProgressDraft } from './progress';
import type { ProgressDraft } from './progress-draft';
import { replaceTaskFields } from './replace-task';

/** What the user has changed in the progress editor. Untouched fields are absent, and keep their saved values. */
export interface ProgressForm {
  draft: ProgressDraft;
  /** By assignment ID. Blank text means that no cost is entered. */
  costTexts: Partial<Record<string, string>>;
  notes?: string;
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

/** The error of an actual cost is keyed by its assignment's ID. */
export function saveProgressForm(
  project: Project,
  taskId: string,
  { draft, costTexts, notes }: ProgressForm,
  today: IsoDate,
  notation: AmountNotation,
): Project {
  let editedProject = saveProgressDraft(draft, getProgressContext(project, taskId, today));
  for (const assignment of getTaskAssignments(project, taskId)) {
    const text = costTexts[assignment.id];
    if (text !== undefined) editedProject = saveCostText(editedProject, assignment, text, notation);
  }
  return notes === undefined ? editedProject : replaceTaskFields(editedProject, taskId, { notes });
}
