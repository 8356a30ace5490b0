import { expect, test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { openProject } from './support/open-app';

const HEIGHT_ABOVE_KEYBOARD = 420;

test('the focused field stays in view when the keyboard shrinks the form', async ({ page }) => {
  await openProject(page, buildProject({ tasks: { Dig: 3 } }), 'task/Dig');
  await page.getByLabel('Notes').tap();

  await page.setViewportSize({ width: 390, height: HEIGHT_ABOVE_KEYBOARD });

  await expect(page.getByLabel('Notes')).toBeInViewport({ ratio: 1 });
});
