import { getWeekday, hasTime, removeTime, toEpochDay, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { toStartInstant } from '../../../calendar/instant';
import { mapInBatches, type Job } from '../../../jobs/job';
import {
  createCalendar,
  createDayIntervals,
  createRulesFromDayLengths,
  MINUTES_PER_DAY,
} from '../../../model/calendars';
import type { Calendar, IsoDate, StoredDate } from '../../../model/types';
import type { DraftTask } from '../draft';
import { isSummaryAt } from './read-task-costs';
import type { TableWarnings } from './table-warnings';

/** Weekday numbers; 0 is Sunday. */
type WorkingWeek = number[];

/** The evidence of one task about the working week. */
interface Observation {
  /** The days on which it starts and finishes. An actual date is left out, because it can be any day. */
  workedDays: EpochDay[];
  /** Its whole-day duration, and the two dates that this is the working time between. */
  span?: { startDay: EpochDay; finishDay: EpochDay; dayCount: number };
}

const STANDARD_WEEK = [1, 2, 3, 4, 5];
// Monday to Saturday, every day, Sunday to Thursday, Tuesday to Saturday, Wednesday to Sunday, Saturday to Wednesday.
const OTHER_WEEKS = [
  [1, 2, 3, 4, 5, 6],
  [0, 1, 2, 3, 4, 5, 6],
  [0, 1, 2, 3, 4],
  [2, 3, 4, 5, 6],
  [0, 3, 4, 5, 6],
  [0, 1, 2, 3, 6],
];
// A fixed penalty is enough, because in a longer plan tasks start or finish on every working weekday.
const REMOVED_DAY_PENALTY = 2.5;
const MAX_SAMPLE_COUNT = 200;
// Small summaries are evidence enough, and the bound keeps a deep outline from costing quadratic time.
const MAX_DESCENDANT_COUNT = 30;

const WORK_START_MINUTE = createDayIntervals(8)[0].start;

function isAtDayStart(date: StoredDate): boolean {
  return toStartInstant(date) % MINUTES_PER_DAY <= WORK_START_MINUTE;
}

function observeTask(task: DraftTask, actualFinishDates: Set<IsoDate>): Observation {
  const { start, finish, durationDays, actualStart, actualFinish } = task;
  // A milestone shows the day on which its predecessor actually finished.
  const isAtActualFinish = durationDays === 0 && start !== undefined && actualFinishDates.has(removeTime(start));
  if (isAtActualFinish || task.isElapsed || task.isPinned) return { workedDays: [] };
  const startDay = start && !actualStart ? toEpochDay(start) : undefined;
  // A finish at the start of a day is the end of the day before.
  const finishDay =
    finish && !actualFinish && !(hasTime(finish) && isAtDayStart(finish)) ? toEpochDay(finish) : undefined;
  const workedDays = [startDay, finishDay].filter((day) => day !== undefined);
  if (startDay === undefined || finishDay === undefined) return { workedDays };
  const isWholeDays = Number.isInteger(durationDays) && durationDays! > 0 && isAtDayStart(start!);
  return isWholeDays ? { workedDays, span: { startDay, finishDay, dayCount: durationDays! } } : { workedDays };
}

/** In a table with no finish dates, a summary's duration still spans its start and the end of its last task. */
function observeSummary(tasks: DraftTask[], summaryIndex: number): Observation {
  const { start, finish, durationDays, outlineLevel } = tasks[summaryIndex];
  if (!start || finish || !durationDays) return { workedDays: [] };
  let lastTask = tasks[summaryIndex + 1];
  const getCalendarEnd = (task: DraftTask): number =>
    task.start ? toEpochDay(task.start) + (task.durationDays ?? 0) : 0;
  for (let index = summaryIndex + 1; tasks[index]?.outlineLevel > outlineLevel; index++) {
    if (index > summaryIndex + MAX_DESCENDANT_COUNT) return { workedDays: [] };
    if (getCalendarEnd(tasks[index]) >= getCalendarEnd(lastTask)) lastTask = tasks[index];
  }
  const dayCount = durationDays - (lastTask.durationDays ?? NaN);
  if (!lastTask.start || !(dayCount > 0)) return { workedDays: [] };
  const span = { startDay: toEpochDay(start), finishDay: toEpochDay(lastTask.start) - 1, dayCount };
  return { workedDays: [], span };
}

function countWorkingDays(week: WorkingWeek, startDay: EpochDay, finishDay: EpochDay): number {
  const weekCount = Math.floor((finishDay - startDay + 1) / 7);
  let dayCount = weekCount * week.length;
  for (let day = startDay + weekCount * 7; day <= finishDay; day++) if (week.includes(getWeekday(day))) dayCount++;
  return dayCount;
}

/** Counts the dates and durations that contradict `week`. */
function countConflicts(week: WorkingWeek, observations: Observation[]): number {
  let conflictCount = 0;
  for (const { workedDays, span } of observations) {
    for (const day of workedDays) if (!week.includes(getWeekday(day))) conflictCount++;
    if (span && countWorkingDays(week, span.startDay, span.finishDay) !== span.dayCount) conflictCount++;
  }
  return conflictCount;
}

/** Returns the week that explains `observations` best. Any but `usualWeek` and Monday to Friday must explain several. */
function findBestWeek(observations: Observation[], usualWeek: WorkingWeek): WorkingWeek {
  const addedDayPenalty = 1.25 + observations.length * 0.05;
  let best = { week: usualWeek, cost: countConflicts(usualWeek, observations) };
  for (const week of [STANDARD_WEEK, ...OTHER_WEEKS]) {
    const addedCount = week.filter((weekday) => !STANDARD_WEEK.includes(weekday)).length;
    const removedCount = STANDARD_WEEK.length + addedCount - week.length;
    const cost = addedCount * addedDayPenalty + removedCount * REMOVED_DAY_PENALTY + countConflicts(week, observations);
    if (cost < best.cost) best = { week, cost };
  }
  return best.week;
}

/** Returns a calendar on which each of `tasks` can keep its dates. With no evidence, it works on `usualWeek`. */
export function* inferCalendar(
  tasks: DraftTask[],
  usualWeek: WorkingWeek,
  hoursPerDay: number,
  warnings: TableWarnings,
): Job<Calendar> {
  const actualFinishDates = new Set(tasks.map(({ actualFinish = '' }) => removeTime(actualFinish)));
  const observations = yield* mapInBatches(tasks, (task, index) =>
    isSummaryAt(tasks, index) ? observeSummary(tasks, index) : observeTask(task, actualFinishDates),
  );
  const useful = observations.filter(({ workedDays, span }) => workedDays.length > 0 || span);
  const stride = Math.ceil(useful.length / MAX_SAMPLE_COUNT);
  const workingDays = findBestWeek(
    useful.filter((_, index) => index % stride === 0),
    usualWeek,
  );
  if (workingDays !== usualWeek) warnings.add('working-week-inferred');

  const workedDays = [...new Set(useful.flatMap(({ workedDays }) => workedDays))];
  const addedDays = workedDays.filter((day) => !workingDays.includes(getWeekday(day)));
  const dates = addedDays.map((day) => toIsoDate(day)).sort();
  for (const date of dates) warnings.add('working-day-added', date);
  const exceptions = dates.map((date) => ({ date, hours: hoursPerDay }));
  return createCalendar(createRulesFromDayLengths({ workingDays, hoursPerDay, exceptions }));
}
