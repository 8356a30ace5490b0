import type { EditError } from '@/lib/edits/edit-error';
import { replaceTaskFields, validateTotalCost } from '@/lib/edits/save-record';
import { formatTaskTexts, parseCustomTexts, parseTaskTexts, type TaskTexts } from '@/lib/edits/task-texts';
import type { Task } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useAmountNotation, useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useConfirmEdit } from '../impact/ImpactSheetProvider';
import { useFormFields } from '../navigation/use-form-fields';
import { useRecordEditor } from '../navigation/use-record-editor';
import { confirmDeletion } from '../task-actions/outline-confirmations';
import { useScheduleForm, type ScheduleForm } from './use-schedule-form';

/**
 * Typed text is separate state from the schedule's fields, so that typing a name or a note does not reschedule the
 * plan.
 */
export interface TaskForm extends ScheduleForm {
  texts: TaskTexts;
  changeText(changes: Partial<TaskTexts>): void;
  customTexts: Task['customValues'];
  changeCustomTexts(changes: Task['customValues']): void;
  /** The error of the latest refused save; a new object for each. */
  refusal: EditError | null;
  saveTask(): void;
  deleteTask(): Promise<void>;
}

export function useTaskForm(task: Task): TaskForm {
  const project = useProject();
  const notation = useAmountNotation();
  const confirm = useConfirmEdit();
  const format = useDisplayFormat();
  const { createId } = useServices();
  const schedule = useScheduleForm(task);
  const texts = useFormFields(formatTaskTexts(task, notation));
  const customTexts = useFormFields(task.customValues);
  const hasChanges = schedule.hasChanges || texts.hasChanges || customTexts.hasChanges;
  const { fieldErrors: saveErrors, refusal, clearErrors, applyAndClose } = useRecordEditor(hasChanges);
  const textErrors = Object.fromEntries(Object.entries(saveErrors).filter(([field]) => field in texts.values));

  return {
    ...schedule,
    texts: texts.values,
    changeText(changes) {
      texts.changeFields(changes);
      clearErrors(Object.keys(changes));
    },
    customTexts: customTexts.values,
    changeCustomTexts: customTexts.changeFields,
    fieldErrors: { ...schedule.fieldErrors, ...textErrors },
    refusal,
    saveTask() {
      applyAndClose(`edit ${texts.values.name.trim()}`, (savedProject) => {
        const editedProject = replaceTaskFields(savedProject, task.id, {
          ...parseTaskTexts(task, texts.changes, notation),
          customValues: parseCustomTexts(savedProject, task, customTexts.changes),
        });
        return validateTotalCost(schedule.saveEdit(editedProject));
      });
    },
    async deleteTask() {
      const deletion = await confirmDeletion(project, [task.id], { confirm, createId, format });
      if (deletion !== null) applyAndClose(`delete ${task.name}`, deletion, `Deleted ${task.name}`);
    },
  };
}
