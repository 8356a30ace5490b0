import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderApp, renderProject } from '@test/support/render-app';
import { selectSegment } from '@test/support/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openProjectScreen } from '@/components/navigation/routes';

const PLAN = buildProject({ tasks: { Dig: 60, Pour: 2 }, resources: { Crew: {} }, assignments: [['Dig', 'Crew']] });

/** Suppresses the transitions that start from now on, so that the screen shows what the synchronous renders commit. */
function suppressTransitions(): void {
  jest.spyOn(jest.requireActual<typeof import('react')>('react'), 'startTransition').mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());

test('a project is read after the navigation to it has committed', async () => {
  const app = await renderApp({ projects: [PLAN] });
  const readFile = jest.spyOn(app.services.storage, 'read');

  await act(async () => fireEvent.press(screen.getByLabelText(/% complete, /)));
  expect(screen.getByText('Opening project')).toBeOnTheScreen();
  expect(readFile).not.toHaveBeenCalled();

  await advanceTime();
  expect(readFile).toHaveBeenCalled();
});

test('a pushed screen mounts no view in the commit of the navigators', async () => {
  const app = await renderProject(PLAN, 'gantt');
  suppressTransitions();

  await act(async () => openProjectScreen(PLAN.id, 'task/Dig'));

  expect(app.getPathname()).toContain('task/Dig');
  expect(screen.queryByLabelText('Save')).toBeNull();
});

test('a tab mounts only its header in the commit of the navigators', async () => {
  await renderProject(PLAN, 'overview');
  suppressTransitions();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Gantt' })));

  expect(screen.getByRole('heading', { name: PLAN.name })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a row of the load grid mounts its name before its cells', async () => {
  await renderProject(PLAN, 'resources');
  suppressTransitions();

  await selectSegment('View', 'Load');

  expect(screen.getByLabelText('Crew, max 1.0')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^Crew, .* of 1.0/)).toEqual([]);
});
