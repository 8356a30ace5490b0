import { toEpochDay } from '../../../calendar/epoch-day';
import type { DraftTask } from '../draft';
import { isSubitemHeader } from './flatten-sections';
import { isSummaryAt } from './read-task-costs';
import type { Table } from './sheet';
import type { TableField } from './table-fields';
import type { TableWarnings } from './table-warnings';

/** The days that some tasks cover together. NaN when one of them has no known dates. */
interface DaySpan {
  firstDay: number;
  lastDay: number;
}

function getSpan({ start, finish, durationDays = 0 }: DraftTask): DaySpan {
  // With a start and a duration alone, the last day depends on the calendar.
  if (finish === undefined && durationDays > 1) return { firstDay: NaN, lastDay: NaN };
  const [first, last] = [start ?? finish, finish ?? start];
  return { firstDay: first ? toEpochDay(first) : NaN, lastDay: last ? toEpochDay(last) : NaN };
}

/**
 * In Notion, Asana, Jira and monday.com, a parent is an item with dates of its own, and its subtasks can cover only a
 * part of them. This pins each such parent in place, so that it does not shrink to its subtasks.
 */
export function pinParentItems(table: Table<TableField>, tasks: DraftTask[], warnings: TableWarnings): void {
  if (!('parent' in table.columnIndexes) && !table.headers.some(isSubitemHeader)) return;
  const spansByLevel: (DaySpan | undefined)[] = [];
  for (let index = tasks.length - 1; index >= 0; index--) {
    const task = tasks[index];
    const { outlineLevel } = task;
    const children = isSummaryAt(tasks, index) ? spansByLevel[outlineLevel + 1] : undefined;
    let span = getSpan(task);
    if (children !== undefined) {
      const isCovering = span.firstDay <= children.firstDay && span.lastDay >= children.lastDay;
      if (isCovering && span.lastDay - span.firstDay > children.lastDay - children.firstDay) {
        task.isPinned = true;
        warnings.add('parent-pinned', task.name);
      } else {
        span = children;
      }
    }
    const siblings = spansByLevel[outlineLevel] ?? span;
    spansByLevel.length = outlineLevel;
    spansByLevel[outlineLevel] = {
      firstDay: Math.min(span.firstDay, siblings.firstDay),
      lastDay: Math.max(span.lastDay, siblings.lastDay),
    };
  }
}
