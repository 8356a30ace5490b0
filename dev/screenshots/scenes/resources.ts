import { expect, test, type Page } from '@playwright/test';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { createDerivedRules } from '@/lib/model/calendars';

import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

const TODAY = '2027-03-10';
const LONG_NAME = 'Mechanical, electrical and plumbing commissioning engineers 机电调试工程师';

const FIT_OUT: ProjectSpec = {
  name: 'Harbour Street fit-out',
  start: '2027-03-01',
  currency: 'GBP',
  tasks: {
    strip: { name: 'Strip-out', durationDays: 5 },
    first: { name: 'Electrical first fix', durationDays: 5 },
    alarm: { name: 'Fire alarm cabling', durationDays: 2 },
    pipes: { name: 'Plumbing first fix', durationDays: 4 },
    board: { name: 'Plasterboard', durationDays: 5 },
    second: { name: 'Electrical second fix', durationDays: 4 },
    sinks: { name: 'Sanitaryware', durationDays: 3 },
    boiler: { name: 'Boiler', durationDays: 3 },
    handover: { name: 'Handover', durationDays: 0 },
  },
  dependencies: [
    ['strip', 'first'],
    ['strip', 'alarm', 'FS', 2],
    ['strip', 'pipes'],
    ['first', 'board'],
    ['pipes', 'board'],
    ['board', 'second'],
    ['board', 'sinks'],
    ['board', 'boiler'],
    ['second', 'handover'],
    ['sinks', 'handover'],
    ['boiler', 'handover'],
  ],
  resources: {
    Electricians: { maxUnits: 2, stdRate: 4500 },
    Plumbers: { stdRate: 4250, costPerUse: 6000 },
    manager: { name: 'Site manager', stdRate: 6000 },
    Dryliners: { maxUnits: 2, stdRate: 3600 },
    sheets: { name: 'Board, 12.5 mm', type: 'material', stdRate: 850, materialLabel: 'sheets' },
    Permits: { type: 'cost' },
  },
  assignments: [
    ['first', 'Electricians', { units: 2, actualCost: 185_000 }],
    ['alarm', 'Electricians'],
    ['second', 'Electricians', { units: 2 }],
    ['pipes', 'Plumbers'],
    ['sinks', 'Plumbers'],
    ['boiler', 'Plumbers'],
    ['strip', 'manager', { units: 0.25 }],
    ['first', 'manager', { units: 0.5 }],
    ['alarm', 'manager', { units: 0.5 }],
    ['board', 'Dryliners', { units: 2 }],
    ['board', 'sheets', { quantity: 60 }],
    ['strip', 'Permits', { costAmount: 45_000 }],
  ],
};

function createLargeSpec(taskCount: number): ProjectSpec {
  const taskIds = Array.from({ length: taskCount }, (_, index) => `Task ${index + 1}`);
  const resourceIds = Array.from({ length: 50 }, (_, index) => `crew-${index}`);
  return {
    name: 'Regional hospital programme',
    start: '2027-03-01',
    tasks: Object.fromEntries(taskIds.map((id, index) => [id, 1 + ((index * 7) % 9)])),
    dependencies: taskIds.slice(37).map((id, index) => [taskIds[index], id]),
    resources: Object.fromEntries(
      resourceIds.map((id, index) => [id, { name: index === 1 ? LONG_NAME : `Crew ${index + 1}`, stdRate: 1_234_550 }]),
    ),
    assignments: taskIds.map((id, index) => [id, resourceIds[index % 50], { units: index % 7 === 0 ? 0.75 : 1 }]),
  };
}

async function openPlan(page: Page, path: string, spec = FIT_OUT): Promise<void> {
  await openProject(page, buildProject(spec), path, TODAY);
}

test('resource list', async ({ page }) => {
  await openPlan(page, 'resources');
  await captureScreen(page, 'resources-list');
  await tapButton(page, /^Plumbers/);
  await captureScreen(page, 'resources-editor');
  await page.getByLabel('Max units').fill('two');
  await page.getByLabel('Standard rate').fill('4.567');
  await tapButton(page, 'Save');
  await captureScreen(page, 'resources-editor-errors');
  await page.getByText('Material', { exact: true }).last().tap();
  await captureScreen(page, 'resources-editor-material');
  await tapButton(page, 'Delete resource');
  await captureScreen(page, 'resources-delete');
});

test('assigning to several tasks', async ({ page }) => {
  await openPlan(page, 'assign-tasks?resourceId=Dryliners');
  await page.getByRole('checkbox', { name: /Strip-out/ }).tap();
  await page.getByRole('checkbox', { name: /Fire alarm/ }).tap();
  await captureScreen(page, 'resources-assign-tasks');
});

