import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { dependencies, expo as expoSettings } from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const INTERNET = 'android.permission.INTERNET';
const REPEATED_ELEMENTS = ['uses-permission', 'intent-filter', 'data', 'include'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});

// Prebuild writes beside app.json, so it runs on a copy.
const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'ganttfold-prebuild-'));
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readAndroidXml = (filePath) => xmlParser.parse(readOutput(`android/app/src/${filePath}`));

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = (sourceSet = 'main') => readAndroidXml(`${sourceSet}/AndroidManifest.xml`).manifest;
  const listPermissions = (manifest, isRemoved) =>
    manifest['uses-permission'].filter(({ node }) => (node === 'remove') === isRemoved).map(({ name }) => name);

  function listLibraryPermissions(packageName) {
    const manifestPath = path.join(
      PROJECT_DIRECTORY,
      'node_modules',
      packageName,
      'android/src/main/AndroidManifest.xml',
    );
    if (!existsSync(manifestPath)) return [];
    const permissions = xmlParser.parse(readFileSync(manifestPath, 'utf8')).manifest['uses-permission'] ?? [];
    return permissions.map(({ name }) => name);
  }

  test('the main manifest asks only for INTERNET, which debug builds need', () => {
    expect(listPermissions(readManifest(), false)).toEqual([INTERNET]);
  });

  test('every other permission that a library declares is removed', () => {
    const libraryPermissions = Object.keys(dependencies).flatMap(listLibraryPermissions);

    expect(libraryPermissions).toContain('android.permission.VIBRATE');
    expect([INTERNET, ...listPermissions(readManifest(), true)]).toEqual(expect.arrayContaining(libraryPermissions));
  });

  test('the release manifest removes INTERNET', () => {
    expect(listPermissions(readManifest('release'), true)).toEqual([INTERNET]);
  });

  test('backup is allowed under the rules', () => {
    expect(readManifest().application).toMatchObject({
      allowBackup: 'true',
      dataExtractionRules: '@xml/data_extraction_rules',
      fullBackupContent: '@xml/backup_rules',
    });
  });

  test('the Android 12 cloud rule is an encrypted backup without recovery copies', () => {
    expect(readAndroidXml('main/res/xml/data_extraction_rules.xml')['data-extraction-rules']['cloud-backup']).toEqual({
      disableIfNoEncryptionCapabilities: 'true',
      include: [{ domain: 'file', path: '.' }],
      exclude: { domain: 'file', path: 'recovery' },
    });
  });

  test('Android 9 backs up only with encryption or to another device', () => {
    const { include } = readAndroidXml('main/res/xml-v28/backup_rules.xml')['full-backup-content'];

    expect(include.map(({ requireFlags }) => requireFlags)).toEqual(['clientSideEncryption', 'deviceToDeviceTransfer']);
  });

  test('Android 9 excludes the recovery directory from backups', () => {
    const { exclude } = readAndroidXml('main/res/xml-v28/backup_rules.xml')['full-backup-content'];

    expect(exclude).toEqual({ domain: 'file', path: 'recovery' });
  });

  test('Android 8 backs up no file', () => {
    const { include, exclude } = readAndroidXml('main/res/xml/backup_rules.xml')['full-backup-content'];

    expect([exclude]).toEqual(include);
  });

  test('the activity clears a replayed intent before expo-linking records it', () => {
    expect(readOutput('android/app/src/main/java/app/ganttfold/MainActivity.kt')).toMatch(
      /fun onCreate.*LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s,
    );
  });

  test.each([
    ['.gan and .xer', 'application/octet-stream'],
    ['.mpp', 'application/vnd.ms-project'],
    ['.mpp', 'application/x-project'],
    ['.xer', 'application/patch-ops-error+xml'],
    ['MSPDI and P6 XML', 'application/xml'],
    ['MSPDI and P6 XML', 'text/xml'],
    ['.csv', 'text/csv'],
  ])('Open with accepts %s as %s', (_format, mimeType) => {
    const filters = readManifest().application.activity['intent-filter'];

    const { data } = filters.find((filter) => filter.data?.some(({ scheme }) => scheme === 'content'));

    expect(data).toContainEqual({ mimeType });
  });
});

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readOutput('ios/Ganttfold/Info.plist'));

  test('the scene life cycle is adopted, which iOS 27 requires', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readOutput('ios/Ganttfold/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('opened files are copies', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the documents directory is hidden', () => {
    expect(readInfoPlist().UIFileSharingEnabled).toBeUndefined();
  });

  test.each(['gan', 'mpp', 'mpx', 'planner', 'xer'])('Open with accepts .%s through a declared type', (extension) => {
    const { CFBundleDocumentTypes, UTExportedTypeDeclarations, UTImportedTypeDeclarations } = readInfoPlist();

    const declaration = [...UTExportedTypeDeclarations, ...UTImportedTypeDeclarations].find(
      ({ UTTypeTagSpecification }) => UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );

    expect(CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toContain(declaration.UTTypeIdentifier);
  });

  test('Open with accepts MSPDI and P6 XML as public.xml', () => {
    expect(readInfoPlist().CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toContain('public.xml');
  });
});

test('Reanimated has the fix for lost settled values', () => {
  const { version } = require('react-native-reanimated/package.json');

  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test('`expo install` does not downgrade Reanimated', () => {
  expect(expoSettings.install.exclude).toContain('react-native-reanimated');
});
