import { buildProject } from '@test/builders/build-project';
import { describeProject, reimportProject } from '@test/builders/file-exchange';

import { runJobSync } from '../../jobs/job';
import { createDerivedRules } from '../../model/calendars';
import type { Project } from '../../model/types';
import { decodeXml, parseXml } from '../shared/xml/parse-xml';
import { getChild, getChildren } from '../shared/xml/xml-element';
import { mspdiWriter } from './write-mspdi';

function writeRecords(project: Project, name: string) {
  const root = parseXml(runJobSync(decodeXml(runJobSync(mspdiWriter.write(project)))));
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

test('a milestone has equal Start and Finish', () => {
  const [, milestone] = writeRecords(buildProject({ tasks: { A: 5, M: 0 }, dependencies: [['A', 'M']] }), 'Task');

  expect(milestone).toMatchObject({ Start: '2027-01-08T17:00:00', Finish: '2027-01-08T17:00:00' });
});

test('an unfinished milestone has no ActualStart', () => {
  const [, milestone] = writeRecords(buildProject({ tasks: { A: 5, M: 0 }, dependencies: [['A', 'M']] }), 'Task');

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

test('a task with a missing or duplicate UID gets an unused one', () => {
  const project = buildProject({
    tasks: { A: 1, B: { externalId: '7' }, C: { externalId: '1' }, D: { externalId: '7' } },
  });

  expect(writeRecords(project, 'Task').map(({ UID }) => UID)).toEqual(['8', '7', '1', '9']);
});

test('overlapping exceptions are split, because Project refuses them', () => {
  const exceptions = [
    { name: 'Leave', start: '2027-01-11', finish: '2027-01-15', intervals: [] },
    { name: 'Visit', start: '2027-01-13', finish: '2027-01-13', intervals: [{ start: 480, end: 720 }] },
  ];
  const project = buildProject({ resources: { Ann: { calendar: createDerivedRules({ exceptions }) } } });

  expect(reimportProject(project, mspdiWriter).project.resources[0].calendar?.exceptions).toMatchObject([
    { name: 'Leave', start: '2027-01-11', finish: '2027-01-12' },
    { name: 'Visit', start: '2027-01-13', finish: '2027-01-13' },
    { name: 'Leave', start: '2027-01-14', finish: '2027-01-15' },
  ]);
});

test.each([
  ['125.5', { FieldID: '188743786', Value: '12550' }],
  ['about 125', { FieldID: '188743731', Value: 'about 125' }],
])('an imported cost field with the value %j is written as %j', (text, expected) => {
  const project = buildProject({
    customFields: [{ id: 'quote', name: 'Quote', externalId: '188743786' }],
    tasks: { A: { customValues: { quote: text } } },
  });

  expect(writeRecords(project, 'Task')[0].ExtendedAttribute).toEqual(expected);
});

describe('baselines', () => {
  const buildBaselinedProject = (externalIds: (string | null)[]) =>
    buildProject({
      tasks: { A: 1 },
      baselines: externalIds.map((externalId, index) => ({
        id: `baseline-${index}`,
        name: `Revision ${index}`,
        savedAt: '2027-01-01T09:00:00.000Z',
        tasks: [{ taskId: 'A', start: '2027-01-04', finish: '2027-01-04', durationDays: 1, cost: index }],
        externalId,
      })),
    });

  test('a new one takes the lowest number that no imported one has', () => {
    expect(writeRecords(buildBaselinedProject([null, '0', '4']), 'Task')[0].Baseline).toMatchObject([
      { Number: '0', Cost: '1' },
      { Number: '1', Cost: '0' },
      { Number: '4', Cost: '2' },
    ]);
  });

  test('an active one that is not the main one is listed as a loss', () => {
    expect(mspdiWriter.listLosses(buildBaselinedProject([null, '0']))).toMatchObject([{ code: 'active-baseline' }]);
  });

  test('a twelfth is listed as a loss', () => {
    expect(mspdiWriter.listLosses(buildBaselinedProject(new Array(12).fill(null)))).toMatchObject([
      { code: 'other-baselines', subjects: ['Revision 11'] },
    ]);
  });
});

test('a finish constraint on a day off is a listed loss when the previous working day ends at midnight', () => {
  const project = buildProject({ tasks: { A: { constraintType: 'MFO', constraintDate: '2027-01-09' } } });
  const [calendar] = project.calendars;
  const week = calendar.week.map((intervals) => (intervals?.length ? [{ start: 960, end: 1440 }] : intervals));

  const losses = mspdiWriter.listLosses({ ...project, calendars: [{ ...calendar, week }] });

  expect(losses).toMatchObject([{ code: 'rounded-constraints' }]);
});

test('units with eight decimals round-trip without a price', () => {
  const project = buildProject({
    tasks: { A: 246 },
    resources: { Crew: { stdRate: 50_000 } },
    assignments: [['A', 'Crew', { units: 0.05543237 }]],
  });

  expect(reimportProject(project, mspdiWriter).project.tasks[0].fixedCost).toBe(0);
});
