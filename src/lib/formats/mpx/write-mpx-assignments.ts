import { getAssignmentCost } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { getTaskAssignments } from '../../model/assignment-index';
import type { ScheduledTask } from '../../schedule/types';
import { formatFileUnits, getFileCosts } from '../shared/file-values';
import { formatMoney, formatWork, type MpxRow } from './format-mpx-values';
import { RECORD } from './mpx-fields';
import type { TaskValues, WriteContext } from './write-context';

/** Returns the assignment records of work resources. What other resources cost becomes the task's fixed cost. */
export function buildAssignments(
  context: WriteContext,
  node: ScheduledTask,
  dates: TaskValues,
): { rows: MpxRow[]; values: TaskValues } {
  const { project, resourceIds } = context;
  const formatAmount = (amount: number | null) => (amount === null ? undefined : formatMoney(amount, project.currency));
  const rows: MpxRow[] = [];
  let workMinutes = 0;
  let { fixedCost, actualFixedCost: totalActualCost } = node.task;
  for (const assignment of getTaskAssignments(project, node.task.id)) {
    const { resourceId, units, actualCost } = assignment;
    const cost = getAssignmentCost(project, assignment);
    if (actualCost !== null) totalActualCost = (totalActualCost ?? 0) + actualCost;
    const ids = resourceIds.get(resourceId);
    if (ids === undefined) {
      fixedCost += cost;
      continue;
    }
    const minutes = getWorkMinutes(project, assignment);
    workMinutes += minutes;
    const work = [formatWork(minutes), undefined, formatWork((minutes * node.percentComplete) / 100), undefined];
    const costs = [formatAmount(cost), undefined, formatAmount(actualCost)];
    rows.push([
      RECORD.assignment,
      ids.id,
      formatFileUnits(units),
      ...work,
      ...costs,
      dates.Start,
      dates.Finish,
      undefined,
      ids.uniqueId,
    ]);
  }
  const values = {
    Work: node.isSummary ? undefined : formatWork(workMinutes),
    Cost: formatAmount(getFileCosts(project)[node.index]),
    'Fixed Cost': formatAmount(fixedCost),
    'Actual Cost': formatAmount(totalActualCost),
  };
  return { rows, values };
}
