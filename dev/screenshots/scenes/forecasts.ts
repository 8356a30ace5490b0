import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';

import { tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const TODAY = '2027-03-10';
const EXAMPLE = buildExample(TODAY);

test('recover time', async ({ page }) => {
  await openProject(page, EXAMPLE, 'recover', TODAY);
  await page.getByText('Where time can be gained').waitFor();
  await captureScreen(page, 'recover');
  await tapButton(page, 'Suggest');
  await page.getByText(/tasks move/).waitFor();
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

const RUNNING_TASK = EXAMPLE.tasks.find(
  ({ actualStart, actualFinish }) => actualStart !== null && actualFinish === null,
)!;

test('impact of a recovery', async ({ page }) => {
  await openProject(page, EXAMPLE, 'recover', TODAY);
  await page.getByText('Where time can be gained').waitFor();
  await tapButton(page, 'Suggest');
  await page.getByText(/tasks move/).waitFor();
  await captureScreen(page, 'impact-preview');
  await page.getByText(/tasks move/).click();
  await page.getByRole('heading', { name: 'Milestones' }).waitFor();
  await captureScreen(page, 'impact-sheet');
});

test('impact of progress', async ({ page }) => {
  await openProject(page, EXAMPLE, `progress/${RUNNING_TASK.id}`, TODAY);
  await page.getByRole('textbox', { name: 'Days left' }).fill('9');
  await captureScreen(page, 'impact-progress');
});

test('impact of a delete', async ({ page }) => {
  await openProject(page, EXAMPLE, `task/${RUNNING_TASK.id}`, TODAY);
  await page.getByRole('button', { name: 'Delete task' }).click();
  await captureScreen(page, 'impact-delete');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'impact-close-chain');
});

for (const path of ['recover', 'confidence']) {
  test(`${path} of a plan with no tasks`, async ({ page }) => {
    await openProject(page, buildProject(), path);
    await captureScreen(page, `${path}-empty`);
  });
}
