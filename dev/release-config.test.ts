import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';
import withReleaseInternetBlocked from '../plugins/with-release-internet-blocked';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const INTERNET = 'android.permission.INTERNET';

let config;
let manifest;
beforeAll(() => {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: PROJECT_DIRECTORY, env, encoding: 'utf8' }));
  manifest = config._internal.modResults.android.manifest.manifest;
});

const listPermissions = (isRemoved) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);

function listLibraryPermissions(packageName) {
  const manifestPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifestPath)) return [];
  return [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, name]) => name,
  );
}

test('the main Android manifest asks only for INTERNET, which debug builds need', () => {
  expect(listPermissions(false)).toEqual([INTERNET]);
});

test('every other permission that a library declares is removed', () => {
  const libraryPermissions = Object.keys(dependencies).flatMap(listLibraryPermissions);

  expect(libraryPermissions).toContain('android.permission.VIBRATE');
  expect([INTERNET, ...listPermissions(true)]).toEqual(expect.arrayContaining(libraryPermissions));
});

test('the release manifest removes INTERNET', async () => {
  const platformProjectRoot = mkdtempSync(path.join(os.tmpdir(), 'ganttfold-android-'));
  const { mods } = withReleaseInternetBlocked({});

  await mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const releaseManifest = readFileSync(path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });

  expect(config.plugins).toContain('./plugins/with-release-internet-blocked');
  expect(releaseManifest).toContain(`android:name="${INTERNET}" tools:node="remove"`);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS hands over copies of opened files, and hides the documents directory', () => {
  const { infoPlist } = config._internal.modResults.ios;

  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
});
