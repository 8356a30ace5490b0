import { expect, test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';

import { getBar, getRow, tapButton } from './support/gantt';
import { openProject } from './support/open-app';
import { connectTouchScreen, getCenter } from './support/touch';

const PLAN = buildFiveYearProject(2000);

test('a deep link to a late row of a large plan shows its row and bar', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Task 1900');

  await expect(getRow(page, 'Task 1900')).toBeInViewport({ ratio: 1 });
  await expect(getBar(page, 'Task 1900')).toBeInViewport({ ratio: 1 });
});

test('a long plan opens on the work in progress', async ({ page }) => {
  await openProject(page, PLAN, 'gantt', '2029-07-04');

  await expect(getBar(page, 'Task 1000')).toBeInViewport();
});

test('Go to today scrolls both axes to the work in progress', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Task 1', '2029-07-04');
  await expect(getBar(page, 'Task 1')).toBeInViewport();

  await tapButton(page, 'Go to today');

  await expect(getBar(page, 'Task 1000')).toBeInViewport();
});

test('a search from a large scroll offset shows its first match', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Task 1900');
  await expect(getRow(page, 'Task 1900')).toBeInViewport();

  await tapButton(page, 'Search');
  await page.getByLabel('Search tasks').fill('task 77');

  await expect(getRow(page, 'Task 77')).toBeInViewport();
});

test('landscape shows nine rows', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getRow(page, 'Task 9')).toBeInViewport({ ratio: 1 });
});

test('landscape hides the tab bar', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('tablist')).toBeHidden();
});

test.describe('the overview strip', () => {
  const getStrip = (page: Page) => page.getByLabel(/^Plan overview/);
  /** The bars of the tasks that start in the middle year of the plan. */
  const getMiddleBar = (page: Page) => page.getByTestId(/^row-drawing-Task (9|10)\d\d$/).getByTestId(/^shape-.*task$/i);

  test('goes to the work at a tapped date', async ({ page }) => {
    await openProject(page, PLAN, 'gantt');

    await getStrip(page).tap();

    await expect(getMiddleBar(page).nth(8)).toBeInViewport();
  });

  test('scrolls the chart during a drag', async ({ page }) => {
    await openProject(page, PLAN, 'gantt');
    const center = await getCenter(getStrip(page));
    const touch = await connectTouchScreen(page);

    await touch.press({ x: 30, y: center.y });
    await touch.moveTo(center);

    await expect(getMiddleBar(page).nth(8)).toBeInViewport();
  });
});

test('a swipe down the rows pans to their bars when it ends', async ({ page }) => {
  const names = Array.from({ length: 60 }, (_value, index) => `T${index}`);
  const project = buildProject({
    tasks: Object.fromEntries(names.map((name) => [name, 20])),
    dependencies: names.slice(1).map((name, index) => [names[index], name]),
  });
  await openProject(page, project, 'gantt');
  await expect(getBar(page, 'T0')).toBeInViewport();
  const touch = await connectTouchScreen(page);

  await touch.press({ x: 80, y: 650 });
  await touch.moveTo({ x: 80, y: 250 });
  await touch.release();

  // At the plan's start no bar is before the left edge.
  await expect
    .poll(() =>
      page
        .getByTestId(/^edge-date-/)
        .filter({ hasText: '‹' })
        .count(),
    )
    .toBeGreaterThan(0);
});

test('a tap on the sticky header goes to the summary above the rows', async ({ page }) => {
  const children = Object.fromEntries(Array.from({ length: 60 }, (_value, index) => [`T${index}`, 2]));
  await openProject(page, buildProject({ tasks: { Survey: 1, Shell: { children } } }), 'gantt?taskId=T50');

  await tapButton(page, 'In Shell');
  await tapButton(page, 'Shell');

  await expect(getRow(page, 'Shell')).toBeInViewport({ ratio: 1 });
});
