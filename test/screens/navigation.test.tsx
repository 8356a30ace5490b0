import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { renderApp, renderProject } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';
import { ScreenStackItem } from 'react-native-screens';

const project = buildProject({ tasks: { A: 3 } });

test('a tab opens its screen', async () => {
  const app = await renderProject(project, 'overview');

  await pressControl('Resources');

  expect(app.getPathname()).toBe('/project/project-1/resources');
});

test('only a swipe from the edge leaves a screen with a slider', async () => {
  await renderProject(project, 'progress/A');

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
});

test('the project menu lists the project-wide screens', async () => {
  await renderProject(project, 'overview');

  await pressControl('Project menu');

  for (const label of ['Baseline and earned value', 'Export', 'Merge updates', 'Project settings']) {
    expect(screen.getAllByLabelText(label).length).toBeGreaterThan(0);
  }
});

test('Back closes the project and shows the project list', async () => {
  const app = await renderProject(project, 'diagnostics');

  await pressControl('Back');

  expect(app.getPathname()).toBe('/');
  expect(app.stores.openProject.getState().status).toBe('closed');
});

test('a tab shown from a screen over the tabs replaces that screen', async () => {
  const app = await renderProject(buildProject(), 'export');

  await pressControl('Add tasks');

  expect(app.getPathname()).toBe('/project/project-1/gantt');
  expect(screen.queryByText('Export', { includeHiddenElements: true })).toBeNull();
});

test('a link to a deleted project shows the missing-record state', async () => {
  await renderApp({ url: '/project/deleted/gantt' });

  expect(screen.getByText('This project could not be opened')).toBeOnTheScreen();
});

test('an unknown route offers navigation to the project list', async () => {
  const app = await renderApp({ url: '/nowhere' });

  await pressControl('Back to projects');

  expect(app.getPathname()).toBe('/');
});
