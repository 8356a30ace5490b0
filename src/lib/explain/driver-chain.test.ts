import { buildProject } from '@test/builders/build-project';
import { ALL_FEATURES, buildRandomProject } from '@test/builders/random-project';

import { createDisplayFormat } from '../text/display-format';
import { getDriverChain } from './driver-chain';
import { describeDriverStep, describeDriverStepBriefly } from './driver-sentences';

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
  expect(describeDriverStepBriefly(project, step, format)).toBe(expectedBrief);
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

test('every chain of a random plan ends at a root cause', () => {
  for (let seed = 0; seed < 100; seed++) {
    const project = buildRandomProject(seed, ALL_FEATURES);
    const rootKinds = project.tasks.map(({ id }) => getDriverChain(project, id).at(-1).driver.kind);

    expect(rootKinds.filter((kind) => ['link', 'child', 'leveling'].includes(kind))).toEqual([]);
  }
});
