import { test, type Page } from '@playwright/test';
import { buildSiteProject } from '@test/builders/site-project';

import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

async function openUpdate(page: Page, today: string): Promise<void> {
  await page.clock.setSystemTime(`${today}T12:00:00Z`);
  await page.waitForTimeout(500);
  await page.reload();
  await page.getByRole('button', { name: /^Update · / }).tap();
}

test('weekly update', async ({ page }) => {
  await openProject(page, buildSiteProject({ name: 'Elm Road extension', finishBy: '2027-02-12' }), 'overview');
  await openUpdate(page, '2027-01-11');
  await captureScreen(page, 'update-unanswered');
  await tapButton(page, 'Rest as planned');
  await tapButton(page, 'Save update');

  await openUpdate(page, '2027-01-26');
  await page.getByTestId('Update of Walls').getByText('Days left').tap();
  await tapButton(page, 'Weather');
  await tapButton(page, 'Add a note on Walls');
  await page.getByRole('textbox', { name: 'Note' }).fill('Frost on Wednesday and Thursday');
  await captureScreen(page, 'update-note');
  await tapButton(page, 'Done');
  await tapButton(page, 'Rest as planned');
  await captureScreen(page, 'update-delayed');
  await tapButton(page, 'Save update');
  await captureScreen(page, 'overview-delayed');

  await page.getByRole('alert').tap();
  await captureScreen(page, 'toast-impact');
  await tapButton(page, 'Close sheet');

  await page.getByRole('button', { name: /^Walls slipped/ }).tap();
  await captureScreen(page, 'log');
  await page.getByRole('button', { name: /^Walls, .*lost/ }).tap();
  await captureScreen(page, 'log-entry');
  await page.goto('/project/project-1/history');
  await page.getByText('Updates').waitFor();
  await captureScreen(page, 'history');
});

for (const [name, path] of [
  ['update-nothing-due', 'update'],
  ['log-empty', 'log'],
  ['history-empty', 'history'],
]) {
  test(name, async ({ page }) => {
    await openProject(page, buildSiteProject(), path);
    await captureScreen(page, name);
  });
}
