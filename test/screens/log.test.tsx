import { buildLogEntry } from '@test/builders/log-entry';
import { buildSiteProject } from '@test/builders/site-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pressControl, typeText } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

import { deleteTasks } from '@/lib/edits/delete-tasks';

const PROJECT = buildSiteProject({
  log: [
    buildLogEntry({ id: 'a', taskId: 'Dig', reason: 'weather', note: 'Rain', taskLostDays: 2, projectLostDays: 2 }),
    buildLogEntry({ id: 'b', taskId: 'Walls', reason: 'weather', taskLostDays: 3, projectLostDays: 1 }),
  ],
});

test('totals the lost days by reason', async () => {
  await renderProject(PROJECT, 'log');

  expect(screen.getByText('The finish lost 3 days')).toBeOnTheScreen();
  expect(screen.getByText('2 delays · tasks lost 5 days')).toBeOnTheScreen();
});

test('adds an entry on the project', async () => {
  await renderProject(buildSiteProject(), 'log');

  await pressControl('Add entry');
  await typeText('Note', 'Client visit');
  await pressControl('Save');

  expect(screen.getByLabelText('Whole project, Mon 4 Jan, Client visit')).toBeOnTheScreen();
});

test('refuses an empty entry', async () => {
  await renderProject(PROJECT, 'log-entry');

  await pressControl('Save');

  expect(screen.getByText('Write a note, or choose a reason')).toBeOnTheScreen();
});

test('a task shows its entries, which can be edited', async () => {
  await renderProject(PROJECT, 'progress/Dig');

  await pressControl(/Weather: Rain/);
  await pressControl('Design');
  await pressControl('Save');

  expect(screen.getByLabelText(/Design: Rain/)).toBeOnTheScreen();
});

test('deletes an entry', async () => {
  const app = await renderProject(PROJECT, 'log');

  await pressControl(/^Dig,/);
  await pressControl('Delete entry');

  expect(app.getProject().log.map(({ id }) => id)).toEqual(['b']);
});

test('an entry persists after its task is deleted', async () => {
  await renderProject(deleteTasks(PROJECT, ['Dig']), 'log');

  expect(screen.getByText('Dig (deleted)')).toBeOnTheScreen();
});

test('shares a workbook', async () => {
  const { services } = await renderProject(PROJECT, 'log');

  await pressControl('Export for Excel');
  await advanceTime(500);

  expect(services.shareSheet.sharedFiles[0].name).toMatch(/\.log\.xlsx$/);
});
