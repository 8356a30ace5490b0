import { Platform } from 'react-native';

import { DOCUMENT_URI, mockDisk } from '@test/fakes/expo-file-system-mock';

import { getDeviceBackup } from './backup';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));

function getBackupOn(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return getDeviceBackup();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '27.0', 'apple'],
  ['android', 28, 'google'],
  ['android', 27, 'none'],
])('%s %s has the backup kind %s', (os, version, expectedKind) => {
  expect(getBackupOn(os, version).kind).toBe(expectedKind);
});

test('the size of a Google backup omits the recovery directory', async () => {
  mockDisk.putFile(`${DOCUMENT_URI}/a.gan`, new Uint8Array(3));
  mockDisk.putFile(`${DOCUMENT_URI}/b.gan`, new Uint8Array(4));
  mockDisk.putFile(`${DOCUMENT_URI}/recovery/a.gan.bak`, new Uint8Array(50));

  expect(await getBackupOn('android', 36).readByteCount()).toBe(7);
});
