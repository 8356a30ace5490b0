// The fixtures represent files on users' phones. Never edit them: a format change needs a migration and new fixtures.
import { createFakeServices } from '@test/fakes/create-fake-services';
import { startStores } from '@test/fakes/start-stores';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeText } from '@/lib/formats/shared/text-codec';
import { createRulesFromDayLengths } from '@/lib/model/calendars';
import { createDocumentStore } from '@/services/storage/document-store';
import { createProjectRepository } from '@/state/project-repository';

jest.useFakeTimers();

async function startWithFixture(fileName) {
  const text = readFileSync(path.join(__dirname, '../fixtures/version-1', fileName), 'utf8');
  const services = createFakeServices();
  services.storage.putText(fileName, text);
  return { services, stores: await startStores(services), text, document: JSON.parse(text) };
}

const readFixtureProject = (stores) => stores.projectList.getState().readProject('version-1');

test('a version 1 project opens with every field', async () => {
  const { stores, document } = await startWithFixture('version-1.gan');
  const { calendar, baseline, tasks, ...fields } = document.project;

  expect(await readFixtureProject(stores)).toMatchObject({
    ...fields,
    hoursPerDay: calendar.hoursPerDay,
    calendars: [createRulesFromDayLengths(calendar)],
    baselines: [baseline],
    tasks,
  });
});

describe('after two saves of a version 1 project', () => {
  async function startAndSaveTwice() {
    const started = await startWithFixture('version-1.gan');
    const repository = createProjectRepository(createDocumentStore(started.services.storage), () => {});
    const project = await repository.read('version-1');
    for (const name of ['First', 'Second']) {
      repository.save({ ...project, name });
      await repository.saveQueue.getState().flush();
    }
    return { ...started, repository };
  }

  test('the version 1 file is kept unchanged', async () => {
    const { services, text } = await startAndSaveTwice();

    expect(decodeText(await services.storage.read('version-1.gan.original'))).toBe(text);
  });

  test('deleting the project removes the version 1 file', async () => {
    const { services, repository } = await startAndSaveTwice();

    await repository.remove('version-1');

    expect(await services.storage.exists('version-1.gan.original')).toBe(false);
  });
});

test('version 1 settings load with every field', async () => {
  const { stores, document } = await startWithFixture('settings.json');

  expect(stores.settings.getState().settings).toMatchObject(document.settings);
});
