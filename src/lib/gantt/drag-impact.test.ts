import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { createDisplayFormat } from '../text/display-format';
import { getDragTarget, type BarDrag } from './bar-drag';
import { getDragImpact } from './drag-impact';

const FORMAT = createDisplayFormat('en-US', '2027-01-04');
const CHAIN: ProjectSpec = { tasks: { A: 3, B: 2, C: 1 }, dependencies: [['A', 'B']] };

function getImpact(drag: BarDrag, spec: ProjectSpec = CHAIN) {
  return getDragImpact(buildProject(spec), drag, FORMAT);
}

test.each([
  [1, '2027-01-05'],
  [5, '2027-01-08'],
  [6, '2027-01-11'],
  [-2, '2027-01-01'],
])('a move of %d days from Monday snaps to %s', (dayDelta, date) => {
  expect(getDragTarget(buildProject(CHAIN), { taskId: 'A', kind: 'move', dayDelta })).toEqual({ kind: 'move', date });
});

test('a move that snaps back to the start requests no change', () => {
  expect(getDragTarget(buildProject(CHAIN), { taskId: 'A', kind: 'move', dayDelta: -1 })).toBeNull();
});

test.each([
  [1, 4],
  [5, 6],
  [-30, 1],
])('moving the end of a 3-day task by %d days makes it %d working days', (dayDelta, durationDays) => {
  const target = getDragTarget(buildProject(CHAIN), { taskId: 'A', kind: 'resize', dayDelta });

  expect(target).toEqual({ kind: 'resize', durationDays });
});

test('a critical move gives the new date, the tasks that move and the delay', () => {
  expect(getImpact({ taskId: 'A', kind: 'move', dayDelta: 2 })).toMatchObject({
    outcome: 'later',
    barLabel: 'Wed, Jan 6',
    title: 'Project finishes 2 days later',
    detail: 'Tue, Jan 12 · 2 tasks move',
  });
});

test('a move within the float keeps the finish', () => {
  expect(getImpact({ taskId: 'C', kind: 'move', dayDelta: 2 })).toMatchObject({
    outcome: 'unchanged',
    detail: 'Fri, Jan 8 · 1 task moves',
  });
});

test('a shorter critical task moves the finish earlier', () => {
  expect(getImpact({ taskId: 'A', kind: 'resize', dayDelta: -1 })).toMatchObject({
    barLabel: '2d · ends Tue, Jan 5',
    title: 'Project finishes 1 day earlier',
  });
});

test('a move before a predecessor names it', () => {
  expect(getImpact({ taskId: 'B', kind: 'move', dayDelta: -2 })).toMatchObject({
    outcome: 'blocked',
    detail: expect.stringContaining('Waits for A'),
  });
});

test('the note on a move of started work reports the actual start', () => {
  const tasks = { A: { durationDays: 3, percentComplete: 10, actualStart: '2027-01-04' } };

  expect(getImpact({ taskId: 'A', kind: 'move', dayDelta: 1 }, { tasks }).title).toBe('A has already started');
});

test('a move names the constraint that it replaces', () => {
  const tasks = { A: { constraintType: 'MSO', constraintDate: '2027-01-05' } } as const;

  expect(getImpact({ taskId: 'A', kind: 'move', dayDelta: 1 }, { tasks }).detail).toContain('Must start on');
});

test('a move that a predecessor limits reports the resulting date', () => {
  const tasks = { A: 3, B: { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-01-11' } } as const;

  expect(getImpact({ taskId: 'B', kind: 'move', dayDelta: -6 }, { ...CHAIN, tasks })).toMatchObject({
    barLabel: 'Thu, Jan 7',
    title: 'Project finishes 2 days earlier',
    detail: 'Fri, Jan 8 · 1 task moves · Waits for A, which ends Wed, Jan 6',
  });
});

test('a milestone that moves by one day counts as moved', () => {
  const spec: ProjectSpec = { tasks: { A: 2, M: 0, C: 5 }, dependencies: [['A', 'M']] };

  expect(getImpact({ taskId: 'M', kind: 'move', dayDelta: 1 }, spec).detail).toBe('Fri, Jan 8 · 1 task moves');
});

test('a duration of an hour is labelled in hours', () => {
  expect(getImpact({ taskId: 'A', kind: 'resize', dayDelta: 0 }, { tasks: { A: 0.125 } }).barLabel).toMatch(/^1h /);
});
