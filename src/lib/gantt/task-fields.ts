import { z } from 'zod';

import { memoizeByReference } from '../memoize';
import type { Project, Task } from '../model/types';

const CUSTOM_FIELD_PREFIX = 'field:';

export const customFieldKeySchema = z.templateLiteral([CUSTOM_FIELD_PREFIX, z.string()]);
export const fieldKeySchema = z.union([z.literal('codePrefix'), customFieldKeySchema]);

export type CustomFieldKey = z.infer<typeof customFieldKeySchema>;
export type FieldKey = z.infer<typeof fieldKeySchema>;

/** A text value of tasks that they can be filtered, grouped and coloured by. */
export interface TaskField {
  key: FieldKey;
  name: string;
}

export function toFieldKey(customFieldId: string): CustomFieldKey {
  return `${CUSTOM_FIELD_PREFIX}${customFieldId}`;
}

export function isFieldKey(key: string): key is FieldKey {
  return key === 'codePrefix' || key.startsWith(CUSTOM_FIELD_PREFIX);
}

/**
 * Returns an empty string for no value. Each task has its own code, so codes are compared without their last number:
 * "CIV-FDN-010" is in "CIV-FDN".
 */
export function getFieldValue({ code, customValues }: Task, key: FieldKey): string {
  if (key === 'codePrefix') return code?.replace(/[\s._/-]*\d+[a-z]?$/i, '') ?? '';
  const fieldId = key.slice(CUSTOM_FIELD_PREFIX.length);
  return Object.hasOwn(customValues, fieldId) ? customValues[fieldId] : '';
}

/** Returns the fields for which a task has a value. */
export const listTaskFields = memoizeByReference(({ tasks, customFields }: Project): TaskField[] => {
  const fields: TaskField[] = [
    { key: 'codePrefix', name: 'Code' },
    ...customFields.map(({ id, name }) => ({ key: toFieldKey(id), name })),
  ];
  return fields.filter(({ key }) => tasks.some((task) => getFieldValue(task, key) !== ''));
});

export function findTaskField(project: Project, key: string): TaskField | undefined {
  return listTaskFields(project).find((field) => field.key === key);
}

/** Pads each number, so that "Floor 2" sorts before "Floor 10" with no collator. */
function getSortText(value: string): string {
  return value.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** Returns the distinct values of a field in `tasks`, in natural order. */
export function listFieldValues(tasks: readonly Task[], key: FieldKey): string[] {
  const values = new Set(tasks.map((task) => getFieldValue(task, key)));
  values.delete('');
  return [...values]
    .map((value) => ({ value, sortText: getSortText(value) }))
    .sort((first, second) => (first.sortText < second.sortText ? -1 : Number(first.sortText > second.sortText)))
    .map(({ value }) => value);
}
