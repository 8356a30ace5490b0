import type { ReactNode } from 'react';

import { buildPrintHtml } from '@/lib/print/build-html';
import { PAPER_SIZES, type PaperName } from '@/lib/print/print-layout';
import { MAX_PDF_PAGE_COUNT } from '@/lib/print/print-limits';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';
import { lightColors } from '@/theme';

import { ChoiceRow } from '../common/ChoiceRow';
import { Notice } from '../common/Notice';
import { ChartOptionRows } from './ChartOptionRows';
import { ExportFrame } from './ExportFrame';
import { NoRowsNotice } from './NoRowsNotice';
import { PdfPreview } from './PdfPreview';
import { usePrintLayout, type ChartExport } from './use-chart-export';
import { useShareExport } from './use-share-export';

const PAPER_CHOICES = (Object.keys(PAPER_SIZES) as PaperName[]).map((paper) => ({ value: paper, label: paper }));

export function PdfExport({ choices, updateChoices }: ChartExport): ReactNode {
  const { pdfPrinter } = useServices();
  const { progress, runJob, cancelJob } = useJob();
  const { isExporting, shareExport } = useShareExport();
  const layout = usePrintLayout(choices, choices.paper);
  const isTooLong = layout.pageCount > MAX_PDF_PAGE_COUNT;

  async function createBytes(): Promise<Uint8Array | typeof CANCELLED> {
    const html = await runJob(buildPrintHtml(layout, lightColors));
    const { width, height } = PAPER_SIZES[choices.paper];
    return html === CANCELLED ? CANCELLED : pdfPrinter.printHtml({ html, pageWidth: width, pageHeight: height });
  }

  return (
    <ExportFrame
      shareLabel={isExporting ? 'Preparing the PDF' : 'Share PDF'}
      isDisabled={isExporting || isTooLong || layout.pageCount === 0}
      progress={progress}
      onShare={() => shareExport({ extension: 'pdf', mimeType: 'application/pdf', createBytes })}
      onCancel={cancelJob}
    >
      {isTooLong && (
        <Notice
          tone="amber"
          icon="alert-circle"
          title={`${formatCount(layout.pageCount, 'page')} is too many`}
          message={`A PDF can have up to ${MAX_PDF_PAGE_COUNT}. Choose fewer dates, A3 paper or Fit to width, or filter or collapse rows in the Gantt tab.`}
        />
      )}
      {layout.pageCount === 0 ? <NoRowsNotice /> : <PdfPreview layout={layout} />}
      <ChartOptionRows layout={layout} choices={choices} updateChoices={updateChoices} />
      <ChoiceRow
        icon="document-outline"
        title="Paper"
        choices={PAPER_CHOICES}
        value={choices.paper}
        onChange={(paper) => updateChoices({ paper })}
      />
    </ExportFrame>
  );
}
