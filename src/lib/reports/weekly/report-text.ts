import { getSchedule } from '../../schedule/calculate-schedule';
import type { DisplayFormat } from '../../text/display-format';
import { formatCount } from '../../text/quantities';
import { joinDetails, joinParagraphs } from '../plain-text';
import { describeSections } from './describe-sections';
import { describeSummary } from './describe-summary';
import { selectPhases } from './phases';
import type { WeeklyReport } from './weekly-report';

const MAX_ROW_COUNT = 8;
const MAX_FORECAST_COUNT = 5;

function formatListItem(cells: readonly string[]): string {
  return `• ${joinDetails(cells)}`;
}

function listTrendLines({ forecasts }: WeeklyReport, { formatShortDay }: DisplayFormat): string[] {
  if (forecasts.length < 2) return [];
  const items = forecasts
    .slice(-MAX_FORECAST_COUNT)
    .map(({ statusDay, finishDay }) =>
      formatListItem([`On ${formatShortDay(statusDay)}: ${formatShortDay(finishDay)}`]),
    );
  return ['The forecast finish at each update', ...items];
}

function listPhaseLines({ project }: WeeklyReport, format: DisplayFormat): string[] {
  const { nodes, omittedCount } = selectPhases(getSchedule(project));
  const items = nodes
    .filter(({ isSummary }) => isSummary)
    .map(({ task, startDay, finishDay, percentComplete }) =>
      formatListItem([task.name, format.formatShortDayRange(startDay, finishDay), `${percentComplete}% done`]),
    );
  if (items.length === 0) return [];
  return ['Phases', ...items, ...(omittedCount === 0 ? [] : [`And ${formatCount(omittedCount, 'more phase')}.`])];
}

export function writeReportText(report: WeeklyReport, format: DisplayFormat): string {
  const summary = describeSummary(report, format);
  const sections = describeSections(report, format, MAX_ROW_COUNT);
  const paragraphs = [
    [report.project.name, `Progress report, ${summary.periodText}`],
    [`${summary.finishLabel}: ${summary.finishText}`, ...summary.comparisons],
    [`${summary.healthLabel}: ${summary.healthText}`, summary.progressText],
    report.comment === '' ? [] : report.comment.split('\n'),
    summary.confidenceText === null ? [] : [summary.confidenceText],
    ...sections.map(({ title, rows, notes }) => [title, ...rows.map(formatListItem), ...notes]),
    listTrendLines(report, format),
    listPhaseLines(report, format),
  ];
  return joinParagraphs(paragraphs.filter((lines) => lines.length > 0));
}
