import { buildProject } from '@test/builders/build-project';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { runJobSync } from '../../jobs/job';
import { decodeText, encodeUtf8 } from '../shared/text-codec';
import { readBackup, writeBackup } from './backup-file';

const depot = buildProject({ id: 'depot', name: 'Depot', tasks: { A: { notes: 'One\nTwo' } } });
const yard = buildProject({ id: 'yard', name: '滨江 Yard', tasks: { B: 2 } });

function writeText(projects, omittedNames = []) {
  const items = projects.map((project) => ({ project, isArchived: false }));
  return decodeText(runJobSync(writeBackup({ date: '2027-01-04', projects: items, omittedNames }))[0]);
}

const readText = (text) => runJobSync(readBackup(encodeUtf8(text)));

test('any project round-trips without loss', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const projects = [depot, buildRandomProject(seed, FULL_MODEL_FEATURES)];
      expect(readText(writeText(projects)).projects.map(({ project }) => project)).toEqual(projects);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a byte order mark and CRLF line endings are accepted', () => {
  const text = writeText([depot, yard]);

  expect(readText(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(readText(text));
});

test('truncation loses only the incomplete project', () => {
  expect(readText(writeText([depot, yard]).slice(0, -20))).toMatchObject({
    projects: [{ project: depot }],
    failures: [{ name: '滨江 Yard', reason: 'It is damaged or incomplete.' }],
  });
});

test('a project omitted from the backup is a failure', () => {
  expect(readText(writeText([depot], ['Bridge'])).failures).toMatchObject([{ name: 'Bridge' }]);
});

test.each(['../settings', 'depot'])('a second project with the ID %s is a failure', (id) => {
  expect(readText(writeText([depot, { ...yard, id }])).failures).toMatchObject([{ name: yard.name }]);
});

test('a newer format version is rejected', () => {
  expect(() => readText('{"format":"ganttfold-backup","formatVersion":2}')).toThrow(
    expect.objectContaining({ reason: expect.stringContaining('newer version') }),
  );
});
