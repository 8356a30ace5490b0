import { getSlipDays } from '../../analysis/baseline-variance';
import { isFinishAfter } from '../../analysis/due-dates';
import { describeHealth, getHealthLabel } from '../../analysis/health';
import { toEpochDay, type EpochDay } from '../../calendar/epoch-day';
import {
  formatProbability,
  getFinishProbability,
  getQuantileDay,
  LIKELY_PROBABILITY,
} from '../../forecast/simulation-summary';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { DisplayFormat } from '../../text/display-format';
import { formatCount } from '../../text/quantities';
import type { WeeklyReport } from './weekly-report';

/** The texts of the summary card, written for a reader who knows neither the plan nor the app. */
export interface ReportSummary {
  periodText: string;
  finishLabel: string;
  finishText: string;
  /** The finish against the previous update, the baseline and "Finish by", where each exists. */
  comparisons: string[];
  healthLabel: string;
  healthText: string;
  progressText: string;
  confidenceText: string | null;
}

function listComparisons({ project, period, baselineFinishDay }: WeeklyReport, format: DisplayFormat): string[] {
  const schedule = getSchedule(project);

  function compareFinish(day: EpochDay, subject: string): string {
    const slipDays = getSlipDays(schedule.workingTime, day, schedule.finishDay);
    if (slipDays === 0) return `The same as ${subject}`;
    const slipText = `${formatCount(Math.abs(slipDays), 'working day')} ${slipDays > 0 ? 'later' : 'earlier'}`;
    return `${slipText} than ${subject} (${format.formatShortDay(day)})`;
  }

  const comparisons: string[] = [];
  if (period.previousUpdate !== null) {
    const { finish, statusDate } = period.previousUpdate;
    comparisons.push(compareFinish(toEpochDay(finish), `forecast on ${format.formatShortDay(toEpochDay(statusDate))}`));
  }
  if (baselineFinishDay !== null) comparisons.push(compareFinish(baselineFinishDay, 'the baseline'));
  if (project.finishBy !== null) {
    const verb = isFinishAfter(schedule, project.finishBy) ? 'Misses' : 'Meets';
    comparisons.push(`${verb} the due date, ${format.formatShortDay(toEpochDay(project.finishBy))}`);
  }
  return comparisons;
}

/** Omits the SPI and the names of overloaded resources, which are internal. */
function describeHealthForClient({ health }: WeeklyReport, format: DisplayFormat): string {
  if (health.reason === null && !health.isFinished) return 'Nothing is late';
  if (health.reason?.kind === 'low-spi') return 'Less work is done than planned';
  if (health.reason?.kind === 'overloads')
    return 'Nothing is late, but some work needs more resources than are available';
  return describeHealth(health, format);
}

function describeConfidence({ project, options: { simulation } }: WeeklyReport, format: DisplayFormat): string | null {
  if (simulation === null) return null;
  const { finishDay } = getSchedule(project);
  const formatQuantile = (probability: number): string =>
    format.formatShortDay(getQuantileDay(simulation, probability));
  return (
    `Allowing for tasks that take longer or shorter than planned, there is an even chance of finishing by ${formatQuantile(0.5)}, ` +
    `and an ${formatProbability(LIKELY_PROBABILITY)} chance by ${formatQuantile(LIKELY_PROBABILITY)}. ` +
    `The chance of ${format.formatShortDay(finishDay)} is ${formatProbability(getFinishProbability(simulation, finishDay))}.`
  );
}

export function describeSummary(report: WeeklyReport, format: DisplayFormat): ReportSummary {
  const { project, period, health, donePercent, plannedPercent } = report;
  const { finishDay } = getSchedule(project);
  return {
    periodText: `${format.formatDayWithYear(period.firstDay)} to ${format.formatDayWithYear(period.lastDay)}`,
    finishLabel: health.isFinished ? 'Finished' : 'Forecast finish',
    finishText: `${format.formatShortWeekday(finishDay)} ${format.formatDayWithYear(finishDay)}`,
    comparisons: listComparisons(report, format),
    healthLabel: getHealthLabel(health.level, health.isFinished),
    healthText: describeHealthForClient(report, format),
    progressText: `${donePercent}% done${plannedPercent === null ? '' : `, ${plannedPercent}% planned by now`}`,
    confidenceText: describeConfidence(report, format),
  };
}

export function getReportTitle({ project, period }: WeeklyReport, format: DisplayFormat): string {
  return `Report ${format.formatDayWithYear(period.statusDay)} – ${project.name}`;
}
