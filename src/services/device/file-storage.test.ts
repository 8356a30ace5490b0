import { DOCUMENT_URI, mockDisk } from '@test/fakes/expo-file-system-mock';

import { fileStorage } from './file-storage';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
beforeEach(mockDisk.reset);

test('reads back what it wrote', async () => {
  await fileStorage.write('a.gan', Uint8Array.of(1, 2));

  expect(await fileStorage.read('a.gan')).toEqual(Uint8Array.of(1, 2));
});

test('reads a missing file as null', async () => {
  expect(await fileStorage.read('a.gan')).toBeNull();
});

test('lists files and skips directories', async () => {
  mockDisk.putFile(`${DOCUMENT_URI}/Inbox/plan.xml`, Uint8Array.of(1));
  await fileStorage.write('a.gan', Uint8Array.of(1, 2));

  expect(await fileStorage.list()).toEqual([{ name: 'a.gan', byteCount: 2, modifiedAt: expect.any(Number) }]);
});

test('a rename replaces its target', async () => {
  await fileStorage.write('old', Uint8Array.of(1));
  await fileStorage.write('new', Uint8Array.of(2));

  await fileStorage.rename('new', 'old');

  expect(await fileStorage.read('old')).toEqual(Uint8Array.of(2));
  expect(await fileStorage.exists('new')).toBe(false);
});

test('a write to the old name does not modify the renamed file', async () => {
  await fileStorage.write('a.tmp', Uint8Array.of(1));
  await fileStorage.rename('a.tmp', 'a.gan');

  await fileStorage.write('a.tmp', Uint8Array.of(2));

  expect(await fileStorage.read('a.gan')).toEqual(Uint8Array.of(1));
});

test('a short write rejects', async () => {
  mockDisk.injectFault('short-write', 2);

  await expect(fileStorage.write('a.gan', Uint8Array.of(1, 2, 3, 4))).rejects.toThrow('Wrote 2 of 4 bytes');
});

test('removing a missing file succeeds', async () => {
  await expect(fileStorage.remove('a.gan')).resolves.toBeUndefined();
});

describe('recovery copies', () => {
  async function replaceCopy(name) {
    await fileStorage.write('a.gan', Uint8Array.of(2));
    await fileStorage.rename('a.gan', name);
  }

  test.each(['a.gan.bak', 'a.gan.corrupt'])('%s is stored in the recovery directory', async (name) => {
    await replaceCopy(name);

    expect(mockDisk.getUris()).toEqual([`${DOCUMENT_URI}/recovery/${name}`]);
  });

  test('are listed by name', async () => {
    await replaceCopy('a.gan.bak');

    expect(await fileStorage.list()).toMatchObject([{ name: 'a.gan.bak' }]);
  });

  test('one that release 1.0 stored beside its document is read', async () => {
    mockDisk.putFile(`${DOCUMENT_URI}/a.gan.bak`, Uint8Array.of(1));

    expect(await fileStorage.read('a.gan.bak')).toEqual(Uint8Array.of(1));
  });

  test('one that release 1.0 stored is deleted by the next save', async () => {
    mockDisk.putFile(`${DOCUMENT_URI}/a.gan.bak`, Uint8Array.of(1));

    await replaceCopy('a.gan.bak');

    expect(mockDisk.getUris()).toEqual([`${DOCUMENT_URI}/recovery/a.gan.bak`]);
  });
});

test('renaming a missing file rejects and keeps the target', async () => {
  await fileStorage.write('a.gan', Uint8Array.of(1));

  await expect(fileStorage.rename('a.tmp', 'a.gan')).rejects.toThrow('does not exist');
  expect(await fileStorage.exists('a.gan')).toBe(true);
});
