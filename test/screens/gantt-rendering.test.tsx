import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';
import {
  getDateAt,
  getRow,
  getShapes,
  listRowNames,
  performGesture,
  pressRow,
  renderGantt,
  runAccessibilityAction,
  startGesture,
} from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import * as barPaths from '@/lib/gantt/bar-paths';
import * as headerTicks from '@/lib/gantt/header-ticks';
import * as rowText from '@/lib/gantt/row-text';

// The stock mock runs no animation or reaction, and these tests depend on both.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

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

test('2,000 and 20,000 tasks mount the same number of elements', async () => {
  const elementCounts = [];
  for (const taskCount of [2000, 20_000]) {
    const { unmount } = await renderGantt(buildFiveYearProject(taskCount), DAY_ZOOM);
    elementCounts.push(screen.root.findAll(({ type }) => typeof type === 'string').length);
    unmount();
  }

  expect(elementCounts[1]).toBe(elementCounts[0]);
});

test.each([
  [2000, 'portrait', { width: 390, height: 844 }],
  [20_000, 'landscape', { width: 932, height: 430 }],
])('with %d tasks over five years in %s, no Svg is too large to draw', async (taskCount, _name, window) => {
  await renderGantt(buildFiveYearProject(taskCount), { ...DAY_ZOOM, window });

  const sizes = screen.getAllByTestId('row-drawing', { includeHiddenElements: true }).map(({ props }) => props);

  expect(Math.max(...sizes.map(({ width }) => width * PIXEL_RATIO))).toBeLessThan(MAX_SVG_PIXEL_WIDTH);
  expect(Math.max(...sizes.map(({ width, height }) => 4 * width * height * PIXEL_RATIO ** 2))).toBeLessThan(
    MAX_SVG_BYTES,
  );
});

test('a link draws through the viewport when both of its ends are off screen', async () => {
  const tasks = Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`T${index}`, 2]));
  await renderGantt(buildProject({ tasks, dependencies: [['T0', 'T199']] }));

  fireEvent.scroll(screen.getByTestId('gantt-rows'), { nativeEvent: { contentOffset: { x: 0, y: 4400 } } });
  await advanceTime(500);

  expect(listRowNames().filter((name) => name === 'T0' || name === 'T199')).toEqual([]);
  expect(getShapes('T105')).toHaveProperty('criticalLink');
});

test('changing the selection renders only the two rows that change', async () => {
  const tasks = Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`T${index}`, 2]));
  await renderGantt(buildProject({ tasks }), { taskId: 'T1' });
  const listRenderedRows = recordRowRenders();

  await pressRow('T4');

  expect(listRenderedRows().sort()).toEqual(['T1', 'T4']);
});

test('a pan inside the drawn window renders nothing', async () => {
  await renderGantt(buildFiveYearProject(2000));
  const listRenderedRows = recordRowRenders();
  const getHeaderTicks = jest.spyOn(headerTicks, 'getHeaderTicks');

  await performGesture('chart-pan', { translationX: -168 });

  expect(getDateAt(21)).toBe('2027-01-25');
  expect(listRenderedRows()).toEqual([]);
  expect(getHeaderTicks).not.toHaveBeenCalled();
});

test('dragging a bar renders no row before the finger lifts', async () => {
  await renderGantt(buildFiveYearProject(2000), { taskId: 'Task 2' });
  const listRenderedRows = recordRowRenders();

  const drag = await startGesture('bar-move');
  await drag.move({ translationX: 24 });

  expect(screen.getByText(/tasks? moves?/)).toBeOnTheScreen();
  expect(listRenderedRows()).toEqual([]);
});

test('an edit renders each mounted row once, and no other', async () => {
  await renderGantt(buildFiveYearProject(2000));
  const listRenderedRows = recordRowRenders();

  await runAccessibilityAction(getRow('Task 1'), 'One day longer');

  expect(listRenderedRows().sort()).toEqual(listRowNames().sort());
  expect(listRowNames().length).toBeLessThan(40);
});

test('an edit that moves the project finish renders the touch targets of only the bar that changed', async () => {
  await renderGantt(buildProject({ tasks: { Dig: 5, Fence: 2, Paint: 2 } }));
  // The touch targets of a bar call this once in each render.
  const cutExtent = jest.spyOn(barPaths, 'cutExtent');

  await runAccessibilityAction(getRow('Dig'), 'One day longer');

  expect(cutExtent).toHaveBeenCalledTimes(1);
});

test('a drag on the rows closes the keyboard', async () => {
  await renderGantt(buildFiveYearProject(50));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  fireEvent(screen.getByTestId('gantt-rows'), 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
