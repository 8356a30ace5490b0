import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getLinkLines } from '@test/builders/task-queries';
import { getTaskRow, pressTaskRow, submitTaskText } from '@test/support/plan-actions';
import { renderProject } from '@test/support/render-app';
import { pressControl, typeText } from '@test/support/user-actions';

const LOOP_MESSAGE = 'This link would create a loop';
const LINKED_PLAN = buildProject({ tasks: { A: 3, B: 2 }, dependencies: [['A', 'B']] });

async function openEditor(name) {
  await pressTaskRow(name);
  await pressControl(`Edit ${name}`);
}

test.each([
  ['1', /Fri 8 January to Mon 11 January, critical/],
  ['2', /Mon 11 January to Tue 12 January, critical/],
])('acceptance check 2: critical task B follows A with a lag of %s', async (lagText, expectedRow) => {
  await renderProject(buildProject(), 'gantt');
  await pressControl('Add task');
  await pressControl('Link to previous');
  await submitTaskText('A 3d');
  await submitTaskText('B 2d');
  await pressControl('Stop adding');

  await openEditor('B');
  await pressControl('Add predecessor');
  await pressControl(/^1 A/);
  await typeText('Lag', lagText);
  await pressControl('Save');
  await pressControl('Close');

  expect(getTaskRow('A')).toHaveAccessibleName(/Mon 4 January to Wed 6 January, critical/);
  expect(getTaskRow('B')).toHaveAccessibleName(expectedRow);
});

test('acceptance check 3: a link that closes a loop is refused in the link editor', async () => {
  const app = await renderProject(LINKED_PLAN, 'gantt');

  await openEditor('A');
  await pressControl('Add predecessor');
  await pressControl(/^2 B/);
  expect(screen.getByText(LOOP_MESSAGE)).toBeOnTheScreen();
  await pressControl('Save');

  expect(getLinkLines(app.getProject())).toEqual(['A FS B']);
  expect(app.getPathname()).toBe('/project/project-1/dependency');
});

test('acceptance check 3: a link that closes a loop is refused in the chart', async () => {
  const app = await renderProject(LINKED_PLAN, 'gantt');

  await pressTaskRow('B');
  await pressControl('Link');
  await pressTaskRow('A');

  expect(screen.getByText(LOOP_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('A → B → A')).toBeOnTheScreen();
  expect(getLinkLines(app.getProject())).toEqual(['A FS B']);
});

test('acceptance check 5: a summary shows its children’s weighted percent and their span', async () => {
  const children = { A: { durationDays: 4, percentComplete: 50, actualStart: '2027-01-04' }, B: 4 };
  await renderProject(buildProject({ tasks: { S: { children } }, dependencies: [['A', 'B']] }), 'gantt');

  await openEditor('S');

  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Start, Mon,? 4 Jan/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Finish, Wed,? 13 Jan/)).toBeOnTheScreen();
});
