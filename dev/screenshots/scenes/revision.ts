import { test } from '@playwright/test';
import { addBaseline } from '@test/builders/baselined-project';
import { buildRandomRevision } from '@test/builders/random-revision';

import { replaceTaskFields } from '@/lib/edits/save-record';
import { buildExampleProject } from '@/lib/example/build-example-project';
import { mspdiWriter } from '@/lib/formats/mspdi/write-mspdi';
import { runJobSync } from '@/lib/jobs/job';

import { openApp, openProject, pickFile } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

const TODAY = '2027-03-10';
const EXAMPLE = buildExampleProject({
  today: TODAY,
  currency: 'GBP',
  createdAt: `${TODAY}T09:00:00.000Z`,
  createId: () => 'example',
});
const REVISED = buildRandomRevision(EXAMPLE, 3).project;

test('new revision', async ({ page }) => {
  const startedTask = REVISED.tasks.find(({ percentComplete }) => percentComplete > 0 && percentComplete < 90)!;
  const sent = replaceTaskFields(REVISED, startedTask.id, { percentComplete: 90 });
  await openApp(page, { projects: [EXAMPLE], today: TODAY });
  await pickFile(page, 'Open file', { name: 'programme-rev-b.xml', content: runJobSync(mspdiWriter.write(sent)) });
  await page.getByText('Compare as a revision').waitFor();
  await captureScreen(page, 'revision-offer');
  await tapButton(page, 'Compare as a revision');
  await page.getByText('Use this revision').waitFor();
  await captureScreen(page, 'revision');
  await tapButton(page, /progress in both/);
  await captureScreen(page, 'revision-progress');
  await tapButton(page, 'Back');
  await page
    .getByRole('button', { name: /^Extra work/ })
    .first()
    .tap();
  await captureScreen(page, 'revision-match');
});

test('new revision without a file', async ({ page }) => {
  await openProject(page, EXAMPLE, 'revision', TODAY);
  await captureScreen(page, 'revision-empty');
});

test('changes since a baseline', async ({ page }) => {
  await openProject(page, addBaseline(REVISED), 'changes', TODAY);
  await captureScreen(page, 'changes-none');
});

test('tasks moved since a baseline', async ({ page }) => {
  await openProject(page, REVISED, 'changes', TODAY);
  await tapButton(page, /^Moved/);
  await captureScreen(page, 'changes-moved');
});

test('changes in another year', async ({ page }) => {
  await openProject(page, REVISED, 'changes', '2028-03-10');
  await captureScreen(page, 'changes-with-years');
});

test('changes without a baseline', async ({ page }) => {
  await openProject(page, { ...EXAMPLE, baselines: [], activeBaselineId: null }, 'changes', TODAY);
  await captureScreen(page, 'changes-no-baseline');
});
