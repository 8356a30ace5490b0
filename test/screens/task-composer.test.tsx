import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';
import { pressTaskRow, submitTaskText } from '@test/support/plan-actions';
import { renderProject } from '@test/support/render-app';
import { answerDialog, pressControl, typeText } from '@test/support/user-actions';

async function openComposer() {
  const app = await renderProject(buildProject(), 'gantt');
  await pressControl('Add task');
  return app;
}

test('each typed line becomes a task that is linked to the one before', async () => {
  const app = await openComposer();

  await submitTaskText('Dig 3d');
  await submitTaskText('Pour slab');

  expect(app.getProject().tasks).toMatchObject([
    { name: 'Dig', durationDays: 3 },
    { name: 'Pour slab', durationDays: 1 },
  ]);
  expect(getLinkLines(app.getProject())).toEqual(['Dig FS Pour slab']);
});

test('the input is cleared without remounting', async () => {
  await openComposer();
  const input = screen.getByLabelText('New task');

  await submitTaskText('Dig 3d');

  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('');
  expect(input).toHaveProp('submitBehavior', 'submit');
});

test('a return key that arrives as text adds the task too', async () => {
  const app = await openComposer();

  await typeText('New task', 'Dig');
  await typeText('New task', 'Dig\n');

  expect(getOutlineLines(app.getProject())).toEqual(['Dig']);
});

test('the Milestone toggle applies to one task', async () => {
  const app = await openComposer();

  await pressControl('Milestone');
  await submitTaskText('Permit');
  await submitTaskText('Dig');

  expect(app.getProject().tasks.map(({ type }) => type)).toEqual(['milestone', 'task']);
});

test('pasted lines make an outline in one undo step', async () => {
  const app = await openComposer();

  await submitTaskText('Shell\n\tWalls 4d\n\tRoof 2d\nPaint 1d\n');
  expect(getOutlineLines(app.getProject())).toEqual(['Shell', '  Walls', '  Roof', 'Paint']);
  await pressControl('Undo add 4 tasks');

  expect(app.getProject().tasks).toEqual([]);
});

test('Add below keeps adding at that row, also after an undo', async () => {
  const app = await renderProject(buildProject({ tasks: { Shell: { children: { Walls: 1, Roof: 1 } } } }), 'gantt');
  await pressTaskRow('Walls');
  await pressControl('Add below');

  await submitTaskText('Windows');
  await submitTaskText('Typo');
  await pressControl('Undo add Typo');
  await submitTaskText('Doors');

  expect(getOutlineLines(app.getProject())).toEqual(['Shell', '  Walls', '  Windows', '  Doors', '  Roof']);
});

