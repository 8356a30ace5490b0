import { getWorkMinutes } from '../analysis/work';
import { toMinutes } from '../calendar/durations';
import { removeTime } from '../calendar/epoch-day';
import { getCalendarTime, getResourcePattern } from '../calendar/project-calendars';
import type { WorkPattern } from '../calendar/work-pattern';
import { groupBy } from '../collections';
import { isEqualValue } from '../edits/changed-fields';
import { getResource } from '../model/assignment-index';
import { getCalendar } from '../model/calendars';
import { getOutline, getTask } from '../model/outline';
import type { Assignment, Dependency, Project, Resource, Task } from '../model/types';
import { isEquivalentValue } from './equal-values';
import {
  ASSIGNMENT_FIELD_ROLES,
  DEPENDENCY_FIELD_ROLES,
  listFieldsWithRole,
  PROJECT_FIELD_SUBJECTS,
  RESOURCE_FIELD_ROLES,
  TASK_FIELD_ROLES,
} from './field-roles';

export type TaskEdit = {
  [Kind in TaskEditKind]: { kind: Kind; before: Task; after: Task; fields: (keyof Task)[] };
}[TaskEditKind];
type TaskEditKind = 'duration' | 'renamed' | 'constraint' | 'task-calendar' | 'task';

/** An added record has no `before`, and a removed one no `after`. */
export interface RecordChange<Kind, Item> {
  kind: Kind;
  subject: string;
  before: Item | null;
  after: Item | null;
}

/** One difference between two plans. The links and assignments of an added or removed task are part of that change. */
export type PlanChange =
  | { kind: 'added'; after: Task }
  | { kind: 'removed'; before: Task }
  | TaskEdit
  | RecordChange<'link', Dependency>
  | RecordChange<'resource', Resource>
  | RecordChange<'assignment', Assignment>
  | { kind: 'calendar'; subject: string }
  | { kind: 'setting'; subject: string; field: keyof Project };

const TASK_KINDS_BY_ROLE = [
  ['renamed', 'renamed'],
  ['constraint', 'constraint'],
  ['difference', 'task'],
] as const;
const COMPARED_TASK_FIELDS = TASK_KINDS_BY_ROLE.flatMap(([role]) => listFieldsWithRole(TASK_FIELD_ROLES, role));
const LINK_FIELDS = listFieldsWithRole(DEPENDENCY_FIELD_ROLES, 'difference');
const RESOURCE_FIELDS = listFieldsWithRole(RESOURCE_FIELD_ROLES, 'difference');
const ASSIGNMENT_FIELDS = listFieldsWithRole(ASSIGNMENT_FIELD_ROLES, 'difference');
const AMOUNT_TOLERANCE = 1e-6;

function listDifferingFields<Item>(before: Item, after: Item, fields: readonly (keyof Item)[]): (keyof Item)[] {
  const differingFields: (keyof Item)[] = [];
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index];
    if (before[field] !== after[field] && !isEquivalentValue(before[field], after[field])) differingFields.push(field);
  }
  return differingFields;
}

/** Returns null for a task on the project's calendar. */
export function getTaskCalendarName(project: Project, { calendarId }: Task): string | null {
  return calendarId === null || calendarId === project.calendarId ? null : getCalendar(project, calendarId).name;
}

function hasEqualDuration(project: Project, before: Task, after: Task): boolean {
  if (before.isElapsed !== after.isElapsed) return false;
  // Files round a fraction of a day in different ways.
  return (
    before.durationDays === after.durationDays ||
    toMinutes(project, before.durationDays, before.isElapsed) ===
      toMinutes(project, after.durationDays, after.isElapsed)
  );
}

/** A file gives a milestone's constraint the time at which the milestone lies, which other edits move within the day. */
function isSameMilestoneDay(before: Task, after: Task): boolean {
  const [beforeDay, afterDay] = [before, after].map(
    ({ constraintDate }) => constraintDate && removeTime(constraintDate),
  );
  return after.type === 'milestone' && beforeDay === afterDay;
}

