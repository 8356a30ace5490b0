import type { ReactNode } from 'react';

import { createChartDocument } from '@/lib/print/build-page';
import { MAX_PDF_PAGE_COUNT, PAPER_SIZES, type PaperName } from '@/lib/print/print-layout';
import { formatCount } from '@/lib/text/quantities';

import { ChoiceRow } from '../common/ChoiceRow';
import { Notice } from '../common/Notice';
import { ChartOptionRows, NoRowsNotice } from './ChartOptionRows';
import { ExportFrame } from './ExportFrame';
import { PdfPreview } from './PdfPreview';
import { usePrintLayout, type ChartExport } from './use-chart-export';
import { useSharePdf } from './use-share-pdf';

const PAPER_CHOICES = (Object.keys(PAPER_SIZES) as PaperName[]).map((paper) => ({ value: paper, label: paper }));

export function PdfExport({ choices, updateChoices }: ChartExport): ReactNode {
  const { isExporting, progress, sharePdf, cancelPdf } = useSharePdf();
  const layout = usePrintLayout(choices, choices.paper);
  const document = createChartDocument(layout, choices.paper);
  const isTooLong = layout.pageCount > MAX_PDF_PAGE_COUNT;

  return (
    <ExportFrame
      shareLabel={isExporting ? 'Preparing the PDF' : 'Share PDF'}
      isDisabled={isExporting || isTooLong || layout.pageCount === 0}
      progress={progress}
      onShare={() => sharePdf(document)}
      onCancel={cancelPdf}
    >
      {isTooLong && (
        <Notice
          tone="amber"
          icon="alert-circle"
          title={`${formatCount(layout.pageCount, 'page')} is too many`}
          message={`A PDF can have up to ${MAX_PDF_PAGE_COUNT}. Choose fewer dates, A3 paper or Fit to width, or filter or collapse rows in the Gantt tab.`}
        />
      )}
      {layout.pageCount === 0 ? <NoRowsNotice /> : <PdfPreview document={document} />}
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
