import { createFrame, paginateBlocks, type DocumentBlock, type DocumentFrame } from '../../print/document/paginate';
import { createTableBlocks } from '../../print/document/table-blocks';
import {
  createHeadingBlock,
  createParagraphBlocks,
  createTitleBlocks,
  type TextStyle,
} from '../../print/document/text-blocks';
import type { PagedDocument } from '../../print/page-scene';
import type { PaperName } from '../../print/print-layout';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { DisplayFormat } from '../../text/display-format';
import { formatCount } from '../../text/quantities';
import { describeSections, type ReportSection } from './describe-sections';
import { describeSummary, getReportTitle } from './describe-summary';
import { createPhaseChartBlock } from './phase-chart';
import { selectPhases } from './phases';
import { createSummaryBlock } from './summary-card';
import { createTrendChartBlock } from './trend-chart';
import type { WeeklyReport } from './weekly-report';

interface TableLimits {
  maxRowCount: number;
  maxLineCount: number;
}

const MAX_PAGE_COUNT = 2;
/** The first of these at which the report fits its pages applies. */
const TABLE_LIMITS: TableLimits[] = [
  { maxRowCount: 12, maxLineCount: 3 },
  { maxRowCount: 8, maxLineCount: 3 },
  { maxRowCount: 5, maxLineCount: 2 },
  { maxRowCount: 3, maxLineCount: 1 },
];
const NOTE_STYLE: TextStyle = { fontSize: 8, color: 'textSecondary' };

function createProseBlocks(frame: DocumentFrame, title: string, text: string | null): DocumentBlock[] {
  return text === null || text === '' ? [] : [createHeadingBlock(frame, title), ...createParagraphBlocks(frame, text)];
}

function createPhaseBlocks(frame: DocumentFrame, report: WeeklyReport, format: DisplayFormat): DocumentBlock[] {
  const { nodes, omittedCount } = selectPhases(getSchedule(report.project));
  if (nodes.length === 0) return [];
  const sentences = ['The dark part of a bar is the share done, and the green line is the date of this report.'];
  if (report.baselineFinishDay !== null) sentences.push('Grey is the baseline: the original plan.');
  if (omittedCount > 0) sentences.push(`Not shown: ${formatCount(omittedCount, 'more row')}.`);
  return [
    createHeadingBlock(frame, 'The plan'),
    createPhaseChartBlock(frame, report, nodes, format),
    ...createParagraphBlocks(frame, sentences.join(' '), NOTE_STYLE),
  ];
}

function createTrendBlocks(frame: DocumentFrame, report: WeeklyReport, format: DisplayFormat): DocumentBlock[] {
  if (report.forecasts.length < 2) return [];
  return [
    createHeadingBlock(frame, 'The forecast finish at each update'),
    createTrendChartBlock(frame, report, format),
  ];
}

function createSectionBlocks(
  frame: DocumentFrame,
  { title, columns, rows, notes }: ReportSection,
  maxLineCount: number,
): DocumentBlock[] {
  const cellRows = rows.map((texts) => texts.map((text) => ({ text, maxLineCount })));
  const blocks = [
    createHeadingBlock(frame, title),
    ...(rows.length === 0 ? [] : createTableBlocks(frame, columns, cellRows)),
    ...notes.flatMap((note) => createParagraphBlocks(frame, note, NOTE_STYLE)),
  ];
  // A section is short, so it has no page break.
  return blocks.map((block, index) => ({ ...block, isKeptWithNext: index < blocks.length - 1 }));
}

export function buildReportDocument(report: WeeklyReport, paper: PaperName, format: DisplayFormat): PagedDocument {
  const frame = createFrame(paper);
  const summary = describeSummary(report, format);
  const leadingBlocks = [
    ...createTitleBlocks(frame, { kind: 'Progress report', title: report.project.name, caption: summary.periodText }),
    createSummaryBlock(frame, report, summary),
    ...createProseBlocks(frame, 'Comment', report.comment),
    ...createProseBlocks(frame, 'How sure is the finish', summary.confidenceText),
    ...createPhaseBlocks(frame, report, format),
    ...createTrendBlocks(frame, report, format),
  ];

  function paginateReport({ maxRowCount, maxLineCount }: TableLimits): PagedDocument {
    const sectionBlocks = describeSections(report, format, maxRowCount).flatMap((section) =>
      createSectionBlocks(frame, section, maxLineCount),
    );
    return paginateBlocks(frame, getReportTitle(report, format), [...leadingBlocks, ...sectionBlocks]);
  }

  let document = paginateReport(TABLE_LIMITS[0]);
  for (const limits of TABLE_LIMITS.slice(1)) {
    if (document.pageCount > MAX_PAGE_COUNT) document = paginateReport(limits);
  }
  return document;
}
