import { buildProject } from '@test/builders/build-project';
import { listTaskRows } from '@test/builders/file-exchange';
import { getDates } from '@test/builders/schedule-queries';

import { getCosts } from '../../analysis/cost';
import { unpinTasks } from './unpin-tasks';

const getPin = (startDay: string, finishDay: string) => ({
  pinnedDates: { start: `2027-01-${startDay}`, finish: `2027-01-${finishDay}` },
});

test('a task pinned where its links put it gains no constraint', () => {
  const project = buildProject({ tasks: { A: 2, B: getPin('06', '06') }, dependencies: [['A', 'B']] });

  expect(unpinTasks(project).tasks[1]).toMatchObject({ pinnedDates: null, constraintType: 'ASAP' });
});

test('a task pinned later than its links gets a constraint', () => {
  const project = buildProject({ tasks: { A: getPin('12', '12') } });

  expect(unpinTasks(project).tasks[0]).toMatchObject({ constraintType: 'SNET', constraintDate: '2027-01-12' });
});

test('a link that the pin broke gets a shorter lag', () => {
  const project = buildProject({ tasks: { A: 5, B: getPin('07', '07') }, dependencies: [['A', 'B']] });

  expect(unpinTasks(project).dependencies[0].lagDays).toBe(-2);
});

describe.each([
  ['starts on a Sunday', { durationDays: 2, ...getPin('10', '12') }],
  ['ends on a Saturday', { durationDays: 3, ...getPin('06', '09') }],
  ['lies within a weekend', { durationDays: 2, ...getPin('09', '10') }],
  ['ends at 08:00', { durationDays: 1, ...getPin('08', '11T08:00') }],
  ['has started and ends on a Saturday', { durationDays: 3, actualStart: '2027-01-06', ...getPin('06', '09') }],
])('a task that %s', (_description, task) => {
  const project = buildProject({
    tasks: { A: task, B: 1 },
    dependencies: [['A', 'B']],
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['A', 'Crew']],
  });

  test.each(['A', 'B'])('keeps the dates of %s', (taskId) => {
    expect(getDates(unpinTasks(project), taskId)).toEqual(getDates(project, taskId));
  });

  test('keeps the cost', () => {
    expect(getCosts(unpinTasks(project)).projectCost).toBe(getCosts(project).projectCost);
  });
});

test('a task within working time keeps a duration in working days', () => {
  const project = buildProject({ tasks: { A: { durationDays: 3, ...getPin('07', '11') } } });

  expect(unpinTasks(project).tasks[0]).toMatchObject({ durationDays: 3, isElapsed: false });
});

test('a task that ends on a Saturday before its FF link keeps its dates', () => {
  const project = buildProject({
    tasks: { A: 10, B: { durationDays: 3, ...getPin('06', '09') } },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(getDates(unpinTasks(project), 'B')).toEqual(['2027-01-06', '2027-01-09']);
});

test('a task pinned before the link into its summary does not move its sibling', () => {
  const project = buildProject({
    tasks: { A: 5, S: { children: { B: getPin('05', '05'), C: 1 } } },
    dependencies: [['A', 'S']],
  });

  expect(getDates(unpinTasks(project), 'C')).toEqual(['2027-01-11', '2027-01-11']);
});

test('a milestone pinned on a Saturday stays there', () => {
  const project = buildProject({ tasks: { A: { durationDays: 0, ...getPin('09', '09') } } });

  expect(listTaskRows(unpinTasks(project))).toMatchObject([{ start: '2027-01-09', finish: '2027-01-09' }]);
});

test('the tasks under a pinned summary keep their dates', () => {
  const project = buildProject({ tasks: { S: { ...getPin('11', '12'), children: { A: 2 } } } });

  expect(listTaskRows(unpinTasks(project))).toEqual(listTaskRows(project));
});

test('only the given tasks are unpinned', () => {
  const project = buildProject({ tasks: { A: getPin('12', '12'), B: getPin('13', '13') } });

  expect(unpinTasks(project, ['A']).tasks[1]).toBe(project.tasks[1]);
});

test('an extended duration does not change the cost', () => {
  const project = buildProject({
    tasks: { A: getPin('04', '08') },
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['A', 'Crew']],
  });

  const unpinned = unpinTasks(project);

  expect(unpinned.tasks[0].durationDays).toBe(5);
  expect(getCosts(unpinned).projectCost).toBe(8000);
});
