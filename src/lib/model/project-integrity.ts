import { listInheritedCalendars, WEEKDAYS } from './calendars';
import { getOutline } from './outline';
import { isLinkToFinish } from './records';
import type { Project } from './types';

function hasDuplicates(keys: string[]): boolean {
  return new Set(keys).size !== keys.length;
}

function findOutlineViolation({ tasks }: Project): string | null {
  const { indexById, levels } = getOutline(tasks);
  if (indexById.size !== tasks.length) return 'Two tasks have the same ID';
  const latestIdByLevel: (string | null)[] = [null];
  for (let index = 0; index < tasks.length; index++) {
    const { id, name, type, parentId } = tasks[index];
    const level = levels[index];
    if (latestIdByLevel[level - 1] !== parentId) return `“${name}” is not listed under its summary`;
    latestIdByLevel.length = level;
    latestIdByLevel.push(id);
    const hasChildren = tasks[index + 1]?.parentId === id;
    if (hasChildren !== (type === 'summary')) return `The type of “${name}” does not match its outline`;
  }
  return null;
}

function findDependencyViolation({ tasks, dependencies }: Project): string | null {
  const { indexById } = getOutline(tasks);
  for (const { predecessorId, successorId, type } of dependencies) {
    const successorIndex = indexById.get(successorId);
    if (successorIndex === undefined || !indexById.has(predecessorId)) return 'A link points to a missing task';
    if (isLinkToFinish(type) && tasks[successorIndex].type === 'summary') {
      return `A link points to the finish of the summary “${tasks[successorIndex].name}”`;
    }
  }
  return hasDuplicates(dependencies.map(({ id }) => id)) ? 'Two links have the same ID' : null;
}

function findAssignmentViolation({ tasks, resources, assignments }: Project): string | null {
  const { indexById } = getOutline(tasks);
  const resourceIds = new Set(resources.map(({ id }) => id));
  if (resourceIds.size !== resources.length) return 'Two resources have the same ID';
  for (const { taskId, resourceId } of assignments) {
    const taskIndex = indexById.get(taskId);
    if (taskIndex === undefined || !resourceIds.has(resourceId)) return 'An assignment has no task or no resource';
    if (tasks[taskIndex].type === 'summary') return `The summary “${tasks[taskIndex].name}” has an assignment`;
  }
  return hasDuplicates(assignments.map(({ id }) => id)) ? 'Two assignments have the same ID' : null;
}

function findCalendarViolation({ calendars, calendarId, tasks, resources }: Project): string | null {
  const calendarIds = new Set(calendars.map(({ id }) => id));
  if (calendarIds.size !== calendars.length) return 'Two calendars have the same ID';
  for (const calendar of calendars) {
    const inherited = listInheritedCalendars(calendars, calendar);
    if (inherited === null) return `The calendar “${calendar.name}” is based on itself or on a missing calendar`;
    const isWorkingDay = (weekday: number): boolean =>
      (inherited.find(({ week }) => week[weekday] !== null)?.week[weekday]?.length ?? 0) > 0;
    if (!WEEKDAYS.some(isWorkingDay)) return `The calendar “${calendar.name}” has no working day`;
  }
  const isMissing = (id: string | null): boolean => id !== null && !calendarIds.has(id);
  const hasMissingCalendar =
    isMissing(calendarId) ||
    tasks.some((task) => isMissing(task.calendarId)) ||
    resources.some(({ calendar }) => isMissing(calendar?.baseId ?? null));
  return hasMissingCalendar ? 'A calendar is missing' : null;
}

function findBaselineViolation({ baselines, activeBaselineId }: Project): string | null {
  const baselineIds = baselines.map(({ id }) => id);
  if (hasDuplicates(baselineIds)) return 'Two baselines have the same ID';
  const isValid = activeBaselineId === null ? baselines.length === 0 : baselineIds.includes(activeBaselineId);
  return isValid ? null : 'The active baseline is missing';
}

function findCustomFieldViolation({ customFields, tasks }: Project): string | null {
  const fieldIds = new Set(customFields.map(({ id }) => id));
  if (fieldIds.size !== customFields.length) return 'Two custom fields have the same ID';
  for (const { name, customValues } of tasks) {
    for (const fieldId in customValues) {
      if (!fieldIds.has(fieldId)) return `“${name}” has a value for a missing custom field`;
    }
  }
  return null;
}

function findLogViolation({ log }: Project): string | null {
  return hasDuplicates(log.map(({ id }) => id)) ? 'Two log entries have the same ID' : null;
}

/** Checks the references between records, and returns the user's message for the first broken one, or null. */
export function findIntegrityViolation(project: Project): string | null {
  return (
    findOutlineViolation(project) ??
    findDependencyViolation(project) ??
    findAssignmentViolation(project) ??
    findCalendarViolation(project) ??
    findBaselineViolation(project) ??
    findCustomFieldViolation(project) ??
    findLogViolation(project)
  );
}
