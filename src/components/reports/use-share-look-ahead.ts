import { encodeUtf8 } from '@/lib/formats/shared/text-codec';
import { getDefaultPaper, MAX_PDF_PAGE_COUNT } from '@/lib/print/print-layout';
import { getLookAheadTitle, writeLookAheadText } from '@/lib/reports/look-ahead/describe-look-ahead';
import type { LookAhead } from '@/lib/reports/look-ahead/look-ahead';
import { buildLookAheadDocument } from '@/lib/reports/look-ahead/look-ahead-document';
import { writeLookAheadCalendar } from '@/lib/reports/look-ahead/write-calendar';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useDisplayFormat } from '@/state/hooks';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

import { useShareExport } from '../export/use-share-export';
import { useSharePdf } from '../export/use-share-pdf';
import { useToast } from '../feedback/ToastProvider';
import { useShareText } from './use-share-text';

interface LookAheadSharing {
  isPreparingPdf: boolean;
  shareAsText(): Promise<void>;
  shareAsPdf(): Promise<void>;
  shareAsCalendar(): Promise<void>;
}

export function useShareLookAhead(lookAhead: LookAhead): LookAheadSharing {
  const { clock, locale } = useServices();
  const format = useDisplayFormat();
  const showToast = useToast();
  const shareText = useShareText();
  const { isExporting: isPreparingPdf, sharePdf } = useSharePdf();
  const { shareExport } = useShareExport();
  const { runJob } = useJob();

  async function shareAsPdf(): Promise<void> {
    const document = buildLookAheadDocument(lookAhead, getDefaultPaper(locale.languageTag), format);
    if (document.pageCount <= MAX_PDF_PAGE_COUNT) return sharePdf(document);
    showToast({
      message: `${formatCount(document.pageCount, 'page')} is too many for a PDF`,
      detail: 'Choose fewer weeks, or one resource.',
      isError: true,
    });
  }

  async function createCalendarBytes(): Promise<Uint8Array | typeof CANCELLED> {
    const text = await runJob(writeLookAheadCalendar(lookAhead, clock.getTimestamp(), format));
    return text === CANCELLED ? CANCELLED : encodeUtf8(text);
  }

  return {
    isPreparingPdf,
    shareAsText: () => shareText(writeLookAheadText(lookAhead, format)),
    shareAsPdf,
    shareAsCalendar: () =>
      shareExport({
        baseName: getLookAheadTitle(lookAhead),
        extension: 'ics',
        mimeType: 'text/calendar',
        createBytes: createCalendarBytes,
      }),
  };
}
