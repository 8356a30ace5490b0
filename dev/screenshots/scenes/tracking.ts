import { test, type Page } from '@playwright/test';
import { addBaseline, buildBaselinedProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec, type TaskSpec } from '@test/builders/build-project';

import { deleteTasks } from '@/lib/edits/delete-tasks';

import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

const TODAY = '2027-03-10';
const LONG_NAME =
  'Coordinate the 基础施工 inspection with the landlord, the building control officer and the fire authority';

function createDoneTask(durationDays: number, actualStart: string, actualFinish: string): TaskSpec {
  return { durationDays, percentComplete: 100, actualStart, actualFinish };
}

/** The plan before work began or, with `hasProgress`, on `TODAY`. */
function createFitOutSpec(hasProgress: boolean): ProjectSpec {
  const createStartedTask = (durationDays: number, percentComplete: number): TaskSpec => ({
    durationDays,
    percentComplete,
    actualStart: '2027-03-08',
  });
  return {
    name: 'Harbour Street fit-out',
    start: '2027-03-01',
    currency: 'GBP',
    statusDate: hasProgress ? TODAY : null,
    tasks: {
      'Strip-out': {
        children: {
          'Remove ceilings': hasProgress ? createDoneTask(2, '2027-03-01', '2027-03-02') : 2,
          'Clear partitions': hasProgress ? createDoneTask(3, '2027-03-03', '2027-03-05') : 1,
        },
      },
      Services: {
        children: {
          'Electrical first fix': hasProgress ? createStartedTask(5, 60) : 4,
          'Plumbing first fix': hasProgress ? createStartedTask(4, 50) : 5,
          'Services inspection': 0,
        },
      },
      Interior: {
        children: {
          'Order joinery': { durationDays: 3, constraintType: 'SNET', constraintDate: TODAY },
          Plasterboard: 5,
          'Skim and dry': 9,
          Signage: 2,
        },
      },
      Handover: {
        children: { Snagging: 6, 'Client walk-through': { constraintType: 'MSO', constraintDate: '2027-04-08' } },
      },
    },
    dependencies: [
      ['Remove ceilings', 'Clear partitions'],
      ['Clear partitions', 'Electrical first fix'],
      ['Clear partitions', 'Plumbing first fix'],
      ['Electrical first fix', 'Services inspection'],
      ['Plumbing first fix', 'Services inspection'],
      ['Services inspection', 'Plasterboard'],
      ['Plasterboard', 'Skim and dry'],
      ['Skim and dry', 'Snagging'],
      ['Order joinery', 'Snagging', 'FS', 5],
      ['Snagging', 'Client walk-through'],
    ],
    resources: {
      Labourers: { stdRate: 52_000 },
      Electricians: { stdRate: 14_000 },
      Plumbers: { stdRate: 9000 },
      Dryliners: { stdRate: 36_000 },
      'Cable and trunking': { type: 'cost' },
    },
    assignments: [
      ['Remove ceilings', 'Labourers'],
      ['Clear partitions', 'Labourers', { actualCost: hasProgress ? 380_000 : null }],
      ['Electrical first fix', 'Electricians', { actualCost: hasProgress ? 185_000 : null }],
      ['Electrical first fix', 'Cable and trunking', { costAmount: 120_000 }],
      ['Plumbing first fix', 'Plumbers'],
      ['Plasterboard', 'Dryliners'],
      ['Skim and dry', 'Dryliners'],
      ['Signage', 'Electricians'],
      ['Snagging', 'Labourers'],
    ],
  };
}

const FIT_OUT = buildBaselinedProject(createFitOutSpec(true), createFitOutSpec(false));

const NO_RATES = { resources: {}, assignments: [] };
const NO_RATES_PLAN = buildBaselinedProject(
  { ...createFitOutSpec(true), ...NO_RATES },
  { ...createFitOutSpec(false), ...NO_RATES },
);

const LARGE_PLAN = buildProject({
  name: LONG_NAME,
  statusDate: '2027-02-01',
  isStatusDateApplied: false,
  tasks: Object.fromEntries(
    Array.from({ length: 2000 }, (_item, index) => [
      `T${index}`,
      { name: `${LONG_NAME} ${index}`, durationDays: index % 20 },
    ]),
  ),
});

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 2000);
}

