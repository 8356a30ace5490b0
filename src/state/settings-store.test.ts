import { createFakeServices } from '@test/fakes/create-fake-services';
import { startStores } from '@test/fakes/start-stores';

import { createStores } from './stores';

jest.useFakeTimers();

const getSettings = (stores) => stores.settings.getState().settings;

async function saveSettings(services, changes) {
  const stores = await startStores(services);
  stores.settings.getState().update(changes);
  await stores.flushSaves();
  return stores;
}

test('the defaults follow the region', async () => {
  const services = createFakeServices({ locale: { languageTag: 'ja-JP', currency: 'JPY', weekStart: 0 } });

  expect(getSettings(await startStores(services))).toMatchObject({ currency: 'JPY', weekStart: 0 });
});

test('a saved appearance is applied at launch', async () => {
  const { storage } = createFakeServices();
  await saveSettings(createFakeServices({ storage }), { appearance: 'dark' });
  const services = createFakeServices({ storage });

  await startStores(services);

  expect(services.appearance.preference).toBe('dark');
});

test('a change made before the file has loaded is merged with it', async () => {
  const services = createFakeServices();
  await saveSettings(services, { currency: 'EUR' });

  createStores(services).settings.getState().update({ hoursPerDay: 7 });
  await jest.runAllTimersAsync();

  expect(getSettings(await startStores(services))).toMatchObject({ currency: 'EUR', hoursPerDay: 7 });
});

describe('on a full disk', () => {
  async function changeCurrency() {
    const services = createFakeServices();
    await saveSettings(services, { currency: 'EUR' });
    services.storage.isDiskFull = true;
    return { services, stores: await saveSettings(services, { currency: 'CHF' }) };
  }

  test('the change applies', async () => {
    const { stores } = await changeCurrency();

    expect(getSettings(stores).currency).toBe('CHF');
  });

  test('the failure is reported', async () => {
    const { stores } = await changeCurrency();

    expect(stores.settingsSaves.getState().failedKeys).toHaveLength(1);
  });

  test('the settings file is unchanged', async () => {
    const { services } = await changeCurrency();

    expect(getSettings(await startStores(services)).currency).toBe('EUR');
  });
});

test('a damaged file gives the defaults', async () => {
  const services = createFakeServices();
  services.storage.putText('settings.json', '{"settings":');

  expect((await startStores(services)).settings.getState()).toMatchObject({
    isLoaded: true,
    settings: { hoursPerDay: 8 },
  });
});
