import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';
import {
  getDateAt,
  getRow,
  HIDDEN,
  LIST_WIDTH,
  listRowNames,
  performGesture,
  pressRow,
  renderGantt,
  runAccessibilityAction,
  scrollToRow,
  startGesture,
} from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { pickDate, pressControl, selectSegment } from '@test/support/user-actions';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { DAY_WIDTHS } from '@/lib/gantt/time-scale';

// The stock mock runs no animation or reaction, and these tests depend on both.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest does not compile the sheet's worklets, which the real Reanimated requires.
jest.mock('@gorhom/bottom-sheet', () => ({ ...jest.requireActual('@gorhom/bottom-sheet/mock'), __esModule: true }));

const PROJECT = buildProject({
  tasks: { Design: 60, Build: 120, Launch: 2 },
  dependencies: [
    ['Design', 'Build'],
    ['Build', 'Launch'],
  ],
});
/** The x in the chart of the first day of a bar that was scrolled to, and of the reference date. */
const START_X = 21;
const REFERENCE_X = 75;

describe('the chart opens', () => {
  test('at today', async () => {
    await renderGantt(PROJECT, { today: '2027-05-12' });

    expect(getDateAt(REFERENCE_X)).toBe('2027-05-12');
  });

  test('at the status date when there is one', async () => {
    await renderGantt({ ...PROJECT, statusDate: '2027-04-07', isStatusDateApplied: false });

    expect(getDateAt(REFERENCE_X)).toBe('2027-04-07');
  });

  test('at the project start when today is outside the plan', async () => {
    await renderGantt(PROJECT, { today: '2029-01-01' });

    expect(getDateAt(START_X)).toBe('2027-01-04');
  });
});

describe('a pan', () => {
  test('scrolls the dates by its translation', async () => {
    await renderGantt(PROJECT);

    await performGesture('chart-pan', { translationX: -14 * DAY_WIDTHS.week });

    expect(getDateAt(START_X)).toBe('2027-01-18');
  });

  test('continues with momentum after a fling', async () => {
    await renderGantt(PROJECT);

    const pan = await startGesture('chart-pan');
    await pan.release({ velocityX: -2000 });
    await advanceTime(2000);

    expect(getDateAt(START_X) > '2027-01-18').toBe(true);
  });

  test('stops at the end of the plan', async () => {
    await renderGantt(PROJECT);

    await performGesture('chart-pan', { translationX: -50_000 });

    expect(getDateAt(START_X - 2)).toBe('2027-09-14');
  });

  test('draws the months that it reaches', async () => {
    await renderGantt(PROJECT);

    await performGesture('chart-pan', { translationX: -200 * DAY_WIDTHS.week });

    expect(screen.getByText('July 2027')).toBeOnTheScreen();
  });

  test('has a screen-reader action', async () => {
    await renderGantt(PROJECT);

    await runAccessibilityAction(screen.getByLabelText(/^Timeline/), 'Show later dates');

    expect(getDateAt(START_X)).toBe('2027-02-01');
  });
});

describe('zoom', () => {
  test.each([
    ['apart', 1.5, 'day'],
    ['together', 0.6, 'month'],
  ] as const)('follows a pinch %s and keeps the date between the fingers', async (_name, scale, zoom) => {
    const app = await renderGantt(PROJECT, { today: '2027-05-12' });
    const focalDate = getDateAt(150);

    await performGesture('chart-pinch', { scale, focalX: LIST_WIDTH + 150 });

    expect(app.stores.openProject.getState().view.zoom).toBe(zoom);
    expect(getDateAt(150, DAY_WIDTHS[zoom])).toBe(focalDate);
  });

  test('is remembered after a restart', async () => {
    const { services, stores, unmount } = await renderGantt(PROJECT);
    await selectSegment('Zoom', 'Month');
    await stores.flushSaves();
    unmount();

    await renderGantt(PROJECT, { services });

    expect(screen.getByText('Feb')).toBeOnTheScreen();
  });

  test('fits the whole project', async () => {
    await renderGantt(PROJECT, { window: { width: 500 } });

    await pressControl('View options');
    await pressControl('Fit the project');

    // The plan's 254 days fill the 333-point chart, less 20 points at each side.
    const dayWidth = 293 / 254;
    expect(getDateAt(20.1, dayWidth)).toBe('2027-01-04');
    expect(getDateAt(312.9, dayWidth)).toBe('2027-09-14');
  });
});