test('a refused line stays in the input with an error', async () => {
  await openComposer();

  await submitTaskText('Dig 4000d');

  expect(screen.getByText('Duration must be from 0 to 3650 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Dig 4000d');
});

test('typed text persists after closing and reopening', async () => {
  await openComposer();
  await typeText('New task', 'Pour sl');

  await pressControl('Stop adding');
  await pressControl('Add task');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Pour sl');
});

test('a double tap adds the task once', async () => {
  const app = await openComposer();
  await typeText('New task', 'Dig');

  const addButton = screen.getByLabelText('Add');
  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(getOutlineLines(app.getProject())).toEqual(['Dig']);
});

test('a return that also accepts an autocorrection adds the corrected name', async () => {
  const app = await openComposer();
  await typeText('New task', 'Scafold');

  const input = screen.getByLabelText('New task');
  await act(async () => {
    fireEvent.changeText(input, 'Scaffold');
    fireEvent(input, 'submitEditing');
  });

  expect(getOutlineLines(app.getProject())).toEqual(['Scaffold']);
});

describe('the level of the next task', () => {
  const PHASE_PLAN = buildProject({ tasks: { Shell: { children: { Walls: 1 } } } });

  test('Indent and Outdent build phases without closing the composer', async () => {
    const app = await openComposer();

    await submitTaskText('Shell');
    await pressControl('Indent');
    await submitTaskText('Walls');
    await submitTaskText('Roof');
    await pressControl('Outdent');
    await submitTaskText('Paint');

    expect(getOutlineLines(app.getProject())).toEqual(['Shell', '  Walls', '  Roof', 'Paint']);
    expect(getLinkLines(app.getProject())).toEqual(['Walls FS Roof', 'Shell FS Paint']);
  });

  test('Indent after a summary continues its tasks', async () => {
    const app = await renderProject(PHASE_PLAN, 'gantt');
    await pressControl('Add task');

    await pressControl('Indent');
    await submitTaskText('Roof');

    expect(getLinkLines(app.getProject())).toEqual(['Walls FS Roof']);
  });

  test('Outdent cancels an Indent', async () => {
    const app = await openComposer();
    await submitTaskText('Dig');

    await pressControl('Indent');
    await pressControl('Outdent');
    await submitTaskText('Pour');

    expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Pour']);
  });

  test('Indent lists the values that the new parent would lose', async () => {
    await openComposer();
    await submitTaskText('Shell 2w @Ann');

    await pressControl('Indent');

    expect(screen.getByText(/This removes the duration of 10 days and the assignment of Ann/)).toBeOnTheScreen();
  });

  test('Indent asks before a milestone becomes a summary', async () => {
    await openComposer();
    await submitTaskText('Handover 0d');

    await pressControl('Indent');

    expect(screen.getByText(/This removes the milestone/)).toBeOnTheScreen();
  });

  test.each([
    ['Add under it', ['Shell', '  Walls']],
    ['Cancel', ['Shell', 'Walls']],
  ])('"%s" after Indent under a task with a duration gives %j', async (answer, expectedLines) => {
    const app = await openComposer();
    await submitTaskText('Shell 2w');
    await pressControl('Indent');

    await answerDialog(answer);
    await submitTaskText('Walls');

    expect(getOutlineLines(app.getProject())).toEqual(expectedLines);
  });
});

describe('the chips of a line', () => {
  test('give the task its calendar days, resource and price', async () => {
    const app = await openComposer();

    await submitTaskText('Cure 3ed @Ann $250');

    expect(app.getProject()).toMatchObject({
      tasks: [{ name: 'Cure', durationDays: 3, isElapsed: true, fixedCost: 25_000 }],
      resources: [{ name: 'Ann' }],
      assignments: [{ units: 1 }],
    });
  });

  test('show an hour as "1 hour"', async () => {
    await openComposer();

    await typeText('New task', 'Inspect 1h');

    expect(screen.getByLabelText('1 hour. Keep “1h” in the name instead')).toBeOnTheScreen();
  });

  test.each(['Model in 3D', 'Fit bulb 60W'])('can be declined, which gives the name %j', async (name) => {
    const app = await openComposer();
    await typeText('New task', name);

    await pressControl(/in the name instead$/);
    await pressControl('Add');

    expect(app.getProject().tasks).toMatchObject([{ name, durationDays: 1 }]);
  });

  test('are accepted again for the next task', async () => {
    const app = await openComposer();
    await typeText('New task', 'Model in 3d');
    await pressControl(/in the name instead$/);
    await pressControl('Add');

    await submitTaskText('Print 3d');

    expect(app.getProject().tasks[1]).toMatchObject({ name: 'Print', durationDays: 3 });
  });
});

describe('Insert between', () => {
  const CHAIN_PLAN = buildProject({ tasks: { Pour: 1, Walls: 1 }, dependencies: [['Pour', 'Walls']] });

  test('makes the successor follow each task that is added', async () => {
    const app = await renderProject(CHAIN_PLAN, 'gantt');
    await pressTaskRow('Pour');
    await pressControl('Add below');

    await pressControl('Insert between');
    await submitTaskText('Cure 3ed');
    await submitTaskText('Strike');

    expect(getLinkLines(app.getProject())).toEqual(['Strike FS Walls', 'Pour FS Cure', 'Cure FS Strike']);
  });

  test('is not offered at the end of a chain', async () => {
    await renderProject(CHAIN_PLAN, 'gantt');

    await pressControl('Add task');

    expect(screen.queryByLabelText('Insert between')).toBeNull();
  });
});