test('overview', async ({ page }) => {
  await openProject(page, FIT_OUT, 'overview', TODAY);
  await captureScreen(page, 'overview');
  await page.getByRole('checkbox', { name: 'Mark Electrical first fix done' }).first().tap();
  await captureScreen(page, 'overview-checked');
  await tapButton(page, /^Filter by resource/);
  await captureScreen(page, 'overview-resource-filter');
  await tapButton(page, 'Close sheet');
  await tapButton(page, /^Change status date/);
  await captureScreen(page, 'overview-status-date');
});

test('overview before the start', async ({ page }) => {
  await openProject(page, buildProject(createFitOutSpec(false)), 'overview', '2027-02-22');
  await captureScreen(page, 'overview-not-started');
});

test('progress update', async ({ page }) => {
  await openProject(page, FIT_OUT, 'progress/Electrical first fix', TODAY);
  await captureScreen(page, 'progress');
  await page.getByRole('textbox', { name: 'Days left' }).fill('30');
  await captureScreen(page, 'progress-changed');
  await page.getByLabel('Actual cost of Electricians').fill('-5');
  await tapButton(page, 'Save update');
  await captureScreen(page, 'progress-error');
});

test('baseline', async ({ page }) => {
  await openProject(page, FIT_OUT, 'baseline', TODAY);
  await captureScreen(page, 'baseline');
  await scrollToEnd(page);
  await captureScreen(page, 'baseline-table');
  await tapButton(page, /^Services: PV/);
  await captureScreen(page, 'baseline-detail');
});

test('baseline-list', async ({ page }) => {
  await openProject(page, addBaseline(FIT_OUT, 'baseline-2'), 'baseline', TODAY);
  await tapButton(page, /^Baselines:/);
  await captureScreen(page, 'baseline-list');
  await tapButton(page, 'Actions for Baseline 2');
  await captureScreen(page, 'baseline-actions');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'baseline-rename');
});

test('baseline-deleted-tasks', async ({ page }) => {
  await openProject(page, deleteTasks(FIT_OUT, ['Services']), 'baseline', TODAY);
  await scrollToEnd(page);
  await captureScreen(page, 'baseline-deleted-tasks');
});

test('diagnostics', async ({ page }) => {
  await openProject(page, FIT_OUT, 'diagnostics', TODAY);
  await captureScreen(page, 'diagnostics');
  await tapButton(page, /^Warning: Electricians/);
  await captureScreen(page, 'diagnostics-overload');
  await page.getByLabel('Dismiss').tap({ position: { x: 10, y: 10 } });
  await page.getByText('Schedule quality').tap();
  await tapButton(page, /^Missing links/);
  await captureScreen(page, 'diagnostics-quality');
});

test('tracking screens @wide', async ({ page }) => {
  await openProject(page, FIT_OUT, 'overview', TODAY);
  await captureScreen(page, 'overview');
  await tapButton(page, /^Electrical first fix, Electricians/);
  await captureScreen(page, 'progress');
  await tapButton(page, 'Close');
  await tapButton(page, /^SPI/);
  await captureScreen(page, 'baseline');
  await openProject(page, FIT_OUT, 'diagnostics', TODAY);
  await captureScreen(page, 'diagnostics');
});

const STATES = {
  'overview-empty': [buildProject(), 'overview'],
  'overview-large': [LARGE_PLAN, 'overview'],
  'overview-overdue': [buildProject(createFitOutSpec(false)), 'overview'],
  'progress-milestone': [FIT_OUT, 'progress/Services inspection'],
  'progress-summary': [FIT_OUT, 'progress/Services'],
  'progress-long-name': [LARGE_PLAN, 'progress/T7'],
  'progress-deleted': [FIT_OUT, 'progress/deleted'],
  'baseline-empty': [buildProject(), 'baseline'],
  'baseline-none': [LARGE_PLAN, 'baseline'],
  'baseline-no-costs': [NO_RATES_PLAN, 'baseline'],
  'overview-no-costs': [NO_RATES_PLAN, 'overview'],
  'overview-finished': [buildProject({ tasks: { Survey: createDoneTask(3, '2027-03-08', TODAY) } }), 'overview'],
  'diagnostics-empty': [buildProject(), 'diagnostics'],
  'diagnostics-clear': [buildProject({ tasks: { A: 2, B: 3 }, dependencies: [['A', 'B']] }), 'diagnostics'],
  'diagnostics-large': [LARGE_PLAN, 'diagnostics'],
} as const;

for (const [name, [project, path]] of Object.entries(STATES)) {
  test(name, async ({ page }) => {
    await openProject(page, project, path, TODAY);
    await captureScreen(page, name);
  });
}
