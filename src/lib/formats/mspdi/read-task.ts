import { isDatedConstraint, isFinishConstraint } from '../../model/records';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import type { DraftBaseline, DraftDate, DraftDependency, DraftLag, DraftTask } from '../shared/draft';
import { getBoolean, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import {
  CONSTRAINT_TYPE_CODES,
  DEPENDENCY_TYPE_CODES,
  getCost,
  getDateTime,
  getMinutes,
  getUnit,
  TENTHS_PER_MINUTE,
  type DateTime,
} from './mspdi-values';
import type { ReadContext } from './read-context';

export interface TaskRecord {
  task: DraftTask;
  dependencies: DraftDependency[];
  /** The task's totals, which include its assignments and, for a summary, its descendants. */
  cost: number;
  actualCost: number;
}

function toStartDate(dateTime: DateTime | undefined, { clock }: ReadContext): DraftDate | undefined {
  return dateTime?.time === undefined ? dateTime : clock.toDraftDate(dateTime.time);
}

/** A finish at midnight belongs to the day before, unless `start` is the same instant. */
function toFinishDate(dateTime: DateTime | undefined, context: ReadContext, start?: DateTime): DraftDate | undefined {
  if (dateTime?.time === undefined || dateTime.time === start?.time) return toStartDate(dateTime, context);
  return context.clock.toDraftFinish(dateTime.time);
}

function readLag(link: XmlElement, { minutesPerDay }: ReadContext): DraftLag {
  const value = getNumber(link, 'LinkLag') ?? 0;
  switch (getUnit(link, 'LagFormat')) {
    case 'percent':
      return { unit: 'percent', value };
    case 'elapsed':
      return { unit: 'elapsed-days', value: value / TENTHS_PER_MINUTE / MINUTES_PER_DAY };
    case 'working':
      return { unit: 'days', value: value / TENTHS_PER_MINUTE / minutesPerDay };
  }
}

function readDependencies(record: XmlElement, successorKey: string, context: ReadContext): DraftDependency[] {
  return getChildren(record, 'PredecessorLink').flatMap((link) => {
    const predecessorKey = getText(link, 'PredecessorUID')?.trim();
    if (!predecessorKey) return [];
    const type = DEPENDENCY_TYPE_CODES[getNumber(link, 'Type') ?? -1] ?? 'FS';
    return [{ predecessorKey, successorKey, type, lag: readLag(link, context) }];
  });
}

/** Returns undefined where the duration must come from the dates. */
function readDurationDays(element: XmlElement, hasDates: boolean, context: ReadContext): number | undefined {
  const minutes = getMinutes(element, 'Duration', context.minutesPerDay);
  if (!minutes) return minutes;
  // A duration "in percent" is a ProjectLibre fault that comes with a wrong value.
  const unit = getUnit(element, 'DurationFormat');
  if (unit !== 'working' && hasDates) return undefined;
  return minutes / (unit === 'elapsed' ? MINUTES_PER_DAY : context.minutesPerDay);
}

function isMainBaseline(baseline: XmlElement): boolean {
  return !getNumber(baseline, 'Number');
}

function readBaseline(record: XmlElement, context: ReadContext): DraftBaseline | undefined {
  const baseline = getChildren(record, 'Baseline').find(isMainBaseline);
  const start = getDateTime(baseline, 'Start');
  const finish = toFinishDate(getDateTime(baseline, 'Finish'), context, start);
  if (baseline === undefined || start === undefined || finish === undefined) return undefined;
  const durationDays = readDurationDays(baseline, true, context);
  return { start: start.date, finish: finish.date, durationDays, cost: getCost(baseline, 'Cost') };
}

/** The delay is stored as the elapsed time that precedes the task's start. */
function readLevelingDelayDays(record: XmlElement, start: DateTime | undefined, context: ReadContext): number {
  const minutes = (getNumber(record, 'LevelingDelay') ?? 0) / TENTHS_PER_MINUTE;
  if (minutes <= 0 || start?.time === undefined) return 0;
  const { clock, minutesPerDay } = context;
  return (clock.toOffset(start.time) - clock.toOffset(Math.max(0, start.time - minutes))) / minutesPerDay;
}

function readProgress(record: XmlElement, name: string, context: ReadContext): Partial<DraftTask> {
  const percentComplete = getNumber(record, 'PercentComplete');
  const actualStart = getDateTime(record, 'ActualStart');
  const actualFinish = toFinishDate(getDateTime(record, 'ActualFinish'), context, actualStart);
  // Project gives every started task a Stop date. Gantter writes an ActualStart, and no Stop, for unstarted ones.
  const isStarted = percentComplete || actualFinish || getDateTime(record, 'Stop');
  if (actualStart && !isStarted && !getBoolean(record, 'Summary')) {
    context.warnings.add('actual-start-without-progress', name);
  }
  return { percentComplete, actualStart: isStarted ? toStartDate(actualStart, context) : undefined, actualFinish };
}

function reportSkippedFields(record: XmlElement, name: string, { warnings, isOtherCalendar }: ReadContext): void {
  if (record.ExtendedAttribute) warnings.add('custom-field', name);
  if (!getChildren(record, 'Baseline').every(isMainBaseline)) warnings.add('extra-baseline', name);
  if (getBoolean(record, 'ExternalTask') || getBoolean(record, 'IsSubproject')) warnings.add('external-task', name);
  if (getBoolean(record, 'Active') === false) warnings.add('inactive-task', name);
  if (getBoolean(record, 'Summary')) return;
  if (getBoolean(record, 'Manual')) warnings.add('manual-task', name);
  if (isOtherCalendar(getNumber(record, 'CalendarUID'))) warnings.add('task-calendar', name);
  if (getUnit(record, 'DurationFormat') === 'elapsed') warnings.add('elapsed-duration', name);
}

function readOutlineLevel(record: XmlElement): number {
  return getNumber(record, 'OutlineLevel') ?? getText(record, 'OutlineNumber')?.split('.').length ?? 1;
}

/** Returns whether `record` is the row that stands for the whole project. */
function isProjectRow(record: XmlElement, index: number): boolean {
  const hasZeroId = getNumber(record, 'UID') === 0 || getNumber(record, 'ID') === 0;
  const outlineLevel = getNumber(record, 'OutlineLevel');
  if (outlineLevel === undefined) return hasZeroId && getBoolean(record, 'Summary') === true;
  return outlineLevel === 0 && (hasZeroId || (index === 0 && getBoolean(record, 'Summary') === true));
}

function isBlankRow(record: XmlElement): boolean {
  return getBoolean(record, 'IsNull') || ['Name', 'Start', 'Duration'].every((name) => !getText(record, name));
}

/** Returns null for a row that is not a task. */
export function readTask(record: XmlElement, index: number, context: ReadContext): TaskRecord | null {
  if (isProjectRow(record, index)) {
    if (getCost(record, 'FixedCost')) context.warnings.add('project-fixed-cost');
    return null;
  }
  if (isBlankRow(record)) return null;

  const key = getText(record, 'UID')?.trim() ?? `row ${index}`;
  const name = getText(record, 'Name') ?? '';
  const start = getDateTime(record, 'Start') ?? getDateTime(record, 'ManualStart');
  const finish = getDateTime(record, 'Finish') ?? getDateTime(record, 'ManualFinish');
  const constraintType = CONSTRAINT_TYPE_CODES[getNumber(record, 'ConstraintType') ?? 0] ?? 'ASAP';
  const toConstraintDate = isFinishConstraint(constraintType) ? toFinishDate : toStartDate;
  reportSkippedFields(record, name, context);
  const task: DraftTask = {
    key,
    name,
    outlineLevel: readOutlineLevel(record),
    isMilestone: getBoolean(record, 'Milestone'),
    durationDays: readDurationDays(record, start !== undefined && finish !== undefined, context),
    start: toStartDate(start, context),
    finish: toFinishDate(finish, context, start),
    constraintType,
    constraintDate: isDatedConstraint(constraintType)
      ? toConstraintDate(getDateTime(record, 'ConstraintDate'), context)
      : undefined,
    deadline: toFinishDate(getDateTime(record, 'Deadline'), context),
    levelingDelayDays: readLevelingDelayDays(record, start, context),
    ...readProgress(record, name, context),
    notes: getText(record, 'Notes'),
    fixedCost: getCost(record, 'FixedCost'),
    baseline: readBaseline(record, context),
  };
  return {
    task,
    dependencies: readDependencies(record, key, context),
    cost: getCost(record, 'Cost') ?? 0,
    actualCost: getCost(record, 'ActualCost') ?? 0,
  };
}
