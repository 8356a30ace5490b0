import { buildProject } from '@test/builders/build-project';

import { findExportFormat } from './export-formats';
import { getExportFileName } from './file-name';
import { listFormatLosses } from '../shared/losses/list-losses';

describe('listFormatLosses', () => {
  const project = buildProject({
    tasks: {
      A: { deadline: '2027-02-01' },
      B: { constraintType: 'ALAP' },
      C: { constraintType: 'SNET', constraintDate: '2027-01-06' },
    },
  });

  test('names the tasks that use a feature which the format lacks', () => {
    expect(listFormatLosses(project, { unsupportedFeatures: ['deadlines', 'baseline'] })).toMatchObject([
      { code: 'deadlines', message: 'Leaves out 1 deadline', subjects: ['A'] },
    ]);
  });

  test('names only the constraints that the format lacks', () => {
    expect(listFormatLosses(project, { unsupportedFeatures: [], constraintTypes: ['SNET'] })).toMatchObject([
      { code: 'constraints', subjects: ['B'] },
    ]);
  });
});

test.each([
  ['plan.gan', 'gan'],
  ['PLAN.XML', 'mspdi'],
  ['plan.ganttproject.gan', 'ganttproject'],
  ['plan.mpp', undefined],
])('%s is exported as %s', (fileName, expected) => {
  expect(findExportFormat(fileName)?.id).toBe(expected);
});

test.each([
  ['Hall: phase 1/2?', 'Hall phase 1 2.xml'],
  ['../../etc', 'etc.xml'],
  ['基础施工 Prüfung', '基础施工 Prüfung.xml'],
  ['???', 'Plan.xml'],
  ['CON', 'CON plan.xml'],
  ['😀'.repeat(100), `${'😀'.repeat(58)}.xml`],
])('the project %j is exported under a safe name', (projectName, expected) => {
  expect(getExportFileName(projectName, 'xml')).toBe(expected);
});
