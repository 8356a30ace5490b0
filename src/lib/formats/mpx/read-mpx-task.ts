import { MAX_DAY, toIsoDate } from '../../calendar/epoch-day';
import { getWorkingTime } from '../../calendar/working-time';
import { isFinishConstraint } from '../../model/records';
import type { TimeSpan } from '../../text/parse-duration';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import type { DraftBaseline, DraftDate, DraftTask } from '../shared/draft';
import { parseBoolean, parseConstraintType } from '../shared/terms/keywords';
import { CUSTOM_TEXT_FIELDS, RECORD, STATUS_DATE_MARK, type TaskField } from './mpx-fields';
import { findDetails, restoreLineBreaks, type MpxRecord } from './mpx-records';
import type { MpxDate, ValueReader } from './mpx-values';
import type { ReadContext } from './read-context';

/** Reads one field of the task at hand. */
type TaskReader = <Value>(readValue: ValueReader<Value>, field: TaskField) => Value | undefined;

// Some programs number a top-level task 1.0.
const TRAILING_ZERO = /\.0$/;

function toDraftDate({ clock }: ReadContext, date: MpxDate | undefined, isFinish: boolean): DraftDate | undefined {
  if (date === undefined) return undefined;
  if (date.minuteOfDay === undefined) return { date: toIsoDate(date.day) };
  return (isFinish ? clock.toDraftFinish : clock.toDraftDate)(date.day * MINUTES_PER_DAY + date.minuteOfDay);
}

/** Returns `span` in working days. An elapsed span runs from `origin`, forwards or backwards as `direction` says. */
function toWorkingDays(
  context: ReadContext,
  span: TimeSpan | undefined,
  origin: MpxDate | undefined,
  direction: 1 | -1,
): number | undefined {
  if (span === undefined || span.unit === 'percent') return undefined;
  if (span.unit === 'days' || origin === undefined || Math.abs(span.value) > MAX_DAY) return span.value;
  const { clock, calendar } = context;
  const time =
    origin.minuteOfDay === undefined
      ? clock.getStartTime(-Infinity, origin.day)
      : origin.day * MINUTES_PER_DAY + origin.minuteOfDay;
  const otherTime = time + direction * Math.round(span.value * MINUTES_PER_DAY);
  return getWorkingTime(calendar).toDays(Math.abs(clock.toOffset(otherTime) - clock.toOffset(time)));
}

function readBaseline(read: TaskReader, context: ReadContext): DraftBaseline | undefined {
  const start = read(context.readDate, 'Baseline Start');
  const finish = read(context.readDate, 'Baseline Finish');
  if (start === undefined || finish === undefined) return undefined;
  const duration = read(context.readTimeSpan, 'Baseline Duration');
  return {
    start: toIsoDate(start.day),
    finish: toDraftDate(context, finish, finish.day > start.day)!.date,
    durationDays: toWorkingDays(context, duration, start, 1),
    cost: read(context.readNumber, 'Baseline Cost'),
  };
}

function readConstraint(record: MpxRecord, read: TaskReader, context: ReadContext): Partial<DraftTask> {
  const { getField, isOwnFile, warnings } = context;
  const typeText = getField(record, 'Constraint Type');
  if (typeText.trim() === '' || (isOwnFile && getField(record, 'Text1') === STATUS_DATE_MARK)) return {};
  const constraintType = parseConstraintType(typeText);
  if (constraintType === undefined) {
    warnings.add('unreadable-value', `${getField(record, 'Name')}: ${typeText}`);
    return {};
  }
  const date = read(context.readDate, 'Constraint Date');
  return { constraintType, constraintDate: toDraftDate(context, date, isFinishConstraint(constraintType)) };
}

function readNotes(record: MpxRecord, { getField }: ReadContext): string {
  const notes = findDetails(record, RECORD.taskNotes).map(({ values }) => values[0] ?? '');
  return restoreLineBreaks(notes.join('\n') || getField(record, 'Notes'));
}

/** Reads a task without its links and costs. */
export function readMpxTask(record: MpxRecord, key: string, context: ReadContext): DraftTask {
  const { getField, readDate, readNumber, readTimeSpan, warnings } = context;
  const name = restoreLineBreaks(getField(record, 'Name'));
  const read: TaskReader = (readValue, field) => readValue(getField(record, field), name);
  // SureTrak writes only the early dates.
  const start = read(readDate, 'Start') ?? read(readDate, 'Early Start');
  const finish = read(readDate, 'Finish') ?? read(readDate, 'Early Finish');
  const duration = read(readTimeSpan, 'Duration');
  const isMilestone = duration?.value === 0 || parseBoolean(getField(record, 'Milestone'));
  const hasLength = duration === undefined ? !isMilestone : duration.value > 0;

  if (duration?.unit === 'elapsed-days' && hasLength) warnings.add('elapsed-duration', name);
  // Each occurrence has a recurrence record too, which holds only the number of its series.
  if (findDetails(record, RECORD.recurrence).some(({ values }) => values[1])) warnings.add('recurring-task', name);
  if (!context.isOwnFile && CUSTOM_TEXT_FIELDS.some((field) => getField(record, field) !== ''))
    warnings.add('custom-field', name);

  return {
    key,
    name,
    outlineLevel:
      read(readNumber, 'Outline Level') ??
      getField(record, 'Outline Number').replace(TRAILING_ZERO, '').split('.').length,
    isMilestone,
    durationDays: toWorkingDays(context, duration, start, 1),
    start: toDraftDate(context, start, false),
    finish: toDraftDate(context, finish, hasLength),
    ...readConstraint(record, read, context),
    levelingDelayDays: toWorkingDays(context, read(readTimeSpan, 'Delay'), start, -1),
    percentComplete: read(readNumber, '% Complete'),
    actualStart: toDraftDate(context, read(readDate, 'Actual Start'), false),
    actualFinish: toDraftDate(context, read(readDate, 'Actual Finish'), hasLength),
    notes: readNotes(record, context),
    baseline: readBaseline(read, context),
  };
}
