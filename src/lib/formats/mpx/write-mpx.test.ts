import { buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { describeProject, importContent, matchReason, reimportProject } from '@test/builders/file-exchange';

import { getCosts } from '../../analysis/cost';
import { runJobSync } from '../../jobs/job';
import { createDerivedRules } from '../../model/calendars';
import type { Project } from '../../model/types';
import { mpxWriter } from './write-mpx';

function writeLines(project: Project) {
  return Buffer.from(runJobSync(mpxWriter.write(project)))
    .toString('latin1')
    .split('\r\n');
}

test('a plan with every feature that MPX holds round-trips without loss', () => {
  const project = buildBaselinedProject({
    name: 'Hall, "east"',
    currency: 'KWD',
    statusDate: '2027-01-12',
    calendar: { hoursPerDay: 7.5, weekdayHours: [{ weekday: 5, hours: 4 }], holidays: ['2027-01-18'] },
    calendars: { Nights: { workingDays: [0, 6], hoursPerDay: 12 } },
    customFields: [{ id: 'zone', name: 'Zone', externalId: null }],
    tasks: {
      S: {
        constraintType: 'FNLT',
        constraintDate: '2027-02-26',
        children: {
          A: { durationDays: 2, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-05' },
          B: { durationDays: 3.5, notes: ' Prüfung\n=1+1 ', fixedCost: 5001, actualFixedCost: 7 },
        },
      },
      C: { durationDays: 2, levelingDelayDays: 3, code: 'GW-20', customValues: { zone: 'North' } },
      D: { durationDays: 3, isElapsed: true },
      M: { durationDays: 0, constraintType: 'MFO', constraintDate: '2027-02-03' },
    },
    dependencies: [
      ['A', 'B'],
      ['S', 'C', 'SS', 8.5],
      ['C', 'M', 'FF', -1],
      ['A', 'D', 'FS', 9, { isElapsed: true }],
    ],
    resources: {
      Crew: { maxUnits: 2.5, stdRate: 4551, costPerUse: 1001 },
      Guard: {
        stdRate: 90_000,
        rateUnit: 'day',
        calendar: createDerivedRules({
          baseId: 'Nights',
          exceptions: [{ name: '', start: '2027-01-16', finish: '2027-01-24', intervals: [] }],
        }),
      },
    },
    assignments: [
      ['A', 'Crew', { units: 0.35, actualCost: 0 }],
      ['B', 'Guard', { workHours: 5 }],
    ],
  });

  const { project: imported, warnings } = reimportProject(project, mpxWriter);

  expect(describeProject(imported)).toEqual(describeProject(project));
  expect([...mpxWriter.listLosses(project), ...warnings]).toEqual([]);
});

test('work that the status date moved is written with a constraint', () => {
  const project = buildProject({ statusDate: '2027-01-12', tasks: { A: 1 } });

  expect(writeLines(project).find((line) => line.startsWith('70,'))).toContain(
    'Start No Earlier Than,12/01/2027 08:00',
  );
});

test('a new task is numbered after the imported unique IDs', () => {
  const project = buildProject({ tasks: { A: 1, B: { externalId: '17' }, C: { externalId: '4' } } });

  const { tasks } = reimportProject(project, mpxWriter).project;

  expect(tasks.map(({ externalId }) => externalId)).toEqual(['18', '17', '4']);
});

test('a task on its own calendar gets the duration that keeps its dates', () => {
  const project = buildProject({
    calendars: { Daily: { workingDays: [0, 1, 2, 3, 4, 5, 6] } },
    tasks: { A: { durationDays: 9, calendarId: 'Daily' } },
  });

  expect(reimportProject(project, mpxWriter).project.tasks[0].durationDays).toBe(7);
  expect(mpxWriter.listLosses(project)).toMatchObject([{ code: 'task-calendars', subjects: ['A'] }]);
});

test('materials and cost resources are listed as losses', () => {
  const project = buildProject({
    tasks: { A: 1 },
    resources: { Sand: { type: 'material', stdRate: 250 }, Permit: { type: 'cost' } },
    assignments: [
      ['A', 'Sand', { quantity: 4 }],
      ['A', 'Permit', { costAmount: 500 }],
    ],
  });

  expect(mpxWriter.listLosses(project)).toMatchObject([
    { code: 'material-resources', subjects: ['Sand'] },
    { code: 'cost-resources', subjects: ['Permit'] },
  ]);
});

test('the cost of materials and cost resources is written on the task', () => {
  const project = buildProject({
    tasks: { A: 1 },
    resources: { Sand: { type: 'material', stdRate: 250 }, Permit: { type: 'cost' } },
    assignments: [
      ['A', 'Sand', { quantity: 4 }],
      ['A', 'Permit', { costAmount: 500 }],
    ],
  });

  expect(getCosts(reimportProject(project, mpxWriter).project).taskCosts).toEqual([1500]);
});

test.each([
  ['Prüfung €', 'ANSI'],
  ['План', 'RU'],
  ['基础施工', 'ZH'],
  ['حفر', 'ANSI'],
  ['디자인', 'ANSI'],
  ['基礎の工事表', 'ANSI'],
])('the name %s is written in code page %s', (name, codePage) => {
  const project = buildProject({ tasks: { A: { name } } });

  expect(writeLines(project)[0]).toBe(`MPX,Ganttfold,4.0,${codePage}`);
  expect(reimportProject(project, mpxWriter).project.tasks[0].name).toBe(name);
  expect(mpxWriter.listLosses(project)).toEqual([]);
});

test('characters in no code page are listed as a loss', () => {
  const project = buildProject({ tasks: { A: { name: 'Wstęp 🚧' }, B: 1 } });

  expect(mpxWriter.listLosses(project)).toMatchObject([{ code: 'replaced-characters', subjects: ['Wstęp 🚧'] }]);
});

test('characters in no code page lose their accent or become a question mark', () => {
  const project = buildProject({ tasks: { A: { name: 'Wstęp 🚧' }, B: 1 } });

  expect(reimportProject(project, mpxWriter).project.tasks[0].name).toBe('Wstep ?');
});

test('a file that is truncated between records is refused', () => {
  const lines = writeLines(buildProject({ tasks: { A: 5, B: 1 } }));
  const lastTaskIndex = lines.findLastIndex((line) => line.startsWith('70,'));

  expect(() => importContent(`${lines.slice(0, lastTaskIndex).join('\r\n')}\r\n`)).toThrow(matchReason(/incomplete/));
});
