// A scheduler that steps through the clock one minute at a time and shares no code with src/lib/schedule. It covers
// calendars, assignments, elapsed time, links, summaries and the status date, for plans whose links point down the
// outline.
import type { CalendarRules, Dependency, Project, Task, TimeInterval } from '@/lib/model/types';

type IsWorking = (minute: number) => boolean;

const DAY = 1440;
const isAlwaysWorking: IsWorking = () => true;
const toMinute = (date: string) => Date.parse(date) / 60_000;

/** `inheritedRules` is a calendar and then its bases. */
function createIsWorking(inheritedRules: CalendarRules[], ignoresExceptions = false): IsWorking {
  const intervalsByDay = new Map<number, TimeInterval[]>();
  function findIntervals(day: number): TimeInterval[] {
    const date = new Date(day * DAY * 60_000);
    const isoDate = date.toISOString().slice(0, 10);
    const exception = inheritedRules
      .flatMap(({ exceptions }) => exceptions.toReversed())
      .find(({ start, finish }) => start <= isoDate && isoDate <= finish);
    if (exception && !ignoresExceptions) return exception.intervals;
    return inheritedRules.map(({ week }) => week[date.getUTCDay()]).find((intervals) => intervals !== null) ?? [];
  }
  return (minute) => {
    const day = Math.floor(minute / DAY);
    if (!intervalsByDay.has(day)) intervalsByDay.set(day, findIntervals(day));
    return intervalsByDay.get(day)!.some(({ start, end }) => start <= minute % DAY && minute % DAY < end);
  };
}

function skipToWork(isWorking: IsWorking, minute: number): number {
  while (!isWorking(minute)) minute++;
  return minute;
}

function stepForward(isWorking: IsWorking, minute: number, minuteCount: number): number {
  for (; minuteCount > 0; minute++) if (isWorking(minute)) minuteCount--;
  return minute;
}

function stepBack(isWorking: IsWorking, minute: number, minuteCount: number): number {
  for (; minuteCount > 0; minute--) if (isWorking(minute - 1)) minuteCount--;
  return minute;
}

function skipBackToWork(isWorking: IsWorking, minute: number): number {
  return stepBack(isWorking, minute, 1) + 1;
}

/** Returns the start and finish minute of each task. */
export function scheduleByMinute(project: Project): [number, number][] {
  const dates = new Map<string, [number, number]>();
  const summaryBounds = new Map<string | null, { minute: number; isDate: boolean }>();
  summaryBounds.set(null, { minute: toMinute(project.start), isDate: true });
  const cutoff = project.statusDate === null ? -Infinity : toMinute(project.statusDate) + project.statusTime;

  function listRules(calendarId: string | null): CalendarRules[] {
    const calendar = project.calendars.find(({ id }) => id === (calendarId ?? project.calendarId))!;
    return calendar.baseId === null ? [calendar] : [calendar, ...listRules(calendar.baseId)];
  }

  function listWorkCalendars(task: Task): IsWorking[] {
    if (task.isElapsed) return [isAlwaysWorking];
    const taskRules = listRules(task.calendarId);
    const isTaskWorking = createIsWorking(taskRules);
    const assignments = project.assignments.filter(({ taskId }) => taskId === task.id);
    if (assignments.length === 0 || task.ignoresResourceCalendars) return [isTaskWorking];
    return assignments.map(({ resourceId }) => {
      const { calendar } = project.resources.find(({ id }) => id === resourceId)!;
      if (calendar === null) return isTaskWorking;
      const resourceRules = [calendar, ...listRules(calendar.baseId)];
      const isResourceWorking = createIsWorking(resourceRules);
      if (task.calendarId === null) return isResourceWorking;
      const weeks = [taskRules, resourceRules].map((rules) => createIsWorking(rules, true));
      const weekMinutes = Array.from({ length: 7 * DAY }, (_value, minute) => minute);
      const hasCommonTime = weekMinutes.some((minute) => weeks.every((isWorking) => isWorking(minute)));
      return hasCommonTime ? (minute) => isTaskWorking(minute) && isResourceWorking(minute) : isTaskWorking;
    });
  }

  function getDates(taskId: string): [number, number] {
    const children = project.tasks.filter(({ parentId }) => parentId === taskId).map(({ id }) => getDates(id));
    if (children.length === 0) return dates.get(taskId)!;
    return [Math.min(...children.map(([start]) => start)), Math.max(...children.map(([, finish]) => finish))];
  }

  function getLinkMinute({ predecessorId, type, lagDays, isElapsed }: Dependency, successor: Task): number {
    const isFromFinish = type[0] === 'F';
    const minute = getDates(predecessorId)[isFromFinish ? 1 : 0];
    if (lagDays === 0) return minute;
    if (isElapsed) return minute + lagDays * DAY;
    const isWorking = createIsWorking(listRules(successor.calendarId));
    const lagMinutes = lagDays * project.hoursPerDay * 60;
    const end = lagDays > 0 ? stepForward(isWorking, minute, lagMinutes) : stepBack(isWorking, minute, -lagMinutes);
    if (successor.durationDays > 0) return end;
    return isFromFinish ? skipBackToWork(isWorking, end) : skipToWork(isWorking, end);
  }

  for (const task of project.tasks) {
    const calendars = listWorkCalendars(task);
    const isTaskWorking = createIsWorking(listRules(task.calendarId));
    const durationMinutes = task.durationDays * (task.isElapsed ? DAY : project.hoursPerDay * 60);
    let bound = summaryBounds.get(task.parentId)!;
    for (const link of project.dependencies.filter(({ successorId }) => successorId === task.id)) {
      const linkMinute = getLinkMinute(link, task);
      const starts = calendars.map((isWorking) => stepBack(isWorking, linkMinute, durationMinutes));
      const minute = link.type[1] === 'F' ? Math.min(...starts) : linkMinute;
      if (minute > bound.minute) bound = { minute, isDate: false };
    }
    if (task.type === 'summary') {
      summaryBounds.set(task.id, bound);
      continue;
    }

    // A milestone or an elapsed duration that a date drives waits for the start of work, as other tasks do anyway.
    const getDayStart = (midnight: number) => {
      const start = skipToWork(isTaskWorking, midnight);
      return !task.isElapsed || start < midnight + DAY ? start : midnight + 8 * 60;
    };
    const resolveDate = task.isElapsed || durationMinutes === 0 ? getDayStart : (midnight: number) => midnight;
    let earliest = bound.isDate ? resolveDate(bound.minute) : bound.minute;
    if (earliest < cutoff || (earliest === cutoff && durationMinutes === 0)) earliest = resolveDate(cutoff);
    const starts = calendars.map((isWorking) => (durationMinutes === 0 ? earliest : skipToWork(isWorking, earliest)));
    const finishes = calendars.map((isWorking) => stepForward(isWorking, earliest, durationMinutes));
    dates.set(task.id, [Math.min(...starts), Math.max(...finishes)]);
  }
  return project.tasks.map(({ id }) => getDates(id));
}
