import { buildPrintHtml } from '@/lib/print/build-html';
import type { PagedDocument } from '@/lib/print/page-scene';
import { useServices } from '@/services/services-context';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';
import { lightColors } from '@/theme';

import { useShareExport } from './use-share-export';

interface PdfSharing {
  isExporting: boolean;
  /** From 0 to 1 while the pages are being drawn, else null. */
  progress: number | null;
  /** The file is named after the document's title. */
  sharePdf(document: PagedDocument): Promise<void>;
  cancelPdf(): void;
}

export function useSharePdf(): PdfSharing {
  const { pdfPrinter } = useServices();
  const { progress, runJob, cancelJob } = useJob();
  const { isExporting, shareExport } = useShareExport();

  async function printDocument(document: PagedDocument): Promise<Uint8Array | typeof CANCELLED> {
    const html = await runJob(buildPrintHtml(document, lightColors));
    const { width, height } = document.paperSize;
    return html === CANCELLED ? CANCELLED : pdfPrinter.printHtml({ html, pageWidth: width, pageHeight: height });
  }

  return {
    isExporting,
    progress,
    sharePdf: (document) =>
      shareExport({
        baseName: document.title,
        extension: 'pdf',
        mimeType: 'application/pdf',
        createBytes: () => printDocument(document),
      }),
    cancelPdf: cancelJob,
  };
}