test('Go to today returns from anywhere', async () => {
  await renderGantt(PROJECT, { today: '2027-02-10' });
  await performGesture('chart-pan', { translationX: -1000 });

  await pressControl('Go to today');

  expect(getDateAt(REFERENCE_X)).toBe('2027-02-10');
});

test('the date of a bar out of view jumps to its bar without selecting it', async () => {
  await renderGantt(PROJECT);

  fireEvent.press(screen.getByText(/^(29 Mar|Mar 29) ›$/, HIDDEN));
  await advanceTime();

  expect(getDateAt(START_X)).toBe('2027-03-29');
  expect(getRow('Build')).not.toBeSelected();
});

test('selecting a row brings its bar into view', async () => {
  await renderGantt(PROJECT);

  await pressRow('Launch');

  expect(getDateAt(180)).toBe('2027-09-14');
});

describe('the divider', () => {
  test('dragged to the right shows columns', async () => {
    await renderGantt(PROJECT);

    await performGesture('divider-pan', { translationX: 200 });

    expect(screen.getByText('Days', HIDDEN)).toBeOnTheScreen();
  });

  test('dragged to the left puts names beside the bars', async () => {
    await renderGantt(PROJECT);

    await performGesture('divider-pan', { translationX: -150 });

    expect(within(getRow('Design')).getByTestId('bar-name')).toHaveTextContent('Design');
  });

  test('has a screen-reader action', async () => {
    await renderGantt(PROJECT);

    await runAccessibilityAction(screen.getByLabelText(/^Divider/), 'More list');

    expect(screen.getByLabelText(/^Divider/)).toHaveAccessibilityValue({ text: 'List only' });
  });
});

describe('in a five-year plan', () => {
  const project = buildFiveYearProject(2000);
  /** The middle of the overview strip's track, at which Task 1000 starts. */
  const MIDDLE_X = 137;
  /** A third of the chart, which is narrower beside dates that have a year. */
  const DATE_X = 65;

  test('a drag on the overview strip moves the dates and the rows', async () => {
    await renderGantt(project);

    await performGesture('overview-pan', { x: MIDDLE_X });

    expect(getDateAt(DATE_X)).toMatch(/^2029-07/);
    expect(listRowNames()).toContain('Task 1000');
  });

  test('the overview strip has a screen-reader action', async () => {
    await renderGantt(project);

    await runAccessibilityAction(screen.getByLabelText(/^Plan overview/), 'Go to later work');

    expect(listRowNames()).toContain('Task 210');
  });

  test('Go to date is the button for the overview strip', async () => {
    await renderGantt(project);
    await pressControl('View options');

    await pickDate('Go to date', '2029-07-04');

    expect(getDateAt(DATE_X)).toBe('2029-07-04');
    expect(listRowNames()).toContain('Task 1000');
  });

  test('the project finish goes to the last work', async () => {
    await renderGantt(project);

    await pressControl(/^Go to the project finish/);

    expect(listRowNames()).toContain('Task 2000');
  });

  test('a scroll that ends with no bar in view pans to the bars', async () => {
    await renderGantt(project);

    await scrollToRow(1000);

    expect(getDateAt(START_X)).toMatch(/^2029-07/);
  });

  test('a scroll that ends with a bar in view keeps the dates', async () => {
    await renderGantt(project);

    await scrollToRow(10);

    expect(getDateAt(START_X)).toBe('2027-01-04');
  });

  test('the chart does not pan until the touch on the rows ends', async () => {
    await renderGantt(project);
    fireEvent(screen.getByTestId('gantt-rows'), 'scrollBeginDrag');

    await scrollToRow(1000);

    expect(getDateAt(START_X)).toBe('2027-01-04');
  });
});

test('the overview strip gives the finish against the baseline', async () => {
  const tasks = [{ taskId: 'Dig', start: '2027-01-04', finish: '2027-01-05', durationDays: 2, cost: 0 }];

  await renderGantt(buildProject({ tasks: { Dig: 5 }, baseline: { tasks } }));

  expect(screen.getByLabelText(/^Go to the project finish, .*2027, 3 days late$/)).toBeOnTheScreen();
});
