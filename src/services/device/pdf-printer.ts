import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../types';
import { readAndDeleteFile } from './temporary-files';

/** Neither platform has a timeout of its own. */
export const PRINT_TIMEOUT_MS = 120_000;

export const pdfPrinter: PdfPrinter = {
  async printHtml({ html, pageWidth, pageHeight }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`Printing timed out after ${PRINT_TIMEOUT_MS} ms`)), PRINT_TIMEOUT_MS);
    });
    // The page size sets the orientation, and Android takes it in whole points.
    const printing = printToFileAsync({
      html,
      width: Math.round(pageWidth),
      height: Math.round(pageHeight),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      useMarkupFormatter: false,
      // Android would otherwise scale the text by the system's font size, past the boxes laid out for it.
      textZoom: 100,
    }).then(({ uri }) => readAndDeleteFile(uri));
    try {
      return await Promise.race([printing, timeout]);
    } finally {
      clearTimeout(timer);
    }
  },
};
