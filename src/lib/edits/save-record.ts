import { getCosts } from '../analysis/cost';
import type { Project } from '../model/types';
import { hasChangedFields } from './changed-fields';
import { EditError } from './edit-error';

/** Replaces the record with the same ID, or appends `record`. Returns `records` itself when no field differs. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  const savedRecord = records.find(({ id }) => id === record.id);
  if (savedRecord === undefined) return [...records, record];
  if (!hasChangedFields(savedRecord, record)) return records;
  return records.map((item) => (item === savedRecord ? record : item));
}

/** Returns `project`, or refuses it when its total cost no longer fits in an exact integer. */
export function validateTotalCost(project: Project): Project {
  if (Number.isSafeInteger(getCosts(project).projectCost)) return project;
  throw new EditError('This would make the project’s cost too large');
}
