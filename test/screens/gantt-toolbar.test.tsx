import { buildProject } from '@test/builders/build-project';
import { getRow, getShapes, HIDDEN, listRowNames, pressMenuAction, pressRow, renderGantt } from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, selectSegment, typeText } from '@test/support/user-actions';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { lightColors } from '@/theme';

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

describe('keys typed in quick succession', () => {
  async function typeQuickly() {
    await renderGantt(PROJECT);
    await searchTasks('e');
    await typeText('Search tasks', 'ey');
  }

  test('change the rows when typing pauses', async () => {
    await typeQuickly();
    expect(listRowNames()).toContain('Fence');

    await advanceTime(300);

    expect(listRowNames()).toEqual(['Keys']);
  });

  test('are kept when the search is closed at once', async () => {
    await typeQuickly();

    await pressControl('Done');

    expect(screen.getByLabelText('Remove “ey”')).toBeOnTheScreen();
  });
});

test('a closed search stays in effect as a chip', async () => {
  await renderGantt(PROJECT);
  await searchTasks('fence');

  await pressControl('Done');

  expect(screen.getByLabelText('Remove “fence”')).toBeOnTheScreen();
});

test('a search with no results offers a reset', async () => {
  await renderGantt(PROJECT);
  await searchTasks('scaffold');

  await pressControl('Show all tasks');

  expect(listRowNames()).toEqual(ALL_NAMES);
});

test('combined filters show the common matches under their ancestors', async () => {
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

async function chooseView(...labels: string[]) {
  await pressControl('View options');
  for (const label of labels) await pressControl(label);
}

test('a date window of one week hides later work', async () => {
  await renderGantt(PROJECT);

  await chooseFilters('Next 1 week');

  expect(listRowNames()).toEqual(['Site', 'Dig', 'Fence']);
});

test('a date window can have chosen dates', async () => {
  await renderGantt(PROJECT);
  await pressControl('Filter');
  await pressControl('Choose dates');

  await pickDate(/^From/, '2027-01-11');
  await pressControl(/^Show \d/);

  expect(listRowNames()).toEqual(['Prüfung', 'Keys']);
});

describe('a focus on a phase', () => {
  test('is chosen in the Filter sheet', async () => {
    await renderGantt(PROJECT);

    await chooseFilters('Phase, Any', 'Site, 1');

    expect(listRowNames()).toEqual(['Site', 'Dig', 'Fence']);
  });

  test('is chosen on the phase’s card', async () => {
    await renderGantt(PROJECT, { taskId: 'Site' });

    await pressControl('Focus');

    expect(listRowNames()).toEqual(['Site', 'Dig', 'Fence']);
  });
});

describe('Colour by Resource', () => {
  test('keeps a red outline on a critical bar', async () => {
    await renderGantt(PROJECT);

    await chooseView('Colour by Resource', 'Close sheet');

    expect(getShapes('Dig')).toMatchObject({
      task: { fill: lightColors.blueSeriesRemaining },
      criticalOutline: { stroke: lightColors.criticalDone },
    });
  });

  test('shows a legend', async () => {
    await renderGantt(PROJECT);

    await chooseView('Colour by Resource', 'Close sheet');

    expect(screen.getByTestId('color-legend')).toHaveTextContent('CrewUnassignedCritical');
  });
});

test('"Links: None" leaves only the bar in a row that a link crosses', async () => {
  await renderGantt(PROJECT);
  expect(getShapes('Fence')).toHaveProperty('criticalLink');

  await chooseView('Links: None', 'Close sheet');

  expect(Object.keys(getShapes('Fence'))).toEqual(['task']);
});

test('choosing a column shows the list with that column', async () => {
  await renderGantt(PROJECT);

  await chooseView('Columns', 'Resources', 'Done');

  expect(within(getRow('Dig')).getByText('Crew')).toBeOnTheScreen();
});

test('a bar is labelled with its resource', async () => {
  await renderGantt(PROJECT);

  expect(screen.getAllByText('Crew', HIDDEN)).toHaveLength(2);
});

describe('Show only this chain', () => {
  async function showChain() {
    await pressControl('Why?');
    fireEvent(screen.getByLabelText('Show only this chain'), 'valueChange', true);
    await advanceTime();
    await pressControl('Close sheet');
  }

  test('ends the search', async () => {
    await renderGantt(PROJECT);
    await searchTasks('keys');
    await pressRow('Keys');

    await showChain();

    expect(listRowNames()).toEqual(['Site', 'Dig', 'Prüfung', 'Keys']);
  });

  test('is off for another task', async () => {
    await renderGantt(PROJECT, { taskId: 'Keys' });
    await showChain();

    await pressRow('Prüfung');
    await pressControl('Why?');

    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  });
});

describe('a selection of two tasks, one of which a search hides', () => {
  async function selectAndSearch() {
    const app = await renderGantt(PROJECT);
    await chooseView('Select several tasks');
    await pressRow('Fence');
    await pressRow('Keys');
    await searchTasks('keys');
    return app;
  }

  test('deletes only the task that is shown', async () => {
    const app = await selectAndSearch();

    await pressControl('Delete');
    await answerDialog('Delete');

    expect(app.getProject().tasks.map(({ name }) => name)).toEqual(['Site', 'Dig', 'Fence', 'Prüfung']);
  });

  test('includes both tasks again when the search ends', async () => {
    await selectAndSearch();

    await pressControl('Clear search');

    expect(screen.getByText('2 tasks selected')).toBeOnTheScreen();
  });
});

test('with a sort on, Order first returns to the outline, where a move shows', async () => {
  await renderGantt(PROJECT, { taskId: 'Fence' });
  await chooseFilters('Sort by Duration');

  await pressMenuAction('Order, Show the whole outline to reorder');
  await pressControl('Move up');
  await pressControl('Close sheet');

  expect(listRowNames().slice(1, 3)).toEqual(['Fence', 'Dig']);
});

test('a custom field can filter the rows', async () => {
  const tasks = { Dig: { customValues: { zone: 'East' } }, Pour: { customValues: { zone: 'West' } } };
  await renderGantt(buildProject({ tasks, customFields: [{ id: 'zone', name: 'Zone', externalId: null }] }));

  await chooseFilters('Zone, Any', 'West', 'Done');

  expect(listRowNames()).toEqual(['Pour']);
  expect(screen.getByLabelText('Remove Zone: West')).toBeOnTheScreen();
});
