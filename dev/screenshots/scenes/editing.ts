import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { saveBaseline } from '@/lib/edits/baseline';
import { setTaskDuration } from '@/lib/edits/task-dates';

import { getRow, tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const TODAY = '2027-03-10';
const LONG_NAME = 'Second fix of the mechanical, electrical and public health services on levels 3 to 7 基础施工';
const BASE_PLAN = buildProject({
  name: 'Harbour Street fit-out',
  start: '2027-03-01',
  tasks: {
    'Strip-out': {
      children: {
        'Remove ceilings': {
          durationDays: 2,
          percentComplete: 100,
          actualStart: '2027-03-01',
          actualFinish: '2027-03-02',
        },
        'Clear partitions': 3,
      },
    },
    Services: {
      children: { Electrical: { name: 'Electrical first fix', durationDays: 3 }, Plumbing: 4, Inspection: 0 },
    },
    Interior: {
      children: {
        Plasterboard: 5,
        Skim: 4,
        Long: {
          name: LONG_NAME,
          durationDays: 1.5,
          constraintType: 'SNET',
          constraintDate: '2027-03-15',
          deadline: '2027-03-26',
          levelingDelayDays: 2,
        },
      },
    },
  },
  dependencies: [
    ['Remove ceilings', 'Clear partitions'],
    ['Clear partitions', 'Electrical'],
    ['Clear partitions', 'Plumbing'],
    ['Electrical', 'Inspection'],
    ['Inspection', 'Plasterboard'],
    ['Plasterboard', 'Skim'],
    ['Plumbing', 'Long', 'SS', 2],
  ],
  resources: { Dryliners: { stdRate: 3500, maxUnits: 2 } },
  assignments: [['Plasterboard', 'Dryliners', { units: 2 }]],
});
const PLAN = setTaskDuration(saveBaseline(BASE_PLAN, BASE_PLAN.createdAt), 'Electrical', 5);

test('task editor', async ({ page }) => {
  await openProject(page, PLAN, 'task/Plasterboard', TODAY);
  await tapButton(page, 'Increase duration');
  await captureScreen(page, 'editor');
  await page.getByText('Why?').tap();
  await captureScreen(page, 'editor-why');
  await tapButton(page, 'Close sheet');
  await page.getByRole('textbox', { name: 'Complete' }).fill('120');
  await page.getByRole('button', { name: 'Delete task' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-end');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Duration' }).fill('soon');
  await tapButton(page, 'Save');
  await captureScreen(page, 'editor-errors');
});

for (const taskId of ['Long', 'Services', 'Inspection', 'deleted']) {
  test(`task editor of ${taskId}`, async ({ page }) => {
    await openProject(page, PLAN, `task/${taskId}`, TODAY);
    await captureScreen(page, `editor-${taskId.toLowerCase()}`);
  });
}

test('new link', async ({ page }) => {
  await openProject(page, PLAN, 'dependency?successorId=Plasterboard', TODAY);
  await captureScreen(page, 'link-picker');
  await page.getByRole('textbox').fill('roof');
  await captureScreen(page, 'link-picker-no-results');
  await page.getByRole('textbox').fill('skim');
  await page.getByRole('button', { name: /^3.2 Skim/ }).tap();
  await captureScreen(page, 'link-loop');
});

test('saved link', async ({ page }) => {
  await openProject(page, PLAN, 'dependency?dependencyId=Inspection-Plasterboard-FS', TODAY);
  await tapButton(page, 'Increase lag');
  await captureScreen(page, 'link');
});

test('action card', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Plasterboard', TODAY);
  await captureScreen(page, 'card');
  await tapButton(page, 'More');
  await captureScreen(page, 'card-menu');
  await tapButton(page, 'Move a day earlier');
  await captureScreen(page, 'card-move-refused');
  await tapButton(page, 'Why these dates?');
  await captureScreen(page, 'card-why');
});

test('indent confirmation and multi-select', async ({ page }) => {
  await openProject(page, PLAN, 'gantt?taskId=Skim', TODAY);
  await tapButton(page, 'Indent');
  await captureScreen(page, 'card-indent-confirmation');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'More');
  await tapButton(page, 'Select several');
  await getRow(page, 'Plasterboard').tap();
  await captureScreen(page, 'multi-select');
});

test('composer', async ({ page }) => {
  await openProject(page, buildProject({ start: TODAY }), 'gantt', TODAY);
  await tapButton(page, 'Add task');
  await captureScreen(page, 'composer-empty');
  await page.getByRole('textbox').fill('Shell\n  Walls 4d\n  Roof 2d\nPaint 3d');
  await captureScreen(page, 'composer-paste');
  await tapButton(page, 'Add');
  await page.getByRole('textbox').fill('Snagging 4000d');
  await tapButton(page, 'Add');
  await captureScreen(page, 'composer-error');
});
