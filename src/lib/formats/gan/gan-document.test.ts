import { buildProject } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import { buildRandomVersion1Document } from '@test/builders/random-version-1';
import expectedResults from '@test/fixtures/version-1/random-results.json';
import fc from 'fast-check';

import { getCosts } from '../../analysis/cost';
import { toEpochDay } from '../../calendar/epoch-day';
import { getSchedule } from '../../schedule/calculate-schedule';
import { migrateContent, MigrationError, NewerFormatError } from '../shared/migrations';
import { parseProject, serializeProject } from './gan-document';

const FIRST_DAY = toEpochDay('2027-01-04');

/** Returns each task's start and finish, in days from `FIRST_DAY`, and its cost. */
function formatResults(project) {
  const { taskCosts } = getCosts(project);
  return getSchedule(project)
    .tasks.map(
      ({ startDay, finishDay, index }) => `${startDay - FIRST_DAY} ${finishDay - FIRST_DAY} ${taskCosts[index]}`,
    )
    .join(', ');
}

/** By project index: a started task whose FF link took it past its MFO or FNLT in release 1.0.0, and its right result. */
const CORRECTIONS = new Map([
  [83, [/29 51 0$/, '29 37 0']],
  [152, ['11 31 132096', '11 18 132096']],
]);

const applyCorrection = (result, index) =>
  CORRECTIONS.has(index) ? result.replace(...CORRECTIONS.get(index)) : result;

const serializeWithVersion = (formatVersion) =>
  JSON.stringify({ ...JSON.parse(serializeProject(buildProject())), formatVersion });

test('a project round-trips without loss', () => {
  fc.assert(
    fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), (project) => {
      expect(parseProject(serializeProject(project))).toEqual(project);
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('random version 1 projects keep the dates and costs that release 1.0.0 calculated', () => {
  const results = expectedResults.map((_result, index) =>
    formatResults(parseProject(buildRandomVersion1Document(index + 1))),
  );

  expect(results).toEqual(expectedResults.map(applyCorrection));
});

test.each([0, -1, 0.5, 1.5, '2', null])('format version %j is refused', (formatVersion) => {
  expect(() => parseProject(serializeWithVersion(formatVersion))).toThrow(
    expect.objectContaining({ reason: 'Its format version is not one that Ganttfold writes.' }),
  );
});

test('a later format version throws NewerFormatError', () => {
  expect(() => parseProject(serializeWithVersion(3))).toThrow(NewerFormatError);
});

test('a version 1 file with a link to a missing task is refused as damaged', () => {
  const document = JSON.parse(buildRandomVersion1Document(1));
  document.project.dependencies.push({ id: 'x', predecessorId: 'gone', successorId: 'task-0', type: 'FS', lagDays: 0 });

  expect(() => parseProject(JSON.stringify(document))).toThrow(
    expect.objectContaining({ name: 'UnreadableFileError', reason: 'A link points to a missing task.' }),
  );
});

test('an exception in a migration becomes a MigrationError', () => {
  const failMigration = () => {
    throw new TypeError('content has no tasks');
  };

  expect(() => migrateContent({}, 1, [failMigration])).toThrow(MigrationError);
});
