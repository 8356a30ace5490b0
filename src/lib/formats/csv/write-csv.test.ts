import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { reimportProject } from '@test/builders/file-exchange';

import { runJobSync } from '../../jobs/job';
import { csvWriter } from './write-csv';

function writeText(spec: ProjectSpec) {
  return Buffer.from(runJobSync(csvWriter.write(buildProject(spec)))).toString();
}

test('writes a byte order mark, a header and a row for each task', () => {
  const text = writeText({
    tasks: { Prüfung: 2, 'Dig, north': 0.5 },
    dependencies: [['Prüfung', 'Dig, north', 'SS', 1]],
  });

  expect(text.split('\r\n')).toEqual([
    '\ufeffID,WBS,Name,Duration (days),Start,Finish,Predecessors,% Complete,Type,Outline Level,Total Float (days),Critical',
    '1,1,Prüfung,2,2027-01-04,2027-01-05,,0%,Task,1,0,Yes',
    '2,2,"Dig, north",0.5,2027-01-05,2027-01-05,1SS+1d,0%,Task,1,0.5,No',
    '',
  ]);
});

test.each(['=SUM(A1)', '+1', '-1', '@cmd'])('guards the name %s against running as a formula', (name) => {
  expect(writeText({ tasks: { A: { name } } })).toContain(`,'${name},`);
});

test.each<[string, ProjectSpec]>([
  ['unassigned-resources', { resources: { Ann: {} } }],
  ['null-characters', { tasks: { A: { notes: 'a\0' } } }],
  [
    'repeated-resource-names',
    {
      tasks: { A: 1 },
      resources: { Ann: {}, ANN: {} },
      assignments: [
        ['A', 'Ann'],
        ['A', 'ANN'],
      ],
    },
  ],
  [
    'actual-cost-split',
    {
      tasks: { A: 1 },
      resources: { Ann: {}, Bob: {} },
      assignments: [
        ['A', 'Ann'],
        ['A', 'Bob', { actualCost: 5 }],
      ],
    },
  ],
])('lists the loss %s', (code, spec) => {
  expect(csvWriter.listLosses(buildProject(spec))).toMatchObject([{ code }]);
});

test('writes the settings that cannot be inferred from the tasks in the first row', () => {
  const lines = writeText({ statusDate: '2027-01-04', tasks: { A: 1, B: 1 } }).split('\r\n');

  expect(lines.map((line) => line.split(',').pop())).toEqual(['Setting: Status date', '2027-01-04', '', '']);
});

test.each([{ costPerUse: 2550 }, { maxUnits: 2.5 }])('a resource with %j round-trips', (fields) => {
  const project = buildProject({ tasks: { A: 1 }, resources: { Crew: fields }, assignments: [['A', 'Crew']] });

  expect(reimportProject(project, csvWriter).project.resources).toMatchObject([fields]);
});

test('the calculated percent of a spanning task is not imported as its own progress', () => {
  const done = { durationDays: 2, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-05' };
  const project = buildProject({ tasks: { Phase: { children: { Dig: done, Supervise: { spanKind: 'parent' } } } } });

  expect(reimportProject(project, csvWriter).project.tasks[2]).toMatchObject({ percentComplete: 0, actualStart: null });
});

test('resources with one name keep their own rates', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1 },
    resources: { Crew: { stdRate: 100 }, CREW: { stdRate: 200 } },
    assignments: [
      ['A', 'Crew'],
      ['B', 'CREW'],
    ],
  });

  expect(reimportProject(project, csvWriter).project.resources).toMatchObject([
    { name: 'Crew', stdRate: 100 },
    { name: 'CREW (2)', stdRate: 200 },
  ]);
});
