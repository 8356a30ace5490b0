// The fixtures stand for files on users' phones. Never edit them: a format change needs a migration and new fixtures.
import { createFakeServices } from '@test/fakes/create-fake-services';
import { startStores } from '@test/fakes/start-stores';
import { readFileSync } from 'node:fs';
import path from 'node:path';

jest.useFakeTimers();

async function startWithFixture(fileName) {
  const text = readFileSync(path.join(__dirname, '../fixtures/version-1', fileName), 'utf8');
  const services = createFakeServices();
  services.storage.putText(fileName, text);
  return { stores: await startStores(services), document: JSON.parse(text) };
}

test('a version 1 project opens with every field', async () => {
  const { stores, document } = await startWithFixture('version-1.gan');

  expect(await stores.projectList.getState().readProject('version-1')).toMatchObject(document.project);
});

test('version 1 settings load with every field', async () => {
  const { stores, document } = await startWithFixture('settings.json');

  expect(stores.settings.getState().settings).toMatchObject(document.settings);
});
