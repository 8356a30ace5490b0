import { expect, test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { getRow } from './support/gantt';
import { openProject } from './support/open-app';
import { connectTouchScreen, getCenter } from './support/touch';

const PLAN = buildProject({ tasks: { Shell: { children: { Walls: 3, Roof: 2 } }, Paint: 2, Fence: 4 } });
const NAME_X = 80;

const getTop = async (page: Page, taskName: string) => (await getRow(page, taskName).boundingBox())!.y;

async function startRowDrag(page: Page, taskName: string) {
  const touch = await connectTouchScreen(page);
  await touch.press({ x: NAME_X, y: (await getCenter(getRow(page, taskName))).y });
  await page.getByText('Drag to move').waitFor();
  return touch;
}

test('dragging a name moves its task into a phase', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  const touch = await startRowDrag(page, 'Fence');

  await touch.moveTo({ x: NAME_X, y: await getTop(page, 'Roof') });
  await touch.release();

  await expect(page.getByText('Moved Fence into Shell')).toBeVisible();
  await expect.poll(async () => (await getTop(page, 'Fence')) < (await getTop(page, 'Roof'))).toBe(true);
});

test('a release without a drag starts multi-select', async ({ page }) => {
  await openProject(page, PLAN, 'gantt');
  const touch = await startRowDrag(page, 'Fence');

  await touch.release();
  await getRow(page, 'Paint').tap({ position: { x: NAME_X, y: 20 } });

  await expect(page.getByText('2 tasks selected')).toBeVisible();
});

test('holding a row at the bottom edge scrolls the list', async ({ page }) => {
  const tasks = Object.fromEntries(Array.from({ length: 40 }, (_value, index) => [`Task ${index + 1}`, 1]));
  await openProject(page, buildProject({ tasks }), 'gantt');
  const touch = await startRowDrag(page, 'Task 2');

  await touch.moveTo({ x: NAME_X, y: 700 });

  await expect(page.getByText('After Task 40')).toBeVisible();
});
