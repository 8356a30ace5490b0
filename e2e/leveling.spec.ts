import { expect, test } from '@playwright/test';
import { buildOverloadedProject } from '@test/builders/overloaded-project';

import { openProject } from './support/open-app';
import { connectTouchScreen, getCenter } from './support/touch';

test('applying the previewed fix removes an overload', async ({ page }) => {
  await openProject(page, buildOverloadedProject(), 'resources');
  const overloadedCells = page.getByRole('button', { name: /2.0 of 1.0, overloaded$/ });

  await page.getByText('Load', { exact: true }).tap();
  await overloadedCells.first().tap();
  await page.getByRole('button', { name: 'Preview a fix' }).tap();
  await expect(page.getByText('2 days later')).toBeVisible();
  await page.getByRole('button', { name: 'Apply leveling' }).tap();
  await expect(page.getByText('No one is overbooked')).toBeVisible();
  await expect(overloadedCells).toHaveCount(0);
});

test('Undo restores a leveled overload', async ({ page }) => {
  await openProject(page, buildOverloadedProject(), 'resources');
  const overloadedCells = page.getByRole('button', { name: /2.0 of 1.0, overloaded$/ });

  await page.getByText('Load', { exact: true }).tap();
  await overloadedCells.first().tap();
  await page.getByRole('button', { name: 'Preview a fix' }).tap();
  await page.getByRole('button', { name: 'Apply leveling' }).tap();
  await expect(page.getByText('No one is overbooked')).toBeVisible();

  await page.getByRole('button', { name: 'Undo level resources' }).tap();

  await expect(overloadedCells).toHaveCount(2);
});

test('panning the load grid draws later days and keeps the names in view', async ({ page }) => {
  await openProject(page, buildOverloadedProject({ tasks: { Wiring: 200, Alarms: 2 } }), 'resources?view=load');
  const name = page.getByRole('button', { name: /^Crew, max 1.0/ });
  const nameCenter = await getCenter(name);
  const touchScreen = await connectTouchScreen(page);

  await expect(async () => {
    await touchScreen.press({ x: 370, y: nameCenter.y });
    await touchScreen.moveTo({ x: 20, y: nameCenter.y });
    await touchScreen.release();
    await expect(page.getByRole('button', { name: /^Jan 2027/ })).toBeHidden({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole('button', { name: /^Crew, .*, 1.0 of 1.0$/ }).nth(10)).toBeInViewport();
  await expect(page.getByRole('button', { name: /overloaded$/ })).toHaveCount(0);
  expect(await getCenter(name)).toEqual(nameCenter);
});
