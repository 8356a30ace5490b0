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
  return stores;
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
