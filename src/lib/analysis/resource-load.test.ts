import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import { createDerivedRules } from '../model/calendars';
import type { Project } from '../model/types';
import { createDisplayFormat } from '../text/display-format';
import {
  formatLoad,
  getFirstCountedDay,
  getLoadContributions,
  getOverloads,
  getResourceLoads,
  getTaskOverloads,
  listOverloadedResources,
} from './resource-load';
import { findLoadSpan } from './resource-load-spans';

const TODAY = '2027-01-04';

function buildSharedProject(spec: ProjectSpec): Project {
  const assignments = Object.keys(spec.tasks!).map((taskId): [string, string] => [taskId, 'R']);
  return buildProject({ resources: { R: {} }, assignments, ...spec });
}

function findSpan(project: Project, date: string) {
  return findLoadSpan(getResourceLoads(project, TODAY)[0].spans, toEpochDay(date));
}

function describeOverloads(project: Project, today = TODAY) {
  return getOverloads(project, today).map(({ startDay, finishDay, dayCount, peakUnits }) => [
    toIsoDate(startDay),
    toIsoDate(finishDay),
    dayCount,
    peakUnits,
  ]);
}

test('overlapping tasks add up on the days that they share', () => {
  const project = buildSharedProject({ tasks: { A: 3, B: 2 } });

  const loads = ['04', '05', '06', '07'].map((day) => findSpan(project, `2027-01-${day}`)?.units);

  expect(loads).toEqual([2, 2, 1, undefined]);
});

test('a part-day task loads its fraction of the day', () => {
  expect(findSpan(buildSharedProject({ tasks: { A: 1.25 } }), '2027-01-05')?.units).toBe(0.25);
});

test('the fraction of a short weekday is taken from its own hours', () => {
  const project = buildSharedProject({ tasks: { A: 4.25 }, calendar: { weekdayHours: [{ weekday: 5, hours: 4 }] } });

  expect(findSpan(project, '2027-01-08')?.units).toBe(0.5);
});

test.each([
  [0.1, 0.2, 0.3],
  [2 / 3, 2 / 3, 4 / 3],
])('%f and %f do not overload %f', (firstUnits, secondUnits, maxUnits) => {
  const project = buildProject({
    tasks: { A: 3, B: 3 },
    resources: { R: { maxUnits } },
    assignments: [
      ['A', 'R', { units: firstUnits }],
      ['B', 'R', { units: secondUnits }],
    ],
  });

  expect(listOverloadedResources(project, TODAY)).toEqual([]);
});

test('an overload continues across non-working days', () => {
  const project = buildSharedProject({ tasks: { A: 7, B: 7, C: 1 }, calendar: { holidays: ['2027-01-06'] } });

  expect(describeOverloads(project)).toEqual([['2027-01-04', '2027-01-13', 7, 3]]);
});

test('a working day within capacity separates two overloads', () => {
  const project = buildSharedProject({ tasks: { A: 5, B: 1, C: 1 }, dependencies: [['B', 'C', 'FS', 1]] });

  expect(describeOverloads(project).map(([startDate]) => startDate)).toEqual(['2027-01-04', '2027-01-06']);
});

describe('a day over capacity before the status date', () => {
  const project = buildSharedProject({ tasks: { A: 7, B: 7 }, statusDate: '2027-01-09', isStatusDateApplied: false });

  test('has isOverloaded in the load', () => {
    expect(findSpan(project, '2027-01-05')?.isOverloaded).toBe(true);
  });

  test('is excluded from the overloads', () => {
    expect(describeOverloads(project)).toEqual([['2027-01-11', '2027-01-12', 2, 2]]);
  });
});

test('materials and costs have no load', () => {
  const project = buildSharedProject({ tasks: { A: 1, B: 1 }, resources: { R: { type: 'material' } } });

  expect(getResourceLoads(project, TODAY)).toEqual([]);
});

test('a long task is one span', () => {
  expect(getResourceLoads(buildSharedProject({ tasks: { A: 3650 } }), TODAY)[0].spans).toHaveLength(1);
});

test('the contributions to a day are its tasks, in descending order of load', () => {
  const project = buildSharedProject({ tasks: { A: 1.5, B: 3, C: 1, M: 0 } });

  const contributions = getLoadContributions(project, 'R', toEpochDay('2027-01-05'), TODAY);

  expect(contributions.map(({ node, units }) => [node.task.id, units])).toEqual([
    ['B', 1],
    ['A', 0.5],
  ]);
});

test('the overloads of a task exclude the days before and after it', () => {
  const project = buildSharedProject({ tasks: { A: 5, B: 5, C: 1, D: 2 }, dependencies: [['C', 'D']] });

  expect(getTaskOverloads(project, project.assignments[3], TODAY)).toMatchObject([
    { startDay: toEpochDay('2027-01-05'), dayCount: 2 },
  ]);
});

