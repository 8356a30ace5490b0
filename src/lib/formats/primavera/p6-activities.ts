import { clamp } from '../../clamp';
import { MAX_UNFINISHED_PERCENT } from '../../model/limits';
import type { SpanKind, StoredDate } from '../../model/types';
import type { DraftTask } from '../shared/draft';
import { readConstraints } from './p6-constraints';
import { getStoredDates } from './p6-dates';
import { parseActivityType } from './p6-keywords';
import type { ExternalBounds } from './p6-links';
import type { P6Activity } from './p6-records';
import type { P6Warnings } from './p6-warnings';

export interface ActivityContext {
  hoursPerDay: number;
  dataDate: StoredDate | undefined;
  warnings: P6Warnings;
}

type WorkFields = Pick<DraftTask, 'durationDays' | 'percentComplete' | 'remainingWork'>;

const SPAN_KINDS: Partial<Record<string, SpanKind>> = { 'level-of-effort': 'links', 'wbs-summary': 'parent' };
/** An activity with no actual finish is unfinished, whatever its percent. */

function getProgressFraction(activity: P6Activity): number {
  const { percentType, plannedHours = 0, remainingHours = plannedHours } = activity;
  if (activity.progressFraction !== undefined) return activity.progressFraction;
  if (percentType === 'CP_Phys') return (activity.physicalPercent ?? 0) / 100;
  if (percentType !== 'CP_Units') return plannedHours > 0 ? 1 - remainingHours / plannedHours : 0;
  const actualUnits = (activity.actualLaborHours ?? 0) + (activity.actualEquipmentHours ?? 0);
  const remainingUnits = (activity.remainingLaborHours ?? 0) + (activity.remainingEquipmentHours ?? 0);
  return actualUnits > 0 ? actualUnits / (actualUnits + remainingUnits) : 0;
}

function readWork(activity: P6Activity, external: ExternalBounds, context: ActivityContext): WorkFields {
  const { plannedHours, remainingHours = plannedHours, actualStart, actualFinish, resumeDate } = activity;
  const convertToDays = (hours: number | undefined): number | undefined =>
    hours === undefined ? undefined : hours / context.hoursPerDay;
  // With no planned duration, that of started work comes from its dates.
  const durationDays = convertToDays(plannedHours || undefined);
  if (actualFinish !== undefined) return { durationDays, percentComplete: 100 };
  // P6 schedules unstarted work by its remaining duration too.
  if (actualStart === undefined) return { durationDays: convertToDays(remainingHours) };

  const resumeDates = [actualStart, context.dataDate, resumeDate, external.earlyStart];
  const from = resumeDates
    .filter((date) => date !== undefined)
    .sort()
    .at(-1)!;
  return {
    durationDays,
    percentComplete: clamp(Math.round(100 * getProgressFraction(activity)), 0, MAX_UNFINISHED_PERCENT),
    remainingWork: remainingHours === undefined ? undefined : { days: remainingHours / context.hoursPerDay, from },
  };
}

/** Maps the fields that the record of `activity` holds by itself. */
export function readActivity(
  activity: P6Activity,
  external: ExternalBounds,
  context: ActivityContext,
): Omit<DraftTask, 'outlineLevel'> {
  const { id = '', name = '', code } = activity;
  const type = parseActivityType(activity.type);
  const isMilestone = type === 'start-milestone' || type === 'finish-milestone';
  const dates = getStoredDates(activity);
  if (activity.expectedFinish !== undefined && dates.actualFinish === undefined) {
    context.warnings.add('expected-finish', name);
  }
  return {
    key: id,
    name,
    code,
    // P6 renumbers its records when a project is copied for an update. The activity ID stays.
    externalId: code,
    isMilestone,
    isStartMilestone: type === 'start-milestone',
    spanKind: SPAN_KINDS[type ?? ''],
    calendarId: activity.calendarId,
    ignoresResourceCalendars: type !== 'resource-dependent',
    ...dates,
    ...(isMilestone
      ? { durationDays: 0, percentComplete: dates.actualFinish === undefined ? 0 : 100 }
      : readWork(activity, external, context)),
    ...readConstraints(activity, external, context.warnings),
  };
}
