import { expect, test } from '@playwright/test';
import { buildFiveYearProject } from '@test/builders/gantt-projects';

import { getBar, getRow, tapButton } from './support/gantt';
import { openProject } from './support/open-app';

const PLAN = buildFiveYearProject(2000);

test('a link to a task far down a large plan shows its row and bar', async ({ page }) => {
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

test('a search from far down the list shows its first match', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Task 1900');
  await expect(getRow(page, 'Task 1900')).toBeInViewport();

  await tapButton(page, 'Search');
  await page.getByLabel('Search tasks').fill('task 77');

  await expect(getRow(page, 'Task 77')).toBeInViewport();
});

test('turning to landscape shows nine rows and hides the tab bar', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getRow(page, 'Task 9')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('tablist')).toBeHidden();
});
