// The fixtures represent files on users' phones. Never edit them: a format change needs a migration and new fixtures.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getCosts } from '../../analysis/cost';
import { toIsoDate } from '../../calendar/epoch-day';
import { runJobSync } from '../../jobs/job';
import { getSchedule } from '../../schedule/calculate-schedule';
import { readBackup } from './backup-file';
import { parseProject, serializeProject } from './gan-document';

const readFixture = (name) => readFileSync(path.join(__dirname, '../../../../test/fixtures/version-2', name));
const TEXT = readFixture('version-2.gan').toString();

test.each(['version-2.gan', 'optional-fields.gan'])('%s is saved again with every field', (name) => {
  const text = readFixture(name).toString();

  expect(JSON.parse(serializeProject(parseProject(text)))).toMatchObject(JSON.parse(text));
});

test('a version 2 project keeps its dates and costs', () => {
  const project = parseProject(TEXT);

  const results = getSchedule(project).tasks.map(({ task, index, startDay, finishDay }) =>
    [task.name, toIsoDate(startDay), toIsoDate(finishDay), getCosts(project).taskCosts[index]].join(' '),
  );

  expect(results).toEqual([
    'Civils 2027-01-04 2027-01-22 624000',
    'Survey 2027-01-04 2027-01-05 25000',
    'Dig 2027-01-06 2027-01-19 441000',
    'Cure 2027-01-19 2027-01-22 108000',
    'Piling 2027-01-23 2027-02-03 0',
    'Cabling 2027-01-26 2027-02-03 0',
    'Delivery 2027-02-06 2027-02-06 0',
    'Welfare 2027-01-06 2027-02-02 0',
    'Meetings 2027-01-15 2027-01-15 0',
    'Meeting 2027-01-15 2027-01-15 0',
    'Energise 2027-02-04 2027-02-04 0',
  ]);
});

test.each([
  [true, false],
  [false, true],
])('constraintsOverrideLinks %s gives an absent finishesAfterBreaks the value %s', (storedValue, expectedValue) => {
  const document = JSON.parse(TEXT);
  document.project.options.constraintsOverrideLinks = storedValue;

  expect(parseProject(JSON.stringify(document)).options.finishesAfterBreaks).toBe(expectedValue);
});

test.each(['T24:30', 'T80:00', 'T104:00'])('an actual finish at %s is read as the end of its day', (time) => {
  const document = JSON.parse(TEXT);
  document.project.tasks[1].actualFinish = `2027-01-05${time}`;

  expect(parseProject(JSON.stringify(document)).tasks[1].actualFinish).toBe('2027-01-05T24:00');
});

test('a version 2 backup restores its project', () => {
  const { projects } = runJobSync(readBackup(readFixture('backup.gan')));

  expect(projects).toEqual([{ project: parseProject(TEXT), isArchived: true }]);
});
