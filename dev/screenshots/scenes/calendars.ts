import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { createDerivedRules } from '@/lib/model/calendars';

import { tapButton } from '../../../e2e/support/gantt';
import { openProject } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';

const LEAVE = { name: 'Leave', start: '2027-01-11', finish: '2027-01-15', intervals: [] };
const PROJECT = buildProject({
  tasks: { Frame: 10 },
  resources: { Carpenter: { stdRate: 32_000, rateUnit: 'day', calendar: createDerivedRules({ exceptions: [LEAVE] }) } },
  assignments: [['Frame', 'Carpenter']],
});

test('public holidays', async ({ page }) => {
  await openProject(page, PROJECT, 'settings');
  await tapButton(page, 'Add public holidays');
  await page.getByText('United Kingdom: England').waitFor();
  await captureScreen(page, 'public-holidays-sheet');
  await tapButton(page, 'United Kingdom: England');
  await captureScreen(page, 'public-holidays');
});

test('scheduling options', async ({ page }) => {
  await openProject(page, PROJECT, 'settings');
  await tapButton(page, 'Scheduling options');
  await page.getByText('A finish held into time off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'scheduling-options');
});

test('a further calendar', async ({ page }) => {
  await openProject(page, PROJECT, 'settings');
  await page.getByRole('button', { name: /^Add a calendar/ }).tap();
  await captureScreen(page, 'calendar-presets');
  await page.getByText('Six days').tap();
  await page.getByLabel('Own hours or shifts').last().tap();
  await page.getByLabel('Hours or shifts of a working day').fill('06:00-10:00, 10:30-14:30');
  await captureScreen(page, 'calendar');
});

test('a resource’s days off', async ({ page }) => {
  await openProject(page, PROJECT, 'resource/Carpenter');
  await captureScreen(page, 'resource-days-off');
  await tapButton(page, 'Add days off');
  await captureScreen(page, 'resource-days-off-sheet');
});
