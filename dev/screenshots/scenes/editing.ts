import { test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildFiveYearProject } from '@test/builders/gantt-projects';

import { getRow, tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { connectTouchScreen, getCenter } from '../../../e2e/support/touch';
import { ANIMATION_TIMEOUT_MS, captureScreen } from '../capture';
import { openFitOutProject } from '../fit-out-project';

const LONG_NAME = 'Second fix of the mechanical, electrical and public health services on levels 3 to 7 基础施工';

/** Opens More and taps a row that can be out of view. A scroll that is still running would cancel the press. */
async function tapMenuRow(page: Page, name: string): Promise<void> {
  await tapButton(page, 'More');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await tapButton(page, name);
}

test('task editor', async ({ page }) => {
  await openFitOutProject(page, 'task/Plasterboard');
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

for (const taskId of ['Services', 'Inspection', 'deleted']) {
  test(`task editor of ${taskId}`, async ({ page }) => {
    await openFitOutProject(page, `task/${taskId}`);
    await captureScreen(page, `editor-${taskId.toLowerCase()}`);
  });
}

test('a long name with every schedule field', async ({ page }) => {
  const constraint = { constraintType: 'SNET', constraintDate: '2027-01-11' } as const;
  const task = { name: LONG_NAME, durationDays: 1.5, ...constraint, deadline: '2027-01-22', levelingDelayDays: 2 };
  await openProject(page, buildProject({ tasks: { Long: task } }), 'gantt?taskId=Long');
  await captureScreen(page, 'card-long');
  await tapButton(page, `Edit ${LONG_NAME}`);
  await captureScreen(page, 'editor-long');
  await page.getByRole('button', { name: /^Constraint,/ }).tap();
  await captureScreen(page, 'editor-constraint');
});

test('editors with 2,000 tasks', async ({ page }) => {
  await openProject(page, buildFiveYearProject(2000), 'task/Task 900');
  await captureScreen(page, 'editor-large');
  await tapButton(page, 'Add predecessor');
  await captureScreen(page, 'link-picker-large');
});

test('editors and composer @wide', async ({ page }) => {
  await openFitOutProject(page, 'gantt?taskId=Plasterboard');
  await tapButton(page, 'Add below');
  await captureScreen(page, 'composer');
  await tapButton(page, 'Stop adding');
  await getRow(page, 'Plasterboard').tap();
  await tapButton(page, 'More');
  await captureScreen(page, 'card-menu');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Edit Plasterboard');
  await captureScreen(page, 'editor');
  await page.getByRole('button', { name: /^2.3 Inspection/ }).tap();
  await captureScreen(page, 'link');
});

test('new link', async ({ page }) => {
  await openFitOutProject(page, 'dependency?successorId=Plasterboard');
  await captureScreen(page, 'link-picker');
  await page.getByRole('textbox').fill('roof');
  await captureScreen(page, 'link-picker-no-results');
  await page.getByRole('textbox').fill('skim');
  await page.getByRole('button', { name: /^3.3 Skim/ }).tap();
  await captureScreen(page, 'link-loop');
});

test('saved link', async ({ page }) => {
  await openFitOutProject(page, 'dependency?dependencyId=Inspection-Plasterboard-FS');
  await tapButton(page, 'Increase lag');
  await captureScreen(page, 'link');
});

test('action card', async ({ page }) => {
  await openFitOutProject(page, 'gantt?taskId=Plasterboard');
  await captureScreen(page, 'card');
  await tapButton(page, 'More');
  await captureScreen(page, 'card-menu');
  await tapButton(page, 'Move a day earlier');
  await captureScreen(page, 'card-move-refused');
  await tapButton(page, 'Why these dates?');
  await captureScreen(page, 'card-why');
});

test('indent confirmation and multi-select', async ({ page }) => {
  await openFitOutProject(page, 'gantt?taskId=Skim and dry');
  await tapButton(page, 'More');
  await tapButton(page, 'Indent');
  await captureScreen(page, 'card-indent-confirmation');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'More');
  await tapButton(page, 'Select several tasks');
  await getRow(page, 'Plasterboard').tap();
  await captureScreen(page, 'multi-select');
});

test('composer', async ({ page }) => {
  await openProject(page, buildProject(), 'gantt');
  await tapButton(page, 'Add task');
  await captureScreen(page, 'composer-empty');
  await page.getByRole('textbox').fill('Shell\n  Walls 4d\n  Roof 2d\nFinishes');
  await captureScreen(page, 'composer-paste');
  await tapButton(page, 'Add');
  await tapButton(page, 'Indent');
  await captureScreen(page, 'composer-indented');
  await page.getByRole('textbox').fill('Snagging 4000d');
  await tapButton(page, 'Add');
  await captureScreen(page, 'composer-error');
});

for (const title of ['composer chips', 'composer chips @wide']) {
  test(title, async ({ page }) => {
    await openFitOutProject(page, 'gantt?taskId=Plasterboard');
    await tapButton(page, 'Add below');
    await tapButton(page, 'Insert between');
    await page.getByRole('textbox').fill('Dry out 3ed @Ann $1,200');
    await page.getByRole('button', { name: /^Ann/ }).tap();
    await captureScreen(page, 'composer-chips');
  });
}

test('repeat and move', async ({ page }) => {
  await openFitOutProject(page, 'gantt?taskId=Inspection');
  await tapMenuRow(page, 'Repeat…');
  await page.getByRole('textbox', { name: 'Times' }).fill('6');
  await captureScreen(page, 'repeat');
  await tapButton(page, 'Repeat');
  await captureScreen(page, 'repeat-row');
  await tapMenuRow(page, 'Move to…');
  await captureScreen(page, 'move-phase');
  await tapButton(page, 'Top level');
  await captureScreen(page, 'move-position');
});

test('row drag and multi-select', async ({ page }) => {
  await openFitOutProject(page, 'gantt');
  const start = { x: 80, y: (await getCenter(getRow(page, 'Plasterboard'))).y };
  const touch = await connectTouchScreen(page);
  await touch.press(start);
  await page.getByText('Drag to move').waitFor();
  await touch.moveTo({ x: start.x, y: start.y - 105 });
  await captureScreen(page, 'row-drag');
  await touch.release();
  await getRow(page, 'Plasterboard').tap({ position: { x: 80, y: 20 } });
  await tapButton(page, 'More');
  await tapButton(page, 'Select several tasks');
  await tapButton(page, 'More');
  await captureScreen(page, 'multi-select-menu');
  await tapButton(page, 'Assign a resource');
  await captureScreen(page, 'multi-select-assign');
});
