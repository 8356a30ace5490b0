import { shareAsync } from 'expo-sharing';

import { mockDisk } from '@test/fakes/expo-file-system-mock';

import { createShareSheet } from './share-sheet';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'share-id' }));

const FILE = { name: 'Plan.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2) };
const FILE_URI = 'file:///cache/exports/share-id/Plan.csv';

beforeEach(() => {
  mockDisk.reset();
  jest.resetAllMocks();
});

test('shares a cache file under its final name, with its MIME type', async () => {
  await createShareSheet().shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a name with square brackets is kept', async () => {
  await createShareSheet().shareFile({ ...FILE, name: 'Plan [draft].csv' });

  expect(decodeURIComponent(shareAsync.mock.lastCall[0])).toBe('file:///cache/exports/share-id/Plan [draft].csv');
});

test('the file still exists after the sheet closes', async () => {
  await createShareSheet().shareFile(FILE);

  expect(mockDisk.files.get(FILE_URI).bytes).toEqual(FILE.bytes);
});

test('the next launch deletes the file', async () => {
  await createShareSheet().shareFile(FILE);

  createShareSheet();

  expect(mockDisk.getUris()).toEqual([]);
});

test('a double tap opens one sheet', async () => {
  const shareSheet = createShareSheet();

  await Promise.all([shareSheet.shareFile(FILE), shareSheet.shareFile(FILE)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each(['error', 'short-write'])('an incomplete file (%s) is never shared', async (faultKind) => {
  mockDisk.injectFault(faultKind, 2);

  await expect(createShareSheet().shareFile(FILE)).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('resolves with no value, as the library does for both a share and a cancel', async () => {
  shareAsync.mockResolvedValue(undefined);

  await expect(createShareSheet().shareFile(FILE)).resolves.toBeUndefined();
});

test('a refusal by the system rejects', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));

  await expect(createShareSheet().shareFile(FILE)).rejects.toThrow('Another share request');
});

test('the sheet opens again after a refusal', async () => {
  const shareSheet = createShareSheet();
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await shareSheet.shareFile(FILE).catch(() => {});

  await shareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
