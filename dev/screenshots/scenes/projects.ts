import { test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';

import { createRulesFromDayLengths } from '@/lib/model/calendars';
import { openApp, openProject } from '../../../e2e/support/open-app';
import { DISK_FULL_KEY } from '../../stand-ins/browser-storage';
import { captureScreen } from '../capture';

const TODAY = '2027-03-10';
const EXAMPLE = buildExample(TODAY);
const PROJECTS = [
  EXAMPLE,
  buildProject({
    id: 'launch',
    name: 'Spring product launch',
    start: '2027-03-15',
    tasks: { Brief: 8, Samples: 5, Campaign: 12, Rollout: 9 },
    dependencies: [
      ['Brief', 'Samples'],
      ['Brief', 'Campaign'],
      ['Campaign', 'Rollout'],
    ],
  }),
  buildProject({
    id: 'bridge',
    name: '滨江大桥 Sanierung der Nordrampe mit Entwässerung und Lärmschutzwand, zweiter Bauabschnitt',
    tasks: { Survey: { durationDays: 20, percentComplete: 75, actualStart: '2027-01-04' }, Handover: 0 },
    dependencies: [['Survey', 'Handover']],
  }),
  buildProject({ id: 'empty', name: 'Garden studio', createdAt: '2026-12-01T09:00:00.000Z' }),
];

const tapButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().tap();

test('no projects', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'projects-empty');
});

test('project list @wide', async ({ page }) => {
  await openApp(page, { projects: PROJECTS, today: TODAY });
  await captureScreen(page, 'projects');
});

test('project list and its menu', async ({ page }) => {
  await openApp(page, { projects: PROJECTS, today: TODAY });
  await captureScreen(page, 'projects');
  await tapButton(page, 'Actions for Spring product launch');
  await captureScreen(page, 'projects-menu');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'projects-delete');
});

test('damaged file and full disk', async ({ page }) => {
  await openApp(page, { projects: [EXAMPLE, { ...EXAMPLE, id: 'damaged', start: 'never' }], today: TODAY });
  await captureScreen(page, 'projects-damaged');
  await page.evaluate((key) => localStorage.setItem(key, 'true'), DISK_FULL_KEY);
  await tapButton(page, /^Actions for Example/);
  await tapButton(page, 'Duplicate');
  await captureScreen(page, 'save-failure-duplicate');
});

for (const tag of ['', ' @wide']) {
  test(`two unsaved projects${tag}`, async ({ page }) => {
    await openApp(page, { projects: PROJECTS.slice(0, 2), today: TODAY });
    await page.evaluate((key) => localStorage.setItem(key, 'true'), DISK_FULL_KEY);
    for (const { name } of PROJECTS.slice(0, 2)) {
      await page.getByRole('button', { name: `Actions for ${name}`, exact: true }).tap();
      await tapButton(page, 'Duplicate');
    }
    await tapButton(page, /^Changes are not saved/);
    await captureScreen(page, 'save-failure-details');
    await tapButton(page, 'Close');
    await tapButton(page, /^Example café refit copy/);
    await captureScreen(page, 'save-failure');
    await page.getByRole('tab', { name: 'Gantt' }).tap();
    await captureScreen(page, 'save-failure-gantt');
  });
}

test('project restored from its backup', async ({ page }) => {
  await openProject(page, EXAMPLE, 'settings', TODAY);
  await page.getByLabel('Project name').fill('Renamed');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await page.getByRole('button', { name: /^Renamed/ }).waitFor();
  await openApp(page, { projects: [{ ...EXAMPLE, start: 'never' }], today: TODAY });
  await page.getByText('Restored from an earlier save').waitFor();
  await captureScreen(page, 'projects-restored');
});

test('recovery from a render error', async ({ page }) => {
  await openProject(page, EXAMPLE, 'overview', TODAY);
  await tapButton(page, 'Project menu');
  // Project settings formats dates as it renders, which now throws.
  await page.evaluate(() => Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null }) && null);
  await tapButton(page, 'Project settings');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'recovery');
});

test('new project', async ({ page }) => {
  await openApp(page, { url: '/new-project' });
  await tapButton(page, 'Save');
  await captureScreen(page, 'new-project-error');
  await page.getByLabel('Project name').fill('Garden studio');
  await captureScreen(page, 'new-project');
  await tapButton(page, 'Close');
  await captureScreen(page, 'discard-changes');
  await tapButton(page, 'Keep editing');
  await tapButton(page, /^Start date/);
  await captureScreen(page, 'date-picker');
});

test('settings', async ({ page }) => {
  await openApp(page, { url: '/settings' });
  await captureScreen(page, 'settings');
  await page.getByText('Privacy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await tapButton(page, /^Currency/);
  await page.getByLabel('Search by name or code').waitFor();
  await captureScreen(page, 'settings-currency');
});

test('project settings', async ({ page }) => {
  const rules = createRulesFromDayLengths({
    holidays: ['2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29', '2027-05-03'],
    exceptions: [{ date: '2027-03-20', hours: 5 }],
  });
  await openProject(page, { ...EXAMPLE, calendars: [{ ...EXAMPLE.calendars[0], ...rules }] }, 'settings', TODAY);
  await captureScreen(page, 'project-settings');
  await page.getByLabel('Hours differ by day').last().tap();
  await page.getByLabel('Friday hours').fill('5');
  await page.getByRole('button', { name: 'Add working days' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-settings-calendar');
  await tapButton(page, 'Add working days');
  await captureScreen(page, 'project-settings-add-days');
});
