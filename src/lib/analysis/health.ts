import type { IsoDate, Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { formatCount } from '../text/quantities';
import { getEarnedValue } from './earned-value';
import { getResourceLoads } from './resource-load';
import { roundWithinRating } from './round-within-rating';
import { getLatenesses } from './task-status';

export const HEALTH_LEVELS = ['green', 'amber', 'red'] as const;

export type HealthLevel = (typeof HEALTH_LEVELS)[number];

export const HEALTH_LABELS: Record<HealthLevel, string> = { green: 'On track', amber: 'At risk', red: 'Off track' };

export type HealthReason =
  { kind: 'late-milestones' | 'overloads'; records: { id: string; name: string }[] } | { kind: 'low-spi'; spi: number };

export interface Health {
  level: HealthLevel;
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

export function getHealth(project: Project, today: IsoDate): Health {
  const milestones = project.tasks.filter(
    ({ type }, index) => type === 'milestone' && getLatenesses(project, today)[index] !== null,
  );
  if (milestones.length > 0) return { level: 'red', reason: { kind: 'late-milestones', records: milestones } };

  const spi = getEarnedValue(project, today)?.project.spi ?? null;
  if (spi !== null && spi < AMBER_INDEX_LIMIT) return { level: getIndexLevel(spi), reason: { kind: 'low-spi', spi } };

  const resources = getResourceLoads(project)
    .filter(({ overloads }) => overloads.length > 0)
    .map(({ resource }) => resource);
  if (resources.length > 0) return { level: 'amber', reason: { kind: 'overloads', records: resources } };
  return { level: 'green', reason: null };
}

export function describeHealth({ reason }: Health, format: DisplayFormat): string {
  if (reason === null) return 'No late milestones or overloads';
  if (reason.kind === 'low-spi') return `Less work is done than planned: SPI is ${formatIndex(reason.spi, format)}`;
  const names = reason.records.map(({ name }) => name);
  if (reason.kind === 'overloads') {
    return names.length === 1
      ? `Too much work for ${names[0]}`
      : `${formatCount(names.length, 'resource')} are overloaded`;
  }
  return names.length === 1
    ? `The milestone ${names[0]} is late`
    : `${formatCount(names.length, 'milestone')} are late`;
}
