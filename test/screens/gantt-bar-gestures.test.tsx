import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import {
  getRow,
  performGesture,
  pressRow,
  renderGantt,
  ROW_HEIGHT,
  runAccessibilityAction,
  startGesture,
} from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

import { DAY_WIDTHS } from '@/lib/gantt/time-scale';

// The stock mock runs no animation or reaction, and these tests depend on both.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const DAY = DAY_WIDTHS.week;
const PLAN: ProjectSpec = { tasks: { Dig: 3, Pour: 2, Fence: 1 }, dependencies: [['Dig', 'Pour']] };
const renderSelected = (taskId: string, spec = PLAN) => renderGantt(buildProject(spec), { taskId });

describe('dragging the selected bar', () => {
  test('by one day from Monday 11 January sets it to start no earlier than Tuesday', async () => {
    const tasks = { Dig: { constraintType: 'SNET', constraintDate: '2027-01-11' } } as const;
    const app = await renderSelected('Dig', { tasks });

    await performGesture('bar-move', { translationX: DAY });

    expect(app.getProject().tasks[0]).toMatchObject({ constraintType: 'SNET', constraintDate: '2027-01-12' });
  });

  test('onto a Sunday snaps to Monday', async () => {
    const app = await renderSelected('Dig');

    await performGesture('bar-move', { translationX: 6 * DAY });

    expect(app.getProject().tasks[0].constraintDate).toBe('2027-01-11');
  });

  test('shows the impact before the release', async () => {
    const app = await renderSelected('Dig');

    const drag = await startGesture('bar-move');
    await drag.move({ translationX: 2 * DAY });

    expect(screen.getByText(/^Wed,? (6 Jan|Jan 6)$/)).toBeOnTheScreen();
    expect(screen.getByText('Project finishes 2 days later')).toBeOnTheScreen();
    expect(screen.getByText(/2 tasks move/)).toBeOnTheScreen();
    expect(app.stores.openProject.getState().undoLabel).toBeNull();
  });

  test('hides the toast of the previous drag, which would contradict its note', async () => {
    await renderSelected('Dig');
    await performGesture('bar-move', { translationX: 2 * DAY });
    expect(screen.getByText(/^Moved Dig/)).toBeOnTheScreen();

    const drag = await startGesture('bar-move');
    await drag.move({ translationX: -DAY });

    expect(screen.queryByText(/^Moved Dig/)).toBeNull();
  });

  test('scrolls while the pointer is at the edge', async () => {
    const app = await renderSelected('Dig');

    const drag = await startGesture('bar-move');
    await drag.move({ translationX: 14 * DAY, absoluteX: 385 });
    await advanceTime(1000);
    await drag.release();

    expect(app.getProject().tasks[0].constraintDate! > '2027-02-05').toBe(true);
  });

  test('changes nothing when the system cancels the touch', async () => {
    const app = await renderSelected('Dig');

    const drag = await startGesture('bar-move');
    await drag.move({ translationX: 2 * DAY });
    await drag.cancel();

    expect(app.stores.openProject.getState().undoLabel).toBeNull();
  });

  test('before its predecessor is refused with the reason', async () => {
    const app = await renderSelected('Pour');

    await performGesture('bar-move', { translationX: -2 * DAY });

    expect(screen.getByText(/Waits for Dig/)).toBeOnTheScreen();
    expect(app.getProject().tasks[1].constraintType).toBe('ASAP');
  });

  test('of started work is refused with the reason', async () => {
    await renderSelected('Dig', {
      tasks: { Dig: { durationDays: 3, percentComplete: 10, actualStart: '2027-01-04' } },
    });

    await performGesture('bar-move', { translationX: 2 * DAY });

    expect(screen.getByText('Dig has already started')).toBeOnTheScreen();
  });

  test('is one named undo step', async () => {
    const app = await renderSelected('Dig');
    await performGesture('bar-move', { translationX: DAY });

    await pressControl('Undo move Dig');

    expect(getDates(app.getProject(), 'Dig')[0]).toBe('2027-01-04');
  });

  test('by its end changes the duration in working days', async () => {
    const app = await renderSelected('Dig');

    await performGesture('bar-resize', { translationX: 5 * DAY });

    expect(app.getProject().tasks[0].durationDays).toBe(6);
  });
});

test('no bar can be dragged until one is selected', async () => {
  await renderGantt(buildProject(PLAN));

  expect(screen.queryByTestId('bar-move-target')).toBeNull();
});

test('a milestone has no end handle', async () => {
  await renderSelected('Keys', { tasks: { Keys: 0 } });

  expect(screen.queryByTestId('bar-resize-target')).toBeNull();
});

describe('a long press on a bar', () => {
  const FENCE_TO_POUR = { predecessorId: 'Fence', successorId: 'Pour', type: 'FS' };

  test('links it to the row on which the drag ends', async () => {
    const app = await renderGantt(buildProject(PLAN));

    await performGesture('bar-link', { translationY: -ROW_HEIGHT }, { y: 2.5 * ROW_HEIGHT });

    expect(app.getProject().dependencies[1]).toMatchObject(FENCE_TO_POUR);
  });

  test('links it to the row that is tapped after the release', async () => {
    const app = await renderGantt(buildProject(PLAN));

    await performGesture('bar-link', {}, { y: 2.5 * ROW_HEIGHT });
    await pressRow('Pour');

    expect(app.getProject().dependencies[1]).toMatchObject(FENCE_TO_POUR);
  });

  test('refuses a loop and waits for another row', async () => {
    await renderGantt(buildProject(PLAN));

    await performGesture('bar-link', { translationY: -ROW_HEIGHT }, { y: 1.5 * ROW_HEIGHT });

    expect(screen.getByText('This link would create a loop')).toBeOnTheScreen();
    expect(screen.getByText('Link from Pour')).toBeOnTheScreen();
  });

  test('links nothing after Cancel', async () => {
    const app = await renderGantt(buildProject(PLAN));
    await performGesture('bar-link', {}, { y: 2.5 * ROW_HEIGHT });

    await pressControl('Cancel');
    await pressRow('Pour');

    expect(app.getProject().dependencies).toHaveLength(1);
  });
});

describe('a screen reader', () => {
  test.each([
    ['Start one day later', ['2027-01-05', '2027-01-07']],
    ['One day longer', ['2027-01-04', '2027-01-07']],
    ['One day shorter', ['2027-01-04', '2027-01-05']],
  ])('has the action "%s"', async (label, expectedDates) => {
    const app = await renderGantt(buildProject(PLAN));

    await runAccessibilityAction(getRow('Dig'), label);

    expect(getDates(app.getProject(), 'Dig')).toEqual(expectedDates);
  });

  test('can start a link', async () => {
    const app = await renderGantt(buildProject(PLAN));

    await runAccessibilityAction(getRow('Pour'), 'Link to another task');
    await pressRow('Fence');

    expect(app.getProject().dependencies[1]).toMatchObject({ predecessorId: 'Pour', successorId: 'Fence' });
  });
});
