import { mapInBatches, type Job } from '../../../jobs/job';
import { MINUTES_PER_DAY } from '../../../model/calendars';
import { isDatedConstraint } from '../../../model/records';
import type { DraftBaselineEntry, DraftDependency, DraftLag, DraftTask } from '../draft';
import type { DraftCalendars } from './build-calendars';
import { CONSTRAINT_TYPE_CODES, DEPENDENCY_TYPE_CODES, getFormatUnit, resolveLastMinute } from './codes';
import { findTaskField } from './custom-fields';
import type { BaselineRecord, LinkRecord, ProjectRecords, TaskRecord } from './records';
import type { MicrosoftProjectWarnings } from './warnings';

export interface BuildContext {
  minutesPerDay: number;
  calendars: DraftCalendars;
  warnings: MicrosoftProjectWarnings;
}

function buildLag({ lag = 0, lagFormat }: LinkRecord, { minutesPerDay }: BuildContext): DraftLag {
  switch (getFormatUnit(lagFormat)) {
    case 'percent':
      return { unit: 'percent', value: lag };
    case 'elapsed':
      return { unit: 'elapsed-days', value: lag / MINUTES_PER_DAY };
    case 'working':
      return { unit: 'days', value: lag / minutesPerDay };
  }
}

/** Returns undefined where the duration must come from the dates. */
function getDurationDays(record: TaskRecord | BaselineRecord, { minutesPerDay }: BuildContext): number | undefined {
  const { durationMinutes, start, finish } = record;
  // A milestone whose actual dates lie days apart took that long.
  if (durationMinutes === 0 && 'actualFinish' in record && record.actualFinish && start !== finish) return undefined;
  if (!durationMinutes) return durationMinutes;
  const unit = getFormatUnit(record.durationFormat);
  // A duration "in percent" is a ProjectLibre fault that comes with a wrong value.
  if (unit === 'percent' && start !== undefined && finish !== undefined) return undefined;
  return durationMinutes / (unit === 'elapsed' ? MINUTES_PER_DAY : minutesPerDay);
}

function buildBaselineEntries({ baselines }: TaskRecord, context: BuildContext): DraftBaselineEntry[] {
  return baselines.flatMap((baseline) => {
    const { number, start, finish, cost } = baseline;
    if (start === undefined || finish === undefined) return [];
    return [{ baselineKey: String(number), start, finish, durationDays: getDurationDays(baseline, context), cost }];
  });
}

function buildProgress(record: TaskRecord, { minutesPerDay, warnings }: BuildContext): Partial<DraftTask> {
  const { percentComplete, actualStart, actualFinish, remainingMinutes, resume } = record;
  // Project gives every started task a Stop date. Gantter writes an ActualStart, and no Stop, for unstarted ones.
  if (!percentComplete && !actualFinish && !(actualStart && record.stop)) {
    if (actualStart && !record.isSummary) warnings.add('actual-start-without-progress', record.name);
    return { percentComplete };
  }
  const unit = getFormatUnit(record.durationFormat);
  const hasRemainingWork = remainingMinutes !== undefined && resume !== undefined && unit !== 'percent';
  const remainingWork = hasRemainingWork
    ? { days: remainingMinutes / (unit === 'elapsed' ? MINUTES_PER_DAY : minutesPerDay), from: resume }
    : undefined;
  return { percentComplete, actualStart, actualFinish, remainingWork };
}

function buildCustomValues({ customValues }: TaskRecord, { minutesPerDay }: BuildContext): DraftTask['customValues'] {
  if (customValues.length === 0) return undefined;
  const texts: Record<string, string> = {};
  for (const { fieldId, value } of customValues) {
    const field = findTaskField(fieldId);
    const text = field === undefined ? value : field.codec.toText(value, minutesPerDay);
    if (text !== undefined) texts[fieldId] = text;
  }
  return texts;
}

/** Returns whether `record` is the row that represents the whole project. */
export function isProjectRow({ uid, id, outlineLevel, isSummary }: TaskRecord, index: number): boolean {
  const hasZeroId = uid === '0' || id === 0;
  if (outlineLevel === undefined) return hasZeroId && isSummary === true;
  return outlineLevel === 0 && (hasZeroId || (index === 0 && isSummary === true));
}

