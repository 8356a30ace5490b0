import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';
import {
  getDateAt,
  getRow,
  getShapes,
  HIDDEN,
  listRowNames,
  performGesture,
  pressRow,
  renderGantt,
  runAccessibilityAction,
  scrollToRow,
  startGesture,
} from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { pressControl, typeText } from '@test/support/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import * as dragImpact from '@/lib/gantt/drag-impact';
import * as fitText from '@/lib/gantt/fit-text';
import * as headerTicks from '@/lib/gantt/header-ticks';
import * as rowText from '@/lib/gantt/row-text';
import * as shapePaints from '@/lib/gantt/shape-paints';

// The stock mock runs no animation or reaction, and these tests depend on both.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest does not compile the sheet's worklets, which the real Reanimated requires.
jest.mock('@gorhom/bottom-sheet', () => ({ ...jest.requireActual('@gorhom/bottom-sheet/mock'), __esModule: true }));

const PIXEL_RATIO = 3;
/** iOS draws nothing above this width in pixels. */
const MAX_SVG_PIXEL_WIDTH = 8192;
/** Android allocates four bytes a pixel for each Svg, and crashes near 100 MiB. */
const MAX_SVG_BYTES = 4 * 1024 * 1024;
const DAY_ZOOM = { settings: { defaultZoom: 'day' } } as const;

/** A row describes itself once in each render. The returned function lists the rows that have rendered since. */
function recordRowRenders(): () => string[] {
  const describeRow = jest.spyOn(rowText, 'describeRow');
  return () => describeRow.mock.calls.map(([, node]) => node.task.name);
}

afterEach(() => jest.restoreAllMocks());

const countNativeViews = (): number => screen.root.findAll(({ type }) => typeof type === 'string').length;
const buildParallelTasks = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`T${index}`, 2]));

test('2,000 and 20,000 tasks mount the same number of native views', async () => {
  const viewCounts = [];
  for (const taskCount of [2000, 20_000]) {
    const { unmount } = await renderGantt(buildProject({ tasks: buildParallelTasks(taskCount) }), DAY_ZOOM);
    viewCounts.push(countNativeViews());
    unmount();
  }

  expect(viewCounts[1]).toBe(viewCounts[0]);
});

test('a row with a bar has six native views', async () => {
  const viewCounts = [];
  for (const taskCount of [10, 20]) {
    const { unmount } = await renderGantt(buildProject({ tasks: buildParallelTasks(taskCount) }));
    viewCounts.push(countNativeViews());
    unmount();
  }

  // The touch target, name and caption, and the Svg with its group and one path.
  expect((viewCounts[1] - viewCounts[0]) / 10).toBe(6);
});

test.each([
  ['the work in progress', { today: '2029-07-04' }, 'Task 1000'],
  ['a linked task', { taskId: 'Task 1900' }, 'Task 1900'],
])('opening on %s never renders the first row', async (_name, options, expectedRowName) => {
  const listRenderedRows = recordRowRenders();

  await renderGantt(buildFiveYearProject(2000), options);

  expect(listRenderedRows()).toContain(expectedRowName);
  expect(listRenderedRows()).not.toContain('Task 1');
});

test('a scroll renders only the rows that it mounts', async () => {
  await renderGantt(buildProject({ tasks: buildParallelTasks(200) }));
  const previousNames = listRowNames();
  const listRenderedRows = recordRowRenders();

  await scrollToRow(3);

  expect(listRenderedRows()).toHaveLength(3);
  expect(listRenderedRows()).toEqual(listRowNames().filter((name) => !previousNames.includes(name)));
});

test.each([
  [2000, 'portrait', { width: 390, height: 844 }],
  [20_000, 'landscape', { width: 932, height: 430 }],
])('with %d tasks over five years in %s, no Svg is too large to draw', async (taskCount, _name, window) => {
  await renderGantt(buildFiveYearProject(taskCount), { ...DAY_ZOOM, window });

  const sizes = screen.getAllByTestId(/^row-drawing/, HIDDEN).map(({ props }) => props);

  expect(Math.max(...sizes.map(({ width }) => width * PIXEL_RATIO))).toBeLessThan(MAX_SVG_PIXEL_WIDTH);
  expect(Math.max(...sizes.map(({ width, height }) => 4 * width * height * PIXEL_RATIO ** 2))).toBeLessThan(
    MAX_SVG_BYTES,
  );
});

describe('a link between rows 200 apart', () => {
  const project = buildProject({ tasks: buildParallelTasks(200), dependencies: [['T0', 'T199']] });

  test('is not drawn through the rows between them', async () => {
    await renderGantt(project);

    await scrollToRow(100);

    expect(Object.keys(getShapes('T105'))).toEqual(['task']);
  });

  test('is drawn with "Links: All"', async () => {
    await renderGantt(project);
    await pressControl('View options');
    await pressControl('Links: All');
    await pressControl('Close sheet');

    await scrollToRow(100);

    expect(getShapes('T105')).toHaveProperty('criticalLink');
  });

  test('is drawn for the selected task', async () => {
    await renderGantt(project, { taskId: 'T0' });

    await scrollToRow(100);

    expect(getShapes('T105')).toHaveProperty('selectedLink');
  });
});

