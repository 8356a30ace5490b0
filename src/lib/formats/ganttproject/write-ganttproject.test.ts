import { buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { describeProject, reimportProject } from '@test/builders/file-exchange';

import { getCosts } from '../../analysis/cost';
import { runJobSync } from '../../jobs/job';
import { createDerivedRules } from '../../model/calendars';
import { parseNestedDocument } from '../shared/xml/nested-tasks';
import { ganttProjectWriter } from './write-ganttproject';

function exportSpec(spec: ProjectSpec) {
  const project = buildProject(spec);
  const bytes = runJobSync(ganttProjectWriter.write(project));
  const { root, tasks } = runJobSync(parseNestedDocument(bytes, { linkName: 'depend', recordNames: ['resource'] }));
  return {
    root,
    tasks: tasks.map(({ element }) => element),
    lossCodes: ganttProjectWriter.listLosses(project).map(({ code }) => code),
  };
}

test('a plan with every feature that GanttProject holds round-trips without loss', () => {
  const project = buildBaselinedProject({
    name: 'Hall <east> & "west"',
    calendar: {
      workingDays: [0, 1, 2, 3, 4],
      holidays: ['2027-01-18'],
      exceptions: [{ date: '2027-01-23', hours: 8 }],
    },
    customFields: [{ id: 'zone', name: 'Zone & level', externalId: null }],
    tasks: {
      S: { notes: 'Phase', children: { T: { children: { A: 2 } }, B: { durationDays: 3, notes: ' 基础\r\n]]> ' } } },
      C: { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-01-20', customValues: { zone: 'North' } },
      M: 0,
    },
    dependencies: [
      ['A', 'B', 'FS', 1],
      ['S', 'C', 'SS', 4],
      ['C', 'M', 'FF', -1],
    ],
    resources: {
      Ann: {
        calendar: createDerivedRules({
          exceptions: [{ name: '', start: '2027-02-01', finish: '2027-02-05', intervals: [] }],
        }),
      },
    },
    assignments: [['A', 'Ann', { units: 0.355 }]],
  });

  expect(describeProject(reimportProject(project, ganttProjectWriter).project)).toEqual(describeProject(project));
  expect(ganttProjectWriter.listLosses(project)).toEqual([]);
});

test('a milestone after a finish is dated the next working day', () => {
  const { tasks } = exportSpec({ tasks: { A: 5, M: 0 }, dependencies: [['A', 'M']] });

  expect(tasks[1]).toMatchObject({ '@meeting': 'true', '@start': '2027-01-11', '@duration': '0' });
});

test('a day off on which a task finishes becomes a working day', () => {
  const { root, lossCodes } = exportSpec({
    tasks: { A: { actualStart: '2027-01-04', actualFinish: '2027-01-09', percentComplete: 100 } },
  });

  expect(root.calendars).toMatchObject({ date: { '@month': '1', '@date': '9', '@type': 'WORKING_DAY' } });
  expect(lossCodes).toContain('added-working-days');
});

test('two half days in a row stay on one day', () => {
  const { tasks, lossCodes } = exportSpec({ tasks: { A: 0.5, B: 0.5 }, dependencies: [['A', 'B']] });

  expect(tasks).toMatchObject([{ '@duration': '1', depend: { '@difference': '-1' } }, { '@start': '2027-01-04' }]);
  expect(lossCodes).toEqual(['whole-day-durations', 'whole-day-lags']);
});

test.each([
  [0, 'Strong'],
  [2, 'Rubber'],
])('a link to a task with a leveling delay of %i days is %s', (levelingDelayDays, hardness) => {
  const { tasks } = exportSpec({ tasks: { A: 1, B: { levelingDelayDays } }, dependencies: [['A', 'B']] });

  expect(tasks[0].depend).toMatchObject({ '@difference': '0', '@hardness': hardness });
});

test('a cost that daily rates do not give is entered on the task', () => {
  const { tasks } = exportSpec({
    tasks: { A: 1 },
    resources: { Ann: { stdRate: 1000 }, Permit: { type: 'cost' } },
    assignments: [
      ['A', 'Ann'],
      ['A', 'Permit', { costAmount: 550 }],
    ],
  });

  expect(tasks[0]).toMatchObject({ '@cost-manual-value': '85.5', '@cost-calculated': 'false' });
});

test('a task of half a day keeps its cost when it is written as a whole day', () => {
  const project = buildProject({
    tasks: { A: 0.5 },
    resources: { Ann: { stdRate: 5000 } },
    assignments: [['A', 'Ann']],
  });

  expect(getCosts(reimportProject(project, ganttProjectWriter).project).projectCost).toBe(20_000);
});
