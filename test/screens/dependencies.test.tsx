import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getLinkLines } from '@test/builders/task-queries';
import { renderProject } from '@test/support/render-app';
import { pressControl, typeText } from '@test/support/user-actions';

const PLAN = buildProject({
  tasks: { Dig: 3, Pour: 2, Prüfung: 1, Shell: { children: { Walls: 2 } } },
  dependencies: [['Dig', 'Pour']],
});
const SEARCH_LABEL = 'Search by name or number';

test('a successor is added with a type and a negative lag typed with a decimal comma', async () => {
  const app = await renderProject(PLAN, 'task/Pour');

  await pressControl('Add successor');
  await pressControl(/^3 Prüfung/);
  await pressControl(/^Start to start/);
  await typeText('Lag', '-1,5');
  await pressControl('Save');

  expect(app.getProject().dependencies[1]).toMatchObject({
    predecessorId: 'Pour',
    successorId: 'Prüfung',
    type: 'SS',
    lagDays: -1.5,
  });
  expect(screen.getByText('Start to start · lag −1.5 days')).toBeOnTheScreen();
});

test.each([
  ['PRUF', '3 Prüfung'],
  ['4.1', '4.1 Walls'],
])('searching the picker for %s finds only %s', async (searchText, expectedTitle) => {
  await renderProject(PLAN, 'dependency?successorId=Pour');

  await typeText(SEARCH_LABEL, searchText);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('1 Dig')).toBeNull();
});

test('a search with no result shows the empty state', async () => {
  await renderProject(PLAN, 'dependency?successorId=Pour');

  await typeText(SEARCH_LABEL, 'roof');

  expect(screen.getByText('No matching tasks')).toBeOnTheScreen();
});

test('the picker omits the task itself', async () => {
  await renderProject(PLAN, 'dependency?successorId=Pour');

  expect(screen.queryByText('2 Pour')).toBeNull();
});

test('the picker marks a task that is already linked', async () => {
  await renderProject(PLAN, 'dependency?successorId=Pour');

  expect(screen.getByText('Linked')).toBeOnTheScreen();
});

test('the picker mounts only a window of a large plan', async () => {
  const tasks = Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`Task ${index}`, 1]));
  await renderProject(buildProject({ tasks: { First: 1, ...tasks } }), 'dependency?successorId=First');

  expect(screen.getAllByText(/^\d+ Task/).length).toBeLessThan(60);
});

test('a link into a summary offers only the types that lead to its start', async () => {
  await renderProject(PLAN, 'dependency?successorId=Shell');

  await pressControl(/^1 Dig/);

  expect(screen.getByLabelText(/^Finish to finish/)).toBeDisabled();
  expect(screen.getByLabelText(/^Start to start/)).toBeEnabled();
});

test('a lag out of range blocks the save at its field', async () => {
  const app = await renderProject(PLAN, 'dependency?dependencyId=Dig-Pour-FS');

  await typeText('Lag', '400');
  await pressControl('Save');

  expect(screen.getByText('Lag must be between −365 and 365 days')).toBeOnTheScreen();
  expect(app.getProject()).toEqual(PLAN);
});

test('a saved link can take another predecessor', async () => {
  const app = await renderProject(PLAN, 'task/Pour');

  await pressControl(/^1 Dig, Finish to start/);
  await pressControl('1 Dig, Predecessor');
  await pressControl(/^3 Prüfung/);
  await pressControl('Save');

  expect(getLinkLines(app.getProject())).toEqual(['Prüfung FS Pour']);
});

test('a link is removed as a named undo step', async () => {
  const app = await renderProject(PLAN, 'task/Pour');

  await pressControl(/^1 Dig, Finish to start/);
  await pressControl('Remove link');

  expect(app.getProject().dependencies).toEqual([]);
  expect(app.stores.openProject.getState().undoLabel).toBe('unlink Dig to Pour');
  expect(app.getPathname()).toBe('/project/project-1/task/Pour');
});

test('a removed link’s route shows the missing-record state', async () => {
  await renderProject(PLAN, 'dependency?dependencyId=removed');

  expect(screen.getByText('This link is no longer here')).toBeOnTheScreen();
});
