import { addDays, toEpochDay } from '../calendar/epoch-day';
import { EditError } from '../edits/edit-error';
import { MINUTES_PER_DAY } from '../model/calendars';
import { LIMITS, YEAR_RANGE_TEXT } from '../model/limits';
import type { CalendarException, IsoDate } from '../model/types';
import { truncateText } from '../text/text-window';
import { isSameIntervals, parseDayText } from './shifts-text';

const MAX_RANGE_DAY_COUNT = 3660;

/** An exception as it is typed. */
export interface ExceptionForm {
  name: string;
  start: IsoDate;
  finish: IsoDate;
  /** Null for days off. */
  dayText: string | null;
}

/** Consecutive exceptions with the same name and intervals, shown as one. */
export interface ExceptionRun extends CalendarException {
  members: CalendarException[];
}

function refuseField(field: keyof ExceptionForm, message: string): never {
  throw new EditError(message, { fieldErrors: { [field]: message } });
}

/** Throws `EditError`. */
export function parseExceptionForm(
  { name, start, finish, dayText }: ExceptionForm,
  hoursPerDay: number,
): CalendarException {
  if (start < LIMITS.minDate) refuseField('start', `Dates must be ${YEAR_RANGE_TEXT}`);
  if (finish > LIMITS.maxDate) refuseField('finish', `Dates must be ${YEAR_RANGE_TEXT}`);
  if (finish < start) refuseField('finish', 'The last day cannot be before the first day');
  if (toEpochDay(finish) - toEpochDay(start) >= MAX_RANGE_DAY_COUNT)
    refuseField('finish', 'A range can be up to ten years long');
  const { intervals = [], error } = dayText === null ? { error: undefined } : parseDayText(dayText, hoursPerDay);
  if (error !== undefined) refuseField('dayText', error);
  if (intervals.some(({ end }) => end > MINUTES_PER_DAY))
    refuseField('dayText', 'On a single date, a shift must end by 24:00');
  return { name: truncateText(name.trim(), LIMITS.nameLength), start, finish, intervals };
}

/** Appends `added`, replacing an exception of the same kind on exactly the same days. */
export function addExceptions(exceptions: CalendarException[], added: CalendarException[]): CalendarException[] {
  const getKey = ({ start, finish, intervals }: CalendarException): string =>
    `${start} ${finish} ${intervals.length > 0}`;
  const addedByKey = new Map(added.map((exception) => [getKey(exception), exception]));
  return [...exceptions.filter((exception) => !addedByKey.has(getKey(exception))), ...addedByKey.values()];
}

export function groupIntoRuns(exceptions: readonly CalendarException[]): ExceptionRun[] {
  const runs: ExceptionRun[] = [];
  for (const exception of [...exceptions].sort((first, second) => toEpochDay(first.start) - toEpochDay(second.start))) {
    const run = runs.at(-1);
    const isContinuation =
      run?.name === exception.name &&
      addDays(run.finish, 1) === exception.start &&
      isSameIntervals(run.intervals, exception.intervals);
    if (isContinuation) {
      run.finish = exception.finish;
      run.members.push(exception);
    } else {
      runs.push({ ...exception, members: [exception] });
    }
  }
  return runs;
}
