import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { renderApp } from '@test/support/render-app';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';

const openSettings = (options) => renderApp({ url: '/settings', ...options });
const getSettings = (app) => app.stores.settings.getState().settings;

test('the appearance reaches the native controls', async () => {
  const { services } = await openSettings();

  await selectSegment('Appearance', 'Dark');

  expect(services.appearance.preference).toBe('dark');
});

test.each([
  [/^First day of week/, 'Sunday', { weekStart: 0 }],
  [/^Default zoom/, 'Month', { defaultZoom: 'month' }],
  [/^Currency/, 'Euro, EUR', { currency: 'EUR' }],
])('%s set to %s persists after a restart', async (row, choice, expectedSettings) => {
  const app = await openSettings();
  await pressControl(row);
  await pressControl(choice);
  await app.stores.flushSaves();
  app.unmount();

  expect(getSettings(await openSettings({ services: app.services }))).toMatchObject(expectedSettings);
});

test('a currency outside the list can be typed', async () => {
  const app = await openSettings();
  await pressControl(/^Currency/);

  await typeText('Search by name or code', 'pen');
  await pressControl('Other currency, PEN');

  expect(getSettings(app).currency).toBe('PEN');
});

test('the last working day cannot be switched off', async () => {
  const app = await openSettings({ settings: { workingDays: [1] } });

  await pressControl('Monday');

  expect(screen.getByText('Choose at least one working day')).toBeOnTheScreen();
  expect(getSettings(app).workingDays).toEqual([1]);
});

test('hours can be typed with a decimal comma', async () => {
  const app = await openSettings();

  await typeText('Hours per day', '7,5');

  expect(getSettings(app).hoursPerDay).toBe(7.5);
});

test('invalid hours show the limit and keep the earlier value', async () => {
  const app = await openSettings();

  await typeText('Hours per day', '2');
  await typeText('Hours per day', '25');

  expect(screen.getByText('A working day must be from 0.25 to 24 hours')).toBeOnTheScreen();
  expect(getSettings(app).hoursPerDay).toBe(8);
});

test('About shows the version', async () => {
  await openSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

describe('backup', () => {
  const MEGABYTE = 1024 * 1024;
  const createGoogleBackup = (byteCount) => ({
    kind: 'google',
    quotaBytes: 25 * MEGABYTE,
    readByteCount: async () => byteCount,
  });

  test.each([
    ['an iPhone', { kind: 'apple' }, /included when you back up this device to iCloud/],
    ['Android at the quota', createGoogleBackup(25 * MEGABYTE), /^Up to 25 MB of plans .* screen lock/],
    ['Android over the quota', createGoogleBackup(25 * MEGABYTE + 1), /^They take 26 MB, .* none past 25 MB/],
    ['Android without encrypted backups', { kind: 'none' }, /^Your plans are in no backup/],
  ])('is described for %s', async (_device, backup, expectedText) => {
    await openSettings({ services: createFakeServices({ backup }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
