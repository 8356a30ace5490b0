import { getTaskStatuses } from '../analysis/task-status';
import { toEpochDay } from '../calendar/epoch-day';
import { memoizeByReference } from '../memoize';
import { getResourceAssignments } from '../model/assignment-index';
import { getOutline, getTaskIndex, getWbsCodes, NO_PARENT } from '../model/outline';
import type { IsoDate, Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getDriverChainTaskIds } from '../explain/driver-chain';
import { getReferenceDate } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import { foldText } from '../text/fold-text';
import { getWindowRange, isTaskInRange, type DateWindow } from './date-window';
import { countWrapperSummaries } from './outline-levels';
import { hasFilters, type RowQuery, type TaskFilter } from './row-query';

type TaskPredicate = (node: ScheduledTask) => boolean;

const getSearchTexts = memoizeByReference((tasks: readonly Task[]): string[] =>
  tasks.map(({ name, notes }) => foldText(notes === '' ? name : `${name} ${notes}`)),
);

/**
 * Each word must occur in the name or notes, or be the WBS code of the task or of an ancestor. The descendants of a
 * matching summary match too. A summary around the whole plan passes its match on only when nothing inside it matches.
 */
function createSearchPredicate({ tasks }: Project, searchText: string): TaskPredicate {
  const words = foldText(searchText).trim().split(/\s+/);
  const wbsCodes = getWbsCodes(tasks);
  const wbsPrefixes = words.map((word) => (word.endsWith('.') ? word : `${word}.`));
  const matches = getSearchTexts(tasks).map((text, index) =>
    words.every(
      (word, wordIndex) =>
        text.includes(word) || wbsCodes[index] === word || wbsCodes[index].startsWith(wbsPrefixes[wordIndex]),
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
      return (node) => node.percentComplete < 100;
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
  if (query.dateWindow !== null) predicates.push(createDatePredicate(project, query.dateWindow, today));
  if (query.focusTaskId !== null) predicates.push(createFocusPredicate(project, query.focusTaskId));
  if (query.searchText.trim() !== '') predicates.push(createSearchPredicate(project, query.searchText));
  if (query.chainTaskId !== null) predicates.push(createChainPredicate(project, query.chainTaskId));
  return getSchedule(project).tasks.map((node) => predicates.every((isMatch) => isMatch(node)));
}
