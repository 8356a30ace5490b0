import { buildProject } from '@test/builders/build-project';
import { describeProject, listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { ALL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';
import fc from 'fast-check';

import { runJobSync } from '../../jobs/job';
import type { Project } from '../../model/types';
import { decodeXml, parseXml } from '../shared/xml/parse-xml';
import { getChild, getChildren } from '../shared/xml/xml-element';
import { mspdiWriter } from './write-mspdi';

function writeRecords(project: Project, name: string) {
  const root = parseXml(decodeXml(runJobSync(mspdiWriter.write(project))));
  return getChildren(getChild(root, `${name}s`), name);
}

test('an unassigned task has a duration, its format and a remaining duration', () => {
  const [task] = writeRecords(buildProject({ tasks: { A: 2 } }), 'Task');

  expect(task).toMatchObject({ Duration: 'PT16H0M0S', DurationFormat: '7', RemainingDuration: 'PT16H0M0S' });
});

test('an unassigned task keeps its progress in a placeholder assignment', () => {
  const project = buildProject({ tasks: { A: { durationDays: 2, percentComplete: 25, actualStart: '2027-01-04' } } });

  expect(writeRecords(project, 'Assignment')).toMatchObject([
    { ResourceUID: '-65535', Work: 'PT16H0M0S', ActualWork: 'PT4H0M0S', RemainingWork: 'PT12H0M0S' },
  ]);
});

test('an open milestone has no actual start, and starts when it finishes', () => {
  const [, milestone] = writeRecords(buildProject({ tasks: { A: 5, M: 0 }, dependencies: [['A', 'M']] }), 'Task');

  expect(milestone).toMatchObject({ Start: '2027-01-08T17:00:00', Finish: '2027-01-08T17:00:00' });
  expect(milestone.ActualStart).toBeUndefined();
});

test('work that the status date moved resumes on that date', () => {
  const project = buildProject({
    statusDate: '2027-01-13',
    tasks: { A: { durationDays: 4, percentComplete: 50, actualStart: '2027-01-04' } },
  });

  expect(writeRecords(project, 'Task')).toMatchObject([{ Stop: '2027-01-05T17:00:00', Resume: '2027-01-13T08:00:00' }]);
});

test.each(['EUR', 'JPY', 'KWD'])('export then import keeps every part of a plan in %s', (currency) => {
  const project = buildProject({
    name: 'Hall <b> & annex',
    currency,
    statusDate: '2027-01-06',
    calendar: {
      hoursPerDay: 7.5,
      weekdayHours: [{ weekday: 5, hours: 4 }],
      holidays: ['2027-01-12'],
      exceptions: [{ date: '2027-01-16', hours: 5 }],
    },
    tasks: {
      S: {
        constraintType: 'FNLT',
        constraintDate: '2027-02-26',
        children: {
          A: { durationDays: 2, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-05' },
          B: { durationDays: 3.5, actualStart: '2027-01-06', notes: ' Line 1\r\n<i>Prüfung</i> ' },
        },
      },
      C: { durationDays: 2, levelingDelayDays: 3, deadline: '2027-02-01' },
      M: { durationDays: 0, constraintType: 'MFO', constraintDate: '2027-02-03' },
    },
    dependencies: [
      ['A', 'B'],
      ['S', 'C', 'SS', 4.5],
      ['C', 'M', 'FF', -1],
    ],
    resources: {
      Crew: { maxUnits: 2.5, stdRate: 4551, costPerUse: 1001 },
      Sand: { type: 'material', stdRate: 1234, materialLabel: 't' },
      Permit: { type: 'cost' },
    },
    assignments: [
      ['A', 'Crew', { units: 0.35, actualCost: 0 }],
      ['B', 'Sand', { quantity: 12.345, actualCost: 777 }],
      ['M', 'Permit', { costAmount: 50001 }],
    ],
    baseline: {
      savedAt: '2027-01-01T09:00:00.000Z',
      tasks: [
        { taskId: 'B', start: '2027-01-05', finish: '2027-01-09', durationDays: 2.5, cost: 15233 },
        { taskId: 'M', start: '2027-02-01', finish: '2027-02-01', durationDays: 0, cost: 0 },
      ],
    },
  });

  const { project: imported, warnings } = reimportProject(project, mspdiWriter);

  expect(describeProject(imported)).toEqual(describeProject(project));
  expect(warnings).toEqual([]);
});

test.each([8, 24])('export then import of a random plan at %d hours a day needs no adjustment', (hoursPerDay) => {
  fc.assert(
    fc.property(createProjectArbitrary(ALL_FEATURES), (randomProject) => {
      const project = { ...randomProject, calendar: { ...randomProject.calendar, hoursPerDay } };

      const { project: imported, dateReport } = reimportProject(project, mspdiWriter);

      expect(describeProject(imported)).toEqual(describeProject(project));
      expect(listTaskRows(imported)).toEqual(listTaskRows(project));
      expect(dateReport.matchCount).toBe(project.tasks.length);
    }),
    { seed: 2, numRuns: 150 },
  );
});
