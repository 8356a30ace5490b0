import { buildProject } from '@test/builders/build-project';
import { listTaskRows } from '@test/builders/file-exchange';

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

test('a task pinned on a Sunday starts on Monday', () => {
  const project = buildProject({ tasks: { A: { durationDays: 2, ...getPin('10', '12') } } });

  expect(listTaskRows(unpinTasks(project))).toMatchObject([{ start: '2027-01-11', finish: '2027-01-12' }]);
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

  expect([unpinned.tasks[0].durationDays, getCosts(unpinned).projectCost]).toEqual([5, 8000]);
});
