import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';
import { performGesture, renderGantt, ROW_HEIGHT, startGesture } from '@test/support/gantt';
import { answerDialog } from '@test/support/user-actions';

// The stock mock keeps no shared value between renders, and the drag depends on one.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const TASKS = { Shell: { children: { Walls: 3, Roof: 2 } }, Paint: 2, Fence: 15 };
const PLAN = buildProject({ tasks: TASKS });

describe('dragging a row', () => {
  const PRESS_ON_PAINT = { absoluteX: 60, absoluteY: 300, y: 3.5 * ROW_HEIGHT };
  const MOVE_ABOVE_ROOF = { absoluteY: 300 - 1.5 * ROW_HEIGHT };
  const MOVE_ABOVE_WALLS = { absoluteY: 300 - 2.5 * ROW_HEIGHT };

  test('moves its task into the phase under the pointer', async () => {
    const app = await renderGantt(PLAN);

    await performGesture('row-drag', MOVE_ABOVE_ROOF, PRESS_ON_PAINT);

    expect(getOutlineLines(app.getProject())).toEqual(['Shell', '  Walls', '  Paint', '  Roof', 'Fence']);
  });

  test('names the position before the release', async () => {
    await renderGantt(PLAN);
    const gesture = await startGesture('row-drag', PRESS_ON_PAINT);

    await gesture.move(MOVE_ABOVE_ROOF);

    expect(screen.getByText('In Shell')).toBeOnTheScreen();
    expect(screen.getByText('After Walls')).toBeOnTheScreen();
  });

  test('does not start in the chart pane', async () => {
    const app = await renderGantt(PLAN);

    await performGesture('row-drag', MOVE_ABOVE_ROOF, { ...PRESS_ON_PAINT, absoluteX: 270 });

    expect(app.getProject().tasks).toEqual(PLAN.tasks);
  });

  test('changes nothing when the system cancels it', async () => {
    const app = await renderGantt(PLAN);
    const gesture = await startGesture('row-drag', PRESS_ON_PAINT);
    await gesture.move(MOVE_ABOVE_ROOF);

    await gesture.cancel();

    expect(app.getProject().tasks).toEqual(PLAN.tasks);
  });

  test('into the phase that it followed links it to the task above', async () => {
    const app = await renderGantt(buildProject({ tasks: TASKS, dependencies: [['Shell', 'Paint']] }));

    await performGesture('row-drag', MOVE_ABOVE_ROOF, PRESS_ON_PAINT);

    expect(getLinkLines(app.getProject())).toEqual(['Walls FS Paint']);
  });

  test('to the start of that phase asks before it removes the link', async () => {
    const app = await renderGantt(buildProject({ tasks: TASKS, dependencies: [['Shell', 'Paint']] }));
    await performGesture('row-drag', MOVE_ABOVE_WALLS, PRESS_ON_PAINT);
    expect(getLinkLines(app.getProject())).toEqual(['Shell FS Paint']);

    await answerDialog('Move');

    expect(getLinkLines(app.getProject())).toEqual([]);
  });
});
