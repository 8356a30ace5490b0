import { describeProject, listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { getCosts } from '../analysis/cost';
import { getResourcePattern } from '../calendar/project-calendars';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { ganttProjectWriter } from './ganttproject/write-ganttproject';
import { mpxWriter } from './mpx/write-mpx';
import { plannerWriter } from './planner/write-planner';

const FEATURE_NAMES = Object.keys(FULL_MODEL_FEATURES);

function createArbitraryProject(featureNames: fc.Arbitrary<string[]>) {
  return fc.tuple(fc.noBias(fc.nat()), featureNames).map(([seed, names]) => {
    const features = Object.fromEntries(names.map((name) => [name, true]));
    return buildRandomProject(seed, { maxTaskCount: 10, ...features });
  });
}

const fullProject = createArbitraryProject(fc.constant(FEATURE_NAMES));
const partialProject = createArbitraryProject(fc.subarray(FEATURE_NAMES));

function listLeafRows(project: Project) {
  return listTaskRows(project).filter((_row, index) => project.tasks[index].type !== 'summary');
}

function mapTasks(getValue: (task: Task) => unknown) {
  return ({ tasks }: Project) => tasks.map(getValue);
}

function listCustomValues({ tasks, customFields }: Project) {
  return customFields.map(({ id, name }) => [name, tasks.map(({ customValues }) => customValues[id])]);
}

function listResourceTimes(project: Project) {
  return project.resources.map((resource) => getResourcePattern(project, resource));
}

const DURATION_LOSSES = [
  'changed-durations',
  'whole-day-durations',
  'elapsed-durations',
  'task-calendars',
  'ignored-resource-calendars',
  'spanning-tasks',
  'pinned-dates',
];

/** Each value, with the losses of which one must be listed when a round trip changes it. */
const VALUES: [name: string, getValue: (project: Project) => unknown, lossCodes: string[]][] = [
  ['durations', mapTasks(({ durationDays, isElapsed }) => [durationDays, isElapsed]), DURATION_LOSSES],
  ['percent complete', mapTasks(({ percentComplete }) => percentComplete), []],
  ['codes', mapTasks(({ code }) => code), ['task-codes']],
  ['deadlines', mapTasks(({ deadline }) => deadline), ['deadlines']],
  ['inactive flags', mapTasks(({ isActive }) => isActive), ['inactive-tasks']],
  ['custom values', listCustomValues, ['custom-fields']],
  ['rates', ({ resources }) => resources.map(({ stdRate, rateUnit }) => [stdRate, rateUnit]), ['daily-rates']],
  [
    'resource calendars',
    listResourceTimes,
    ['resource-calendars', 'hours-per-day', 'weekday-hours', 'exception-hours', 'added-working-days'],
  ],
];

describe.each([
  { label: 'MPX', writer: mpxWriter },
  { label: 'Planner', writer: plannerWriter },
  { label: 'GanttProject', writer: ganttProjectWriter },
])('$label', ({ writer }) => {
  const listLossCodes = (project: Project) => writer.listLosses(project).map(({ code }) => code);

  test('a round trip keeps the dates of every task, whatever else is lost', () => {
    fc.assert(
      fc.property(fullProject, (project) => {
        expect(listLeafRows(reimportProject(project, writer).project)).toEqual(listLeafRows(project));
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('a round trip keeps a finish at the midnight that starts its day', () => {
    const project = buildRandomProject(822, { ...FULL_MODEL_FEATURES, maxTaskCount: 10 });

    expect(listLeafRows(reimportProject(project, writer).project)).toEqual(listLeafRows(project));
  });

  test('a round trip keeps the cost of every active task, whatever else is lost', () => {
    fc.assert(
      fc.property(fullProject, (project) => {
        const isActive = (_cost: number, index: number) => getSchedule(project).tasks[index].isActive;
        const listCosts = (plan: Project) => getCosts(plan).ownCosts.filter(isActive);

        expect(listCosts(reimportProject(project, writer).project)).toEqual(listCosts(project));
      }),
      { seed: 3, numRuns: 100 },
    );
  });

  test.each(VALUES)('a round trip keeps the %s or lists the loss', (_name, getValue, lossCodes) => {
    fc.assert(
      fc.property(partialProject, (project) => {
        fc.pre(!listLossCodes(project).some((code) => lossCodes.includes(code)));

        expect(getValue(reimportProject(project, writer).project)).toEqual(getValue(project));
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  test('a plan that loses at most its currency round-trips without loss', () => {
    fc.assert(
      fc.property(createArbitraryProject(fc.subarray(FEATURE_NAMES, { maxLength: 5 })), (project) => {
        fc.pre(listLossCodes(project).every((code) => code === 'currency'));

        expect(describeProject(reimportProject(project, writer).project)).toEqual(describeProject(project));
      }),
      { seed: 2, numRuns: 100 },
    );
  });
});
