import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { renderProject } from '@test/support/render-app';
import { pressControl, selectSegment } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

const OVERLOADED_PLAN: ProjectSpec = {
  tasks: { A: 2, B: 3 },
  dependencies: [['A', 'B', 'SS']],
  resources: { Crew: {} },
  assignments: [
    ['A', 'Crew'],
    ['B', 'Crew'],
  ],
};

const CONFLICTING_PLAN: ProjectSpec = {
  tasks: { Signage: 1, A: 4, B: { constraintType: 'MSO', constraintDate: '2027-01-06' } },
  dependencies: [['A', 'B']],
};

function renderDiagnostics(spec: ProjectSpec) {
  return renderProject(buildProject(spec), 'diagnostics');
}

test('acceptance check 6: a resource on two overlapping tasks has a warning', async () => {
  await renderDiagnostics(OVERLOADED_PLAN);

  expect(
    screen.getByLabelText('Warning: Crew overloaded, Mon 4 – Tue 5 Jan · 2.0 needed, 1.0 available, for A and B'),
  ).toBeOnTheScreen();
});

test('an overload opens its first day, with the tasks that cause it', async () => {
  await renderDiagnostics(OVERLOADED_PLAN);

  await pressControl(/^Warning: Crew/);

  expect(screen.getByText('Crew · Mon 4 Jan')).toBeOnTheScreen();
});

test('a task of an overload opens over Diagnostics', async () => {
  const app = await renderDiagnostics(OVERLOADED_PLAN);
  await pressControl(/^Warning: Crew/);

  await pressControl(/^B, /);
  expect(app.getPathname()).toBe('/project/project-1/task/B');
  await pressControl('Close');

  expect(app.getPathname()).toBe('/project/project-1/diagnostics');
});

test('errors are listed before warnings', async () => {
  await renderDiagnostics(CONFLICTING_PLAN);

  expect(screen.getAllByLabelText(/^(Error|Warning): /).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Error: B, Must start on Wed 6 Jan, but A ends 2 days too late',
    'Warning: Signage, Not linked to any other task, so a delay here would not show',
  ]);
});

test('the header counts errors and warnings', async () => {
  await renderDiagnostics(CONFLICTING_PLAN);

  expect(screen.getByText('1 error · 1 warning')).toBeOnTheScreen();
});

test('an issue opens its task', async () => {
  const app = await renderDiagnostics(CONFLICTING_PLAN);

  await pressControl(/^Error: B/);

  expect(app.getPathname()).toBe('/project/project-1/task/B');
});

test('thousands of issues render only a window of rows', async () => {
  await renderDiagnostics({
    tasks: Object.fromEntries(Array.from({ length: 2000 }, (_item, index) => [`Task ${index}`, 1])),
  });

  expect(screen.getAllByLabelText(/^Warning: /).length).toBeLessThan(60);
});

test.each<[string, ProjectSpec]>([
  ['No issues found', { tasks: { A: 1, B: 1 }, dependencies: [['A', 'B']] }],
  ['No tasks yet', {}],
])('the empty state reads "%s"', async (expectedText, spec) => {
  await renderDiagnostics(spec);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('schedule quality', () => {
  test('a failed check navigates to its tasks', async () => {
    const app = await renderDiagnostics(CONFLICTING_PLAN);
    await selectSegment('Diagnostics view', 'Schedule quality');

    await pressControl(/^Hard constraints: 33.3%, at most 5%/);
    await pressControl(/^B, 3/);

    expect(app.getPathname()).toBe('/project/project-1/task/B');
  });

  test('a check that does not apply shows the reason', async () => {
    await renderDiagnostics(CONFLICTING_PLAN);

    await selectSegment('Diagnostics view', 'Schedule quality');

    expect(screen.getByText('This plan has no resources')).toBeOnTheScreen();
  });
});
