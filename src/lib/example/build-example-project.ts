import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import { getWorkingDays } from '../calendar/working-days';
import { saveBaseline } from '../edits/baseline';
import { createCalendar } from '../model/calendars';
import { toMinorUnits } from '../model/money';
import { createAssignment, createDependency, createProject, createResource, createTask } from '../model/records';
import type {
  Assignment,
  CalendarException,
  Dependency,
  IdGenerator,
  IsoDate,
  Project,
  Resource,
  Task,
} from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import {
  ELAPSED_DAY_COUNT,
  EXAMPLE_NOTES,
  EXAMPLE_PHASES,
  EXAMPLE_RESOURCES,
  OVERRUN_TASK_NAME,
  type ExampleResourceKey,
  type ExampleTask,
} from './example-plan';

interface ExampleOptions {
  today: IsoDate;
  currency: string;
  createdAt: string;
  createId: IdGenerator;
}

/** Tasks and resources have readable IDs, such as `electrical-first-fix`, which need only be unique in one project. */
const toId = (name: string): string => name.toLowerCase().replaceAll(' ', '-');

function buildTasks(): Task[] {
  return Object.entries(EXAMPLE_PHASES).flatMap(([phaseName, tasks]) => [
    createTask({ id: toId(phaseName), name: phaseName, type: 'summary' }),
    ...tasks.map(([name, durationDays]) =>
      createTask({
        id: toId(name),
        parentId: toId(phaseName),
        name,
        type: durationDays === 0 ? 'milestone' : 'task',
        durationDays,
        notes: EXAMPLE_NOTES[name] ?? '',
      }),
    ),
  ]);
}

function buildDependencies([name, , predecessors]: ExampleTask): Dependency[] {
  return predecessors.map((link) => {
    const [predecessorName, type, lagDays] = typeof link === 'string' ? ([link, 'FS', 0] as const) : link;
    const [predecessorId, successorId] = [toId(predecessorName), toId(name)];
    return createDependency({ id: `${predecessorId}--${successorId}`, predecessorId, successorId, type, lagDays });
  });
}

function buildResources(currency: string): Resource[] {
  return Object.entries(EXAMPLE_RESOURCES).map(([id, { rate, ...fields }]) =>
    createResource({ id, ...fields, stdRate: toMinorUnits(rate, currency) }),
  );
}

function buildAssignments([name, , , amounts = {}]: ExampleTask, currency: string): Assignment[] {
  return Object.entries(amounts).map(([resourceId, amount]) => {
    const fieldsByType = {
      work: { units: amount },
      material: { quantity: amount },
      cost: { costAmount: toMinorUnits(amount, currency) },
    };
    const fields = fieldsByType[EXAMPLE_RESOURCES[resourceId as ExampleResourceKey].type];
    return createAssignment({ id: `${toId(name)}--${resourceId}`, taskId: toId(name), resourceId, ...fields });
  });
}

/** Returns the holidays of the winters before and after `today`. */
function listHolidays(today: IsoDate): CalendarException[] {
  const currentYear = Number(today.slice(0, 4));
  return [currentYear - 1, currentYear].flatMap((year) => [
    { name: 'Christmas', start: `${year}-12-25`, finish: `${year}-12-26`, intervals: [] },
    { name: 'New Year’s Day', start: `${year + 1}-01-01`, finish: `${year + 1}-01-01`, intervals: [] },
  ]);
}

/** Records the work before `today` as done when it was scheduled. */
function recordProgress(project: Project, today: IsoDate): Project {
  const { countDays } = getWorkingDays(getCalendarTime(project));
  const yesterday = toEpochDay(today) - 1;
  const tasks = getSchedule(project).tasks.map(({ task, isSummary, startDay, finishDay }): Task => {
    if (isSummary || startDay > yesterday) return task;
    const actualStart = toIsoDate(startDay);
    if (finishDay <= yesterday)
      return { ...task, percentComplete: 100, actualStart, actualFinish: toIsoDate(finishDay) };
    // Rounding up prevents the remaining work from extending into one more day.
    const percentComplete = Math.ceil((countDays(startDay, yesterday) * 20) / task.durationDays) * 5;
    return { ...task, percentComplete, actualStart };
  });
  return { ...project, tasks };
}

/** Builds a café fit-out that is in its fourth week on `today`, a day behind its baseline, with one overload to fix. */
export function buildExampleProject({ today, currency, createdAt, createId }: ExampleOptions): Project {
  const calendar = createCalendar({ exceptions: listHolidays(today) });
  const { getIndex, getDay } = getWorkingDays(getCalendarTime({ calendars: [calendar], calendarId: calendar.id }));
  const start = toIsoDate(getDay(getIndex(toEpochDay(today)) - ELAPSED_DAY_COUNT));
  const exampleTasks = Object.values(EXAMPLE_PHASES).flat();

  const plan = createProject({
    id: createId(),
    name: 'Example café refit',
    start,
    currency,
    createdAt,
    calendars: [calendar],
    tasks: buildTasks(),
    dependencies: exampleTasks.flatMap(buildDependencies),
    resources: buildResources(currency),
    assignments: exampleTasks.flatMap((task) => buildAssignments(task, currency)),
  });
  const tasks = plan.tasks.map((task) =>
    task.name === OVERRUN_TASK_NAME ? { ...task, durationDays: task.durationDays + 1 } : task,
  );
  return recordProgress({ ...saveBaseline(plan, { id: 'baseline', savedAt: `${start}T12:00:00.000Z` }), tasks }, today);
}