function listLoads(project: Project, days: string[]): (number | undefined)[] {
  return days.map((day) => findSpan(project, `2027-01-${day}`)?.units);
}

test('with no status date, overloads count from today', () => {
  const project = buildSharedProject({ tasks: { A: 3, B: 3 } });

  expect(describeOverloads(project, '2027-01-06')).toEqual([['2027-01-06', '2027-01-06', 1, 2]]);
});

test('work that finished after the cutoff causes no overload', () => {
  const done = { durationDays: 3, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-06' };

  expect(describeOverloads(buildSharedProject({ tasks: { A: done, B: 3 } }))).toEqual([]);
});

test('a pause has no load', () => {
  const remainingWork = { days: 1, from: '2027-01-07' };
  const tasks = { A: { durationDays: 2, percentComplete: 50, actualStart: '2027-01-04', remainingWork } };

  const project = buildSharedProject({ tasks, statusDate: '2027-01-05' });

  expect(listLoads(project, ['04', '05', '06', '07'])).toEqual([1, undefined, undefined, 1]);
});

test('an inactive task has no load', () => {
  expect(describeOverloads(buildSharedProject({ tasks: { A: 1, B: { isActive: false } } }))).toEqual([]);
});

test('a resource that manages its own labour is never overloaded', () => {
  const project = buildSharedProject({ tasks: { A: 1, B: 1 }, resources: { R: { managesOwnLabor: true } } });

  expect(findSpan(project, TODAY)).toMatchObject({ units: 2, isOverloaded: false });
  expect(describeOverloads(project)).toEqual([]);
});

test('entered hours are spread evenly over the task', () => {
  const project = buildSharedProject({ tasks: { A: 4 }, assignments: [['A', 'R', { workHours: 8 }]] });

  expect(listLoads(project, ['04', '07'])).toEqual([0.25, 0.25]);
});

test('an elapsed task loads only the working days of its resource', () => {
  const project = buildSharedProject({ start: '2027-01-08', tasks: { A: { durationDays: 4, isElapsed: true } } });

  expect(listLoads(project, ['08', '09', '11', '12'])).toEqual([1, undefined, 1, undefined]);
});

describe('several calendars', () => {
  const dayOff = { name: '', start: '2027-01-05', finish: '2027-01-05', intervals: [] };
  const crewProject = buildProject({
    tasks: { A: 2 },
    resources: { R: { calendar: createDerivedRules({ exceptions: [dayOff] }) }, Other: {} },
    assignments: [
      ['A', 'R'],
      ['A', 'Other'],
    ],
  });

  test('a day off has no load', () => {
    expect(listLoads(crewProject, ['04', '05', '06'])).toEqual([1, undefined, 1]);
  });

  test('another resource’s day off does not extend an assignment', () => {
    expect(getResourceLoads(crewProject, TODAY)[1].spans).toMatchObject([{ finishDay: toEpochDay('2027-01-05') }]);
  });

  test('tasks add up only on the days that both calendars work', () => {
    const project = buildSharedProject({
      calendars: { Six: { workingDays: [1, 2, 3, 4, 5, 6] } },
      tasks: { A: 6, B: { durationDays: 9, calendarId: 'Six' } },
    });

    expect(listLoads(project, ['08', '09', '10', '11', '12', '13'])).toEqual([2, 1, undefined, 2, 1, 1]);
  });

  test('a day shift and a night shift do not overload', () => {
    const week = Array.from({ length: 7 }, () => [{ start: 0, end: 480 }]);
    const project = buildSharedProject({
      calendars: { Night: { week } },
      tasks: { A: 2, B: { durationDays: 2, calendarId: 'Night' } },
    });

    expect(describeOverloads(project)).toEqual([]);
  });
});

test.each([
  [2, 1, '2.0', '1.0'],
  [1.004, 1, '1.004', '1.000'],
  [1.000002, 1, '1.0001', '1.0000'],
  [0.5, 0.25, '0.50', '0.25'],
])('a load of %f against %f reads %s against %s', (units, maxUnits, needed, available) => {
  expect(formatLoad(units, maxUnits, createDisplayFormat('en-GB', TODAY))).toEqual({ needed, available });
});

test('the overloaded days of a random plan are the overloaded days of its load', () => {
  const property = fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), (project) => {
    const firstDay = getFirstCountedDay(project, TODAY);
    for (const { spans, overloads } of getResourceLoads(project, TODAY)) {
      const days = Array.from({ length: 200 }, (_item, index) => firstDay + 1 + index).filter((day) =>
        findLoadSpan(spans, day),
      );
      const countedDays = days.filter((day) =>
        overloads.some(({ startDay, finishDay }) => startDay <= day && day <= finishDay),
      );

      expect(countedDays).toEqual(days.filter((day) => findLoadSpan(spans, day)!.isOverloaded));
    }
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
