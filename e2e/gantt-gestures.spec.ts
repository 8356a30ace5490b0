import { expect, test, type Locator, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';

import { DAY_WIDTHS } from '@/lib/gantt/time-scale';

import { getBar, getRow, selectZoom, tapButton } from './support/gantt';
import { openProject } from './support/open-app';
import { connectTouchScreen, getCenter, type Point } from './support/touch';

const PLAN = buildProject({ tasks: { Dig: 3, Pour: 2, Fence: 4, Garden: 90 }, dependencies: [['Dig', 'Pour']] });
const LIST_WIDTH = 164;
/** A drag counts from the point at which it is recognized, a few points after the touch. */
const ACTIVATION_DISTANCE = 10;

async function dragBy(page: Page, start: Point, offset: Point, { isHeld = false } = {}) {
  const touch = await connectTouchScreen(page);
  await touch.press(start);
  await touch.moveTo({ x: start.x + offset.x, y: start.y + offset.y });
  if (!isHeld) await touch.release();
  return touch;
}

async function selectAtDayZoom(page: Page, taskName: string): Promise<void> {
  await selectZoom(page, 'Day');
  await getRow(page, taskName).tap({ position: { x: 80, y: 20 } });
  // A trial tap waits until the target has stopped moving.
  await page.getByTestId('bar-move-target').tap({ trial: true });
}

async function getBottom(locator: Locator): Promise<number> {
  const { y, height } = (await locator.boundingBox())!;
  return y + height;
}

const getLeft = async (locator: Locator) => (await locator.boundingBox())!.x;
const getDragOffset = (dayCount: number) => ({
  x: dayCount * DAY_WIDTHS.day + Math.sign(dayCount) * ACTIVATION_DISTANCE,
  y: 0,
});

test('a horizontal pan moves the bars and not the tasks', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  const bar = getBar(page, 'Fence');
  const left = await getLeft(bar);

  await dragBy(page, await getCenter(bar), { x: -120, y: 0 }, { isHeld: true });

  await expect.poll(() => getLeft(bar)).toBeLessThan(left - 80);
  await expect(getRow(page, 'Fence')).toContainText('4–7 Jan');
});

test('a pan that starts on empty space moves the bars', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  const left = await getLeft(getBar(page, 'Fence'));

  await dragBy(page, { x: 340, y: 600 }, { x: -120, y: 0 });

  await expect.poll(() => getLeft(getBar(page, 'Fence'))).toBeLessThan(left - 80);
});

test('a vertical swipe that starts on a bar scrolls both panes', async ({ page }) => {
  await openProject(page, buildFiveYearProject(2000), 'gantt');

  await dragBy(page, await getCenter(getBar(page, 'Task 12')), { x: 0, y: -400 });

  await expect(getRow(page, 'Task 1')).not.toBeInViewport();
  await expect(getRow(page, 'Task 22')).toBeAttached();
});

test('a pinch zooms in around the date between the fingers', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  const bar = getBar(page, 'Pour');
  const x = await getLeft(bar);
  const touch = await connectTouchScreen(page);

  await touch.press({ x: x - 30, y: 450 }, { x: x + 30, y: 450 });
  await touch.moveTo({ x: x - 90, y: 450 }, { x: x + 90, y: 450 });
  await touch.release();

  await expect(page.getByText('F 8', { exact: true })).toBeVisible();
  await expect.poll(async () => Math.abs((await getLeft(bar)) - x)).toBeLessThan(DAY_WIDTHS.day / 2);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('dragging a bar from Monday 11 January by one day starts it on Tuesday', async ({ page }) => {
    const tasks = { Dig: { durationDays: 3, constraintType: 'SNET', constraintDate: '2027-01-11' } } as const;
    await openProject(page, buildProject({ tasks }), 'gantt');
    await selectAtDayZoom(page, 'Dig');

    await dragBy(page, await getCenter(page.getByTestId('bar-move-target')), getDragOffset(1));

    await expect(getRow(page, 'Dig')).toContainText('12–14 Jan');
  });

  test('three days from a Friday cover five columns across the clock change', async ({ page }) => {
    await openProject(page, buildProject({ start: '2027-03-12', tasks: { Dig: 3 } }), 'gantt');

    await selectZoom(page, 'Day');

    const getColumnCount = async () => (await getBar(page, 'Dig').boundingBox())!.width / DAY_WIDTHS.day;
    await expect.poll(getColumnCount).toBeCloseTo(5, 0);
  });
});

