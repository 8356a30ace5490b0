import { serializeProject } from '@/lib/formats/gan/gan-document';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { startStores } from '@test/fakes/start-stores';

jest.useFakeTimers();

const PROJECT = buildProject({ name: 'Depot', tasks: { A: 3 } });
const FILE_NAME = 'project-1.gan';
const getEntries = (stores) => stores.projectList.getState().entries;
const getNames = (stores) => getEntries(stores).map((entry) => entry.summary?.name);

let services;
beforeEach(() => {
  services = createFakeServices();
  services.storage.putProject(PROJECT);
});

async function editProjectName(stores, name) {
  await stores.openProject.getState().open(PROJECT.id);
  stores.openProject.getState().applyEdit('rename', (project) => ({ ...project, name }));
}

describe('index', () => {
  async function countProjectReads() {
    const read = jest.spyOn(services.storage, 'read');
    await startStores(services);
    return read.mock.calls.filter(([name]) => name === FILE_NAME).length;
  }

  test('a second launch lists projects without reading their files', async () => {
    await startStores(services);

    expect(await countProjectReads()).toBe(0);
  });

  test('a new day recalculates the summary', async () => {
    await startStores(services);
    services.clock.setToday('2027-01-05');

    expect(await countProjectReads()).toBe(1);
  });

  test('a file whose signature differs from the index is read again', async () => {
    await startStores(services);
    services.storage.putProject({ ...PROJECT, name: 'Shops' });

    expect(getNames(await startStores(services))).toEqual(['Shops']);
  });

  test('a damaged index is rebuilt', async () => {
    services.storage.putText('index.json', '{"project-1":');

    expect(getNames(await startStores(services))).toEqual(['Depot']);
  });

  test('a refresh shows an unsaved change, with that project first', async () => {
    services.storage.putProject(buildProject({ id: 'project-2', name: 'Yard' }));
    const stores = await startStores(services);
    services.storage.isDiskFull = true;
    await editProjectName(stores, 'Shops');

    stores.projectList.getState().refresh();
    await jest.runAllTimersAsync();

    expect(getNames(stores)).toEqual(['Shops', 'Yard']);
  });
});

describe('recovery', () => {
  const NUL_TEXT = '\0'.repeat(400);

  test('a file of NUL bytes is replaced by its backup', async () => {
    services.storage.putText(`${FILE_NAME}.bak`, serializeProject(PROJECT));
    services.storage.putText(FILE_NAME, NUL_TEXT);

    await startStores(services);

    expect(services.storage.getText(FILE_NAME)).toBe(serializeProject(PROJECT));
  });

  test('a file of NUL bytes is renamed to .corrupt', async () => {
    services.storage.putText(`${FILE_NAME}.bak`, serializeProject(PROJECT));
    services.storage.putText(FILE_NAME, NUL_TEXT);

    await startStores(services);

    expect(services.storage.getText(`${FILE_NAME}.corrupt`)).toBe(NUL_TEXT);
  });

  test('a project restored from its backup is listed in recoveredProjectNames', async () => {
    services.storage.putText(`${FILE_NAME}.bak`, serializeProject(PROJECT));
    services.storage.putText(FILE_NAME, NUL_TEXT);

    const stores = await startStores(services);

    expect(stores.recovery.getState().recoveredProjectNames).toEqual(['Depot']);
  });

  test('a complete temporary file is preferred to the backup', async () => {
    await services.storage.rename(FILE_NAME, `${FILE_NAME}.bak`);
    services.storage.putText(`${FILE_NAME}.tmp`, serializeProject({ ...PROJECT, name: 'Newer' }));

    const stores = await startStores(services);

    expect(getNames(stores)).toEqual(['Newer']);
  });

  test('recovery from a complete temporary file is not reported', async () => {
    await services.storage.rename(FILE_NAME, `${FILE_NAME}.bak`);
    services.storage.putText(`${FILE_NAME}.tmp`, serializeProject({ ...PROJECT, name: 'Newer' }));

    const stores = await startStores(services);

    expect(stores.recovery.getState().recoveredProjectNames).toEqual([]);
  });

  test('an unrecoverable file is listed with its reason after the readable ones', async () => {
    services.storage.putText('broken.gan', NUL_TEXT);

    const stores = await startStores(services);

    expect(getEntries(stores)).toMatchObject([{ kind: 'ready' }, { reason: 'It is damaged or incomplete.' }]);
  });

  test('an unrecoverable file is not modified', async () => {
    services.storage.putText('broken.gan', NUL_TEXT);

    await startStores(services);

    expect(services.storage.getText('broken.gan')).toBe(NUL_TEXT);
  });

  test('a newer format is never replaced by its backup', async () => {
    const newerText = '{"format":"ganttfold","formatVersion":99}';
    services.storage.putText(`${FILE_NAME}.bak`, serializeProject(PROJECT));
    services.storage.putText(FILE_NAME, newerText);

    const stores = await startStores(services);

    expect(getEntries(stores)).toMatchObject([{ reason: expect.stringContaining('newer version') }]);
    expect(services.storage.getText(FILE_NAME)).toBe(newerText);
  });

  test('a read error does not start recovery', async () => {
    services.storage.putText(`${FILE_NAME}.bak`, serializeProject({ ...PROJECT, name: 'Older' }));
    const read = jest.spyOn(services.storage, 'read').mockRejectedValue(new Error('EIO'));
    await startStores(services);
    read.mockRestore();

    expect(getNames(await startStores(services))).toEqual(['Depot']);
  });
});

