import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { openApp, openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

test('project menu', async ({ page }) => {
  await openProject(page, buildProject({ name: 'Harbour Street fit-out', tasks: { Plasterboard: 5 } }), 'overview');
  await page.getByRole('button', { name: 'Project menu' }).tap();
  await captureScreen(page, 'project-menu');
});

test('missing project', async ({ page }) => {
  await openApp(page, { url: '/project/deleted/gantt' });
  await captureScreen(page, 'project-missing');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { url: '/nowhere' });
  await captureScreen(page, 'not-found');
});
