import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { getLinkLines, getOutlineLines } from '@test/builders/task-queries';
import { pressMenuAction } from '@test/support/gantt';
import { getTaskRow, pressTaskRow } from '@test/support/plan-actions';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pressControl } from '@test/support/user-actions';

import { spacing } from '@/theme';

const PLAN = buildProject({ tasks: { Dig: 5, Pour: 2, Fence: 1, Gate: 1 }, dependencies: [['Dig', 'Pour']] });

async function selectTask(project, name) {
  const app = await renderProject(project, 'gantt');
  await pressTaskRow(name);
  return app;
}

async function runMenuAction(project, name, actionLabel) {
  const app = await selectTask(project, name);
  await pressControl('More');
  await pressControl(actionLabel);
  return app;
}

test('the card shows the driver and float of the task', async () => {
  await selectTask(PLAN, 'Pour');

  expect(screen.getByText('Starts after Dig · no float')).toBeOnTheScreen();
});

test('More opens a new assignment on the task', async () => {
  await runMenuAction(PLAN, 'Pour', 'Assign a resource');

  expect(screen.getByText('On Pour')).toBeOnTheScreen();
});

describe('the outline', () => {
  test('outdent reverses indent', async () => {
    const app = await selectTask(PLAN, 'Gate');

    await pressMenuAction('Indent');
    expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Pour', 'Fence', '  Gate']);
    await pressMenuAction('Outdent');

    expect(app.getProject().tasks).toEqual(PLAN.tasks);
  });

  test('indenting under a predecessor reports the removed link', async () => {
    const app = await selectTask(buildProject({ tasks: { Dig: 1, Pour: 2 }, dependencies: [['Dig', 'Pour']] }), 'Pour');

    await pressMenuAction('Indent');

    expect(screen.getByText(/^Removed the link from Dig to Pour/)).toBeOnTheScreen();
    expect(app.getProject().dependencies).toEqual([]);
  });

  test.each([
    ['Cancel', ['A', 'B']],
    ['Indent', ['A', '  B']],
  ])('answering %s to an indent under a task with resources gives the outline %j', async (answer, expectedLines) => {
    const app = await selectTask(
      buildProject({ tasks: { A: 1, B: 1 }, resources: { R: {} }, assignments: [['A', 'R']] }),
      'B',
    );

    await pressMenuAction('Indent');
    expect(screen.getByText(/removes the assignment of R/)).toBeOnTheScreen();
    await answerDialog(answer);

    expect(getOutlineLines(app.getProject())).toEqual(expectedLines);
  });

  test('a task is deleted only after a confirmation', async () => {
    const app = await runMenuAction(PLAN, 'Pour', 'Delete');
    expect(app.getProject()).toEqual(PLAN);

    await answerDialog('Delete');

    expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Fence', 'Gate']);
  });

  test('a duplicate is selected', async () => {
    await runMenuAction(PLAN, 'Pour', 'Duplicate');

    expect(screen.getByLabelText('Edit Pour copy')).toBeOnTheScreen();
  });
});

test('stepping the duration puts no Undo toast over the buttons', async () => {
  await runMenuAction(PLAN, 'Pour', 'Make a day longer');

  expect(screen.getByText('3 days')).toBeOnTheScreen();
  expect(screen.getByTestId('toast')).toHaveStyle({ top: spacing.xs });
});

test('a toast moves to the top when a sheet opens under it', async () => {
  await runMenuAction(PLAN, 'Pour', 'Duplicate');
  expect(screen.getByTestId('toast')).not.toHaveStyle({ top: spacing.xs });

  await pressControl('More');

  expect(screen.getByTestId('toast')).toHaveStyle({ top: spacing.xs });
});

describe('moving by a day', () => {
  test('skips the weekend', async () => {
    const project = buildProject({ tasks: { A: { constraintType: 'SNET', constraintDate: '2027-01-08' } } });

    const app = await runMenuAction(project, 'A', 'Move a day later');

    expect(getDates(app.getProject(), 'A')[0]).toBe('2027-01-11');
  });

  test('before a predecessor is refused with the name of the driver', async () => {
    const app = await runMenuAction(PLAN, 'Pour', 'Move a day earlier');

    expect(screen.getByText('Waits for Dig, which ends Fri 8 Jan')).toBeOnTheScreen();
    expect(app.getProject()).toEqual(PLAN);
  });

  test('names the constraint that it replaces', async () => {
    const project = buildProject({ tasks: { A: { constraintType: 'MSO', constraintDate: '2027-01-06' } } });

    await runMenuAction(project, 'A', 'Move a day later');

    expect(screen.getByText(/^This replaces “Must start on Wed 6 Jan”/)).toBeOnTheScreen();
  });
});

test.each([
  ['Move a day later', 'Undo move Pour'],
  ['Make a day longer', 'Undo resize Pour'],
  ['Move down', 'Undo move Pour down'],
  ['Duplicate', 'Undo duplicate Pour'],
])('“%s” is reverted by “%s”', async (actionLabel, undoLabel) => {
  const app = await runMenuAction(PLAN, 'Pour', actionLabel);
  if (screen.queryByLabelText('Close sheet')) await pressControl('Close sheet');

  await pressControl(undoLabel);

  expect(app.getProject()).toEqual(PLAN);
});

describe('several selected tasks', () => {
  async function selectFenceAndGate() {
    const app = await runMenuAction(PLAN, 'Gate', 'Select several tasks');
    await pressTaskRow('Fence');
    return app;
  }

  test('are linked in outline order', async () => {
    const app = await selectFenceAndGate();

    await pressControl('Link in order');

    expect(getLinkLines(app.getProject())).toEqual(['Dig FS Pour', 'Fence FS Gate']);
  });

  test('are indented as one undo step', async () => {
    const app = await selectFenceAndGate();

    await pressControl('Indent');
    await answerDialog('Indent');

    expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Pour', '  Fence', '  Gate']);
    expect(screen.getByLabelText('Undo indent 2 tasks')).toBeOnTheScreen();
  });

  test('are deleted after one confirmation', async () => {
    const app = await selectFenceAndGate();

    await pressControl('Delete');
    await answerDialog('Delete');

    expect(getOutlineLines(app.getProject())).toEqual(['Dig', 'Pour']);
  });
});

describe('Why?', () => {
  test('shows total and free float', async () => {
    await runMenuAction(PLAN, 'Fence', 'Why these dates?');

    expect(screen.getByLabelText('Total float: 6 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Free float: 6 days')).toBeOnTheScreen();
  });

  test('selects the task of a tapped step', async () => {
    await runMenuAction(PLAN, 'Pour', 'Why these dates?');

    await pressControl('Dig. Starts with the project, Mon 4 Jan');

    expect(screen.getByLabelText('Edit Dig')).toBeOnTheScreen();
  });

  test('can show only the chain in the chart', async () => {
    await runMenuAction(PLAN, 'Pour', 'Why these dates?');

    fireEvent(screen.getByLabelText('Show only this chain'), 'valueChange', true);
    await advanceTime();
    await pressControl('Close sheet');

    expect(getTaskRow('Dig')).toBeOnTheScreen();
    expect(screen.queryByTestId('task-row-Fence')).toBeNull();
  });
});
