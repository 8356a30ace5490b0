import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import type { ScheduledTask } from '../schedule/types';
import type { DisplayFormat } from '../text/display-format';
import { formatCount, formatDays } from '../text/quantities';
import { getFinishVarianceDays, getProjectFinishVarianceDays } from './baseline-variance';
import { getEarnedValue } from './earned-value';
import { getProjectProgress, type PlannedProgress } from './planned-progress';
import { listOverloadedResources } from './resource-load';
import { findFinishLateness, getLatenesses, type Lateness } from './task-status';

export const HEALTH_LEVELS = ['green', 'amber', 'red'] as const;

export type HealthLevel = (typeof HEALTH_LEVELS)[number];

const HEALTH_LABELS: Record<HealthLevel, string> = { green: 'On track', amber: 'At risk', red: 'Off track' };

export function getHealthLabel(level: HealthLevel, isFinished: boolean): string {
  return isFinished ? 'Finished' : HEALTH_LABELS[level];
}

type RecordsKind = 'late-milestones' | 'slipping-milestones' | 'late-tasks' | 'overloads';

export type HealthReason =
  | { kind: RecordsKind; records: { id: string; name: string }[] }
  | { kind: 'late-finish'; lateness: Lateness }
  | { kind: 'finish-slip'; slipDays: number }
  | { kind: 'low-spi'; spi: number }
  | { kind: 'low-progress'; progress: PlannedProgress };

export interface Health {
  /** Green for a finished project. */
  level: HealthLevel;
  isFinished: boolean;
  /** The worst cause of `level`; null when it is green. */
  reason: HealthReason | null;
}

const RED_INDEX_LIMIT = 0.9;
const AMBER_INDEX_LIMIT = 1;

/** Rates an unrounded SPI or CPI. */
export function getIndexLevel(index: number): HealthLevel {
  if (index < RED_INDEX_LIMIT) return 'red';
  return index < AMBER_INDEX_LIMIT ? 'amber' : 'green';
}

/** Formats an SPI or CPI with two decimals, never rounded up to a limit that it misses; "—" for null. */
export function formatIndex(index: number | null, format: DisplayFormat): string {
  return index === null ? '—' : format.formatNumber(roundWithinRating(index, 2, getIndexLevel), 2);
}

function createHealth(level: HealthLevel, reason: HealthReason | null): Health {
  return { level, isFinished: false, reason };
}

function findRecordsReason(kind: RecordsKind, records: { id: string; name: string }[]): HealthReason | null {
  return records.length > 0 ? { kind, records } : null;
}

function findTasksReason(
  project: Project,
  kind: RecordsKind,
  isListed: (node: ScheduledTask) => boolean,
): HealthReason | null {
  const nodes = getSchedule(project).tasks.filter(isListed);
  return findRecordsReason(
    kind,
    nodes.map(({ task }) => task),
  );
}

/** Rates the work done against the baseline: by SPI or, with no planned value, by percent. Null if on schedule. */
function rateProgress(project: Project, today: IsoDate): Health | null {
  const report = getEarnedValue(project, today);
  if (report === null) return null;
  const spi = report.ratedSpi;
  if (spi !== null) return spi < AMBER_INDEX_LIMIT ? createHealth(getIndexLevel(spi), { kind: 'low-spi', spi }) : null;
  const progress = getProjectProgress(project, today);
  if (progress.donePercent >= progress.plannedPercent) return null;
  return createHealth(getIndexLevel(progress.donePercent / progress.plannedPercent), {
    kind: 'low-progress',
    progress,
  });
}

function findFinishSlip(project: Project): HealthReason | null {
  const slipDays = getProjectFinishVarianceDays(project) ?? 0;
  return slipDays > 0 ? { kind: 'finish-slip', slipDays } : null;
}

function findLateFinish(project: Project, today: IsoDate): HealthReason | null {
  const lateness = findFinishLateness(project, getCutoffInstant(project, today));
  if (lateness === null) return null;
  return lateness.cause === 'baseline' ? findFinishSlip(project) : { kind: 'late-finish', lateness };
}

