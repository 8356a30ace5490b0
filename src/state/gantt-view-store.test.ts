import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';

import { DEFAULT_ROW_QUERY } from '@/lib/gantt/row-query';

import { createStores } from './stores';

async function openFilteredProject() {
  const services = createFakeServices();
  services.storage.putProject(buildProject({ tasks: { A: 1 }, resources: { Crew: {} } }));
  const stores = createStores(services);
  await stores.openProject.getState().open('project-1');
  stores.ganttView.getState().updateQuery({ resourceIds: ['Crew'], sortKey: 'float' });
  return { ...stores, services };
}

beforeEach(() => jest.useFakeTimers());

test('closing the project resets the query', async () => {
  const { openProject, ganttView } = await openFilteredProject();

  openProject.getState().close();

  expect(ganttView.getState().query).toEqual(DEFAULT_ROW_QUERY);
});

test('deleting a resource removes only its filter', async () => {
  const { openProject, ganttView } = await openFilteredProject();

  openProject.getState().applyEdit('delete Crew', (project) => ({ ...project, resources: [] }));

  expect(ganttView.getState().query).toMatchObject({ resourceIds: [], sortKey: 'float' });
});

describe('after a restart', () => {
  async function restartApp({ services, flushSaves }: Awaited<ReturnType<typeof openFilteredProject>>) {
    await flushSaves();
    const stores = createStores(services);
    await stores.openProject.getState().open('project-1');
    return stores.ganttView.getState();
  }

  test('the project has its filters and its display', async () => {
    const stores = await openFilteredProject();
    stores.ganttView.getState().updateDisplay({ colorMode: 'resource', columnKeys: ['cost'] });

    const { query, display } = await restartApp(stores);

    expect(query).toMatchObject({ resourceIds: ['Crew'], sortKey: 'float' });
    expect(display).toMatchObject({ colorMode: 'resource', columnKeys: ['cost'] });
  });

  test('the search is empty', async () => {
    const stores = await openFilteredProject();
    stores.ganttView.getState().updateQuery({ searchText: 'dig' });

    expect((await restartApp(stores)).query.searchText).toBe('');
  });
});

test('a change of view is not an edit of the plan', async () => {
  const { openProject, ganttView } = await openFilteredProject();
  const { project } = openProject.getState();

  ganttView.getState().updateDisplay({ linkMode: 'all' });

  expect(openProject.getState().project).toBe(project);
  expect(openProject.getState().undoLabel).toBeNull();
});
