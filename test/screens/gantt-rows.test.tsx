import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import {
  getRow,
  getShapes,
  HIDDEN,
  LIST_HEIGHT,
  listRowNames,
  pressMenuAction,
  pressRow,
  renderGantt,
  ROW_HEIGHT,
  scrollToRow,
  startGesture,
} from '@test/support/gantt';
import { advanceTime } from '@test/support/render-app';
import { answerDialog, pressControl, typeText } from '@test/support/user-actions';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openProjectScreen } from '@/components/navigation/routes';
import { darkColors, lightColors } from '@/theme';

const PARALLEL_PATHS: ProjectSpec = {
  tasks: { A: 5, C: 2, D: 1 },
  dependencies: [
    ['A', 'D'],
    ['C', 'D'],
  ],
};
const OUTLINE = buildProject({ tasks: { Site: { children: { Dig: 3, Fence: 1 } }, Pour: 2, Paint: 1 } });
const LANDSCAPE = { width: 844, height: 390 };

describe('acceptance check 4: with A (5d) and C (2d) before D', () => {
  test('C has 3 days of float', async () => {
    await renderGantt(buildProject(PARALLEL_PATHS));

    await pressRow('C');

    expect(screen.getByText(/3 days of float/)).toBeOnTheScreen();
  });

  test('only A and D have the critical colour', async () => {
    await renderGantt(buildProject(PARALLEL_PATHS));

    const strokes = [getShapes('A').criticalTask, getShapes('C').task, getShapes('D').criticalTask].map(
      ({ stroke }) => stroke,
    );

    expect(strokes).toEqual([lightColors.criticalDone, lightColors.taskDone, lightColors.criticalDone]);
  });
});

describe('acceptance check 12: in dark appearance', () => {
  const renderDark = () => renderGantt(buildProject(PARALLEL_PATHS), { settings: { appearance: 'dark' } });

  test('the chart has a dark background', async () => {
    await renderDark();

    expect(screen.getByTestId('gantt-body')).toHaveStyle({ backgroundColor: darkColors.surface });
  });

  test('a critical bar differs in colour and in outline', async () => {
    await renderDark();

    const [criticalBar, otherBar] = [getShapes('A').criticalTask, getShapes('C').task];

    expect(criticalBar.stroke).toEqual(darkColors.criticalDone);
    expect(otherBar.stroke).toEqual(darkColors.taskDone);
    expect(criticalBar.strokeWidth).toBeGreaterThan(otherBar.strokeWidth);
  });
});

