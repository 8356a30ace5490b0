import { buildProject } from '@test/builders/build-project';
import { listRowNames, renderGantt } from '@test/support/gantt';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

const PROJECT = buildProject({
  tasks: { Site: { children: { Dig: 5, Fence: 1 } }, Prüfung: 2, Keys: 0 },
  dependencies: [
    ['Dig', 'Prüfung'],
    ['Prüfung', 'Keys'],
  ],
  resources: { Crew: {} },
  assignments: [
    ['Dig', 'Crew'],
    ['Fence', 'Crew'],
  ],
});
const ALL_NAMES = ['Site', 'Dig', 'Fence', 'Prüfung', 'Keys'];

async function searchTasks(text: string) {
  await pressControl('Search');
  await typeText('Search tasks', text);
}

async function chooseFilters(...labels: string[]) {
  await pressControl('Filter');
  for (const label of labels) await pressControl(label);
  await pressControl(/^Show \d/);
}

test('search ignores case and accents', async () => {
  await renderGantt(PROJECT);

  await searchTasks('PRUF');

  expect(listRowNames()).toEqual(['Prüfung']);
});

test('a closed search stays in effect as a chip', async () => {
  await renderGantt(PROJECT);
  await searchTasks('fence');

  await pressControl('Done');

  expect(screen.getByLabelText('Remove “fence”')).toBeOnTheScreen();
});

test('a search with no results offers the way back', async () => {
  await renderGantt(PROJECT);
  await searchTasks('scaffold');

  await pressControl('Show all tasks');

  expect(listRowNames()).toEqual(ALL_NAMES);
});

test('filters combine, and keep ancestors as context', async () => {
  await renderGantt(PROJECT);

  await chooseFilters('Critical', 'Resource, Any', 'Crew', 'Done');

  expect(listRowNames()).toEqual(['Site', 'Dig']);
});

test('a tap on a chip removes only its filter', async () => {
  await renderGantt(PROJECT);
  await chooseFilters('Critical', 'Resource, Any', 'Crew', 'Done');

  await pressControl('Remove Critical');

  expect(listRowNames()).toEqual(['Site', 'Dig', 'Fence']);
});

test('Clear removes every chip', async () => {
  await renderGantt(PROJECT);
  await chooseFilters('Critical', 'Milestones');

  await pressControl('Clear');

  expect(listRowNames()).toEqual(ALL_NAMES);
});

test('sorting by finish orders the tasks within their summary', async () => {
  await renderGantt(PROJECT);

  await chooseFilters('Sort by Finish');

  expect(listRowNames()).toEqual(['Site', 'Fence', 'Dig', 'Prüfung', 'Keys']);
});

test('a group has a heading that collapses it', async () => {
  await renderGantt(PROJECT);
  await chooseFilters('Group by Resource');

  await pressControl('Crew, 2 tasks');

  expect(listRowNames()).toEqual(['Prüfung', 'Keys']);
});

test('the View sheet moves the divider without a drag', async () => {
  await renderGantt(PROJECT);

  await pressControl('View options');
  await selectSegment('Panes', 'Chart');

  expect(screen.getByLabelText(/^Divider/)).toHaveAccessibilityValue({ text: 'Chart only' });
});
