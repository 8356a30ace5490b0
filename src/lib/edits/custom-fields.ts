import { customFieldSchema } from '../model/record-schemas';
import type { CustomField, Project } from '../model/types';
import { EditError, validateRecord } from './edit-error';
import { upsertRecord } from './save-record';

/** Adds `field`, or renames the one with its ID. Equal names from an import are not refused. */
export function saveCustomField(project: Project, field: CustomField): Project {
  const validField = validateRecord(customFieldSchema, { ...field, name: field.name.trim() });
  const customFields = upsertRecord(project.customFields, validField);
  if (customFields === project.customFields) return project;
  const lowerCaseName = validField.name.toLowerCase();
  if (customFields.some(({ id, name }) => id !== field.id && name.toLowerCase() === lowerCaseName)) {
    const message = 'Another field has this name';
    throw new EditError(message, { fieldErrors: { name: message } });
  }
  return { ...project, customFields };
}

/** Deletes a custom field with its value on every task. */
export function deleteCustomField(project: Project, fieldId: string): Project {
  const tasks = project.tasks.map((task) => {
    if (task.customValues[fieldId] === undefined) return task;
    const keptEntries = Object.entries(task.customValues).filter(([id]) => id !== fieldId);
    return { ...task, customValues: Object.fromEntries(keptEntries) };
  });
  return { ...project, tasks, customFields: project.customFields.filter(({ id }) => id !== fieldId) };
}

export function countCustomValues({ tasks }: Project, fieldId: string): number {
  return tasks.filter(({ customValues }) => customValues[fieldId] !== undefined).length;
}
