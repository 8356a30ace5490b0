import { expect, test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { getRow, tapButton } from './support/gantt';
import { openApp, openProject } from './support/open-app';
import { connectTouchScreen } from './support/touch';

/** Chromium treats a release during movement as a fling, and consumes the next tap to stop it. */
const RELEASE_DELAY_MS = 200;

async function createProject(page: Page, name: string): Promise<void> {
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill(name);
  await tapButton(page, 'Save');
}

/** The composer links each new task to the one before it. */
async function addLinkedTasks(page: Page, lines: string[]): Promise<void> {
  await tapButton(page, 'Add task');
  const input = page.getByRole('textbox', { name: 'New task' });
  for (const line of lines) {
    await input.fill(line);
    await input.press('Enter');
  }
  await tapButton(page, 'Stop adding');
}

async function addResource(page: Page, name: string, hourlyRate: string): Promise<void> {
  await page.getByRole('tab', { name: 'Resources' }).first().tap();
  await tapButton(page, 'Add resource');
  await page.getByLabel('Resource name').fill(name);
  await page.getByLabel('Standard rate').fill(hourlyRate);
  await tapButton(page, 'Save');
}

async function assignResource(page: Page, taskName: string, resourceName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Gantt' }).tap();
  await getRow(page, taskName).tap();
  await tapButton(page, `Edit ${taskName}`);
  await tapButton(page, 'Assign a resource');
  await page
    .getByRole('button', { name: `${resourceName},` })
    .last()
    .tap();
  await tapButton(page, 'Save');
  await expect(page).toHaveURL(/\/task\//);
  await tapButton(page, 'Close');
}

async function saveBaselineAndSetStatusDate(page: Page, statusDate: string): Promise<void> {
  await page.getByRole('tab', { name: 'Overview' }).tap();
  await page.getByRole('button', { name: /Open earned value$/ }).tap();
  await tapButton(page, 'Save baseline');
  await page.getByRole('button', { name: /^Status date/ }).tap();
  await tapButton(page, statusDate);
  await tapButton(page, 'Back');
}

async function recordProgress(page: Page, taskName: string, percentComplete: number): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${taskName},`) }).tap();
  for (let percent = 0; percent < percentComplete; percent += 5) await tapButton(page, 'Increase percent complete');
  await tapButton(page, 'Save update');
}

test('a new project that falls behind its baseline gets a red badge in the project list', async ({ page }) => {
  test.slow();
  await openApp(page, { today: '2027-01-04' });

  await createProject(page, 'Garden studio');
  await addLinkedTasks(page, ['Dig 10d', 'Pour slab 2d']);
  await addResource(page, 'Crew', '12.50');
  await assignResource(page, 'Dig', 'Crew');
  await saveBaselineAndSetStatusDate(page, '2027-01-08');
  await recordProgress(page, 'Dig', 40);
  await expect(page.getByRole('button', { name: /^SPI 0.80/ })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Garden studio, Finishes Wed 20 Jan.*Off track/ })).toBeVisible();
});

test('dragging the slider records the percent', async ({ page }) => {
  await openProject(page, buildProject({ tasks: { Dig: 10 } }), 'overview');
  await page.getByRole('button', { name: /^Dig,/ }).tap();
  const slider = page.getByRole('slider');
  await expect(slider).toBeVisible();
  const { x, y, width, height } = (await slider.boundingBox())!;
  const touchScreen = await connectTouchScreen(page);

  await touchScreen.press({ x: x + 10, y: y + height / 2 });
  await touchScreen.moveTo({ x: x + width * 0.69, y: y + height / 2 });
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await touchScreen.release();
  await tapButton(page, 'Save update');

  await expect(page.getByRole('button', { name: /^Dig, .*70%/ })).toBeVisible();
});
