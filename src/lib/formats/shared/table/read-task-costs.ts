import { mapInBatches, type Job } from '../../../jobs/job';
import type { DraftAssignment, DraftTask } from '../draft';
import { parseMoneyCell, scaleAmount } from './cell-parsers';
import { createCellReader, type ReadContext } from './cell-reader';
import { getMoneyFactor } from './detect-number-style';
import { roundCellNumber } from './output-table';
import { getHeader, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

export function isSummaryAt(tasks: DraftTask[], index: number): boolean {
  return tasks[index + 1]?.outlineLevel > tasks[index].outlineLevel;
}

/** Returns a function that reads the amount of `field` in a row, scaled by the factor in its header. */
export function createMoneyReader(
  table: Table<TableField>,
  field: TableField,
  context: ReadContext,
): (row: Row) => number | undefined {
  const { readValue } = createCellReader(table, context);
  const factor = getMoneyFactor(getHeader(table, field));
  return (row) => readValue(row, field, (cell, style) => scaleAmount(parseMoneyCell(cell, style), factor));
}

/**
 * Sets the costs of `tasks`, whose keys index `rows`, and the actual costs of `assignments`, in place. The Cost and
 * Actual cost columns hold totals, so nothing that a task's resources or a summary's tasks explain counts twice.
 */
export function* readTaskCosts(
  table: Table<TableField>,
  rows: Row[],
  { tasks, assignments }: { tasks: DraftTask[]; assignments: DraftAssignment[] },
  context: ReadContext,
): Job<void> {
  const [readCost, readActualCost, readPrice, readActualPrice] = (
    ['cost', 'actualCost', 'price', 'actualPrice'] as const
  ).map((field) => createMoneyReader(table, field, context));
  const firstAssignments = new Map([...assignments].reverse().map((assignment) => [assignment.taskKey, assignment]));
  const keysWithActuals = new Set(
    assignments.filter(({ actualCost }) => actualCost !== undefined).map(({ taskKey }) => taskKey),
  );
  const costs = yield* mapInBatches(tasks, ({ key }) => readCost(rows[Number(key)]));
  const hasLeafCosts = costs.some((cost, index) => cost && !isSummaryAt(tasks, index));

  yield* mapInBatches(tasks, (task, index) => {
    const row = rows[Number(task.key)];
    const isSummary = isSummaryAt(tasks, index);
    const firstAssignment = firstAssignments.get(task.key);
    task.fixedCost = readPrice(row);
    // Beside a price column, a total is the result of an export, and is stale once a duration is edited.
    const isCalculated =
      'price' in table.columnIndexes && (isSummary || firstAssignment !== undefined || task.fixedCost !== undefined);
    if (!isCalculated && !(isSummary && hasLeafCosts)) task.totalCost = costs[index] || undefined;

    const actualCost = readActualCost(row);
    task.actualFixedCost = readActualPrice(row);
    if (actualCost === undefined || actualCost === task.actualFixedCost || isSummary) return;
    if (firstAssignment === undefined) task.actualFixedCost ??= actualCost;
    else if (!keysWithActuals.has(task.key))
      firstAssignment.actualCost = roundCellNumber(actualCost - (task.actualFixedCost ?? 0));
  });
}
