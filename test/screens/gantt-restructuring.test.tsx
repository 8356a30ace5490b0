import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getOutlineLines } from '@test/builders/task-queries';
import {
  getRow,
  getShapes,
  listRowNames,
  pressMenuAction,
  pressRow,
  renderGantt,
  runAccessibilityAction,
} from '@test/support/gantt';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';

const TASKS = { Shell: { children: { Walls: 3, Roof: 2 } }, Paint: 2, Fence: 15 };
const PLAN = buildProject({
  tasks: TASKS,
  resources: { Crew: {} },
  calendars: { Everyday: { workingDays: [0, 1, 2, 3, 4, 5, 6] } },
});

describe('Move to…', () => {
  test('moves a task to the chosen phase and position', async () => {
    const app = await renderGantt(PLAN, { taskId: 'Fence' });

    await pressMenuAction('Move to…');
    await pressControl('Shell, 1');
    await pressControl('After Walls');

    expect(getOutlineLines(app.getProject())).toEqual(['Shell', '  Walls', '  Fence', '  Roof', 'Paint']);
  });

  test('is a screen-reader action of a row', async () => {
    const app = await renderGantt(PLAN);

    await runAccessibilityAction(getRow('Shell'), 'Move to…');
    await pressControl('At the end');

    expect(getOutlineLines(app.getProject())).toEqual(['Paint', 'Fence', 'Shell', '  Walls', '  Roof']);
  });
});

describe('with several tasks selected', () => {
  async function openMenu() {
    const app = await renderGantt(PLAN, { taskId: 'Shell' });
    await pressMenuAction('Select several tasks');
    await pressRow('Paint');
    await pressControl('More');
    return app;
  }

  test('a resource is assigned to each', async () => {
    const app = await openMenu();

    await pressControl('Assign a resource');
    await pressControl('Crew');

    expect(app.getProject().assignments.map(({ taskId }) => taskId)).toEqual(['Walls', 'Roof', 'Paint']);
  });

  test('a typed name creates the resource', async () => {
    await openMenu();
    await pressControl('Assign a resource');

    await typeText('Search, or type a new name', 'Ann');
    await pressControl('Add “Ann”');

    expect(screen.getByText('Assigned Ann to 3 tasks')).toBeOnTheScreen();
  });

  test('a calendar is set on each', async () => {
    const app = await openMenu();

    await pressControl('Set calendar');
    await pressControl('Everyday');

    expect(app.getProject().tasks.map(({ calendarId }) => calendarId)).toEqual([
      null,
      'Everyday',
      'Everyday',
      'Everyday',
      null,
    ]);
  });

  test('each is marked done', async () => {
    const app = await openMenu();

    await pressControl(/^Mark done/);

    expect(app.getProject().tasks.map(({ percentComplete }) => percentComplete)).toEqual([0, 100, 100, 100, 0]);
  });
});

describe('Repeat', () => {
  async function openRepeat() {
    const app = await renderGantt(PLAN, { taskId: 'Paint' });
    await pressMenuAction('Repeat…');
    return app;
  }

  test('draws weekly occurrences to the project finish on one row', async () => {
    await openRepeat();

    await pressControl('Repeat');

    expect(listRowNames()).toEqual(['Shell', 'Walls', 'Roof', 'Paint', 'Fence']);
    expect(getShapes('Paint').task.d.match(/M/g)).toHaveLength(3);
  });

  test('draws a bracket when the summary is expanded', async () => {
    await openRepeat();
    await pressControl('Repeat');

    await pressControl('Expand Paint');

    expect(Object.keys(getShapes('Paint'))).toEqual(['summary']);
  });

  test('takes a frequency and a count', async () => {
    const app = await openRepeat();

    await selectSegment('How often', 'Monthly');
    await typeText('Times', '3');
    await pressControl('Repeat');

    expect(app.getProject().tasks.flatMap(({ constraintDate }) => constraintDate ?? [])).toEqual([
      '2027-02-04',
      '2027-03-04',
    ]);
  });

  test('shows an error for a count out of range', async () => {
    await openRepeat();

    await typeText('Times', '999');

    expect(screen.getByText('Enter a number from 2 to 260')).toBeOnTheScreen();
  });
});