describe.each([
  ['creating or importing', (list) => list.addProject(buildProject({ id: 'project-2', name: 'Depot copy' }))],
  ['duplicating', (list) => list.duplicateProject(PROJECT.id)],
])('%s on a full disk', (_description, addSecondProject) => {
  async function addOnFullDisk() {
    const stores = await startStores(services);
    services.storage.isDiskFull = true;
    await addSecondProject(stores.projectList.getState());
    return stores;
  }

  test('lists the project', async () => {
    const stores = await addOnFullDisk();

    expect(getNames(stores)).toEqual(['Depot copy', 'Depot']);
  });

  test('reports the failed save', async () => {
    const stores = await addOnFullDisk();

    expect(stores.projectSaves.getState().failedKeys).toHaveLength(1);
  });

  test('saves the project on a retry', async () => {
    const stores = await addOnFullDisk();

    services.storage.isDiskFull = false;
    await stores.flushSaves();

    expect(getNames(await startStores(services))).toEqual(['Depot copy', 'Depot']);
  });

  test('leaves no unreadable entry after a restart', async () => {
    await addOnFullDisk();

    expect(getNames(await startStores(services))).toEqual(['Depot']);
  });
});

test('a duplicate has a new ID, the same origin and the unsaved changes', async () => {
  const stores = await startStores(services);
  await editProjectName(stores, 'Shops');

  const copy = await stores.projectList.getState().duplicateProject(PROJECT.id);

  expect(copy).toMatchObject({ id: 'id-1', originId: PROJECT.originId, name: 'Shops copy', tasks: PROJECT.tasks });
});

test.each([
  ['pending', () => {}],
  ['being written', (stores) => stores.flushSaves()],
])('a project deleted with a save %s stays deleted', async (_description, startSave) => {
  const stores = await startStores(services);
  await editProjectName(stores, 'Shops');
  startSave(stores);
  await Promise.resolve();

  await stores.projectList.getState().deleteProject(PROJECT.id);
  await jest.runAllTimersAsync();

  expect(services.storage.getFileNames().filter((name) => name.startsWith(PROJECT.id))).toEqual([]);
  expect(getEntries(stores)).toEqual([]);
});

test('a failed delete keeps the unsaved change', async () => {
  const stores = await startStores(services);
  await editProjectName(stores, 'Shops');
  jest.spyOn(services.storage, 'remove').mockRejectedValueOnce(new Error('EIO'));

  await expect(stores.projectList.getState().deleteProject(PROJECT.id)).rejects.toThrow();

  expect((await stores.projectList.getState().readProject(PROJECT.id)).name).toBe('Shops');
});
