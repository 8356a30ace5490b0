import { addDays } from '@/lib/calendar/epoch-day';
import {
  createCalendar,
  createDayIntervals,
  createDerivedRules,
  createRulesFromDayLengths,
  END_OF_DAY,
  START_OF_DAY,
} from '@/lib/model/calendars';
import { createAssignment, createResource } from '@/lib/model/records';
import { LAG_CALENDARS, type Calendar, type Project, type Resource, type Task } from '@/lib/model/types';

export interface RandomDetailFeatures {
  hasTaskCalendars?: boolean;
  /** Work resources with rates, some with a week or days off of their own, and their assignments. */
  hasResources?: boolean;
  hasElapsedTime?: boolean;
  hasPinnedTasks?: boolean;
  hasInactiveTasks?: boolean;
  hasSpanningTasks?: boolean;
  /** Stored remaining work, and a status date at either end of its day. */
  hasRemainingWork?: boolean;
  /** The P6 options, second constraints, start milestones and "Finish by". */
  hasScheduleOptions?: boolean;
  /** Prices, codes, external IDs and custom fields. */
  hasDescriptiveFields?: boolean;
}

const NIGHT_SHIFT = [
  { start: 0, end: 240 },
  { start: 1200, end: 1440 },
];

const EXTRA_CALENDARS: Calendar[] = [
  createCalendar({
    ...createDerivedRules({ baseId: 'standard', week: [null, null, null, null, null, null, createDayIntervals(8)] }),
    id: 'six-days',
    name: 'Six days',
  }),
  createCalendar({
    ...createRulesFromDayLengths({ workingDays: [0, 1, 2, 3, 4, 5, 6], hoursPerDay: 24 }),
    id: 'continuous',
    name: '24 hours',
  }),
  createCalendar({ ...createRulesFromDayLengths({ workingDays: [0, 6] }), id: 'weekends', name: 'Weekends' }),
  createCalendar({
    id: 'nights',
    name: 'Nights',
    week: [[], NIGHT_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, []],
    exceptions: [{ name: 'Shutdown', start: '2027-01-20', finish: '2027-01-22', intervals: [] }],
  }),
];

/** Adds the `features` to a random project, drawing from `getRandom`. */
export function addRandomDetails(project: Project, getRandom: () => number, features: RandomDetailFeatures): Project {
  const pickInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)];
  const pickDate = () => addDays(project.start, pickInteger(0, 40));
  const isPicked = (feature: boolean | undefined, probability: number) => !!feature && getRandom() < probability;

  function addTaskDetails(original: Task, index: number): Task {
    const task = { ...original };
    if (isPicked(features.hasInactiveTasks, 0.07)) task.isActive = false;
    if (features.hasDescriptiveFields) task.externalId = String(100 + index * 3);
    if (isPicked(features.hasDescriptiveFields, 0.3)) task.code = `A${1000 + index * 10}`;
    if (isPicked(features.hasDescriptiveFields, 0.3)) task.fixedCost = pickInteger(1, 500) * 100;
    if (isPicked(features.hasDescriptiveFields, 0.3)) task.customValues = { zone: pickItem(['North', 'South']) };
    if (isPicked(features.hasPinnedTasks, 0.08)) {
      const start = pickDate();
      const finish = task.type === 'milestone' ? start : addDays(start, Math.ceil(task.durationDays));
      task.pinnedDates = { start, finish };
    }
    if (task.type === 'summary') return task;

    if (isPicked(features.hasTaskCalendars, 0.35)) task.calendarId = pickItem(EXTRA_CALENDARS).id;
    if (isPicked(features.hasScheduleOptions, 0.08)) {
      task.secondConstraint = { type: pickItem(['SNET', 'FNLT'] as const), date: pickDate() };
    }
    if (task.type === 'milestone') return { ...task, isStartMilestone: isPicked(features.hasScheduleOptions, 0.3) };

    if (isPicked(features.hasElapsedTime, 0.12)) task.isElapsed = true;
    else if (isPicked(features.hasSpanningTasks, 0.06)) task.spanKind = pickItem(['links', 'parent'] as const);
    if (isPicked(features.hasResources, 0.1)) task.ignoresResourceCalendars = true;
    if (task.actualStart !== null && task.actualFinish === null && isPicked(features.hasRemainingWork, 0.6)) {
      task.remainingWork = { days: pickInteger(1, 5), from: addDays(task.actualStart, pickInteger(1, 12)) };
    }
    return task;
  }

  function createRandomResource(index: number): Resource {
    const start = pickDate();
    const calendar = createDerivedRules({
      baseId: isPicked(features.hasTaskCalendars, 0.3) ? 'six-days' : null,
      exceptions: [{ name: 'Leave', start, finish: addDays(start, pickInteger(0, 6)), intervals: [] }],
    });
    return createResource({
      id: `resource-${index}`,
      name: `Resource ${index}`,
      stdRate: pickInteger(10, 90) * 100,
      calendar: getRandom() < 0.6 ? calendar : null,
    });
  }

  const tasks = project.tasks.map(addTaskDetails);
  const resources = features.hasResources ? [0, 1, 2].map(createRandomResource) : [];
  const assignments = tasks
    .filter(({ type }) => type === 'task')
    .flatMap(({ id: taskId }) =>
      resources
        .filter(() => getRandom() < 0.3)
        .map(({ id: resourceId }) => {
          const workHours = getRandom() < 0.15 ? pickInteger(1, 8) : null;
          return createAssignment({ id: `${taskId}-${resourceId}`, taskId, resourceId, workHours });
        }),
    );
  const options = isPicked(features.hasScheduleOptions, 0.5)
    ? {
        lagCalendar: pickItem(LAG_CALENDARS),
        retainsLogic: getRandom() < 0.5,
        constraintsOverrideLinks: getRandom() < 0.5,
        alapFloat: pickItem(['total', 'free'] as const),
        finishesAfterBreaks: getRandom() < 0.5,
      }
    : project.options;
  return {
    ...project,
    options,
    finishBy: isPicked(features.hasScheduleOptions, 0.2) ? addDays(pickDate(), 20) : null,
    statusTime: isPicked(features.hasRemainingWork, 0.5) ? END_OF_DAY : START_OF_DAY,
    calendars: features.hasTaskCalendars ? [...project.calendars, ...EXTRA_CALENDARS] : project.calendars,
    customFields: features.hasDescriptiveFields ? [{ id: 'zone', name: 'Zone', externalId: null }] : [],
    tasks,
    dependencies: project.dependencies.map((dependency) =>
      dependency.lagDays !== 0 && isPicked(features.hasElapsedTime, 0.3)
        ? { ...dependency, isElapsed: true }
        : dependency,
    ),
    resources,
    assignments,
  };
}
