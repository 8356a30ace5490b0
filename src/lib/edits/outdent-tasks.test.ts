import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';
import { getDates } from '@test/builders/schedule-queries';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';

import { indentTasks } from './indent-tasks';
import { outdentTasks } from './outdent-tasks';

const createId = () => 'new';
const project = buildProject({ tasks: { S: { children: { A: 1, T: { children: { B: 1, C: 1 } } } }, D: 1 } });

test.each([
  [['A'], ['S', '  T', '    B', '    C', 'A', 'D']],
  [['T'], ['S', '  A', 'T', '  B', '  C', 'D']],
  [
    ['A', 'B', 'D'],
    ['S', '  T', '    C', '  B', 'A', 'D'],
  ],
])('outdenting %j puts each task after its summary', (taskIds, expectedLines) => {
  expect(getOutlineLines(outdentTasks(project, taskIds, createId))).toEqual(expectedLines);
});

test('a summary that loses its last child becomes a one-day task', () => {
  expect(outdentTasks(project, ['B', 'C'], createId).tasks[2]).toMatchObject({
    id: 'T',
    type: 'task',
    durationDays: 1,
  });
});

test('a top-level task cannot be outdented', () => {
  expect(getRefusal(project, () => outdentTasks(project, ['D'], createId)).message).toBe(
    'A top-level task cannot be outdented',
  );
});

test.each([[5], [0], [{ durationDays: 3, isElapsed: true }]])(
  'outdent restores the task %j that indent made a summary',
  (walls) => {
    const flatProject = buildProject({ tasks: { Walls: walls, Scaffold: 2 } });

    expect(outdentTasks(indentTasks(flatProject, ['Scaffold']), ['Scaffold'], createId)).toEqual(flatProject);
  },
);

describe('a task of a linked summary', () => {
  const linkedProject = buildProject({
    tasks: { P: 5, S: { children: { A: 1, B: 1 } } },
    dependencies: [
      ['P', 'S'],
      ['A', 'B'],
    ],
  });

  test('inherits the predecessors of the summary', () => {
    expect(getLinkLines(outdentTasks(linkedProject, ['A'], createId))).toEqual(['P FS S', 'A FS B', 'P FS A']);
  });

  test('gets no link when it follows a sibling', () => {
    expect(outdentTasks(linkedProject, ['B'], createId).dependencies).toBe(linkedProject.dependencies);
  });
});

describe('the successor of a summary', () => {
  const chainedProject = buildProject({
    tasks: { Shell: { children: { Walls: 5, Roof: 3, Fence: 1 } }, Paint: 2 },
    dependencies: [
      ['Walls', 'Roof'],
      ['Shell', 'Paint'],
    ],
  });

  test('still waits for the last task of its chain when that is outdented', () => {
    expect(getDates(outdentTasks(chainedProject, ['Roof'], createId), 'Paint')[0]).toBe('2027-01-14');
  });

  test.each(['Walls', 'Fence'])('gets no link from %s, which ends no chain', (taskId) => {
    expect(outdentTasks(chainedProject, [taskId], createId).dependencies).toBe(chainedProject.dependencies);
  });
});

test('a task keeps the earliest start of its summary', () => {
  const datedProject = buildProject({
    tasks: { S: { constraintType: 'SNET', constraintDate: '2027-02-01', children: { A: 1, B: 1 } } },
  });

  expect(getDates(outdentTasks(datedProject, ['A'], createId), 'A')[0]).toBe('2027-02-01');
});
