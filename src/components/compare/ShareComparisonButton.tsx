import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { Comparison } from '@/lib/compare/comparison';
import { createComparisonDocument } from '@/lib/print/comparison-document';
import { createFrame } from '@/lib/print/document/paginate';
import { getDefaultPaper } from '@/lib/print/print-layout';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useToday } from '@/state/hooks';

import { IconButton } from '../common/IconButton';
import { useSharePdf } from '../export/use-share-pdf';

/** `caption` says what the plan is compared with. */
export function ShareComparisonButton({ comparison, caption }: { comparison: Comparison; caption: string }): ReactNode {
  const { locale } = useServices();
  const format = useDisplayFormat();
  const { isExporting, sharePdf } = useSharePdf();
  const frame = createFrame(getDefaultPaper(locale.languageTag));
  // The tables leave out the current year, so the page gives it.
  const datedCaption = `${caption} · ${format.formatDayWithYear(toEpochDay(useToday()))}`;
  return (
    <IconButton
      icon="share-outline"
      label="Share PDF"
      isDisabled={isExporting}
      onPress={() => sharePdf(createComparisonDocument(frame, comparison, datedCaption, format))}
    />
  );
}
