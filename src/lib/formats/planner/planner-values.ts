import { toEpochDay } from '../../calendar/epoch-day';
import { getMidnight, toStoredDate, type Instant } from '../../calendar/instant';
import type { ConstraintType } from '../../model/types';
import { getDateValidity } from '../shared/date-validity';

export const CONSTRAINT_NAMES = {
  SNET: 'start-no-earlier-than',
  MSO: 'must-start-on',
} as const satisfies Partial<Record<ConstraintType, string>>;

export type PlannerConstraintType = keyof typeof CONSTRAINT_NAMES;

export const PLANNER_CONSTRAINT_TYPES = Object.keys(CONSTRAINT_NAMES) as PlannerConstraintType[];

export const WORK_RESOURCE = 1;
export const MATERIAL_RESOURCE = 2;

/** The IDs of the built-in day types. A file's own types follow them. */
export const DAY_TYPE = { working: 0, nonWorking: 1, inherited: 2 } as const;

/** The name of the task property that holds the part of a task's cost which its allocations do not give. */
export const PRICE_PROPERTY = 'ganttfold-price';

// The `Z` notwithstanding, Planner shows these digits as they are in every time zone.
const PLANNER_TIME = /^\s*(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?Z?)?\s*$/;

/** Parses `20270104T080000Z` or `20270104`, to the nearest minute. */
export function parsePlannerTime(text: string | undefined): Instant | undefined {
  const match = PLANNER_TIME.exec(text ?? '');
  if (match === null) return undefined;
  const [, year, month, day, hour = '0', minute = '0', second = '0'] = match;
  const date = `${year}-${month}-${day}`;
  if (getDateValidity(date) === 'invalid') return undefined;
  return getMidnight(toEpochDay(date)) + Number(hour) * 60 + Number(minute) + Math.round(Number(second) / 60);
}

export function formatPlannerTime(instant: Instant): string {
  return `${toStoredDate(instant).replace(/[-:]/g, '')}00Z`;
}
