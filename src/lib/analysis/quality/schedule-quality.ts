import { toEpochDay } from '../../calendar/epoch-day';
import { getSchedule } from '../../schedule/calculate-schedule';
import { getCutoffInstant } from '../../schedule/reference-date';
import type { Link } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { roundWithinRating } from '../health';
import { memoizeByReferenceDate } from '../memoize-by-reference-date';
import { QUALITY_CHECKS } from './quality-checks';
import type { QualityCheck, QualityLimit, QualityResult, QualityScope } from './types';

function isWithinLimit(value: number, limit: QualityLimit): boolean {
  return limit.bound === 'max' ? value <= limit.value : value >= limit.value;
}

function runCheck(check: QualityCheck, scope: QualityScope): QualityResult {
  const outcome = check.measure(scope);
  if ('reason' in outcome) return { check, status: 'not-applicable', ...outcome };
  return { check, status: isWithinLimit(outcome.value, check.limit) ? 'passed' : 'failed', ...outcome };
}

/** Runs every check in `QUALITY_CHECKS`. Returns no results when the plan has no unfinished work. */
export const getScheduleQuality = memoizeByReferenceDate((project, referenceDate): QualityResult[] => {
  const schedule = getSchedule(project);
  const { drivingFlags } = schedule.graph;
  const unfinishedNodes = schedule.tasks.filter((node) => drivingFlags[node.index] && node.percentComplete < 100);
  const openNodes = unfinishedNodes.filter(({ isSummary }) => !isSummary);
  if (openNodes.length === 0) return [];

  const openLinks: Link[] = [];
  for (const { incomingLinks } of unfinishedNodes) {
    for (const link of incomingLinks) if (drivingFlags[link.predecessorIndex]) openLinks.push(link);
  }
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const scope = { project, schedule, referenceDay: toEpochDay(referenceDate), cutoffInstant, openNodes, openLinks };
  return QUALITY_CHECKS.map((check) => runCheck(check, scope));
});

export function formatQualityValue(value: number, limit: QualityLimit, format: DisplayFormat): string {
  const isPassing = (candidate: number): boolean => isWithinLimit(candidate, limit);
  switch (limit.unit) {
    case 'percent':
      return `${format.formatNumber(roundWithinRating(value, 1, isPassing))}%`;
    case 'count':
      return format.formatNumber(value);
    case 'index':
      return format.formatNumber(roundWithinRating(value, 2, isPassing), 2);
    case 'flag':
      return value === 1 ? 'Yes' : 'No';
  }
}

/** Returns "at most 5%", "at least 0.95", "must be 0" or "must be yes". */
export function formatQualityLimit(limit: QualityLimit, format: DisplayFormat): string {
  const valueText = formatQualityValue(limit.value, limit, format).toLowerCase();
  if (limit.unit === 'count' || limit.unit === 'flag') return `must be ${valueText}`;
  return `${limit.bound === 'max' ? 'at most' : 'at least'} ${valueText}`;
}
