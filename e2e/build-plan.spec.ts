import { expect, test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { getRow, tapButton } from './support/gantt';
import { openProject } from './support/open-app';

async function typePlan(page: Page) {
  for (const line of ['Dig 3d', 'Pour slab 2d', 'Cure 1w', 'Inspection 0d']) {
    await page.keyboard.type(line);
    await page.keyboard.press('Enter');
  }
}

test.beforeEach(async ({ page }) => {
  await openProject(page, buildProject(), 'gantt');
  await tapButton(page, 'Add task');
  await expect(page.getByRole('textbox', { name: 'New task' })).toBeFocused();
});

test('typing lines builds a linked plan', async ({ page }) => {
  await typePlan(page);

  const lastRow = getRow(page, 'Inspection');
  await expect(lastRow).toHaveAccessibleName(/milestone 4, Fri 15 January, critical/);
});

test('a typed plan persists after a reload', async ({ page }) => {
  await typePlan(page);

  const lastRow = getRow(page, 'Inspection');
  await expect(lastRow).toHaveAccessibleName(/milestone 4, Fri 15 January, critical/);

  await page.reload();

  await lastRow.tap();
  await expect(page.getByText('Starts after Cure · no float')).toBeVisible();
});

test('pasted lines keep their outline', async ({ page }) => {
  await page.keyboard.insertText('Shell\n  Walls 4d\n  Roof 2d\nPaint');
  await tapButton(page, 'Add');

  await expect(getRow(page, 'Shell')).toHaveAccessibleName(/summary 1, 6 days/);
  await expect(getRow(page, 'Paint')).toHaveAccessibleName(/task 2, 1 day, Tue 12 January/);
});
