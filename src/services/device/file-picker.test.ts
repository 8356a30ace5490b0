import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@/lib/model/limits';
import { mockDisk } from '@test/fakes/expo-file-system-mock';

import { createFilePicker } from './file-picker';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const PICKED_URI = isIos ? 'file:///tmp/app.ganttfold-Inbox/8F21' : 'content://downloads/document/17';

function mockPick(size) {
  mockDisk.putFile(PICKED_URI, Uint8Array.of(7));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'Plan.xml', size }] });
}

beforeEach(() => {
  mockDisk.reset();
  jest.resetAllMocks();
});

test('offers every file type', async () => {
  mockPick(1);

  await createFilePicker().pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('requests no cache copy', async () => {
  mockPick(1);

  await createFilePicker().pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
});

test.each([
  [1, 1],
  [0, 0],
  [undefined, null],
  [null, null],
])('an asset with the size %s becomes a named file with the byte count %s', async (size, expectedByteCount) => {
  mockPick(size);

  const file = await createFilePicker().pickFile();

  expect(file.name).toBe('Plan.xml');
  expect(await file.readByteCount()).toEqual(expectedByteCount);
});

test('the bytes can be read twice', async () => {
  mockPick(1);
  const file = await createFilePicker().pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(7));
  expect(await file.readBytes()).toEqual(Uint8Array.of(7));
});

test('a read deletes the picked file only on iOS, where it is a copy', async () => {
  mockPick(1);

  await (await createFilePicker().pickFile()).readBytes();

  expect(mockDisk.getUris()).toEqual(isIos ? [] : [PICKED_URI]);
});

test('the copy of a file over the limit is deleted unread', async () => {
  mockPick(LIMITS.fileBytes + 1);

  await (await createFilePicker().pickFile()).readByteCount();

  expect(mockDisk.getUris()).toEqual(isIos ? [] : [PICKED_URI]);
});

test('a cancel resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});

test('a double tap opens one picker', async () => {
  mockPick(1);
  const picker = createFilePicker();

  const [, secondFile] = await Promise.all([picker.pickFile(), picker.pickFile()]);

  expect(secondFile).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('the picker opens again after a failure', async () => {
  mockPick(1);
  getDocumentAsync.mockRejectedValueOnce(new Error('No activity'));
  const picker = createFilePicker();
  await expect(picker.pickFile()).rejects.toThrow();

  expect(await picker.pickFile()).not.toBeNull();
});

test('a file that its provider no longer serves rejects on reading', async () => {
  mockPick(1);
  const file = await createFilePicker().pickFile();

  mockDisk.reset();

  await expect(file.readBytes()).rejects.toThrow('does not exist');
});
