import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';
import { pressMenuAction } from '@test/support/gantt';
import { pressTaskRow } from '@test/support/plan-actions';
import { renderProject } from '@test/support/render-app';
import { answerDialog, pressControl, typeText } from '@test/support/user-actions';

const CHAIN = buildProject({
  tasks: { Dig: 5, Pour: 2, Handover: 0 },
  dependencies: [
    ['Dig', 'Pour'],
    ['Pour', 'Handover'],
  ],
  resources: { Crew: {} },
  assignments: [['Pour', 'Crew', { actualCost: 12_000 }]],
});

async function selectTask(project, name) {
  const app = await renderProject(project, 'gantt');
  await pressTaskRow(name);
  return app;
}

describe('indent', () => {
  test('names the duration that the new summary loses', async () => {
    await selectTask(buildProject({ tasks: { Walls: 5, Scaffold: 2 } }), 'Scaffold');

    await pressMenuAction('Indent');

    expect(screen.getByText(/^Walls becomes a summary. This removes the duration of 5 days/)).toBeOnTheScreen();
  });

  test('asks for confirmation when a search hides the new parent', async () => {
    const app = await renderProject(buildProject({ tasks: { Walls: 1, Scaffold: 2 } }), 'gantt');
    await pressControl(/^Search/);
    await typeText(/^Search tasks/, 'Scaffold');
    await pressTaskRow('Scaffold');

    await pressMenuAction('Indent');

    expect(screen.getByText('Put Scaffold under Walls?')).toBeOnTheScreen();
    expect(getOutlineLines(app.getProject())).toEqual(['Walls', 'Scaffold']);
  });
});

describe('deleting a task in a chain', () => {
  test('names the money spent', async () => {
    await selectTask(CHAIN, 'Pour');

    await pressMenuAction('Delete');

    expect(screen.getByText(/120 spent, the assignment of Crew and 2 links/)).toBeOnTheScreen();
  });

  test.each([
    ['Link', ['Dig FS Handover']],
    ['Leave unlinked', []],
  ])('answering %s to the offer to close the chain gives the links %j', async (answer, expectedLines) => {
    const app = await selectTask(CHAIN, 'Pour');
    await pressMenuAction('Delete');
    await answerDialog('Delete');

    await answerDialog(answer);

    expect(getLinkLines(app.getProject())).toEqual(expectedLines);
  });
});

test('the confirmation to delete a resource states that actual costs are retained', async () => {
  await renderProject(CHAIN, 'resource/Crew');

  await pressControl('Delete resource');

  expect(screen.getByText(/120 spent stays as actual cost/)).toBeOnTheScreen();
});

test('pressing a preview lists the milestones and the resources affected', async () => {
  await renderProject(CHAIN, 'task/Dig');
  await typeText('Duration', '7');

  await pressControl(/3 tasks move$/);

  expect(screen.getByText('14 Jan, was 12 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Crew')).toBeOnTheScreen();
});

test('pressing the toast of an edit lists what it moved', async () => {
  await selectTask(buildProject({ tasks: { Dig: 5, Pour: 2 } }), 'Dig');
  await pressControl('Link');
  await pressTaskRow('Pour');

  await fireEvent.press(screen.getByText('Linked Dig to Pour'));

  expect(screen.getByText('11–12 Jan, was 4–5 Jan')).toBeOnTheScreen();
});

describe('"See what moves" in a question', () => {
  async function showMovesOfDeletion() {
    const app = await selectTask(CHAIN, 'Dig');
    await pressMenuAction('Delete');
    await answerDialog('See what moves');
    return app;
  }

  test('lists the tasks that would move', async () => {
    await showMovesOfDeletion();

    expect(screen.getByText('4–5 Jan, was 11–12 Jan')).toBeOnTheScreen();
  });

  test('returns to the question when the list closes', async () => {
    const app = await showMovesOfDeletion();
    await pressControl('Close sheet');

    await answerDialog('Delete');

    expect(getOutlineLines(app.getProject())).toEqual(['Pour', 'Handover']);
  });
});

test('calendar days are refused in Days left of a task that counts working days', async () => {
  await renderProject(CHAIN, 'progress/Dig');

  await typeText('Days left', '3ed');

  expect(screen.getByText('This task counts working days, not calendar days')).toBeOnTheScreen();
});