test('no resources', async ({ page }) => {
  await openPlan(page, 'resources', { ...FIT_OUT, resources: {}, assignments: [] });
  await captureScreen(page, 'resources-empty');
  await page.getByText('Load', { exact: true }).tap();
  await captureScreen(page, 'load-empty');
});

test('assignments', async ({ page }) => {
  await openPlan(page, 'assignment?assignmentId=first-Electricians');
  await captureScreen(page, 'assignment-editor');
  await openPlan(page, 'assignment?taskId=board');
  await captureScreen(page, 'assignment-picker');
  await page.getByLabel('Search resources').fill('Scaffold tower');
  await tapButton(page, /^New resource/);
  await captureScreen(page, 'assignment-new-resource');
});

for (const suffix of ['', ' @wide']) {
  test(`load and leveling${suffix}`, async ({ page }) => {
    await openPlan(page, 'resources?view=load');
    await captureScreen(page, 'load');
    await tapButton(page, /^Electricians, Wed.* 10 Mar, 3.0/);
    await expect(page.getByRole('button', { name: 'Preview a fix' })).toBeInViewport({ ratio: 1 });
    await captureScreen(page, 'load-sheet');
    await tapButton(page, 'Preview a fix');
    await captureScreen(page, 'leveling-one');
    await tapButton(page, /^Resource,/);
    await page.getByRole('radio', { name: 'All resources' }).tap();
    await captureScreen(page, 'leveling-all');
    await tapButton(page, 'Apply leveling');
    await captureScreen(page, 'load-leveled');
  });

  test(`large plan${suffix}`, async ({ page }) => {
    await openPlan(page, 'resources', createLargeSpec(2000));
    await captureScreen(page, 'resources-large');
    await page.getByText('Load', { exact: true }).tap();
    await captureScreen(page, 'load-large-collapsed');
    if (suffix === '') await tapButton(page, /^Overloaded days/);
    await tapButton(page, /^Crew \d+, .* · /);
    await captureScreen(page, 'load-large-sheet');
    await page.getByLabel('Dismiss').tap({ position: { x: 10, y: 10 } });
    await captureScreen(page, 'load-large');
    await tapButton(page, /^Level$/);
    await page.getByRole('button', { name: 'Apply leveling' }).waitFor();
    await captureScreen(page, 'leveling-large');
  });
}

test('load with days off, by day and by week', async ({ page }) => {
  const exceptions = [{ name: 'Training', start: '2027-03-09', finish: '2027-03-10', intervals: [] }];
  await openPlan(page, 'resources?view=load', {
    ...FIT_OUT,
    calendar: { holidays: ['2027-03-12'] },
    resources: { ...FIT_OUT.resources, Plumbers: { calendar: createDerivedRules({ exceptions }) } },
  });
  await captureScreen(page, 'load-days-off');
  await tapButton(page, 'Hide idle resources');
  await captureScreen(page, 'load-hide-idle');
  await tapButton(page, 'Weeks');
  await captureScreen(page, 'load-weeks');
  await tapButton(page, /^Plumbers, .* 2 days off/);
  await captureScreen(page, 'load-week-sheet');
});

test('unneeded delays', async ({ page }) => {
  const boiler = { name: 'Boiler', durationDays: 3, levelingDelayDays: 8 };
  await openPlan(page, 'resources', { ...FIT_OUT, tasks: { ...FIT_OUT.tasks, boiler } });
  await page.getByText('Unneeded delays').waitFor();
  await captureScreen(page, 'resources-unneeded-delays');
});

test('leveling that cannot help', async ({ page }) => {
  await openPlan(page, 'leveling?resourceId=Plumbers');
  await page.getByText('Within float only').tap();
  await captureScreen(page, 'leveling-within-float');
  await openPlan(page, 'leveling', { ...FIT_OUT, assignments: [['first', 'Plumbers', { units: 3 }]] });
  await captureScreen(page, 'leveling-no-moves');
});

test('nothing to level', async ({ page }) => {
  await openPlan(page, 'leveling', { ...FIT_OUT, assignments: [] });
  await captureScreen(page, 'leveling-nothing');
});

test('leveling in progress', async ({ page }) => {
  await openPlan(page, 'leveling', createLargeSpec(20_000));
  await page.getByRole('button', { name: 'Apply leveling' }).waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await page.getByText('Within float only').tap();
  await captureScreen(page, 'leveling-running');
  await tapButton(page, 'Cancel');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await captureScreen(page, 'leveling-cancelled');
});
