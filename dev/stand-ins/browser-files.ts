import { captureRef } from 'react-native-view-shot';

import type { FilePicker, PdfPrinter, PickedFile, ShareSheet, ViewCapture } from '@/services/types';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    readByteCount: async () => file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.body.appendChild(document.createElement('input'));
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file === undefined ? null : toPickedFile(file));
      };
      input.click();
    }),
};

export const browserShareSheet: ShareSheet = {
  async shareFile({ name, mimeType, bytes }) {
    // `browserPdfPrinter` has already passed its document to the print dialog.
    if (mimeType === 'application/pdf' && bytes.length === 0) return;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
  shareText: (text) =>
    browserShareSheet.shareFile({ name: 'Message.txt', mimeType: 'text/plain', bytes: new TextEncoder().encode(text) }),
};

/** A page cannot produce PDF bytes, so this opens the print dialog, which offers "Save as PDF", and returns none. */
export const browserPdfPrinter: PdfPrinter = {
  printHtml: ({ html, pageWidth, pageHeight }) =>
    new Promise((resolve) => {
      document.getElementById('print-frame')?.remove();
      const frame = document.createElement('iframe');
      frame.id = 'print-frame';
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
      frame.srcdoc = `${html}<style>@page { size: ${pageWidth}pt ${pageHeight}pt; margin: 0 }</style>`;
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve(new Uint8Array());
      };
      document.body.appendChild(frame);
    }),
};

export const browserViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
