import { createSeededRandom } from '@/lib/seeded-random';
import { fileStorage } from '@/services/device/file-storage';
import { createDocumentStore } from '@/services/storage/document-store';
import { createStores } from '@/state/stores';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { mockDisk } from '@test/fakes/expo-file-system-mock';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.useFakeTimers();

const PROJECT = buildProject({ tasks: { A: 1, B: 2 }, dependencies: [['A', 'B']] });
/** Three to write the temporary file, two to replace the backup, and one to move the new file into place. */
const SAVE_STEP_COUNT = 6;
const SEQUENCE_COUNT = 1000;
const LAUNCH_COUNT = 3;

/** Starts a new process on the same disk, and opens the project. */
async function launchApp() {
  jest.clearAllTimers();
  const stores = createStores(createFakeServices({ storage: fileStorage }));
  await stores.openProject.getState().open(PROJECT.id);
  return stores;
}

async function resetDisk() {
  mockDisk.reset();
  await (await launchApp()).projectList.getState().addProject(PROJECT);
}

const getProject = (stores) => stores.openProject.getState().project;

/** Resolves to whether the save completed. */
async function editAndSave(stores, name) {
  stores.openProject.getState().applyEdit('rename', (project) => ({ ...project, name }));
  await stores.projectSaves.getState().flush();
  return stores.projectSaves.getState().failedKeys.length === 0;
}

test.each([...Array(SAVE_STEP_COUNT + 1).keys()])(
  'a kill after %i steps of a save keeps a valid version',
  async (stepCount) => {
    await resetDisk();
    const stores = await launchApp();
    await editAndSave(stores, 'Saved');
    mockDisk.injectFault('kill', stepCount);
    await editAndSave(stores, 'Interrupted');
    mockDisk.fault = null;

    const { name } = getProject(await launchApp());

    expect(name).toBe(stepCount < SAVE_STEP_COUNT - 1 ? 'Saved' : 'Interrupted');
  },
);

test.each([0, 1])('a kill after %i steps of a delete never restores an older version', async (stepCount) => {
  await resetDisk();
  const stores = await launchApp();
  await editAndSave(stores, 'Saved');
  mockDisk.injectFault('kill', stepCount);
  await expect(stores.projectList.getState().deleteProject(PROJECT.id)).rejects.toThrow();
  mockDisk.fault = null;

  expect(getProject(await launchApp()).name).toBe('Saved');
});

async function runSequence(seed) {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (limit) => Math.floor(getRandom() * limit);
  await resetDisk();
  let stores = await launchApp();
  // The last completed save, and every later version.
  let acceptableVersions = [PROJECT];

  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex++) {
    for (let remainingEditCount = pickInteger(4); remainingEditCount >= 0; remainingEditCount--) {
      const faultKind = remainingEditCount === 0 ? 'kill' : ['error', 'short-write'][pickInteger(2)];
      mockDisk.injectFault(faultKind, pickInteger(SAVE_STEP_COUNT + 3));
      const isSaved = await editAndSave(stores, `Version ${launchIndex}.${remainingEditCount}`);
      acceptableVersions = [...(isSaved ? [] : acceptableVersions), getProject(stores)];
    }
    // The next launch may be killed too, during its recovery.
    mockDisk.injectFault('kill', pickInteger(2));
    await launchApp();
    mockDisk.fault = null;
    stores = await launchApp();

    expect(acceptableVersions.map((project) => ({ seed, project }))).toContainEqual({
      seed,
      project: getProject(stores),
    });
  }
}

test('after any of 1,000 seeded sequences of faults, a restart gives the last completed save or a later one', async () => {
  for (let seed = 0; seed < SEQUENCE_COUNT; seed++) await runSequence(seed);
});

test('a save does not wait for the parser of a load', async () => {
  mockDisk.reset();
  const documents = createDocumentStore(fileStorage);
  await documents.save('loading', 'text');
  void documents.load('loading', () => new Promise(() => {}));

  await documents.save('edited', 'text');

  expect(await fileStorage.exists('edited')).toBe(true);
});
