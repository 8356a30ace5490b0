import { listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { buildRandomProject, createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { getCosts } from '../../analysis/cost';
import { getWorkMinutes } from '../../analysis/work';
import { removeTime } from '../../calendar/epoch-day';
import { getCalendarTime, getResourcePattern } from '../../calendar/project-calendars';
import type { WorkPattern } from '../../calendar/work-pattern';
import { getCalendar } from '../../model/calendars';
import { getTaskIndex } from '../../model/outline';
import type { Project, Task } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { mspdiWriter } from './write-mspdi';

const SETTINGS = { seed: 2, numRuns: 100 };

function mapTasks(getValue: (task: Task, project: Project) => unknown) {
  return (project: Project) => project.tasks.map((task) => getValue(task, project));
}

function describePattern({ week, dates }: WorkPattern) {
  return { week, dates: Object.fromEntries(dates) };
}

/** The losses after which an import has to adjust tasks to keep their dates. */
const SCHEDULING_LOSSES = ['schedule-options', 'second-constraints', 'spanning-tasks', 'start-milestones', 'finish-by'];

/** Each value, with the losses that may change it. */
const VALUES: [name: string, getValue: (project: Project) => unknown, lossCodes: string[]][] = [
  ['dates', listTaskRows, []],
  ['costs', (project) => getCosts(project).taskCosts, []],
  ['work', (project) => project.assignments.map((assignment) => getWorkMinutes(project, assignment)), []],
  ['status date', ({ statusDate, statusTime }) => statusDate && [statusDate, statusTime], []],
  [
    'calendars',
    (project) => project.calendars.map(({ id, name }) => [name, describePattern(getCalendarTime(project, id).pattern)]),
    [],
  ],
  [
    'resources',
    (project) =>
      project.resources.map((item) => [item.name, item.stdRate, describePattern(getResourcePattern(project, item))]),
    [],
  ],
  ['identifiers', mapTasks(({ externalId, code }) => [externalId, code]), []],
  ['prices', mapTasks(({ fixedCost }) => fixedCost), []],
  ['flags', mapTasks(({ isActive, isElapsed }) => [isActive, isElapsed]), []],
  [
    'custom values',
    mapTasks(({ customValues }, { customFields }) => customFields.map(({ id, name }) => [name, customValues[id]])),
    [],
  ],
  [
    'task calendars',
    mapTasks(({ calendarId }, project) => getCalendar(project, calendarId ?? project.calendarId).name),
    [],
  ],
  [
    'progress',
    mapTasks(({ percentComplete, actualStart }) => [percentComplete, actualStart && removeTime(actualStart)]),
    ['spanning-tasks'],
  ],
  ['deadlines', mapTasks(({ deadline }) => deadline && removeTime(deadline)), SCHEDULING_LOSSES],
  [
    'durations',
    mapTasks(({ durationDays, levelingDelayDays }) => [durationDays, levelingDelayDays]),
    SCHEDULING_LOSSES,
  ],
  [
    'constraints',
    mapTasks(({ constraintType, pinnedDates }) => [constraintType, pinnedDates !== null]),
    SCHEDULING_LOSSES,
  ],
  [
    'remaining work',
    (project) => getSchedule(project).tasks.map(({ remainingMinutes }) => remainingMinutes),
    SCHEDULING_LOSSES,
  ],
  [
    'constraint dates',
    mapTasks(({ constraintDate }) => constraintDate && removeTime(constraintDate)),
    [...SCHEDULING_LOSSES, 'rounded-constraints'],
  ],
  [
    'links',
    (project) =>
      project.dependencies
        .map(({ predecessorId, successorId, type, lagDays, isElapsed }) =>
          [getTaskIndex(project, predecessorId), getTaskIndex(project, successorId), type, lagDays, isElapsed].join(),
        )
        .sort(),
    SCHEDULING_LOSSES,
  ],
];

test.each([
  ['every feature', FULL_MODEL_FEATURES],
  ['the features that Project has', { ...FULL_MODEL_FEATURES, hasScheduleOptions: false, hasSpanningTasks: false }],
])('export then import of a plan with %s keeps each value or lists its loss', (_, features) => {
  fc.assert(
    fc.property(createProjectArbitrary(features), (project) => {
      const lossCodes = mspdiWriter.listLosses(project).map(({ code }) => code);
      const keptValues = VALUES.filter(([, , codes]) => !codes.some((code) => lossCodes.includes(code)));
      const getValues = (source: Project) =>
        Object.fromEntries(keptValues.map(([name, getValue]) => [name, getValue(source)]));

      expect(getValues(reimportProject(project, mspdiWriter).project)).toEqual(getValues(project));
    }),
    SETTINGS,
  );
});

test('a successor keeps its start when Project would put its ALAP predecessor later on the same day', () => {
  const project = buildRandomProject(392, { ...FULL_MODEL_FEATURES, maxTaskCount: 10 });

  expect(listTaskRows(reimportProject(project, mspdiWriter).project)).toEqual(listTaskRows(project));
});