function isBlankRow({ isNull, name, start, durationMinutes }: TaskRecord): boolean {
  return isNull || (!name && start === undefined && durationMinutes === undefined);
}

/** Returns a function that gives each next row's outline number, such as `2.1`, from its level. */
function createOutlineNumberer(): (outlineLevel: number) => string {
  const openRows: { outlineLevel: number; number: string; childCount: number }[] = [];
  let topLevelCount = 0;
  return (outlineLevel) => {
    while (openRows.length > 0 && openRows[openRows.length - 1].outlineLevel >= outlineLevel) openRows.pop();
    const parent = openRows[openRows.length - 1];
    const number = parent === undefined ? String(++topLevelCount) : `${parent.number}.${++parent.childCount}`;
    openRows.push({ outlineLevel, number, childCount: 0 });
    return number;
  };
}

/** Returns a milestone with the dates that lie at the end of their day written as such, and any other task as it is. */
function resolveMilestoneDates(record: TaskRecord): TaskRecord {
  if (record.durationMinutes !== 0) return record;
  return {
    ...record,
    start: resolveLastMinute(record.start),
    finish: resolveLastMinute(record.finish),
    constraintDate: resolveLastMinute(record.constraintDate),
    actualStart: resolveLastMinute(record.actualStart),
    actualFinish: resolveLastMinute(record.actualFinish),
  };
}

function buildTask(record: TaskRecord, key: string, context: BuildContext): DraftTask {
  const { name = '', start, finish } = record;
  const constraintType = CONSTRAINT_TYPE_CODES[record.constraintType ?? 0] ?? 'ASAP';
  if (record.isExternal) context.warnings.add('external-task', name);
  return {
    key,
    name,
    outlineLevel: record.outlineLevel ?? 1,
    externalId: record.uid,
    isMilestone: record.isMilestone,
    durationDays: getDurationDays(record, context),
    isElapsed: getFormatUnit(record.durationFormat) === 'elapsed',
    calendarId: context.calendars.findCalendarId(record.calendarUid),
    ignoresResourceCalendars: record.ignoresResourceCalendar,
    start,
    finish,
    isPinned: record.isManual,
    isActive: record.isActive,
    constraintType,
    constraintDate: isDatedConstraint(constraintType) ? record.constraintDate : undefined,
    deadline: record.deadline,
    elapsedLevelingDelayMinutes: record.levelingDelayMinutes,
    notes: record.notes,
    fixedCost: record.fixedCost,
    totalCost: record.cost,
    totalActualCost: record.actualCost,
    customValues: buildCustomValues(record, context),
    baselineEntries: buildBaselineEntries(record, context),
    ...buildProgress(record, context),
  };
}

export function* buildTasks(
  records: ProjectRecords,
  context: BuildContext,
): Job<{ tasks: DraftTask[]; dependencies: DraftDependency[] }> {
  const tasks: DraftTask[] = [];
  const dependencies: DraftDependency[] = [];
  const getOutlineNumber = createOutlineNumberer();
  // Programs that calculate no costs write 0 for every task.
  const hasTotalCosts = records.tasks.some(({ cost }) => cost);

  yield* mapInBatches(records.tasks, (record, index) => {
    if (isProjectRow(record, index) || isBlankRow(record)) return;
    const task = buildTask(resolveMilestoneDates(record), record.uid ?? `row ${index}`, context);
    if (record.wbs !== getOutlineNumber(task.outlineLevel)) task.code = record.wbs;
    if (!hasTotalCosts) task.totalCost = undefined;
    tasks.push(task);
    for (const link of record.links) {
      const type = DEPENDENCY_TYPE_CODES[link.type ?? -1] ?? 'FS';
      dependencies.push({
        predecessorKey: link.predecessorUid,
        successorKey: task.key,
        type,
        lag: buildLag(link, context),
      });
    }
  });
  return { tasks, dependencies };
}
