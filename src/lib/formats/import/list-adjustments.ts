import { getTask } from '../../model/outline';
import { isFixedConstraint } from '../../model/records';
import type { Project, Task } from '../../model/types';
import type { FileWarning } from '../shared/draft';
import { createWarningCollector, describeCount } from '../shared/warning-collector';

const ADJUSTMENT_WARNINGS = {
  'duration-adjusted': describeCount('duration', 'taken from the dates', 'The file’s duration gave other dates'),
  'remaining-work-adjusted': describeCount(
    'started task',
    'given the file’s finish',
    'The work that is left now ends there. The duration and cost are unchanged',
  ),
  'leveling-delay-adjusted': describeCount('leveling delay', 'changed', 'The file’s delay gave other dates'),
  'constraint-added': describeCount(
    'task',
    'held to the file’s start',
    'Such a task cannot start earlier, but still moves when its predecessors slip',
  ),
  'fixed-date-added': describeCount(
    'task',
    'fixed on the file’s date',
    'Such a task does not move when its predecessors do',
  ),
  'constraint-replaced': describeCount(
    'constraint',
    'replaced',
    'The file has other dates. “Finish no later than” became a deadline',
  ),
  'task-pinned': describeCount(
    'task',
    'pinned to the file’s dates',
    'The calendar and links cannot give those dates. Such a task moves only when you move or unpin it',
  ),
  'lag-reduced': describeCount('lag', 'reduced', 'The file has the task earlier than its link allows'),
};

type AdjustmentCode = keyof typeof ADJUSTMENT_WARNINGS;

export interface Adjustments {
  adjustedIds: Set<string>;
  warnings: FileWarning[];
}

function listTaskAdjustments(original: Task, adjusted: Task): AdjustmentCode[] {
  const codes: AdjustmentCode[] = [];
  if (adjusted.durationDays !== original.durationDays) codes.push('duration-adjusted');
  if (adjusted.remainingWork !== original.remainingWork) codes.push('remaining-work-adjusted');
  if (adjusted.pinnedDates !== original.pinnedDates) codes.push('task-pinned');
  if (adjusted.secondConstraint !== original.secondConstraint) codes.push('constraint-replaced');
  if (adjusted.levelingDelayDays !== original.levelingDelayDays) codes.push('leveling-delay-adjusted');
  if (adjusted.constraintType === original.constraintType && adjusted.constraintDate === original.constraintDate) {
    return codes;
  }
  if (original.constraintType !== 'ASAP') codes.push('constraint-replaced');
  if (isFixedConstraint(adjusted.constraintType)) codes.push('fixed-date-added');
  else if (original.constraintType === 'ASAP') codes.push('constraint-added');
  return codes;
}

/** Compares `adjusted` with `original`, whose tasks and links it has in the same order. */
export function listAdjustments(original: Project, adjusted: Project): Adjustments {
  const adjustedIds = new Set<string>();
  const warnings = createWarningCollector(ADJUSTMENT_WARNINGS);
  function addAdjustment(code: AdjustmentCode, { id, name }: Task): void {
    adjustedIds.add(id);
    warnings.add(code, name);
  }

  adjusted.tasks.forEach((task, index) => {
    for (const code of listTaskAdjustments(original.tasks[index], task)) addAdjustment(code, task);
  });
  adjusted.dependencies.forEach(({ lagDays, successorId }, index) => {
    if (lagDays !== original.dependencies[index].lagDays) addAdjustment('lag-reduced', getTask(adjusted, successorId));
  });
  return { adjustedIds, warnings: warnings.list() };
}
