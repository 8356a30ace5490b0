import { captureRef } from 'react-native-view-shot';

import { mockDisk } from '@test/fakes/expo-file-system-mock';

import { viewCapture } from './view-capture';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/shot.png', 'file:///tmp/shot.png'])('reads and deletes the capture at %s', async (location) => {
  mockDisk.putFile('file:///tmp/shot.png', Uint8Array.of(7));
  captureRef.mockImplementation(async (_viewRef, options) =>
    options.useRenderInContext ? location : '/tmp/blank.png',
  );

  expect(await viewCapture.capturePng({ current: null })).toEqual(Uint8Array.of(7));
  expect(mockDisk.getUris()).toEqual([]);
});

test('a failed capture rejects', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(viewCapture.capturePng({ current: null })).rejects.toThrow('Failed to capture');
});

test('rejects when the captured file is missing', async () => {
  captureRef.mockResolvedValue('file:///tmp/evicted.png');

  await expect(viewCapture.capturePng({ current: null })).rejects.toThrow('does not exist');
});
