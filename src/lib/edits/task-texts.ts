import type { Project, Task } from '../model/types';
import { applyAmountFields, formatAmountField, type AmountNotation } from './amount-fields';
import type { TaskChanges } from './update-task';

/** The typed fields of a task. None of them affects its dates. */
export type TaskTexts = Record<'name' | 'notes' | 'code' | 'fixedCost' | 'actualFixedCost', string>;

const AMOUNT_KINDS = { fixedCost: 'money', actualFixedCost: 'optional-money' } as const;

export function formatTaskTexts(task: Task, notation: AmountNotation): TaskTexts {
  return {
    name: task.name,
    notes: task.notes,
    code: task.code ?? '',
    fixedCost: formatAmountField(task.fixedCost, AMOUNT_KINDS.fixedCost, notation),
    actualFixedCost: formatAmountField(task.actualFixedCost, AMOUNT_KINDS.actualFixedCost, notation),
  };
}

/** Returns the fields of `task` with `editedTexts` over them. Throws `EditError` for an unreadable amount. */
export function parseTaskTexts(task: Task, editedTexts: Partial<TaskTexts>, notation: AmountNotation): TaskChanges {
  const texts = { ...formatTaskTexts(task, notation), ...editedTexts };
  const { fixedCost, actualFixedCost } = applyAmountFields<keyof typeof AMOUNT_KINDS, Task>(
    task,
    AMOUNT_KINDS,
    texts,
    notation,
  );
  return {
    name: editedTexts.name?.trim() ?? task.name,
    notes: texts.notes,
    code: editedTexts.code === undefined ? task.code : editedTexts.code.trim() || null,
    fixedCost,
    actualFixedCost,
  };
}

/** Returns the values of `task` with `editedTexts` over them, without blank ones and those of deleted fields. */
export function parseCustomTexts(
  { customFields }: Project,
  { customValues }: Task,
  editedTexts: Partial<Task['customValues']>,
): Task['customValues'] {
  const entries = customFields.map(({ id }) => [id, editedTexts[id]?.trim() ?? customValues[id] ?? '']);
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}
