import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { File, mockDisk } from '@test/fakes/expo-file-system-mock';

import { incomingFiles } from './incoming-files';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const FILE_URL = 'file:///documents/Inbox/50%25%20done.gan';

const recordUrl = (url) => getLinkingURL.mockReturnValue(url);
const emitUrlEvent = (url) => addEventListener.mock.lastCall[1]({ url });

function subscribeToFiles() {
  const files = [];
  incomingFiles.subscribe((file) => files.push(file));
  return files;
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockDisk.reset();
  mockDisk.putFile(FILE_URL, Uint8Array.of(7));
  recordUrl(null);
  clearInitialURL.mockImplementation(() => recordUrl(null));
});

test('a file that arrived before the subscription is delivered', async () => {
  recordUrl(FILE_URL);

  const [file] = subscribeToFiles();

  expect(file.name).toBe('50% done.gan');
  expect(await file.readByteCount()).toBe(1);
  expect(await file.readBytes()).toEqual(Uint8Array.of(7));
});

test('a file is delivered once when its event follows the subscription', () => {
  recordUrl(FILE_URL);
  const files = subscribeToFiles();

  emitUrlEvent(FILE_URL);

  expect(files).toHaveLength(1);
});

test('the same file can be opened again while the app runs', () => {
  recordUrl(FILE_URL);
  const files = subscribeToFiles();

  recordUrl(FILE_URL);
  emitUrlEvent(FILE_URL);

  expect(files).toHaveLength(2);
});

test('a second activity receives its own launch file', () => {
  recordUrl(FILE_URL);
  subscribeToFiles();

  recordUrl('content://storage/second.xml');

  expect(subscribeToFiles()).toMatchObject([{ name: 'second.xml' }]);
});

test('a second activity without a file does not receive the earlier one', () => {
  recordUrl(FILE_URL);
  subscribeToFiles();

  expect(subscribeToFiles()).toEqual([]);
});

test('a link to a screen is not delivered', () => {
  recordUrl('ganttfold:///settings');

  expect(subscribeToFiles()).toEqual([]);
  expect(getLinkingURL()).toBe('ganttfold:///settings');
});

test('delivery does not read the size', () => {
  const getSize = jest.spyOn(File.prototype, 'size', 'get');
  recordUrl(FILE_URL);

  subscribeToFiles();

  expect(getSize).not.toHaveBeenCalled();
});

test('the size is null when the provider throws', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockImplementation(() => {
    throw new Error('Permission denial');
  });
  recordUrl(FILE_URL);

  expect(await subscribeToFiles()[0].readByteCount()).toBeNull();
});

test.each([
  ['content://mail/attachments/412', 'Shared file'],
  ['content://storage/document/primary%3ADownload%2Fplan.xml', 'plan.xml'],
  ['content://storage/document/primary%3Aplan.mpp', 'plan.mpp'],
])('%s is named "%s" and has no known size', async (url, expectedName) => {
  recordUrl(url);

  const [file] = subscribeToFiles();

  expect(file.name).toEqual(expectedName);
  expect(await file.readByteCount()).toBeNull();
});