function groupTaskEdits(before: Task, after: Task, differingFields: (keyof Task)[]): TaskEdit[] {
  const changedFields = differingFields.filter(
    (field) => field !== 'constraintDate' || !isSameMilestoneDay(before, after),
  );
  return TASK_KINDS_BY_ROLE.flatMap(([role, kind]) => {
    const fields = changedFields.filter((field) => TASK_FIELD_ROLES[field] === role);
    return fields.length === 0 ? [] : [{ kind, before, after, fields }];
  });
}

function listTaskChanges(beforeProject: Project, afterProject: Project): PlanChange[] {
  const beforeIndexes = getOutline(beforeProject.tasks).indexById;
  const afterIndexes = getOutline(afterProject.tasks).indexById;
  const changes = afterProject.tasks
    .filter(({ id }) => !beforeIndexes.has(id))
    .map((after): PlanChange => ({ kind: 'added', after }));
  for (const after of afterProject.tasks) {
    const beforeIndex = beforeIndexes.get(after.id);
    if (beforeIndex === undefined) continue;
    const before = beforeProject.tasks[beforeIndex];
    if (!hasEqualDuration(afterProject, before, after))
      changes.push({ kind: 'duration', before, after, fields: ['durationDays'] });
    if (getTaskCalendarName(beforeProject, before) !== getTaskCalendarName(afterProject, after)) {
      changes.push({ kind: 'task-calendar', before, after, fields: ['calendarId'] });
    }
    // One pass over all fields avoids a pass for each kind on the many unchanged tasks.
    const differingFields = listDifferingFields(before, after, COMPARED_TASK_FIELDS);
    if (differingFields.length > 0) changes.push(...groupTaskEdits(before, after, differingFields));
  }
  for (const before of beforeProject.tasks) if (!afterIndexes.has(before.id)) changes.push({ kind: 'removed', before });
  return changes;
}

type Pair<Item> = [before: Item | null, after: Item | null];

/** Pairs the records that have the same key, and returns the pairs that differ or lack a side. */
function listDifferingPairs<Item>(
  beforeItems: readonly Item[],
  afterItems: readonly Item[],
  getKey: (item: Item) => string,
  isEqual: (before: Item, after: Item) => boolean,
): Pair<Item>[] {
  const unpairedByKey = groupBy(beforeItems, getKey);
  const pairs: Pair<Item>[] = [];
  for (const after of afterItems) {
    const before = unpairedByKey.get(getKey(after))?.shift() ?? null;
    if (before === null || !isEqual(before, after)) pairs.push([before, after]);
  }
  unpairedByKey.forEach((items) => items.forEach((before) => pairs.push([before, null])));
  return pairs;
}

function toRecordChanges<const Kind, Item>(
  kind: Kind,
  pairs: Pair<Item>[],
  getSubject: (item: Item, isRemoved: boolean) => string,
): RecordChange<Kind, Item>[] {
  return pairs.map(([before, after]) => ({
    kind,
    subject: getSubject((after ?? before)!, after === null),
    before,
    after,
  }));
}

function isInBoth(before: Project, after: Project, taskId: string): boolean {
  return getOutline(before.tasks).indexById.has(taskId) && getOutline(after.tasks).indexById.has(taskId);
}

function listLinkChanges(before: Project, after: Project): PlanChange[] {
  const getEnds = ({ predecessorId, successorId }: Dependency): string => `${predecessorId} ${successorId}`;
  const isEqual = (first: Dependency, second: Dependency): boolean =>
    listDifferingFields(first, second, LINK_FIELDS).length === 0;
  const typedPairs = listDifferingPairs(
    before.dependencies,
    after.dependencies,
    (link) => `${getEnds(link)} ${link.type}`,
    isEqual,
  );
  // Pairing again without the type turns a removal and an addition between the same tasks into one change.
  const [beforeLinks, afterLinks] = [0, 1].map((side) => typedPairs.flatMap((pair) => pair[side] ?? []));
  return listDifferingPairs(beforeLinks, afterLinks, getEnds, () => false).flatMap(([beforeLink, afterLink]) => {
    const taskIds = [(afterLink ?? beforeLink)!.predecessorId, (afterLink ?? beforeLink)!.successorId];
    if (!taskIds.every((taskId) => isInBoth(before, after, taskId))) return [];
    const subject = taskIds.map((taskId) => getTask(after, taskId).name).join(' → ');
    return [{ kind: 'link', subject, before: beforeLink, after: afterLink }];
  });
}

