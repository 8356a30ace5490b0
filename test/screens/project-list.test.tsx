import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp } from '@test/support/render-app';
import { answerDialog, pressControl } from '@test/support/user-actions';

import { decodeText } from '@/lib/formats/shared/text-codec';

const project = buildProject({ name: 'Depot', tasks: { A: 3, Handover: 0 }, dependencies: [['A', 'Handover']] });
const getEntries = (app) => app.stores.projectList.getState().entries;

async function doubleTap(label) {
  const control = screen.getByLabelText(label);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime();
}

test('acceptance check 1: a fresh install shows the empty state with New and Import', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test('a cancelled pick does nothing', async () => {
  const app = await renderApp();

  await pressControl('Import');

  expect(app.getPathname()).toBe('/');
});

test('a double tap on the example opens one example', async () => {
  const app = await renderApp();

  await doubleTap('Look around an example');

  expect(app.getPathname()).toBe('/project/id-1/overview');
  expect(getEntries(app)).toHaveLength(1);
});

test('a card shows the finish, task count, percent, health and next milestone', async () => {
  await renderApp({ projects: [project] });

  expect(
    screen.getByLabelText(
      /^Depot, Finishes Wed,? 6 Jan · 2 tasks, 0% complete, On track, next milestone Handover, 6 Jan$/,
    ),
  ).toBeOnTheScreen();
});

test('health is recalculated for the new date when the app returns to the foreground', async () => {
  const { services } = await renderApp({ projects: [project] });

  services.clock.setToday('2027-01-11');
  await act(async () => services.foreground.setForeground(true));
  await advanceTime();

  expect(screen.getByText('Off track')).toBeOnTheScreen();
});

test('tapping a card opens Overview', async () => {
  const app = await renderApp({ projects: [project] });

  await pressControl(/^Depot/);

  expect(app.getPathname()).toBe('/project/project-1/overview');
});

test('the list shows a change after going back to it', async () => {
  const app = await renderApp({ projects: [project] });
  await pressControl(/^Depot/);
  act(() => void app.stores.openProject.getState().applyEdit('rename', (current) => ({ ...current, name: 'Yard' })));

  await pressControl('Back');
  await advanceTime();

  expect(screen.getByLabelText(/^Yard, Finishes/)).toBeOnTheScreen();
});

test('a double tap on Duplicate makes one copy', async () => {
  const app = await renderApp({ projects: [project] });
  await pressControl('Actions for Depot');

  await doubleTap('Duplicate');

  expect(getEntries(app).map(({ summary }) => summary.name)).toEqual(['Depot copy', 'Depot']);
});

test.each([
  ['Delete', false],
  ['Cancel', true],
])('answering %s to the delete question', async (answer, isKept) => {
  const { services } = await renderApp({ projects: [project] });
  await pressControl('Actions for Depot');
  await pressControl('Delete');

  await answerDialog(answer);

  expect(await services.storage.exists('project-1.gan')).toEqual(isKept);
  expect(screen.queryByText('Depot') !== null).toEqual(isKept);
});

test('a damaged file shows its reason and is shared as it is', async () => {
  const services = createFakeServices();
  services.storage.putText('broken.gan', '{"format":"gantt');
  await renderApp({ services });

  await pressControl('Unnamed project, Can’t be opened. It is damaged or incomplete.');
  await pressControl('Share the file');

  expect(decodeText(services.shareSheet.sharedFiles[0].bytes)).toBe('{"format":"gantt');
});

test('a failed listing can be tried again', async () => {
  const services = createFakeServices();
  const list = jest.spyOn(services.storage, 'list').mockRejectedValue(new Error('EIO'));
  await renderApp({ services, projects: [project] });
  list.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('Depot')).toBeOnTheScreen();
});

test('a card shows the days late', async () => {
  await renderApp({ projects: [{ ...project, finishBy: '2027-01-04' }] });

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

test('an archived project stays hidden after a restart', async () => {
  const app = await renderApp({ projects: [project] });
  await pressControl('Actions for Depot');
  await pressControl('Archive');
  await act(() => app.stores.flushSaves());
  app.unmount();

  await renderApp({ services: app.services });

  expect(screen.queryByLabelText(/^Depot/)).toBeNull();
  expect(screen.getByLabelText('Archived, 1')).toBeOnTheScreen();
});

test('Unarchive returns a project to the active list', async () => {
  const app = await renderApp({ projects: [project] });
  act(() => app.stores.projectList.getState().setArchived(project.id, true));
  await pressControl('Archived, 1');

  await pressControl('Actions for Depot');
  await pressControl('Unarchive');

  expect(screen.queryByText('Archived')).toBeNull();
  expect(screen.getByLabelText(/^Depot/)).toBeOnTheScreen();
});
