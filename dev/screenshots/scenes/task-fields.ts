import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const PROJECT = buildProject({
  name: 'Substation',
  statusDate: '2027-01-06',
  calendars: { 'Six-day week': { workingDays: [1, 2, 3, 4, 5, 6] } },
  customFields: [
    { id: 'area', name: 'Area', externalId: null },
    { id: 'contractor', name: 'Contractor', externalId: null },
  ],
  tasks: {
    Excavate: { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04', fixedCost: 480_000 },
    Inspect: { durationDays: 0.125, secondConstraint: { type: 'FNLT', date: '2027-01-20' } },
    Cure: { durationDays: 3, isElapsed: true },
    Transformer: {
      durationDays: 2,
      pinnedDates: { start: '2027-01-18', finish: '2027-01-19' },
      externalId: '4',
      code: 'A1040',
      fixedCost: 1_250_000,
      customValues: { area: 'North compound' },
    },
    Survey: { notes: 'Levels taken at each grid line. '.repeat(40_000) },
  },
  dependencies: [
    ['Excavate', 'Inspect'],
    ['Inspect', 'Cure', 'FS', 1, { isElapsed: true }],
    ['Cure', 'Transformer'],
  ],
  resources: { Crew: { stdRate: 4500 } },
  assignments: [['Excavate', 'Crew', { workHours: 30 }]],
});

const PATHS = {
  'part-day': 'task/Inspect',
  elapsed: 'task/Cure',
  pinned: 'task/Transformer',
  'unpin-all': 'overview',
  lag: 'dependency?dependencyId=Inspect-Cure-FS',
  work: 'assignment?assignmentId=Excavate-Crew',
};

for (const [name, path] of Object.entries(PATHS)) {
  test(`task fields: ${name}`, async ({ page }) => {
    await openProject(page, PROJECT, path);
    await captureScreen(page, `fields-${name}`);
  });
}

test('task fields: more options', async ({ page }) => {
  await openProject(page, PROJECT, 'task/Transformer');
  await tapButton(page, 'More options');
  await page.getByRole('button', { name: 'Add a custom field' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields-expanded');
  await tapButton(page, 'Rename or delete Area');
  await captureScreen(page, 'fields-definition');
  await tapButton(page, 'Close sheet');
  await page.getByRole('button', { name: /^Works on/ }).tap();
  await captureScreen(page, 'fields-works-on');
});

test('task fields: progress', async ({ page }) => {
  await openProject(page, PROJECT, 'progress/Excavate');
  await page.getByLabel('Actual cost of Price').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields-progress');
});

test('task fields: a long note', async ({ page }) => {
  await openProject(page, PROJECT, 'task/Survey');
  await tapButton(page, 'Next part of the note');
  await page.getByRole('button', { name: 'Delete task' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields-long-note');
});
