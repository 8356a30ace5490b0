import { getInitialURL } from 'expo-linking';

import { mockDisk } from '@test/fakes/expo-file-system-mock';

import { createIncomingFileReceiver } from './incoming-files';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn() }));

const FILE_URL = 'file:///documents/Inbox/50%25%20done.gan';

async function subscribeTo(receiver) {
  const files = [];
  receiver.subscribe((file) => files.push(file));
  await getInitialURL();
  return files;
}

beforeEach(() => {
  mockDisk.reset();
  mockDisk.putFile(FILE_URL, Uint8Array.of(7));
  getInitialURL.mockResolvedValue(null);
});

test('the launch file is delivered once when both the router and the system report it', async () => {
  getInitialURL.mockResolvedValue(FILE_URL);
  const receiver = createIncomingFileReceiver();
  receiver.receiveUrl(FILE_URL, true);

  expect(await subscribeTo(receiver)).toMatchObject([{ name: '50% done.gan', byteCount: 1 }]);
});

test('a launch file that the router dropped is delivered', async () => {
  getInitialURL.mockResolvedValue(FILE_URL);

  const [file] = await subscribeTo(createIncomingFileReceiver());

  expect(await file.readBytes()).toEqual(Uint8Array.of(7));
});

test('the same file can be opened again while the app runs', async () => {
  getInitialURL.mockResolvedValue(FILE_URL);
  const receiver = createIncomingFileReceiver();
  const files = await subscribeTo(receiver);

  receiver.receiveUrl(FILE_URL, false);

  expect(files).toHaveLength(2);
});

test.each([
  ['content://mail/attachments/412', 'Shared file'],
  ['content://storage/document/primary%3ADownload%2Fplan.xml', 'plan.xml'],
  ['content://storage/document/primary%3Aplan.xml', 'plan.xml'],
])('%s is named "%s" and has no known size', async (url, name) => {
  const receiver = createIncomingFileReceiver();
  receiver.receiveUrl(url, false);

  expect(await subscribeTo(receiver)).toMatchObject([{ name, byteCount: null }]);
});
