import { buildProject } from '@test/builders/build-project';
import { buildRandomProject } from '@test/builders/random-project';
import fc from 'fast-check';

import { moveTasks } from '../edits/move-tasks';
import { tryEdit } from '../edits/try-edit';
import { projectSchema } from '../model/project-schema';
import type { Project } from '../model/types';
import { findRowDrop } from './row-drop';
import { DEFAULT_ROW_QUERY } from './row-query';
import { buildRows } from './rows';

const project = buildProject({ tasks: { S: { children: { A: 1, B: 1 } }, T: { children: { C: 1 } }, D: 1 } });

function listRows(rowProject: Project, collapsedTaskIds: string[] = [], focusTaskId: string | null = null) {
  const query = { ...DEFAULT_ROW_QUERY, focusTaskId };
  return buildRows(rowProject, { query, collapsedTaskIds, today: '2027-01-04' }).rows;
}

test.each([
  ['above every row', 5, -3, 0, null, null],
  ['under a summary row', 5, 1, 0, 'S', null],
  ['between two children', 5, 2, 0, 'S', 'A'],
  ['at the end of a phase, from the top level', 5, 3, 0, null, 'S'],
  ['at the end of a phase, dragged right', 5, 3, 1, 'S', 'B'],
  ['at the end of a phase, from another phase', 4, 3, 0, 'S', 'B'],
  ['under every row', 1, 9, 0, null, 'D'],
  ['inside its own subtree', 3, 4, 0, null, 'S'],
])('a drop %s', (_title, rowIndex, gapIndex, depthOffset, parentId, afterTaskId) => {
  const drop = findRowDrop(listRows(project), rowIndex, { gapIndex, depthOffset, isFocused: false });

  expect(drop).toMatchObject({ parentId, afterTaskId });
});

test('a drop under a collapsed summary inserts the task after it', () => {
  const drop = findRowDrop(listRows(project, ['S']), 2, { gapIndex: 1, depthOffset: 0, isFocused: false });

  expect(drop).toMatchObject({ parentId: null, afterTaskId: 'S' });
});

test.each([0, 3])('a drop at gap %d stays inside a focused summary', (gapIndex) => {
  expect(findRowDrop(listRows(project, [], 'S'), 1, { gapIndex, depthOffset: -1, isFocused: true }).parentId).toBe('S');
});

test('every accepted drop gives a valid project with the same tasks', () => {
  const property = fc.property(
    fc.nat(),
    fc.nat(),
    fc.nat(),
    fc.integer({ min: -2, max: 2 }),
    (seed, from, to, depthOffset) => {
      const randomProject = buildRandomProject(seed);
      const rows = listRows(randomProject);
      fc.pre(rows.length > 0);
      const rowIndex = from % rows.length;
      const drop = findRowDrop(rows, rowIndex, { gapIndex: to % (rows.length + 1), depthOffset, isFocused: false });

      let idCount = 0;
      const createId = () => `new-${idCount++}`;

      const result = tryEdit(randomProject, () => moveTasks(randomProject, [rows[rowIndex].key], drop, createId));

      fc.pre(result.ok);
      expect(projectSchema.parse(result.project).tasks).toHaveLength(rows.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
