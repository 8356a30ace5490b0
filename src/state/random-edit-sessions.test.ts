import { createRandomEditPicker, RANDOM_EDIT_LABELS } from '@test/builders/random-edits';
import { FULL_MODEL_FEATURES, buildRandomProject } from '@test/builders/random-project';
import { createFakeServices } from '@test/fakes/create-fake-services';

import { parseProject, serializeProject } from '@/lib/formats/gan/gan-document';
import { calculateSchedule } from '@/lib/schedule/calculate-schedule';
import { createSeededRandom } from '@/lib/seeded-random';

import { createStores } from './stores';

const SEED_COUNT = 30;
const STEP_COUNT = 80;

/** Runs random edits, undos and redos on the real store, beside a list of the versions that it should hold. */
async function runRandomSession(seed) {
  const services = createFakeServices();
  const initialProject = buildRandomProject(seed, { ...FULL_MODEL_FEATURES, maxTaskCount: 12 });
  services.storage.putProject(initialProject);
  const stores = createStores(services);
  const { getState } = stores.openProject;
  await getState().open(initialProject.id);

  const getRandom = createSeededRandom(seed);
  const pickEdit = createRandomEditPicker(getRandom, services.createId);
  const versions = [serializeProject(getState().project)];
  let versionIndex = 0;
  const steps = [];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const choice = getRandom();
    let appliedLabel = null;
    if (choice < 0.15) {
      getState().undo();
      versionIndex = Math.max(0, versionIndex - 1);
    } else if (choice < 0.25) {
      getState().redo();
      versionIndex = Math.min(versions.length - 1, versionIndex + 1);
    } else {
      const { project } = getState();
      const { label, edit } = pickEdit();
      const result = getState().applyEdit(label, edit);
      if (result.ok && result.project !== project) {
        versions.splice(++versionIndex, Infinity, serializeProject(result.project));
        appliedLabel = label;
      }
    }
    steps.push({ project: getState().project, expectedText: versions[versionIndex], appliedLabel });
  }
  await stores.flushSaves();
  return { steps, storedProject: await createStores(services).projectList.getState().readProject(initialProject.id) };
}

let sessions;
let steps;

beforeAll(async () => {
  jest.useFakeTimers();
  sessions = [];
  for (let seed = 0; seed < SEED_COUNT; seed++) sessions.push(await runRandomSession(seed));
  steps = sessions.flatMap((session) => session.steps);
});

test('every kind of edit is applied', () => {
  const appliedLabels = new Set(steps.map(({ appliedLabel }) => appliedLabel));

  expect(RANDOM_EDIT_LABELS.filter((label) => !appliedLabels.has(label))).toEqual([]);
});

test('every version round-trips through the validating parser', () => {
  for (const { project } of steps) expect(parseProject(serializeProject(project))).toStrictEqual(project);
});

test('the project stays acyclic', () => {
  expect(steps.filter(({ project }) => calculateSchedule(project).graph.cycles.length > 0)).toEqual([]);
});

test('every step matches the reference undo history', () => {
  for (const { project, expectedText } of steps) expect(serializeProject(project)).toBe(expectedText);
});

test('a restart finds the last version', () => {
  for (const session of sessions) expect(session.storedProject).toEqual(session.steps.at(-1).project);
});
