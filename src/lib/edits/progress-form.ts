import { getResource, getTaskAssignments } from '../model/assignment-index';
import { getTask } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { formatAmountField, parseAmountField, type AmountNotation } from './amount-fields';
import { setActualCost } from './assignments';
import { EditError } from './edit-error';
import { getProgressContext, saveProgressDraft } from './progress';
import type { ProgressDraft } from './progress-draft';
import { replaceTaskFields } from './save-record';

/** The key of the task's own actual cost. That of an assignment is its ID. */
export const OWN_COST_KEY = 'actualFixedCost';

/** What the user has changed in the progress editor. Untouched fields are absent, and keep their saved values. */
export interface ProgressForm {
  draft: ProgressDraft;
  /** By assignment ID or `OWN_COST_KEY`. Blank text means that no cost is entered. */
  costTexts: Partial<Record<string, string>>;
  notes?: string;
}

export function hasOwnCost({ fixedCost, actualFixedCost }: Task): boolean {
  return fixedCost !== 0 || actualFixedCost !== null;
}

/** Returns the text of each actual cost that the task can have, keyed as `ProgressForm.costTexts`. */
export function formatActualCosts(project: Project, taskId: string, notation: AmountNotation): Record<string, string> {
  const task = getTask(project, taskId);
  const costs = getTaskAssignments(project, taskId).map(({ id, actualCost }) => [id, actualCost] as const);
  if (hasOwnCost(task)) costs.push([OWN_COST_KEY, task.actualFixedCost]);
  return Object.fromEntries(costs.map(([key, cost]) => [key, formatAmountField(cost, 'optional-money', notation)]));
}

function saveCostText(project: Project, taskId: string, key: string, text: string, notation: AmountNotation): Project {
  const assignment = getTaskAssignments(project, taskId).find(({ id }) => id === key);
  const amount = parseAmountField(text, 'optional-money', notation);
  try {
    if ('error' in amount) throw new EditError(amount.error);
    return key === OWN_COST_KEY
      ? replaceTaskFields(project, taskId, { actualFixedCost: amount.value })
      : setActualCost(project, key, amount.value);
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    // The field can be scrolled out of view, so the message names it.
    const { name } = assignment === undefined ? getTask(project, taskId) : getResource(project, assignment.resourceId);
    throw new EditError(`Check the actual cost of ${name}`, { fieldErrors: { [key]: error.message } });
  }
}

/** The error of an actual cost has the key of its text. */
export function saveProgressForm(
  project: Project,
  taskId: string,
  { draft, costTexts, notes }: ProgressForm,
  today: IsoDate,
  notation: AmountNotation,
): Project {
  let editedProject = saveProgressDraft(draft, getProgressContext(project, taskId, today));
  for (const key of Object.keys(formatActualCosts(project, taskId, notation))) {
    const text = costTexts[key];
    if (text !== undefined) editedProject = saveCostText(editedProject, taskId, key, text, notation);
  }
  return notes === undefined ? editedProject : replaceTaskFields(editedProject, taskId, { notes });
}
