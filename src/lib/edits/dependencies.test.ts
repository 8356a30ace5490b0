import { buildProject, createSequentialIds } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';
import { getDates } from '@test/builders/schedule-queries';
import { getLinkLines } from '@test/builders/task-queries';

import { getSchedule } from '../schedule/calculate-schedule';
import { addDependency, linkTasksInSequence, removeDependency, updateDependency } from './dependencies';
import { indentTasks } from './indent-tasks';

const LOOP_MESSAGE = 'This link would create a loop';
const createLinkEdit =
  (predecessorId, successorId, fields = {}) =>
  (project) =>
    addDependency(project, { id: 'new', predecessorId, successorId, ...fields });

test('a new link reschedules its successor', () => {
  const project = createLinkEdit('A', 'B', { lagDays: 1 })(buildProject({ tasks: { A: 3, B: 2 } }));

  expect(getDates(project, 'B')).toEqual(['2027-01-08', '2027-01-11']);
});

test('a link that closes a loop is refused with the tasks of the loop in order', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  expect(getRefusal(project, createLinkEdit('C', 'A'))).toMatchObject({
    message: LOOP_MESSAGE,
    detail: 'A → B → C → A',
  });
});

test('the message of a long loop is truncated to its first tasks', () => {
  const ids = [...'ABCDEFGHIJKL'];
  const unlinkedProject = buildProject({ tasks: Object.fromEntries(ids.map((id) => [id, 1])) });
  const project = linkTasksInSequence(unlinkedProject, ids, createSequentialIds());

  expect(getRefusal(project, createLinkEdit('L', 'A')).detail).toBe('A → B → C → D → E → F → G → H → 4 more → A');
});

test.each([
  ['a task to itself', createLinkEdit('C', 'C')],
  ['a child to its summary', createLinkEdit('B', 'S')],
  ['a summary to its child', createLinkEdit('S', 'B')],
  ['a summary’s successor to its child', createLinkEdit('C', 'B')],
])('linking %s is refused as a loop', (_, edit) => {
  const project = buildProject({ tasks: { S: { children: { B: 1 } }, C: 1 }, dependencies: [['S', 'C']] });

  expect(getRefusal(project, edit).message).toBe(LOOP_MESSAGE);
});

test('a second link of the same type between two tasks is refused', () => {
  const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['A', 'B']] });

  expect(getRefusal(project, createLinkEdit('A', 'B')).message).toBe('These tasks are already linked');
});

test('two links of different types can join one pair', () => {
  const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['A', 'B', 'SS']] });

  expect(createLinkEdit('A', 'B', { type: 'FF' })(project).dependencies).toHaveLength(2);
});

test('a link cannot take the type of the other link of its pair', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1 },
    dependencies: [
      ['A', 'B', 'SS'],
      ['A', 'B', 'FF'],
    ],
  });

  expect(() => updateDependency(project, 'A-B-FF', { type: 'SS' })).toThrow('already linked');
});

test.each(['FF', 'SF'])('an %s link into a summary is refused at its type', (type) => {
  const project = buildProject({ tasks: { A: 1, S: { children: { B: 1 } } } });

  expect(getRefusal(project, createLinkEdit('A', 'S', { type })).fieldErrors).toEqual({
    type: 'A link can lead only to the start of a summary',
  });
});

test('changing a link’s predecessor to one that closes a loop is refused', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  const error = getRefusal(project, () => updateDependency(project, 'A-B-FS', { predecessorId: 'C' }));

  expect(error.message).toBe(LOOP_MESSAGE);
});

test('saving a link unchanged returns the same project', () => {
  const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['A', 'B']] });

  expect(updateDependency(project, 'A-B-FS', project.dependencies[0])).toBe(project);
});

test('one of two imported links between the same tasks stays editable', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1 },
    dependencies: [
      ['A', 'B', 'SS'],
      ['A', 'B', 'FF'],
    ],
  });

  expect(updateDependency(project, 'A-B-SS', { lagDays: 2 }).dependencies[0].lagDays).toBe(2);
});

describe('linking in sequence', () => {
  test('adds the missing links in outline order', () => {
    const project = buildProject({ tasks: { A: 1, B: 1, C: 1, D: 1 }, dependencies: [['A', 'B', 'SS']] });

    const linkedProject = linkTasksInSequence(project, ['D', 'A', 'B'], createSequentialIds());

    expect(getLinkLines(linkedProject)).toEqual(['A SS B', 'B FS D']);
  });

  test('links a selected summary instead of its selected children', () => {
    const project = buildProject({ tasks: { S: { children: { A: 1 } }, B: 1 } });

    expect(getLinkLines(linkTasksInSequence(project, ['S', 'A', 'B'], createSequentialIds()))).toEqual(['S FS B']);
  });

  test('is refused as a whole when one link closes a loop', () => {
    const project = buildProject({ tasks: { A: 1, B: 1, C: 1 }, dependencies: [['C', 'B']] });

    const error = getRefusal(project, () => linkTasksInSequence(project, ['A', 'B', 'C'], createSequentialIds()));

    expect(error.message).toBe(LOOP_MESSAGE);
  });
});

describe('in a plan imported with a cycle', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1, D: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'A'],
      ['C', 'B'],
    ],
  });

  test('an unrelated link is accepted', () => {
    expect(getLinkLines(createLinkEdit('B', 'D')(project))).toContain('B FS D');
  });

  test('indenting under a task outside the cycle is accepted', () => {
    expect(indentTasks(project, ['D']).tasks[3].parentId).toBe('C');
  });

  test('indenting under a task of the cycle is accepted', () => {
    expect(indentTasks(project, ['C']).tasks[2].parentId).toBe('B');
  });

  test('the lag of the ignored link can change', () => {
    expect(updateDependency(project, 'B-A-FS', { lagDays: 1 }).dependencies[1].lagDays).toBe(1);
  });

  test.each([
    ['of its own', 'B', 'C'],
    ['through the ignored link', 'A', 'C'],
  ])('a link that closes a loop %s is refused', (_, predecessorId, successorId) => {
    expect(getRefusal(project, createLinkEdit(predecessorId, successorId)).message).toBe(LOOP_MESSAGE);
  });

  test('removing a link of the cycle resolves it', () => {
    expect(getSchedule(removeDependency(project, 'A-B-FS')).graph.cycles).toEqual([]);
  });
});