export function getHealth(project: Project, today: IsoDate): Health {
  const { tasks, percentComplete } = getSchedule(project);
  if (percentComplete === 100) return { level: 'green', isFinished: true, reason: null };
  if (!tasks.some(({ isActive }) => isActive)) return createHealth('green', null);

  const latenesses = getLatenesses(project, today);
  const isLateMilestone = ({ task, index }: ScheduledTask): boolean =>
    task.type === 'milestone' && latenesses[index] !== null;
  const isSlippingMilestone = ({ task, index }: ScheduledTask): boolean =>
    task.type === 'milestone' && task.percentComplete < 100 && (getFinishVarianceDays(project, index) ?? 0) > 0;
  // A summary is overdue only when one of its tasks is, so it is not counted.
  const isLateTask = ({ isSummary, index }: ScheduledTask): boolean =>
    isSummary ? latenesses[index]?.cause === 'deadline' : latenesses[index] !== null;
  const progressHealth = rateProgress(project, today);

  const redReason =
    findTasksReason(project, 'late-milestones', isLateMilestone) ??
    (progressHealth?.level === 'red' ? progressHealth.reason : findLateFinish(project, today));
  if (redReason !== null) return createHealth('red', redReason);

  const amberReason =
    progressHealth?.reason ??
    findFinishSlip(project) ??
    findTasksReason(project, 'slipping-milestones', isSlippingMilestone) ??
    findTasksReason(project, 'late-tasks', isLateTask) ??
    findRecordsReason('overloads', listOverloadedResources(project, today));
  return createHealth(amberReason === null ? 'green' : 'amber', amberReason);
}

/** For each kind, the sentence for one record, and the noun and predicate for several. */
const RECORD_SENTENCES: Record<RecordsKind, [describeOne: (name: string) => string, noun: string, predicate: string]> =
  {
    'late-milestones': [(name) => `The milestone ${name} is late`, 'milestone', 'are late'],
    'slipping-milestones': [
      (name) => `The milestone ${name} is behind the baseline`,
      'milestone',
      'are behind the baseline',
    ],
    'late-tasks': [(name) => `${name} is late`, 'task', 'are late'],
    overloads: [(name) => `Too much work for ${name}`, 'resource', 'are overloaded'],
  };

export function describeHealth({ reason, isFinished }: Health, format: DisplayFormat): string {
  if (reason === null) return isFinished ? 'All work is done' : 'Nothing is late or overloaded';
  switch (reason.kind) {
    case 'low-spi':
      return `Less work is done than planned: SPI is ${formatIndex(reason.spi, format)}`;
    case 'low-progress':
      return `${reason.progress.donePercent}% is done, and ${reason.progress.plannedPercent}% was planned by now`;
    case 'finish-slip':
      return `The finish is ${formatDays(reason.slipDays)} behind the baseline`;
    case 'late-finish': {
      const day = format.formatDay(reason.lateness.dueDay);
      return reason.lateness.cause === 'overdue'
        ? `The project was due ${day}`
        : `The project will not finish by ${day}`;
    }
    default: {
      const [describeOne, noun, predicate] = RECORD_SENTENCES[reason.kind];
      const { records } = reason;
      return records.length === 1 ? describeOne(records[0].name) : `${formatCount(records.length, noun)} ${predicate}`;
    }
  }
}

/** Rounds `value` for display, but never across a limit of `getRating`, so that the figure agrees with its rating. */
export function roundWithinRating(
  value: number,
  fractionDigits: number,
  getRating: (value: number) => unknown,
): number {
  const scale = 10 ** fractionDigits;
  const roundedValue = Math.round(value * scale) / scale;
  if (getRating(roundedValue) === getRating(value)) return roundedValue;
  return roundedValue + Math.sign(value - roundedValue) / scale;
}
