import { isEqualValue } from '../edits/changed-fields';
import type { FileWarning } from '../formats/shared/draft';
import { createWarningCollector, type WarningCollector, type WarningText } from '../formats/shared/warning-collector';
import { getResource } from '../model/assignment-index';
import { findTaskIndex, getTask } from '../model/outline';
import type { Project } from '../model/types';
import { formatCount, formatDays } from '../text/quantities';
import {
  ASSIGNMENT_FIELD_ROLES,
  DEPENDENCY_FIELD_ROLES,
  listComparedValues,
  PROJECT_FIELD_SUBJECTS,
  RESOURCE_FIELD_ROLES,
  TASK_FIELD_ROLES,
} from './field-roles';

function createText(singular: string, plural: string, detail: string): WarningText {
  return { getMessage: (count) => formatCount(count, singular, plural), detail };
}

const DIFFERENCE_TEXTS = {
  'task-added': createText('task is only in the file', 'tasks are only in the file', 'Add by hand what you need'),
  'task-removed': createText('task is only on this phone', 'tasks are only on this phone', 'Nothing is deleted'),
  duration: createText('duration differs', 'durations differ', 'Yours stay as they are'),
  task: createText(
    'task differs in other ways',
    'tasks differ in other ways',
    'Such as the name, summary, constraint, calendar or price',
  ),
  link: createText('link differs', 'links differ', 'Yours stay as they are'),
  resource: createText('resource differs', 'resources differ', 'Yours stay as they are'),
  assignment: createText('assignment differs', 'assignments differ', 'Yours stay as they are'),
  setting: createText('project setting differs', 'project settings differ', 'Yours stay as they are'),
};

type Collector = WarningCollector<keyof typeof DIFFERENCE_TEXTS>;

function compareTasks(local: Project, returned: Project, collector: Collector): void {
  for (const { id, name } of returned.tasks) {
    if (findTaskIndex(local, id) === undefined) collector.add('task-added', name);
  }
  for (const task of local.tasks) {
    if (findTaskIndex(returned, task.id) === undefined) {
      collector.add('task-removed', task.name);
      continue;
    }
    const returnedTask = getTask(returned, task.id);
    if (task.durationDays !== returnedTask.durationDays) {
      const values = `${formatDays(task.durationDays)} here, ${formatDays(returnedTask.durationDays)} in the file`;
      collector.add('duration', `${task.name}: ${values}`);
    }
    if (!isEqualValue(listComparedValues(task, TASK_FIELD_ROLES), listComparedValues(returnedTask, TASK_FIELD_ROLES))) {
      collector.add('task', task.name);
    }
  }
}

/** What identifies a record across copies, what to call it, and the values to compare. */
type Signature = [key: string, subject: string, values: unknown];

function listSettingSignatures(project: Project): Signature[] {
  const valuesBySubject = new Map<string, unknown[]>();
  for (const [field, subject] of Object.entries(PROJECT_FIELD_SUBJECTS)) {
    if (subject === null) continue;
    valuesBySubject.set(subject, [...(valuesBySubject.get(subject) ?? []), project[field as keyof Project]]);
  }
  return [...valuesBySubject].map(([subject, values]) => [subject, subject, values]);
}

const SIGNATURE_LISTERS = {
  link: (project) =>
    project.dependencies.map((link) => [
      `${link.predecessorId} ${link.successorId} ${link.type}`,
      `${getTask(project, link.predecessorId).name} → ${getTask(project, link.successorId).name}`,
      listComparedValues(link, DEPENDENCY_FIELD_ROLES),
    ]),
  resource: (project) =>
    project.resources.map((resource) => [
      resource.id,
      resource.name,
      listComparedValues(resource, RESOURCE_FIELD_ROLES),
    ]),
  assignment: (project) =>
    project.assignments.map((assignment) => [
      `${assignment.taskId} ${assignment.resourceId}`,
      `${getResource(project, assignment.resourceId).name} on ${getTask(project, assignment.taskId).name}`,
      listComparedValues(assignment, ASSIGNMENT_FIELD_ROLES),
    ]),
  setting: listSettingSignatures,
} satisfies Record<string, (project: Project) => Signature[]>;

/** Returns the subjects of the signatures that only one list has, or whose values differ. */
function listDifferingSubjects(localSignatures: Signature[], returnedSignatures: Signature[]): string[] {
  const unmatchedByKey = new Map(localSignatures.map((signature) => [signature[0], signature]));
  for (const signature of returnedSignatures) {
    const [key, , values] = signature;
    const localSignature = unmatchedByKey.get(key);
    if (localSignature === undefined) unmatchedByKey.set(key, signature);
    else if (isEqualValue(localSignature[2], values)) unmatchedByKey.delete(key);
  }
  return [...unmatchedByKey.values()].map(([, subject]) => subject);
}

/** Lists the differences that a merge reports and does not apply. */
export function listStructuralDifferences(local: Project, returned: Project): FileWarning[] {
  const collector = createWarningCollector(DIFFERENCE_TEXTS);
  compareTasks(local, returned, collector);
  for (const code of ['link', 'resource', 'assignment', 'setting'] as const) {
    const listSignatures = SIGNATURE_LISTERS[code];
    for (const subject of listDifferingSubjects(listSignatures(local), listSignatures(returned)))
      collector.add(code, subject);
  }
  return collector.list();
}
