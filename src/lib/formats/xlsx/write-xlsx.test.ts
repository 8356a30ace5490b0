import { strFromU8, unzipSync } from 'fflate';

import { buildProject } from '@test/builders/build-project';
import { reimportProject } from '@test/builders/file-exchange';
import { runJobSync } from '../../jobs/job';
import type { Project } from '../../model/types';
import { xlsxWriter } from './write-xlsx';

const PROJECT = buildProject({ tasks: { Prüfung: 2, '=SUM(A1)': 1 } });

function readPart(project: Project, path: string) {
  return strFromU8(unzipSync(runJobSync(xlsxWriter.write(project)))[`xl/${path}`]);
}

test('has sheets for the tasks, resources, assignments, project and calendar', () => {
  expect(readPart(PROJECT, 'workbook.xml').match(/(?<=name=")\w+/g)).toEqual([
    'Tasks',
    'Resources',
    'Assignments',
    'Project',
    'Calendar',
  ]);
});

test.each([
  ['a frozen header', /<pane ySplit="1"[^>]* state="frozen"/],
  ['column widths', /<col min="3" max="3" width="44"/],
  ['a duration as a number', /<c r="D2" s="\d+"><v>2<\/v>/],
  ['a start as a serial date', /<c r="E2" s="\d+"><v>46391<\/v>/],
  ['a name that looks like a formula as a string', /<c r="C3" s="\d+" t="s"><v>/],
])('writes %s', (_, pattern) => {
  expect(readPart(PROJECT, 'worksheets/sheet1.xml')).toMatch(pattern);
});

test('escapes characters that XML cannot hold', () => {
  const project = buildProject({ tasks: { A: { notes: 'a\u0007_x0041_' } } });

  expect(readPart(project, 'sharedStrings.xml')).toContain('a_x0007__x005F_x0041_');
});

test('keeps the name, dates and currency of the project', () => {
  const fields = { name: 'Barn', start: '2027-02-01', statusDate: '2027-02-03', currency: 'JPY' };

  expect(reimportProject(buildProject(fields), xlsxWriter).project).toMatchObject(fields);
});

test('warns about a note that no cell can hold', () => {
  const project = buildProject({ tasks: { A: { notes: 'x'.repeat(40_000) } } });

  expect(xlsxWriter.listLosses(project)).toMatchObject([{ code: 'long-cells', subjects: ['A'] }]);
});
