import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { toIsoDate } from '../calendar/epoch-day';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countOccurrencesToFinish, repeatTask, type Frequency } from './repeat-task';

const repeatVisit = (project: Project, frequency: Frequency = 'weekly', occurrenceCount = 3) =>
  repeatTask(project, 'Visit', { frequency, occurrenceCount }, 'series', createSequentialIds());
const listOccurrenceDates = (project: Project) =>
  getSchedule(project).tasks[0].children.map(({ startDay }) => toIsoDate(startDay));

test('the occurrences take the task’s position, under one summary', () => {
  const project = buildProject({ tasks: { Site: { children: { Visit: 1, Dig: 1 } } } });

  expect(getOutlineLines(repeatVisit(project, 'weekly', 2))).toEqual([
    'Site',
    '  Visit',
    '    Visit 1',
    '    Visit 2',
    '  Dig',
  ]);
});

test.each([
  ['weekly', 1, '2027-01-04', ['2027-01-04', '2027-01-11', '2027-01-18']],
  ['weekly', 0, '2027-01-04', ['2027-01-04', '2027-01-11', '2027-01-18']],
  ['fortnightly', 1, '2027-01-04', ['2027-01-04', '2027-01-18', '2027-02-01']],
  ['monthly', 1, '2027-03-31', ['2027-03-31', '2027-04-30', '2027-05-31']],
  ['monthly', 1, '2027-01-06', ['2027-01-06', '2027-02-08', '2027-03-08']],
] as const)('a %s task of %d days from %s starts on %j', (frequency, durationDays, start, expectedDates) => {
  const project = buildProject({ start, tasks: { Visit: durationDays } });

  expect(listOccurrenceDates(repeatVisit(project, frequency))).toEqual(expectedDates);
});

test('an occurrence keeps the time of day', () => {
  const visit = { durationDays: 0.25, constraintType: 'SNET', constraintDate: '2027-01-04T13:00' } as const;

  expect(repeatVisit(buildProject({ tasks: { Visit: visit } })).tasks[2].constraintDate).toBe('2027-01-11T13:00');
});

test('only the first occurrence has the task’s links', () => {
  const project = buildProject({ tasks: { Dig: 1, Visit: 1 }, dependencies: [['Dig', 'Visit']] });

  expect(getLinkLines(repeatVisit(project))).toEqual(['Dig FS Visit 1']);
});

test('only the first occurrence has the task’s progress', () => {
  const project = buildProject({ tasks: { Visit: { percentComplete: 50, actualStart: '2027-01-04' } } });

  expect(repeatVisit(project).tasks.map(({ percentComplete }) => percentComplete)).toEqual([0, 50, 0, 0]);
});

test('each occurrence has the assignments, without the actual cost', () => {
  const project = buildProject({
    tasks: { Visit: 1 },
    resources: { Ann: {} },
    assignments: [['Visit', 'Ann', { actualCost: 100 }]],
  });

  expect(repeatVisit(project).assignments.map(({ actualCost }) => actualCost)).toEqual([100, null, null]);
});

test.each([1, 2.5, 261, NaN])('an occurrenceCount of %d is refused', (occurrenceCount) => {
  expect(() => repeatVisit(buildProject({ tasks: { Visit: 1 } }), 'weekly', occurrenceCount)).toThrow('from 2 to 260');
});

test('the suggested count fills the project without extending it', () => {
  const project = buildProject({ tasks: { Visit: 2, Build: 21 } });

  expect(countOccurrencesToFinish(project, getSchedule(project).tasks[0], 'weekly')).toBe(4);
});

test('the suggested count does not extend the task’s phase', () => {
  const project = buildProject({ tasks: { Site: { children: { Visit: 1, Dig: 15 } }, Build: 100 } });

  expect(countOccurrencesToFinish(project, getSchedule(project).tasks[1], 'weekly')).toBe(3);
});
