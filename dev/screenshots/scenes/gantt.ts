import { expect, test, type Locator } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';

import { getBar, getRow, selectZoom, tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { connectTouchScreen, getCenter } from '../../../e2e/support/touch';
import { ANIMATION_TIMEOUT_MS, captureScreen } from '../capture';
import { openFitOutProject } from '../fit-out-project';

/** A tap on a sheet that is still rising would scroll the page to reach it. */
async function tapInSheet(control: Locator): Promise<void> {
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.page().waitForTimeout(ANIMATION_TIMEOUT_MS);
  await control.tap();
}

for (const tag of ['', ' @wide']) {
  test(`zoom levels${tag}`, async ({ page }) => {
    await openFitOutProject(page);
    await captureScreen(page, 'gantt-week');
    await getRow(page, 'Electrical first fix').tap({ position: { x: 80, y: 20 } });
    await captureScreen(page, 'gantt-selected');
    await tapButton(page, 'Deselect');
    await selectZoom(page, 'Day');
    await captureScreen(page, 'gantt-day');
    await selectZoom(page, 'Month');
    await captureScreen(page, 'gantt-month');
  });
}

test('drag', async ({ page }) => {
  await openFitOutProject(page, 'gantt?taskId=Plasterboard');
  // A trial tap would scroll the clipped row to reach a bar that the chart is still panning to.
  await page.getByTestId('bar-move-target').waitFor();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const touch = await connectTouchScreen(page);
  const { x, y } = await getCenter(page.getByTestId('bar-move-target'));
  await touch.press({ x, y });
  await touch.moveTo({ x: x + 24, y });
  await captureScreen(page, 'gantt-drag');
  await touch.moveTo({ x: x - 40, y });
  await captureScreen(page, 'gantt-drag-blocked');
});

test('link', async ({ page }) => {
  await openFitOutProject(page);
  const touch = await connectTouchScreen(page);
  const { x, y } = await getCenter(getBar(page, 'Plumbing first fix'));
  await touch.press({ x, y });
  await page.getByText('Link from Plumbing first fix').waitFor();
  await touch.moveTo({ x: x + 30, y: y + 44 });
  await captureScreen(page, 'gantt-link');
});

test('view options', async ({ page }) => {
  await openFitOutProject(page);
  await tapButton(page, 'View options');
  await captureScreen(page, 'gantt-view-options');
  await tapInSheet(page.getByRole('button', { name: 'Columns' }));
  await captureScreen(page, 'gantt-columns');
  await tapButton(page, 'Done');
  await captureScreen(page, 'gantt-list-only');
  await tapButton(page, 'View options');
  await tapInSheet(page.getByRole('button', { name: 'Colour by Resource' }));
  await tapInSheet(page.getByTestId('Chart'));
  await captureScreen(page, 'gantt-chart-only');
});

test('filter, group and search', async ({ page }) => {
  await openFitOutProject(page);
  await tapButton(page, 'Filter');
  await tapInSheet(page.getByRole('button', { name: 'Incomplete' }));
  await tapInSheet(page.getByRole('button', { name: 'Choose dates' }));
  await captureScreen(page, 'gantt-filter');
  await tapButton(page, 'Group by Resource');
  await page.getByRole('button', { name: /^Show \d+/ }).tap();
  await captureScreen(page, 'gantt-grouped');
  await tapButton(page, 'Search');
  await page.getByLabel('Search tasks').fill('scaffold');
  await captureScreen(page, 'gantt-no-results');
});

test('kinds of bar', async ({ page }) => {
  const leave = { name: 'Leave', start: '2027-01-13', finish: '2027-01-15', intervals: [] };
  const calendar = { baseId: null, week: new Array<null>(7).fill(null), exceptions: [leave], externalId: null };
  const remainingWork = { days: 4, from: '2027-01-19' };
  const project = buildProject({
    name: 'Kinds of bar',
    statusDate: '2027-01-11',
    tasks: {
      'Stopped for a delivery': { durationDays: 8, percentComplete: 50, actualStart: '2027-01-04', remainingWork },
      'Its only worker is away': 7,
      'One of two is away': 7,
      'Pinned inspection': { durationDays: 3, pinnedDates: { start: '2027-01-18', finish: '2027-01-20' } },
      'Optional canopy': { durationDays: 5, isActive: false },
      'Concrete cures': { durationDays: 7, isElapsed: true, deadline: '2027-01-20' },
      Supervision: { spanKind: 'links' },
    },
    dependencies: [
      ['Concrete cures', 'Supervision', 'SS'],
      ['Pinned inspection', 'Supervision', 'FF'],
    ],
    resources: { Joiner: { calendar }, Labourer: {} },
    assignments: [
      ['Its only worker is away', 'Joiner'],
      ['One of two is away', 'Joiner'],
      ['One of two is away', 'Labourer'],
    ],
  });
  await openProject(page, project, 'gantt', '2027-01-11');
  await captureScreen(page, 'gantt-bar-kinds');
});

test('empty', async ({ page }) => {
  await openProject(page, buildProject({ name: 'Warehouse move' }), 'gantt');
  await captureScreen(page, 'gantt-empty');
});

test('link types and long names', async ({ page }) => {
  const project = buildProject({
    name: 'Link types',
    tasks: {
      'Excavate the northern retaining wall footings': 4,
      基础施工: 3,
      Бетонирование: 4,
      'Finish together': 3,
      'Night shift': 2,
      'Sign-off': 0,
      'Listed late': 2,
      'Starts first': 3,
    },
    dependencies: [
      ['Excavate the northern retaining wall footings', '基础施工', 'FS', -2],
      ['基础施工', 'Бетонирование', 'SS', 3],
      ['Бетонирование', 'Finish together', 'FF', 3],
      ['Finish together', 'Night shift', 'SF', 0],
      ['Finish together', 'Sign-off', 'FF', 2],
      ['Starts first', 'Listed late'],
      ['Listed late', 'Night shift', 'SS'],
    ],
  });
  await openProject(page, project, 'gantt', '2026-12-01');
  await captureScreen(page, 'gantt-link-types');
});

test('2,000 tasks', async ({ page }) => {
  await openProject(page, buildFiveYearProject(2000), 'gantt?taskId=Task 900');
  await expect(getRow(page, 'Task 900')).toBeInViewport();
  await captureScreen(page, 'gantt-large');
});
