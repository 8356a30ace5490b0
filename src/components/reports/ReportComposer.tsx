import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { getCosts } from '@/lib/analysis/cost';
import { hasUnfinishedWork } from '@/lib/forecast/target-dates';
import type { IsoDate } from '@/lib/model/types';
import { getDefaultPaper } from '@/lib/print/print-layout';
import { buildReportDocument } from '@/lib/reports/weekly/report-document';
import { writeReportText } from '@/lib/reports/weekly/report-text';
import { addComment, buildWeeklyReport, MAX_COMMENT_LENGTH } from '@/lib/reports/weekly/weekly-report';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useSettings, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ScreenFooter, ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { PdfPreview } from '../export/PdfPreview';
import { useSharePdf } from '../export/use-share-pdf';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { ReportPeriodRow } from './ReportPeriodRow';
import { ShareButtons } from './ShareButtons';
import { useReportSimulation } from './use-report-simulation';
import { useShareText } from './use-share-text';

/** The report's options over a preview of its pages. */
export function ReportComposer(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const { weekStart } = useSettings();
  const paper = getDefaultPaper(useServices().locale.languageTag);
  const shareText = useShareText();
  const { isExporting, sharePdf } = useSharePdf();
  const [sinceDate, setSinceDate] = useState<IsoDate | null>(null);
  const [hasMoney, setHasMoney] = useState(false);
  const [hasConfidence, setHasConfidence] = useState(false);
  const [comment, setComment] = useState('');
  const [sharedComment, setSharedComment] = useState('');
  const { simulation, progress } = useReportSimulation(project, hasConfidence);
  const isSimulating = hasConfidence && simulation === null;
  useDiscardGuard(comment.trim() !== '' && comment !== sharedComment);

  const report = useMemo(
    () => buildWeeklyReport(project, { today, weekStart, sinceDate, hasMoney, simulation }),
    [project, today, weekStart, sinceDate, hasMoney, simulation],
  );
  // Deferred, so that rendering the preview does not block typing.
  const previewComment = useDeferredValue(comment);
  const preview = useMemo(
    () => <PdfPreview document={buildReportDocument(addComment(report, previewComment), paper, format)} />,
    [report, previewComment, paper, format],
  );

  function shareAsText(): void {
    setSharedComment(comment);
    void shareText(writeReportText(addComment(report, comment), format));
  }

  function shareAsPdf(): void {
    setSharedComment(comment);
    void sharePdf(buildReportDocument(addComment(report, comment), paper, format));
  }

  return (
    <>
      <ScreenScrollView>
        <TextField
          label="Your comment"
          placeholder="What the client should know, or has to decide"
          multiline
          maxLength={MAX_COMMENT_LENGTH}
          value={comment}
          onChangeText={setComment}
        />
        <ReportPeriodRow report={report} onChange={setSinceDate} />
        {getCosts(project).projectCost !== 0 && (
          <SwitchRow icon="cash-outline" title="Show money" isOn={hasMoney} onChange={setHasMoney} />
        )}
        {hasUnfinishedWork(project) && (
          <SwitchRow
            icon="stats-chart-outline"
            title="Show finish confidence"
            subtitle={isSimulating ? `Calculating, ${Math.round(progress * 100)}%` : undefined}
            isOn={hasConfidence}
            onChange={setHasConfidence}
          />
        )}
        <SectionHeader
          title="Preview"
          detail={format.formatShortDayRange(report.period.firstDay, report.period.lastDay)}
        />
        {preview}
      </ScreenScrollView>
      <ScreenFooter>
        <ShareButtons
          isPreparingPdf={isExporting}
          isDisabled={isSimulating}
          onShareText={shareAsText}
          onSharePdf={shareAsPdf}
        />
      </ScreenFooter>
    </>
  );
}
