import { toDays, toMinutes } from '../../calendar/durations';
import { MAX_DAY } from '../../calendar/epoch-day';
import { resolveStartInstant } from '../../calendar/stored-dates';
import type { RemainingWork, StoredDate } from '../../model/types';
import type { TimeSpan } from '../../text/parse-duration';
import type { DraftBaselineEntry, DraftTask } from '../shared/draft';
import { parseBoolean, parseConstraintType } from '../shared/terms/keywords';
import { CUSTOM_TEXT_FIELDS, RECORD, STATUS_DATE_FLAG, STATUS_DATE_MARK, type TaskField } from './mpx-fields';
import { findDetails, restoreLineBreaks, type MpxRecord } from './mpx-records';
import type { ValueReader } from './mpx-values';
import type { TaskReadContext } from './read-context';

/** Reads one field of the current task. */
type TaskReader = <Value>(readValue: ValueReader<Value>, field: TaskField) => Value | undefined;

export const BASELINE_KEY = 'baseline';

// Some programs number a top-level task 1.0.
const TRAILING_ZERO = /\.0$/;

function getDays(span: TimeSpan | undefined): number | undefined {
  return span?.unit === 'percent' ? undefined : span?.value;
}

/** Returns a leveling delay in working days. An elapsed one ends at the task's `start`. */
function toDelayDays(
  delay: TimeSpan | undefined,
  start: StoredDate | undefined,
  context: TaskReadContext,
): number | undefined {
  if (delay?.unit !== 'elapsed-days' || start === undefined || Math.abs(delay.value) > MAX_DAY) return getDays(delay);
  const { workingTime, style } = context;
  const instant = resolveStartInstant(workingTime, start);
  return toDays(style, workingTime.countMinutes(instant - toMinutes(style, delay.value, true), instant));
}

function readBaselineEntries(read: TaskReader, context: TaskReadContext): DraftBaselineEntry[] {
  const start = read(context.readDate, 'Baseline Start');
  const finish = read(context.readDate, 'Baseline Finish');
  if (start === undefined || finish === undefined) return [];
  const durationDays = getDays(read(context.readTimeSpan, 'Baseline Duration'));
  return [{ baselineKey: BASELINE_KEY, start, finish, durationDays, cost: read(context.readNumber, 'Baseline Cost') }];
}

function hasStatusDateMark(record: MpxRecord, { getField, isOwnFile }: TaskReadContext): boolean {
  return isOwnFile && getField(record, 'Text1') === STATUS_DATE_MARK;
}

function readConstraint(record: MpxRecord, read: TaskReader, context: TaskReadContext): Partial<DraftTask> {
  const { getField, isOwnFile, warnings } = context;
  const typeText = getField(record, 'Constraint Type');
  const isAdded = (isOwnFile && parseBoolean(getField(record, STATUS_DATE_FLAG))) || hasStatusDateMark(record, context);
  if (typeText.trim() === '' || isAdded) return {};
  const constraintType = parseConstraintType(typeText);
  if (constraintType === undefined) {
    warnings.add('unreadable-value', `${getField(record, 'Name')}: ${typeText}`);
    return {};
  }
  return { constraintType, constraintDate: read(context.readDate, 'Constraint Date') };
}

function readRemainingWork(read: TaskReader, context: TaskReadContext): RemainingWork | undefined {
  const from = read(context.readDate, 'Resume');
  const days = from === undefined ? undefined : getDays(read(context.readTimeSpan, 'Remaining Duration'));
  return days ? { days, from: from! } : undefined;
}

function readCustomValues(record: MpxRecord, context: TaskReadContext): Record<string, string> {
  const values: Record<string, string> = {};
  if (hasStatusDateMark(record, context)) return values;
  for (const field of CUSTOM_TEXT_FIELDS) {
    const text = context.getField(record, field);
    if (text !== '') values[field] = restoreLineBreaks(text);
  }
  return values;
}

function readNotes(record: MpxRecord, { getField }: TaskReadContext): string {
  const notes = findDetails(record, RECORD.taskNotes).map(({ values }) => values[0] ?? '');
  return restoreLineBreaks(notes.join('\n') || getField(record, 'Notes'));
}

/** Reads a task without its links and costs. */
export function readMpxTask(record: MpxRecord, key: string, context: TaskReadContext): DraftTask {
  const { getField, readDate, readNumber, readTimeSpan, warnings } = context;
  const name = restoreLineBreaks(getField(record, 'Name'));
  const read: TaskReader = (readValue, field) => readValue(getField(record, field), name);
  // SureTrak writes only the early dates.
  const start = read(readDate, 'Start') ?? read(readDate, 'Early Start');
  const duration = read(readTimeSpan, 'Duration');

  // Each occurrence has a recurrence record too, which holds only the number of its series.
  if (findDetails(record, RECORD.recurrence).some(({ values }) => values[1])) warnings.add('recurring-task', name);

  return {
    key,
    name,
    outlineLevel:
      read(readNumber, 'Outline Level') ??
      getField(record, 'Outline Number').replace(TRAILING_ZERO, '').split('.').length,
    externalId: getField(record, 'Unique ID').trim() || undefined,
    code: restoreLineBreaks(getField(record, 'WBS')) || undefined,
    isMilestone: duration?.value === 0 || parseBoolean(getField(record, 'Milestone')),
    durationDays: getDays(duration),
    isElapsed: duration?.unit === 'elapsed-days',
    start,
    finish: read(readDate, 'Finish') ?? read(readDate, 'Early Finish'),
    ...readConstraint(record, read, context),
    levelingDelayDays: toDelayDays(read(readTimeSpan, 'Delay'), start, context),
    percentComplete: read(readNumber, '% Complete'),
    actualStart: read(readDate, 'Actual Start'),
    actualFinish: read(readDate, 'Actual Finish'),
    remainingWork: readRemainingWork(read, context),
    notes: readNotes(record, context),
    customValues: readCustomValues(record, context),
    baselineEntries: readBaselineEntries(read, context),
  };
}
