import { getTaskStatuses } from '../analysis/task-status';
import { toEpochDay } from '../calendar/epoch-day';
import { createFilledArray } from '../collections';
import { getDriverChainTaskIds } from '../explain/driver-chain';
import { memoizeByReference } from '../memoize';
import { getResourceAssignments } from '../model/assignment-index';
import { getOutline, getTaskIndex, getWbsCodes, NO_PARENT } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getReferenceDate } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import { foldText } from '../text/fold-text';
import { getWindowRange, isTaskInRange, type DateWindow } from './date-window';
import { countWrapperSummaries } from './outline-levels';
import { hasFilters, type FieldValue, type RowQuery, type TaskFilter } from './row-query';
import { getFieldValue, type FieldKey } from './task-fields';

type TaskPredicate = (node: ScheduledTask) => boolean;

// An edit keeps the objects of the other tasks, and so their folded texts.
const getSearchText = memoizeByReference(({ name, code, customValues, notes }: Task): string =>
  foldText([name, code ?? '', ...Object.values(customValues), notes].join(' ')),
);

/**
 * Each word must occur in the name, code, custom fields or notes, or be the WBS code of the task or of an ancestor. The
 * descendants of a matching summary match too. The match of a single root summary extends to its descendants only when
 * none of them matches.
 */
function createSearchPredicate({ tasks }: Project, searchText: string): TaskPredicate {
  const words = foldText(searchText).trim().split(/\s+/);
  const wbsCodes = getWbsCodes(tasks);
  const wbsPrefixes = words.map((word) => (word.endsWith('.') ? word : `${word}.`));
  const matches = tasks.map((task, index) =>
    words.every(
      (word, wordIndex) =>
        getSearchText(task).includes(word) ||
        wbsCodes[index] === word ||
        wbsCodes[index].startsWith(wbsPrefixes[wordIndex]),
    ),
  );
  const wrapperCount = countWrapperSummaries(tasks);
  const firstSourceIndex = matches.includes(true, wrapperCount) ? wrapperCount : 0;
  getOutline(tasks).parentIndexes.forEach((parentIndex, index) => {
    if (parentIndex !== NO_PARENT && parentIndex >= firstSourceIndex && matches[parentIndex]) matches[index] = true;
  });
  return ({ index }) => matches[index];
}

function createFilterPredicate(project: Project, filter: TaskFilter, today: IsoDate): TaskPredicate {
  switch (filter) {
    case 'critical':
      return (node) => node.isCritical;
    case 'milestone':
      return (node) => node.task.type === 'milestone';
    case 'incomplete':
      return (node) => node.isActive && node.percentComplete < 100;
    case 'late': {
      const statuses = getTaskStatuses(project, today);
      return (node) => statuses[node.index] === 'late';
    }
  }
}

function createResourcePredicate(project: Project, resourceIds: readonly string[]): TaskPredicate {
  const assignments = resourceIds.flatMap((resourceId) => getResourceAssignments(project, resourceId));
  const taskIds = new Set(assignments.map(({ taskId }) => taskId));
  return (node) => taskIds.has(node.task.id);
}

function createFieldPredicate(fieldValues: readonly FieldValue[], fieldKey: FieldKey): TaskPredicate {
  const values = new Set(fieldValues.filter(({ key }) => key === fieldKey).map(({ value }) => value));
  return (node) => values.has(getFieldValue(node.task, fieldKey));
}

function createChainPredicate(project: Project, taskId: string): TaskPredicate {
  const taskIds = getDriverChainTaskIds(project, taskId);
  return (node) => taskIds.has(node.task.id);
}

function createDatePredicate(project: Project, dateWindow: DateWindow, today: IsoDate): TaskPredicate {
  const referenceDay = toEpochDay(getReferenceDate(project, today));
  const range = getWindowRange(dateWindow, referenceDay);
  return (node) => isTaskInRange(node, range, referenceDay);
}

function createFocusPredicate(project: Project, summaryId: string): TaskPredicate {
  const summaryIndex = getTaskIndex(project, summaryId);
  const endIndex = getOutline(project.tasks).subtreeEndIndexes[summaryIndex];
  return ({ index }) => index >= summaryIndex && index < endIndex;
}

/** Returns whether each task meets the conditions of `query`, by task index. A summary never matches a filter. */
export function matchTasks(project: Project, query: RowQuery, today: IsoDate): boolean[] {
  const predicates = query.filters.map((filter) => createFilterPredicate(project, filter, today));
  if (hasFilters(query)) predicates.push((node) => !node.isSummary);
  if (query.resourceIds.length > 0) predicates.push(createResourcePredicate(project, query.resourceIds));
  for (const fieldKey of new Set(query.fieldValues.map(({ key }) => key))) {
    predicates.push(createFieldPredicate(query.fieldValues, fieldKey));
  }
  if (query.dateWindow !== null) predicates.push(createDatePredicate(project, query.dateWindow, today));
  if (query.focusTaskId !== null) predicates.push(createFocusPredicate(project, query.focusTaskId));
  if (query.searchText.trim() !== '') predicates.push(createSearchPredicate(project, query.searchText));
  if (query.chainTaskId !== null) predicates.push(createChainPredicate(project, query.chainTaskId));
  if (predicates.length === 0) return createFilledArray(project.tasks.length, true);
  return getSchedule(project).tasks.map((node) => predicates.every((isMatch) => isMatch(node)));
}
