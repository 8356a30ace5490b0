import { expect, test, type Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { readFileSync } from 'node:fs';

import { mspdiWriter } from '@/lib/formats/mspdi/write-mspdi';
import { runJobSync } from '@/lib/jobs/job';

import { getRow, tapButton } from './support/gantt';
import { openApp, openProject, pickFile } from './support/open-app';
import { connectTouchScreen } from './support/touch';

const SNAG_COUNT = 40;
const snags = Object.fromEntries(Array.from({ length: SNAG_COUNT }, (_value, index) => [`Snag ${index + 1}`, 1]));
const project = buildProject({
  name: 'Clinic extension',
  tasks: { Dig: 5, Fence: 2, Pour: 2, Snagging: { children: snags } },
  dependencies: [
    ['Dig', 'Pour'],
    ['Fence', 'Pour'],
  ],
});

async function importPlan(page: Page) {
  await openApp(page);
  await pickFile(page, 'Import', { name: 'clinic.xml', content: runJobSync(mspdiWriter.write(project)) });
  await tapButton(page, 'Create project');
  await expect(getRow(page, 'Pour')).toHaveAccessibleName(/Mon 11 January to Tue 12 January, critical/);
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return { name: (await download).suggestedFilename(), content: readFileSync(await (await download).path()) };
}

async function lengthenFence(page: Page) {
  await getRow(page, 'Fence').getByText('Fence').tap();
  await page.getByText(/3 days of float/).tap();
  await page.getByRole('textbox', { name: 'Duration' }).fill('7d');
  await tapButton(page, 'Save');
}

test('an imported plan recalculates after an edit', async ({ page }) => {
  await importPlan(page);

  await lengthenFence(page);

  await expect(getRow(page, 'Pour')).toHaveAccessibleName(/Wed 13 January to Thu 14 January/);
});

test('an edit of an imported plan persists after a reload', async ({ page }) => {
  await importPlan(page);

  await lengthenFence(page);

  await expect(getRow(page, 'Pour')).toHaveAccessibleName(/Wed 13 January to Thu 14 January/);
  await page.reload();

  await expect(getRow(page, 'Pour')).toHaveAccessibleName(/Wed 13 January to Thu 14 January/);
  await expect(getRow(page, 'Fence')).toHaveAccessibleName(/critical/);
  await expect(getRow(page, 'Dig')).toHaveAccessibleName(/2 days of float/);
});

test('an imported plan scrolls to its later rows', async ({ page }) => {
  await importPlan(page);
  const touchScreen = await connectTouchScreen(page);

  await expect(async () => {
    await touchScreen.press({ x: 80, y: 700 });
    await touchScreen.moveTo({ x: 80, y: 200 });
    await touchScreen.release();
    await expect(getRow(page, `Snag ${SNAG_COUNT}`)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('an exported workbook imports again', async ({ page }) => {
  await openProject(page, project, 'export');
  await tapButton(page, 'Plan file');
  await page.getByRole('button', { name: /^Format/ }).tap();
  await page.getByRole('radio', { name: 'Excel workbook' }).tap();
  const file = await downloadFile(page, 'Share Excel workbook file');

  await page.goto('/');
  await pickFile(page, 'Open file', file);

  await expect(page.getByText('44 of 44 dates match the file')).toBeVisible();
});

test('progress recorded on another phone is merged', async ({ page, browser }) => {
  await openProject(page, project, 'merge');
  const sentFile = await downloadFile(page, 'Share a copy');

  const sitePage = await browser.newPage();
  await openApp(sitePage);
  await pickFile(sitePage, 'Import', sentFile);
  await tapButton(sitePage, 'Create project');
  await sitePage.getByRole('tab', { name: 'Overview' }).tap();
  await sitePage.getByRole('checkbox', { name: /Dig/ }).tap();
  await tapButton(sitePage, 'Back');
  await tapButton(sitePage, 'Actions for Clinic extension');
  const returnedFile = await downloadFile(sitePage, 'Share a copy');
  await sitePage.close();

  await page.goto('/');
  await pickFile(page, 'Open file', returnedFile);
  await tapButton(page, 'Merge');
  await tapButton(page, 'Apply 1 update');
  await page.getByRole('tab', { name: 'Gantt' }).tap();

  await expect(getRow(page, 'Dig')).toHaveAccessibleName(/100% complete|done/i);
});

test('the shared image is a PNG of the size that the preview states', async ({ page }) => {
  await openProject(page, project, 'export');
  await tapButton(page, 'Image');
  const sizeText = await page.getByText(/pixels$/).textContent();

  const { name, content } = await downloadFile(page, 'Share image');

  expect(name).toBe('Clinic extension.png');
  expect(`${content.readUInt32BE(16)} × ${content.readUInt32BE(20)} pixels`).toBe(sizeText);
});

test('a date picked in Shanghai is the same date in Los Angeles', async ({ browser }) => {
  const shanghaiPage = await browser.newPage({ timezoneId: 'Asia/Shanghai' });
  await openProject(shanghaiPage, project, 'task/Dig');
  await shanghaiPage.getByRole('button', { name: /^Deadline/ }).tap();
  await tapButton(shanghaiPage, '2027-01-11');
  await tapButton(shanghaiPage, 'Save');
  await tapButton(shanghaiPage, 'Project menu');
  await tapButton(shanghaiPage, 'Export');
  await tapButton(shanghaiPage, 'Plan file');
  const file = await downloadFile(shanghaiPage, 'Share Ganttfold file');

  const losAngelesPage = await browser.newPage({ timezoneId: 'America/Los_Angeles' });
  await openProject(losAngelesPage, JSON.parse(file.content.toString()).project, 'task/Dig');

  await expect(losAngelesPage.getByRole('button', { name: 'Deadline, Mon 11 Jan' })).toBeVisible();
});
