import { resourceSchema } from '../model/record-schemas';
import type { Project, Resource } from '../model/types';
import { removeAssignments } from './assignments';
import { EditError, validateRecord } from './edit-error';
import { upsertRecord, validateTotalCost } from './save-record';

/** Spreadsheets refer to resources by name. Equal names from an import are not refused. */
function validateUniqueName(project: Project, { id, name }: Resource): void {
  if (project.resources.some((resource) => resource.id === id && resource.name === name)) return;
  const lowerCaseName = name.toLowerCase();
  if (project.resources.some((resource) => resource.id !== id && resource.name.toLowerCase() === lowerCaseName)) {
    const message = 'Another resource has this name';
    throw new EditError(message, { fieldErrors: { name: message } });
  }
}

/** Adds `resource`, or replaces the one with its ID. */
export function saveResource(project: Project, resource: Resource): Project {
  validateUniqueName(project, resource);
  const resources = upsertRecord(project.resources, validateRecord(resourceSchema, resource));
  return resources === project.resources ? project : validateTotalCost({ ...project, resources });
}

/** Deletes a resource with its assignments. Their actual cost stays on their tasks. */
export function deleteResource(project: Project, resourceId: string): Project {
  const resources = project.resources.filter(({ id }) => id !== resourceId);
  if (resources.length === project.resources.length) return project;
  return { ...removeAssignments(project, (assignment) => assignment.resourceId === resourceId), resources };
}
