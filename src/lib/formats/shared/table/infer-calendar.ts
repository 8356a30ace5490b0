import { getWeekday, toEpochDay, toIsoDate, type EpochDay } from '../../../calendar/epoch-day';
import { getWorkingTime } from '../../../calendar/working-time';
import { mapInBatches, type Job } from '../../../jobs/job';
import { createCalendar } from '../../../model/records';
import type { Calendar, IsoDate } from '../../../model/types';
import type { DraftTask } from '../draft';
import { isSummaryAt } from './deduplicate-task-costs';
import type { TableWarnings } from './table-warnings';

/** What one task says about the working week. */
interface Observation {
  /** The days on which it starts and finishes. An actual date is left out, because it can be any day. */
  workedDays: EpochDay[];
  /** Its whole-day duration, and the two dates that this is the working time between. */
  span?: { startDay: EpochDay; finishDay: EpochDay; dayCount: number };
}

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

function observeTask(task: DraftTask, actualFinishDates: Set<IsoDate | undefined>): Observation {
  const { start, finish, durationDays, actualStart, actualFinish } = task;
  // A milestone shows the day on which its predecessor actually finished.
  if (durationDays === 0 && start && actualFinishDates.has(start.date)) return { workedDays: [] };
  const startDay = start && !actualStart ? toEpochDay(start.date) : undefined;
  // A finish at the start of a day is the end of the day before.
  const finishDay = finish && !actualFinish && finish.workedMinutes !== 0 ? toEpochDay(finish.date) : undefined;
  const workedDays = [startDay, finishDay].filter((day) => day !== undefined);
  const isWholeDays = Number.isInteger(durationDays) && durationDays! > 0 && !start?.workedMinutes;
  if (startDay === undefined || finishDay === undefined || !isWholeDays) return { workedDays };
  return { workedDays, span: { startDay, finishDay, dayCount: durationDays! } };
}

/** In a table with no finish dates, a summary's duration still spans its start and the end of its last task. */
function observeSummary(tasks: DraftTask[], summaryIndex: number): Observation {
  const { start, finish, durationDays, outlineLevel } = tasks[summaryIndex];
  if (!start || finish || !durationDays) return { workedDays: [] };
  let lastTask = tasks[summaryIndex + 1];
  const getCalendarEnd = (task: DraftTask): number =>
    task.start ? toEpochDay(task.start.date) + (task.durationDays ?? 0) : 0;
  for (let index = summaryIndex + 1; tasks[index]?.outlineLevel > outlineLevel; index++) {
    if (index > summaryIndex + MAX_DESCENDANT_COUNT) return { workedDays: [] };
    if (getCalendarEnd(tasks[index]) >= getCalendarEnd(lastTask)) lastTask = tasks[index];
  }
  const dayCount = durationDays - (lastTask.durationDays ?? NaN);
  if (!lastTask.start || !(dayCount > 0)) return { workedDays: [] };
  const span = { startDay: toEpochDay(start.date), finishDay: toEpochDay(lastTask.start.date) - 1, dayCount };
  return { workedDays: [], span };
}

/** Counts the dates and durations that contradict `calendar`. */
function countConflicts(calendar: Calendar, observations: Observation[]): number {
  const { getDayStartOffset, getDayEndOffset, toDays } = getWorkingTime(calendar);
  let conflictCount = 0;
  for (const { workedDays, span } of observations) {
    for (const day of workedDays) if (!calendar.workingDays.includes(getWeekday(day))) conflictCount++;
    if (span && toDays(getDayEndOffset(span.finishDay) - getDayStartOffset(span.startDay)) !== span.dayCount) {
      conflictCount++;
    }
  }
  return conflictCount;
}

/** Returns the week that explains `observations` best. Each departure from Monday to Friday must explain several. */
function* findBestWeek(observations: Observation[]): Job<Calendar> {
  const standardWeek = createCalendar();
  const addedDayPenalty = 1.25 + observations.length * 0.05;
  let best = { calendar: standardWeek, cost: countConflicts(standardWeek, observations) };
  for (const workingDays of OTHER_WEEKS) {
    const addedCount = workingDays.filter((weekday) => !standardWeek.workingDays.includes(weekday)).length;
    const removedCount = standardWeek.workingDays.length + addedCount - workingDays.length;
    const calendar = createCalendar({ workingDays });
    const cost =
      addedCount * addedDayPenalty + removedCount * REMOVED_DAY_PENALTY + countConflicts(calendar, observations);
    if (cost < best.cost) best = { calendar, cost };
    yield 1;
  }
  return best.calendar;
}

/** Returns a calendar on which each of `tasks` can keep its dates, or undefined when none has a date. */
export function* inferCalendar(tasks: DraftTask[], warnings: TableWarnings): Job<Calendar | undefined> {
  if (!tasks.some(({ start, finish }) => start ?? finish)) return undefined;
  const actualFinishDates = new Set(tasks.map(({ actualFinish }) => actualFinish?.date));
  const observations = yield* mapInBatches(tasks, (task, index) =>
    isSummaryAt(tasks, index) ? observeSummary(tasks, index) : observeTask(task, actualFinishDates),
  );
  const useful = observations.filter(({ workedDays, span }) => workedDays.length > 0 || span);
  const stride = Math.ceil(useful.length / MAX_SAMPLE_COUNT);
  const calendar = yield* findBestWeek(useful.filter((_, index) => index % stride === 0));
  if (String(calendar.workingDays) !== String(createCalendar().workingDays)) warnings.add('working-week-inferred');

  const workedDays = [...new Set(useful.flatMap(({ workedDays }) => workedDays))];
  const addedDays = workedDays.filter((day) => !calendar.workingDays.includes(getWeekday(day)));
  const dates = addedDays.map((day) => toIsoDate(day)).sort();
  for (const date of dates) warnings.add('working-day-added', date);
  return { ...calendar, exceptions: dates.map((date) => ({ date, hours: calendar.hoursPerDay })) };
}
