import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';

import { getResourceAssignments } from '@/lib/model/assignment-index';

import { tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const TODAY = '2027-03-10';
const EXAMPLE = buildExample(TODAY);

test('look-ahead', async ({ page }) => {
  await openProject(page, EXAMPLE, 'look-ahead', TODAY);
  await page.getByText('Send as text').waitFor();
  await captureScreen(page, 'look-ahead');
  await page.getByText('6 weeks').tap();
  await captureScreen(page, 'look-ahead-6-weeks');
  await tapButton(page, 'Look ahead for All work');
  await captureScreen(page, 'look-ahead-scopes');
});

test('look-ahead of a resource', async ({ page }) => {
  const resource = EXAMPLE.resources.find(({ id }) => getResourceAssignments(EXAMPLE, id).length > 2)!;
  await openProject(page, EXAMPLE, `resource/${resource.id}`, TODAY);
  await page.getByText('Look-ahead').tap();
  await page.getByText('1 week', { exact: true }).tap();
  await captureScreen(page, 'look-ahead-resource');
});

test('weekly report', async ({ page }) => {
  await openProject(page, EXAMPLE, 'report', TODAY);
  await page.getByText('Send as text').waitFor();
  await captureScreen(page, 'report');
});

for (const path of ['look-ahead', 'report']) {
  test(`${path} of a plan with no tasks`, async ({ page }) => {
    await openProject(page, buildProject(), path);
    await captureScreen(page, `${path}-empty`);
  });
}
