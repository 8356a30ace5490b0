import { memoizeByReference } from '../memoize';
import { MS_PER_DAY } from './calendars';
import { formatLimit, LIMITS } from './limits';
import { getOutline, type Outline } from './outline';
import type { CalendarRules, Project } from './types';

interface RecordCounts {
  taskCount?: number;
  dependencyCount?: number;
  resourceCount?: number;
}

export const TASK_LIMIT_MESSAGE = `A project can have up to ${formatLimit(LIMITS.taskCount)} tasks`;

/** Returns the user's message for the first count over its limit, or null. */
export function findCountViolation({
  taskCount = 0,
  dependencyCount = 0,
  resourceCount = 0,
}: RecordCounts): string | null {
  if (taskCount > LIMITS.taskCount) return TASK_LIMIT_MESSAGE;
  if (dependencyCount > LIMITS.dependencyCount)
    return `A project can have up to ${formatLimit(LIMITS.dependencyCount)} links`;
  if (resourceCount > LIMITS.resourceCount)
    return `A project can have up to ${formatLimit(LIMITS.resourceCount)} resources`;
  return null;
}

const countRuleDays = memoizeByReference(({ exceptions }: CalendarRules) =>
  exceptions.reduce((count, { start, finish }) => count + 1 + (Date.parse(finish) - Date.parse(start)) / MS_PER_DAY, 0),
);

function countExceptionDays({ calendars, resources }: Project): number {
  const allRules = [...calendars, ...resources.map(({ calendar }) => calendar)];
  return allRules.reduce((count, rules) => count + (rules === null ? 0 : countRuleDays(rules)), 0);
}

const isTooDeep = memoizeByReference(({ levels }: Outline) => levels.some((level) => level > LIMITS.outlineDepth));

/** Returns the user's message for the first size limit that `project` exceeds, or null. */
export function findLimitViolation(project: Project): string | null {
  const { tasks, dependencies, resources, calendars, baselines, customFields } = project;
  const counts = { taskCount: tasks.length, dependencyCount: dependencies.length, resourceCount: resources.length };
  const countViolation = findCountViolation(counts);
  if (countViolation !== null) return countViolation;
  if (calendars.length > LIMITS.calendarCount) return `A project can have up to ${LIMITS.calendarCount} calendars`;
  if (baselines.length > LIMITS.baselineCount) return `A project can have up to ${LIMITS.baselineCount} baselines`;
  if (customFields.length > LIMITS.customFieldCount) {
    return `A project can have up to ${LIMITS.customFieldCount} custom fields`;
  }
  if (project.log.length > LIMITS.logEntryCount)
    return `The log can have up to ${formatLimit(LIMITS.logEntryCount)} entries`;
  if (project.history.length > LIMITS.historyRecordCount) {
    return `The history can have up to ${LIMITS.historyRecordCount} updates`;
  }
  if (countExceptionDays(project) > LIMITS.exceptionDayCount) {
    return `A project can have up to ${formatLimit(LIMITS.exceptionDayCount)} holidays and days off`;
  }
  return isTooDeep(getOutline(tasks)) ? `An outline can be up to ${LIMITS.outlineDepth} levels deep` : null;
}
