import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';
import { buildProjectRow, buildTaskRow, buildXer } from '@test/builders/primavera-files';

import { changeProgress } from '@/lib/edits/progress';
import { replaceTaskFields } from '@/lib/edits/save-record';
import { serializeProject } from '@/lib/formats/gan/gan-document';
import { mspdiWriter } from '@/lib/formats/mspdi/write-mspdi';
import { runJobSync } from '@/lib/jobs/job';

import { openApp, openProject, pickFile } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

const TODAY = '2027-03-10';
const example = buildExample(TODAY);

function buildReturnedCopy(): string {
  const [first, second] = example.tasks.filter(({ type, percentComplete }) => type === 'task' && percentComplete < 100);
  const notedTask = example.tasks.find(({ notes }) => notes !== '')!;
  let copy = changeProgress(example, first.id, { kind: 'done' }, TODAY);
  copy = changeProgress(copy, second.id, { kind: 'percent', percentComplete: 85 }, TODAY);
  copy = replaceTaskFields(copy, notedTask.id, { notes: 'Waiting for the distribution board.' });
  return serializeProject(replaceTaskFields(copy, second.id, { durationDays: 9 }));
}

const IMPORTED_FILES = {
  'import-preview': { name: 'fit-out-rev4.xml', content: runJobSync(mspdiWriter.write(example)) },
  'import-table': {
    name: 'Warehouse move.csv',
    content:
      'Task;Start;End;After;Zone\nPack racking;2027-03-01;2027-03-05;;A\n基础施工;2027-03-15;2027-03-19;1;B\nSign off;soon;;7;B',
  },
  'import-guesses': {
    name: 'Kitchen.csv',
    content:
      'Task,Start,End,Who,Ordered\nStrip out,15 Mar,19 Mar,"Lee, Ann",1 Mar\nFirst fix,22 Mar,26 Mar,Smith & Sons,8 Mar',
  },
  'import-primavera': {
    name: 'Depot update 4.xer',
    content: buildXer({
      PROJECT: [buildProjectRow(1), buildProjectRow(2)],
      TASK: [buildTaskRow(1), buildTaskRow(2), buildTaskRow(3, { proj_id: 2 })],
      TASKPRED: [{ task_id: 1, pred_task_id: 3, pred_type: 'PR_FS' }],
    }),
  },
  'import-date-order': { name: 'plan.csv', content: 'Name,Start,Duration\nDig,03/02/2027,1\nPour,04/02/2027,1' },
  'import-encoding': { name: 'plan.csv', content: Buffer.from('Name;Duration\nPrüfung;2\nÜbergabe;1', 'latin1') },
  'import-name-column': {
    name: 'plan.csv',
    content: 'Duration,Scope,Area\n2,Dig footings,North wing\n3,Pour slab,South wing',
  },
  'import-unreadable': {
    name: 'plan.xml',
    content: '<Project xmlns="http://schemas.microsoft.com/project"><Tasks><Task>',
  },
};

for (const [sceneName, file] of Object.entries(IMPORTED_FILES)) {
  test(sceneName, async ({ page }) => {
    await openApp(page, { today: TODAY });
    await pickFile(page, 'Import', file);
    await page
      .getByText(/Tasks|One question|could not be read/)
      .first()
      .waitFor();
    await captureScreen(page, sceneName);
  });
}

test('import of a known project, then merge', async ({ page }) => {
  await openApp(page, { projects: [example], today: TODAY });
  await pickFile(page, 'Open file', { name: 'From site.gan', content: buildReturnedCopy() });
  await page.getByText('Keep both', { exact: true }).waitFor();
  await captureScreen(page, 'import-known-project');
  await tapButton(page, 'Merge');
  await page.getByText(/^Apply/).waitFor();
  await captureScreen(page, 'merge-review');
});

test('merge of another project’s file', async ({ page }) => {
  await openProject(page, example, 'merge', TODAY);
  await pickFile(page, 'Choose a file', IMPORTED_FILES['import-table']);
  await page.getByText('This is not a copy of this project').waitFor();
  await captureScreen(page, 'merge-refused');
});

test('merge without a file', async ({ page }) => {
  await openProject(page, example, 'merge', TODAY);
  await captureScreen(page, 'merge-empty');
});

test('export', async ({ page }) => {
  await openProject(page, example, 'export', TODAY);
  await captureScreen(page, 'export-pdf');
  await tapButton(page, 'Image');
  await captureScreen(page, 'export-image');
  await tapButton(page, 'Plan file');
  await tapButton(page, /^Format/);
  await captureScreen(page, 'export-formats');
  await page.getByRole('radio', { name: 'Planner' }).tap();
  await captureScreen(page, 'export-losses');
  await tapButton(page, /deadline|actual/);
  await captureScreen(page, 'export-loss-details');
});

test('export of an empty project', async ({ page }) => {
  await openProject(page, buildProject(), 'export');
  await captureScreen(page, 'export-empty');
});
