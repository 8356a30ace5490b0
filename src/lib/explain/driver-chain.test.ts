import { buildProject } from '@test/builders/build-project';
import { buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';

import { createDisplayFormat } from '../text/display-format';
import { getDriverChain } from './driver-chain';
import { describeDriverStep, formatDriverStepLabel } from './driver-sentences';

const format = createDisplayFormat('en-GB', '2027-01-04');
const explainTask = (project, taskId) =>
  getDriverChain(project, taskId).map((step) => `${step.node.task.name}: ${describeDriverStep(project, step, format)}`);

test('the chain follows the driving links back to the project start', () => {
  const project = buildProject({
    tasks: { A: 5, C: 2, B: 1, D: 1 },
    dependencies: [
      ['A', 'B'],
      ['C', 'B'],
      ['B', 'D'],
    ],
  });

  expect(explainTask(project, 'D')).toEqual([
    'D: Waits for B, which ends Mon 11 Jan',
    'B: Waits for A, which ends Fri 8 Jan',
    'A: Starts with the project, Mon 4 Jan',
  ]);
});

test.each([
  ['FS', 0, 'Waits for A, which ends Fri 15 Jan', 'Starts after A'],
  ['FS', 2, 'Waits for A, which ends Fri 15 Jan, plus 2 days', 'Starts 2 days after A'],
  ['FS', -1, 'Waits for A, which ends Fri 15 Jan, less 1 day', 'Starts 1 day before A ends'],
  ['SS', 0, 'Waits for A, which starts Mon 11 Jan', 'Starts with A'],
  ['SS', 1, 'Waits for A, which starts Mon 11 Jan, plus 1 day', 'Starts 1 day after A starts'],
  ['FF', 0, 'Cannot end before A, which ends Fri 15 Jan', 'Ends with A'],
  ['SF', 0, 'Cannot end before A, which starts Mon 11 Jan', 'Ends when A starts'],
])('an %s link with lag %d reads “%s”', (type, lagDays, expectedSentence, expectedBrief) => {
  const project = buildProject({
    tasks: { P: 5, A: 5, B: 2 },
    dependencies: [
      ['P', 'A'],
      ['A', 'B', type, lagDays],
    ],
  });

  const [step] = getDriverChain(project, 'B');

  expect(describeDriverStep(project, step, format)).toBe(expectedSentence);
  expect(formatDriverStepLabel(project, step, format)).toBe(expectedBrief);
});

test.each([
  [{ constraintType: 'SNET', constraintDate: '2027-01-13' }, 'Set to start no earlier than Wed 13 Jan'],
  [{ constraintType: 'MFO', constraintDate: '2027-01-13' }, 'Must finish on Wed 13 Jan'],
  [{ constraintType: 'ALAP' }, 'Starts as late as possible'],
  [{}, 'Has not started, so it waits for the status date, Mon 11 Jan'],
  [{ actualStart: '2027-01-11' }, 'Started Mon 11 Jan'],
  [{ actualStart: '2027-01-04' }, 'Its remaining work continues from the status date, Mon 11 Jan'],
  [
    { percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-05' },
    'Started Mon 4 Jan and finished Tue 5 Jan',
  ],
  [{ pinnedDates: { start: '2027-01-13', finish: '2027-01-13' } }, 'Pinned to Wed 13 Jan, so links do not move it'],
  [{ actualStart: '2027-01-04', remainingWork: { days: 2, from: '2027-01-18' } }, 'Has 2 days left, from Mon 18 Jan'],
  [{ spanKind: 'parent' }, 'Spans the whole project'],
])('%j is a root cause', (fields, expectedSentence) => {
  const project = buildProject({ statusDate: '2027-01-11', tasks: { A: fields, Long: 20 } });

  expect(explainTask(project, 'A')).toEqual([`A: ${expectedSentence}`]);
});

test('the chain passes through the summaries at both ends of a link', () => {
  const project = buildProject({
    tasks: { S: { children: { A: 1, B: 3 } }, T: { children: { C: 1 } } },
    dependencies: [['S', 'T']],
  });

  expect(explainTask(project, 'C')).toEqual([
    'C: Its summary T waits for S, which ends Wed 6 Jan',
    'S: Ends with its last task, B',
    'B: Starts with the project, Mon 4 Jan',
  ]);
});

test('a leveling delay is followed by the driver that it counts from', () => {
  const project = buildProject({ tasks: { A: 1, B: { levelingDelayDays: 2 } }, dependencies: [['A', 'B']] });

  expect(explainTask(project, 'B').slice(0, 2)).toEqual([
    'B: Delayed 2 days by leveling',
    'B: Waits for A, which ends Mon 4 Jan',
  ]);
});

test('a link that bypasses an inactive task names it', () => {
  const project = buildProject({
    tasks: { A: 1, B: { isActive: false }, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C', 'FS', 3],
    ],
  });

  expect(explainTask(project, 'C')[0]).toBe('C: Waits for A, which ends Mon 4 Jan, because B is inactive');
});

test('an elapsed lag reads as calendar days', () => {
  const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['A', 'B', 'FS', 3, { isElapsed: true }]] });

  expect(explainTask(project, 'B')[0]).toBe('B: Waits for A, which ends Mon 4 Jan, plus 3 calendar days');
});

test('a pinned summary is named as the driver of its child', () => {
  const pinnedDates = { start: '2027-01-13', finish: '2027-01-15' };

  expect(explainTask(buildProject({ tasks: { S: { pinnedDates, children: { A: 1 } } } }), 'A')).toEqual([
    'A: Its summary S is pinned to start Wed 13 Jan',
  ]);
});

test('every chain of a random plan ends at a root cause', () => {
  for (let seed = 0; seed < 100; seed++) {
    const project = buildRandomProject(seed, FULL_MODEL_FEATURES);
    const rootKinds = project.tasks.map(({ id }) => getDriverChain(project, id).at(-1).driver.kind);

    expect(rootKinds.filter((kind) => ['link', 'child', 'leveling'].includes(kind))).toEqual([]);
  }
});

test('every step of a random plan has a complete sentence', () => {
  for (let seed = 0; seed < 100; seed++) {
    const project = buildRandomProject(seed, FULL_MODEL_FEATURES);

    expect(project.tasks.flatMap(({ id }) => explainTask(project, id)).join()).not.toMatch(/undefined|null|NaN/);
  }
});
