import { findExportFormat } from './export-formats';
import { getExportFileName } from './file-name';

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
