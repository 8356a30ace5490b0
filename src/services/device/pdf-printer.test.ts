import { printToFileAsync } from 'expo-print';

import { mockDisk } from '@test/fakes/expo-file-system-mock';

import { pdfPrinter, PRINT_TIMEOUT_MS } from './pdf-printer';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expo-file-system-mock'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const DOCUMENT = { html: '<svg/>', pageWidth: 841.9, pageHeight: 595.3 };

beforeEach(() => {
  mockDisk.putFile('file:///cache/Print/8F21.pdf', Uint8Array.of(7));
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/8F21.pdf', numberOfPages: 1 });
});

test('prints at the page size in whole points, without margins', async () => {
  await pdfPrinter.printHtml(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 842, height: 595, margins: { top: 0, right: 0, bottom: 0, left: 0 } }),
  );
});

test('returns the bytes and leaves no file', async () => {
  expect(await pdfPrinter.printHtml(DOCUMENT)).toEqual(Uint8Array.of(7));
  expect(mockDisk.getUris()).toEqual([]);
});

test('rejects after the timeout', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const printing = pdfPrinter.printHtml(DOCUMENT);
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(printing).rejects.toThrow('timed out');
});

test('prints text at 100% whatever the system font size', async () => {
  await pdfPrinter.printHtml(DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

test('a failure to print rejects and cancels the timeout', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  const timerCount = jest.getTimerCount();

  await expect(pdfPrinter.printHtml(DOCUMENT)).rejects.toThrow('writing the PDF');
  expect(jest.getTimerCount()).toBe(timerCount);
});

test('rejects when the printed file is missing', async () => {
  mockDisk.reset();

  await expect(pdfPrinter.printHtml(DOCUMENT)).rejects.toThrow('does not exist');
});

test('a file that is printed after the timeout is deleted', async () => {
  const result = { uri: 'file:///cache/Print/8F21.pdf', numberOfPages: 1 };
  printToFileAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, PRINT_TIMEOUT_MS + 1, result)));
  pdfPrinter.printHtml(DOCUMENT).catch(() => {});

  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS + 1);

  expect(mockDisk.getUris()).toEqual([]);
});
