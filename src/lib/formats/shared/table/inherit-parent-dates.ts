import type { OutlineEntry } from './read-outline';
import type { RowDates } from './read-row-dates';
import type { TaskRow } from './select-task-rows';
import type { TableWarnings } from './table-warnings';

/** Returns `datesByRow`, with the dates of its nearest dated ancestor for each subtask that has no schedule. */
export function inheritParentDates(
  rows: TaskRow[],
  datesByRow: RowDates[],
  outline: OutlineEntry[],
  warnings: TableWarnings,
): RowDates[] {
  const inheritedDates = [...datesByRow];
  const datesByLevel: (RowDates | undefined)[] = [];
  outline.forEach(({ rowIndex, level }, index) => {
    const dates = datesByRow[rowIndex];
    const parentDates = datesByLevel[level - 1];
    datesByLevel[level] = (dates.start ?? dates.finish) ? dates : parentDates;
    const isSummary = outline[index + 1]?.level > level;
    if (isSummary || parentDates === undefined || rows[rowIndex].hasSchedule) return;
    inheritedDates[rowIndex] = { ...dates, start: parentDates.start, finish: parentDates.finish, isUncertain: true };
    warnings.add('dates-inherited', rows[rowIndex].name);
  });
  return inheritedDates;
}