describe('a row', () => {
  test('shows its WBS code, duration and dates', async () => {
    await renderGantt(OUTLINE);

    expect(within(getRow('Dig')).getByText(/^1\.1 · 3d · (4–6 Jan|Jan 4–6)$/)).toBeOnTheScreen();
  });

  test('is low enough in landscape for nine to show', async () => {
    await renderGantt(OUTLINE, { window: LANDSCAPE });

    expect(getRow('Dig')).toHaveStyle({ height: 32 });
  });

  test('has a long name shortened in the middle', async () => {
    const name = 'Submit shop drawings and order the long lead items - roofing';
    await renderGantt(buildProject({ tasks: { [name]: 1 } }));

    expect(within(getRow(name)).getByText(/^Submit shop.*….* roofing$/)).toBeOnTheScreen();
  });

  test('of an inactive task is struck through', async () => {
    await renderGantt(buildProject({ tasks: { Dig: { isActive: false }, Pour: 1 } }));

    expect(within(getRow('Dig')).getByText('Dig')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('reads as one sentence', async () => {
    await renderGantt(buildProject(PARALLEL_PATHS));

    expect(getRow('A')).toHaveAccessibleName(/^A, task 1, 5 days, Mon.* to Fri.*, critical, no float$/);
  });

  test('grows with 200% text', async () => {
    await renderGantt(OUTLINE, { window: { fontScale: 2 } });

    expect(screen.getByTestId('row-drawing-Dig', HIDDEN)).toHaveProp('height', 82);
  });
});

describe('selection', () => {
  test('emphasizes the links of the task, also in the rows that they cross', async () => {
    await renderGantt(buildProject(PARALLEL_PATHS));

    await pressRow('A');

    expect(['A', 'C', 'D'].map((name) => 'selectedLink' in getShapes(name))).toEqual([true, true, true]);
  });

  test('opens the editor on a second tap', async () => {
    const app = await renderGantt(OUTLINE);

    await pressRow('Dig');
    await pressRow('Dig');

    expect(app.getPathname()).toBe('/project/project-1/task/Dig');
  });

  test('ends with Deselect', async () => {
    await renderGantt(OUTLINE, { taskId: 'Dig' });

    await pressControl('Deselect');

    expect(screen.queryByLabelText('Edit Dig')).toBeNull();
  });

  test('ends when the task is deleted', async () => {
    await renderGantt(OUTLINE, { taskId: 'Paint' });

    await pressControl('More');
    await pressControl(/^Delete/);
    await answerDialog('Delete');

    expect(listRowNames()).toEqual(['Site', 'Dig', 'Fence', 'Pour']);
    expect(screen.getByLabelText('Add task')).toBeOnTheScreen();
  });

  test('from another screen shows a task that a collapsed summary and a filter hide', async () => {
    const { stores } = await renderGantt(OUTLINE);
    await pressControl('Collapse Site');
    await act(async () => stores.ganttView.getState().updateQuery({ searchText: 'paint' }));

    await act(async () => openProjectScreen(OUTLINE.id, 'gantt', { taskId: 'Dig' }));
    await advanceTime();

    expect(getRow('Dig')).toBeSelected();
  });

  test('stays visible when its task is indented into a collapsed summary', async () => {
    await renderGantt(OUTLINE, { taskId: 'Pour' });
    await pressControl('Collapse Site');

    await pressMenuAction('Indent');

    expect(getRow('Pour')).toBeSelected();
  });

  test('of several tasks starts with a long press on a name', async () => {
    const app = await renderGantt(OUTLINE);

    const press = await startGesture('row-drag', { absoluteX: 60, y: listRowNames().indexOf('Pour') * ROW_HEIGHT });
    await press.release();
    await pressRow('Paint');
    await pressControl('Link in order');

    expect(app.getProject().dependencies).toMatchObject([{ predecessorId: 'Pour', successorId: 'Paint' }]);
  });
});

describe('the task card', () => {
  test('opens Progress', async () => {
    const app = await renderGantt(OUTLINE, { taskId: 'Pour' });

    await pressControl('Progress');

    expect(app.getPathname()).toMatch(/progress\/Pour$/);
  });

  test('has no Indent for an existing task', async () => {
    await renderGantt(OUTLINE, { taskId: 'Paint' });
    expect(screen.queryByLabelText('Indent')).toBeNull();
  });

  test('has Indent in place of Progress for a task that was just added', async () => {
    await renderGantt(OUTLINE, { taskId: 'Paint' });
    await pressControl('Add below');
    await typeText('New task', 'Snag');
    await pressControl('Add');
    await pressControl('Stop adding');

    await pressRow('Snag');

    expect(screen.getByLabelText('Indent')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Progress')).toBeNull();
  });

  test('has Progress for an added task after a visit to another tab', async () => {
    await renderGantt(OUTLINE, { taskId: 'Paint' });
    await pressControl('Add below');
    await typeText('New task', 'Snag');
    await pressControl('Add');
    await pressControl('Stop adding');
    await pressControl('Overview');
    await pressControl('Gantt');

    await pressRow('Snag');

    expect(screen.getByLabelText('Progress')).toBeOnTheScreen();
  });

  test('does not cover the last row, however tall it is', async () => {
    const cardHeight = 320;
    const tasks = Object.fromEntries(Array.from({ length: 40 }, (_value, index) => [`T${index}`, 1]));
    await renderGantt(buildProject({ tasks }), { taskId: 'T39' });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

    fireEvent(screen.getByTestId('gantt-dock'), 'layout', { nativeEvent: { layout: { height: cardHeight } } });
    await advanceTime();

    const [{ y: offset }] = scrollTo.mock.lastCall;
    expect(40 * ROW_HEIGHT - offset).toBeLessThanOrEqual(LIST_HEIGHT - cardHeight);
  });
});

describe('in an outline five levels deep', () => {
  const leaves = Object.fromEntries(Array.from({ length: 60 }, (_value, index) => [`T${index}`, 1]));
  const project = buildProject({
    tasks: { Site: { children: { East: { children: { Block: { children: { Floor: { children: leaves } } } } } } } },
  });

  test('the sticky header names the summaries above the first visible row', async () => {
    await renderGantt(project);

    await scrollToRow(30);

    expect(screen.getByTestId('sticky-header')).toHaveTextContent('Site › East › Block › Floor');
  });

  test('a task has the indent of one level', async () => {
    await renderGantt(project);

    await scrollToRow(30);

    expect(within(getRow('T30')).getByText(/ · 1d · /)).toHaveStyle({ left: 32 });
  });

  test('the sticky header goes to a chosen summary', async () => {
    await renderGantt(project);
    await scrollToRow(30);

    await pressControl('In Site, East, Block, Floor');
    await pressControl('Block');

    expect(screen.getByTestId('sticky-header')).toHaveTextContent('Site › East › Block');
  });
});

describe('collapsing', () => {
  async function showToLevel(label: string | RegExp) {
    await pressControl('View options');
    await pressControl('Show to level');
    await pressControl(label);
  }

  test('a summary hides its children', async () => {
    await renderGantt(OUTLINE);

    await pressControl('Collapse Site');

    expect(listRowNames()).toEqual(['Site', 'Pour', 'Paint']);
  });

  test('to the first level is undone by All levels', async () => {
    await renderGantt(OUTLINE);
    await showToLevel('Level 1');
    expect(listRowNames()).toHaveLength(3);

    await showToLevel('All levels');

    expect(listRowNames()).toHaveLength(5);
  });

  test('to the first level of a plan under one summary leaves its phases', async () => {
    const phases = { Site: { children: { Dig: 1 } }, Roof: { children: { Tile: 1 } } };
    await renderGantt(buildProject({ tasks: { House: { children: phases } } }));

    await showToLevel(/^Level/);

    expect(listRowNames()).toEqual(['House', 'Site', 'Roof']);
  });

  test('is remembered after a restart', async () => {
    const { services, stores, unmount } = await renderGantt(OUTLINE);
    await pressControl('Collapse Site');
    await stores.flushSaves();
    unmount();

    await renderGantt(OUTLINE, { services });

    expect(screen.getByLabelText('Expand Site')).toBeOnTheScreen();
  });
});

describe('an empty project', () => {
  test('shows the next action', async () => {
    await renderGantt(buildProject());

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('shows its first task as a row while the composer stays open', async () => {
    await renderGantt(buildProject());

    await pressControl('Add task');
    await typeText('New task', 'Pour slab 3d');
    await pressControl('Add');

    expect(listRowNames()).toEqual(['Pour slab']);
    expect(screen.getByLabelText('New task')).toBeOnTheScreen();
  });
});

test('a plan that fits the screen scrolls back to its first row when the card closes', async () => {
  await renderGantt(buildProject({ tasks: { Dig: 1, Pour: 1, Cure: 1 } }));
  await pressRow('Cure');
  await scrollToRow(1);

  await pressControl('Deselect');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: true });
});