test('a drag shows its impact before the release', async ({ page }) => {
  await openProject(page, buildProject({ tasks: { Dig: 2, Pour: 1 }, dependencies: [['Dig', 'Pour']] }), 'gantt');
  await selectAtDayZoom(page, 'Dig');

  await dragBy(page, await getCenter(page.getByTestId('bar-move-target')), getDragOffset(2), { isHeld: true });

  await expect(page.getByText('Project finishes 2 days later')).toBeVisible();
  await expect(page.getByText(/2 tasks move/)).toBeVisible();
});

test('a drag held at the edge scrolls to later dates', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  await selectAtDayZoom(page, 'Dig');
  const start = await getCenter(page.getByTestId('bar-move-target'));

  const touch = await dragBy(page, start, { x: 380 - start.x, y: 0 }, { isHeld: true });
  await expect.poll(() => getLeft(getBar(page, 'Fence'))).toBeLessThan(0);
  await touch.release();

  await expect(page.getByText(/^Moved Dig to/)).toBeVisible();
  await expect(getRow(page, 'Dig')).not.toHaveAccessibleName(/3 days, \w+,? [4-8] January/);
});

test('dragging the end of a bar changes its duration', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  await selectAtDayZoom(page, 'Dig');

  await dragBy(page, await getCenter(page.getByTestId('bar-resize-target')), getDragOffset(1));

  await expect(getRow(page, 'Dig')).toContainText('4d · 4–7 Jan');
});

test.describe('a long press on a bar', () => {
  async function pressAndHold(page: Page, taskName: string) {
    const touch = await connectTouchScreen(page);
    await touch.press(await getCenter(getBar(page, taskName)));
    await page.getByText(`Link from ${taskName}`).waitFor();
    return touch;
  }

  test('links it to the row on which the drag ends', async ({ page }) => {
    await openProject(page, PLAN, 'gantt');
    const touch = await pressAndHold(page, 'Pour');

    await touch.moveTo(await getCenter(getBar(page, 'Fence')));
    await touch.release();

    await expect(getRow(page, 'Fence')).toContainText('11–14 Jan');
  });

  test('links it to the row that is tapped after the release', async ({ page }) => {
    await openProject(page, PLAN, 'gantt');
    const touch = await pressAndHold(page, 'Pour');

    await touch.release();
    await getRow(page, 'Fence').tap();

    await expect(getRow(page, 'Fence')).toContainText('11–14 Jan');
  });
});

test('dragging the divider to the right shows columns', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');

  await dragBy(page, await getCenter(page.getByLabel(/^Divider/)), { x: 200, y: 0 });

  await expect(page.getByText('Days', { exact: true })).toBeVisible();
});

test('the date of a bar out of view jumps to it', async ({ page }) => {
  await openProject(page, buildProject({ tasks: { Dig: 90, Pour: 2 }, dependencies: [['Dig', 'Pour']] }), 'gantt');

  await page.getByTestId('edge-date-Pour').tap();

  await expect(getBar(page, 'Pour')).toBeInViewport();
  expect(await getLeft(getBar(page, 'Pour'))).toBeGreaterThan(LIST_WIDTH);
});

test('selecting a row at the bottom scrolls it above the action card', async ({ page }) => {
  await openProject(page, buildFiveYearProject(2000), 'gantt');
  const row = getRow(page, 'Task 13');

  await row.tap({ position: { x: 80, y: 20 } });

  const cardTop = (await page.getByRole('button', { name: 'Edit Task 13' }).boundingBox())!.y;
  await expect.poll(() => getBottom(row)).toBeLessThanOrEqual(cardTop);
});

test('the toast about an edit leaves the edited row uncovered', async ({ page }) => {
  await openProject(page, buildFiveYearProject(2000), 'gantt');
  await getRow(page, 'Task 13').tap({ position: { x: 80, y: 20 } });

  await tapButton(page, 'More');
  await tapButton(page, 'Duplicate');

  await expect(page.getByRole('button', { name: 'Edit Task 13 copy' })).toBeVisible();
  const toastTop = (await page.getByTestId('toast').boundingBox())!.y;
  await expect.poll(() => getBottom(getRow(page, 'Task 13 copy'))).toBeLessThanOrEqual(toastTop);
});