test('changing the selection renders only the two rows that change', async () => {
  await renderGantt(buildProject({ tasks: buildParallelTasks(200) }), { taskId: 'T1' });
  const listRenderedRows = recordRowRenders();

  await pressRow('T4');

  expect(listRenderedRows().sort()).toEqual(['T1', 'T4']);
});

test('a pan inside the drawn window renders no row and no header', async () => {
  await renderGantt(buildFiveYearProject(2000));
  const listRenderedRows = recordRowRenders();
  const getHeaderTicks = jest.spyOn(headerTicks, 'getHeaderTicks');

  await performGesture('chart-pan', { translationX: -168 });

  expect(getDateAt(21)).toBe('2027-01-25');
  expect(listRenderedRows()).toEqual([]);
  expect(getHeaderTicks).not.toHaveBeenCalled();
});

test('a pan beyond the drawn window renders only the header', async () => {
  await renderGantt(buildFiveYearProject(2000));
  const listRenderedRows = recordRowRenders();
  const getHeaderTicks = jest.spyOn(headerTicks, 'getHeaderTicks');

  await performGesture('chart-pan', { translationX: -600 });

  expect(getHeaderTicks).toHaveBeenCalled();
  expect(listRenderedRows()).toEqual([]);
});

test('dragging a bar renders no row before the release', async () => {
  await renderGantt(buildFiveYearProject(2000), { taskId: 'Task 2' });
  const listRenderedRows = recordRowRenders();

  const drag = await startGesture('bar-move');
  await drag.move({ translationX: 24 });

  expect(screen.getByText(/tasks? moves?/)).toBeOnTheScreen();
  expect(listRenderedRows()).toEqual([]);
});

test('releasing a dragged bar renders its row', async () => {
  await renderGantt(buildFiveYearProject(2000), { taskId: 'Task 2' });
  const listRenderedRows = recordRowRenders();

  const drag = await startGesture('bar-move');
  await drag.move({ translationX: 24 });

  await drag.release();
  await advanceTime();

  expect(listRenderedRows()).toContain('Task 2');
});

test('an edit renders exactly the mounted rows, once each', async () => {
  await renderGantt(buildFiveYearProject(2000));
  const listRenderedRows = recordRowRenders();

  await runAccessibilityAction(getRow('Task 1'), 'One day longer');

  expect(listRenderedRows().sort()).toEqual(listRowNames().sort());
  expect(listRowNames().length).toBeLessThan(40);
});

test('an edit repaints only the bar that changed', async () => {
  await renderGantt(buildProject({ tasks: { Dig: 5, Fence: 2, Paint: 2 } }));
  // A drawing calls this once for each shape in each render.
  const getShapePaint = jest.spyOn(shapePaints, 'getShapePaint');

  await runAccessibilityAction(getRow('Dig'), 'One day longer');

  expect(getShapePaint.mock.calls.map(([kind]) => kind)).toEqual(['criticalTask']);
});

test('an edit renders only the name that changed', async () => {
  const app = await renderGantt(buildProject({ tasks: { Dig: 5, Fence: 2, Paint: 2 } }));
  // A name calls this once in each render.
  const shortenMiddle = jest.spyOn(fitText, 'shortenMiddle');

  await act(async () => {
    app.stores.openProject.getState().applyEdit('rename Fence', (project) => ({
      ...project,
      tasks: project.tasks.map((task) => (task.id === 'Fence' ? { ...task, name: 'Wall' } : task)),
    }));
  });

  expect(shortenMiddle.mock.calls.map(([name]) => name)).toEqual(['Wall']);
});

test('a drag on the rows closes the keyboard', async () => {
  await renderGantt(buildFiveYearProject(50));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  fireEvent(screen.getByTestId('gantt-rows'), 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a search after a scroll renders only the first matching rows, once each', async () => {
  await renderGantt(buildProject({ tasks: buildParallelTasks(400) }));
  await scrollToRow(50);
  await pressControl('Search');
  const listRenderedRows = recordRowRenders();

  await typeText('Search tasks', 'T3');

  expect(listRowNames()[0]).toBe('T3');
  expect(listRenderedRows()).toEqual(listRowNames());
});

test('the first key of a search renders no row', async () => {
  await renderGantt(buildProject({ tasks: buildParallelTasks(40) }));
  await pressControl('Search');
  const listRenderedRows = recordRowRenders();

  await typeText('Search tasks', '3');

  expect(listRenderedRows()).toEqual([]);
});

test('releasing a bar calculates no further drag impact', async () => {
  await renderGantt(buildProject({ tasks: { Dig: 5 } }), { taskId: 'Dig' });
  const drag = await startGesture('bar-move');
  await drag.move({ translationX: 24 });
  const getDragImpact = jest.spyOn(dragImpact, 'getDragImpact');

  await drag.release();
  await advanceTime();

  expect(getDragImpact).not.toHaveBeenCalled();
});

test('closing an editor keeps a selection made after the route selected another task', async () => {
  await renderGantt(buildProject({ tasks: { Dig: 5, Fence: 2 } }), { taskId: 'Dig' });
  await pressRow('Fence');
  await pressControl('Edit Fence');

  await pressControl('Close');

  expect(getRow('Fence')).toBeSelected();
});