function hasEqualPattern(first: WorkPattern, second: WorkPattern): boolean {
  if (first === second) return true;
  return (
    isEqualValue(first.week, second.week) &&
    isEqualValue(Object.fromEntries(first.dates), Object.fromEntries(second.dates))
  );
}

/** Compares the working time of the project's calendar, and of each other one that both plans have. */
function listCalendarChanges(before: Project, after: Project): PlanChange[] {
  return after.calendars.flatMap(({ id, name }): PlanChange[] => {
    const isProjectCalendar = id === after.calendarId;
    const beforeId = isProjectCalendar ? before.calendarId : before.calendars.find((other) => other.name === name)?.id;
    if (beforeId === undefined) return [];
    if (hasEqualPattern(getCalendarTime(before, beforeId).pattern, getCalendarTime(after, id).pattern)) return [];
    return [{ kind: 'calendar', subject: isProjectCalendar ? 'Project calendar' : name }];
  });
}

/** Compares the working time of `first`, a resource of `before`, with that of `second`, a resource of `after`. */
export function hasEqualWorkingTime(before: Project, first: Resource, after: Project, second: Resource): boolean {
  if (first.calendar === null && second.calendar === null) return true;
  return hasEqualPattern(getResourcePattern(before, first), getResourcePattern(after, second));
}

function listResourceChanges(before: Project, after: Project): PlanChange[] {
  const isEqual = (first: Resource, second: Resource): boolean =>
    listDifferingFields(first, second, RESOURCE_FIELDS).length === 0 &&
    hasEqualWorkingTime(before, first, after, second);
  return toRecordChanges(
    'resource',
    listDifferingPairs(before.resources, after.resources, ({ id }) => id, isEqual),
    ({ name }) => name,
  );
}

/** Compares the amounts that the resource's type uses. Files round units to six decimals and work to the minute. */
function hasEqualAmounts(after: Project, first: Assignment, second: Assignment): boolean {
  if (listDifferingFields(first, second, ASSIGNMENT_FIELDS).length === 0) return true;
  const isClose = (field: 'units' | 'quantity'): boolean => Math.abs(first[field] - second[field]) < AMOUNT_TOLERANCE;
  switch (getResource(after, second.resourceId).type) {
    case 'cost':
      return first.costAmount === second.costAmount;
    case 'material':
      return isClose('quantity');
    case 'work': {
      const firstMinutes = getWorkMinutes(after, { ...second, workHours: first.workHours });
      return isClose('units') && Math.abs(firstMinutes - getWorkMinutes(after, second)) <= 1;
    }
  }
}

function listAssignmentChanges(before: Project, after: Project): PlanChange[] {
  const pairs = listDifferingPairs<Assignment>(
    before.assignments,
    after.assignments,
    ({ taskId, resourceId }) => `${taskId} ${resourceId}`,
    (first, second) => hasEqualAmounts(after, first, second),
  ).filter(([first, second]) => isInBoth(before, after, (second ?? first)!.taskId));
  return toRecordChanges(
    'assignment',
    pairs,
    ({ taskId, resourceId }, isRemoved) =>
      `${getResource(isRemoved ? before : after, resourceId).name} on ${getTask(after, taskId).name}`,
  );
}

function listSettingChanges(before: Project, after: Project): PlanChange[] {
  const fields = (Object.keys(PROJECT_FIELD_SUBJECTS) as (keyof Project)[]).filter(
    (field) => PROJECT_FIELD_SUBJECTS[field] !== null,
  );
  const fieldsBySubject = groupBy(
    listDifferingFields(before, after, fields),
    (field) => PROJECT_FIELD_SUBJECTS[field]!,
  );
  return [...fieldsBySubject].map(([subject, [field]]) => ({ kind: 'setting', subject, field }));
}

/** Lists how the plan of `after` differs from that of `before`, apart from progress. Records correspond by ID. */
export function listPlanChanges(before: Project, after: Project): PlanChange[] {
  return [
    listTaskChanges,
    listLinkChanges,
    listCalendarChanges,
    listResourceChanges,
    listAssignmentChanges,
    listSettingChanges,
  ].flatMap((listChanges) => listChanges(before, after));
}
