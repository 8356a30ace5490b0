import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { buildExampleProject } from '@/lib/example/build-example-project';

import { tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const TODAY = '2027-03-10';
const EXAMPLE = buildExampleProject({
  today: TODAY,
  currency: 'GBP',
  createdAt: `${TODAY}T09:00:00.000Z`,
  createId: () => 'example',
});

test('recover time', async ({ page }) => {
  await openProject(page, EXAMPLE, 'recover', TODAY);
  await page.getByText('Where time can be gained').waitFor();
  await captureScreen(page, 'recover');
  await tapButton(page, 'Suggest');
  await page.getByText(/not applied yet/).waitFor();
  await captureScreen(page, 'recover-suggested');
});

test('finish confidence', async ({ page }) => {
  await openProject(page, { ...EXAMPLE, finishBy: '2027-04-30' }, 'confidence', TODAY);
  await page.getByText('What decides the finish').waitFor();
  await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'confidence');
  await page.getByText('What this assumes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'confidence-assumptions');
});

test('nothing to recover', async ({ page }) => {
  const tasks = { Opening: { durationDays: 1, constraintType: 'MSO', constraintDate: '2027-03-01' } } as const;
  await openProject(page, buildProject({ tasks }), 'recover');
  await page.getByText('No task can gain time').waitFor();
  await captureScreen(page, 'recover-held');
});
