import { expect, test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { openApp, openProject } from './support/open-app';

test('a new project is listed after a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByLabel('Project name').fill('Garden studio');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page).toHaveURL(/gantt/);

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Garden studio, No tasks yet/ })).toBeVisible();
});

test('a change to a plan of several megabytes persists after an immediate reload', async ({ page }) => {
  const project = buildProject({ tasks: { A: { notes: 'Site diary. '.repeat(600_000) } } });
  await openProject(page, project, 'settings');
  await page.getByLabel('Project name').fill('Depot');
  await page.getByRole('button', { name: 'Save' }).tap();

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Depot, Finishes/ })).toBeVisible();
});
