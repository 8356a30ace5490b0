import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { toEpochDay, toIsoDate } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import {
  countOverloadedResources,
  getLoadContributions,
  getOverloads,
  getResourceLoads,
  getTaskOverloads,
} from './resource-load';
import { findLoadSpan } from './resource-load-spans';

function buildSharedProject(spec: ProjectSpec): Project {
  const assignments = Object.keys(spec.tasks!).map((taskId): [string, string] => [taskId, 'R']);
  return buildProject({ resources: { R: {} }, assignments, ...spec });
}

function findSpan(project: Project, date: string) {
  return findLoadSpan(getResourceLoads(project)[0].spans, toEpochDay(date));
}

function describeOverloads(project: Project) {
  return getOverloads(project).map(({ startDay, finishDay, dayCount, peakUnits }) => [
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

test('a part-day task loads its share of the day', () => {
  expect(findSpan(buildSharedProject({ tasks: { A: 1.25 } }), '2027-01-05')?.units).toBe(0.25);
});

test('the share of a short weekday is taken from its own hours', () => {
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

  expect(countOverloadedResources(project)).toBe(0);
});

test('an overload continues across non-working days and keeps its peak', () => {
  const project = buildSharedProject({ tasks: { A: 7, B: 7, C: 1 }, calendar: { holidays: ['2027-01-06'] } });

  expect(describeOverloads(project)).toEqual([['2027-01-04', '2027-01-13', 7, 3]]);
});

test('a working day within capacity separates two overloads', () => {
  const project = buildSharedProject({ tasks: { A: 5, B: 1, C: 1 }, dependencies: [['B', 'C', 'FS', 1]] });

  expect(describeOverloads(project).map(([startDate]) => startDate)).toEqual(['2027-01-04', '2027-01-06']);
});

test('days before the status date are shaded but do not count', () => {
  const project = buildSharedProject({ tasks: { A: 7, B: 7 }, statusDate: '2027-01-09', isStatusDateApplied: false });

  expect(findSpan(project, '2027-01-05')?.isOverloaded).toBe(true);
  expect(describeOverloads(project)).toEqual([['2027-01-11', '2027-01-12', 2, 2]]);
});

test('materials and costs have no load', () => {
  const project = buildSharedProject({ tasks: { A: 1, B: 1 }, resources: { R: { type: 'material' } } });

  expect(getResourceLoads(project)).toEqual([]);
});

test('a long task is one span', () => {
  expect(getResourceLoads(buildSharedProject({ tasks: { A: 3650 } }))[0].spans).toHaveLength(1);
});

test('the contributions to a day are its tasks, largest share first', () => {
  const project = buildSharedProject({ tasks: { A: 1.5, B: 3, C: 1, M: 0 } });

  const contributions = getLoadContributions(project, 'R', toEpochDay('2027-01-05'));

  expect(contributions.map(({ node, units }) => [node.task.id, units])).toEqual([
    ['B', 1],
    ['A', 0.5],
  ]);
});

test('the overloads of a task leave out the days before and after it', () => {
  const project = buildSharedProject({ tasks: { A: 5, B: 5, C: 1, D: 2 }, dependencies: [['C', 'D']] });

  expect(getTaskOverloads(project, project.assignments[3])).toMatchObject([
    { startDay: toEpochDay('2027-01-05'), dayCount: 2 },
  ]);
});
