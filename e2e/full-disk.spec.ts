import { expect, test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { DISK_FULL_KEY } from '../dev/stand-ins/browser-storage';
import { openApp } from './support/open-app';

const MAX_BANNER_HEIGHT = 56;
const project = buildProject({ name: 'A plan with a name that is far too long for one line', tasks: { Dig: 3 } });

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`the failed-save banner is one row under the screen at ${viewport.width}x${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { projects: [project] });
    await page.evaluate((key) => localStorage.setItem(key, 'true'), DISK_FULL_KEY);
    await page.getByRole('button', { name: /^Actions for/ }).tap();

    await page.getByRole('button', { name: 'Duplicate' }).tap();

    const banner = (await page.getByRole('alert').filter({ hasText: 'Changes are not saved' }).boundingBox())!;
    const lastButton = (await page.getByRole('button', { name: 'New project', exact: true }).boundingBox())!;
    expect(banner.height).toBeLessThanOrEqual(MAX_BANNER_HEIGHT);
    expect(lastButton.y + lastButton.height).toBeLessThanOrEqual(banner.y);
  });
}
