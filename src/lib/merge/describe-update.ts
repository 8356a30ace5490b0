import { toEpochDay } from '../calendar/epoch-day';
import { getResource } from '../model/assignment-index';
import type { IsoDate, Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import type { Update } from './updates';

/** One field of an update, in the user's words. */
export interface ValueChange {
  label: string;
  localText: string;
  returnedText: string;
}

const NO_VALUE = 'None';

export function describeUpdate(project: Project, update: Update, format: DisplayFormat): ValueChange[] {
  if (update.kind === 'actual-cost') {
    const formatCost = (cost: number | null): string =>
      cost === null ? NO_VALUE : format.formatMoney(cost, project.currency);
    const label = `Actual cost of ${getResource(project, update.assignment.resourceId).name}`;
    return [
      { label, localText: formatCost(update.assignment.actualCost), returnedText: formatCost(update.actualCost) },
    ];
  }

  const { task, fields } = update;
  const changes: ValueChange[] = [];
  function addChange<Value>(
    label: string,
    localValue: Value,
    returnedValue: Value | undefined,
    formatValue: (value: Value) => string,
  ): void {
    if (returnedValue === undefined) return;
    changes.push({ label, localText: formatValue(localValue), returnedText: formatValue(returnedValue) });
  }
  const formatDate = (date: IsoDate | null): string => (date === null ? NO_VALUE : format.formatDay(toEpochDay(date)));
  addChange('Complete', task.percentComplete, fields.percentComplete, (percent) => `${percent}%`);
  addChange('Actual start', task.actualStart, fields.actualStart, formatDate);
  addChange('Actual finish', task.actualFinish, fields.actualFinish, formatDate);
  addChange('Notes', task.notes, fields.notes, (notes) => notes || NO_VALUE);
  return changes;
}
