import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { serializeProject } from '@/lib/formats/gan/gan-document';

import { runCli } from './run-cli';

const directory = mkdtempSync(join(tmpdir(), 'ganttfold-cli-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(content: string): string {
  const path = join(directory, 'input');
  writeFileSync(path, content);
  return path;
}

const writeProject = (spec: ProjectSpec) => writeInput(serializeProject(buildProject(spec)));
const readReport = (...args: string[]) => JSON.parse(runCli([...args, '--today', '2027-01-04']).stdout);

test('inspect prints the scheduled plan', () => {
  const path = writeProject({ tasks: { A: 3, B: 2 }, dependencies: [['A', 'B', 'FS', 1]] });

  expect(readReport('inspect', path)).toMatchObject({
    format: 'gan',
    start: '2027-01-04',
    finish: '2027-01-11',
    taskCount: 2,
    tasks: [
      { name: 'A', outlineLevel: 1, durationDays: 3, totalFloatDays: 0, critical: true },
      { start: '2027-01-08' },
    ],
    dependencies: [{ predecessorIndex: 0, successorIndex: 1, type: 'FS', lagDays: 1 }],
    diagnostics: [],
    earnedValue: null,
    health: 'green',
  });
});

test('inspect prints the details of each task', () => {
  const path = writeProject({
    calendars: { Weekends: { workingDays: [0, 6] } },
    customFields: [{ id: 'zone', name: 'Zone', externalId: null }],
    tasks: {
      A: { durationDays: 3, isElapsed: true, code: 'A100', externalId: '7', customValues: { zone: 'North' } },
      B: { calendarId: 'Weekends', isActive: false, pinnedDates: { start: '2027-01-09', finish: '2027-01-09' } },
    },
  });

  expect(readReport('inspect', path)).toMatchObject({
    currency: 'USD',
    tasks: [
      {
        durationDays: 3,
        remainingDays: 3,
        code: 'A100',
        externalId: '7',
        calendar: null,
        customFields: { Zone: 'North' },
      },
      { calendar: 'Weekends', isPinned: true, isActive: false },
    ],
  });
});

test('--recalculate drops the stored dates', () => {
  const path = writeInput(
    '<Project><StartDate>2027-01-04</StartDate><Tasks><Task><Name>A</Name><Start>2027-01-12</Start></Task></Tasks></Project>',
  );

  expect(readReport('inspect', path).start).toBe('2027-01-12');
  expect(readReport('inspect', path, '--recalculate').start).toBe('2027-01-04');
});

test('level moves the finish to remove an overload', () => {
  const path = writeProject({
    tasks: { A: 2, B: 2 },
    resources: { R: {} },
    assignments: [
      ['A', 'R'],
      ['B', 'R'],
    ],
  });

  expect(readReport('level', path).finish).toBe('2027-01-07');
});

test('convert writes the format of the output’s extension', () => {
  const outputPath = join(directory, 'output.xml');

  runCli(['convert', writeProject({ tasks: { A: 3 } }), outputPath]);

  expect(readReport('inspect', outputPath)).toMatchObject({ format: 'mspdi', finish: '2027-01-06' });
});

test('a refused file exits with 1 and the user’s message', () => {
  const outputPath = join(directory, 'refused.xml');

  const result = runCli(['convert', writeInput(''), outputPath]);

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/could not be read\. It is empty/) });
});

test('a refused file writes no output file', () => {
  const outputPath = join(directory, 'refused.xml');

  runCli(['convert', writeInput(''), outputPath]);

  expect(existsSync(outputPath)).toBe(false);
});

test('a missing file exits with 1', () => {
  expect(runCli(['inspect', join(directory, 'missing')]).exitCode).toBe(1);
});

test.each([
  [[]],
  [['inspect']],
  [['inspect', 'a', '--today', 'soon']],
  [['inspect', 'a', '--fast']],
  [['convert', 'a', 'b.mpp']],
])('the arguments %j print the usage', (args) => {
  expect(runCli(args)).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('Usage:') });
});
